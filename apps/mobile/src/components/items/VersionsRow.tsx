import { getItemKey } from '@keystow/core'
import { countVersions } from '@keystow/core/versions'
import { ListRow, RowGroup } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import { router } from 'expo-router'
import HistoryIcon from 'lucide-react-native/icons/rotate-ccw-clock'
import type { ReactNode } from 'react'
import { findRecordedVersionId } from '../../stores/currentVersions'
import { useScope } from '../../stores/useScope'
import { joinDetails } from '../format/labels'
import { useRequest } from '../hooks/useRequest'
import type { ItemScreenProps } from '../navigation/ItemRoute'
import { getItemHref } from '../navigation/navigation'
import { ITEM_APPEARANCE } from './itemAppearance'

/** One page. An item can have 20,000 versions. */
const MAX_COUNT = 25

export function formatVersionCount(versionCount: number): string {
  return plural(versionCount, { one: '# version', other: '# versions' })
}

function describeHistory(versionCount: number | undefined): string {
  if (versionCount === undefined) return t`Full history`
  return versionCount > MAX_COUNT ? t`Over ${MAX_COUNT} versions` : formatVersionCount(versionCount)
}

interface VersionsRowProps extends ItemScreenProps {
  /** Follows the count when there are several versions. */
  hint?: string
}

/** A detail screen's link to the item's `/versions` route. */
export function VersionsRow({ vault, item, hint }: VersionsRowProps): ReactNode {
  const scope = useScope()
  const key = `${getItemKey(item)}/${item.createdAt}/${findRecordedVersionId(scope, item)}`
  const { data: versionCount } = useRequest(key, (signal) =>
    countVersions(scope.api.items.listVersions(vault, item, { signal }), MAX_COUNT)
  )
  return (
    <RowGroup>
      <ListRow
        icon={HistoryIcon}
        tone={ITEM_APPEARANCE[item.kind].tone}
        title={t`Versions`}
        subtitle={joinDetails(describeHistory(versionCount), versionCount !== 1 && hint)}
        onPress={() => router.navigate(getItemHref(item, '/versions'))}
      />
    </RowGroup>
  )
}
