import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { AppState } from 'react-native'
import { createStore } from 'zustand/vanilla'
import type { Connectivity } from '../services/Connectivity'

export function createDeviceConnectivity(): Connectivity {
  const store = createStore(() => ({ isOffline: false }))
  const applyNetworkState = ({ isConnected }: NetworkState): void =>
    store.setState({ isOffline: isConnected === false })
  const readNetworkState = (): void => void getNetworkStateAsync().then(applyNetworkState)

  readNetworkState()
  addNetworkStateListener(applyNetworkState)
  // A suspended app misses the change events.
  AppState.addEventListener('change', (status) => status === 'active' && readNetworkState())
  return { isOffline: () => store.getState().isOffline, subscribe: store.subscribe }
}
