import { useIsWide } from '@keystow/ui'
import type { ReactNode } from 'react'
import { AccountButton } from '../../../features/accounts/components/AccountButton'
import { AllowedAddressReminder } from '../../../features/networking/allowed-addresses/AllowedAddressReminder'
import { VaultListScreen } from '../../../features/vaults/VaultListScreen'
import { VaultsOverviewScreen } from '../../../features/vaults/VaultsOverviewScreen'

export default function VaultsRoute(): ReactNode {
  if (useIsWide()) return <VaultsOverviewScreen accountButton={<AccountButton />} />
  return <VaultListScreen accountButton={<AccountButton />} notice={<AllowedAddressReminder />} />
}
