import { Button, ButtonRow, Icon, Text, XStack, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import CopyIcon from 'lucide-react-native/icons/copy'
import EyeOffIcon from 'lucide-react-native/icons/eye-off'
import LockIcon from 'lucide-react-native/icons/lock'
import LockOpenIcon from 'lucide-react-native/icons/lock-open'
import ScanFaceIcon from 'lucide-react-native/icons/scan-face'
import type { ReactNode } from 'react'
import { ActionNotice } from '../../../components/errors/ErrorViews'
import { useAction } from '../../../components/hooks/useAction'
import type { ItemScreenProps } from '../../../components/navigation/ItemRoute'
import { useIsOffline } from '../../../stores/useScope'
import { useCopySensitive, useRevealedValue } from '../../security'
import { useReadSecret } from '../useReadSecret'

/** A fixed length, so that the mask says nothing about the value. */
const MASK = '●'.repeat(16)

export function ValuePanel({ vault, item }: ItemScreenProps): ReactNode {
  const { t } = useLingui()
  const isOffline = useIsOffline()
  const readSecret = useReadSecret({ vault, item })
  const copySensitive = useCopySensitive()
  const [value, setValue] = useRevealedValue<string>()
  const isRevealed = value !== null
  const { name } = item

  const reveal = useAction(async () => setValue((await readSecret(t`Reveal ${name}`))?.value ?? null))
  const copy = useAction(async () => {
    const secret = await readSecret(t`Copy ${name}`)
    if (secret) await copySensitive(secret.value)
  })

  return (
    <>
      <YStack gap="3" p="4" rounded="card" backgroundColor="panel">
        <XStack gap="2">
          <Text variant="caption" color="panelSecondary" fill>{t`Value`}</Text>
          <Icon icon={isRevealed ? LockOpenIcon : LockIcon} size={14} color="panelSecondary" />
          <Text variant="caption" color="panelSecondary">
            {isRevealed ? t`Visible` : t`Hidden`}
          </Text>
        </XStack>
        <Text
          variant="mono"
          color="panelText"
          aria-hidden={!isRevealed}
          numberOfLines={isRevealed ? undefined : 1}
          ellipsizeMode="clip"
        >
          {value ?? MASK}
        </Text>
        <ButtonRow>
          {isRevealed ? (
            <Button isCompact variant="panelPrimary" icon={EyeOffIcon} label={t`Hide`} onPress={() => setValue(null)} />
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
      </YStack>
      <ActionNotice action={reveal} />
      <ActionNotice action={copy} />
    </>
  )
}
