import { hasVaultResource, type KnownVault, type Vault, type VaultError } from '@keystow/core'
import { Button, StateView } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useScope } from '../../stores/useScope'
import { ErrorState } from '../errors/ErrorViews'
import { type ErrorProps, useErrorRecovery } from '../errors/useErrorRecovery'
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
  const { action, ...description } = useErrorRecovery(errorProps)
  const canGrantAccess = permissions?.canGrantAccess ?? false
  const advice =
    vault.permissionModel === 'rbac'
      ? t`Ask an owner of the vault for a role such as Key Vault Administrator.`
      : t`Ask an owner of the vault for an access policy.`

  return (
    <StateView
      tone="warning"
      {...description}
      message={canGrantAccess ? t`You may give yourself access to this vault.` : advice}
    >
      {canGrantAccess && (
        <WriteButton label={t`Give me access`} onPress={() => router.navigate(getVaultHref(vault.name, '/access'))} />
      )}
      {action && <Button variant={canGrantAccess ? 'secondary' : 'primary'} {...action} />}
    </StateView>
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
