import type { ItemVersion, SecretWithValue } from '@keystow/core'
import { Button, ButtonRow, Icon, MessageBox, Text, XStack, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import BanIcon from 'lucide-react-native/icons/ban'
import CopyIcon from 'lucide-react-native/icons/copy'
import EyeOffIcon from 'lucide-react-native/icons/eye-off'
import LockIcon from 'lucide-react-native/icons/lock'
import LockOpenIcon from 'lucide-react-native/icons/lock-open'
import ScanFaceIcon from 'lucide-react-native/icons/scan-face'
import type { ReactNode } from 'react'
import { ActionNotice } from '../../../components/errors/ErrorViews'
import { useAction } from '../../../components/hooks/useAction'
import type { ItemScreenProps } from '../../../components/navigation/ItemRoute'
import { getItemActionHref } from '../../../components/navigation/navigation'
import { useIsOffline } from '../../../stores/useScope'
import { useCopySensitive, useRevealedValue } from '../../security'
import { useReadSecret } from '../useReadSecret'
import { RevealedValue } from './RevealedValue'

/** A fixed length, so that the mask says nothing about the value. */
const MASK = '●'.repeat(16)
/** A longer value goes below the buttons, which it would otherwise push off the screen. */
const MAX_SHORT_VALUE_LENGTH = 240

function MaskedValue(): ReactNode {
  return (
    <Text
      variant="mono"
      color="panelText"
      aria-hidden
      numberOfLines={1}
      ellipsizeMode="clip"
      style={{ letterSpacing: 6 }}
    >
      {MASK}
    </Text>
  )
}

/** `onEnable` is omitted where the surrounding sheet has that action. */
function DisabledNotice({ onEnable }: { onEnable?(): void }): ReactNode {
  const { t } = useLingui()
  return (
    <MessageBox
      tone="neutral"
      icon={BanIcon}
      title={t`The value can't be read`}
      message={t`Azure gives a disabled version's value to no one, apps included.`}
      action={onEnable && { label: t`Enable it`, onPress: onEnable }}
    />
  )
}

/** Reveals and copies `version`, by default the current one. */
export function ValuePanel({ vault, item, version }: ItemScreenProps & { version?: ItemVersion }): ReactNode {
  const { t } = useLingui()
  const isOffline = useIsOffline()
  const readSecret = useReadSecret({ vault, item })
  const copySensitive = useCopySensitive()
  const [revealedSecret, setSecret] = useRevealedValue<SecretWithValue>()
  const { name, enabled, createdAt } = version ?? item
  // A refresh can find a newer version while the previous one is on display.
  const secret = revealedSecret && revealedSecret.metadata.createdAt >= createdAt ? revealedSecret : null
  const isLong = secret !== null && secret.value.length > MAX_SHORT_VALUE_LENGTH

  const reveal = useAction(async (): Promise<void> => {
    copy.clearError()
    setSecret(await readSecret(t`Reveal ${name}`, version?.version))
  })
  const copy = useAction(async (): Promise<void> => {
    reveal.clearError()
    const result = await readSecret(t`Copy ${name}`, version?.version)
    if (result) await copySensitive(result.value)
  })

  if (!enabled) {
    const openAttributes = (): void => router.navigate(getItemActionHref(item, 'attributes'))
    return <DisabledNotice onEnable={version || isOffline ? undefined : openAttributes} />
  }

  const content = secret ? (
    <RevealedValue value={secret.value} contentType={secret.metadata.contentType} />
  ) : (
    <MaskedValue />
  )

  return (
    <>
      <YStack gap="3" p="4" rounded="card" backgroundColor="panel">
        <XStack gap="2">
          <Text variant="caption" color="panelSecondary" fill>{t`Value`}</Text>
          <Icon icon={secret ? LockOpenIcon : LockIcon} size={14} color="panelSecondary" />
          <Text variant="caption" color="panelSecondary">
            {secret ? t`Visible` : t`Hidden`}
          </Text>
        </XStack>
        {!isLong && content}
        {isOffline && !secret && (
          <Text variant="caption" color="panelSecondary">{t`Go online to read it. Values are never stored here.`}</Text>
        )}
        <ButtonRow>
          {secret ? (
            <Button
              isCompact
              variant="panelPrimary"
              icon={EyeOffIcon}
              label={t`Hide`}
              onPress={() => setSecret(null)}
            />
          ) : (
            <Button
              isCompact
              variant="panelPrimary"
              icon={ScanFaceIcon}
              label={t`Reveal`}
              isDisabled={isOffline}
              isLoading={reveal.isPending}
              onPress={reveal.run}
            />
          )}
          <Button
            isCompact
            variant="panelSecondary"
            icon={CopyIcon}
            label={t`Copy`}
            isDisabled={isOffline}
            isLoading={copy.isPending}
            onPress={copy.run}
          />
        </ButtonRow>
        {isLong && content}
      </YStack>
      <ActionNotice action={reveal} />
      <ActionNotice action={copy} />
    </>
  )
}
