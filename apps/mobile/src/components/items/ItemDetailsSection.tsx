import type { Tags, VaultItem } from '@keystow/core'
import { Badge, InfoRow, RowGroup, Section } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { Children, type ReactNode } from 'react'
import { formatDateTime } from '../format/dates'
import { EnabledBadge } from './ItemStatusBadge'

export function TagBadges({ tags }: { tags: Tags }): ReactNode {
  return Object.entries(tags).map(([name, value]) => <Badge key={name} label={value ? `${name}: ${value}` : name} />)
}

/** The attributes that every kind has. `children` are the kind's own `InfoRow`s, shown first. */
export function ItemDetailsSection({ item, children }: { item: VaultItem; children?: ReactNode }): ReactNode {
  const { t } = useLingui()
  return (
    <Section title={t`Details`}>
      <RowGroup>
        {Children.toArray(children)}
        <InfoRow label={t`Status`}>
          <EnabledBadge isEnabled={item.enabled} />
        </InfoRow>
        {item.notBefore !== null && <InfoRow label={t`Active from`}>{formatDateTime(item.notBefore)}</InfoRow>}
        <InfoRow label={t`Expires`}>{item.expires === null ? t`Never` : formatDateTime(item.expires)}</InfoRow>
        <InfoRow label={t`Updated`}>{formatDateTime(item.updatedAt)}</InfoRow>
        {Object.keys(item.tags).length > 0 && (
          <InfoRow label={t`Tags`}>
            <TagBadges tags={item.tags} />
          </InfoRow>
        )}
      </RowGroup>
    </Section>
  )
}
