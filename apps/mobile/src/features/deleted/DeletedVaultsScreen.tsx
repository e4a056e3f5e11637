import { listDeletedVaults } from '@keystow/core/vaults'
import { StateView } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import TrashIcon from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'
import { ErrorState, LoadingState, RequestFallback } from '../../components/errors/ErrorViews'
import { Screen } from '../../components/navigation/Screen'
import { useInventory } from '../../stores/useInventory'
import { useScope } from '../../stores/useScope'
import { DeletedList, type ListFailure } from './components/DeletedList'
import { useDeletedRows } from './useDeletedRows'

export function DeletedVaultsScreen(): ReactNode {
  const { api, inventory } = useScope()
  const subscriptions = useInventory((state) => state.subscriptions)
  const discovery = useInventory((state) => state.discovery)
  const key = subscriptions
    .map(({ id }) => id)
    .sort()
    .join()
  const { request, rows } = useDeletedRows(key, (signal) => listDeletedVaults(api, subscriptions, signal))

  function getFailures(): ListFailure[] {
    if (!request.data) return []
    if (request.error) return [{ title: t`This list may be out of date`, error: request.error }]
    const { failures } = request.data
    if (!failures[0]) return []
    const { name } = failures[0].source
    const title = plural(failures.length, {
      one: `${name} couldn't be read`,
      other: "# subscriptions couldn't be read",
    })
    return [{ title, error: failures[0].error }]
  }

  function renderEmptyState(): ReactNode {
    if (subscriptions.length === 0 && discovery.error)
      return <ErrorState error={discovery.error} onRetry={inventory.syncAll} />
    if (subscriptions.length === 0 && discovery.syncedAt === null) return <LoadingState rowCount={2} />
    if (!request.data) return <RequestFallback request={request} rowCount={2} />
    return (
      <StateView
        icon={TrashIcon}
        title={t`No deleted vaults`}
        message={t`A deleted vault stays here, ready to recover, until it is purged.`}
      />
    )
  }

  const groups = subscriptions.map(({ id, name }) => ({
    key: id,
    title: name,
    rows: rows.filter(({ entry }) => entry.kind === 'vault' && entry.subscriptionId === id),
  }))
  return (
    <Screen
      title={t`Deleted vaults`}
      subtitle={t`A recovered vault doesn't regain its role assignments.`}
      isScrollable={false}
    >
      <DeletedList
        groups={groups}
        failures={getFailures()}
        emptyState={renderEmptyState()}
        onRefresh={request.reload}
      />
    </Screen>
  )
}
