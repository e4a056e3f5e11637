import { isWriteRequest } from '@keystow/fake-cloud'
import { settle } from '../../tests/sampleCloud'
import { createSampleNetwork } from '../../tests/sampleNetwork'
import { changeLink, removeRecordSet } from '../dns/dnsWrites'
import { collectPages } from '../http/paging'
import { catchNotFound } from '../http/VaultError'

const RECORD_SET_KEY = { type: 'A', name: 'mail' }
const SECRET = { kind: 'secret', name: 'webhook-signing-secret' }

/** Each returns the write as a screen repeats it, and a read that tells whether Azure holds the change. */
const WRITES = {
  'change attributes': async ({ api, payments }) => ({
    write: () => api.items.update(payments, SECRET, { enabled: false }),
    isApplied: async () =>
      (await collectPages(api.items.listVersions(payments, SECRET))).map(({ enabled }) => enabled).join() === 'false',
  }),
  'edit an issuer': async ({ api, payments }) => {
    const issuer = await api.certificates.getIssuer(payments, 'digicert-prod')
    return {
      write: () => api.certificates.updateIssuer(payments, { ...issuer, organizationId: 'changed', password: '' }),
      isApplied: async () => (await api.certificates.getIssuer(payments, issuer.name)).organizationId === 'changed',
    }
  },
  'delete an issuer': async ({ api, payments }) => ({
    write: () => api.certificates.deleteIssuer(payments, 'digicert-prod'),
    isApplied: async () => (await catchNotFound(api.certificates.getIssuer(payments, 'digicert-prod'))) === null,
  }),
  'delete the contacts': async ({ api, payments }) => ({
    write: () => api.certificates.setContacts(payments, []),
    isApplied: async () => (await api.certificates.listContacts(payments)).length === 0,
  }),
  'edit a certificate policy': async ({ api, payments }) => {
    const getPolicy = () => api.certificates.getPolicy(payments, 'api-example-com')
    const changes = { x509_props: { ...(await getPolicy()).x509_props, validity_months: 7 } }
    return {
      write: () => api.certificates.updatePolicy(payments, 'api-example-com', changes),
      isApplied: async () => (await getPolicy()).x509_props.validity_months === 7,
    }
  },
  'delete a certificate request': async ({ api, payments }) => ({
    write: () => api.certificates.deleteOperation(payments, 'partners-example-com'),
    isApplied: async () => (await api.certificates.findOperation(payments, 'partners-example-com')) === null,
  }),
  'remove an endpoint connection': async ({ api, vault }) => {
    const [connection] = await api.network.listConnections(vault)
    return {
      write: () => api.network.deleteConnection(connection),
      isApplied: async () => (await api.network.listConnections(vault)).every(({ id }) => id !== connection.id),
    }
  },
  'delete a record set': async ({ api, internalZone }) => {
    const recordSet = await api.dns.getRecordSet(internalZone, RECORD_SET_KEY)
    return {
      write: () => removeRecordSet(api, internalZone, recordSet),
      isApplied: async () => (await catchNotFound(api.dns.getRecordSet(internalZone, RECORD_SET_KEY))) === null,
    }
  },
  'delete a network link': async ({ api, internalZone }) => {
    const [link] = await api.dns.listLinks(internalZone)
    return {
      write: () => changeLink(api, internalZone, link, 'remove'),
      isApplied: async () => (await api.dns.listLinks(internalZone)).length === 0,
    }
  },
  'delete a DNS zone': async ({ api, internalZone }) => {
    await api.dns.deleteLink((await api.dns.listLinks(internalZone))[0])
    const findZone = () => catchNotFound(api.dns.getZone(internalZone))
    return {
      write: () => findZone().then((zone) => zone && api.dns.deleteZone(zone)),
      isApplied: async () => (await findZone()) === null,
    }
  },
}

const FAULT_TYPES = ['timeout', 'lostResponse', 'unauthorized', 'forbidden', 'throttled', 'serverError', 'unreachable']

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe.each(Object.entries(WRITES))('%s', (_name, prepareWrite) => {
  test.each(FAULT_TYPES)('reports the truth after one %s, and a retry completes it', async (type) => {
    const context = createSampleNetwork()
    const preparation = prepareWrite({ ...context, payments: context.getAddress('kv-payments-prod') })
    const { write, isApplied } = (await settle(preparation)).value
    context.cloud.faults.add({ type, matches: isWriteRequest, count: 1 })

    const { error } = await settle(write())
    const truthfulStates = error?.details.isOutcomeUnknown ? [true, false] : [!error]
    expect(truthfulStates).toContain((await settle(isApplied())).value)

    if (error) expect((await settle(write())).error).toBeUndefined()
    expect(await settle(isApplied())).toEqual({ value: true })
  })
})
