import { Badge } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { getOperationLabel } from '../keyLabels'

export function OperationBadges({ operations }: { operations: readonly string[] }): ReactNode {
  const { t } = useLingui()
  if (operations.length === 0) return <Badge label={t`None`} />
  return operations.map((operation) => <Badge key={operation} tone="key" label={getOperationLabel(operation)} />)
}
