import { createPersistedStore, memoizeByOwner, type PersistedStore } from '@keystow/core'
import { z } from 'zod'
import type { Services } from '../../../services/Services'

const reminderStateSchema = z.object({
  /** The user's choice in the app. The system's permission is needed as well. */
  isEnabled: z.boolean(),
  /** Counts only, so that every account's reminders can be planned without opening its cache. */
  daysByAccount: z.record(z.string(), z.array(z.object({ dayNumber: z.number(), itemCount: z.number() }))),
})

export type ReminderState = z.infer<typeof reminderStateSchema>

export const getReminderStore = memoizeByOwner(
  ({ storage }: Services): PersistedStore<ReminderState> =>
    createPersistedStore<ReminderState>({
      storage,
      key: 'reminders',
      version: 1,
      schema: reminderStateSchema,
      initialState: { isEnabled: true, daysByAccount: {} },
    })
)
