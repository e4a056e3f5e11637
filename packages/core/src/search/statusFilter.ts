import { getWarningLimit } from '../expiry/thresholds'
import type { VaultItem } from '../model/item'

export type ItemStatus = 'expired' | 'expiring' | 'noExpiry' | 'enabled' | 'disabled'

export function createStatusFilter(
  status: ItemStatus,
  now: number,
  thresholdDays: readonly number[]
): (item: VaultItem) => boolean {
  const warningLimit = getWarningLimit(now, thresholdDays)
  const filters: Record<ItemStatus, (item: VaultItem) => boolean> = {
    expired: ({ expires }) => expires !== null && expires < now,
    expiring: ({ expires }) => expires !== null && expires >= now && expires <= warningLimit,
    noExpiry: ({ expires }) => expires === null,
    enabled: ({ enabled }) => enabled,
    disabled: ({ enabled }) => !enabled,
  }
  return filters[status]
}
