import { Card, Icon, ProgressBar, Text, TONES, XStack } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check'
import ClockIcon from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { formatDate, formatDuration } from '../../../components/format/dates'
import { useNow } from '../../../components/hooks/useNow'
import { SEVERITY_TONES, useExpirySeverity } from '../../../components/items/ItemStatusBadge'

/** `useNow` advances once a minute, so it can be behind a certificate that was issued a moment ago. */
const CLOCK_TOLERANCE_MS = 120_000
const MIN_VISIBLE_FRACTION = 0.02

interface ValidityBarProps {
  notBefore: number
  notAfter: number
}

export function ValidityBar({ notBefore, notAfter }: ValidityBarProps): ReactNode {
  const now = useNow()
  const severity = useExpirySeverity(notAfter)
  const isEarly = now + CLOCK_TOLERANCE_MS < notBefore
  const restingTone = isEarly ? 'warning' : 'success'
  const tone = severity ? SEVERITY_TONES[severity] : restingTone
  const usedFraction = (now - notBefore) / Math.max(notAfter - notBefore, 1)
  const { color } = TONES[tone]

  function describeValidity(): string {
    const duration = formatDuration(Math.abs(notAfter - now))
    if (isEarly) return t`Not valid yet`
    if (severity === 'expired') return t`Expired ${duration} ago`
    return severity ? t`Expires in ${duration}` : t`Valid for another ${duration}`
  }

  return (
    <Card p="3.5" gap="2.5">
      <XStack gap="2">
        <Icon icon={tone === 'success' ? BadgeCheckIcon : ClockIcon} color={color} />
        <Text variant="strong" color={color} fill>
          {describeValidity()}
        </Text>
      </XStack>
      <ProgressBar value={Math.max(usedFraction, MIN_VISIBLE_FRACTION)} label={t`Lifetime used`} tone={tone} />
      <XStack justify="space-between" gap="3">
        <Text variant="caption">{formatDate(notBefore)}</Text>
        <Text variant="caption">{formatDate(notAfter)}</Text>
      </XStack>
    </Card>
  )
}
