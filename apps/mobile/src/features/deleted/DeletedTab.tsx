import { hasVaultResource, ITEM_KINDS, type ItemKind, type KnownVault } from '@keystow/core'
import { listDeletedItems, listDeletedVaults } from '@keystow/core/vaults'
import { StateView } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import TrashIcon from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'
import { LoadingState } from '../../components/errors/ErrorViews'
import { getKindPluralLabel } from '../../components/format/labels'
import { VaultErrorState } from '../../components/vaults/VaultErrorState'
import { useItemList } from '../../stores/useInventory'
import { useScope } from '../../stores/useScope'
import { DeletedList, type ListFailure } from './components/DeletedList'
import { useDeletedRows } from './useDeletedRows'

function getFailureTitle(kind: ItemKind): string {
  return {
    secret: t`Deleted secrets couldn't be read`,
    key: t`Deleted keys couldn't be read`,
    certificate: t`Deleted certificates couldn't be read`,
  }[kind]
}

/** The vault's deleted items, and the deleted vaults of its subscription. */
export function DeletedTab({ vault }: { vault: KnownVault }): ReactNode {
  const { api } = useScope()
  const syncErrorKind = useItemList(vault.name, 'secret').error?.kind
  // The items load again when the user gains access, passes the firewall or turns on purge protection.
  const itemsKey = [vault.name, syncErrorKind, hasVaultResource(vault) && vault.purgeProtection].join('/')
  const subscriptions = hasVaultResource(vault) ? [{ id: vault.subscriptionId, tenantId: vault.tenantId }] : []
  const items = useDeletedRows(itemsKey, (signal) => listDeletedItems(api, vault, signal), vault.name)
  const vaults = useDeletedRows(vault.name, (signal) => listDeletedVaults(api, subscriptions, signal))
  const { data, error } = items.request
  const refreshLists = (): Promise<unknown> => Promise.all([items.request.reload(), vaults.request.reload()])

  if (!data) {
    const fallback = error ? (
      <VaultErrorState vault={vault} error={error} onRetry={refreshLists} />
    ) : (
      <LoadingState rowCount={3} />
    )
    return <DeletedList groups={[]} failures={[]} emptyState={fallback} onRefresh={refreshLists} />
  }

  const failures: ListFailure[] = data.failures.map((failure) => ({
    title: getFailureTitle(failure.source),
    error: failure.error,
  }))
  if (error) failures.push({ title: t`This list may be out of date`, error })
  else if (vaults.request.error)
    failures.push({ title: t`Deleted vaults couldn't be read`, error: vaults.request.error })

  const itemGroups = ITEM_KINDS.map((kind) => ({
    key: kind,
    title: getKindPluralLabel(kind),
    rows: items.rows.filter(({ entry }) => entry.kind === kind),
  }))
  return (
    <DeletedList
      groups={[...itemGroups, { key: 'vault', title: t`Vaults in this subscription`, rows: vaults.rows }]}
      failures={failures}
      emptyState={
        <StateView
          icon={TrashIcon}
          title={t`No deleted items`}
          message={t`What you delete stays here, ready to recover, until it is purged.`}
        />
      }
      onRefresh={refreshLists}
    />
  )
}
