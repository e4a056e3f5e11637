import { PickerField } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { formatDate } from '../../../components/format/dates'
import { joinDetails } from '../../../components/format/labels'
import type { ItemVersionsRequest } from '../../../components/items/useItemVersions'
import { formatVersionId } from '../../../components/items/VersionRow'

interface VersionFieldProps {
  history: ItemVersionsRequest
  /** Empty for the current version. */
  value: string
  onChange(versionId: string): void
}

export function VersionField({ history, value, onChange }: VersionFieldProps): ReactNode {
  const { t } = useLingui()
  const { data: versions = [], currentVersion, error } = history
  const currentId = currentVersion?.version
  const options = [
    { value: '', label: joinDetails(t`Current`, currentId && formatVersionId(currentId)) },
    ...versions
      .filter(({ version }) => version !== currentId)
      .map(({ version, createdAt, enabled }) => ({
        value: version,
        label: joinDetails(formatDate(createdAt), formatVersionId(version), !enabled && t`Disabled`),
      })),
  ]
  return (
    <PickerField
      label={t`Version`}
      hint={error ? t`Couldn't list the other versions.` : undefined}
      hintColor="warning"
      options={options}
      value={value === currentId ? '' : value}
      onChange={onChange}
    />
  )
}
