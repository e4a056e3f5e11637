import type { KnownVault } from '@keystow/core'
import {
  type Backup,
  type BackupManifest,
  findRestoreMismatch,
  isRestorable,
  planRestore,
  type RestoreItem,
  type RestoreStatus,
  restoreItems,
} from '@keystow/core/backup'
import {
  Button,
  GroupedList,
  InfoRow,
  type ListGroup,
  ListRow,
  MessageBox,
  PAGE_MARGIN,
  RowGroup,
  YStack,
} from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore'
import type { ReactNode } from 'react'
import { describeError } from '../../../components/errors/describeError'
import { ErrorNotice, RequestFallback } from '../../../components/errors/ErrorViews'
import { formatDateTime } from '../../../components/format/dates'
import { getKindLabel, joinDetails } from '../../../components/format/labels'
import { useAction } from '../../../components/hooks/useAction'
import { useRequest } from '../../../components/hooks/useRequest'
import { ITEM_APPEARANCE } from '../../../components/items/itemAppearance'
import { WriteButton } from '../../../components/navigation/FormScreen'
import { goBack } from '../../../components/navigation/navigation'
import { Screen } from '../../../components/navigation/Screen'
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard'
import { useScope } from '../../../stores/useScope'
import { useBatch } from '../useBatch'
import { BatchProgressScreen } from './BatchProgressScreen'

function groupByStatus(plan: readonly RestoreItem[]): ListGroup<RestoreItem>[] {
  const titles: Record<RestoreStatus, string> = {
    failed: t`Failed`,
    ready: t`Will be restored`,
    restored: t`Restored`,
    nameDeleted: t`Skipped: a deleted item has the name`,
    nameInUse: t`Skipped: already in this vault`,
  }
  return Object.entries(titles).map(([key, title]) => {
    const rows = plan.filter(({ status }) => status === key)
    return { key, rows, title: joinDetails(title, String(rows.length)) }
  })
}

function RestoreRow({ entry, error }: RestoreItem): ReactNode {
  const description = error && describeError(error)
  const subtitle = description ? `${description.title}. ${description.message}` : getKindLabel(entry.kind)
  const appearance = description ? ({ icon: description.icon, tone: 'danger' } as const) : ITEM_APPEARANCE[entry.kind]
  return <ListRow {...appearance} title={entry.name} subtitle={subtitle} />
}

function BackupWarnings({ vault, manifest }: { vault: KnownVault; manifest: BackupManifest }): ReactNode {
  const mismatch = findRestoreMismatch(manifest, useScope().account.environment, vault)
  const mismatchTitles = {
    cloud: t`This backup is from another cloud`,
    subscription: t`This backup is from another subscription`,
    geography: t`This backup is from another geography`,
  }
  return (
    <>
      {mismatch && (
        <MessageBox
          tone="warning"
          title={mismatchTitles[mismatch]}
          message={t`Azure restores only within the same subscription and geography, so it will probably refuse these items.`}
        />
      )}
      {!manifest.isComplete && (
        <MessageBox
          tone="warning"
          title={t`This is a partial backup`}
          message={t`Some items couldn't be read when it was made.`}
        />
      )}
    </>
  )
}

function RestoreOutcome({ plan, onRetry }: { plan: readonly RestoreItem[]; onRetry(): unknown }): ReactNode {
  const signInError = plan.find(({ error }) => error?.details.challenge)?.error
  if (signInError) return <ErrorNotice error={signInError} onRetry={onRetry} />
  if (plan.length > 0 && plan.every(({ status }) => status === 'nameInUse' || status === 'nameDeleted')) {
    return <MessageBox title={t`Nothing to restore`} message={t`Every name in this backup is taken in this vault.`} />
  }
  if (!plan.some(({ status }) => status === 'restored' || status === 'failed')) return null

  const restoredCount = plan.filter(({ status }) => status === 'restored').length
  const title = plural(plan.length, {
    one: `Restored ${restoredCount} of # item`,
    other: `Restored ${restoredCount} of # items`,
  })
  return <MessageBox isAlert tone={plan.some(isRestorable) ? 'warning' : 'success'} title={title} />
}

/** Shows what a restore will do, runs it, and then shows what it did to each item. */
export function RestorePreview({
  vault,
  backup: { manifest, entries },
}: {
  vault: KnownVault
  backup: Backup
}): ReactNode {
  const { api, inventory } = useScope()
  const batch = useBatch()
  const vaultName = vault.name
  const request = useRequest(vaultName, (signal) => planRestore(api, vault, entries, { signal }))
  const plan = request.data ?? []
  const restorableCount = plan.filter(isRestorable).length
  const restore = useAction(async () => {
    request.setData(await restoreItems(api, vault, plan, batch.start(restorableCount)))
    void inventory.syncVault(vaultName)
  })
  useDiscardGuard(restore.isPending, {
    title: t`Stop the restore?`,
    message: t`What is already restored stays. To add the rest later, restore the same file again.`,
    confirmLabel: t`Stop`,
    cancelLabel: t`Keep going`,
  })
  const heading = { title: t`Restore`, subtitle: t`Into ${vaultName}` }
  if (restore.isPending)
    return <BatchProgressScreen {...heading} icon={ArchiveRestoreIcon} activity={t`Restoring`} batch={batch} />

  const footer =
    restorableCount > 0 ? (
      <WriteButton
        label={plural(restorableCount, { one: 'Restore # item', other: 'Restore # items' })}
        onPress={restore.run}
      />
    ) : (
      <Button label={t`Done`} onPress={goBack} />
    )

  const header = (
    <YStack px={PAGE_MARGIN} gap="3" pb="3">
      <RestoreOutcome plan={plan} onRetry={restore.run} />
      <BackupWarnings vault={vault} manifest={manifest} />
      <RowGroup>
        <InfoRow label={t`Backup of`}>{manifest.vaultName}</InfoRow>
        <InfoRow label={t`Made`}>{formatDateTime(manifest.createdAt)}</InfoRow>
      </RowGroup>
    </YStack>
  )

  return (
    <Screen {...heading} isScrollable={false} footer={request.data && footer}>
      <GroupedList
        header={header}
        groups={groupByStatus(plan)}
        getRowKey={({ entry }) => `${entry.kind}/${entry.name}`}
        renderRow={(item) => <RestoreRow {...item} />}
        emptyState={!request.data && <RequestFallback request={request} />}
      />
    </Screen>
  )
}
