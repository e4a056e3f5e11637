import { hasVaultResource, type KnownVault, type VaultError } from '@keystow/core'
import { Button } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useScope } from '../../stores/useScope'
import { ErrorState } from '../errors/ErrorViews'
import { getVaultHref } from '../navigation/navigation'

interface VaultErrorStateProps {
  vault: KnownVault
  error: VaultError
  /** Defaults to a sync of the vault. */
  onRetry?(): unknown
}

/** Says why a vault's items cannot be read, and offers the fix where the app has one. */
export function VaultErrorState({ vault, error, onRetry }: VaultErrorStateProps): ReactNode {
  const { t } = useLingui()
  const { inventory } = useScope()
  const canAllowAddress = error.kind === 'firewall' && hasVaultResource(vault)
  return (
    <ErrorState error={error} onRetry={onRetry ?? (() => inventory.syncVault(vault.name))}>
      {canAllowAddress && (
        <Button
          label={t`Allow my IP`}
          onPress={() => router.navigate(getVaultHref(vault.name, '/networking/allow-ip'))}
        />
      )}
    </ErrorState>
  )
}
