import { assignRole, getLiveItem, getVault, getVaultId, markDeleted } from '@keystow/fake-cloud'
import { createSampleCloud, settle } from '../../tests/sampleCloud'
import { createLifecycleCloud } from '../../tests/vaultLifecycle'
import { buildDeletedRows, listDeletedItems } from '.'

function createDeletionContext() {
  const context = createLifecycleCloud()
  const { api, tracker, getAddress } = context
  const vault = getAddress('kv-payments-dev')
  return {
    ...context,
    vault,
    liveItem: { kind: 'secret', name: 'feature-flags', vault },
    deletedItem: { kind: 'secret', name: 'load-test-token', vault },
    readSnapshot: async () => ({
      requestedAt: performance.now(),
      vaultName: vault.name,
      ...(await settle(listDeletedItems(api, vault))).value,
    }),
    getRowNames: (snapshot) =>
      buildDeletedRows(snapshot, tracker.store.getState().records).map(({ entry }) => entry.name),
  }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('items', () => {
  test.each(['recover', 'purge'])('%s waits for a deletion that has not finished', async (action) => {
    const { tracker, vault, liveItem } = createDeletionContext()
    await settle(tracker.deleteItem(vault, liveItem))
    expect(await settle(tracker.runAction(action, liveItem))).toEqual({ value: undefined })
  })

  test('a recovery ends only when the item can be read', async () => {
    const { tracker, api, vault, deletedItem } = createDeletionContext()
    const value = tracker.runAction('recover', deletedItem).then(() => api.secrets.getValue(vault, deletedItem))
    expect((await settle(value)).value.metadata.name).toBe('load-test-token')
  })

  test('a double tap sends one request', async () => {
    const { tracker, deletedItem, getWrites } = createDeletionContext()
    await settle(Promise.all([tracker.runAction('recover', deletedItem), tracker.runAction('recover', deletedItem)]))
    expect(getWrites()).toEqual(['POST recover'])
  })

  test('a purge is refused while a recovery is running', async () => {
    const { tracker, deletedItem } = createDeletionContext()
    const results = Promise.allSettled([
      tracker.runAction('recover', deletedItem),
      tracker.runAction('purge', deletedItem),
    ])
    expect((await settle(results)).value).toMatchObject([
      { status: 'fulfilled' },
      { reason: { kind: 'operationInProgress' } },
    ])
  })

  test('purging an item that someone has recovered is a conflict', async () => {
    const { tracker, liveItem } = createDeletionContext()
    expect((await settle(tracker.runAction('purge', liveItem))).error.kind).toBe('conflict')
  })

  test('recovering an item that someone has purged fails as not found', async () => {
    const { tracker, deletedItem } = createDeletionContext()
    expect((await settle(tracker.runAction('recover', { ...deletedItem, name: 'purged' }))).error.kind).toBe('notFound')
  })
})

describe('vaults', () => {
  test('recovery waits for a deletion that has not finished', async () => {
    const { tracker, state, readVault, readDeletedVault } = createDeletionContext()
    await settle(tracker.deleteVault(await readVault('kv-sandbox-dev')))

    await settle(tracker.runAction('recover', await readDeletedVault('kv-sandbox-dev')))
    expect(state.vaults.has('kv-sandbox-dev')).toBe(true)
  })

  test('a recovered vault has lost its role assignments', async () => {
    const { tracker, state, readVault, readDeletedVault } = createDeletionContext()
    assignRole(state, 'app', 'secretsUser', getVaultId(getVault(state, 'kv-sandbox-dev')))
    await settle(tracker.deleteVault(await readVault('kv-sandbox-dev')))

    await settle(tracker.runAction('recover', await readDeletedVault('kv-sandbox-dev')))
    expect(state.roleAssignments.filter(({ principalId }) => principalId === 'app')).toEqual([])
  })
})

describe('the list', () => {
  test('has an item that the user has just deleted, before Azure lists it', async () => {
    const { tracker, vault, liveItem, readSnapshot, getRowNames } = createDeletionContext()
    await settle(tracker.deleteItem(vault, liveItem))
    expect(getRowNames(await readSnapshot())).toEqual(['feature-flags', 'load-test-token', 'staging-db-connection'])
  })

  test('omits an item that the user has deleted from another vault', async () => {
    const { tracker, getAddress, readSnapshot, getRowNames } = createDeletionContext()
    await settle(tracker.deleteItem(getAddress('kv-sandbox-dev'), { kind: 'secret', name: 'prototype-api-key' }))
    expect(getRowNames(await readSnapshot())).toEqual(['load-test-token', 'staging-db-connection'])
  })

  test('drops a recovered item without being read again', async () => {
    const { tracker, deletedItem, readSnapshot, getRowNames } = createDeletionContext()
    const snapshot = await readSnapshot()
    await settle(tracker.runAction('recover', deletedItem))
    expect(getRowNames(snapshot)).toEqual(['staging-db-connection'])
  })

  test('has a recovered item again when someone else deletes it later', async () => {
    const { tracker, api, vault, deletedItem, readSnapshot, getRowNames } = createDeletionContext()
    await settle(tracker.runAction('recover', deletedItem))
    await settle(api.items.delete(vault, deletedItem))
    await jest.advanceTimersByTimeAsync(60_000)

    expect(getRowNames(await readSnapshot())).toEqual(['load-test-token', 'staging-db-connection'])
  })

  test('has a certificate once, without its managed secret and key', async () => {
    const { api, cloud, getAddress } = createSampleCloud()
    const vault = getVault(cloud.state, 'kv-payments-prod')
    markDeleted(vault, getLiveItem(vault, 'certificate', 'api-example-com'), 1)

    const { entries } = (await settle(listDeletedItems(api, getAddress('kv-payments-prod')))).value
    expect(entries.filter(({ name }) => name === 'api-example-com').map(({ kind }) => kind)).toEqual(['certificate'])
  })

  test('names the kinds that the role cannot read', async () => {
    const { api, getAddress } = createLifecycleCloud(['secretsOfficer'])
    const { failures } = (await settle(listDeletedItems(api, getAddress('kv-payments-dev')))).value
    expect(failures.map(({ source }) => source)).toEqual(['key', 'certificate'])
  })

  test('fails when no kind can be read', async () => {
    const { api, getAddress } = createLifecycleCloud(['owner'])
    expect((await settle(listDeletedItems(api, getAddress('kv-payments-dev')))).error.kind).toBe('forbidden')
  })
})
