import { KeyVaultManagementClient } from '@azure/arm-keyvault'
import { NetworkManagementClient } from '@azure/arm-network'
import { PrivateDnsManagementClient } from '@azure/arm-privatedns'
import { collectPages } from '@keystow/core'
import { planEndpointCreation, planEndpointDns } from '@keystow/core/network'
import { getVault, getVaultId } from '@keystow/fake-cloud'
import { isPollingRequest } from '@keystow/fake-cloud/http/longOperation'
import { createReplayApi, RECORDED_VAULT, readRecording } from './support/recordings'
import { createSampleCloud } from './support/sampleCloud'

const RECORDS_BY_TYPE = {
  A: { ipv4Address: '10.0.0.1' },
  AAAA: { ipv6Address: '::1' },
  CNAME: { cname: 'clitestcname' },
  MX: { preference: 1, exchange: 'ex.chan.ge' },
  PTR: { ptrdname: 'ptrd.name' },
  SRV: { priority: 1, weight: 5, port: 120, target: 'targ.et' },
  TXT: { value: ['txt record'] },
}

/** Runs `promise` to its end without waiting for the polling intervals. */
async function runWithoutDelays(promise) {
  const [result] = await Promise.all([promise, jest.advanceTimersByTimeAsync(60_000)])
  return result
}

describe('requests are valid under the OpenAPI documents', () => {
  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  function setUpVault() {
    const context = createSampleCloud()
    const { cloud, company } = context
    const vault = { id: getVaultId(getVault(cloud.state, 'kv-data-prod')), tenantId: company.tenant.id }
    const getReference = (subpath) => ({ ...vault, id: vault.id.replace(/KeyVault.*/, `Network${subpath}`) })
    return { ...context, vault, getReference }
  }

  test('for the firewall and subnets', async () => {
    const { api, company, vault, getReference, findProblems } = setUpVault()
    const subnet = getReference('/virtualNetworks/vnet-data-prod/subnets/snet-warehouse')

    await api.network.listVirtualNetworks(company.subscriptions.production)
    await runWithoutDelays(api.network.addVaultServiceEndpoint(subnet))
    await api.network.changeRules(vault, {
      settings: { isPublicAccessEnabled: false, allowsTrustedServices: false },
      ipRules: { added: ['203.0.113.0/24'], removed: [] },
      vnetRuleIds: { added: [subnet.id], removed: [] },
    })

    expect(findProblems(isPollingRequest)).toEqual([])
  })

  test('for endpoints and connections', async () => {
    const { api, vault, getReference, findProblems } = setUpVault()
    const endpoint = getReference('/privateEndpoints/pep-contract')
    const subnetId = getReference('/virtualNetworks/vnet-data-prod/subnets/snet-etl').id
    const zone = getReference('/privateDnsZones/contract.example.com')
    const stages = [
      planEndpointCreation(api, endpoint, { vaultId: vault.id, subnetId, location: 'eastus' }),
      ...planEndpointDns(api, { endpoint, subnetId, vaultName: 'kv-data-prod', zone }),
    ]

    for (const stage of stages) await runWithoutDelays(stage.run())
    const [connection] = await api.network.listConnections(vault)
    await api.network.decideConnection(connection, { status: 'Rejected', description: 'Not needed' })
    await runWithoutDelays(api.network.deleteConnection(connection))

    expect(findProblems(isPollingRequest)).toEqual([])
  })

  test('for zones, record sets and links', async () => {
    const { api, company, getReference, findProblems } = setUpVault()
    const zone = getReference('/privateDnsZones/contract.example.com')
    const networkId = getReference('/virtualNetworks/vnet-data-prod').id

    await runWithoutDelays(api.dns.createZone(zone))
    for (const [type, record] of Object.entries(RECORDS_BY_TYPE)) {
      const input = { type, name: 'a', ttl: 60, records: [record], metadata: {} }
      await api.dns.deleteRecordSet(zone, await api.dns.setRecordSet(zone, input, null))
    }
    const [soa] = await collectPages(api.dns.listRecordSets(zone))
    await api.dns.setRecordSet(zone, soa, soa.etag)
    await runWithoutDelays(api.dns.createLink(zone, { name: 'link', networkId, isAutoRegistrationEnabled: false }))
    await runWithoutDelays(api.dns.setAutoRegistration((await api.dns.listLinks(zone))[0], true))
    await runWithoutDelays(api.dns.deleteLink((await api.dns.listLinks(zone))[0]))
    await runWithoutDelays(api.dns.deleteZone((await api.dns.listZones(company.subscriptions.production))[0]))

    expect(findProblems(isPollingRequest)).toEqual([])
  })
})

