import { Stack } from 'expo-router/stack'
import type { ReactNode } from 'react'
import { RouteErrorBoundary } from '../../components/errors/RouteErrorBoundary'
import { ScopeProvider } from '../../components/shell/ScopeProvider'
import { SplitView } from '../../components/shell/SplitView'
import { StatusBanners } from '../../components/shell/StatusBanners'
import { ExpiryScreen } from '../../features/expiry/ExpiryScreen'
import { useHasTemporaryScope } from '../../features/expiry/reminders/backgroundRefresh'
import { ReminderEffects } from '../../features/expiry/reminders/ReminderEffects'
import { AllowedAddressReminder } from '../../features/networking/allowed-addresses/AllowedAddressReminder'
import { SearchScreen } from '../../features/search/SearchScreen'
import { QuickCopySheet } from '../../features/security/components/QuickCopySheet'
import { SettingsScreen } from '../../features/settings/SettingsScreen'
import { VaultListScreen } from '../../features/vaults/VaultListScreen'

// A deep link opens on top of the tabs, so that Back leads somewhere.
export const unstable_settings = { anchor: '(tabs)' }

function VaultListPane(): ReactNode {
  return <VaultListScreen notice={<AllowedAddressReminder />} />
}

const LIST_PANES = { index: VaultListPane, expiry: ExpiryScreen, search: SearchScreen, settings: SettingsScreen }

export default function AccountLayout(): ReactNode {
  if (useHasTemporaryScope()) return null
  return (
    <>
      <ScopeProvider>
        <StatusBanners>
          <SplitView listPanes={LIST_PANES}>
            <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={RouteErrorBoundary} />
          </SplitView>
        </StatusBanners>
        <QuickCopySheet />
      </ScopeProvider>
      <ReminderEffects />
    </>
  )
}
