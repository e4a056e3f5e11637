import type { ExpiryCategory, ExpiryGroup } from '@keystow/core/expiry'
import { plural, t } from '@lingui/core/macro'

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

export function getEmptyMessage({ isComplete, hasItems }: { isComplete: boolean; hasItems: boolean }): string {
  if (!isComplete) return t`This leaves out what couldn't be read. The Vaults tab says why.`
  return hasItems
    ? t`This covers the secrets, keys and certificates in all your vaults.`
    : t`Add a secret, key or certificate on the Vaults tab, and its expiry date is tracked here.`
}

export function getGroupLabel({ name, dayCount = 0 }: ExpiryGroup): string {
  const period = plural(dayCount, { one: 'Next 24 hours', other: 'Next # days' })
  const labels = {
    expired: t`Expired`,
    week: period,
    month: period,
    later: t`Later`,
    noExpiry: t`No expiry`,
    disabled: t`Disabled`,
    pending: t`Not issued yet`,
  }
  return labels[name]
}