describe('recorded responses', () => {
  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  const RESOURCE = { id: '/any', tenantId: RECORDED_VAULT.tenantId }
  const KEY = { type: 'A', name: 'any' }
  const replay = (name, ...indexes) => createReplayApi(indexes.map((index) => readRecording(name)[index]))
  /** The recordings hold some resources only as single reads. */
  const replayAsPage = (name, index) => {
    const exchange = readRecording(name)[index]
    return createReplayApi([{ ...exchange, responseBody: { value: [exchange.responseBody] } }])
  }

  test.each([
    ['vaults/network-rules', 3, { isPublicAccessEnabled: true, defaultAction: 'Allow', ipRules: [], vnetRuleIds: [] }],
    ['vaults/network-rules', 12, { defaultAction: 'Deny', allowsTrustedServices: true, ipRules: ['1.2.3.4/32'] }],
    ['vaults/network-rules', 7, { vnetRuleIds: [expect.stringMatching(/subnets\/cli-test-subnet-000011$/)] }],
    ['vaults/public-network-access', 12, { isPublicAccessEnabled: false }],
  ])('%s at %d parses to its network rules', async (name, index, expected) => {
    expect(await replay(name, index).network.getRules(RESOURCE)).toMatchObject(expected)
  })

  test('a virtual network parses to its address space and subnets', async () => {
    expect(
      await replayAsPage('network/private-endpoint-connection', 0).network.listVirtualNetworks(RESOURCE)
    ).toMatchObject([
      {
        addressPrefixes: ['10.0.0.0/16'],
        subnets: [{ addressPrefixes: ['10.0.0.0/24'], hasVaultServiceEndpoint: false }],
      },
    ])
  })

  test('a subnet that has the service endpoint is not written', async () => {
    const api = replay('vaults/create-with-network-rules', 3)
    await expect(api.network.addVaultServiceEndpoint(RESOURCE)).resolves.toBeUndefined()
  })

  test('an endpoint parses to its address', async () => {
    expect(await replay('network/private-endpoint-connection', 6).network.getEndpoint(RESOURCE)).toMatchObject({
      ipAddresses: ['10.0.0.4'],
      targetIds: [expect.stringMatching(/vaults\/cli-test-kv-pec-000002$/)],
    })
  })

  test('a rejection is polled until the connection has settled', async () => {
    const api = replay('network/private-endpoint-connection', 8, 9, 10, 10, 11)
    const decision = api.network.decideConnection(RESOURCE, { status: 'Rejected', description: 'You are rejected!' })
    expect(await runWithoutDelays(decision)).toMatchObject({ description: 'You are rejected!', isUpdating: false })
  })

  test('a removal during an update is a conflict', async () => {
    const api = replay('errors/409-private-endpoint-updating', 0)
    await expect(api.network.deleteConnection(RESOURCE)).rejects.toMatchObject({ kind: 'conflict' })
  })

  test('a zone group parses to its name', async () => {
    const api = replay('network/dns-zone-group', 3)
    expect(await api.network.findZoneGroup(RESOURCE)).toEqual({ name: 'clidnsgroup', ipAddresses: [] })
  })

  test('a new zone is polled and then parses to its counts', async () => {
    const api = replay('private-dns/zone-create-delete', 1, 2, 3, 4)
    await runWithoutDelays(api.dns.createZone(RESOURCE))
    expect(await api.dns.getZone(RESOURCE)).toMatchObject({ recordSetCount: 1, linkCount: 0 })
  })

  test.each(Object.entries(RECORDS_BY_TYPE))('a record set of type %s parses to its record', async (type, record) => {
    const api = replay(`private-dns/record-${type.toLowerCase()}`, 4)
    expect(await api.dns.getRecordSet(RESOURCE, KEY)).toMatchObject({ type, ttl: 3600, records: [record] })
  })

  test('the list of a new zone holds its SOA record', async () => {
    expect(await collectPages(replay('private-dns/list-all', 0).dns.listRecordSets(RESOURCE))).toMatchObject([
      { type: 'SOA', name: '@', records: [{ host: 'azureprivatedns.net', minimumTtl: 10 }] },
    ])
  })

  test('a link parses to its network', async () => {
    expect(await replayAsPage('private-dns/link', 1).dns.listLinks(RESOURCE)).toMatchObject([
      { networkId: expect.stringMatching(/clitestprivatednsvnet000003$/), isAutoRegistrationEnabled: false },
    ])
  })

  test('a stale etag is a failed precondition', async () => {
    const write = replay('private-dns/412-etag', 5).dns.setRecordSet(RESOURCE, { ...KEY, ttl: 1, records: [] }, 'stale')
    await expect(write).rejects.toMatchObject({ kind: 'preconditionFailed' })
  })
})

