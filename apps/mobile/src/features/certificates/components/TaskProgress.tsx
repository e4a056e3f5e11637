import { Card, ProgressBar, Text, TextButton, useAnnouncement, XStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'

export function TaskProgress({
  label,
  value,
  onCancel,
}: {
  label: string
  value: number
  onCancel(): void
}): ReactNode {
  const { t } = useLingui()
  useAnnouncement(label)
  return (
    <Card px="3.5" pb="3.5" pt="0.5">
      <XStack gap="3">
        <Text variant="strong" fill>
          {label}
        </Text>
        <TextButton label={t`Stop`} onPress={onCancel} />
      </XStack>
      <ProgressBar value={value} label={label} tone="certificate" />
    </Card>
  )
}
