import { useIsWide } from '@keystow/ui'
import type { ReactNode } from 'react'
import { ExpiryOverviewPane } from '../../../features/expiry/ExpiryOverviewPane'
import { ExpiryScreen } from '../../../features/expiry/ExpiryScreen'

/** On a tablet, `SplitView` shows `ExpiryScreen` in the list pane. */
export default function ExpiryRoute(): ReactNode {
  return useIsWide() ? <ExpiryOverviewPane /> : <ExpiryScreen />
}
