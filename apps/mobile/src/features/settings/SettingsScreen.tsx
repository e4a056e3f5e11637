import { type IconComponent, ListRow, RowGroup, type Tone, useIsWide } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { usePathname } from 'expo-router'
import BellIcon from 'lucide-react-native/icons/bell'
import InfoIcon from 'lucide-react-native/icons/info'
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check'
import SparklesIcon from 'lucide-react-native/icons/sparkles'
import SunMoonIcon from 'lucide-react-native/icons/sun-moon'
import UsersIcon from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { useOpenScreen } from '../../components/navigation/navigation'
import { TabScreen } from '../../components/navigation/Screen'
import { useScope } from '../../stores/useScope'

interface SettingsRowProps {
  href: string
  icon: IconComponent
  tone?: Tone
  title: string
  subtitle: string
}

function SettingsRow({ href, ...rowProps }: SettingsRowProps): ReactNode {
  const openScreen = useOpenScreen()
  const pathname = usePathname()
  // On a tablet the tab opens with Accounts in the detail pane.
  const openHref = useIsWide() && pathname === '/settings' ? '/settings/accounts' : pathname
  return <ListRow {...rowProps} isSelected={openHref.startsWith(href)} onPress={() => openScreen(href)} />
}

export function SettingsScreen(): ReactNode {
  const { t } = useLingui()
  const { account } = useScope()
  return (
    <TabScreen title={t`Settings`}>
      <RowGroup>
        <SettingsRow href="/settings/accounts" icon={UsersIcon} title={t`Accounts`} subtitle={account.username} />
      </RowGroup>
      <RowGroup>
        <SettingsRow
          href="/settings/security"
          icon={ShieldCheckIcon}
          tone="success"
          title={t`Security`}
          subtitle={t`Biometrics, clipboard, lock`}
        />
        <SettingsRow
          href="/settings/expiry"
          icon={BellIcon}
          tone="warning"
          title={t`Expiry warnings`}
          subtitle={t`Thresholds, notifications`}
        />
        <SettingsRow
          href="/settings/assistant"
          icon={SparklesIcon}
          tone="key"
          title={t`Assistant`}
          subtitle={t`Provider, keys, budget`}
        />
      </RowGroup>
      <RowGroup>
        <SettingsRow
          href="/settings/appearance"
          icon={SunMoonIcon}
          tone="certificate"
          title={t`Appearance`}
          subtitle={t`Light, dark or automatic`}
        />
        <SettingsRow
          href="/settings/about"
          icon={InfoIcon}
          tone="neutral"
          title={t`About`}
          subtitle={t`Version and privacy`}
        />
      </RowGroup>
    </TabScreen>
  )
}
