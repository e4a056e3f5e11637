import type { VersionId } from '@keystow/core/compare'
import { Button, IconButton, StateView } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import { useLocalSearchParams } from 'expo-router'
import BanIcon from 'lucide-react-native/icons/ban'
import EyeOffIcon from 'lucide-react-native/icons/eye-off'
import LockIcon from 'lucide-react-native/icons/lock'
import ScanFaceIcon from 'lucide-react-native/icons/scan-face'
import Undo2Icon from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { ActionNotice, ErrorState, LoadingState } from '../../components/errors/ErrorViews'
import { formatDate } from '../../components/format/dates'
import { joinDetails } from '../../components/format/labels'
import { useAction } from '../../components/hooks/useAction'
import { formatVersionId } from '../../components/items/VersionRow'
import { WriteButton } from '../../components/navigation/FormScreen'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { Screen } from '../../components/navigation/Screen'
import { recordCurrentVersion } from '../../stores/currentVersions'
import { useScope } from '../../stores/useScope'
import { type Comparison, ComparisonView } from './components/ComparisonView'
import { useComparison } from './useComparison'
import { useRollback } from './useRollback'

function DisabledVersionState(props: ItemScreenProps & { versionId: VersionId; onEnabled(): unknown }): ReactNode {
  const { vault, item, versionId, onEnabled } = props
  const scope = useScope()
  const shortId = formatVersionId(versionId ?? '')
  const enable = useAction(async () => {
    const target = { kind: item.kind, name: item.name, version: versionId }
    const result = await scope.api.items.update(vault, target, { enabled: true })
    if (versionId === undefined) recordCurrentVersion(scope, result)
    onEnabled()
  })

  return (
    <>
      <ActionNotice action={enable} />
      <StateView
        icon={BanIcon}
        tone="warning"
        title={versionId ? t`Version ${shortId} is disabled` : t`The current version is disabled`}
        message={t`Azure won't read a disabled version. Enabling it also lets apps read it again.`}
      >
        <WriteButton
          variant="secondary"
          label={t`Enable and compare`}
          isLoading={enable.isPending}
          onPress={enable.run}
        />
      </StateView>
    </>
  )
}

function describeChangeCount({ changedRowCount, hasParts }: Comparison): string {
  if (changedRowCount === 0) return t`same value`
  if (hasParts) return plural(changedRowCount, { one: '# part differs', other: '# parts differ' })
  return plural(changedRowCount, { one: '# line differs', other: '# lines differ' })
}

function VersionComparison({ vault, item, from, to }: ItemScreenProps & Record<'from' | 'to', VersionId>): ReactNode {
  const { comparison, obstacle, load, hide } = useComparison({ vault, item }, [from, to])
  const rollback = useRollback({ vault, item }, comparison?.older)

  function renderFallback(): ReactNode {
    if (load.isPending) return <LoadingState rowCount={4} />
    if (load.error) return <ErrorState error={load.error} onRetry={load.run} />
    if (obstacle) {
      return (
        <DisabledVersionState vault={vault} item={item} versionId={obstacle.disabledVersionId} onEnabled={load.run} />
      )
    }
    return (
      <StateView
        icon={LockIcon}
        title={t`The values are hidden`}
        message={t`Confirm that it's you to see them side by side.`}
      >
        <Button icon={ScanFaceIcon} label={t`Reveal`} onPress={load.run} />
      </StateView>
    )
  }

  if (!comparison) {
    return (
      <Screen
        isFullWidth
        title={t`Compare versions`}
        subtitle={item.name}
        accessory={<ActionNotice action={rollback} />}
      >
        {renderFallback()}
      </Screen>
    )
  }

  const { older, newer, changedRowCount } = comparison
  const olderDate = formatDate(older.metadata.createdAt)
  const isSameDay = olderDate === formatDate(newer.metadata.createdAt)
  const olderLabel = isSameDay ? formatVersionId(older.metadata.version) : olderDate
  return (
    <Screen
      title={t`Compare versions`}
      subtitle={joinDetails(item.name, describeChangeCount(comparison))}
      isScrollable={false}
      isFullWidth
      actions={<IconButton icon={EyeOffIcon} label={t`Hide values`} onPress={hide} />}
      accessory={<ActionNotice action={rollback} />}
      footer={
        <WriteButton
          icon={Undo2Icon}
          label={t`Roll back to ${olderLabel}`}
          isDisabled={changedRowCount === 0 && to === undefined}
          isLoading={rollback.isPending}
          onPress={() => rollback.run(older.metadata)}
        />
      }
    >
      <ComparisonView comparison={comparison} isNewerCurrent={to === undefined} />
    </Screen>
  )
}

/** Compares the versions in the `from` and `to` parameters. A missing one stands for the current version. */
export function CompareScreen(props: ItemScreenProps): ReactNode {
  const { from, to } = useLocalSearchParams<{ from?: string; to?: string }>()
  return <VersionComparison key={`${from}/${to}`} from={from} to={to} {...props} />
}
