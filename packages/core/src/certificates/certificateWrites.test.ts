import { findItem, getVault, isWriteRequest } from '@keystow/fake-cloud'
import { signRequest } from '@keystow/fake-cloud/certificates/authority'
import { getIssuers } from '@keystow/fake-cloud/certificates/issuerRoutes'
import { readFixture } from '../../tests/certificateFixtures'
import { createSampleCloud, settle } from '../../tests/sampleCloud'
import { collectPages, createWriteOnce } from '..'
import {
  applyPolicySettings,
  changeContacts,
  createPrivateExport,
  decodeCertificate,
  formatSigningRequest,
  prepareCancellation,
  prepareCertificateCreation,
  prepareImport,
  prepareIssuerCreation,
  prepareMerge,
  prepareRenewal,
  readImportFile,
  readPolicySettings,
  readSignedReply,
  savePolicySettings,
} from '.'

const SETTINGS = { ...readPolicySettings({}), subject: 'CN=new.example.com', keyType: 'EC', renewalAction: 'email' }
const REQUEST = { name: 'new', policy: applyPolicySettings({}, SETTINGS), tags: {} }
const ISSUER = {
  name: 'new',
  provider: 'DigiCert',
  accountId: '1',
  password: 'p',
  organizationId: '2',
  administrators: [],
  enabled: true,
}

function setUpVault() {
  const context = createSampleCloud()
  const fakeVault = getVault(context.cloud.state, 'kv-payments-prod')
  return { ...context, fakeVault, vault: context.getAddress('kv-payments-prod') }
}

async function createReply({ api, vault, cloud }) {
  const { signingRequest } = await api.certificates.create(vault, REQUEST)
  const reply = await signRequest(cloud.state, formatSigningRequest(signingRequest))
  return (await readSignedReply(crypto, Buffer.from(reply), signingRequest)).value
}

async function createImport(name, isNewVersion = false) {
  const { value } = await readImportFile({ crypto }, readFixture('pkcs1-rsa.pem'))
  return { name, tags: {}, certificate: value, format: 'pem', isNewVersion }
}

describe('faults', () => {
  const GUARDED_WRITES = {
    create: async ({ api, vault }) => prepareCertificateCreation(api, vault, REQUEST),
    renew: async ({ api, vault }) => prepareRenewal(api, vault, { name: 'checkout-example-com', tags: {} }, undefined),
    import: async ({ api, vault }) =>
      prepareImport(api, crypto, vault, await createImport('checkout-example-com', true)),
    merge: async (context) => prepareMerge(context.api, context.vault, 'new', await createReply(context)),
    async cancel({ api, vault }) {
      await api.certificates.create(vault, REQUEST)
      return prepareCancellation(api, vault, 'new')
    },
    'add an issuer': async ({ api, vault }) => prepareIssuerCreation(api, vault, ISSUER),
  }

  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  describe.each(Object.keys(GUARDED_WRITES))('%s', (writeName) => {
    async function setUpWrite(type) {
      const context = setUpVault()
      const { value: operation } = await settle(GUARDED_WRITES[writeName](context))
      const writeOnce = createWriteOnce()
      const requests = context.cloud.recordRequests()
      context.cloud.faults.add({ type, matches: isWriteRequest, count: 1 })
      return { requests, attemptWrite: () => settle(writeOnce('input', operation)) }
    }

    test('a lost response ends in success after one request', async () => {
      const { attemptWrite, requests } = await setUpWrite('lostResponse')
      expect([(await attemptWrite()).error, requests.filter(isWriteRequest).length]).toEqual([undefined, 1])
    })

    test.each(['unauthorized', 'throttled'])('one %s answer is retried', async (type) => {
      const { attemptWrite } = await setUpWrite(type)
      expect((await attemptWrite()).error).toBeUndefined()
    })

    test.each([
      ['timeout', 'timeout'],
      ['unreachable', 'unreachable'],
      ['forbidden', 'forbidden'],
      ['serverError', 'server'],
    ])('%s fails as %s, and the next attempt succeeds', async (type, kind) => {
      const { attemptWrite } = await setUpWrite(type)
      expect([(await attemptWrite()).error?.kind, (await attemptWrite()).error]).toEqual([kind, undefined])
    })
  })

  test('a contact that is added again after a lost response is listed once', async () => {
    const { api, vault, cloud } = setUpVault()
    const change = { removedEmail: 'pki@example.com', added: { email: 'new@example.com', name: '', phone: '' } }
    cloud.faults.add({ type: 'lostResponse', matches: isWriteRequest, count: 1 })
    await settle(changeContacts(api, vault, change))

    const { value } = await settle(changeContacts(api, vault, change))

    expect(value.map(({ email }) => email)).toEqual(['payments-oncall@example.com', 'new@example.com'])
  })
})

