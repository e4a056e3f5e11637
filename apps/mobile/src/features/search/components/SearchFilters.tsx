import { ITEM_KINDS } from '@keystow/core'
import type { ItemStatus, ResultType } from '@keystow/core/search'
import { type Option, XStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { FilterChip } from '../../../components/FilterChip'
import { getKindPluralLabel } from '../../../components/format/labels'
import { useSearchForm } from '../searchForm'

export function SearchFilters(): ReactNode {
  const { t } = useLingui()
  const [{ type, status }, updateForm] = useSearchForm()
  const typeOptions: Option<ResultType | undefined>[] = [
    { value: undefined, label: t`All types` },
    { value: 'vault', label: t`Vaults` },
    ...ITEM_KINDS.map((kind) => ({ value: kind, label: getKindPluralLabel(kind) })),
  ]
  const statusOptions: Option<ItemStatus | undefined>[] = [
    { value: undefined, label: t`Any status` },
    { value: 'expired', label: t`Expired` },
    { value: 'expiring', label: t`Expiring` },
    { value: 'noExpiry', label: t`No expiry` },
    { value: 'enabled', label: t`Enabled` },
    { value: 'disabled', label: t`Disabled` },
  ]

  return (
    <XStack columnGap="2" flexWrap="wrap">
      <FilterChip
        label={t`Type`}
        options={typeOptions}
        value={type}
        onChange={(nextType) => updateForm({ type: nextType, status: nextType === 'vault' ? undefined : status })}
      />
      {type !== 'vault' && (
        <FilterChip
          label={t`Status`}
          options={statusOptions}
          value={status}
          onChange={(nextStatus) => updateForm({ status: nextStatus })}
        />
      )}
    </XStack>
  )
}
