import PQueue from 'p-queue'
import type { VaultError } from '../http/VaultError'
import type { ItemKind } from '../model/item'

export interface BatchProgress {
  doneCount: number
  totalCount: number
}

export interface BatchOptions {
  /** After it aborts, no further item is started. */
  signal: AbortSignal
  onProgress?(progress: BatchProgress): void
}

export interface ItemFailure {
  kind: ItemKind
  /** Null when the items of `kind` could not be listed. */
  name: string | null
  error: VaultError
}

export async function runBatch<Item>(
  items: readonly Item[],
  concurrency: number,
  { signal, onProgress }: BatchOptions,
  processItem: (item: Item) => Promise<void>
): Promise<void> {
  let doneCount = 0
  onProgress?.({ doneCount, totalCount: items.length })
  const tasks = items.map((item) => async () => {
    if (signal.aborted) return
    await processItem(item)
    doneCount += 1
    onProgress?.({ doneCount, totalCount: items.length })
  })
  await new PQueue({ concurrency }).addAll(tasks)
}
