import type { VaultItem } from '@keystow/core'
import { Badge, ListRow, XStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { type ReactNode, use } from 'react'
import { useWindowDimensions } from 'react-native'
import { formatExpiry } from '../format/dates'
import { getContentTypeLabel } from '../format/labels'
import { useNow } from '../hooks/useNow'
import { getItemHref, IsListPaneContext, useOpenScreen } from '../navigation/navigation'
import { useExpirySeverity, useItemBadge } from './ItemStatusBadge'
import { ITEM_APPEARANCE } from './itemAppearance'

/** Below this window width, a tablet's list pane has no room for a badge beside a name. */
const INLINE_BADGE_MIN_WIDTH = 1080

interface ItemRowProps {
  item: VaultItem
  /** Replaces the plain name, for example to highlight a match. */
  title?: ReactNode
  /** Replaces the content type or expiry, for example with the vault's name. */
  subtitle?: ReactNode
  isSelected?: boolean
}

export function ItemRow({ item, title = item.name, subtitle, isSelected }: ItemRowProps): ReactNode {
  const { t } = useLingui()
  const openScreen = useOpenScreen()
  const now = useNow()
  const badge = useItemBadge(item)
  const windowWidth = useWindowDimensions().width
  const isBadgeBelow = use(IsListPaneContext) && windowWidth < INLINE_BADGE_MIN_WIDTH
  // The expiry badge takes the place of the "Disabled" badge.
  const isDisabledInText = useExpirySeverity(item.expires) !== null && !item.enabled
  const summary = item.contentType ? getContentTypeLabel(item.contentType) : formatExpiry(item.expires, now)

  return (
    <ListRow
      {...ITEM_APPEARANCE[item.kind]}
      title={title}
      subtitle={
        <>
          {isDisabledInText && `${t`Disabled`} · `}
          {subtitle ?? summary}
        </>
      }
      status={badge && !isBadgeBelow && <Badge {...badge} />}
      trailing={isBadgeBelow ? null : undefined}
      isSelected={isSelected}
      onPress={() => openScreen(getItemHref(item))}
    >
      {badge && isBadgeBelow && (
        <XStack pt="1">
          <Badge {...badge} />
        </XStack>
      )}
    </ListRow>
  )
}
