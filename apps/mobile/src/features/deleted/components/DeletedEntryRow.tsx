import type { DeletedEntry, DeletedRow } from '@keystow/core/vaults'
import { ButtonRow, Icon, ListRow, MIN_TOUCH_SIZE, Spinner, Text, useAnnouncement, XStack, YStack } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check'
import TrashIcon from 'lucide-react-native/icons/trash-2'
import UndoIcon from 'lucide-react-native/icons/undo-2'
import VaultIcon from 'lucide-react-native/icons/vault'
import type { ReactNode } from 'react'
import { ErrorNotice } from '../../../components/errors/ErrorViews'
import { formatAge, formatDate } from '../../../components/format/dates'
import { joinDetails } from '../../../components/format/labels'
import { formatRegion } from '../../../components/format/regions'
import { useNow } from '../../../components/hooks/useNow'
import { ITEM_APPEARANCE } from '../../../components/items/itemAppearance'
import { WriteButton } from '../../../components/navigation/FormScreen'
import type { DeletionActions } from '../useDeletionActions'

/** The buttons sit beside the text where the row has room for both, and below it otherwise. */
const MIN_TEXT_WIDTH = 320
const BUTTONS_WIDTH = 300

function getSubtitle(entry: DeletedEntry, now: number): string {
  const age = entry.deletedAt !== null && formatAge(entry.deletedAt, now)
  return joinDetails(age && t`Deleted ${age}`, entry.kind === 'vault' && formatRegion(entry.location))
}

function RunningStatus({ message }: { message: string }): ReactNode {
  useAnnouncement(message)
  return (
    <XStack role="status" minH={MIN_TOUCH_SIZE} gap="2" justify="center">
      <Spinner color="accent" />
      <Text variant="strong" color="accent">
        {message}
      </Text>
    </XStack>
  )
}

function ActionButtons({ entry, actions }: { entry: DeletedEntry; actions: DeletionActions }): ReactNode {
  const { name } = entry
  return (
    <ButtonRow>
      <WriteButton
        isCompact
        variant="danger"
        icon={TrashIcon}
        label={t`Purge`}
        description={t`Purge ${name}`}
        isDisabled={!entry.isPurgeable}
        onPress={() => actions.purge(entry)}
      />
      <WriteButton
        isCompact
        variant="secondary"
        icon={UndoIcon}
        label={t`Recover`}
        description={t`Recover ${name}`}
        onPress={() => actions.recover(entry)}
      />
    </ButtonRow>
  )
}

export function DeletedEntryRow({
  row: { entry, progress },
  actions,
}: {
  row: DeletedRow
  actions: DeletionActions
}): ReactNode {
  const now = useNow()
  const appearance = entry.kind === 'vault' ? { icon: VaultIcon } : ITEM_APPEARANCE[entry.kind]
  const purgeDate = entry.scheduledPurgeAt !== null && formatDate(entry.scheduledPurgeAt)

  return (
    <YStack role="group" aria-label={entry.name} pb="1.5">
      <XStack flexWrap="wrap">
        {/* Takes nearly all of the spare width of a line that it shares with the buttons. */}
        <YStack grow={1000} shrink={1} flexBasis={MIN_TEXT_WIDTH} minW={0} mb={-6}>
          <ListRow {...appearance} title={entry.name} subtitle={getSubtitle(entry, now)}>
            {purgeDate && <Text variant="caption">{t`Will be purged on ${purgeDate}`}</Text>}
          </ListRow>
        </YStack>
        <YStack grow={1} shrink={1} flexBasis={BUTTONS_WIDTH} px="3.5" py="2">
          {progress.status === 'running' ? (
            <RunningStatus message={progress.action === 'purge' ? t`Purging…` : t`Recovering…`} />
          ) : (
            <ActionButtons entry={entry} actions={actions} />
          )}
        </YStack>
      </XStack>
      {!entry.isPurgeable && (
        <XStack px="3.5" pb="2" gap="1.5">
          <Icon icon={ShieldCheckIcon} size={16} color="secondary" />
          <Text variant="caption">{t`Purge protection keeps it until that date.`}</Text>
        </XStack>
      )}
      {progress.status === 'failed' && (
        <YStack px="3.5" pt="1" pb="2">
          <ErrorNotice error={progress.error} onRetry={() => actions[progress.action](entry)} />
        </YStack>
      )}
    </YStack>
  )
}
