import { getSyncProgress, type Inventory } from '@keystow/core/inventory'
import { useGlobalSearchParams } from 'expo-router'
import { useEffect, useLayoutEffect } from 'react'
import { AppState } from 'react-native'
import { useScope } from '../../stores/useScope'

/** `sync` joins the requests that were in flight during the interruption. Those may fail, so they get a second attempt. */
async function resumeSync(inventory: Inventory, sync: () => Promise<void>): Promise<void> {
  const wasInterrupted = getSyncProgress(inventory.store.getState()) !== null
  await sync()
  if (wasInterrupted) await inventory.syncStale()
}

/** Syncs the inventory at launch, on reconnection and on return from the background, with the open vault first. */
export function SyncTriggers(): null {
  const { inventory, services } = useScope()
  const { connectivity } = services
  const openVaultName = useGlobalSearchParams<{ vault?: string }>().vault?.toLowerCase() ?? null

  // Layout effects, so that a deep link to something that is not cached never shows "not found" before the sync starts.
  useLayoutEffect(() => inventory.setOpenVault(openVaultName), [inventory, openVaultName])
  useLayoutEffect(() => void inventory.syncAll(), [inventory])

  useEffect(() => {
    let wasOffline = connectivity.isOffline()
    return connectivity.subscribe(() => {
      const hasReconnected = wasOffline && !connectivity.isOffline()
      wasOffline = connectivity.isOffline()
      if (hasReconnected) void resumeSync(inventory, inventory.syncAll)
    })
  }, [inventory, connectivity])

  useEffect(() => {
    // On iOS a biometric prompt makes the app `inactive`, which is no reason to sync.
    let wasInBackground = AppState.currentState === 'background'
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active' && wasInBackground) void resumeSync(inventory, inventory.syncStale)
      if (status !== 'inactive') wasInBackground = status === 'background'
    })
    return () => subscription.remove()
  }, [inventory])

  return null
}
