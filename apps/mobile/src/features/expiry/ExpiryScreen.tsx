import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { TabScreen } from '../../components/navigation/Screen'

export function ExpiryScreen(): ReactNode {
  const { t } = useLingui()
  return <TabScreen title={t`Expiry`}>{null}</TabScreen>
}
