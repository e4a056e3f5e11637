import { useIsWide } from '@keystow/ui'
import type { ReactNode } from 'react'
import { AccountsScreen } from '../../../features/accounts/AccountsScreen'
import { SettingsScreen } from '../../../features/settings/SettingsScreen'

export default function SettingsRoute(): ReactNode {
  return useIsWide() ? <AccountsScreen /> : <SettingsScreen />
}
