import { getNetworkAccess, type ListChange, type NetworkRules } from '@keystow/core/network'
import { Badge, IconButton, ListRow, type ListRowProps, MessageBox } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import TrashIcon from 'lucide-react-native/icons/trash'
import UndoIcon from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'

interface RuleRowProps extends Pick<ListRowProps, 'subtitle' | 'children'> {
  /** An entry of the list that `change` describes. */
  rule: string
  title: string
  change: ListChange
  onRemove(): void
  onRestore(): void
}

/** A removed rule stays in the list until the save, so that the removal can be undone. */
export function RuleRow({ rule, title, change, onRemove, onRestore, ...rowProps }: RuleRowProps): ReactNode {
  const { t } = useLingui()
  if (change.removed.includes(rule)) {
    return (
      <ListRow
        title={title}
        subtitle={t`Goes when you save`}
        status={<Badge tone="danger" label={t`Removed`} />}
        action={<IconButton variant="plain" icon={UndoIcon} label={t`Keep ${title}`} onPress={onRestore} />}
      />
    )
  }
  return (
    <ListRow
      {...rowProps}
      title={title}
      status={change.added.includes(rule) && <Badge tone="success" label={t`New`} />}
      action={
        <IconButton variant="plain" color="secondary" icon={TrashIcon} label={t`Remove ${title}`} onPress={onRemove} />
      }
    />
  )
}

export function InactiveRulesNotice({ rules }: { rules: NetworkRules }): ReactNode {
  const { t } = useLingui()
  const access = getNetworkAccess(rules)
  if (access === 'selected') return null
  const title =
    access === 'all'
      ? t`Rules apply only when the default action is Deny`
      : t`Rules apply only when public access is on`
  return <MessageBox tone="neutral" title={title} />
}
