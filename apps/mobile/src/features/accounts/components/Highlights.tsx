import { ITEM_KINDS } from '@keystow/core'
import { Card, IconTile, ListRow, RowGroup, Text, XStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { getKindPluralLabel } from '../../../components/format/labels'
import { ITEM_APPEARANCE } from '../../../components/items/itemAppearance'

/** What the app does with each kind of item. */
export function Highlights({ direction }: { direction: 'row' | 'column' }): ReactNode {
  const { t } = useLingui()
  const descriptions = {
    secret: t`Reveal, compare and roll back`,
    key: t`Rotate, encrypt and sign`,
    certificate: t`Issue, renew and export`,
  }

  if (direction === 'column') {
    return (
      <RowGroup>
        {ITEM_KINDS.map((kind) => (
          <ListRow
            key={kind}
            {...ITEM_APPEARANCE[kind]}
            title={getKindPluralLabel(kind)}
            subtitle={descriptions[kind]}
          />
        ))}
      </RowGroup>
    )
  }
  return (
    <XStack gap="3" items="stretch">
      {ITEM_KINDS.map((kind) => (
        <Card key={kind} flex={1} p="4">
          <XStack pb="3">
            <IconTile {...ITEM_APPEARANCE[kind]} />
          </XStack>
          <Text variant="strong">{getKindPluralLabel(kind)}</Text>
          <Text variant="caption">{descriptions[kind]}</Text>
        </Card>
      ))}
    </XStack>
  )
}
