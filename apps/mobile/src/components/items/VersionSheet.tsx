import type { ItemVersion } from '@keystow/core'
import { ActionSheet, type MenuAction, Text, XStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { formatDateTime, formatExpiry } from '../format/dates'
import { joinDetails } from '../format/labels'
import { useNow } from '../hooks/useNow'
import { TagBadges } from './ItemDetailsSection'
import { formatVersionId } from './VersionRow'

interface VersionSheetProps {
  version: ItemVersion
  isOpen: boolean
  actions: readonly MenuAction[]
  onClose(): void
  /** Shown above the actions. */
  children?: ReactNode
}

export function VersionSheet({ version, isOpen, actions, onClose, children }: VersionSheetProps): ReactNode {
  const { t } = useLingui()
  const now = useNow()
  const versionId = formatVersionId(version.version)
  const createdAt = formatDateTime(version.createdAt)

  return (
    <ActionSheet actions={actions} title={t`Version ${versionId}`} isOpen={isOpen} onClose={onClose}>
      <XStack mt={-12} gap="1" flexWrap="wrap">
        <Text variant="caption" style={{ width: '100%' }}>
          {joinDetails(t`Created ${createdAt}`, formatExpiry(version.expires, now))}
        </Text>
        <TagBadges tags={version.tags} />
      </XStack>
      {children}
    </ActionSheet>
  )
}
