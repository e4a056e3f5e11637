import { createPersistedStore, memoizeByOwner, type PersistedStore } from '@keystow/core'
import { z } from 'zod'
import { useStore } from 'zustand'
import { type Services, useServices } from '../services/Services'

const settingsSchema = z.object({
  /** Days before expiry at which an item gets a warning. */
  thresholds: z.array(z.int().positive()).default([30, 7, 1]),
  clipboardSeconds: z.int().positive().default(60),
  biometricTimeoutSec: z.int().min(0).max(300).default(0),
  /** Seconds in the background after which the app locks, or null for no lock. */
  appLockSeconds: z.int().positive().nullable().default(300),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
})

export type Settings = z.infer<typeof settingsSchema>

/** Settings apply to the device, not to one account. */
export const getSettingsStore = memoizeByOwner(
  ({ storage }: Services): PersistedStore<Settings> =>
    createPersistedStore({
      storage,
      key: 'settings',
      version: 1,
      schema: settingsSchema,
      initialState: settingsSchema.parse({}),
    })
)

export function useSettings(): Settings {
  return useStore(getSettingsStore(useServices()).store)
}
