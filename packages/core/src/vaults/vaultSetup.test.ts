import { assignRole, getVault, ROLE_IDS } from '@keystow/fake-cloud'
import { addPolicy } from '@keystow/fake-cloud/vaults/policies'
import { unregisterProvider } from '@keystow/fake-cloud/vaults/subscriptionRoutes'
import { settle } from '../../tests/sampleCloud'
import { createLifecycleCloud } from '../../tests/vaultLifecycle'
import { checkVaultName, waitForAccess } from '.'

const SECRET = { name: 'first', value: 'a', contentType: null, enabled: true, notBefore: null, expires: null, tags: {} }

const isRoleAssignment = ({ url }) => url.pathname.includes('/roleAssignments/')
const getVaultRoleIds = (state, name) =>
  state.roleAssignments.filter(({ scope }) => scope.endsWith(`/${name}`)).map(({ roleId }) => roleId)

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('creation', () => {
  test('the vault has the chosen options', async () => {
    const { createSetup } = createLifecycleCloud()
    const options = {
      sku: 'premium',
      softDeleteDays: 7,
      purgeProtection: true,
      location: 'uksouth',
      tags: { env: 'dev' },
    }
    const setup = createSetup(options)

    await settle(setup.run())
    expect(setup.store.getState().vault).toMatchObject(options)
  })

  test('a new resource group is created first', async () => {
    const { createSetup, getWrites } = createLifecycleCloud()
    await settle(createSetup({ resourceGroup: 'rg-new' }).run())
    expect(getWrites()).toEqual(['PUT rg-new', 'PUT kv-new'])
  })

  test('an existing resource group is not written to', async () => {
    const { createSetup, getWrites } = createLifecycleCloud()
    await settle(createSetup().run())
    expect(getWrites()).toEqual(['PUT kv-new'])
  })

  test('a subscription without the resource provider gets it registered', async () => {
    const { createSetup, state, subscription, getWrites } = createLifecycleCloud()
    unregisterProvider(state, subscription.id)

    expect(await settle(createSetup().run())).toEqual({ value: undefined })
    expect(getWrites()).toEqual(['PUT kv-new', 'POST register', 'PUT kv-new'])
  })

  test.each([
    ['a vault in the same resource group', { name: 'kv-payments-dev', resourceGroup: 'rg-payments-dev' }],
    ['a vault elsewhere', { name: 'kv-payments-prod' }],
    ['a deleted vault', { name: 'kv-prototype-dev' }],
  ])('the name of %s is refused without a write', async (_description, changes) => {
    const { createSetup, getWrites } = createLifecycleCloud()
    expect((await settle(createSetup(changes).run())).error.kind).toBe('alreadyExists')
    expect(getWrites()).toEqual([])
  })

  test('a denial names the policy and leaves the answers open to change', async () => {
    const { createSetup, state, subscription } = createLifecycleCloud()
    addPolicy(state, { subscriptionId: subscription.id, displayName: 'Allowed locations', isCompliant: () => false })
    const setup = createSetup()

    expect((await settle(setup.run())).error).toMatchObject({
      kind: 'policyDenied',
      details: { policyName: 'Allowed locations' },
    })
    expect(setup.store.getState().isCommitted).toBe(false)
  })

  test('a retry does not call the name taken while the earlier PUT is not yet readable', async () => {
    const { createSetup, cloud, state, disconnectAfterWrite, getWrites } = createLifecycleCloud()
    const setup = createSetup()
    disconnectAfterWrite()
    await settle(setup.run())
    cloud.faults.clear()
    // The name is reserved, and a GET of the resource id answers 404.
    getVault(state, 'kv-new').resourceGroup = 'rg-other'

    expect((await settle(setup.run())).error.kind).toBe('operationInProgress')
    expect(getWrites()).toEqual(['PUT kv-new'])
  })
})

