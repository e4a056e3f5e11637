import { addVersion, getVault, isTokenRequest } from '@keystow/fake-cloud'
import {
  BILLING,
  createEstate,
  isVaultRequest,
  LATENCY_MS,
  matchLaterPage,
  matchVault,
  ORDERS,
} from '../../tests/estate'
import { settle } from '../../tests/sampleCloud'
import { countReadVaults, getSyncProgress, getVaultItems, getVaultLists } from './inventoryState'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function createSyncedEstate(secretCounts) {
  const estate = createEstate(secretCounts)
  await settle(estate.inventory.syncAll())
  estate.requests.length = 0
  return estate
}

const getFakeSecrets = (cloud, vaultName) => getVault(cloud.state, vaultName).items.secret

describe('content', () => {
  test('a certificate counts once, without its managed secret and key', async () => {
    const { inventory, getState, network } = createEstate([0])
    const attributes = { enabled: true }
    const entriesByPath = {
      '/secrets': { id: 'https://host/secrets/tls', attributes, managed: true },
      '/keys': { kid: 'https://host/keys/tls', attributes, managed: true },
      '/certificates': { id: 'https://host/certificates/tls', attributes },
    }
    network.rewriteResponse = ({ pathname }) =>
      entriesByPath[pathname] && Response.json({ value: [entriesByPath[pathname]] })

    await settle(inventory.syncAll())

    expect(getVaultItems(getVaultLists(getState(), ORDERS))).toMatchObject([{ kind: 'certificate', name: 'tls' }])
  })

  test('a certificate that is not issued yet has no expiry', async () => {
    const { inventory, getState, network } = createEstate([0])
    const entry = { id: 'https://host/certificates/tls', attributes: { enabled: false, exp: 1_700_000_000 } }
    network.rewriteResponse = ({ pathname }) =>
      pathname === '/certificates' ? Response.json({ value: [entry] }) : null

    await settle(inventory.syncAll())

    expect(getVaultItems(getVaultLists(getState(), ORDERS))).toMatchObject([{ name: 'tls', expires: null }])
  })

  test('rows appear before the last page arrives', async () => {
    const { inventory, getSecrets } = createEstate([1000])
    void inventory.syncAll()
    await jest.advanceTimersByTimeAsync(1000)

    expect(getSecrets(ORDERS)).toMatchObject({ isSyncing: true, syncedAt: null })
    expect(getSecrets(ORDERS).items.length).toBeGreaterThan(0)
  })

  test('progress counts the finished lists', async () => {
    const { inventory, getState } = createEstate([1000, 1])
    void inventory.syncAll()
    await jest.advanceTimersByTimeAsync(1000)

    expect(getSyncProgress(getState())).toBeCloseTo(5 / 6)
  })

  test('a sync without changes keeps the identity of the item array and the vault map', async () => {
    const { inventory, getSecrets, getState } = await createSyncedEstate([60])
    const { items } = getSecrets(ORDERS)
    const { vaults } = getState()

    await settle(inventory.syncAll())

    expect(getSecrets(ORDERS).items).toBe(items)
    expect(getState().vaults).toBe(vaults)
  })

  test('a changed tag is picked up', async () => {
    const { cloud, inventory, getSecrets } = await createSyncedEstate([1])
    getFakeSecrets(cloud, ORDERS).get('orders-db-password-0').versions[0].tags = { team: 'other' }

    await settle(inventory.syncAll())

    expect(getSecrets(ORDERS).items[0].tags).toEqual({ team: 'other' })
  })

  test('a complete sync removes an item that was deleted elsewhere', async () => {
    const { cloud, inventory, getSecrets } = await createSyncedEstate([60])
    getFakeSecrets(cloud, ORDERS).delete('orders-db-password-0')

    await settle(inventory.syncAll())

    expect(getSecrets(ORDERS).items).toHaveLength(59)
  })

  test('an interrupted sync removes nothing and keeps the time of the last complete one', async () => {
    const { cloud, inventory, getSecrets } = await createSyncedEstate([60])
    const { items, syncedAt } = getSecrets(ORDERS)
    cloud.faults.add({ type: 'serverError', matches: matchLaterPage })

    await settle(inventory.syncAll())

    expect(getSecrets(ORDERS)).toMatchObject({ items, syncedAt, error: { kind: 'server' } })
  })

  test('a later page that times out is repeated without rereading the earlier ones', async () => {
    const { cloud, inventory, getSecrets, requests } = createEstate([60])
    cloud.faults.add({ type: 'timeout', matches: matchLaterPage, count: 1 })

    await settle(inventory.syncAll())

    expect(getSecrets(ORDERS).items).toHaveLength(60)
    expect(requests.filter(({ url }) => url.pathname === '/secrets')).toHaveLength(4)
  })
})

