import type { VaultError } from '@keystow/core'
import type { DeletedRow } from '@keystow/core/vaults'
import { GroupedList, type ListGroup, MessageBox, PAGE_MARGIN, SearchField, StateView, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import SearchXIcon from 'lucide-react-native/icons/search-x'
import { type ReactNode, useState } from 'react'
import { useErrorRecovery } from '../../../components/errors/useErrorRecovery'
import { useDeletionActions } from '../useDeletionActions'
import { DeletedEntryRow } from './DeletedEntryRow'

/** A shorter list needs no filter. */
const MIN_FILTERED_ROW_COUNT = 6

/** A part of the list that could not be read. */
export interface ListFailure {
  title: string
  error: VaultError
}

interface DeletedListProps {
  groups: readonly ListGroup<DeletedRow>[]
  failures: readonly ListFailure[]
  /** Shown when no group has a row. */
  emptyState: ReactNode
  onRefresh(): Promise<unknown>
}

function FailureNotice({
  failure: { title, error },
  onRetry,
}: {
  failure: ListFailure
  onRetry(): unknown
}): ReactNode {
  const { title: cause, icon, action } = useErrorRecovery({ error, onRetry })
  return <MessageBox tone="warning" icon={icon} title={title} message={cause} action={action} />
}

export function DeletedList({ groups, failures, emptyState, onRefresh }: DeletedListProps): ReactNode {
  const { t } = useLingui()
  const actions = useDeletionActions()
  const [queryText, setQueryText] = useState('')
  const query = queryText.trim().toLowerCase()
  const rowCount = groups.reduce((count, { rows }) => count + rows.length, 0)
  const hasFilter = rowCount >= MIN_FILTERED_ROW_COUNT || queryText !== ''
  const isMatch = ({ entry }: DeletedRow): boolean => entry.name.toLowerCase().includes(query)

  const header = (hasFilter || failures.length > 0) && (
    <YStack px={PAGE_MARGIN} gap="2" pb="2">
      {failures.map((failure) => (
        <FailureNotice key={failure.title} failure={failure} onRetry={onRefresh} />
      ))}
      {hasFilter && <SearchField label={t`Filter by name`} value={queryText} onChangeText={setQueryText} />}
    </YStack>
  )

  return (
    <GroupedList
      header={header}
      groups={groups.map((group) => ({ ...group, rows: group.rows.filter(isMatch) }))}
      getRowKey={({ key }) => key}
      renderRow={(row) => <DeletedEntryRow row={row} actions={actions} />}
      emptyState={
        rowCount > 0 ? (
          <StateView icon={SearchXIcon} title={t`Nothing matches`} message={t`Try another name.`} />
        ) : (
          emptyState
        )
      }
      onRefresh={onRefresh}
    />
  )
}
