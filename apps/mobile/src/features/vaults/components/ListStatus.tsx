import { hasVaultResource, type ItemKind, type KnownVault, type VaultError } from '@keystow/core'
import { MessageBox, Spinner, Text, XStack, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useErrorRecovery } from '../../../components/errors/useErrorRecovery'
import { formatAge } from '../../../components/format/dates'
import { useNow } from '../../../components/hooks/useNow'
import { getVaultHref } from '../../../components/navigation/navigation'
import { useItemList } from '../../../stores/useInventory'
import { useIsOffline, useScope } from '../../../stores/useScope'

interface StaleListNoticeProps {
  vault: KnownVault
  error: VaultError
  ageText: string
}

function StaleListNotice({ vault, error, ageText }: StaleListNoticeProps): ReactNode {
  const { t } = useLingui()
  const { inventory } = useScope()
  const { title, message, icon, action } = useErrorRecovery({ error, onRetry: () => inventory.syncVault(vault.name) })
  const allowAction = {
    label: t`Allow my IP`,
    onPress: () => router.navigate(getVaultHref(vault.name, '/networking/allow-ip')),
  }
  return (
    <YStack pb="1.5">
      <MessageBox
        tone="warning"
        icon={icon}
        title={title}
        message={`${message} ${ageText}`}
        action={error.kind === 'firewall' && hasVaultResource(vault) ? allowAction : action}
      />
    </YStack>
  )
}

function ProgressNote({ text }: { text: string }): ReactNode {
  return (
    <XStack role="status" gap="2" pb="1">
      <Spinner />
      <Text variant="caption">{text}</Text>
    </XStack>
  )
}

/** Says why the rows of a list are incomplete or out of date. Renders nothing for a current list. */
export function ListStatus({ vault, kind }: { vault: KnownVault; kind: ItemKind }): ReactNode {
  const { t } = useLingui()
  const { items, isSyncing, error, syncedAt } = useItemList(vault.name, kind)
  const now = useNow()
  const age = syncedAt !== null && formatAge(syncedAt, now)
  const ageText = age ? t`This list was saved ${age}.` : t`This list may be incomplete.`
  const itemCount = items.length

  if (useIsOffline()) return <Text variant="caption">{ageText}</Text>
  if (isSyncing && syncedAt === null) return <ProgressNote text={t`Reading… ${itemCount} so far`} />
  if (!error) return null
  if (isSyncing) return <ProgressNote text={t`Trying again… ${ageText}`} />
  return <StaleListNotice vault={vault} error={error} ageText={ageText} />
}
