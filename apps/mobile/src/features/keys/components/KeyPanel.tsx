import { getAvailableOperations, isHsmKeyType, type KeyVersion } from '@keystow/core/keys'
import { ActionSheet, Button, ButtonRow, Icon, Text, XStack, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import CpuIcon from 'lucide-react-native/icons/cpu'
import LockIcon from 'lucide-react-native/icons/lock'
import { type ReactNode, useState } from 'react'
import { formatVersionId } from '../../../components/items/VersionRow'
import { getItemHref } from '../../../components/navigation/navigation'
import { describeKeyType } from '../keyLabels'
import { usePublicKeyActions } from '../usePublicKeyActions'

/** The current version's type, with the playground and the public key one tap away. */
export function KeyPanel({ keyVersion }: { keyVersion: KeyVersion }): ReactNode {
  const { t } = useLingui()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const publicKeyActions = usePublicKeyActions(keyVersion)
  const { metadata, keyType, publicKey } = keyVersion
  const isHsm = isHsmKeyType(keyType)
  const versionId = formatVersionId(metadata.version)

  return (
    <YStack gap="3" p="4" rounded="card" backgroundColor="panel">
      <XStack columnGap="3" flexWrap="wrap" justify="space-between">
        <Text variant="caption" color="panelSecondary">{t`Version ${versionId}`}</Text>
        <XStack gap="2">
          <Icon icon={isHsm ? CpuIcon : LockIcon} size={14} color="panelSecondary" />
          <Text variant="caption" color="panelSecondary">
            {isHsm ? t`Hardware-protected` : t`Software-protected`}
          </Text>
        </XStack>
      </XStack>
      <Text variant="heading" color="panelText">
        {describeKeyType(keyVersion)}
      </Text>
      {publicKey ? (
        <ButtonRow>
          <Button
            isCompact
            variant="panelPrimary"
            label={t`Playground`}
            isDisabled={getAvailableOperations(keyVersion).length === 0}
            onPress={() => router.navigate(getItemHref(metadata, '/playground'))}
          />
          <Button isCompact variant="panelSecondary" label={t`Public key`} onPress={() => setIsSheetOpen(true)} />
        </ButtonRow>
      ) : (
        <Text variant="caption" color="panelSecondary">
          {t`This type has no public key, and the playground doesn't support it.`}
        </Text>
      )}
      <ActionSheet
        title={t`Public key`}
        actions={publicKeyActions}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </YStack>
  )
}
