import { type ExpirySeverity, getExpirySeverity, isPendingCertificate, type VaultItem } from '@keystow/core'
import { Badge, type BadgeProps, type Tone } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import CheckIcon from 'lucide-react-native/icons/check'
import ClockIcon from 'lucide-react-native/icons/clock'
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useSettings } from '../../stores/settings'
import { formatDuration, formatExpiry } from '../format/dates'
import { useNow } from '../hooks/useNow'

export const SEVERITY_TONES: Record<ExpirySeverity, Tone> = {
  expired: 'danger',
  critical: 'danger',
  warning: 'warning',
}

export function useExpirySeverity(expires: number | null): ExpirySeverity | null {
  return getExpirySeverity(expires, useNow(), useSettings().thresholds)
}

/** Returns the badge of a list row, or null for an item that needs no attention. */
export function useItemBadge(item: VaultItem): BadgeProps | null {
  const { t } = useLingui()
  const now = useNow()
  const severity = useExpirySeverity(item.expires)

  if (severity === 'expired') return { tone: 'danger', icon: TriangleAlertIcon, label: t`Expired` }
  if (severity && item.expires !== null) {
    const expiry = formatExpiry(item.expires, now)
    const description = severity === 'critical' ? t`${expiry}, urgent` : expiry
    return { tone: SEVERITY_TONES[severity], icon: ClockIcon, label: formatDuration(item.expires - now), description }
  }
  if (isPendingCertificate(item)) return { tone: 'certificate', label: t`Pending` }
  return item.enabled ? null : { label: t`Disabled` }
}

export function EnabledBadge({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { t } = useLingui()
  return isEnabled ? <Badge tone="success" icon={CheckIcon} label={t`Enabled`} /> : <Badge label={t`Disabled`} />
}
