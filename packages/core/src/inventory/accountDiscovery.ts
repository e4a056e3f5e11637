import type { StoreApi } from 'zustand/vanilla'
import type { VaultApi } from '../api/vaultApi'
import { toVaultError, type VaultError } from '../http/VaultError'
import { hasVaultResource, type Subscription, type Tenant, type Vault } from '../model/vault'
import type { Clock } from '../platform'
import type { InventoryState, TenantFailure } from './inventoryState'
import { discoverTenant, type ScheduleRequest } from './tenantDiscovery'
import { reuseIfEqual, type VaultRegistry } from './vaultRegistry'

interface AccountDiscoveryOptions {
  api: VaultApi
  scheduleRequest: ScheduleRequest
  store: StoreApi<InventoryState>
  registry: VaultRegistry
  homeTenantId: string
  clock: Clock
  /** Called when vaults may have been added to the store. */
  onVaults(): void
}

/** Keeps the order of the tenants. A delegated subscription is visible from two tenants and is listed once. */
function replaceSubscriptions(
  subscriptions: readonly Subscription[],
  tenantId: string,
  tenantSubscriptions: readonly Subscription[]
): Subscription[] {
  const tenantIds = new Set([...subscriptions.map((subscription) => subscription.tenantId), tenantId])
  const entries = [...tenantIds].flatMap((id) =>
    id === tenantId ? tenantSubscriptions : subscriptions.filter((subscription) => subscription.tenantId === id)
  )
  return [...new Map(entries.map((subscription) => [subscription.id, subscription])).values()]
}

/**
 * Finds the vaults of every tenant and adds them as they arrive. A vault is removed only when its subscription
 * was read without it. Never rejects: a failure becomes `discovery.error` or an entry of `tenantFailures`.
 */
export async function discoverAccount(options: AccountDiscoveryOptions): Promise<void> {
  const { api, scheduleRequest, store, registry, homeTenantId, clock, onVaults } = options
  const knownVaults = [...store.getState().vaults.values()].filter(hasVaultResource)
  const foundNames = new Set<string>()
  /** Of the tenants and subscriptions that could not be read. */
  const failedIds = new Set<string>()
  const errorsByTenant = new Map<string, VaultError>()

  function addVaults(vaults: Vault[]): void {
    for (const { name } of vaults) foundNames.add(name)
    registry.addDiscoveredVaults(vaults)
    onVaults()
  }

  async function readTenant(tenantId: string): Promise<void> {
    const onSubscriptions = (tenantSubscriptions: Subscription[]): void =>
      store.setState(({ subscriptions }) => ({
        subscriptions: reuseIfEqual(subscriptions, replaceSubscriptions(subscriptions, tenantId, tenantSubscriptions)),
      }))
    try {
      const tenantOptions = { api, scheduleRequest, tenantId, knownVaults, onSubscriptions, onVaults: addVaults }
      for (const { subscriptionId, error } of await discoverTenant(tenantOptions)) {
        failedIds.add(subscriptionId)
        errorsByTenant.set(tenantId, error)
      }
    } catch (error) {
      failedIds.add(tenantId)
      errorsByTenant.set(tenantId, toVaultError(error))
    }
  }

  function completeDiscovery(tenants: readonly Tenant[]): void {
    const tenantIds = new Set([homeTenantId, ...tenants.map(({ id }) => id)])
    const subscriptions = store.getState().subscriptions.filter(({ tenantId }) => tenantIds.has(tenantId))
    for (const { id, tenantId } of subscriptions) if (failedIds.has(tenantId)) failedIds.add(id)
    registry.removeUndiscoveredVaults(
      ({ name, tenantId, subscriptionId }) =>
        !foundNames.has(name) && !failedIds.has(tenantId) && !failedIds.has(subscriptionId)
    )

    const tenantFailures = tenants.flatMap((tenant): TenantFailure[] => {
      const error = errorsByTenant.get(tenant.id)
      return error ? [{ tenant, error }] : []
    })
    store.setState((state) => ({
      subscriptions: reuseIfEqual(state.subscriptions, subscriptions),
      tenantFailures,
      discovery: { isSyncing: false, error: null, syncedAt: clock.getTime() },
    }))
  }

  store.setState(({ discovery }) => ({ discovery: { ...discovery, isSyncing: true } }))
  // The home tenant is known, so it does not wait for the list of tenants.
  const homeDiscovery = readTenant(homeTenantId)
  // A failure recurs in the item requests, which report it.
  scheduleRequest(() => api.vaults.prefetchVaultToken(homeTenantId)).catch(() => undefined)
  try {
    const tenants = await scheduleRequest((requestOptions) => api.vaults.listTenants(homeTenantId, requestOptions))
    store.setState((state) => ({ tenants: reuseIfEqual(state.tenants, tenants) }))
    await Promise.all([
      homeDiscovery,
      ...tenants.filter(({ id }) => id !== homeTenantId).map(({ id }) => readTenant(id)),
    ])
    // Without the home tenant's subscriptions, an empty vault list would read as "No vaults".
    if (failedIds.has(homeTenantId) && foundNames.size === 0) throw errorsByTenant.get(homeTenantId)
    completeDiscovery(tenants)
  } catch (error) {
    await homeDiscovery
    store.setState(({ discovery }) => ({ discovery: { ...discovery, isSyncing: false, error: toVaultError(error) } }))
  }
}
