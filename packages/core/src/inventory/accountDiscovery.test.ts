import { addSubscription, addTenant, addVault, grantRoles } from '@keystow/fake-cloud'
import { BILLING, createEstate, isGraphRequest, ORDERS, SEARCH } from '../../tests/estate'
import { settle } from '../../tests/sampleCloud'

const ADDRESS = { name: 'kv-by-address', vaultUri: 'https://kv-by-address.vault.azure.net', tenantId: 'tenant' }
const AFTER_LAG_MS = 11 * 60_000

const isSubscriptionList = ({ url }) => url.pathname.endsWith('/Microsoft.KeyVault/vaults')

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function createSyncedEstate() {
  const estate = createEstate([1, 1, 1])
  await settle(estate.inventory.syncAll())
  return estate
}

function addGuestTenant({ cloud: { state }, user }) {
  const tenant = addTenant(state, 'Partner', 'partner.example')
  const subscription = addSubscription(state, tenant, 'Partner workloads')
  grantRoles(state, user, subscription, ['vaultAdministrator'])
  addVault(state, subscription, { name: 'kv-partner' })
  return tenant
}

function replaceGraphResult(network, result) {
  network.rewriteResponse = (url) => (isGraphRequest({ url }) ? Response.json(result) : undefined)
}

describe('sources', () => {
  test('Resource Graph finds the vaults without a request per subscription', async () => {
    const { requests, getVaultNames } = await createSyncedEstate()
    expect(getVaultNames()).toEqual([BILLING, ORDERS, SEARCH])
    expect(requests.filter(isSubscriptionList)).toEqual([])
  })

  test('the subscriptions are listed when Resource Graph fails', async () => {
    const { cloud, inventory, getVaultNames, getState } = createEstate([1, 1, 1])
    cloud.faults.add({ type: 'forbidden', matches: isGraphRequest })
    await settle(inventory.syncAll())
    expect(getVaultNames()).toEqual([BILLING, ORDERS, SEARCH])
    expect(getState().tenantFailures).toEqual([])
  })

  test('the subscriptions are listed when Resource Graph truncates its result', async () => {
    const { network, inventory, getVaultNames } = createEstate([1, 1, 1])
    replaceGraphResult(network, { data: [], resultTruncated: 'true' })
    await settle(inventory.syncAll())
    expect(getVaultNames()).toEqual([BILLING, ORDERS, SEARCH])
  })

  test("a guest tenant's vaults are found", async () => {
    const estate = createEstate([1])
    addGuestTenant(estate)
    await settle(estate.inventory.syncAll())
    expect(estate.getVaultNames()).toEqual([ORDERS, 'kv-partner'])
  })

  test('a revoked sign-in becomes a discovery error with its challenge, and removes nothing', async () => {
    const { user, launchInventory } = await createSyncedEstate()
    const { inventory, getState, getVaultNames } = launchInventory()
    user.grantGeneration += 1
    await settle(inventory.syncAll())
    expect(getState().discovery.error.details.challenge).toMatchObject({ audience: 'management' })
    expect(getVaultNames()).toEqual([BILLING, ORDERS, SEARCH])
  })

  test('loading the cache does not report a finished discovery', async () => {
    const { inventory, getState } = (await createSyncedEstate()).launchInventory()
    await inventory.ready
    expect(getState().discovery.isSyncing).toBe(true)
  })
})

