import type { CollectedBackup, ItemFailure } from '@keystow/core/backup'
import { Button, GroupedList, ListRow, PAGE_MARGIN, StateView, YStack } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import ArchiveIcon from 'lucide-react-native/icons/archive'
import CircleCheckIcon from 'lucide-react-native/icons/circle-check'
import ShareIcon from 'lucide-react-native/icons/share'
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { describeError } from '../../../components/errors/describeError'
import { ActionNotice, ErrorNotice } from '../../../components/errors/ErrorViews'
import { getKindPluralLabel } from '../../../components/format/labels'
import type { Action } from '../../../components/hooks/useAction'
import { ITEM_APPEARANCE } from '../../../components/items/itemAppearance'
import { WriteButton } from '../../../components/navigation/FormScreen'
import { Screen } from '../../../components/navigation/Screen'

interface BackupResultProps {
  vaultName: string
  result: CollectedBackup
  share: Action<[]>
  onRetry(): unknown
}

function ResultSummary({ entries, failures }: CollectedBackup): ReactNode {
  const itemCount = plural(entries.length, { one: '# item', other: '# items' })
  if (failures.length > 0) {
    const title = entries.length > 0 ? t`Partial backup` : t`Nothing was backed up`
    return (
      <StateView
        icon={TriangleAlertIcon}
        tone="warning"
        title={title}
        message={entries.length > 0 && t`The file holds ${itemCount}. The ones below are missing.`}
      />
    )
  }
  if (entries.length === 0)
    return <StateView icon={ArchiveIcon} title={t`Nothing to back up`} message={t`This vault is empty.`} />
  return (
    <StateView
      icon={CircleCheckIcon}
      tone="success"
      title={t`Backup complete`}
      message={t`The file holds ${itemCount} with every version. Save it somewhere safe: Keystow keeps no copy.`}
    />
  )
}

function FailureRow({ kind, name, error }: ItemFailure): ReactNode {
  const kindLabel = getKindPluralLabel(kind)
  return (
    <ListRow
      {...ITEM_APPEARANCE[kind]}
      title={name ?? t`${kindLabel} (all)`}
      subtitle={error.details.reason ?? describeError(error).title}
    />
  )
}

export function BackupResult({ vaultName, result, share, onRetry }: BackupResultProps): ReactNode {
  const { entries, failures } = result
  const signInError = failures.find(({ error }) => error.details.challenge)?.error
  const footer = [
    failures.length > 0 && <WriteButton key="retry" variant="secondary" label={t`Try again`} onPress={onRetry} />,
    entries.length > 0 && (
      <Button key="share" icon={ShareIcon} label={t`Save file`} isLoading={share.isPending} onPress={share.run} />
    ),
  ].filter(Boolean)

  return (
    <Screen
      title={t`Back up`}
      subtitle={vaultName}
      isScrollable={false}
      accessory={
        signInError ? (
          <ErrorNotice error={signInError} onRetry={onRetry} />
        ) : (
          share.error && <ActionNotice action={share} />
        )
      }
      footer={footer.length > 0 && footer}
    >
      <GroupedList
        header={
          <YStack px={PAGE_MARGIN}>
            <ResultSummary {...result} />
          </YStack>
        }
        groups={[{ key: 'failures', title: t`Not backed up`, rows: failures }]}
        getRowKey={({ kind, name }) => `${kind}/${name}`}
        renderRow={(failure) => <FailureRow {...failure} />}
      />
    </Screen>
  )
}
