import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Clock, WebCrypto } from '../platform'
import type { SystemClipboard } from './systemClipboard'

export interface TimedClipboard {
  /** The monotonic time at which the sensitive clip expires, or null when there is none. */
  countdown: StoreApi<{ deadline: number | null }>
  setText(text: string): Promise<void>
  /** Marks the clip as sensitive and local to the device. It expires after `lifetimeMs` unless it has been replaced. */
  setSensitiveText(text: string, lifetimeMs: number): Promise<void>
  clear(): Promise<void>
}

export function createTimedClipboard(system: SystemClipboard, clock: Clock, crypto: WebCrypto): TimedClipboard {
  const { manualExpiry } = system
  const countdown = createStore<{ deadline: number | null }>(() => ({ deadline: null }))
  let countdownController = new AbortController()

  async function computeDigest(text: string): Promise<string> {
    return new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text))).join()
  }

  async function compareClip(digest: string): Promise<'same' | 'replaced' | 'unknown'> {
    const text = await manualExpiry?.getText().catch(() => '')
    if (!text) return 'unknown'
    return (await computeDigest(text)) === digest ? 'same' : 'replaced'
  }

  function stopCountdown(): void {
    countdownController.abort()
    countdown.setState({ deadline: null })
  }

  function cancelExpiry(): void {
    stopCountdown()
    manualExpiry?.cancelAlarm()
  }

  async function clear(): Promise<void> {
    await system.clear()
    cancelExpiry()
  }

  /** Takes a digest, so that the value does not stay in memory for the length of the countdown. */
  function startCountdown(digest: string, lifetimeMs: number): void {
    countdownController = new AbortController()
    const { signal } = countdownController

    async function cancelIfReplaced(): Promise<void> {
      if ((await compareClip(digest)) === 'replaced' && !signal.aborted) cancelExpiry()
    }

    async function handleDeadline(): Promise<void> {
      const comparison = await compareClip(digest)
      if (signal.aborted) return
      // A clip that cannot be read or cleared now is left to the alarm, or to iOS.
      stopCountdown()
      if (comparison === 'replaced') cancelExpiry()
      if (comparison === 'same') await clear().catch(() => undefined)
    }

    const timer = setTimeout(handleDeadline, lifetimeMs)
    const unsubscribe = manualExpiry?.subscribe(cancelIfReplaced)
    signal.addEventListener('abort', () => {
      clearTimeout(timer)
      unsubscribe?.()
    })
    manualExpiry?.scheduleAlarm(lifetimeMs)
    countdown.setState({ deadline: clock.getMonotonicTime() + lifetimeMs })
  }

  return {
    countdown,
    clear,
    async setText(text) {
      await system.setText(text)
      cancelExpiry()
    },
    async setSensitiveText(text, lifetimeMs) {
      const digest = manualExpiry ? await computeDigest(text) : ''
      await system.setSensitiveText(text, clock.getTime() + lifetimeMs)
      stopCountdown()
      startCountdown(digest, lifetimeMs)
    },
  }
}
