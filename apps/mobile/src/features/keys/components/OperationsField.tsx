import { getSupportedOperations, type KeyOperation } from '@keystow/core/keys'
import { CheckboxChips, Field } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { getOperationLabel } from '../keyLabels'

export function validateOperations(operations: readonly string[]): string | undefined {
  return operations.length === 0 ? t`Choose at least one operation.` : undefined
}

interface OperationsFieldProps {
  keyType: string
  value: readonly KeyOperation[]
  error: string | undefined
  onChange(operations: KeyOperation[]): void
}

export function OperationsField({ keyType, value, error, onChange }: OperationsFieldProps): ReactNode {
  const label = t`Permitted operations`
  const options = getSupportedOperations(keyType).map((operation) => ({
    value: operation,
    label: getOperationLabel(operation),
  }))
  return (
    <Field label={label} error={error}>
      <CheckboxChips label={label} options={options} values={value} onChange={onChange} />
    </Field>
  )
}