describe('access', () => {
  test.each(['rbac', 'accessPolicy'])("an owner's first secret saves in a new %s vault", async (permissionModel) => {
    const { createSetup, api, getAddress } = createLifecycleCloud(['owner'])
    await settle(createSetup({ permissionModel }).run())
    expect((await settle(api.secrets.set(getAddress('kv-new'), SECRET))).value.name).toBe('first')
  })

  test('a contributor gets the vault without a role', async () => {
    const setup = createLifecycleCloud(['contributor']).createSetup()
    await settle(setup.run())
    expect(setup.store.getState()).toMatchObject({
      vault: { name: 'kv-new' },
      grantResult: 'forbidden',
      accessStatus: null,
    })
  })

  test('a contributor who inherits the administrator role needs no assignment', async () => {
    const setup = createLifecycleCloud(['contributor', 'vaultAdministrator']).createSetup()
    await settle(setup.run())
    expect(setup.store.getState()).toMatchObject({ grantResult: 'inherited', accessStatus: 'ready' })
  })

  test('a retry after a lost role assignment leaves one assignment', async () => {
    const { createSetup, cloud, state } = createLifecycleCloud(['owner'])
    cloud.faults.add({ type: 'lostResponse', count: 1, matches: isRoleAssignment })
    const setup = createSetup()

    await settle(setup.run())
    await settle(setup.run())
    expect(setup.store.getState().accessStatus).toBe('ready')
    expect(getVaultRoleIds(state, 'kv-new')).toEqual([ROLE_IDS.vaultAdministrator])
  })

  test("adding the user's access policy keeps the others", async () => {
    const { api, state, readVault } = createLifecycleCloud(['contributor'])
    const { properties } = getVault(state, 'kv-sandbox-dev')
    Object.assign(properties, {
      enableRbacAuthorization: false,
      accessPolicies: [{ objectId: 'app', permissions: {} }],
    })

    await settle(api.vaults.grantOwnAccess(await readVault('kv-sandbox-dev'), crypto.randomUUID()))
    expect(properties.accessPolicies).toMatchObject([{ objectId: 'app' }, { permissions: { keys: ['all', 'purge'] } }])
  })

  test.each([
    [['owner'], { canGrantAccess: true, hasItemRoles: false }],
    [['contributor', 'secretsOfficer'], { canGrantAccess: false, hasItemRoles: false }],
    [
      ['reader', 'secretsOfficer', 'cryptoOfficer', 'certificatesOfficer'],
      { canGrantAccess: false, hasItemRoles: true },
    ],
  ])('the roles %j give %j', async (roles, expectedPermissions) => {
    const { api, readVault } = createLifecycleCloud(roles)
    expect((await settle(api.vaults.getPermissions(await readVault('kv-sandbox-dev')))).value).toEqual(
      expectedPermissions
    )
  })

  test('the wait ends as pending when the role never propagates', async () => {
    const { api, getAddress, signal } = createLifecycleCloud(['owner'])
    expect((await settle(waitForAccess(api, getAddress('kv-sandbox-dev'), signal))).value).toBe('pending')
  })

  test('the wait ends as blocked behind a firewall', async () => {
    const { api, getAddress, signal } = createLifecycleCloud()
    expect((await settle(waitForAccess(api, getAddress('kv-data-prod'), signal))).value).toBe('blocked')
  })
})

describe('checkVaultName', () => {
  test.each([
    ['kv-unused', 'available'],
    ['kv-sandbox-dev', 'exists'],
    ['kv-prototype-dev', 'deleted'],
    ['kv-legacy-prod', 'taken'],
  ])('%s is %s', async (name, expectedStatus) => {
    const { api, input } = createLifecycleCloud()
    expect((await settle(checkVaultName(api, { ...input, resourceGroup: 'rg-sandbox-dev', name }))).value).toBe(
      expectedStatus
    )
  })

  test.each([
    ['kv-payments-prod', 'unverified'],
    ['kv-sandbox-dev', 'exists'],
  ])('with a role on the resource group only, %s is %s', async (name, expectedStatus) => {
    const { api, input, state } = createLifecycleCloud([])
    const scope = `/subscriptions/${input.subscriptionId}/resourceGroups/rg-sandbox-dev`
    assignRole(state, state.users.at(-1).objectIds[input.tenantId], 'contributor', scope)

    expect((await settle(checkVaultName(api, { ...input, resourceGroup: 'rg-sandbox-dev', name }))).value).toBe(
      expectedStatus
    )
  })

  test('a failed check is not reported as a write with an unknown outcome', async () => {
    const { api, input, cloud } = createLifecycleCloud()
    cloud.faults.add({ type: 'serverError' })
    expect((await settle(checkVaultName(api, input))).error.details.isOutcomeUnknown).toBe(false)
  })
})
