import { isWriteRequest } from '@keystow/fake-cloud'
import { settle } from '../../tests/sampleCloud'
import { createSampleNetwork } from '../../tests/sampleNetwork'
import { checkEndpointDns, getRecordAddresses, listVaultZones } from './endpointDns'
import { planEndpointCreation, planEndpointDns } from './endpointSetup'

const ZONE_NAME = 'privatelink.vaultcore.azure.net'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function runStages(stages) {
  for (const stage of stages) await stage.run()
}

async function checkDns({ api, company }, vault, connectionName) {
  const subscriptions = Object.values(company.subscriptions)
  const vaultZones = await listVaultZones(api, subscriptions, { zoneName: ZONE_NAME, vaultName: vault.name })
  const connections = await api.network.listConnections(vault)
  return checkEndpointDns(
    api,
    connections.find(({ name }) => name === connectionName),
    vaultZones
  )
}

describe('creation', () => {
  function setUpCreation() {
    const context = createSampleNetwork({ transitionMs: 2000 })
    const { api, networkId, getReference, getVaultResource } = context
    const vault = getVaultResource('kv-identity-prod')
    const subnetId = `${networkId.replaceAll('data-prod', 'payments-prod')}/subnets/snet-endpoints`
    const planStages = (name) => {
      const endpoint = getReference(`/privateEndpoints/${name}`)
      const zone = getReference(`/privateDnsZones/${ZONE_NAME}`)
      return [
        planEndpointCreation(api, endpoint, { vaultId: vault.id, subnetId, location: 'westeurope' }),
        ...planEndpointDns(api, { endpoint, subnetId, vaultName: vault.name, zone }),
      ]
    }
    return { ...context, vault, planStages }
  }

  test('ends with an endpoint that its network resolves', async () => {
    const context = setUpCreation()
    await settle(runStages(context.planStages('pep-new')))

    const { value } = await settle(checkDns(context, context.vault, 'pep-new'))
    expect([value.hasLink, getRecordAddresses(value.vaultZone.recordSet)]).toEqual([true, ['10.10.1.5']])
  })

  test('does not overwrite another endpoint of the same name', async () => {
    const { planStages, countWrites } = setUpCreation()
    const { error } = await settle(runStages(planStages('pep-warehouse-prod')))
    expect([error.kind, countWrites()]).toEqual(['alreadyExists', 0])
  })

  test('does not report an endpoint whose connection was removed as created', async () => {
    const { api, vault, planStages } = setUpCreation()
    await settle(runStages(planStages('pep-new')))
    await settle(api.network.deleteConnection({ ...vault, id: `${vault.id}/privateEndpointConnections/pep-new` }))

    expect((await settle(runStages(planStages('pep-new')))).error.kind).toBe('alreadyExists')
  })

  describe.each([
    ['endpoint', /privateEndpoints\/pep-new$/],
    ['zone', /azure\.net$/],
    ['zone group', /privateDnsZoneGroups/],
    ['link', /virtualNetworkLinks/],
  ])('when the write of the %s fails', (_description, pathPattern) => {
    test.each([
      ['lostResponse', 4],
      ['timeout', 5],
      ['forbidden', 5],
      ['serverError', 5],
      ['unreachable', 5],
    ])('with %s, a second run finishes after %d write requests in all', async (type, writeCount) => {
      const { cloud, planStages, countWrites } = setUpCreation()
      cloud.faults.add({
        type,
        count: 1,
        matches: (request) => isWriteRequest(request) && pathPattern.test(request.url.pathname),
      })

      expect((await settle(runStages(planStages('pep-new')))).error).toBeDefined()
      expect((await settle(runStages(planStages('pep-new')))).error).toBeUndefined()
      expect(countWrites()).toBe(writeCount)
    })
  })
})

describe('the DNS check', () => {
  const checkWarehouse = async (context) => (await settle(checkDns(context, context.vault, 'pep-warehouse-prod'))).value

  test('finds a deleted link', async () => {
    const context = createSampleNetwork()
    await settle(context.api.dns.deleteLink((await checkWarehouse(context)).vaultZone.links[0]))
    expect(await checkWarehouse(context)).toMatchObject({ hasLink: false, hasRecord: true })
  })

  describe.each([
    ['deleted', ({ dns }, { zone, recordSet }) => dns.deleteRecordSet(zone, recordSet)],
    [
      'pointed at another endpoint',
      ({ dns }, { zone, recordSet }) =>
        dns.setRecordSet(zone, { ...recordSet, records: [{ ipv4Address: '10.10.1.9' }] }, recordSet.etag),
    ],
  ])('of a record that was %s', (_description, breakRecord) => {
    async function setUpBrokenRecord() {
      const context = createSampleNetwork()
      const { endpoint, vaultZone } = await checkWarehouse(context)
      await settle(breakRecord(context.api, vaultZone))
      const plan = { endpoint, subnetId: endpoint.subnetId, vaultName: 'kv-data-prod', zone: vaultZone.zone }
      return { ...context, plan }
    }

    test('fails', async () => {
      expect(await checkWarehouse(await setUpBrokenRecord())).toMatchObject({ hasLink: true, hasRecord: false })
    })

    test("finds the endpoint's address after the repair", async () => {
      const context = await setUpBrokenRecord()

      await settle(runStages(planEndpointDns(context.api, context.plan)))

      expect(getRecordAddresses((await checkWarehouse(context)).vaultZone.recordSet)).toEqual(['10.20.2.4'])
    })
  })

  test('has no result for an endpoint that the user cannot read', async () => {
    const context = createSampleNetwork()
    expect(await settle(checkDns(context, context.vault, 'pep-analytics-prod'))).toEqual({ value: null })
  })
})

test.each([
  ['lostResponse', 'timeout', 1],
  ['timeout', 'timeout', 2],
  ['unauthorized', undefined, 2],
  ['forbidden', 'forbidden', 2],
  ['throttled', undefined, 2],
  ['serverError', 'server', 2],
  ['unreachable', 'unreachable', 2],
])(
  'an approval under the fault %s ends in the error %s, and with a retry sends %d writes',
  async (type, errorKind, writeCount) => {
    const { api, cloud, vault, countWrites } = createSampleNetwork({ transitionMs: 45_000 })
    const connection = { ...vault, id: `${vault.id}/privateEndpointConnections/pep-analytics-prod` }
    const approveConnection = () =>
      settle(api.network.decideConnection(connection, { status: 'Approved', description: '' }))
    cloud.faults.add({ type, count: 1, matches: isWriteRequest })

    expect((await approveConnection()).error?.kind).toBe(errorKind)
    expect((await approveConnection()).value).toMatchObject({ status: 'Approved', isUpdating: false })
    expect(countWrites()).toBe(writeCount)
  }
)
