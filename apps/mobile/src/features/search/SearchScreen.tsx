import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { TabScreen } from '../../components/navigation/Screen'

export function SearchScreen(): ReactNode {
  const { t } = useLingui()
  return <TabScreen title={t`Search`}>{null}</TabScreen>
}
