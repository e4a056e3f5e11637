import type { ItemVersion } from '@keystow/core'
import { Button, type MenuAction, MessageBox } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import Columns2Icon from 'lucide-react-native/icons/columns-2'
import GitCompareArrowsIcon from 'lucide-react-native/icons/git-compare-arrows'
import Undo2Icon from 'lucide-react-native/icons/undo-2'
import { type ReactNode, useState } from 'react'
import { ActionNotice } from '../../components/errors/ErrorViews'
import type { ItemVersionsRequest } from '../../components/items/useItemVersions'
import { VersionListScreen } from '../../components/items/VersionListScreen'
import { formatVersionId } from '../../components/items/VersionRow'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { getItemHref } from '../../components/navigation/navigation'
import { useIsOffline } from '../../stores/useScope'
import { ValuePanel } from './components/ValuePanel'
import { useRollback } from './useRollback'

interface SelectedVersion {
  id: string
  isCurrent: boolean
}

export function SecretVersionsScreen({ vault, item }: ItemScreenProps): ReactNode {
  const { t } = useLingui()
  const isOffline = useIsOffline()
  const rollback = useRollback({ vault, item })
  const [firstVersion, setFirstVersion] = useState<SelectedVersion | null>(null)

  /** Without `to`, the comparison is with the current version. */
  function openComparison(from: string, to?: string): void {
    router.navigate(getItemHref(item, `/compare?${new URLSearchParams(to ? { from, to } : { from })}`))
  }

  function selectSecondVersion({ version: id }: ItemVersion, isCurrent: boolean): void {
    setFirstVersion(null)
    if (!firstVersion || firstVersion.id === id) return
    if (firstVersion.isCurrent) openComparison(id)
    else openComparison(firstVersion.id, isCurrent ? undefined : id)
  }

  function getActions(version: ItemVersion, isCurrent: boolean): MenuAction[] {
    const isDisabled = isOffline || !version.enabled
    const compareWithAnother = {
      label: t`Compare with another…`,
      icon: GitCompareArrowsIcon,
      isDisabled,
      onPress: () => setFirstVersion({ id: version.version, isCurrent }),
    }
    if (isCurrent) return [compareWithAnother]
    return [
      {
        label: t`Compare with current`,
        icon: Columns2Icon,
        isDisabled,
        onPress: () => openComparison(version.version),
      },
      compareWithAnother,
      {
        label: t`Roll back to this value`,
        icon: Undo2Icon,
        isDisabled: isDisabled || rollback.isPending,
        onPress: () => rollback.run(version),
      },
    ]
  }

  function renderFooter({ data = [], isComplete, currentVersion }: ItemVersionsRequest): ReactNode {
    const [newest, previous] = data
    if (!isComplete || !previous || firstVersion) return null
    return (
      <Button
        icon={Columns2Icon}
        label={t`Compare latest two`}
        isDisabled={isOffline || rollback.isPending}
        onPress={() => openComparison(previous.version, currentVersion ? undefined : newest?.version)}
      />
    )
  }

  const firstVersionId = formatVersionId(firstVersion?.id ?? '')
  const selectionNotice = (
    <MessageBox
      isAlert
      icon={GitCompareArrowsIcon}
      title={t`Choose a version to compare with ${firstVersionId}`}
      action={{ label: t`Cancel`, onPress: () => setFirstVersion(null) }}
    />
  )

  return (
    <VersionListScreen
      vault={vault}
      item={item}
      getActions={getActions}
      renderDetails={(version) => <ValuePanel key={version.version} vault={vault} item={item} version={version} />}
      renderFooter={renderFooter}
      notice={firstVersion ? selectionNotice : <ActionNotice action={rollback} />}
      selection={firstVersion ? { firstVersionId: firstVersion.id, onSelect: selectSecondVersion } : undefined}
    />
  )
}
