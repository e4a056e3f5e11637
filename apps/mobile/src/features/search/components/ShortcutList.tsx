import { memoizeByOwner, type VaultItem } from '@keystow/core'
import { getVaultLists, type InventoryState } from '@keystow/core/inventory'
import { StateView } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import SearchIcon from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { type Entry, EntryList } from '../../../components/items/EntryList'
import { InventoryFallback } from '../../../components/vaults/InventoryFallback'
import { getShortcutKey, type Shortcut, useShortcuts } from '../../../stores/shortcuts'
import { useInventory } from '../../../stores/useInventory'

const getItemsByName = memoizeByOwner(
  (items: readonly VaultItem[]) => new Map(items.map((item) => [item.name.toLowerCase(), item]))
)

function findEntry(state: InventoryState, shortcut: Shortcut): Entry | undefined {
  if (shortcut.kind === 'vault') return state.vaults.get(shortcut.vaultName)
  const { items } = getVaultLists(state, shortcut.vaultName)[shortcut.kind]
  return getItemsByName(items).get(shortcut.name.toLowerCase())
}

/** A shortcut to something deleted is hidden, not removed, so that it returns after a recovery. */
function useEntries(shortcuts: readonly Shortcut[]): Entry[] {
  return useInventory(useShallow((state) => shortcuts.flatMap((shortcut) => findEntry(state, shortcut) ?? [])))
}

export function ShortcutList(): ReactNode {
  const { t } = useLingui()
  const { favorites, recents } = useShortcuts()
  const favoriteKeys = new Set(favorites.map(getShortcutKey))
  const favoriteEntries = useEntries(favorites)
  const recentEntries = useEntries(recents.filter((recent) => !favoriteKeys.has(getShortcutKey(recent))))

  const emptyState = (
    <InventoryFallback>
      <StateView
        icon={SearchIcon}
        title={t`Find anything in any vault`}
        message={t`Type a name, tag or content type, or paste a URI. Your favourites and recent items appear here.`}
      />
    </InventoryFallback>
  )

  return (
    <EntryList
      groups={[
        { key: 'favorites', title: t`Favourites`, rows: favoriteEntries },
        { key: 'recents', title: t`Recent`, rows: recentEntries },
      ]}
      emptyState={emptyState}
    />
  )
}
