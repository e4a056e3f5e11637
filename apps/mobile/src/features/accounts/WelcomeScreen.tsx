import { Button, ButtonRow, MessageBox, Text, useIsWide, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { describeError } from '../../components/errors/describeError'
import { HeroScreen, useIsWidePortrait } from '../../components/HeroScreen'
import { useAction } from '../../components/hooks/useAction'
import { useServices } from '../../services/Services'
import { getAccountManager } from '../../stores/accountManager'
import { Highlights } from './components/Highlights'

const WIDE_COLUMN_WIDTH = 740

export function WelcomeScreen(): ReactNode {
  const { t } = useLingui()
  const isWide = useIsWide()
  const hasWideColumn = useIsWidePortrait()
  const demo = useAction(getAccountManager(useServices()).startDemo)
  const signInButton = <Button label={t`Sign in`} onPress={() => router.navigate('/sign-in')} />
  const demoButton = <Button variant="secondary" label={t`Demo mode`} isLoading={demo.isPending} onPress={demo.run} />

  return (
    <HeroScreen maxWidth={hasWideColumn ? WIDE_COLUMN_WIDTH : undefined}>
      <Text variant="display" role="heading" align="center">
        Keystow
      </Text>
      <Text color="secondary" align="center">
        {isWide
          ? t`Your secrets, keys and certificates.\nStraight from your cloud to this device.`
          : t`Your secrets, keys and certificates.\nStraight from your cloud to your phone.`}
      </Text>
      {isWide && (
        <YStack pt="5">
          <Highlights direction={hasWideColumn ? 'row' : 'column'} />
        </YStack>
      )}
      <YStack gap="2.5" pt={isWide ? '5' : '12'}>
        {demo.error && <MessageBox isAlert tone="danger" {...describeError(demo.error)} />}
        {hasWideColumn ? (
          <ButtonRow>
            {demoButton}
            {signInButton}
          </ButtonRow>
        ) : (
          <>
            {signInButton}
            {demoButton}
          </>
        )}
      </YStack>
    </HeroScreen>
  )
}
