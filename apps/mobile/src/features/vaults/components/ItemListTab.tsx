import { getExpirySeverity, type ItemKind, type KnownVault, type VaultItem } from '@keystow/core'
import { GroupedList, PAGE_MARGIN, RadioChips, SearchField, StateView, YStack } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import SearchXIcon from 'lucide-react-native/icons/search-x'
import { type ReactNode, useState } from 'react'
import { ErrorNotice, LoadingState } from '../../../components/errors/ErrorViews'
import { useNow } from '../../../components/hooks/useNow'
import { ItemRow } from '../../../components/items/ItemRow'
import { ITEM_APPEARANCE } from '../../../components/items/itemAppearance'
import { VaultErrorState } from '../../../components/vaults/VaultErrorState'
import { useSettings } from '../../../stores/settings'
import { useItemList } from '../../../stores/useInventory'
import { useIsOffline, useScope } from '../../../stores/useScope'

type StatusFilter = 'all' | 'expiring' | 'disabled'

interface ItemListTabProps {
  vault: KnownVault
  kind: ItemKind
}

/** `all` has the expiring items first, soonest on top, and then the others by name. */
function groupByStatus(
  items: readonly VaultItem[],
  now: number,
  thresholds: readonly number[]
): Record<StatusFilter, VaultItem[]> {
  const isExpiring = ({ expires }: VaultItem): boolean => getExpirySeverity(expires, now, thresholds) !== null
  const itemsByName = [...items].sort((first, second) =>
    first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1
  )
  const expiring = itemsByName.filter(isExpiring).sort((first, second) => (first.expires ?? 0) - (second.expires ?? 0))
  return {
    all: [...expiring, ...itemsByName.filter((item) => !isExpiring(item))],
    expiring,
    disabled: itemsByName.filter(({ enabled }) => !enabled),
  }
}

function EmptyItemList({ vault, kind }: ItemListTabProps): ReactNode {
  const { items, isSyncing, syncedAt, error } = useItemList(vault.name, kind)
  if (items.length > 0)
    return <StateView icon={SearchXIcon} title={t`Nothing matches`} message={t`Try another name or filter.`} />
  if (error && !isSyncing) return <VaultErrorState vault={vault} error={error} />
  if (syncedAt === null) return <LoadingState />

  const texts = {
    secret: { title: t`No secrets`, message: t`Keep passwords, connection strings and API keys here.` },
    key: { title: t`No keys`, message: t`Create or import a key to encrypt and sign with.` },
    certificate: { title: t`No certificates`, message: t`Request a certificate, or import one that you have.` },
  }
  return <StateView {...ITEM_APPEARANCE[kind]} {...texts[kind]} />
}

export function ItemListTab({ vault, kind }: ItemListTabProps): ReactNode {
  const { inventory } = useScope()
  const isOffline = useIsOffline()
  const { items, error } = useItemList(vault.name, kind)
  const [queryText, setQueryText] = useState('')
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all')
  const itemsByStatus = groupByStatus(items, useNow(), useSettings().thresholds)
  const query = queryText.trim().toLowerCase()
  const rows = itemsByStatus[statusFilter].filter(({ name }) => name.toLowerCase().includes(query))
  const syncVault = (): Promise<void> => inventory.syncVault(vault.name)

  const filterLabel = { secret: t`Filter secrets`, key: t`Filter keys`, certificate: t`Filter certificates` }[kind]
  const statusLabels = { all: t`All`, expiring: t`Expiring`, disabled: t`Disabled` }
  const statusOptions = (['all', 'expiring', 'disabled'] as const).map((value) => ({
    value,
    label: `${statusLabels[value]} ${itemsByStatus[value].length}`,
  }))

  const header = items.length > 0 && (
    <YStack px={PAGE_MARGIN} gap="1.5" pb="1.5">
      {error && !isOffline && <ErrorNotice tone="warning" error={error} onRetry={syncVault} />}
      <SearchField label={filterLabel} value={queryText} onChangeText={setQueryText} />
      <RadioChips label={t`Status`} options={statusOptions} value={statusFilter} onChange={setStatusFilter} />
    </YStack>
  )

  return (
    <GroupedList
      header={header}
      groups={[{ key: kind, rows }]}
      getRowKey={(item) => item.name}
      renderRow={(item) => <ItemRow item={item} />}
      emptyState={<EmptyItemList vault={vault} kind={kind} />}
      onRefresh={syncVault}
    />
  )
}