describe('names', () => {
  test('a create refuses the name of an existing certificate', async () => {
    const { api, vault } = setUpVault()
    const { write } = prepareCertificateCreation(api, vault, { ...REQUEST, name: 'API-example-com' })
    await expect(write()).rejects.toMatchObject({ kind: 'alreadyExists' })
  })

  test('an import refuses an existing name unless it is meant as a new version', async () => {
    const { api, vault } = setUpVault()
    const { write } = prepareImport(api, crypto, vault, await createImport('api-example-com'))
    await expect(write()).rejects.toMatchObject({ kind: 'alreadyExists' })
  })

  test('a new issuer does not replace one of the same name', async () => {
    const { api, vault } = setUpVault()
    const { write } = prepareIssuerCreation(api, vault, { ...ISSUER, name: 'digicert-prod' })
    await expect(write()).rejects.toMatchObject({ kind: 'alreadyExists' })
  })
})

describe('requests', () => {
  test('a renewal adds a version with the edited policy and the same tags', async () => {
    const { api, vault } = setUpVault()
    const { metadata, policy } = await api.certificates.get(vault, { name: 'checkout-example-com' })
    const original = readPolicySettings(policy)
    await savePolicySettings(api, vault, metadata.name, { original, edited: { ...original, subject: 'CN=renewed' } })

    await prepareRenewal(api, vault, metadata, undefined).write()

    const renewed = await api.certificates.get(vault, { name: metadata.name })
    expect(decodeCertificate(renewed.encodedCertificate).subject).toBe('CN=renewed')
    expect(renewed.metadata.tags).toEqual({ env: 'prod', team: 'payments' })
    expect(await collectPages(api.items.listVersions(vault, metadata))).toHaveLength(2)
  })

  test('a renewal is refused while a request is pending', async () => {
    const { api, vault } = setUpVault()
    await api.certificates.create(vault, REQUEST)
    await expect(prepareRenewal(api, vault, REQUEST, undefined).write()).rejects.toMatchObject({ kind: 'conflict' })
  })

  test('a request to a missing issuer fails with a reason', async () => {
    const { api, vault } = setUpVault()
    await api.certificates.create(vault, { ...REQUEST, policy: { ...REQUEST.policy, issuer: { name: 'missing' } } })
    expect(await api.certificates.findOperation(vault, 'new')).toMatchObject({
      status: 'failed',
      failureReason: 'The issuer missing does not exist or is disabled.',
    })
  })

  test('a reply to another request is refused on the device', async () => {
    const { api, vault } = setUpVault()
    const { signingRequest } = await api.certificates.create(vault, REQUEST)
    expect(await readSignedReply(crypto, readFixture('certificate-der.cer'), signingRequest)).toEqual({
      problem: 'certificate_does_not_match_request',
    })
  })

  test('a merge creates the managed secret and key', async () => {
    const context = setUpVault()
    await prepareMerge(context.api, context.vault, 'new', await createReply(context)).write()
    expect(['secret', 'key'].map((kind) => findItem(context.fakeVault, kind, 'new').managed)).toEqual([true, true])
  })
})

test.each([
  ['a new certificate in the chosen format', 'new', false, 'application/x-pem-file'],
  ['a new version in the format that apps already read', 'checkout-example-com', true, 'application/x-pkcs12'],
])('an import stores %s', async (_description, name, isNewVersion, expectedContentType) => {
  const { api, vault } = setUpVault()
  const { policy } = await prepareImport(api, crypto, vault, await createImport(name, isNewVersion)).write()
  expect(policy.secret_props.contentType).toBe(expectedContentType)
})

test('the secret of a non-exportable certificate gives no private export', async () => {
  const { api, vault } = setUpVault()
  await api.certificates.get(vault, { name: 'settlement-example-com' })
  const { value } = await api.secrets.getValue(vault, { name: 'settlement-example-com' })
  expect(await createPrivateExport({ crypto }, value, { format: 'pfx', password: 'a' })).toEqual({
    problem: 'no_private_key',
  })
})

test('an issuer update without a password keeps the stored one', async () => {
  const { api, vault, fakeVault } = setUpVault()
  const issuer = await api.certificates.getIssuer(vault, 'digicert-prod')
  await api.certificates.updateIssuer(vault, { ...issuer, organizationId: '7', password: '' })
  expect(getIssuers(fakeVault).get('digicert-prod')).toMatchObject({
    credentials: { pwd: 'sample-api-key' },
    org_details: { id: '7' },
  })
})
