import type { ItemVersion, SecretWithValue } from '@keystow/core'
import { getNextExpiry, isExpired, prepareRollback } from '@keystow/core/secrets'
import { MessageBox, useConfirm, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router, useNavigation } from 'expo-router'
import { formatDate, formatDateTime } from '../../components/format/dates'
import { type Action, useAction } from '../../components/hooks/useAction'
import { useNow } from '../../components/hooks/useNow'
import { useWriteOnce } from '../../components/hooks/useWriteOnce'
import { formatVersionId } from '../../components/items/VersionRow'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { getItemHref } from '../../components/navigation/navigation'
import { recordCurrentVersion } from '../../stores/currentVersions'
import { useScope } from '../../stores/useScope'
import { useReadSecret } from './useReadSecret'

/**
 * Confirms, writes a version's value as a new version, and returns to the secret.
 * `revealedSecret` is on display and has passed authentication, so rolling back to it needs no second prompt.
 */
export function useRollback({ vault, item }: ItemScreenProps, revealedSecret?: SecretWithValue): Action<[ItemVersion]> {
  const { t } = useLingui()
  const scope = useScope()
  const navigation = useNavigation()
  const now = useNow()
  const confirm = useConfirm()
  const showToast = useToast()
  const writeOnce = useWriteOnce()
  const readSecret = useReadSecret({ vault, item })
  const { name } = item

  return useAction(async (version: ItemVersion) => {
    const versionId = formatVersionId(version.version)
    const createdAt = formatDateTime(version.createdAt)
    const nextExpiry = formatDate(getNextExpiry(item, now) ?? now)
    const isConfirmed = await confirm({
      title: t`Roll back ${name}?`,
      message: t`The value from ${createdAt} becomes a new version, enabled at once, with the current tags and content type. No version is lost.`,
      content: isExpired(item, now) && (
        <MessageBox
          tone="warning"
          title={t`The current version has expired`}
          message={t`The new one will expire on ${nextExpiry}.`}
        />
      ),
      confirmLabel: t`Roll back`,
    })
    if (!isConfirmed) return
    const isRevealed = revealedSecret?.metadata.version === version.version
    const secret = isRevealed ? revealedSecret : await readSecret(t`Roll back ${name}`, version.version)
    if (!secret) return

    const rollback = prepareRollback(scope.api, vault, { name, value: secret.value }, scope.services.clock.getTime())
    recordCurrentVersion(scope, await writeOnce(version.version, rollback))
    showToast({ message: t`Rolled back to the value of ${versionId}` })
    if (navigation.isFocused()) router.dismissTo(getItemHref(item))
  })
}
