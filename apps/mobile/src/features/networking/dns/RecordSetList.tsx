import {
  filterRecordSets,
  formatRecords,
  RECORD_TYPES,
  type RecordSet,
  type RecordSetEntry,
  type RecordType,
} from '@keystow/core/dns'
import {
  Badge,
  GroupedList,
  ListRow,
  PAGE_MARGIN,
  RadioChips,
  SearchField,
  StateView,
  Text,
  XStack,
  YStack,
} from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import SearchXIcon from 'lucide-react-native/icons/search-x'
import { type ReactNode, useState } from 'react'
import { ScrollView } from 'react-native'
import { ErrorNotice, RequestFallback } from '../../../components/errors/ErrorViews'
import type { Request } from '../../../components/hooks/useRequest'

function RecordSetRow({ recordSet, onPress }: { recordSet: RecordSet; onPress(): void }): ReactNode {
  return (
    <ListRow
      leading={
        <XStack minW={56} minH={40} px="1" justify="center" rounded="small" backgroundColor="accentTint">
          <Text variant="badge" color="accent">
            {recordSet.type}
          </Text>
        </XStack>
      }
      title={recordSet.name}
      status={recordSet.isAutoRegistered && <Badge label={t`Auto`} description={t`Auto-registered`} />}
      onPress={onPress}
    >
      <Text variant="mono" color="secondary" numberOfLines={1}>
        {formatRecords(recordSet).join(', ') || t`No records`}
      </Text>
    </ListRow>
  )
}

interface RecordSetListProps {
  request: Request<readonly RecordSetEntry[]>
  onOpen(recordSet: RecordSet): void
}

export function RecordSetList({ request, onOpen }: RecordSetListProps): ReactNode {
  const [queryText, setQueryText] = useState('')
  const [type, setType] = useState<RecordType | null>(null)
  const rows = filterRecordSets(request.data ?? [], queryText, type)
  const typeOptions = [{ value: null, label: t`All` }, ...RECORD_TYPES.map((value) => ({ value, label: value }))]
  const loadedCount = request.data?.length ?? 0
  const title = request.isLoading
    ? t`Loading… ${loadedCount} so far`
    : plural(rows.length, { one: '# record set', other: '# record sets' })

  const header = request.data && (
    <YStack gap="1.5">
      <YStack px={PAGE_MARGIN} gap="3">
        {request.error && <ErrorNotice tone="warning" error={request.error} onRetry={request.reload} />}
        <SearchField label={t`Filter record sets`} value={queryText} onChangeText={setQueryText} />
      </YStack>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN }}
      >
        <RadioChips label={t`Record type`} options={typeOptions} value={type} onChange={setType} />
      </ScrollView>
    </YStack>
  )

  return (
    <GroupedList
      header={header}
      groups={[{ key: 'recordSets', title, rows }]}
      getRowKey={({ key }) => key}
      renderRow={({ recordSet }) => <RecordSetRow recordSet={recordSet} onPress={() => onOpen(recordSet)} />}
      emptyState={
        request.data && !request.isLoading ? (
          <StateView icon={SearchXIcon} title={t`Nothing matches`} message={t`Try another name, value or type.`} />
        ) : (
          <RequestFallback request={request} />
        )
      }
      onRefresh={request.reload}
    />
  )
}
