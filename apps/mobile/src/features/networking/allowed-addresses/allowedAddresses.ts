import { createPersistedStore, memoizeByOwner, type PersistedStore } from '@keystow/core'
import { useEffect, useEffectEvent } from 'react'
import { z } from 'zod'
import { useStore } from 'zustand'
import type { AccountScope } from '../../../stores/accountScope'
import { useScope } from '../../../stores/useScope'

const allowedAddressSchema = z.object({
  vault: z.object({ id: z.string(), tenantId: z.string(), name: z.string() }),
  address: z.string(),
  addedAt: z.number(),
})

/** An IP rule that "Allow my IP" added on this device. */
export type AllowedAddress = z.infer<typeof allowedAddressSchema>

const getAllowedAddressStore = memoizeByOwner(
  ({ storage }: AccountScope): PersistedStore<AllowedAddress[]> =>
    createPersistedStore({
      storage,
      key: 'allowedAddresses',
      version: 1,
      schema: z.array(allowedAddressSchema),
      initialState: [],
    })
)

export function useAllowedAddresses(): AllowedAddress[] {
  return useStore(getAllowedAddressStore(useScope()).store)
}

/** On a tablet, the reminder in the list pane can remove a rule beside a screen that shows the rules. */
export function useOnAddressForgotten(onForgotten: () => unknown): void {
  const { store } = getAllowedAddressStore(useScope())
  const handleForgotten = useEffectEvent(onForgotten)
  useEffect(
    () => store.subscribe((entries, previousEntries) => entries.length < previousEntries.length && handleForgotten()),
    [store]
  )
}

export function rememberAllowedAddress(scope: AccountScope, entry: AllowedAddress): Promise<void> {
  return getAllowedAddressStore(scope).update((entries) => [
    ...entries.filter(({ vault, address }) => vault.name !== entry.vault.name || address !== entry.address),
    allowedAddressSchema.parse(entry),
  ])
}

export function forgetAllowedAddresses(
  scope: AccountScope,
  vaultName: string,
  isRemoved: (entry: AllowedAddress) => boolean
): Promise<void> {
  return getAllowedAddressStore(scope).update((entries) =>
    entries.filter((entry) => entry.vault.name !== vaultName || !isRemoved(entry))
  )
}
