import { Icon, ListRow, RowGroup } from '@keystow/ui'
import MinusIcon from 'lucide-react-native/icons/minus'
import PencilIcon from 'lucide-react-native/icons/pencil'
import PlusIcon from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'

export interface ChangeRow {
  type: 'added' | 'removed' | 'edited'
  title: string
  detail: string
}

const CHANGE_ICONS = {
  added: <Icon icon={PlusIcon} color="success" />,
  removed: <Icon icon={MinusIcon} color="danger" />,
  edited: <Icon icon={PencilIcon} color="accent" />,
}

export function ChangeList({ changes }: { changes: readonly ChangeRow[] }): ReactNode {
  return (
    <RowGroup>
      {changes.map(({ type, title, detail }) => (
        <ListRow key={`${title} ${detail}`} leading={CHANGE_ICONS[type]} title={title} subtitle={detail} />
      ))}
    </RowGroup>
  )
}