describe('removal', () => {
  test('a vault that was deleted elsewhere is removed with its items', async () => {
    const { cloud, inventory, getVaultNames, getState } = await createSyncedEstate()
    cloud.state.vaults.delete(ORDERS)
    await settle(inventory.syncAll())
    expect(getVaultNames()).toEqual([BILLING, SEARCH])
    expect(getState().lists.has(ORDERS)).toBe(false)
  })

  test('a vault that only Resource Graph omits is kept', async () => {
    const { network, inventory, getVaultNames } = await createSyncedEstate()
    replaceGraphResult(network, { data: [], resultTruncated: 'false' })
    await settle(inventory.syncAll())
    expect(getVaultNames()).toEqual([BILLING, ORDERS, SEARCH])
  })

  test('a failing subscription keeps its vaults and is reported', async () => {
    const { cloud, inventory, getVaultNames, getState } = await createSyncedEstate()
    const { id } = cloud.state.subscriptions[0]
    cloud.faults.add({
      type: 'serverError',
      matches: (request) => isGraphRequest(request) || request.url.href.includes(id),
    })
    await settle(inventory.syncAll())
    expect(getVaultNames()).toEqual([BILLING, ORDERS, SEARCH])
    expect(getState().tenantFailures).toMatchObject([{ error: { kind: 'server' } }])
  })

  test('a failing tenant keeps its vaults and is reported', async () => {
    const estate = createEstate([1])
    const tenant = addGuestTenant(estate)
    await settle(estate.inventory.syncAll())
    tenant.requiresOwnSignIn = true

    const { inventory, getVaultNames, getState } = estate.launchInventory()
    await settle(inventory.syncAll())

    expect(getVaultNames()).toEqual([ORDERS, 'kv-partner'])
    expect(getState().tenantFailures).toMatchObject([
      { tenant: { name: 'Partner' }, error: { kind: 'signInRequired' } },
    ])
  })

  test('a tenant that the user has left loses its vaults', async () => {
    const estate = createEstate([1])
    const tenant = addGuestTenant(estate)
    await settle(estate.inventory.syncAll())
    delete estate.user.objectIds[tenant.id]
    await settle(estate.inventory.syncAll())
    expect(estate.getVaultNames()).toEqual([ORDERS])
  })
})

describe("the user's writes", () => {
  /** Syncs, which also waits for the cache, and then syncs again in a new launch `delayMs` later. */
  async function syncAcrossRestart(estate, delayMs = 0) {
    await settle(estate.inventory.syncAll())
    jest.advanceTimersByTime(delayMs)
    const relaunched = estate.launchInventory()
    await settle(relaunched.inventory.syncAll())
    return relaunched
  }

  test('a new vault that Azure does not list yet survives discovery and a restart', async () => {
    const estate = await createSyncedEstate()
    estate.inventory.upsertVault({ ...estate.getState().vaults.get(ORDERS), name: 'kv-new' })
    expect((await syncAcrossRestart(estate)).getVaultNames()).toContain('kv-new')
  })

  test('a changed vault is not reverted by a lagging list', async () => {
    const estate = await createSyncedEstate()
    estate.inventory.upsertVault({ ...estate.getState().vaults.get(ORDERS), purgeProtection: true })
    expect((await syncAcrossRestart(estate)).getState().vaults.get(ORDERS).purgeProtection).toBe(true)
  })

  test('a deleted vault that Azure still lists does not come back', async () => {
    const estate = await createSyncedEstate()
    estate.inventory.removeVault(ORDERS)
    expect((await syncAcrossRestart(estate)).getVaultNames()).toEqual([BILLING, SEARCH])
  })

  test('a deleted vault that someone recovers returns after the lag', async () => {
    const estate = await createSyncedEstate()
    estate.inventory.removeVault(ORDERS)
    expect((await syncAcrossRestart(estate, AFTER_LAG_MS)).getVaultNames()).toContain(ORDERS)
  })

  test('a vault that was opened by its address is kept indefinitely', async () => {
    const estate = await createSyncedEstate()
    estate.inventory.upsertVault(ADDRESS)
    expect((await syncAcrossRestart(estate, AFTER_LAG_MS)).getState().vaults.get(ADDRESS.name)).toEqual(ADDRESS)
  })

  test('an address does not replace a discovered vault', async () => {
    const { inventory, getState } = await createSyncedEstate()
    inventory.upsertVault({ ...ADDRESS, name: ORDERS })
    expect(getState().vaults.get(ORDERS).location).toBe('westeurope')
  })
})
