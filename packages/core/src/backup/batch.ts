import PQueue from 'p-queue'
import type { VaultError } from '../http/VaultError'
import type { ItemKind } from '../model/item'

export interface BatchProgress {
  doneCount: number
  /** The items known so far. It grows while a backup is still listing. */
  totalCount: number
}

export interface BatchOptions {
  /** After it aborts, no further item is started. */
  signal: AbortSignal
  onProgress?(progress: BatchProgress): void
}

export interface ItemFailure {
  kind: ItemKind
  /** Null when the items of `kind` could not all be listed. */
  name: string | null
  error: VaultError
}

interface BatchQueue<Item> {
  /** Starts `items` as soon as there is capacity. */
  add(items: readonly Item[]): void
  waitUntilDone(): Promise<void>
}

/** `processItem` must not reject. */
export function createBatchQueue<Item>(
  concurrency: number,
  { signal, onProgress }: BatchOptions,
  processItem: (item: Item) => Promise<void>
): BatchQueue<Item> {
  const queue = new PQueue({ concurrency })
  let doneCount = 0
  let totalCount = 0

  async function runTask(item: Item): Promise<void> {
    if (signal.aborted) return
    await processItem(item)
    doneCount += 1
    onProgress?.({ doneCount, totalCount })
  }

  return {
    add(items) {
      totalCount += items.length
      for (const item of items) void queue.add(() => runTask(item))
    },
    waitUntilDone: () => queue.onIdle(),
  }
}

/** Identifies an item within its vault, where names ignore letter case. */
export function getEntryKey({ kind, name }: { kind: ItemKind; name: string }): string {
  return `${kind}/${name.toLowerCase()}`
}
