import { createExpiryReport } from '@keystow/core/expiry'
import { Page, StateView } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock'
import { type ReactNode, useDeferredValue } from 'react'
import { useNow } from '../../components/hooks/useNow'
import { TabScreen } from '../../components/navigation/Screen'
import { useSettings } from '../../stores/settings'
import { useInventory } from '../../stores/useInventory'
import { ExpiryOverview } from './components/ExpiryOverview'

/** Fills a tablet's detail pane until an item is selected. */
export function ExpiryOverviewPane(): ReactNode {
  const { t } = useLingui()
  const state = useDeferredValue(useInventory((currentState) => currentState))
  const report = createExpiryReport(state, useNow(), useSettings().thresholds)

  if (report.counts.all === 0) {
    return (
      <Page>
        <StateView
          icon={CalendarClockIcon}
          title={t`Overview`}
          message={t`Counts and a chart of the next 12 weeks appear here once Keystow has read some items.`}
        />
      </Page>
    )
  }
  return (
    <TabScreen title={t`Overview`} subtitle={t`Select an item to renew it or change its date`}>
      <ExpiryOverview report={report} />
    </TabScreen>
  )
}
