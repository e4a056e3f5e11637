import { useLingui } from '@lingui/react/macro'
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock'
import type { ReactNode } from 'react'
import { SplitTabRoute } from '../../../components/shell/SplitView'
import { ExpiryScreen } from '../../../features/expiry/ExpiryScreen'

export default function ExpiryRoute(): ReactNode {
  const { t } = useLingui()
  return (
    <SplitTabRoute icon={CalendarClockIcon} title={t`Select an item`} message={t`Renew it or change its date here.`}>
      <ExpiryScreen />
    </SplitTabRoute>
  )
}
