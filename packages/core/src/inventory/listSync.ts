import type { ItemPage } from '../api/discoveryApi'
import type { VaultApi } from '../api/vaultApi'
import { toVaultError, VaultError } from '../http/VaultError'
import { ITEM_KINDS, type ItemKind, type ItemReference, type VaultItem } from '../model/item'
import type { VaultAddress } from '../model/vault'
import type { Clock } from '../platform'
import { type ItemList, isVaultSyncing } from './inventoryState'
import { createItemMerge, type ItemMerge } from './itemMerge'
import type { ListBuffer } from './listBuffer'
import { createPageChain, estimatePageCount } from './pageChain'
import type { RequestScheduler } from './requestScheduler'

/** An unfinished list is published when this fraction of it has changed, which keeps the copying linear in total. */
const PUBLISH_FRACTION = 0.1

/** Reads item lists from Azure into the buffer. At most one sync runs per list. */
export interface ListSync {
  /** Joins the list's running sync, or starts one that sends its first request after `cacheLoad`. Never rejects. */
  syncList(vault: VaultAddress, kind: ItemKind, cacheLoad: Promise<void>): Promise<void>
  /** The lists stay marked as syncing, so the caller must sync them again or remove them. */
  cancelVault(vaultName: string): void
  /** `item` is null for a deletion. */
  applyWrite(reference: ItemReference, item: VaultItem | null): void
}

interface ListSyncOptions {
  api: VaultApi
  buffer: ListBuffer
  scheduler: RequestScheduler
  clock: Clock
  isOffline(): boolean
  isForeground(vaultName: string): boolean
  /** Called when the last running sync of a vault has ended. */
  onVaultSettled(vaultName: string): void
}

interface SyncRun {
  controller: AbortController
  /** Null until the cached items have loaded. */
  merge: ItemMerge | null
  completion?: Promise<void>
}

export function createListSync(options: ListSyncOptions): ListSync {
  const { api, buffer, scheduler, clock, isOffline, isForeground, onVaultSettled } = options
  const runs = new Map<string, SyncRun>()
  const getRunKey = (vaultName: string, kind: ItemKind): string => `${vaultName}/${kind}`

  async function readPages(vault: VaultAddress, kind: ItemKind, merge: ItemMerge, signal: AbortSignal): Promise<void> {
    const getList = (): ItemList => buffer.getLists(vault.name)[kind]

    async function fetchPage(link: string | null, requestSignal: AbortSignal): Promise<ItemPage> {
      if (isOffline()) throw new VaultError('unreachable')
      return api.vaults.listItemPage(vault, kind, link, { signal: requestSignal })
    }

    function addPage(page: VaultItem[]): void {
      merge.addPage(page)
      if (signal.aborted || merge.countChanges() <= getList().items.length * PUBLISH_FRACTION) return
      buffer.updateList(vault.name, kind, { items: merge.getItems() })
      if (isForeground(vault.name)) buffer.publishChanges()
    }

    const chain = createPageChain({
      expectedPageCount: estimatePageCount(kind, getList()),
      isForeground: () => isForeground(vault.name),
      fetchPage,
      onPage: addPage,
    })
    await scheduler.runChain({ ...chain, signal })
  }

  /** An offline device or a closed account says nothing about a vault, so a list that has a status keeps it. */
  function getFailureStatus(list: ItemList, error: VaultError): Partial<ItemList> {
    const hasStatus = list.syncedAt !== null || list.error !== null
    return error.kind === 'cancelled' || (isOffline() && hasStatus) ? {} : { error }
  }

  async function runSync(vault: VaultAddress, kind: ItemKind, run: SyncRun, cacheLoad: Promise<void>): Promise<void> {
    const { signal } = run.controller
    await cacheLoad
    const merge = createItemMerge(buffer.getLists(vault.name)[kind].items)
    run.merge = merge

    let status: Partial<ItemList>
    try {
      await readPages(vault, kind, merge, signal)
      merge.removeUnseenItems()
      status = { error: null, syncedAt: clock.getTime() }
    } catch (error) {
      status = getFailureStatus(buffer.getLists(vault.name)[kind], toVaultError(error))
    }

    const runKey = getRunKey(vault.name, kind)
    if (signal.aborted) return runs.get(runKey)?.completion
    runs.delete(runKey)
    buffer.updateList(vault.name, kind, { ...status, items: merge.getItems(), isSyncing: false })
    if (runs.size === 0 || isForeground(vault.name)) buffer.publishChanges()
    if (!isVaultSyncing(buffer.getLists(vault.name))) onVaultSettled(vault.name)
  }

  return {
    async syncList(vault, kind, cacheLoad) {
      const runKey = getRunKey(vault.name, kind)
      if (!runs.has(runKey)) {
        const run: SyncRun = { controller: new AbortController(), merge: null }
        runs.set(runKey, run)
        buffer.updateList(vault.name, kind, { isSyncing: true })
        run.completion = runSync(vault, kind, run, cacheLoad)
      }
      await runs.get(runKey)?.completion
    },
    cancelVault(vaultName) {
      for (const kind of ITEM_KINDS) {
        runs.get(getRunKey(vaultName, kind))?.controller.abort()
        runs.delete(getRunKey(vaultName, kind))
      }
    },
    applyWrite({ vaultName, kind, name }, item) {
      const merge =
        runs.get(getRunKey(vaultName, kind))?.merge ?? createItemMerge(buffer.getLists(vaultName)[kind].items)
      merge.applyWrite(name, item)
      buffer.updateList(vaultName, kind, { items: merge.getItems() })
      buffer.publishChanges()
    },
  }
}
