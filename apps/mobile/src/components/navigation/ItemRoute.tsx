import { getItemKey, type ItemKind, isSameName, type KnownVault, type VaultItem } from '@keystow/core'
import { Button, StateView } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router, useLocalSearchParams } from 'expo-router'
import SearchXIcon from 'lucide-react-native/icons/search-x'
import type { ComponentType, ReactNode } from 'react'
import { useItemList } from '../../stores/useInventory'
import { LoadingState } from '../errors/ErrorViews'
import { VaultErrorState } from '../vaults/VaultErrorState'
import { getVaultHref } from './navigation'
import { Screen } from './Screen'
import { useLastDefined, WithRouteVault } from './VaultRoute'

export interface ItemScreenProps {
  vault: KnownVault
  item: VaultItem
}

interface ItemRouteProps {
  kind: ItemKind
  screen: ComponentType<ItemScreenProps>
}

function MissingItem({ vault, kind }: { vault: KnownVault; kind: ItemKind }): ReactNode {
  const { t } = useLingui()
  const { isSyncing, syncedAt, error } = useItemList(vault.name, kind)
  const vaultName = vault.name

  if (error && !isSyncing) return <VaultErrorState vault={vault} error={error} />
  if (isSyncing || syncedAt === null) return <LoadingState />
  return (
    <StateView
      icon={SearchXIcon}
      title={t`Not in this vault`}
      message={t`${vaultName} has nothing with this name. It may have been deleted.`}
    >
      <Button label={t`Show deleted items`} onPress={() => router.replace(getVaultHref(vaultName, '?tab=deleted'))} />
    </StateView>
  )
}

function ResolvedItem({ vault, kind, screen: ItemScreen }: ItemRouteProps & { vault: KnownVault }): ReactNode {
  const { name = '' } = useLocalSearchParams<{ name?: string }>()
  const { items } = useItemList(vault.name, kind)
  const itemKey = getItemKey({ vaultName: vault.name, kind, name })
  const item = useLastDefined(
    itemKey,
    items.find((candidate) => isSameName(candidate.name, name))
  )

  if (item) return <ItemScreen key={itemKey} vault={vault} item={item} />
  return (
    <Screen title={name}>
      <MissingItem vault={vault} kind={kind} />
    </Screen>
  )
}

/** Resolves the route's `vault` and `name` parameters from the inventory, without a request. */
export function ItemRoute(props: ItemRouteProps): ReactNode {
  return <WithRouteVault>{(vault) => <ResolvedItem vault={vault} {...props} />}</WithRouteVault>
}
