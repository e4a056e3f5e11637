import type { CollectedBackup, ItemFailure } from '@keystow/core/backup'
import { Button, GroupedList, ListRow, PAGE_MARGIN, RowGroup, StateView, YStack } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import ArchiveIcon from 'lucide-react-native/icons/archive'
import CircleCheckIcon from 'lucide-react-native/icons/circle-check'
import FileIcon from 'lucide-react-native/icons/file'
import FileLockIcon from 'lucide-react-native/icons/file-lock'
import ShareIcon from 'lucide-react-native/icons/share'
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { describeError } from '../../../components/errors/describeError'
import { ActionNotice, ErrorNotice } from '../../../components/errors/ErrorViews'
import { getKindPluralLabel, joinDetails } from '../../../components/format/labels'
import type { Action } from '../../../components/hooks/useAction'
import { ITEM_APPEARANCE } from '../../../components/items/itemAppearance'
import { WriteButton } from '../../../components/navigation/FormScreen'
import { goBack } from '../../../components/navigation/navigation'
import { Screen } from '../../../components/navigation/Screen'
import type { BackupOutput } from '../useBackup'

interface BackupResultProps {
  vaultName: string
  output: BackupOutput
  share: Action<[]>
  onRetry(): unknown
}

function ResultSummary({ entries, failures }: CollectedBackup): ReactNode {
  if (failures.length > 0) {
    const title = entries.length > 0 ? t`Partial backup` : t`Nothing was backed up`
    return (
      <StateView
        icon={TriangleAlertIcon}
        tone="warning"
        title={title}
        message={entries.length > 0 && t`The file lacks the items listed below.`}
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
      message={t`It holds every version of each item. Save it somewhere safe: Keystow keeps no copy.`}
    />
  )
}

function FileCard({ entries, file, isEncrypted }: BackupOutput): ReactNode {
  const itemCount = plural(entries.length, { one: '# item', other: '# items' })
  return (
    <RowGroup>
      <ListRow
        icon={isEncrypted ? FileLockIcon : FileIcon}
        title={file.name}
        subtitle={joinDetails(itemCount, isEncrypted ? t`Encrypted` : t`No passphrase`)}
      />
    </RowGroup>
  )
}

function FailureRow({ kind, name, error }: ItemFailure): ReactNode {
  const kindLabel = getKindPluralLabel(kind)
  return (
    <ListRow
      {...ITEM_APPEARANCE[kind]}
      title={name ?? t`${kindLabel} that couldn't be listed`}
      subtitle={error.details.reason ?? describeError(error).title}
    />
  )
}

export function BackupResult({ vaultName, output, share, onRetry }: BackupResultProps): ReactNode {
  const { entries, failures, isShared } = output
  const signInError = failures.find(({ error }) => error.details.challenge)?.error
  const hasFile = entries.length > 0
  const isFinished = failures.length === 0 && (isShared || !hasFile)
  const footer = [
    failures.length > 0 && (
      <WriteButton key="retry" variant={hasFile ? 'secondary' : 'primary'} label={t`Try again`} onPress={onRetry} />
    ),
    hasFile && (
      <Button
        key="share"
        variant={isFinished ? 'secondary' : 'primary'}
        icon={ShareIcon}
        label={t`Save file`}
        isLoading={share.isPending}
        onPress={share.run}
      />
    ),
    isFinished && <Button key="done" label={t`Done`} onPress={goBack} />,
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
      footer={footer}
    >
      <GroupedList
        header={
          <YStack px={PAGE_MARGIN} pb="3">
            <ResultSummary {...output} />
            {hasFile && <FileCard {...output} />}
          </YStack>
        }
        groups={[{ key: 'failures', title: t`Not backed up`, rows: failures }]}
        getRowKey={({ kind, name }) => `${kind}/${name}`}
        renderRow={(failure) => <FailureRow {...failure} />}
      />
    </Screen>
  )
}
