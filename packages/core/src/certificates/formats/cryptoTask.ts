import { sleep } from '../../http/sleep'
import type { WebCrypto } from '../../platform'

/** Decoding or parsing this many certificates takes about one frame on Hermes. */
const VALUES_PER_SLICE = 50

/** What reading or writing an encrypted file needs. The work can take seconds, so it reports progress and can abort. */
export interface CryptoTask {
  crypto: WebCrypto
  signal?: AbortSignal
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void
}

/** Returns a task whose progress covers step `stepIndex` of `stepCount` equal steps of `task`. */
export function createSubtask(task: CryptoTask, stepIndex: number, stepCount: number): CryptoTask {
  return { ...task, onProgress: (fraction) => task.onProgress?.((stepIndex + fraction) / stepCount) }
}

/** Reports the progress and lets the UI run. Rejects with `cancelled` when the task is aborted. */
export function endSlice(task: CryptoTask, fraction: number): Promise<void> {
  task.onProgress?.(fraction)
  return sleep(0, task.signal)
}

/** As `values.map(transform)`, and yields to the UI between slices of a long list. */
export async function mapInSlices<Value, Result>(
  task: CryptoTask,
  values: readonly Value[],
  transform: (value: Value) => Result
): Promise<Result[]> {
  const results: Result[] = []
  for (const value of values) {
    results.push(transform(value))
    if (results.length % VALUES_PER_SLICE === 0) await endSlice(task, results.length / values.length)
  }
  return results
}
