import type { DeletedEntry } from './deletedEntries'
import { type DeletionProgress, type DeletionRecords, getDeletionKey } from './deletionTracker'

/** How long Azure's lists of deleted entries may lag behind the user's own write. */
const LIST_LAG_MS = 30_000

export interface DeletedRow {
  key: string
  entry: DeletedEntry
  progress: DeletionProgress
}

interface DeletedSnapshot {
  entries: readonly DeletedEntry[]
  /** The monotonic time at which `entries` were requested. */
  requestedAt: number
  /** The vault whose items `entries` are. */
  vaultName?: string
}

/** Corrects Azure's list with the user's own recent writes. The latest deletion comes first. */
export function buildDeletedRows(
  { entries, requestedAt, vaultName }: DeletedSnapshot,
  records: DeletionRecords
): DeletedRow[] {
  const rows = new Map<string, DeletedRow>()
  for (const entry of entries) {
    const key = getDeletionKey(entry)
    rows.set(key, { key, entry, progress: { status: 'deleted' } })
  }

  for (const [key, { progress, updatedAt, entry: ownEntry }] of records) {
    const isRecent = progress.status === 'running' || updatedAt > requestedAt - LIST_LAG_MS
    const entry = rows.get(key)?.entry ?? (ownEntry?.vaultName === vaultName ? ownEntry : undefined)
    if (isRecent && entry) rows.set(key, { key, entry, progress })
  }

  return [...rows.values()]
    .filter(({ progress }) => progress.status !== 'finished')
    .sort((first, second) => (second.entry.deletedAt ?? 0) - (first.entry.deletedAt ?? 0))
}
