import type { ItemVersion } from '@keystow/core'
import { Badge, ListRow, type ListRowProps, Text } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { formatDateTime } from '../format/dates'

export function formatVersionId(version: string): string {
  return version.slice(0, 8)
}

interface VersionRowProps extends Partial<ListRowProps> {
  version: ItemVersion
  isCurrent: boolean
}

export function VersionRow({ version, isCurrent, ...rowProps }: VersionRowProps): ReactNode {
  const { t } = useLingui()
  const badges = (
    <>
      {isCurrent && <Badge tone="accent" label={t`Current`} />}
      {!version.enabled && <Badge label={t`Disabled`} />}
    </>
  )
  return (
    <ListRow
      title={formatDateTime(version.createdAt)}
      subtitle={
        <Text variant="mono" color="secondary">
          {formatVersionId(version.version)}
        </Text>
      }
      status={isCurrent || !version.enabled ? badges : undefined}
      {...rowProps}
    />
  )
}
