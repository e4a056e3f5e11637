import { memoizeByOwner } from '@keystow/core'
import { createDeletionTracker, type DeletionTracker } from '@keystow/core/vaults'
import type { AccountScope } from './accountScope'
import { useScope } from './useScope'

const getDeletionTracker = memoizeByOwner(({ api, inventory, services }: AccountScope) =>
  createDeletionTracker({ api, inventory, clock: services.clock })
)

export function useDeletionTracker(): DeletionTracker {
  return getDeletionTracker(useScope())
}
