import { Button, DialArtwork, HeroBackground, PAGE_MARGIN, Text, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import ScanFaceIcon from 'lucide-react-native/icons/scan-face'
import { type ReactNode, useEffect, useEffectEvent } from 'react'
import { BackHandler, Keyboard, Platform, StyleSheet, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAction } from '../../../components/hooks/useAction'
import { useServices } from '../../../services/Services'
import type { AccountScope } from '../../../stores/accountScope'
import { getAppLock } from '../../../stores/appLock'
import { getAuthenticationGuard } from '../../../stores/authenticationGuard'
import { getQuickCopyOffer } from '../quickCopyOffer'

const MAX_ARTWORK_SIZE = 440

function Artwork(): ReactNode {
  const { width, height } = useWindowDimensions()
  return <DialArtwork size={Math.min(width - 2 * PAGE_MARGIN, height * 0.42, MAX_ARTWORK_SIZE)} />
}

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
      <Artwork />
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
  const insets = useSafeAreaInsets()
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
    <YStack
      role="dialog"
      aria-modal
      aria-label={t`Keystow is locked`}
      style={StyleSheet.absoluteFill}
      backgroundColor="background"
    >
      <YStack flex={1} items="center" justify="center" overflow="hidden" pt={insets.top + 24} pb="10">
        <HeroBackground />
        <Artwork />
      </YStack>
      <YStack self="center" w="100%" maxW={440} gap="2.5" px={PAGE_MARGIN} pt="7" pb={insets.bottom + PAGE_MARGIN}>
        <Text variant="title" role="heading" align="center">{t`Keystow is locked`}</Text>
        <Text color={unlock.error ? 'danger' : 'secondary'} align="center">
          {unlock.error
            ? t`The device couldn't check that it's you. Try again.`
            : t`Confirm that it's you to carry on.`}
        </Text>
        <YStack pt="12">
          <Button icon={ScanFaceIcon} label={t`Unlock`} isLoading={unlock.isPending} onPress={unlock.run} />
        </YStack>
      </YStack>
    </YStack>
  )
}
