import { useLingui } from '@lingui/react/macro'
import VaultIcon from 'lucide-react-native/icons/vault'
import type { ReactNode } from 'react'
import { SplitTabRoute } from '../../../components/shell/SplitView'
import { SearchScreen } from '../../../features/search/SearchScreen'

export default function SearchRoute(): ReactNode {
  const { t } = useLingui()
  return (
    <SplitTabRoute
      icon={VaultIcon}
      title={t`Results open here`}
      message={t`Search on the left, then select a vault or an item.`}
    >
      <SearchScreen />
    </SplitTabRoute>
  )
}
