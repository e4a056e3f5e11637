import { Field, type FieldProps, type Option, RadioChips } from '@keystow/ui'
import type { ReactNode } from 'react'

interface ChipsFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[]
  value: Value
  onChange(value: Value): void
}

export function ChipsField<Value>({ options, value, onChange, ...fieldProps }: ChipsFieldProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <RadioChips label={fieldProps.label} options={options} value={value} onChange={onChange} />
    </Field>
  )
}
