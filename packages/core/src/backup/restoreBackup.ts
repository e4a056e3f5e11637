import type { VaultApi } from '../api/vaultApi'
import type { RequestOptions } from '../http/azureClient'
import { collectPages } from '../http/paging'
import { toVaultError, type VaultError } from '../http/VaultError'
import { runConfirmedWrite } from '../http/writeOnce'
import { ITEM_KINDS, type ItemKind, type VaultItem } from '../model/item'
import type { VaultAddress } from '../model/vault'
import type { BackupEntry } from './backupPayload'
import { type BatchOptions, runBatch } from './batch'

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
  const getKey = ({ kind, name }: { kind: ItemKind; name: string }): string => `${kind}/${name.toLowerCase()}`

  async function findConflicts(kind: ItemKind): Promise<void> {
    const [liveItems, deletedItems] = await Promise.all([
      collectPages(api.items.list(vault, kind, options)),
      collectPages(api.items.listDeleted(vault, kind, options)),
    ])
    for (const item of liveItems) conflicts.set(getKey(item), 'nameInUse')
    for (const item of deletedItems) conflicts.set(getKey(item), 'nameDeleted')
  }

  await Promise.all(ITEM_KINDS.filter((kind) => entries.some((entry) => entry.kind === kind)).map(findConflicts))
  return entries.map((entry) => ({ entry, status: conflicts.get(getKey(entry)) ?? 'ready' }))
}

export function isRestorable({ status }: RestoreItem): boolean {
  return status === 'ready' || status === 'failed'
}

/** Restores the items of `plan` that are ready or have failed, and returns the updated plan. An abort lets started items finish. */
export async function restoreItems(
  api: VaultApi,
  vault: VaultAddress,
  plan: readonly RestoreItem[],
  options: BatchOptions
): Promise<RestoreItem[]> {
  const results = new Map<BackupEntry, RestoreItem>()

  async function restoreItem({ entry, error: earlierError }: RestoreItem): Promise<void> {
    const findResult = (): Promise<VaultItem | null> => api.items.findAnyVersion(vault, entry)
    const write = (): Promise<VaultItem> => api.items.restore(vault, entry.kind, entry.blob)
    try {
      const earlierResult = earlierError?.details.isOutcomeUnknown ? await findResult() : null
      if (!earlierResult) await runConfirmedWrite({ write, findResult })
      results.set(entry, { entry, status: 'restored' })
    } catch (error) {
      results.set(entry, { entry, status: 'failed', error: toVaultError(error) })
    }
  }

  await runBatch(plan.filter(isRestorable), RESTORE_CONCURRENCY, options, restoreItem)
  return plan.map((item) => results.get(item.entry) ?? item)
}
