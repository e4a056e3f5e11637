import { useLingui } from '@lingui/react/macro'
import VaultIcon from 'lucide-react-native/icons/vault'
import type { ReactNode } from 'react'
import { SplitTabRoute } from '../../../components/shell/SplitView'
import { AccountButton } from '../../../features/accounts/components/AccountButton'
import { AllowedAddressReminder } from '../../../features/networking/allowed-addresses/AllowedAddressReminder'
import { VaultListScreen } from '../../../features/vaults/VaultListScreen'

export default function VaultsRoute(): ReactNode {
  const { t } = useLingui()
  return (
    <SplitTabRoute
      icon={VaultIcon}
      title={t`Select a vault`}
      message={t`Its secrets, keys and certificates appear here.`}
    >
      <VaultListScreen accountButton={<AccountButton />} notice={<AllowedAddressReminder />} />
    </SplitTabRoute>
  )
}
