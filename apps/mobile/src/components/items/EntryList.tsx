import { getItemKey, type KnownVault, type VaultItem } from '@keystow/core'
import { GroupedList, type GroupedListProps } from '@keystow/ui'
import type { ReactNode } from 'react'
import { useOpenEntryKey } from '../navigation/useOpenEntryKey'
import { VaultRow } from '../vaults/VaultRow'
import { ItemRow } from './ItemRow'

export type Entry = KnownVault | VaultItem

interface EntryListProps extends Omit<GroupedListProps<Entry>, 'getRowKey' | 'renderRow'> {
  renderName?(name: string): ReactNode
  /** Defaults to the name of the item's vault. */
  renderItemSubtitle?(item: VaultItem): ReactNode
}

function getEntryKey(entry: Entry): string {
  return 'kind' in entry ? getItemKey(entry) : entry.name
}

/** A list of vaults and of items from several vaults. In a tablet's list pane it marks the open entry. */
export function EntryList({
  renderName,
  renderItemSubtitle = (item) => item.vaultName,
  ...listProps
}: EntryListProps): ReactNode {
  const openKey = useOpenEntryKey()

  function renderRow(entry: Entry): ReactNode {
    const rowProps = { title: renderName?.(entry.name), isSelected: getEntryKey(entry) === openKey }
    return 'kind' in entry ? (
      <ItemRow item={entry} subtitle={renderItemSubtitle(entry)} {...rowProps} />
    ) : (
      <VaultRow vault={entry} {...rowProps} />
    )
  }

  return <GroupedList getRowKey={getEntryKey} renderRow={renderRow} {...listProps} />
}