describe("the user's writes", () => {
  /** Starts a sync and returns while its first pages, which hold the state before any write, are in flight. */
  async function startSync() {
    const estate = await createSyncedEstate([2])
    const sync = estate.inventory.syncVault(ORDERS)
    await jest.advanceTimersByTimeAsync(LATENCY_MS / 2)
    return { ...estate, sync, item: estate.getSecrets(ORDERS).items[0] }
  }

  test('a late page does not undo a change', async () => {
    const { inventory, getSecrets, sync, item } = await startSync()
    inventory.upsertItem({ ...item, enabled: false })
    await settle(sync)
    expect(getSecrets(ORDERS).items.map(({ enabled }) => enabled)).toEqual([false, true])
  })

  test('a late page does not remove a new item', async () => {
    const { inventory, getSecrets, sync, item } = await startSync()
    inventory.upsertItem({ ...item, name: 'new' })
    await settle(sync)
    expect(getSecrets(ORDERS).items).toHaveLength(3)
  })

  test('a late page does not bring back a deleted item, whatever the case of its name', async () => {
    const { inventory, getSecrets, sync, item } = await startSync()
    inventory.removeItem({ ...item, name: item.name.toUpperCase() })
    await settle(sync)
    expect(getSecrets(ORDERS).items.map(({ name }) => name)).toEqual(['orders-db-password-0'])
  })

  test('a late page does not bring back a deleted vault', async () => {
    const { inventory, getState, sync } = await startSync()
    inventory.removeVault(ORDERS)
    await settle(sync)
    await jest.runAllTimersAsync()
    expect(getState().lists.size).toBe(0)
  })

  test("`upsertItem` stores only an item's own fields", async () => {
    const { inventory, getSecrets } = await createSyncedEstate([1])
    const [item] = getSecrets(ORDERS).items
    inventory.upsertItem({ ...item, enabled: false, version: 'abc', value: 'marker' })
    expect(getSecrets(ORDERS).items).toStrictEqual([{ ...item, enabled: false }])
  })

  test('`syncVault` during a sync also finds what was added to a list that had already been read', async () => {
    const { cloud, inventory, getSecrets } = await createSyncedEstate([200])
    void inventory.syncAll()
    await jest.advanceTimersByTimeAsync(4 * LATENCY_MS)
    addVersion(cloud.state, getVault(cloud.state, ORDERS), 'secret', getSecrets(ORDERS).items[0].name, {
      content: { value: '', contentType: 'restored' },
    })

    await settle(inventory.syncVault(ORDERS))

    expect(getSecrets(ORDERS).items[0].contentType).toBe('restored')
  })
})

