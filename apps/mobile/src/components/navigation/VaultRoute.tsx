import { hasVaultResource, type KnownVault, type Vault } from '@keystow/core'
import { Button, StateView } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router, useLocalSearchParams } from 'expo-router'
import LockIcon from 'lucide-react-native/icons/lock'
import SearchXIcon from 'lucide-react-native/icons/search-x'
import { type ComponentType, type ReactNode, useState } from 'react'
import { useInventory } from '../../stores/useInventory'
import { useScope } from '../../stores/useScope'
import { ErrorState, LoadingState } from '../errors/ErrorViews'
import { Screen } from './Screen'

/** Keeps the last defined value, so that a screen and its draft stay when a sync or a deletion removes their subject. */
export function useLastDefined<Value>(key: string, value: Value | undefined): Value | undefined {
  const [last, setLast] = useState({ key, value })
  if (value !== undefined && (value !== last.value || key !== last.key)) setLast({ key, value })
  return value ?? (last.key === key ? last.value : undefined)
}

function MissingVault({ vaultName }: { vaultName: string }): ReactNode {
  const { t } = useLingui()
  const { inventory, account } = useScope()
  const { username } = account
  const { isSyncing, syncedAt, error } = useInventory((state) => state.discovery)

  if (error && !isSyncing) return <ErrorState error={error} onRetry={inventory.syncAll} />
  if (isSyncing || syncedAt === null) return <LoadingState />
  return (
    <StateView
      icon={SearchXIcon}
      title={t`Vault not found`}
      message={t`${username} has no vault named ${vaultName}. It may be deleted or belong to another account.`}
    >
      <Button label={t`Show all vaults`} onPress={() => router.dismissTo('/')} />
    </StateView>
  )
}

/** Resolves the route's `vault` parameter in the active account. */
export function WithRouteVault({ children }: { children(vault: KnownVault): ReactNode }): ReactNode {
  const vaultName = useLocalSearchParams<{ vault: string }>().vault.toLowerCase()
  const vault = useLastDefined(
    vaultName,
    useInventory((state) => state.vaults.get(vaultName))
  )
  if (vault) return children(vault)
  return (
    <Screen title={vaultName}>
      <MissingVault vaultName={vaultName} />
    </Screen>
  )
}

export function VaultRoute({ screen: VaultScreen }: { screen: ComponentType<{ vault: KnownVault }> }): ReactNode {
  return <WithRouteVault>{(vault) => <VaultScreen key={vault.name} vault={vault} />}</WithRouteVault>
}

export function NoResourceAccessState(): ReactNode {
  const { t } = useLingui()
  return (
    <StateView
      icon={LockIcon}
      tone="warning"
      title={t`You can't see this vault's settings`}
      message={t`You opened it by its address. Ask an owner for the Reader role on its subscription.`}
    />
  )
}

/** For a screen that needs the vault's Azure resource and not only its address. */
export function VaultResourceRoute({ screen: VaultScreen }: { screen: ComponentType<{ vault: Vault }> }): ReactNode {
  return (
    <WithRouteVault>
      {(vault) =>
        hasVaultResource(vault) ? (
          <VaultScreen key={vault.name} vault={vault} />
        ) : (
          <Screen title={vault.name}>
            <NoResourceAccessState />
          </Screen>
        )
      }
    </WithRouteVault>
  )
}
