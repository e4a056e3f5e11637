import { Button, DialArtwork, HeroBackground, MessageBox, PAGE_MARGIN, Text, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { ScrollView, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { describeError } from '../../components/errors/describeError'
import { useAction } from '../../components/hooks/useAction'
import { useServices } from '../../services/Services'
import { getAccountManager } from '../../stores/accountManager'

export function WelcomeScreen(): ReactNode {
  const { t } = useLingui()
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const demo = useAction(getAccountManager(useServices()).startDemo)

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }}>
      <YStack grow={1} items="center" justify="center" pt={insets.top + 24} pb="10">
        <HeroBackground />
        <DialArtwork size={Math.min(width - 2 * PAGE_MARGIN, height * 0.42, 440)} />
      </YStack>
      <YStack self="center" w="100%" maxW={440} gap="2.5" px={PAGE_MARGIN} pt="7" pb={insets.bottom + PAGE_MARGIN}>
        <Text variant="display" role="heading" align="center">
          Keystow
        </Text>
        <Text color="secondary" align="center">
          {t`Your secrets, keys and certificates.\nStraight from your cloud to your phone.`}
        </Text>
        <YStack gap="2.5" pt="12">
          {demo.error && <MessageBox isAlert tone="danger" {...describeError(demo.error)} />}
          <Button label={t`Sign in`} onPress={() => router.navigate('/sign-in')} />
          <Button variant="secondary" label={t`Demo mode`} isLoading={demo.isPending} onPress={demo.run} />
        </YStack>
      </YStack>
    </ScrollView>
  )
}
