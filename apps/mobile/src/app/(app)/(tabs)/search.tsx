import { useLingui } from '@lingui/react/macro'
import VaultIcon from 'lucide-react-native/icons/vault'
import type { ReactNode } from 'react'
import { SplitTabRoute } from '../../../components/shell/SplitView'
import { SearchScreen } from '../../../features/search/SearchScreen'

export default function SearchRoute(): ReactNode {
  const { t } = useLingui()
  return (
    <SplitTabRoute icon={VaultIcon} title={t`Select a result`} message={t`The vault or item opens here.`}>
      <SearchScreen />
    </SplitTabRoute>
  )
}
