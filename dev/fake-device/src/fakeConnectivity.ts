import type { Connectivity } from '@keystow/mobile/src/services/Connectivity'
import { createStore, type StoreApi } from 'zustand/vanilla'

export interface FakeConnectivity extends Connectivity {
  store: StoreApi<{ isOffline: boolean }>
  setOffline(isOffline: boolean): void
}

export function createFakeConnectivity(): FakeConnectivity {
  const store = createStore(() => ({ isOffline: false }))
  return {
    store,
    subscribe: store.subscribe,
    isOffline: () => store.getState().isOffline,
    setOffline: (isOffline) => store.setState({ isOffline }),
  }
}
