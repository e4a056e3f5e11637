import type { VaultItem } from '@keystow/core'
import { getRotationTimeline, type RotationEvent, type RotationPolicy } from '@keystow/core/keys'
import { Card, type ColorName, Text, XStack, YStack } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { formatDate } from '../../../components/format/dates'
import { useNow } from '../../../components/hooks/useNow'
import { describeLifetime, describeRotation } from '../keyLabels'

const EVENT_COLORS: Record<RotationEvent['type'], ColorName> = {
  creation: 'outline',
  rotation: 'key',
  notice: 'warning',
  expiry: 'danger',
}

function getEventLabel({ type, time }: RotationEvent, now: number): string {
  const isPast = time < now
  return {
    creation: t`Current version created`,
    rotation: isPast ? t`Rotation is due` : t`Next rotation`,
    notice: t`Expiry notice`,
    expiry: isPast ? t`Expired` : t`Expires`,
  }[type]
}

function EventRow({ event, isFirst, isLast }: { event: RotationEvent; isFirst: boolean; isLast: boolean }): ReactNode {
  const now = useNow()
  return (
    <XStack accessible gap="3" items="stretch">
      <YStack items="center">
        <YStack flex={1} w={2} backgroundColor={isFirst ? undefined : 'line'} />
        <YStack w="3" h="3" rounded="full" backgroundColor={EVENT_COLORS[event.type]} />
        <YStack flex={1} w={2} backgroundColor={isLast ? undefined : 'line'} />
      </YStack>
      <XStack flex={1} py="1.5" columnGap="3" flexWrap="wrap" justify="space-between">
        <Text variant={event.type === 'rotation' ? 'strong' : 'body'}>{getEventLabel(event, now)}</Text>
        <Text color="secondary">{formatDate(event.time)}</Text>
      </XStack>
    </XStack>
  )
}

function findWarning(policy: RotationPolicy, events: RotationEvent[], item: VaultItem): string | null {
  if (policy.rotateBeforeExpiry && item.expires === null) {
    return t`The current version has no expiry, so it won't rotate. Rotate it now or give it an expiry date.`
  }
  const isRotatedTooLate = item.expires !== null && events.at(-1)?.type === 'rotation'
  return isRotatedTooLate ? t`The current version expires before its rotation.` : null
}

/** `policy` in words, and what it means for the current version. */
export function RotationTimeline({ policy, item }: { policy: RotationPolicy; item: VaultItem }): ReactNode {
  const events = getRotationTimeline(policy, item)
  const warning = findWarning(policy, events, item)
  return (
    <Card>
      <YStack p="3.5" gap="0.5" backgroundColor="keyTint">
        <Text variant="heading" color="key">
          {describeRotation(policy)}
        </Text>
        <Text variant="caption" color="key">
          {describeLifetime(policy)}
        </Text>
      </YStack>
      <YStack px="3.5" py="2">
        {events.map((event, index) => (
          <EventRow key={event.type} event={event} isFirst={index === 0} isLast={index === events.length - 1} />
        ))}
        {warning && (
          <Text variant="caption" color="warning">
            {warning}
          </Text>
        )}
      </YStack>
    </Card>
  )
}