describe('scheduling', () => {
  test('at most 32 requests are in flight', async () => {
    const { network } = await createSyncedEstate(Array(40).fill(1))
    expect(network.maxInFlightCount).toBe(32)
  })

  test('the longest cached list is requested first', async () => {
    const { inventory, requests } = await createSyncedEstate([...Array(40).fill(30), 100])
    await settle(inventory.syncAll())
    expect(requests.find(isVaultRequest).url.hostname).toBe('kv-catalog-040.vault.azure.net')
  })

  test('without a cache, a long list overtakes the short ones after its first page', async () => {
    const { inventory, requests } = createEstate([...Array(49).fill(100), 1000], { subscriptionCount: 1 })
    void inventory.syncAll()
    // The tokens, the discovery, and five rounds of pages. The long list's first page is in the second of them.
    await jest.advanceTimersByTimeAsync(6.5 * LATENCY_MS)

    expect(requests.filter(matchVault('kv-catalog-049')).filter(matchLaterPage).length).toBeGreaterThanOrEqual(3)
  })

  test('the open vault goes ahead of longer lists', async () => {
    const { inventory, requests } = await createSyncedEstate([100, 1, ...Array(38).fill(30)])
    inventory.setOpenVault(BILLING)
    await settle(inventory.syncAll())
    expect(requests.filter(isVaultRequest).slice(0, 3).map(matchVault(BILLING))).toEqual([true, true, true])
  })

  test('concurrent calls of `syncAll` send each request once', async () => {
    const { inventory, requests } = createEstate([30, 1])
    await settle(Promise.all([inventory.syncAll(), inventory.syncAll()]))
    const urls = requests.filter((request) => !isTokenRequest(request)).map(({ url }) => url.href)
    expect(urls).toEqual([...new Set(urls)])
  })

  test('a call of `syncAll` that joins another also waits for every list', async () => {
    const { inventory, getState } = createEstate([100, 1])
    void inventory.syncAll()
    expect(await settle(inventory.syncAll().then(() => countReadVaults(getState())))).toEqual({ value: 2 })
  })

  test.each([
    ['hanging', { type: 'timeout' }],
    ['throttled', { type: 'throttled', retryAfterSeconds: 30 }],
  ])('40 %s vaults do not hold the slots that the other 5 need', async (_description, fault) => {
    const { cloud, inventory, getState, network } = createEstate(Array(45).fill(30), { subscriptionCount: 1 })
    const faultyNames = [...cloud.state.vaults.keys()].sort().slice(0, 40)
    cloud.faults.add({ ...fault, matches: ({ url }) => faultyNames.includes(url.hostname.split('.')[0]) })

    void inventory.syncAll()
    await jest.advanceTimersByTimeAsync(15_000)

    expect(countReadVaults(getState())).toBe(5)
    expect(network.maxInFlightCount).toBe(32)
  })

  test('a uniformly slow network still completes', async () => {
    const { cloud, inventory, getState } = createEstate(Array(20).fill(30))
    cloud.faults.add({ type: 'slow', delayMs: 5000 })
    await settle(inventory.syncAll())
    expect(countReadVaults(getState())).toBe(20)
  })

  test('`syncStale` rereads a failed vault and skips a current one', async () => {
    const { cloud, inventory, requests } = createEstate([1, 1])
    cloud.faults.add({ type: 'unreachable', matches: matchVault(BILLING), count: 3 })
    await settle(inventory.syncAll())
    requests.length = 0

    await settle(inventory.syncStale())

    expect(requests.map(matchVault(BILLING))).toEqual([true, true, true])
  })

  test('offline, a sync sends no request and marks no cached vault as failed', async () => {
    const { inventory, requests, network, getState } = await createSyncedEstate([1, 1])
    network.isOffline = true

    await settle(inventory.syncAll())

    expect(requests).toEqual([])
    expect(countReadVaults(getState())).toBe(2)
  })
})

describe('store updates', () => {
  test("one vault's pages leave the lists of the others identical", async () => {
    const { inventory, getState } = await createSyncedEstate([60, 60])
    const billingLists = getVaultLists(getState(), BILLING)
    await settle(inventory.syncVault(ORDERS))
    expect(getVaultLists(getState(), BILLING)).toBe(billingLists)
  })

  test('the 240 pages of 40 vaults are published in fewer than 15 updates', async () => {
    const { inventory } = createEstate(Array(40).fill(100))
    const listener = jest.fn()
    inventory.store.subscribe(listener)
    await settle(inventory.syncAll())
    expect(listener.mock.calls.length).toBeLessThan(15)
  })
})
