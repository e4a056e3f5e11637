import { ITEM_COLLECTIONS, type ItemVersion } from '@keystow/core'
import { GroupedList, type MenuAction, MessageBox } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useIsFocused } from 'expo-router'
import BanIcon from 'lucide-react-native/icons/ban'
import CircleCheckIcon from 'lucide-react-native/icons/circle-check'
import HourglassIcon from 'lucide-react-native/icons/hourglass'
import LinkIcon from 'lucide-react-native/icons/link'
import { type ReactNode, useState } from 'react'
import { useIsOffline } from '../../stores/useScope'
import { ActionNotice, ErrorNotice, RequestFallback } from '../errors/ErrorViews'
import { joinDetails } from '../format/labels'
import { useCopyText } from '../hooks/useCopyText'
import { useOnReturn } from '../hooks/useOnReturn'
import type { ItemScreenProps } from '../navigation/ItemRoute'
import { Screen } from '../navigation/Screen'
import { type ItemVersionsRequest, useItemVersions } from './useItemVersions'
import { useToggleVersion } from './useToggleVersion'
import { VersionRow } from './VersionRow'
import { VersionSheet } from './VersionSheet'
import { formatVersionCount } from './VersionsRow'

interface VersionListScreenProps extends ItemScreenProps {
  /** The kind's own actions in a version's sheet. Copy URI and Enable or Disable follow them. */
  getActions?(version: ItemVersion, isCurrent: boolean): MenuAction[]
  /** Shown above the actions in a version's sheet. */
  renderDetails?(version: ItemVersion): ReactNode
  renderFooter?(history: ItemVersionsRequest): ReactNode
  /** Fixed above the list. */
  notice?: ReactNode
  /** While set, a press picks a second version and opens no sheet. */
  selection?: { firstVersionId: string; onSelect(version: ItemVersion, isCurrent: boolean): void }
}

function LoadNotice({ history }: { history: ItemVersionsRequest }): ReactNode {
  const { t } = useLingui()
  if (history.isComplete || !history.data) return null
  if (history.error) return <ErrorNotice error={history.error} onRetry={history.reload} />

  const versions = formatVersionCount(history.data.length)
  return history.isLoading ? (
    <MessageBox
      icon={HourglassIcon}
      title={t`${versions} so far…`}
      action={{ label: t`Stop`, onPress: history.cancel }}
    />
  ) : (
    <MessageBox
      isAlert
      tone="warning"
      title={t`Stopped after ${versions}`}
      message={t`Azure lists versions in no order, so newer ones may be missing.`}
      action={{ label: t`Load all`, onPress: history.reload }}
    />
  )
}

/** The full history of a secret, key or certificate. */
export function VersionListScreen(props: VersionListScreenProps): ReactNode {
  const { vault, item, getActions, renderDetails, renderFooter, notice, selection } = props
  const { t } = useLingui()
  const isOffline = useIsOffline()
  const isFocused = useIsFocused()
  const copyText = useCopyText()
  const history = useItemVersions({ vault, item })
  const toggle = useToggleVersion({ vault, item }, history)
  const [sheet, setSheet] = useState<{ version: ItemVersion; isOpen: boolean } | null>(null)
  const versions = history.data ?? []
  const isCurrent = ({ version }: ItemVersion): boolean => version === history.currentVersion?.version

  // A screen above this one may have enabled a version.
  useOnReturn(() => versions.some(({ enabled }) => !enabled) && history.reload())

  const getAllActions = (version: ItemVersion): MenuAction[] => [
    ...(getActions?.(version, isCurrent(version)) ?? []),
    {
      label: t`Copy version URI`,
      icon: LinkIcon,
      onPress: () => copyText(`${vault.vaultUri}/${ITEM_COLLECTIONS[item.kind]}/${item.name}/${version.version}`),
    },
    {
      label: version.enabled ? t`Disable version` : t`Enable version`,
      icon: version.enabled ? BanIcon : CircleCheckIcon,
      isDestructive: version.enabled,
      isDisabled: isOffline || toggle.isPending,
      onPress: () => toggle.run(version),
    },
  ]

  return (
    <Screen
      title={t`Versions`}
      subtitle={joinDetails(item.name, history.isComplete && formatVersionCount(versions.length))}
      isScrollable={false}
      accessory={
        <>
          <LoadNotice history={history} />
          <ActionNotice action={toggle} />
          {notice}
        </>
      }
      footer={renderFooter?.(history)}
    >
      <GroupedList
        groups={[{ key: 'versions', rows: versions }]}
        getRowKey={({ version }) => version}
        renderRow={(version) => (
          <VersionRow
            version={version}
            isCurrent={isCurrent(version)}
            isSelected={version.version === selection?.firstVersionId}
            onPress={() =>
              selection ? selection.onSelect(version, isCurrent(version)) : setSheet({ version, isOpen: true })
            }
          />
        )}
        emptyState={!history.data && <RequestFallback request={history} />}
        onRefresh={history.isLoading ? undefined : history.reload}
      />
      {sheet && (
        <VersionSheet
          version={sheet.version}
          isOpen={sheet.isOpen && isFocused}
          actions={getAllActions(sheet.version)}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        >
          {sheet.isOpen && renderDetails?.(sheet.version)}
        </VersionSheet>
      )}
    </Screen>
  )
}
