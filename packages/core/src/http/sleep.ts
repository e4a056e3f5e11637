import { VaultError } from './VaultError'

/** Resolves after `durationMs`, or rejects with `cancelled` as soon as `signal` aborts. */
export function sleep(durationMs: number, signal?: AbortSignal | null): Promise<void> {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) return reject(new VaultError('cancelled'))
    const handleAbort = (): void => {
      clearTimeout(timer)
      reject(new VaultError('cancelled'))
    }
    const timer = setTimeout(() => {
      signal?.removeEventListener('abort', handleAbort)
      resolve()
    }, durationMs)
    signal?.addEventListener('abort', handleAbort, { once: true })
  })
}
