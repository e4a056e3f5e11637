import { hasVaultResource, type ItemKind, type KnownVault } from '@keystow/core'
import { filterByName, groupItemsByStatus, ITEM_STATUS_FILTERS, type ItemStatusFilter } from '@keystow/core/inventory'
import { GroupedList, PAGE_MARGIN, RadioChips, SearchField, StateView, YStack } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import SearchXIcon from 'lucide-react-native/icons/search-x'
import { type ReactNode, useState } from 'react'
import { LoadingState } from '../../../components/errors/ErrorViews'
import { useNow } from '../../../components/hooks/useNow'
import { ItemRow } from '../../../components/items/ItemRow'
import { ITEM_APPEARANCE } from '../../../components/items/itemAppearance'
import { VaultErrorState } from '../../../components/vaults/VaultErrorState'
import { useSettings } from '../../../stores/settings'
import { useItemList } from '../../../stores/useInventory'
import { useIsOffline, useScope } from '../../../stores/useScope'
import { FirewallBlockedTab } from './FirewallBlockedTab'
import { ListStatus } from './ListStatus'
import { NotSavedState } from './NotSavedState'

interface ItemListTabProps {
  vault: KnownVault
  kind: ItemKind
}

function EmptyItemList({ vault, kind }: ItemListTabProps): ReactNode {
  const { items, isSyncing, syncedAt, error } = useItemList(vault.name, kind)
  const isOffline = useIsOffline()
  if (items.length > 0)
    return <StateView icon={SearchXIcon} title={t`Nothing matches`} message={t`Try another name or filter.`} />
  if (isOffline && error && syncedAt === null) return <NotSavedState />
  if (!isOffline && error && !isSyncing) return <VaultErrorState vault={vault} error={error} />
  if (syncedAt === null || (error && isSyncing)) return <LoadingState />

  const texts = {
    secret: { title: t`No secrets`, message: t`Keep passwords, connection strings and API keys here.` },
    key: { title: t`No keys`, message: t`Create or import a key to encrypt and sign with.` },
    certificate: { title: t`No certificates`, message: t`Request a certificate, or import one that you have.` },
  }
  return <StateView {...ITEM_APPEARANCE[kind]} {...texts[kind]} />
}

export function ItemListTab({ vault, kind }: ItemListTabProps): ReactNode {
  const { inventory } = useScope()
  const { items, error, isSyncing, syncedAt } = useItemList(vault.name, kind)
  const isOffline = useIsOffline()
  const [queryText, setQueryText] = useState('')
  const [statusFilter, setStatusFilter] = useState<ItemStatusFilter>('all')
  const itemsByStatus = groupItemsByStatus(items, useNow(), useSettings().thresholds)
  const rows = filterByName(itemsByStatus[statusFilter], queryText)
  const syncVault = (): Promise<void> => inventory.syncVault(vault.name)

  const clientAddress = syncedAt === null && !isSyncing && !isOffline && error?.details.clientAddress
  if (clientAddress && hasVaultResource(vault))
    return <FirewallBlockedTab vault={vault} clientAddress={clientAddress} />

  const filterLabel = { secret: t`Filter secrets`, key: t`Filter keys`, certificate: t`Filter certificates` }[kind]
  const statusLabels = { all: t`All`, expiring: t`Expiring`, disabled: t`Disabled` }
  const statusOptions = ITEM_STATUS_FILTERS.map((value) => ({
    value,
    label: `${statusLabels[value]} ${itemsByStatus[value].length}`,
  }))

  const header = items.length > 0 && (
    <YStack px={PAGE_MARGIN} gap="1.5" pb="1.5">
      <ListStatus vault={vault} kind={kind} />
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
