import { Button, Text, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import ScanFaceIcon from 'lucide-react-native/icons/scan-face'
import { type ReactNode, useEffect, useEffectEvent } from 'react'
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native'
import { HeroArtwork, HeroScreen } from '../../../components/HeroScreen'
import { useAction } from '../../../components/hooks/useAction'
import { useServices } from '../../../services/Services'
import type { AccountScope } from '../../../stores/accountScope'
import { getAppLock } from '../../../stores/appLock'
import { getAuthenticationGuard } from '../../../stores/authenticationGuard'
import { getQuickCopyOffer } from '../quickCopyOffer'

/** What the app switcher shows. */
export function PrivacyCover(): ReactNode {
  return (
    <YStack
      testID="privacy-cover"
      style={StyleSheet.absoluteFill}
      items="center"
      justify="center"
      backgroundColor="heroBottom"
    >
      <HeroArtwork />
    </YStack>
  )
}

/** Android's back button would otherwise navigate the screens below the lock. */
function useExitOnBackPress(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp()
      return true
    })
    return () => subscription.remove()
  }, [])
}

export function LockScreen({ scope }: { scope: AccountScope }): ReactNode {
  const { t } = useLingui()
  const appLock = getAppLock(useServices())
  useExitOnBackPress()

  const unlock = useAction(async () => {
    const result = await getAuthenticationGuard(scope).authenticate(t`Unlock Keystow`, 0)
    if (result === 'passed') getQuickCopyOffer(scope).open()
    // A device without a passcode has no way to unlock.
    if (result !== 'cancelled') appLock.unlock()
  })
  const promptOnMount = useEffectEvent(unlock.run)

  useEffect(() => {
    Keyboard.dismiss()
    void promptOnMount()
  }, [])

  return (
    <YStack role="dialog" aria-modal aria-label={t`Keystow is locked`} style={StyleSheet.absoluteFill}>
      <HeroScreen>
        <Text variant="title" role="heading" align="center">{t`Keystow is locked`}</Text>
        <Text color={unlock.error ? 'danger' : 'secondary'} align="center">
          {unlock.error
            ? t`The device couldn't check that it's you. Try again.`
            : t`Confirm that it's you to carry on.`}
        </Text>
        <YStack pt="12">
          <Button icon={ScanFaceIcon} label={t`Unlock`} isLoading={unlock.isPending} onPress={unlock.run} />
        </YStack>
      </HeroScreen>
    </YStack>
  )
}
