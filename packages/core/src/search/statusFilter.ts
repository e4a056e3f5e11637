import { getWarningLimit } from '../expiry/thresholds'
import { isPendingCertificate, type VaultItem } from '../model/item'

export type ItemStatus = 'expired' | 'expiring' | 'noExpiry' | 'enabled' | 'disabled'

/** A pending certificate has none of the statuses. */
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
  const hasStatus = filters[status]
  return (item) => hasStatus(item) && !isPendingCertificate(item)
}
