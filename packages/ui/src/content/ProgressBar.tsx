import type { ReactNode } from 'react'
import { YStack } from '../base/Stacks'
import { TONES, type Tone } from '../theme/colors'

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number
  /** Read by screen readers. */
  label: string
  tone?: Tone
  height?: number
}

export function ProgressBar({ value, label, tone = 'accent', height = 6 }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100)
  return (
    <YStack
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      h={height}
      rounded="full"
      backgroundColor="line"
      overflow="hidden"
    >
      <YStack h={height} rounded="full" backgroundColor={TONES[tone].color} style={{ width: `${percent}%` }} />
    </YStack>
  )
}
