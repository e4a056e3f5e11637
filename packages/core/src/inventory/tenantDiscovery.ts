import type { VaultApi } from '../api/vaultApi'
import type { RequestOptions } from '../http/azureClient'
import { toVaultError, type VaultError } from '../http/VaultError'
import type { Subscription, Vault } from '../model/vault'

/** Runs `request` in a slot of the request scheduler. */
export type ScheduleRequest = <Result>(request: (options: RequestOptions) => Promise<Result>) => Promise<Result>

interface TenantDiscoveryOptions {
  api: VaultApi
  scheduleRequest: ScheduleRequest
  tenantId: string
  knownVaults: readonly Vault[]
  onSubscriptions(subscriptions: Subscription[]): void
  /** Called for each source as it answers, so that a slow subscription delays no other. */
  onVaults(vaults: Vault[]): void
}

export interface SubscriptionFailure {
  subscriptionId: string
  error: VaultError
}

/**
 * Finds a tenant's vaults with Resource Graph. A subscription is listed directly when the query fails, or when it
 * omits one of `knownVaults`, which may be lag and not a deletion. Rejects when the subscriptions cannot be listed.
 */
export async function discoverTenant(options: TenantDiscoveryOptions): Promise<SubscriptionFailure[]> {
  const { api, scheduleRequest, tenantId, knownVaults, onSubscriptions, onVaults } = options
  const query = scheduleRequest((requestOptions) => api.vaults.listInTenant(tenantId, requestOptions)).catch(() => null)
  const subscriptions = await scheduleRequest((requestOptions) =>
    api.vaults.listSubscriptions(tenantId, requestOptions)
  )
  onSubscriptions(subscriptions)

  const queriedVaults = await query
  if (queriedVaults) onVaults(queriedVaults)
  const queriedNames = new Set(queriedVaults?.map(({ name }) => name))
  const incompleteIds = new Set(
    knownVaults.filter(({ name }) => !queriedNames.has(name)).map(({ subscriptionId }) => subscriptionId)
  )

  const failures: SubscriptionFailure[] = []
  async function listSubscription(subscription: Subscription): Promise<void> {
    try {
      onVaults(await scheduleRequest((requestOptions) => api.vaults.listInSubscription(subscription, requestOptions)))
    } catch (error) {
      failures.push({ subscriptionId: subscription.id, error: toVaultError(error) })
    }
  }
  await Promise.all(subscriptions.filter(({ id }) => !queriedVaults || incompleteIds.has(id)).map(listSubscription))
  return failures
}