describe("Microsoft's clients on the fake", () => {
  const POLLING = { updateIntervalInMs: 1 }

  function createClients() {
    const { company, credential, sdkOptions } = createSampleCloud()
    const parameters = [credential, company.subscriptions.production.id, sdkOptions]
    return {
      keyVault: new KeyVaultManagementClient(...parameters),
      network: new NetworkManagementClient(...parameters),
      dns: new PrivateDnsManagementClient(...parameters),
    }
  }

  test('create an endpoint whose zone group writes the record', async () => {
    const { keyVault, network, dns } = createClients()
    const vault = await keyVault.vaults.get('rg-data-prod', 'kv-data-prod')
    const subnet = await network.subnets.get('rg-data-prod', 'vnet-data-prod', 'snet-etl')
    const connection = { name: 'sdk', privateLinkServiceId: vault.id, groupIds: ['vault'] }
    const endpoint = { location: 'eastus', subnet: { id: subnet.id }, privateLinkServiceConnections: [connection] }

    await network.privateEndpoints.beginCreateOrUpdateAndWait('rg-data-prod', 'pep-sdk', endpoint, POLLING)
    const zone = await dns.privateZones.beginCreateOrUpdateAndWait(
      'rg-data-prod',
      'sdk.example.com',
      { location: 'global' },
      POLLING
    )
    const group = { privateDnsZoneConfigs: [{ name: 'sdk', privateDnsZoneId: zone.id }] }
    await network.privateDnsZoneGroups.beginCreateOrUpdateAndWait('rg-data-prod', 'pep-sdk', 'default', group, POLLING)

    const { aRecords } = await dns.recordSets.get('rg-data-prod', 'sdk.example.com', 'A', 'kv-data-prod')
    expect(aRecords).toEqual([{ ipv4Address: '10.20.0.4' }])
  })

  test('approve a connection', async () => {
    const { privateEndpointConnections: connections } = createClients().keyVault
    const privateLinkServiceConnectionState = { status: 'Approved' }
    await connections.put('rg-data-prod', 'kv-data-prod', 'pep-analytics-prod', { privateLinkServiceConnectionState })

    const list = await Array.fromAsync(connections.listByResource('rg-data-prod', 'kv-data-prod'))
    expect(list.map((entry) => entry.privateLinkServiceConnectionState.status)).toEqual(['Approved', 'Approved'])
  })

  test('are refused a record set write with a stale etag', async () => {
    const { dns } = createClients()
    await dns.privateZones.beginCreateOrUpdateAndWait(
      'rg-data-prod',
      'sdk.example.com',
      { location: 'global' },
      POLLING
    )
    const writeRecordSet = (options) =>
      dns.recordSets.createOrUpdate('rg-data-prod', 'sdk.example.com', 'A', 'a', { ttl: 1, aRecords: [] }, options)
    const { etag } = await writeRecordSet()
    await writeRecordSet({ ifMatch: etag })

    await expect(writeRecordSet({ ifMatch: etag })).rejects.toMatchObject({ statusCode: 412 })
  })

  test('link a listed network to a zone', async () => {
    const { network, dns } = createClients()
    const [{ id }] = await Array.fromAsync(network.virtualNetworks.listAll())
    await dns.privateZones.beginCreateOrUpdateAndWait(
      'rg-data-prod',
      'sdk.example.com',
      { location: 'global' },
      POLLING
    )
    const link = { location: 'global', virtualNetwork: { id }, registrationEnabled: true }
    await dns.virtualNetworkLinks.beginCreateOrUpdateAndWait('rg-data-prod', 'sdk.example.com', 'sdk', link, POLLING)

    expect(await Array.fromAsync(dns.privateZones.list())).toMatchObject([{ numberOfVirtualNetworkLinks: 1 }])
  })
})
