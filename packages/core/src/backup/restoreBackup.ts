import type { VaultApi } from '../api/vaultApi'
import type { RequestOptions } from '../http/azureClient'
import { collectPages } from '../http/paging'
import { isVaultError, rethrowAsUnconfirmed, toVaultError, type VaultError } from '../http/VaultError'
import { runConfirmedWrite } from '../http/writeOnce'
import { ITEM_KINDS, type ItemKind, type VaultItem } from '../model/item'
import type { VaultAddress } from '../model/vault'
import type { BackupEntry } from './backupPayload'
import { type BatchOptions, createBatchQueue, getEntryKey } from './batch'

/** Azure allows far fewer writes than reads. */
const RESTORE_CONCURRENCY = 8

export type RestoreStatus = 'ready' | 'nameInUse' | 'nameDeleted' | 'restored' | 'failed'

export interface RestoreItem {
  entry: BackupEntry
  status: RestoreStatus
  error?: VaultError
}

/** Marks each entry as `ready` or says what blocks its name. An item from an interrupted restore is `nameInUse`. */
export async function planRestore(
  api: VaultApi,
  vault: VaultAddress,
  entries: readonly BackupEntry[],
  options?: RequestOptions
): Promise<RestoreItem[]> {
  const conflicts = new Map<string, RestoreStatus>()

  async function findConflicts(kind: ItemKind): Promise<void> {
    const [liveItems, deletedItems] = await Promise.all([
      collectPages(api.items.list(vault, kind, options)),
      collectPages(api.items.listDeleted(vault, kind, options)),
    ])
    for (const item of liveItems) conflicts.set(getEntryKey(item), 'nameInUse')
    for (const item of deletedItems) conflicts.set(getEntryKey(item), 'nameDeleted')
  }

  await Promise.all(ITEM_KINDS.filter((kind) => entries.some((entry) => entry.kind === kind)).map(findConflicts))
  return entries.map((entry) => ({ entry, status: conflicts.get(getEntryKey(entry)) ?? 'ready' }))
}

export function isRestorable({ status }: RestoreItem): boolean {
  return status === 'ready' || status === 'failed'
}

async function restoreItem(
  api: VaultApi,
  vault: VaultAddress,
  { entry, error: earlierError }: RestoreItem
): Promise<RestoreItem> {
  const findResult = (): Promise<VaultItem | null> => api.items.findAnyVersion(vault, entry)
  const write = (): Promise<VaultItem> => api.items.restore(vault, entry.kind, entry.blob)
  try {
    const earlierResult = earlierError?.details.isOutcomeUnknown ? await findResult().catch(rethrowAsUnconfirmed) : null
    if (!earlierResult) await runConfirmedWrite({ write, findResult })
    return { entry, status: 'restored' }
  } catch (error) {
    // Someone can take the name after the preview. Azure also answers 409 for a while after a purge.
    const isNameInUse = isVaultError(error, 'conflict') && (await findResult().catch(() => null)) !== null
    return isNameInUse ? { entry, status: 'nameInUse' } : { entry, status: 'failed', error: toVaultError(error) }
  }
}

/** Restores the items of `plan` that are ready or have failed, and returns the updated plan. An abort lets started items finish. */
export async function restoreItems(
  api: VaultApi,
  vault: VaultAddress,
  plan: readonly RestoreItem[],
  options: BatchOptions
): Promise<RestoreItem[]> {
  const results = new Map<RestoreItem, RestoreItem>()
  const queue = createBatchQueue(RESTORE_CONCURRENCY, options, async (item: RestoreItem) => {
    results.set(item, await restoreItem(api, vault, item))
  })
  queue.add(plan.filter(isRestorable))
  await queue.waitUntilDone()
  return plan.map((item) => results.get(item) ?? item)
}
