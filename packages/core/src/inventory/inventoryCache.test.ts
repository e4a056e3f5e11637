import { BILLING, createEstate, matchVault, ORDERS } from '../../tests/estate'
import { settle } from '../../tests/sampleCloud'
import { createMemoryStorage } from '../storage/keyValueStorage'
import { createRowStorage } from './rowStorage'

const ORDERS_ITEMS_KEY = 'inventory.v1.vault.kv-orders-000.items.0'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function createSyncedEstate() {
  const estate = createEstate([30, 2])
  await settle(estate.inventory.syncAll())
  estate.requests.length = 0
  return estate
}

async function relaunch(estate) {
  const relaunched = estate.launchInventory()
  await relaunched.inventory.ready
  return relaunched
}

describe('a warm start', () => {
  test('restores the vaults and lists without a request', async () => {
    const estate = await createSyncedEstate()
    const { vaults, lists, subscriptions, tenants } = estate.getState()
    expect((await relaunch(estate)).getState()).toMatchObject({ vaults, lists, subscriptions, tenants })
    expect(estate.requests).toEqual([])
  })

  test('lists the vaults before their items have loaded', async () => {
    const { storage, launchInventory } = await createSyncedEstate()
    const { getItem } = storage
    storage.getItem = (key) => (key.includes('.items.') ? new Promise(() => undefined) : getItem(key))

    const { getVaultNames } = launchInventory()
    await jest.runAllTimersAsync()

    expect(getVaultNames()).toEqual([BILLING, ORDERS])
  })

  test('loads the open vault without waiting for the others', async () => {
    const { storage, launchInventory, network } = await createSyncedEstate()
    const { getItem } = storage
    storage.getItem = (key) => (key.includes(ORDERS) ? new Promise(() => undefined) : getItem(key))
    network.isOffline = true

    const { inventory, getSecrets } = launchInventory()
    inventory.setOpenVault(BILLING)
    await jest.advanceTimersByTimeAsync(0)

    expect(getSecrets(BILLING).items).toHaveLength(2)
  })

  test("restores the cause of a vault's last failure", async () => {
    const estate = await createSyncedEstate()
    estate.cloud.faults.add({ type: 'forbidden', matches: matchVault(BILLING) })
    await settle(estate.inventory.syncAll())
    expect((await relaunch(estate)).getSecrets(BILLING)).toMatchObject({
      error: { kind: 'forbidden' },
      items: [{}, {}],
    })
  })

  test("restores the user's write", async () => {
    const estate = await createSyncedEstate()
    estate.inventory.removeItem(estate.getSecrets(BILLING).items[0])
    await jest.runAllTimersAsync()
    expect((await relaunch(estate)).getSecrets(BILLING).items).toHaveLength(1)
  })

  test('keeps a write that came before the cache had loaded', async () => {
    const estate = await createSyncedEstate()
    const { inventory, getSecrets } = estate.launchInventory()
    inventory.upsertItem({ ...estate.getSecrets(BILLING).items[0], name: 'new' })
    await inventory.ready
    expect(getSecrets(BILLING).items).toHaveLength(3)
  })
})

describe('a corrupt entry', () => {
  test('costs only its own vault', async () => {
    const estate = await createSyncedEstate()
    await estate.storage.setItem(ORDERS_ITEMS_KEY, '{"rows":[')
    const { getSecrets } = await relaunch(estate)
    expect(getSecrets(ORDERS)).toMatchObject({ items: [], syncedAt: null })
    expect(getSecrets(BILLING).items).toHaveLength(2)
  })

  test('is refetched and rewritten', async () => {
    const estate = await createSyncedEstate()
    await estate.storage.setItem(ORDERS_ITEMS_KEY, '{"rows":[')
    await settle(estate.launchInventory().inventory.syncAll())
    expect((await relaunch(estate)).getSecrets(ORDERS).items).toHaveLength(30)
  })

  test('of the vault list costs no cached item', async () => {
    const estate = await createSyncedEstate()
    await estate.storage.setItem('inventory.v1.vaults.0', '?')
    estate.cloud.faults.add({ type: 'unreachable', matches: matchVault(ORDERS) })
    const { inventory, getSecrets } = estate.launchInventory()
    await settle(inventory.syncAll())
    expect(getSecrets(ORDERS).items).toHaveLength(30)
  })
})

describe('writing', () => {
  test('unchanged items are not written again', async () => {
    const { storage, inventory } = await createSyncedEstate()
    const setItem = jest.spyOn(storage, 'setItem')
    await settle(inventory.syncAll())
    expect(setItem.mock.calls.filter(([key]) => key.includes('.items.'))).toEqual([])
  })

  test('the entries of a removed vault and of another cache version are deleted', async () => {
    const { storage, inventory } = await createSyncedEstate()
    await storage.setItem('inventory.v0.vaults.0', '{}')
    await storage.setItem('shortcuts', '{}')
    inventory.removeVault(ORDERS)
    await jest.runAllTimersAsync()
    expect((await storage.getAllKeys()).sort()).toEqual([
      'inventory.v1.discovery.0',
      'inventory.v1.vault.kv-billing-001.items.0',
      'inventory.v1.vault.kv-billing-001.status.0',
      'inventory.v1.vaults.0',
      'shortcuts',
    ])
  })

  test('a failed write is reported until it is repeated successfully', async () => {
    const { storage, inventory, getState } = createEstate([1, 1])
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'))
    await settle(inventory.syncAll())
    expect(getState().hasCacheWriteFailed).toBe(true)
    await settle(inventory.syncAll())
    expect(getState().hasCacheWriteFailed).toBe(false)
  })
})

describe('chunks', () => {
  const LARGE_ROWS = Array.from({ length: 100 }, (_, index) => [index, '語'.repeat(7680)])

  async function createWrittenStorage() {
    const storage = createMemoryStorage()
    const rowStorage = createRowStorage(storage)
    await rowStorage.writeRows('rows', LARGE_ROWS)
    return { storage, ...rowStorage }
  }

  test('rows are read back in order', async () => {
    expect(await (await createWrittenStorage()).readRows('rows')).toEqual(LARGE_ROWS)
  })

  test('each chunk of three-byte characters stays under 1 MB', async () => {
    const { storage } = await createWrittenStorage()
    const texts = await Promise.all((await storage.getAllKeys()).map(storage.getItem))
    expect(Math.max(...texts.map((text) => Buffer.byteLength(text)))).toBeLessThan(1_000_000)
  })

  test('a shorter write deletes the surplus chunks', async () => {
    const { storage, writeRows } = await createWrittenStorage()
    await writeRows('rows', [])
    expect(await storage.getAllKeys()).toEqual(['rows.0'])
  })

  test('chunks of two different writes are not combined', async () => {
    const { storage, writeRows, readRows } = await createWrittenStorage()
    const earlierChunk = await storage.getItem('rows.1')
    await writeRows('rows', LARGE_ROWS)
    await storage.setItem('rows.1', earlierChunk)
    expect(await readRows('rows')).toBeNull()
  })
})
