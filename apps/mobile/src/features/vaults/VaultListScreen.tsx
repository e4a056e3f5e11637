import { hasVaultResource, type KnownVault, type Subscription } from '@keystow/core'
import { filterByName } from '@keystow/core/inventory'
import { GroupedList, type ListGroup, PAGE_MARGIN, SearchField, StateView, useIsWide, YStack } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { useGlobalSearchParams } from 'expo-router'
import PlusIcon from 'lucide-react-native/icons/plus'
import SearchXIcon from 'lucide-react-native/icons/search-x'
import VaultIcon from 'lucide-react-native/icons/vault'
import type { ReactNode } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ErrorState, LoadingState } from '../../components/errors/ErrorViews'
import { joinDetails } from '../../components/format/labels'
import { WriteButton } from '../../components/navigation/FormScreen'
import { useOpenScreen } from '../../components/navigation/navigation'
import { VaultRow } from '../../components/vaults/VaultRow'
import { defineScopeState, useScopeState } from '../../stores/scopeState'
import { useInventory } from '../../stores/useInventory'
import { useIsOffline, useScope } from '../../stores/useScope'
import { CacheFailureNotice, DiscoveryNotices } from './components/DiscoveryNotices'
import { NotSavedState } from './components/NotSavedState'
import { VaultListPaneHeader, VaultsHero } from './components/VaultListHeader'

const queryTextState = defineScopeState('')

function groupBySubscription(
  vaults: readonly KnownVault[],
  subscriptions: readonly Subscription[]
): ListGroup<KnownVault>[] {
  const rowsBySubscription = new Map<string, KnownVault[]>(subscriptions.map(({ id }) => [id, []]))
  const otherRows: KnownVault[] = []
  for (const vault of [...vaults].sort((first, second) => (first.name < second.name ? -1 : 1))) {
    const rows = (hasVaultResource(vault) && rowsBySubscription.get(vault.subscriptionId)) || otherRows
    rows.push(vault)
  }
  const toGroup = (key: string, name: string, rows: KnownVault[]): ListGroup<KnownVault> => ({
    key,
    title: joinDetails(name, String(rows.length)),
    rows,
  })
  return [
    ...subscriptions.map(({ id, name }) => toGroup(id, name, rowsBySubscription.get(id) ?? [])),
    toGroup('other', t`Other vaults`, otherRows),
  ]
}

function EmptyVaultList({ hasVaults }: { hasVaults: boolean }): ReactNode {
  const { inventory } = useScope()
  const openScreen = useOpenScreen()
  const { isSyncing, syncedAt, error } = useInventory((state) => state.discovery)
  const isOffline = useIsOffline()

  if (hasVaults)
    return (
      <StateView
        icon={SearchXIcon}
        title={t`No vault matches`}
        message={t`Check the spelling, or use Search to look inside your vaults.`}
      />
    )
  if (isOffline && error && syncedAt === null) return <NotSavedState />
  if (!isOffline && error && !isSyncing) return <ErrorState error={error} onRetry={inventory.syncAll} />
  if (syncedAt === null) return <LoadingState />
  return (
    <StateView
      icon={VaultIcon}
      title={t`No vaults`}
      message={t`Create one to keep your secrets, keys and certificates in.`}
    >
      <WriteButton icon={PlusIcon} label={t`New vault`} onPress={() => openScreen('/new-vault')} />
    </StateView>
  )
}

interface VaultListScreenProps {
  /** Shown on the phone's hero. */
  accountButton?: ReactNode
  /** Shown above the vaults. */
  notice: ReactNode
}

export function VaultListScreen({ accountButton, notice }: VaultListScreenProps): ReactNode {
  const { inventory } = useScope()
  const isWide = useIsWide()
  const openVaultName = useGlobalSearchParams<{ vault?: string }>().vault
  const vaults = useInventory((state) => state.vaults)
  const subscriptions = useInventory((state) => state.subscriptions)
  const [queryText, setQueryText] = useScopeState(queryTextState)
  const matchingVaults = filterByName([...vaults.values()], queryText)

  const header = (
    <YStack gap="3" pb="3">
      {isWide ? <VaultListPaneHeader /> : <VaultsHero accountButton={accountButton} />}
      <YStack gap="3" px={PAGE_MARGIN}>
        {vaults.size > 0 && <SearchField label={t`Search vaults`} value={queryText} onChangeText={setQueryText} />}
        <DiscoveryNotices />
        <CacheFailureNotice />
        {notice}
      </YStack>
    </YStack>
  )

  return (
    <YStack flex={1} backgroundColor="background">
      <GroupedList
        header={header}
        groups={groupBySubscription(matchingVaults, subscriptions)}
        getRowKey={(vault) => vault.name}
        renderRow={(vault) => <VaultRow vault={vault} isSelected={isWide && vault.name === openVaultName} />}
        emptyState={<EmptyVaultList hasVaults={vaults.size > 0} />}
        onRefresh={inventory.syncAll}
      />
      <StatusBarBackdrop />
    </YStack>
  )
}

/** The hero scrolls under the status bar, and the rows must not. */
function StatusBarBackdrop(): ReactNode {
  return (
    <YStack
      position="absolute"
      t={0}
      l={0}
      r={0}
      h={useSafeAreaInsets().top}
      backgroundColor={useIsWide() ? 'background' : 'heroTop'}
    />
  )
}
