import { isPendingCertificate, type VaultItem } from '@keystow/core'
import { Badge, ListRow } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { formatExpiry } from '../format/dates'
import { getContentTypeLabel } from '../format/labels'
import { useNow } from '../hooks/useNow'
import { getItemHref, useOpenScreen } from '../navigation/navigation'
import { useExpirySeverity, useItemBadge } from './ItemStatusBadge'
import { ITEM_APPEARANCE } from './itemAppearance'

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
  // The expiry badge takes the place of the "Disabled" badge.
  const isDisabledInText = useExpirySeverity(item.expires) !== null && !item.enabled
  const validity = isPendingCertificate(item) ? t`Not issued yet` : formatExpiry(item.expires, now)
  const summary = item.contentType ? getContentTypeLabel(item.contentType) : validity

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
      status={badge && <Badge {...badge} />}
      isSelected={isSelected}
      onPress={() => openScreen(getItemHref(item))}
    />
  )
}
