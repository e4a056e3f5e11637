import { AuthorizationManagementClient } from '@azure/arm-authorization'
import { KeyVaultManagementClient } from '@azure/arm-keyvault'
import { ResourceManagementClient } from '@azure/arm-resources'
import { SubscriptionClient } from '@azure/arm-resources-subscriptions'
import { isPollingRequest } from '@keystow/fake-cloud/http/longOperation'
import { settle } from '../../packages/core/tests/sampleCloud'
import { findTemplateProblems } from './support/armTemplate'
import { createReplayApi, readRecording } from './support/recordings'
import { createSampleCloud } from './support/sampleCloud'

const OPTIONS = { location: 'westeurope', sku: 'premium', softDeleteDays: 7, tags: { env: 'dev' } }
const RECORDED_SUBSCRIPTION = {
  id: '00000000-0000-0000-0000-000000000000',
  tenantId: '11111111-1111-4111-8111-000000000001',
}
const RECORDED_PLACEMENT = {
  name: 'any',
  subscriptionId: RECORDED_SUBSCRIPTION.id,
  tenantId: RECORDED_SUBSCRIPTION.tenantId,
  resourceGroup: 'any',
  location: 'eastus2',
}

describe('requests', () => {
  async function sendAllRequests() {
    const { api, cloud, company, findProblems } = createSampleCloud()
    const requests = cloud.recordRequests()
    const { vaults } = api
    const subscription = company.subscriptions.development
    const input = {
      ...OPTIONS,
      subscriptionId: subscription.id,
      tenantId: subscription.tenantId,
      resourceGroup: 'rg-contract',
    }
    const findDeleted = async () => (await vaults.listDeleted(subscription)).find(({ name }) => name === 'kv-policies')

    await vaults.listRegions(subscription)
    await vaults.listResourceGroups(subscription)
    await vaults.isNameAvailable(subscription, 'kv-roles')
    await vaults.ensureResourceGroup(subscription, { name: 'rg-contract', location: 'westeurope' })
    await vaults.registerProvider(subscription)
    const roleVault = await vaults.create({
      ...input,
      name: 'kv-roles',
      permissionModel: 'rbac',
      purgeProtection: true,
    })
    const policyVault = await vaults.create({
      ...input,
      name: 'kv-policies',
      permissionModel: 'accessPolicy',
      purgeProtection: false,
    })
    await vaults.grantOwnAccess(roleVault, crypto.randomUUID())
    await vaults.grantOwnAccess(policyVault, crypto.randomUUID())
    await vaults.setTags(roleVault, { team: 'a' })
    await vaults.enablePurgeProtection(roleVault)
    await vaults.delete(policyVault)
    await vaults.recover(await findDeleted())
    await vaults.delete(policyVault)
    await vaults.purge(await findDeleted())
    return { requests, findProblems }
  }

  test('every vault management request is valid under the OpenAPI documents', async () => {
    const { findProblems } = await sendAllRequests()
    expect(findProblems(isPollingRequest)).toEqual([])
  })

  test('every vault body is valid under the 2026-02-01 ARM template schema', async () => {
    const { requests } = await sendAllRequests()
    const vaultRequests = requests.filter(
      ({ method, url }) => method === 'PUT' && url.search === '?api-version=2026-02-01'
    )
    expect(vaultRequests.map(findTemplateProblems)).toEqual([[], [], [], []])
  })

  test.each([
    ['an unknown property', { purgeProtection: true }],
    ['a missing property', { sku: undefined }],
    ['a wrong type', { softDeleteRetentionInDays: '7' }],
  ])('the template check reports %s', (_description, changes) => {
    const url = new URL('https://management.azure.com/providers/Microsoft.KeyVault/vaults/a?api-version=2026-02-01')
    const properties = { tenantId: RECORDED_SUBSCRIPTION.tenantId, sku: { family: 'A', name: 'standard' }, ...changes }
    expect(findTemplateProblems({ url, bodyText: JSON.stringify({ location: 'eastus', properties }) })).toHaveLength(1)
  })

  // The OpenAPI path has a parent resource segment, which a vault lacks, so Microsoft's client is the reference.
  test("the permissions request has the path that Microsoft's client builds", async () => {
    const { api, cloud, company, credential, sdkOptions } = createSampleCloud()
    const [vault] = await api.vaults.listInSubscription(company.subscriptions.development)
    const requests = cloud.recordRequests()
    const client = new AuthorizationManagementClient(credential, vault.subscriptionId, sdkOptions)

    await api.vaults.getPermissions(vault)
    await client.permissions
      .listForResource(vault.resourceGroup, 'Microsoft.KeyVault', '', 'vaults', vault.name)
      .next()
      .catch(() => null)
    const [appUrl, sdkUrl] = requests.map(({ url }) => (url.pathname + url.search).toLowerCase().replace('//', '/'))
    expect(appUrl).toBe(sdkUrl)
  })
})

