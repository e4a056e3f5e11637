import { getItemKey, type ItemReference, type VaultItem } from '@keystow/core'
import { getVaultLists } from '@keystow/core/inventory'
import { ListRow, RowGroup, Text, TextButton, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import SparklesIcon from 'lucide-react-native/icons/sparkles'
import VaultIcon from 'lucide-react-native/icons/vault'
import { type ReactNode, useState } from 'react'
import { formatExpiry } from '../../../components/format/dates'
import { joinDetails } from '../../../components/format/labels'
import { useNow } from '../../../components/hooks/useNow'
import { ItemRow } from '../../../components/items/ItemRow'
import { useExpirySeverity } from '../../../components/items/ItemStatusBadge'
import { ITEM_APPEARANCE } from '../../../components/items/itemAppearance'
import { VaultRow } from '../../../components/vaults/VaultRow'
import { useInventory } from '../../../stores/useInventory'
import type { Attachment } from '../chatHistory'
import { formatCount } from '../wording/formatCount'
import { CopyButton } from './CopyButton'
import { PromptRows, type PromptsProps } from './Prompts'
import { SubnetPlanView } from './SubnetPlanView'

const COLLAPSED_ROW_COUNT = 5

interface ExpandableRowsProps<Row> {
  rows: readonly Row[]
  /** Can exceed the number of `rows`. */
  totalCount: number
  renderRow(row: Row): ReactNode
}

function ExpandableRows<Row>({ rows, totalCount, renderRow }: ExpandableRowsProps<Row>): ReactNode {
  const { t } = useLingui()
  const [isExpanded, setIsExpanded] = useState(false)
  const hiddenCount = rows.length - COLLAPSED_ROW_COUNT
  const rowCount = rows.length
  const total = formatCount(totalCount)
  return (
    <YStack gap="1">
      <RowGroup>{(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map(renderRow)}</RowGroup>
      {isExpanded && totalCount > rowCount && (
        <Text variant="caption">{t`These are the first ${rowCount} of ${total}. Narrow the question by vault, type or tag.`}</Text>
      )}
      {hiddenCount > 0 && (
        <TextButton
          label={isExpanded ? t`Show fewer` : t`Show ${hiddenCount} more`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </YStack>
  )
}

/** The subtitle has the vault, and an expiry date that no badge shows. */
function AnswerItemRow({ item }: { item: VaultItem }): ReactNode {
  const now = useNow()
  const hasExpiryBadge = useExpirySeverity(item.expires) !== null
  const showsDate = !hasExpiryBadge && item.expires !== null
  return <ItemRow item={item} subtitle={joinDetails(item.vaultName, showsDate && formatExpiry(item.expires, now))} />
}

/** Shows the item as it is now, which may differ from when the answer was given. */
function CurrentItemRow({ reference: { vaultName, kind, name } }: { reference: ItemReference }): ReactNode {
  const { t } = useLingui()
  const items = useInventory((state) => getVaultLists(state, vaultName)[kind].items)
  const item = items.find((candidate) => candidate.name === name)
  if (item) return <AnswerItemRow item={item} />
  return (
    <ListRow
      icon={ITEM_APPEARANCE[kind].icon}
      tone="neutral"
      title={name}
      subtitle={t`No longer listed in ${vaultName}`}
    />
  )
}

function CurrentVaultRow({ vaultName }: { vaultName: string }): ReactNode {
  const { t } = useLingui()
  const vault = useInventory((state) => state.vaults.get(vaultName))
  if (vault) return <VaultRow vault={vault} />
  return <ListRow icon={VaultIcon} tone="neutral" title={vaultName} subtitle={t`No longer listed`} />
}

export function AttachmentView({ attachment, onSelectPrompt }: PromptsProps & { attachment: Attachment }): ReactNode {
  switch (attachment.type) {
    case 'items':
      return (
        <ExpandableRows {...attachment} renderRow={(row) => <CurrentItemRow key={getItemKey(row)} reference={row} />} />
      )
    case 'vaults':
      return <ExpandableRows {...attachment} renderRow={(name) => <CurrentVaultRow key={name} vaultName={name} />} />
    case 'counts':
      return (
        <ExpandableRows
          {...attachment}
          renderRow={({ label, itemCount }) => (
            <ListRow key={label} title={label} trailing={<Text>{formatCount(itemCount)}</Text>} />
          )}
        />
      )
    case 'names':
      return (
        <RowGroup>
          {attachment.rows.map(({ name, description }) => (
            <ListRow
              key={name}
              icon={SparklesIcon}
              title={name}
              subtitle={description}
              action={<CopyButton text={name} />}
            />
          ))}
        </RowGroup>
      )
    case 'subnets':
      return <SubnetPlanView plan={attachment.plan} />
    case 'examples':
      return <PromptRows topic={attachment.topic} onSelectPrompt={onSelectPrompt} />
  }
}
