import { type ItemKind, type ItemReference, isSameName, toVaultError } from '@keystow/core'
import { getVaultLists, type InventoryState } from '@keystow/core/inventory'
import { addVaultByName, type VaultUriTarget } from '@keystow/core/search'
import { useNavigation } from 'expo-router'
import { useEffect, useRef, useState } from 'react'
import { Keyboard } from 'react-native'
import type { ActionStatus } from '../../components/hooks/useAction'
import { getItemHref, getVaultHref, useOpenScreen } from '../../components/navigation/navigation'
import { useScope } from '../../stores/useScope'
import { useSearchForm } from './searchForm'

type OpenStatus = Omit<ActionStatus, 'retry'>

export interface UriOpener extends OpenStatus {
  /** Never rejects. Unlike `useAction`, a call replaces a pending one, so that the last URI wins. */
  open(target: VaultUriTarget): Promise<void>
  /** Also clears `error`. */
  cancel(): void
}

const IDLE_STATUS: OpenStatus = { isPending: false, error: null }

/** The URI of the secret or key behind a certificate leads to the certificate. */
function resolveManagedItem(state: InventoryState, item: ItemReference): ItemReference {
  const lists = getVaultLists(state, item.vaultName)
  const isListedAs = (kind: ItemKind): boolean => lists[kind].items.some(({ name }) => isSameName(name, item.name))
  return !isListedAs(item.kind) && isListedAs('certificate') ? { ...item, kind: 'certificate' } : item
}

function getTargetHref(state: InventoryState, { vaultName, item }: VaultUriTarget): string {
  return item ? getItemHref(resolveManagedItem(state, { vaultName, ...item })) : getVaultHref(vaultName)
}

export function useUriOpener(): UriOpener {
  const scope = useScope()
  const navigation = useNavigation()
  const openScreen = useOpenScreen()
  const [, updateForm] = useSearchForm()
  const [status, setStatus] = useState(IDLE_STATUS)
  const controllerRef = useRef<AbortController | null>(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  function cancel(): void {
    controllerRef.current?.abort()
    setStatus(IDLE_STATUS)
  }

  async function open(target: VaultUriTarget): Promise<void> {
    controllerRef.current?.abort()
    const controller = new AbortController()
    controllerRef.current = controller
    Keyboard.dismiss()
    setStatus({ isPending: true, error: null })

    const error = await addVaultByName(scope, target.vaultName, controller.signal).then(() => null, toVaultError)
    if (controller.signal.aborted) return
    setStatus({ isPending: false, error })
    if (error || !navigation.isFocused()) return
    updateForm({ queryText: '' })
    openScreen(getTargetHref(scope.inventory.store.getState(), target))
  }

  return { ...status, open, cancel }
}
