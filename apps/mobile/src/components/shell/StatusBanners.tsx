import { Banner, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import FlaskConicalIcon from 'lucide-react-native/icons/flask-conical'
import WifiOffIcon from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { useServices } from '../../services/Services'
import { getAccountManager } from '../../stores/accountManager'
import { DEMO_ACCOUNT_ID } from '../../stores/accountScope'
import { useIsOffline, useScope } from '../../stores/useScope'

/** Shows the demo or offline banner above `children`. The banner then takes the top safe-area inset. */
export function StatusBanners({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLingui()
  const insets = useSafeAreaInsets()
  const accountManager = getAccountManager(useServices())
  const isDemo = useScope().account.id === DEMO_ACCOUNT_ID
  const isOffline = useIsOffline()
  const hasBanner = isDemo || isOffline

  return (
    <YStack flex={1} backgroundColor="background">
      {hasBanner && (
        <YStack pt={insets.top} pl={insets.left} pr={insets.right} backgroundColor={isDemo ? 'keyTint' : 'warningTint'}>
          {isDemo ? (
            <Banner
              tone="key"
              icon={FlaskConicalIcon}
              message={t`Demo mode with sample data`}
              action={{ label: t`Exit demo`, onPress: accountManager.openActiveAccount }}
            />
          ) : (
            <Banner tone="warning" icon={WifiOffIcon} message={t`You're offline. Saved data is read-only.`} />
          )}
        </YStack>
      )}
      <SafeAreaInsetsContext value={hasBanner ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </YStack>
  )
}
