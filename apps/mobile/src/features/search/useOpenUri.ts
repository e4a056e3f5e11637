import { type ItemKind, type ItemReference, isSameName } from '@keystow/core'
import { getVaultLists, type InventoryState } from '@keystow/core/inventory'
import { addVaultByName, type VaultUriTarget } from '@keystow/core/search'
import { Keyboard } from 'react-native'
import { type Action, useAction } from '../../components/hooks/useAction'
import { getItemHref, getVaultHref, useOpenScreen } from '../../components/navigation/navigation'
import { useScope } from '../../stores/useScope'
import { useSearchForm } from './searchForm'

/** The URI of the secret or key behind a certificate leads to the certificate. */
function resolveManagedItem(state: InventoryState, item: ItemReference): ItemReference {
  const lists = getVaultLists(state, item.vaultName)
  const isListedAs = (kind: ItemKind): boolean => lists[kind].items.some(({ name }) => isSameName(name, item.name))
  return !isListedAs(item.kind) && isListedAs('certificate') ? { ...item, kind: 'certificate' } : item
}

export function useOpenUri(): Action<[VaultUriTarget]> {
  const scope = useScope()
  const openScreen = useOpenScreen()
  const [, updateForm] = useSearchForm()
  return useAction(async ({ vaultName, item }: VaultUriTarget) => {
    Keyboard.dismiss()
    await addVaultByName(scope, vaultName)
    const state = scope.inventory.store.getState()
    updateForm({ queryText: '' })
    openScreen(item ? getItemHref(resolveManagedItem(state, { vaultName, ...item })) : getVaultHref(vaultName))
  })
}
