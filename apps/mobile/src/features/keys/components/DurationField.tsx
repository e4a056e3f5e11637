import { DURATION_UNITS, type DurationInput } from '@keystow/core/keys'
import { Field, type FieldProps, Input, RadioChips, XStack, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'

interface DurationFieldProps extends FieldProps {
  value: DurationInput
  onChange(value: DurationInput): void
}

export function DurationField({ value, onChange, ...fieldProps }: DurationFieldProps): ReactNode {
  const { t } = useLingui()
  const { label, error } = fieldProps
  const unitLabels = { day: t`Days`, month: t`Months`, year: t`Years` }
  return (
    <Field {...fieldProps}>
      <XStack columnGap="3" rowGap="1" flexWrap="wrap">
        <YStack grow={1} flexBasis={80} maxW={200}>
          <Input
            label={label}
            keyboardType="number-pad"
            maxLength={5}
            hasError={error !== undefined}
            value={value.amount}
            onChangeText={(amount) => onChange({ ...value, amount })}
          />
        </YStack>
        <RadioChips
          label={t`${label}: unit`}
          options={DURATION_UNITS.map((unit) => ({ value: unit, label: unitLabels[unit] }))}
          value={value.unit}
          onChange={(unit) => onChange({ ...value, unit })}
        />
      </XStack>
    </Field>
  )
}
