import { hasVaultResource, type KnownVault, type Vault, type VaultError } from '@keystow/core'
import { Button, Text } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useScope } from '../../stores/useScope'
import { ErrorState } from '../errors/ErrorViews'
import type { ErrorProps } from '../errors/useErrorRecovery'
import { useRequest } from '../hooks/useRequest'
import { WriteButton } from '../navigation/FormScreen'
import { getVaultHref } from '../navigation/navigation'

interface VaultErrorStateProps {
  vault: KnownVault
  error: VaultError
  /** Defaults to a sync of the vault. */
  onRetry?(): unknown
}

function MissingRoleState({ vault, ...errorProps }: ErrorProps & { vault: Vault }): ReactNode {
  const { t } = useLingui()
  const { api } = useScope()
  const permissions = useRequest(vault.id, (signal) => api.vaults.getPermissions(vault, { signal })).data
  if (!permissions) return <ErrorState {...errorProps} />

  const advice =
    vault.permissionModel === 'rbac'
      ? t`The Key Vault Administrator role allows everything in this vault.`
      : t`This vault uses access policies, so you need one of those and not a role.`
  return (
    <ErrorState {...errorProps}>
      {permissions.canGrantAccess ? (
        <WriteButton label={t`Give me access`} onPress={() => router.navigate(getVaultHref(vault.name, '/access'))} />
      ) : (
        <Text variant="caption" align="center">
          {advice}
        </Text>
      )}
    </ErrorState>
  )
}

/** Says why a vault's items cannot be read, and offers the fix where the app has one. */
export function VaultErrorState({ vault, error, onRetry }: VaultErrorStateProps): ReactNode {
  const { t } = useLingui()
  const { inventory } = useScope()
  const errorProps = { error, onRetry: onRetry ?? (() => inventory.syncVault(vault.name)) }
  if (!hasVaultResource(vault)) return <ErrorState {...errorProps} />
  if (error.kind === 'forbidden') return <MissingRoleState vault={vault} {...errorProps} />
  return (
    <ErrorState {...errorProps}>
      {error.kind === 'firewall' && (
        <Button
          label={t`Allow my IP`}
          onPress={() => router.navigate(getVaultHref(vault.name, '/networking/allow-ip'))}
        />
      )}
    </ErrorState>
  )
}
