import { IsNarrowPaneContext, Page, StateView, type StateViewProps, useIsWide, XStack, YStack } from '@keystow/ui'
import { useSegments } from 'expo-router'
import { type ComponentType, type ReactNode, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { HasListPaneContext, IsListPaneContext } from '../navigation/navigation'
import { RAIL_WIDTH, TabRail } from './TabBar'
import { TABS, type TabName } from './tabs'

const MIN_LIST_PANE_WIDTH = 300
const PHONE_WIDTH = 360
const MAX_LIST_PANE_WIDTH = 380
const MIN_DETAIL_PANE_WIDTH = 376
/** The last segments of the routes that have two panes of their own, and so take the list pane's width too. */
const FULL_WIDTH_ROUTES = ['compare']

/** The list pane widens first, because its rows wrap while it is narrower than a phone. */
function getListPaneWidth(windowWidth: number): number {
  const availableWidth = windowWidth - RAIL_WIDTH - MIN_DETAIL_PANE_WIDTH
  return Math.min(Math.max(availableWidth, MIN_LIST_PANE_WIDTH), MAX_LIST_PANE_WIDTH)
}

/** The tab that was shown last. It stays active while a detail screen covers it. */
function useActiveTab(): TabName {
  const [, group, routeName = 'index']: readonly string[] = useSegments()
  const visibleTab = group === '(tabs)' ? TABS.find(({ name }) => name === routeName)?.name : undefined
  const [lastTab, setLastTab] = useState<TabName>(visibleTab ?? (group === 'settings' ? 'settings' : 'index'))
  if (visibleTab && visibleTab !== lastTab) setLastTab(visibleTab)
  return visibleTab ?? lastTab
}

interface SplitViewProps {
  /** A tab without a list pane takes the whole width. */
  listPanes: Partial<Record<TabName, ComponentType>>
  /** The navigator. It keeps its position in the tree at every width, so rotation remounts no screen. */
  children: ReactNode
}

export function SplitView({ listPanes, children }: SplitViewProps): ReactNode {
  const isWide = useIsWide()
  const insets = useSafeAreaInsets()
  const activeTab = useActiveTab()
  const segments: readonly string[] = useSegments()
  // A settings page has its list beside it, also when another tab opened it.
  const listTab = segments[1] === 'settings' ? 'settings' : activeTab
  const listPaneWidth = getListPaneWidth(useWindowDimensions().width)
  const isFullWidthRoute = FULL_WIDTH_ROUTES.includes(segments.at(-1) ?? '')
  const ListPane = listPanes[listTab]

  return (
    <XStack flex={1} items="stretch">
      {isWide && <TabRail activeTab={listTab} />}
      {isWide && ListPane && (
        <YStack w={listPaneWidth} display={isFullWidthRoute ? 'none' : 'flex'} borderRightWidth={1} borderColor="line">
          <SafeAreaInsetsContext value={{ ...insets, left: 0, right: 0 }}>
            <IsListPaneContext value>
              <IsNarrowPaneContext value={listPaneWidth < PHONE_WIDTH}>
                <ListPane />
              </IsNarrowPaneContext>
            </IsListPaneContext>
          </SafeAreaInsetsContext>
        </YStack>
      )}
      <YStack flex={1}>
        <SafeAreaInsetsContext value={isWide ? { ...insets, left: 0 } : insets}>
          <HasListPaneContext value={isWide && ListPane !== undefined && listTab === activeTab}>
            {children}
          </HasListPaneContext>
        </SafeAreaInsetsContext>
      </YStack>
    </XStack>
  )
}

/**
 * The route of a tab that has a list pane. A phone shows `children`.
 * On a tablet `SplitView` shows the list, and the route shows `prompt` until something is selected.
 */
export function SplitTabRoute({ children, ...prompt }: StateViewProps): ReactNode {
  if (!useIsWide()) return children
  return (
    <Page>
      <StateView {...prompt} />
    </Page>
  )
}
