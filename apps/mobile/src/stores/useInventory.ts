import type { ItemKind } from '@keystow/core'
import { getVaultLists, type InventoryState, type ItemList } from '@keystow/core/inventory'
import { useStore } from 'zustand'
import { useScope } from './useScope'

/** `select` must return a value that the state holds, or a primitive. */
export function useInventory<Selection>(select: (state: InventoryState) => Selection): Selection {
  return useStore(useScope().inventory.store, select)
}

export function useItemList(vaultName: string, kind: ItemKind): ItemList {
  return useInventory((state) => getVaultLists(state, vaultName)[kind])
}

/** The home tenant's name, or the user's until the tenants have been listed. */
export function useOrganizationName(): string {
  const { tenantId, displayName } = useScope().account
  return useInventory((state) => state.tenants.find(({ id }) => id === tenantId)?.name ?? displayName)
}
