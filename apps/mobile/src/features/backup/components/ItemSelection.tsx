import { getItemKey, ITEM_KINDS, type ItemReference, type KnownVault } from '@keystow/core'
import { getVaultError, getVaultItems, getVaultLists, isVaultSyncing } from '@keystow/core/inventory'
import { Button, ChoiceRow, GroupedList, SearchField, StateView } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import ArchiveIcon from 'lucide-react-native/icons/archive'
import SearchXIcon from 'lucide-react-native/icons/search-x'
import { type ReactNode, useState } from 'react'
import { LoadingState } from '../../../components/errors/ErrorViews'
import { getKindPluralLabel } from '../../../components/format/labels'
import { ITEM_APPEARANCE } from '../../../components/items/itemAppearance'
import { Screen } from '../../../components/navigation/Screen'
import { VaultErrorState } from '../../../components/vaults/VaultErrorState'
import { useInventory } from '../../../stores/useInventory'

interface ItemSelectionProps {
  vault: KnownVault
  value: readonly ItemReference[]
  onChange(items: ItemReference[]): void
  onDone(): void
}

export function ItemSelection({ vault, value, onChange, onDone }: ItemSelectionProps): ReactNode {
  const { t } = useLingui()
  const vaultName = vault.name
  const lists = useInventory((state) => getVaultLists(state, vaultName))
  const [queryText, setQueryText] = useState('')
  const query = queryText.trim().toLowerCase()
  const selectedKeys = new Set(value.map(getItemKey))
  const selectedCount = value.length
  const groups = ITEM_KINDS.map((kind) => ({
    key: kind,
    title: getKindPluralLabel(kind),
    rows: lists[kind].items.filter(({ name }) => name.toLowerCase().includes(query)),
  }))

  function renderRow(item: ItemReference): ReactNode {
    const isChecked = selectedKeys.has(getItemKey(item))
    const toggleItem = (): void =>
      onChange(isChecked ? value.filter((other) => getItemKey(other) !== getItemKey(item)) : [...value, item])
    return (
      <ChoiceRow
        role="checkbox"
        {...ITEM_APPEARANCE[item.kind]}
        title={item.name}
        isChecked={isChecked}
        onPress={toggleItem}
      />
    )
  }

  function renderEmptyState(): ReactNode {
    if (getVaultItems(lists).length > 0) {
      return <StateView icon={SearchXIcon} title={t`Nothing matches`} message={t`Try another name.`} />
    }
    if (isVaultSyncing(lists)) return <LoadingState />
    const error = getVaultError(lists)
    if (error) return <VaultErrorState vault={vault} error={error} />
    return <StateView icon={ArchiveIcon} title={t`Nothing to back up`} message={t`This vault is empty.`} />
  }

  return (
    <Screen
      title={t`Choose items`}
      subtitle={t`${selectedCount} selected in ${vaultName}`}
      isScrollable={false}
      onBack={onDone}
      accessory={<SearchField label={t`Filter items`} value={queryText} onChangeText={setQueryText} />}
      footer={<Button label={t`Done`} onPress={onDone} />}
    >
      <GroupedList
        groups={groups}
        scrollResetKey={query}
        getRowKey={(item) => item.name}
        renderRow={renderRow}
        emptyState={renderEmptyState()}
      />
    </Screen>
  )
}