describe('recorded responses', () => {
  const lifecycle = readRecording('vaults/delete-recover-purge')
  const resourceGroup = readRecording('arm/resource-group')
  const creation = readRecording('vaults/create-with-network-rules')

  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  test.each([
    ['name-free', true],
    ['name-taken', false],
  ])('%s parses to %s', async (name, isAvailable) => {
    const api = createReplayApi(readRecording(`vaults/${name}`))
    expect((await settle(api.vaults.isNameAvailable(RECORDED_SUBSCRIPTION, 'any'))).value).toBe(isAvailable)
  })

  test('a creation polls past RegisteringDns', async () => {
    const api = createReplayApi([...creation.slice(6, 9), creation[8]])
    const input = { ...OPTIONS, ...RECORDED_PLACEMENT, permissionModel: 'rbac' }

    expect((await settle(api.vaults.create(input))).value).toMatchObject({
      vaultUri: 'https://cli-test-kv-nr-000003.vault.azure.net',
      permissionModel: 'rbac',
      purgeProtection: false,
    })
  })

  test('a PATCH parses to the new tags', async () => {
    const api = createReplayApi([readRecording('vaults/patch-tags')[1]])
    expect((await settle(api.vaults.setTags({ id: '/any', tenantId: 'any' }, {}))).value.tags).toEqual({
      test: 'recording',
    })
  })

  test('a role assignment is accepted', async () => {
    const api = createReplayApi(readRecording('arm/role-assignment'))
    const vault = { ...RECORDED_PLACEMENT, id: '/any', permissionModel: 'rbac' }
    expect(await settle(api.vaults.grantOwnAccess(vault, 'any'))).toEqual({ value: undefined })
  })

  test('a deleted vault parses to its resource group and purge date', async () => {
    const api = createReplayApi([lifecycle[1], { status: 200, responseBody: { value: [] } }])

    expect((await settle(api.vaults.listDeleted(RECORDED_SUBSCRIPTION))).value).toMatchObject([
      {
        name: 'cli-test-kv-sd-000002',
        resourceGroup: 'cli_test_keyvault_sd000001',
        location: 'eastus2',
        scheduledPurgeAt: Date.parse('2026-08-16T16:24:04Z'),
        isPurgeable: true,
      },
    ])
  })

  test('a recovery parses to the vault', async () => {
    const api = createReplayApi([resourceGroup[1], creation[5], lifecycle[2], lifecycle[3]])
    expect((await settle(api.vaults.recover(RECORDED_PLACEMENT))).value).toMatchObject({
      name: 'cli-test-kv-sd-000002',
      softDeleteDays: 7,
      permissionModel: 'accessPolicy',
    })
  })

  test('a purge polls its Location until it succeeds', async () => {
    const api = createReplayApi(lifecycle.slice(6, 9))
    expect(await settle(api.vaults.purge(RECORDED_PLACEMENT))).toEqual({ value: undefined })
  })
})

describe("Microsoft's clients on the fake", () => {
  const POLLING = { updateIntervalInMs: 1 }

  function createClients() {
    const { cloud, company, credential, sdkOptions } = createSampleCloud()
    const { id, tenantId } = company.subscriptions.development
    return {
      state: cloud.state,
      subscriptionId: id,
      vaultBody: { location: 'westeurope', properties: { tenantId, sku: { family: 'A', name: 'standard' } } },
      vaults: new KeyVaultManagementClient(credential, id, sdkOptions).vaults,
      resourceGroups: new ResourceManagementClient(credential, id, sdkOptions).resourceGroups,
      roleAssignments: new AuthorizationManagementClient(credential, id, sdkOptions).roleAssignments,
      subscriptions: new SubscriptionClient(credential, sdkOptions).subscriptions,
    }
  }

  test('creates a resource group and a vault, which takes the name', async () => {
    const { vaults, resourceGroups, vaultBody, state } = createClients()
    state.transitionMs = 20
    await resourceGroups.createOrUpdate('rg-sdk', { location: 'westeurope' })

    expect((await vaults.createOrUpdate('rg-sdk', 'kv-sdk', vaultBody, POLLING)).properties.provisioningState).toBe(
      'Succeeded'
    )
    expect(
      (await vaults.checkNameAvailability({ name: 'kv-sdk', type: 'Microsoft.KeyVault/vaults' })).nameAvailable
    ).toBe(false)
  })

  test('updates tags and keeps the properties', async () => {
    expect(await createClients().vaults.update('rg-sandbox-dev', 'kv-sandbox-dev', { tags: { a: 'b' } })).toMatchObject(
      {
        tags: { a: 'b' },
        properties: { softDeleteRetentionInDays: 30 },
      }
    )
  })

  test('deletes and recovers a vault', async () => {
    const { vaults, vaultBody } = createClients()
    await vaults.delete('rg-payments-dev', 'kv-payments-dev')
    expect((await vaults.getDeleted('kv-payments-dev', 'westeurope')).properties.scheduledPurgeDate).toBeInstanceOf(
      Date
    )

    const body = { ...vaultBody, properties: { ...vaultBody.properties, createMode: 'recover' } }
    expect((await vaults.createOrUpdate('rg-payments-dev', 'kv-payments-dev', body, POLLING)).tags).toEqual({
      env: 'dev',
    })
  })

  test('purges a deleted vault', async () => {
    const { vaults } = createClients()
    await vaults.purgeDeleted('kv-prototype-dev', 'northeurope', POLLING)
    expect(await Array.fromAsync(vaults.listDeleted())).toEqual([])
  })

  test('assigns a role once', async () => {
    const { vaults, roleAssignments } = createClients()
    const { id } = await vaults.get('rg-sandbox-dev', 'kv-sandbox-dev')
    const assignRole = () =>
      roleAssignments.create(id.slice(1), crypto.randomUUID(), {
        roleDefinitionId: '/roleDefinitions/a',
        principalId: 'b',
      })

    expect(await assignRole()).toMatchObject({ scope: id, principalId: 'b' })
    await expect(assignRole()).rejects.toMatchObject({ statusCode: 409, code: 'RoleAssignmentExists' })
  })

  test('lists regions', async () => {
    const { subscriptions, subscriptionId } = createClients()
    expect(await Array.fromAsync(subscriptions.listLocations(subscriptionId))).toContainEqual(
      expect.objectContaining({ name: 'westeurope', displayName: 'West Europe' })
    )
  })
})
