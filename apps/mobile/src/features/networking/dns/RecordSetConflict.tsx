import { diffRecordSets, type RecordSet } from '@keystow/core/dns'
import { MessageBox, Section } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { ChangeList, type ChangeRow } from '../components/ChangeList'

export type WriteOperation = 'save' | 'delete'

export interface RecordSetConflict {
  operation: WriteOperation
  /** What the user's write expected in Azure. Null for a new record set. */
  expected: RecordSet | null
  /** Null when the record set has been deleted. */
  current: RecordSet | null
}

export function ConflictNotice({
  conflict: { operation, expected, current },
  onUseCurrent,
}: {
  conflict: RecordSetConflict
  onUseCurrent(current: RecordSet): void
}): ReactNode {
  if (operation === 'delete') {
    return (
      <MessageBox
        isAlert
        tone="warning"
        title={t`Someone else changed this record set`}
        message={t`Nothing was deleted. Check their change before you delete it.`}
      />
    )
  }
  if (!current) {
    return (
      <MessageBox
        isAlert
        tone="warning"
        title={t`Someone deleted this record set`}
        message={t`Your edit is kept. Saving creates it again.`}
      />
    )
  }
  return (
    <MessageBox
      isAlert
      tone="warning"
      title={expected ? t`Someone else changed this record set` : t`This record set already exists`}
      message={t`Nothing was written, and your edit is kept. Saving replaces the version in Azure.`}
      action={{ label: t`Use Azure's version`, onPress: () => onUseCurrent(current) }}
    />
  )
}

export function ConflictDetails({ conflict: { expected, current } }: { conflict: RecordSetConflict }): ReactNode {
  if (!current) return null
  const { isTtlChanged, addedRecords, removedRecords } = diffRecordSets(expected, current)
  const { ttl } = current
  const previousTtl = expected?.ttl
  const ttlDetail = previousTtl === undefined ? t`${ttl} seconds` : t`From ${previousTtl} to ${ttl} seconds`
  const addedTitle = expected ? t`Record added` : t`Record`
  const changes = [
    ...addedRecords.map((detail): ChangeRow => ({ type: 'added', title: addedTitle, detail })),
    ...removedRecords.map((detail): ChangeRow => ({ type: 'removed', title: t`Record removed`, detail })),
    ...(isTtlChanged ? [{ type: 'edited', title: t`TTL`, detail: ttlDetail } as const] : []),
  ]
  const metadataChange = {
    type: 'edited',
    title: t`Metadata`,
    detail: t`The records and the TTL are the same.`,
  } as const
  return (
    <Section title={expected ? t`Their change` : t`In Azure`}>
      <ChangeList changes={changes.length > 0 ? changes : [metadataChange]} />
    </Section>
  )
}
