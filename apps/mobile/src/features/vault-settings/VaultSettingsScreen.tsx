import type { Vault } from '@keystow/core'
import { getVaultError, getVaultLists } from '@keystow/core/inventory'
import { IconButton, InfoRow, ListRow, RowGroup, Section, Spinner } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import CopyIcon from 'lucide-react-native/icons/copy'
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check'
import TagIcon from 'lucide-react-native/icons/tag'
import TrashIcon from 'lucide-react-native/icons/trash-2'
import UserCheckIcon from 'lucide-react-native/icons/user-round-check'
import type { ReactNode } from 'react'
import { ActionNotice, ErrorNotice } from '../../components/errors/ErrorViews'
import { useCopyText } from '../../components/hooks/useCopyText'
import { useRequest } from '../../components/hooks/useRequest'
import { getVaultHref } from '../../components/navigation/navigation'
import { Screen } from '../../components/navigation/Screen'
import { VaultLocationRows, VaultOptionRows } from '../../components/vaults/VaultProperties'
import { useInventory } from '../../stores/useInventory'
import { useIsOffline, useScope } from '../../stores/useScope'
import { useVaultChange } from './useVaultChange'

/** True when the user lacks access to some of the vault's items and is allowed to change that. */
function useCanGrantMissingAccess(vault: Vault): boolean {
  const { api } = useScope()
  const isRefused = useInventory((state) => getVaultError(getVaultLists(state, vault.name))?.kind === 'forbidden')
  const { data } = useRequest(`${vault.id}/${isRefused}`, (signal) => api.vaults.getPermissions(vault, { signal }))
  if (!data?.canGrantAccess) return false
  return vault.permissionModel === 'rbac' ? !data.hasItemRoles : isRefused
}

export function VaultSettingsScreen({ vault }: { vault: Vault }): ReactNode {
  const { t } = useLingui()
  const { api, inventory } = useScope()
  const isOffline = useIsOffline()
  const copyText = useCopyText()
  const canGrantAccess = useCanGrantMissingAccess(vault)
  const refresh = useRequest(vault.id, (signal) => api.vaults.get(vault, { signal }).then(inventory.upsertVault))
  // A slow read must not bring back what the change replaced.
  const change = useVaultChange(vault, () => refresh.setData(undefined))
  const isDisabled = isOffline || change.status.isPending
  const openSubpath = (subpath: string) => (): void => router.navigate(getVaultHref(vault.name, subpath))

  return (
    <Screen
      title={t`Vault settings`}
      subtitle={vault.name}
      accessory={<ActionNotice action={change.status} />}
      onRefresh={refresh.reload}
    >
      {refresh.error && !isOffline && <ErrorNotice tone="warning" error={refresh.error} onRetry={refresh.reload} />}
      <VaultLocationRows vault={vault}>
        <InfoRow
          label={t`URI`}
          isMonospace
          action={
            <IconButton variant="plain" icon={CopyIcon} label={t`Copy URI`} onPress={() => copyText(vault.vaultUri)} />
          }
        >
          {vault.vaultUri}
        </InfoRow>
      </VaultLocationRows>
      <VaultOptionRows vault={vault} />
      <Section title={t`Manage`}>
        <RowGroup>
          {canGrantAccess && (
            <ListRow
              icon={UserCheckIcon}
              title={t`Give me access`}
              isDisabled={isDisabled}
              onPress={openSubpath('/access')}
            />
          )}
          <ListRow icon={TagIcon} title={t`Edit tags`} isDisabled={isDisabled} onPress={openSubpath('/tags')} />
          {!vault.purgeProtection && (
            <ListRow
              icon={ShieldCheckIcon}
              title={t`Turn on purge protection`}
              trailing={change.pendingChange === 'protect' ? <Spinner /> : null}
              isDisabled={isDisabled}
              onPress={change.enablePurgeProtection}
            />
          )}
          <ListRow
            icon={TrashIcon}
            tone="danger"
            title={change.pendingChange === 'delete' ? t`Deleting…` : t`Delete vault`}
            trailing={change.pendingChange === 'delete' ? <Spinner /> : null}
            isDisabled={isDisabled}
            onPress={change.deleteVault}
          />
        </RowGroup>
      </Section>
    </Screen>
  )
}
