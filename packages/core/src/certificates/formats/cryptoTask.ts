import type { WebCrypto } from '../../platform'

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
