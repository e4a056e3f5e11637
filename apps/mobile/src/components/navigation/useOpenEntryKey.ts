import { getItemKey, ITEM_COLLECTIONS, ITEM_KINDS } from '@keystow/core'
import { usePathname } from 'expo-router'
import { use } from 'react'
import { IsListPaneContext } from './navigation'

/** In a tablet's list pane, returns the item key or the vault name of what the detail pane shows. Otherwise null. */
export function useOpenEntryKey(): string | null {
  const [, root, vaultName, collection, name] = usePathname().split('/')
  if (!use(IsListPaneContext) || root !== 'vaults' || !vaultName) return null
  const kind = ITEM_KINDS.find((candidate) => ITEM_COLLECTIONS[candidate] === collection)
  return kind && name ? getItemKey({ vaultName, kind, name }) : vaultName
}
