import { useIsWide } from '@keystow/ui'
import { Tabs } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { RouteErrorBoundary } from '../../../components/errors/RouteErrorBoundary'
import { TabBar } from '../../../components/shell/TabBar'
import { TABS } from '../../../components/shell/tabs'

export default function TabsLayout(): ReactNode {
  const isWide = useIsWide()
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      unstable_screenErrorBoundary={RouteErrorBoundary}
      tabBar={({ state }) => !isWide && <TabBar activeTab={state.routes[state.index]?.name} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  )
}
