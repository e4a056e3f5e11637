import { useState } from 'react'

interface RefreshControlState {
  refreshing: boolean
  onRefresh(): void
}

/** Shows the pull-to-refresh spinner only for a refresh that the user started. */
export function useRefreshControl(refresh: (() => Promise<unknown>) | undefined): RefreshControlState | undefined {
  const [refreshing, setRefreshing] = useState(false)
  if (!refresh) return undefined
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true)
      void refresh().finally(() => setRefreshing(false))
    },
  }
}
