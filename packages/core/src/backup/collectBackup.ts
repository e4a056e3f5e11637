import type { ItemTarget } from '../api/itemsApi'
import type { VaultApi } from '../api/vaultApi'
import { toVaultError, VaultError } from '../http/VaultError'
import { ITEM_KINDS } from '../model/item'
import type { VaultAddress } from '../model/vault'
import { BackupFileError } from './BackupFileError'
import { MAX_BACKUP_FILE_BYTES } from './backupFile'
import type { BackupEntry } from './backupPayload'
import { type BatchOptions, createBatchQueue, getEntryKey, type ItemFailure } from './batch'

const BACKUP_CONCURRENCY = 32

/** One item, or with a null `name` every item of `kind`. A failure is a target, so it can be tried again. */
export type BackupTarget = Pick<ItemFailure, 'kind' | 'name'>

export const WHOLE_VAULT_TARGETS: readonly BackupTarget[] = ITEM_KINDS.map((kind) => ({ kind, name: null }))

export interface CollectedBackup {
  entries: BackupEntry[]
  failures: ItemFailure[]
}

/**
 * Downloads the blob of each target. Lists come from Azure, not from the cache, so that no new item is missed.
 * The result includes `earlierEntries`, which are not downloaded again.
 * Rejects with `cancelled` after an abort, and with `tooLarge` as soon as the blobs exceed the file size limit.
 */
export async function collectBackup(
  api: VaultApi,
  vault: VaultAddress,
  targets: readonly BackupTarget[],
  options: BatchOptions,
  earlierEntries: readonly BackupEntry[] = []
): Promise<CollectedBackup> {
  const { signal } = options
  const entries = [...earlierEntries]
  const failures: ItemFailure[] = []
  const addedKeys = new Set(entries.map(getEntryKey))
  const queue = createBatchQueue(BACKUP_CONCURRENCY, options, backUpItem)
  let byteCount = entries.reduce((count, { blob }) => count + blob.length, 0)

  async function backUpItem({ kind, name }: ItemTarget): Promise<void> {
    if (byteCount > MAX_BACKUP_FILE_BYTES) return
    try {
      const blob = await api.items.backUp(vault, { kind, name }, { signal })
      entries.push({ kind, name, blob })
      byteCount += blob.length
    } catch (error) {
      failures.push({ kind, name, error: toVaultError(error) })
    }
  }

  function addItems(items: readonly ItemTarget[]): void {
    const newItems = items.filter((item) => !addedKeys.has(getEntryKey(item)))
    for (const item of newItems) addedKeys.add(getEntryKey(item))
    queue.add(newItems)
  }

  /** Each page is downloaded while the next one is listed. */
  async function addTarget({ kind, name }: BackupTarget): Promise<void> {
    if (name !== null) return addItems([{ kind, name }])
    try {
      for await (const page of api.items.list(vault, kind, { signal })) {
        // A certificate's blob includes its managed secret and key.
        addItems(page.filter((item) => !item.managed))
      }
    } catch (error) {
      failures.push({ kind, name: null, error: toVaultError(error) })
    }
  }

  await Promise.all(targets.map(addTarget))
  await queue.waitUntilDone()
  if (signal.aborted) throw new VaultError('cancelled')
  if (byteCount > MAX_BACKUP_FILE_BYTES) throw new BackupFileError('tooLarge')
  // The responses arrive in any order.
  return { entries: entries.sort((first, second) => (first.name < second.name ? -1 : 1)), failures }
}
