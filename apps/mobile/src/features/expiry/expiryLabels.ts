import type { ExpiryCategory, ExpiryGroupName } from '@keystow/core/expiry'
import { t } from '@lingui/core/macro'

/** The default is first. */
export const EXPIRY_CATEGORIES: readonly ExpiryCategory[] = [
  'due',
  'expired',
  'expiring',
  'noExpiry',
  'disabled',
  'all',
]

export function getCategoryLabel(category: ExpiryCategory): string {
  const labels = {
    due: t`Expired and expiring`,
    expired: t`Expired`,
    expiring: t`Expiring`,
    noExpiry: t`No expiry`,
    disabled: t`Disabled`,
    all: t`All items`,
  }
  return labels[category]
}

export function getEmptyTitle(category: ExpiryCategory): string {
  const titles = {
    due: t`Nothing is about to expire`,
    expired: t`Nothing has expired`,
    expiring: t`Nothing is about to expire`,
    noExpiry: t`No item lacks an expiry date`,
    disabled: t`Nothing is disabled`,
    all: t`No items yet`,
  }
  return titles[category]
}

export function getGroupLabel(groupName: ExpiryGroupName): string {
  const labels = {
    expired: t`Expired`,
    week: t`Next 7 days`,
    month: t`Next 30 days`,
    later: t`Later`,
    noExpiry: t`No expiry`,
    disabled: t`Disabled`,
  }
  return labels[groupName]
}
