import type { HttpResponse } from './transport'

export const MAX_THROTTLE_RETRIES = 5
/** A longer `Retry-After` fails the request, so that no screen waits for minutes. */
export const MAX_RETRY_DELAY_MS = 60_000

/** Reads `Retry-After`, which holds seconds or an HTTP date. */
export function getRetryAfterMs({ headers }: HttpResponse): number | null {
  const header = headers['retry-after']
  if (!header) return null
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now()
  return Number.isNaN(delayMs) ? null : Math.max(0, delayMs)
}

/** Returns 1, 2, 4, 8 and 16 seconds for `retryCount` 0 to 4, plus up to 25% jitter. */
export function getBackoffMs(retryCount: number): number {
  return 1000 * 2 ** retryCount * (1 + Math.random() / 4)
}
