import { KeyVaultManagementClient } from '@azure/arm-keyvault'
import { ResourceGraphClient } from '@azure/arm-resourcegraph'
import { SubscriptionClient } from '@azure/arm-resources-subscriptions'
import { addVault } from '@keystow/fake-cloud'
import { readContractFile } from './support/contractFiles'
import { createReplayApi, RECORDED_VAULT, readRecording } from './support/recordings'
import { createSampleCloud } from './support/sampleCloud'

const TENANT_ID = RECORDED_VAULT.tenantId
const VAULT_QUERY = "Resources | where type =~ 'microsoft.keyvault/vaults' | order by id asc"

function readExampleExchange(name) {
  const directory = 'openapi/specification/resources/resource-manager/Microsoft.Resources/stable/2022-12-01/examples'
  const { body } = readContractFile(`${directory}/${name}.json`).responses[200]
  return { status: 200, responseBody: { ...body, nextLink: null } }
}

describe('requests', () => {
  test('every discovery request is valid under the OpenAPI documents', async () => {
    const { api, company, getAddress, findProblems } = createSampleCloud()

    await api.vaults.listTenants(company.tenant.id)
    const [subscription] = await api.vaults.listSubscriptions(company.tenant.id)
    await api.vaults.listInSubscription(subscription)
    await api.vaults.listInTenant(company.tenant.id)
    for (const kind of ['secret', 'key', 'certificate']) {
      await api.vaults.listItemPage(getAddress('kv-payments-prod'), kind, null)
    }

    expect(findProblems()).toEqual([])
  })

  test('a query for more than 1,000 vaults is paged with valid requests', async () => {
    const { api, cloud, company, findProblems } = createSampleCloud()
    for (let index = 0; index < 1000; index += 1)
      addVault(cloud.state, company.subscriptions.shared, { name: `kv-${index}` })

    expect(await api.vaults.listInTenant(company.tenant.id)).toHaveLength(1008)
    expect(findProblems()).toEqual([])
  })
})

describe('recorded and documented responses', () => {
  test('a tenant without a name is named by its id', async () => {
    const api = createReplayApi(readRecording('arm/resource-graph'))
    expect(await api.vaults.listTenants(TENANT_ID)).toEqual([{ id: TENANT_ID, name: TENANT_ID }])
  })

  test('subscriptions parse to their id and name', async () => {
    const api = createReplayApi([readExampleExchange('GetSubscriptions')])
    expect((await api.vaults.listSubscriptions(TENANT_ID))[0]).toEqual({
      id: '291bba3f-e0a5-47bc-a099-3bdcb2a50a05',
      name: 'Example Subscription',
      tenantId: TENANT_ID,
    })
  })

  test('a vault list with an empty last page parses to its vault', async () => {
    const api = createReplayApi(readRecording('vaults/list'))
    expect(await api.vaults.listInSubscription({ id: 'any', tenantId: TENANT_ID })).toMatchObject([
      {
        name: 'cli-test-kv-mgmt-000002',
        vaultUri: 'https://cli-test-kv-mgmt-000002.vault.azure.net',
        resourceGroup: 'cli_test_keyvault_mgmt000001',
        location: 'eastus',
        permissionModel: 'accessPolicy',
        networkAccess: 'all',
      },
    ])
  })

  // The recorded query did not select vaults, so its envelope carries the vault of another recording.
  test("Resource Graph's `$skipToken` is followed", async () => {
    const [, exchange] = readRecording('arm/resource-graph')
    const data = readRecording('vaults/list')[0].responseBody.value
    const api = createReplayApi([
      { ...exchange, responseBody: { ...exchange.responseBody, data } },
      { ...exchange, responseBody: { ...exchange.responseBody, data, $skipToken: undefined } },
    ])
    expect(await api.vaults.listInTenant(TENANT_ID)).toHaveLength(2)
  })

  test('an empty item page keeps its link to the next one', async () => {
    const exchange = readRecording('secrets/paging-empty-pages').find(
      ({ responseBody }) => responseBody.value?.length === 0
    )
    expect(await createReplayApi([exchange]).vaults.listItemPage(RECORDED_VAULT, 'secret', null)).toEqual({
      items: [],
      nextLink: expect.stringContaining('skiptoken='),
    })
  })
})

describe("Microsoft's client on the fake", () => {
  test('lists the tenants', async () => {
    const { credential, sdkOptions } = createSampleCloud()
    expect(await Array.fromAsync(new SubscriptionClient(credential, sdkOptions).tenants.list())).toMatchObject([
      { displayName: 'Example Ltd', defaultDomain: 'example.com' },
    ])
  })

  test('lists the subscriptions', async () => {
    const { credential, sdkOptions } = createSampleCloud()
    const subscriptions = await Array.fromAsync(new SubscriptionClient(credential, sdkOptions).subscriptions.list())
    expect(subscriptions.map(({ displayName }) => displayName)).toEqual([
      'Production',
      'Development',
      'Shared services',
    ])
  })

  test("lists a subscription's vaults", async () => {
    const { credential, sdkOptions, company } = createSampleCloud()
    const client = new KeyVaultManagementClient(credential, company.subscriptions.shared.id, sdkOptions)
    const vaults = await Array.fromAsync(client.vaults.listBySubscription())
    expect(vaults.map(({ name }) => name)).toEqual(['kv-platform-shared', 'kv-build-shared'])
  })

  test('pages through a Resource Graph query of one subscription', async () => {
    const { credential, sdkOptions, company } = createSampleCloud()
    const client = new ResourceGraphClient(credential, sdkOptions)
    const request = { query: VAULT_QUERY, subscriptions: [company.subscriptions.production.id] }

    const { skipToken } = await client.resources({ ...request, options: { top: 2 } })

    expect(await client.resources({ ...request, options: { top: 2, skipToken } })).toMatchObject({
      totalRecords: 3,
      resultTruncated: 'false',
      data: [{ name: 'kv-payments-prod' }],
    })
  })
})
