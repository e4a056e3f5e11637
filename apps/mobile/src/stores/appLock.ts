import { createPersistedStore, memoizeByOwner } from '@keystow/core'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Services } from '../services/Services'
import { getAccountManager } from './accountManager'
import { getSettingsStore } from './settings'

const timestampSchema = z.object({ time: z.number(), monotonicTime: z.number() })
type Timestamp = z.infer<typeof timestampSchema>

/** `suspended`: the app is not in the foreground, and its return decides whether it locks. */
type LockStatus = 'unlocked' | 'suspended' | 'locked'

export interface AppLock {
  store: StoreApi<{ status: LockStatus }>
  /** Loads the time at which an earlier process left the foreground, so that ending the app does not skip the lock. */
  restore(): Promise<void>
  suspend(): void
  resume(): void
  unlock(): void
  waitUntilUnlocked(): Promise<void>
}

function createAppLock(services: Services): AppLock {
  const { clock, storage } = services
  const store = createStore<{ status: LockStatus }>(() => ({ status: 'unlocked' }))
  const persistedStore = createPersistedStore<{ suspendedAt: Timestamp | null }>({
    storage,
    key: 'appLock',
    version: 1,
    schema: z.object({ suspendedAt: timestampSchema.nullable() }),
    initialState: { suspendedAt: null },
  })
  let suspendedAt: Timestamp | null = null

  function setSuspendedAt(timestamp: Timestamp | null): void {
    if (timestamp === suspendedAt) return
    suspendedAt = timestamp
    // The lock of this process does not depend on the write.
    persistedStore.update(() => ({ suspendedAt: timestamp })).catch(() => undefined)
  }

  /** The monotonic clock restarts with the device and the user can set the wall clock, so either one can lock. */
  function isTimeoutExceeded(): boolean {
    const { appLockSeconds } = getSettingsStore(services).store.getState()
    if (suspendedAt === null || appLockSeconds === null) return false
    const wallClockMs = clock.getTime() - suspendedAt.time
    const monotonicMs = clock.getMonotonicTime() - suspendedAt.monotonicTime
    return wallClockMs < 0 || Math.max(wallClockMs, monotonicMs) >= appLockSeconds * 1000
  }

  function unlock(): void {
    setSuspendedAt(null)
    store.setState({ status: 'unlocked' })
  }

  function resume(): void {
    if (store.getState().status === 'locked') return
    const hasScope = getAccountManager(services).session.getState().scope !== null
    if (hasScope && isTimeoutExceeded()) store.setState({ status: 'locked' })
    else unlock()
  }

  return {
    store,
    resume,
    unlock,
    async restore() {
      await persistedStore.ready
      suspendedAt ??= persistedStore.store.getState().suspendedAt
      if (suspendedAt) store.setState({ status: 'suspended' })
    },
    suspend() {
      if (store.getState().status !== 'unlocked') return
      setSuspendedAt({ time: clock.getTime(), monotonicTime: clock.getMonotonicTime() })
      store.setState({ status: 'suspended' })
    },
    waitUntilUnlocked: () =>
      new Promise((resolve) => {
        if (store.getState().status === 'unlocked') return resolve()
        const unsubscribe = store.subscribe(({ status }) => {
          if (status !== 'unlocked') return
          unsubscribe()
          resolve()
        })
      }),
  }
}

export const getAppLock = memoizeByOwner(createAppLock)
