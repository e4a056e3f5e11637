import { createStore, type StoreApi } from 'zustand/vanilla'
import type { ItemTarget } from '../api/itemsApi'
import type { VaultApi } from '../api/vaultApi'
import { catchNotFound, toVaultError, VaultError } from '../http/VaultError'
import type { Inventory } from '../inventory'
import { getItemKey } from '../model/item'
import type { Vault, VaultAddress } from '../model/vault'
import type { Clock } from '../platform'
import type { DeletedItemEntry } from './deletedEntries'
import type { DeletedVault } from './deletedVaultsApi'

export type DeletionTarget = (ItemTarget & { vault: VaultAddress }) | DeletedVault
export type DeletionAction = 'recover' | 'purge'

export type DeletionProgress =
  | { status: 'deleted' }
  | { status: 'running' | 'finished'; action: DeletionAction }
  | { status: 'failed'; action: DeletionAction; error: VaultError }

export interface DeletionRecord {
  progress: DeletionProgress
  /** Monotonic time. */
  updatedAt: number
  /** Azure's answer to the user's own deletion of an item. */
  entry?: DeletedItemEntry
}

/** By `getDeletionKey`. */
export type DeletionRecords = ReadonlyMap<string, DeletionRecord>

/** Runs the account's deletions, recoveries and purges, which outlast their screens, and updates the inventory. */
export interface DeletionTracker {
  store: StoreApi<{ records: DeletionRecords }>
  deleteItem(vault: VaultAddress, item: ItemTarget): Promise<void>
  deleteVault(vault: Vault): Promise<void>
  /** A repeated call joins the action that is still running. */
  runAction(action: DeletionAction, target: DeletionTarget): Promise<void>
}

interface DeletionTrackerOptions {
  api: VaultApi
  inventory: Pick<Inventory, 'upsertItem' | 'removeItem' | 'upsertVault' | 'removeVault' | 'syncVault'>
  clock: Clock
}

export function getDeletionKey(target: DeletionTarget): string {
  return target.kind === 'vault' ? target.name : getItemKey({ ...target, vaultName: target.vault.name })
}

export function createDeletionTracker({ api, inventory, clock }: DeletionTrackerOptions): DeletionTracker {
  const store = createStore<{ records: DeletionRecords }>(() => ({ records: new Map() }))
  const runningActions = new Map<string, { action: DeletionAction; result: Promise<void> }>()

  function updateRecord(key: string, changes: Omit<DeletionRecord, 'updatedAt'>): void {
    store.setState(({ records }) => ({
      records: new Map(records).set(key, { ...records.get(key), ...changes, updatedAt: clock.getMonotonicTime() }),
    }))
  }

  async function recoverTarget(target: DeletionTarget): Promise<void> {
    if (target.kind !== 'vault') return inventory.upsertItem(await api.items.recover(target.vault, target))
    inventory.upsertVault(await api.vaults.recover(target))
    void inventory.syncVault(target.name)
  }

  function purgeTarget(target: DeletionTarget): Promise<void> {
    return target.kind === 'vault' ? api.vaults.purge(target) : api.items.purge(target.vault, target)
  }

  async function trackAction(key: string, action: DeletionAction, target: DeletionTarget): Promise<void> {
    updateRecord(key, { progress: { status: 'running', action } })
    try {
      await (action === 'recover' ? recoverTarget(target) : purgeTarget(target))
      updateRecord(key, { progress: { status: 'finished', action } })
    } catch (error) {
      updateRecord(key, { progress: { status: 'failed', action, error: toVaultError(error) } })
      throw error
    } finally {
      runningActions.delete(key)
    }
  }

  return {
    store,

    async deleteItem(vault, { kind, name }) {
      // A 404 means that an earlier attempt, or someone else, has deleted it.
      const deletedItem = await catchNotFound(api.items.delete(vault, { kind, name }))
      const entry = deletedItem ? { ...deletedItem, vault } : undefined
      inventory.removeItem({ kind, name, vaultName: vault.name })
      updateRecord(getDeletionKey({ kind, name, vault }), { progress: { status: 'deleted' }, entry })
    },

    async deleteVault(vault) {
      await api.vaults.delete(vault)
      inventory.removeVault(vault.name)
      updateRecord(vault.name, { progress: { status: 'deleted' } })
    },

    runAction(action, target) {
      const key = getDeletionKey(target)
      const running = runningActions.get(key) ?? { action, result: trackAction(key, action, target) }
      runningActions.set(key, running)
      return running.action === action ? running.result : Promise.reject(new VaultError('operationInProgress'))
    },
  }
}
