import type { VaultItem } from '@keystow/core'
import { getRotationTimeline, type RotationPolicy } from '@keystow/core/keys'
import { ListRow, RowGroup } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { router } from 'expo-router'
import CalendarSyncIcon from 'lucide-react-native/icons/calendar-sync'
import type { ReactNode } from 'react'
import { summarizeError } from '../../../components/errors/describeError'
import { formatDate } from '../../../components/format/dates'
import { joinDetails } from '../../../components/format/labels'
import { useNow } from '../../../components/hooks/useNow'
import type { Request } from '../../../components/hooks/useRequest'
import { getItemHref } from '../../../components/navigation/navigation'
import { describeRotation } from '../keyLabels'

function summarizePolicy({ data: policy, error }: Request<RotationPolicy>, item: VaultItem, now: number): string {
  if (!policy) return error ? summarizeError(error) : t`Loading…`
  const rotation = getRotationTimeline(policy, item).find(({ type }) => type === 'rotation')
  if (!rotation) return describeRotation(policy)
  const date = formatDate(rotation.time)
  return joinDetails(describeRotation(policy), rotation.time < now ? t`due now` : t`next ${date}`)
}

export function RotationPolicyRow({ item, request }: { item: VaultItem; request: Request<RotationPolicy> }): ReactNode {
  const now = useNow()
  return (
    <RowGroup>
      <ListRow
        icon={CalendarSyncIcon}
        tone="key"
        title={t`Rotation policy`}
        subtitle={summarizePolicy(request, item, now)}
        onPress={() => router.navigate(getItemHref(item, '/rotation'))}
      />
    </RowGroup>
  )
}
