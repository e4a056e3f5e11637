import type { ItemVersion } from '@keystow/core'
import { diffTags } from '@keystow/core/versions'
import { Badge, InfoRow, RowGroup, Section, Text } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { formatDate, formatDateTime } from '../../../components/format/dates'
import { getContentTypeLabel } from '../../../components/format/labels'

/** Includes the time of day only when the dates alone would look equal. */
function describeDateChange(before: number | null, after: number | null, emptyLabel: string): string {
  const isSameDay = before !== null && after !== null && formatDate(before) === formatDate(after)
  const formatTime = isSameDay ? formatDateTime : formatDate
  return [before, after].map((time) => (time === null ? emptyLabel : formatTime(time))).join(' → ')
}

export function MetadataChanges({ older, newer }: { older: ItemVersion; newer: ItemVersion }): ReactNode {
  const { removed, added } = diffTags(older.tags, newer.tags)
  const tagBadges = [
    ...Object.entries(removed).map(([name, value]) => ({ tone: 'danger', label: `− ${name}: ${value}` }) as const),
    ...Object.entries(added).map(([name, value]) => ({ tone: 'success', label: `+ ${name}: ${value}` }) as const),
  ]
  const rows = [
    older.expires !== newer.expires && (
      <InfoRow key="expires" label={t`Expires`}>
        {describeDateChange(older.expires, newer.expires, t`Never`)}
      </InfoRow>
    ),
    older.notBefore !== newer.notBefore && (
      <InfoRow key="notBefore" label={t`Active from`}>
        {describeDateChange(older.notBefore, newer.notBefore, t`Immediately`)}
      </InfoRow>
    ),
    older.contentType !== newer.contentType && (
      <InfoRow key="contentType" label={t`Content type`}>
        {[older, newer]
          .map(({ contentType }) => (contentType ? getContentTypeLabel(contentType) : t`None`))
          .join(' → ')}
      </InfoRow>
    ),
    tagBadges.length > 0 && (
      <InfoRow key="tags" label={t`Tags`}>
        {tagBadges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </InfoRow>
    ),
  ].filter(Boolean)

  return (
    <Section title={t`Other changes`}>
      {rows.length > 0 ? (
        <RowGroup>{rows}</RowGroup>
      ) : (
        <Text color="secondary">{t`Dates, tags and content type are the same.`}</Text>
      )}
    </Section>
  )
}
