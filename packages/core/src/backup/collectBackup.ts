import type { ItemTarget } from '../api/itemsApi'
import type { VaultApi } from '../api/vaultApi'
import { collectPages } from '../http/paging'
import { toVaultError, VaultError } from '../http/VaultError'
import { ITEM_KINDS, type ItemKind } from '../model/item'
import type { VaultAddress } from '../model/vault'
import { BackupFileError } from './BackupFileError'
import { MAX_BACKUP_FILE_BYTES } from './backupFile'
import type { BackupEntry } from './backupPayload'
import { type BatchOptions, type ItemFailure, runBatch } from './batch'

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
 * Rejects with `cancelled` after an abort, and with `tooLarge` as soon as the blobs exceed the file size limit.
 */
export async function collectBackup(
  api: VaultApi,
  vault: VaultAddress,
  targets: readonly BackupTarget[],
  options: BatchOptions
): Promise<CollectedBackup> {
  const { signal } = options
  const entries: BackupEntry[] = []
  const failures: ItemFailure[] = []
  let byteCount = 0

  async function listItems(kind: ItemKind): Promise<ItemTarget[]> {
    try {
      // A certificate's blob includes its managed secret and key.
      return (await collectPages(api.items.list(vault, kind, { signal }))).filter((item) => !item.managed)
    } catch (error) {
      failures.push({ kind, name: null, error: toVaultError(error) })
      return []
    }
  }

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

  const itemLists = await Promise.all(
    targets.map(({ kind, name }) => (name === null ? listItems(kind) : [{ kind, name }]))
  )
  await runBatch(itemLists.flat(), BACKUP_CONCURRENCY, options, backUpItem)
  if (signal.aborted) throw new VaultError('cancelled')
  if (byteCount > MAX_BACKUP_FILE_BYTES) throw new BackupFileError('tooLarge')
  // The responses arrive in any order.
  return { entries: entries.sort((first, second) => (first.name < second.name ? -1 : 1)), failures }
}
