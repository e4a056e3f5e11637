import { PAGE_MARGIN, useRefreshControl } from '@keystow/ui'
import type { ReactNode } from 'react'
import { RefreshControl, ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** The scrolling content of a tab, in a screen that does not scroll itself. */
export function ScrollPane({
  onRefresh,
  children,
}: {
  onRefresh?(): Promise<unknown>
  children: ReactNode
}): ReactNode {
  const refreshControl = useRefreshControl(onRefresh)
  const paddingBottom = PAGE_MARGIN + useSafeAreaInsets().bottom
  return (
    <ScrollView
      refreshControl={refreshControl && <RefreshControl {...refreshControl} />}
      contentContainerStyle={{ flexGrow: 1, gap: 16, paddingHorizontal: PAGE_MARGIN, paddingBottom }}
    >
      {children}
    </ScrollView>
  )
}
