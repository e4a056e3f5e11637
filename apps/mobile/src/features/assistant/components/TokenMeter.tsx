import { ProgressBar, Text, type Tone, XStack, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import dayjs from 'dayjs'
import type { ReactNode } from 'react'
import { useAssistantSettings } from '../assistantSettings'
import { formatCount } from '../wording/formatCount'

function getTone(usedFraction: number): Tone {
  if (usedFraction >= 0.95) return 'danger'
  return usedFraction >= 0.8 ? 'warning' : 'accent'
}

export function TokenMeter(): ReactNode {
  const { t } = useLingui()
  const { tokensUsed, tokenBudget, budgetResetDay } = useAssistantSettings()
  const usedFraction = tokensUsed >= tokenBudget ? 1 : tokensUsed / tokenBudget
  const used = formatCount(tokensUsed)
  const budget = formatCount(tokenBudget)
  const resetDay = dayjs(budgetResetDay).format('D MMM')
  return (
    <YStack gap="1.5">
      <XStack justify="space-between" flexWrap="wrap" columnGap="3">
        <Text variant="caption">{t`${used} of ${budget} tokens`}</Text>
        <Text variant="caption">{t`Resets ${resetDay}`}</Text>
      </XStack>
      <ProgressBar label={t`Token budget used`} value={usedFraction} tone={getTone(usedFraction)} />
    </YStack>
  )
}
