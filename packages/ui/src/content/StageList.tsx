import { useLingui } from '@lingui/react/macro'
import CircleIcon from 'lucide-react-native/icons/circle'
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert'
import CircleCheckIcon from 'lucide-react-native/icons/circle-check'
import CircleMinusIcon from 'lucide-react-native/icons/circle-minus'
import type { ReactNode } from 'react'
import { Icon, Spinner } from '../base/Icon'
import { ListRow } from '../lists/ListRow'
import { RowGroup } from '../lists/RowGroup'

export type StageStatus = 'waiting' | 'running' | 'done' | 'failed' | 'skipped'

export interface Stage {
  title: string
  status: StageStatus
  /** Replaces the status text. */
  detail?: string
}

const STATUS_ICONS: Record<StageStatus, ReactNode> = {
  waiting: <Icon icon={CircleIcon} color="outline" />,
  running: <Spinner color="accent" />,
  done: <Icon icon={CircleCheckIcon} color="success" />,
  failed: <Icon icon={CircleAlertIcon} color="danger" />,
  skipped: <Icon icon={CircleMinusIcon} color="secondary" />,
}

/** The progress of an operation that consists of several requests. */
export function StageList({ stages }: { stages: readonly Stage[] }): ReactNode {
  const { t } = useLingui()
  const statusLabels = {
    waiting: t`Waiting`,
    running: t`In progress`,
    done: t`Done`,
    failed: t`Failed`,
    skipped: t`Skipped`,
  }
  return (
    <RowGroup>
      {stages.map(({ title, status, detail }) => (
        <ListRow key={title} leading={STATUS_ICONS[status]} title={title} subtitle={detail ?? statusLabels[status]} />
      ))}
    </RowGroup>
  )
}
