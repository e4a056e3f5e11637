import { createFakeCloud, createFakeVaultApi, seedLargeEstate } from '@keystow/fake-cloud'
import { createInventory, getVaultLists } from '../src/inventory'
import { systemClock } from '../src/platform'
import { createMemoryStorage } from '../src/storage/keyValueStorage'

export const LATENCY_MS = 80
// The names that `seedLargeEstate` gives to its first three vaults.
export const ORDERS = 'kv-orders-000'
export const BILLING = 'kv-billing-001'
export const SEARCH = 'kv-search-002'

export const isVaultRequest = ({ url }) => url.hostname.endsWith('.vault.azure.net')
export const isGraphRequest = ({ url }) => url.pathname.includes('ResourceGraph')
export const matchVault = (vaultName) => (request) => request.url.hostname.startsWith(`${vaultName}.`)
export const matchLaterPage = (request) => request.url.searchParams.has('$skiptoken')

/** A fake cloud with one vault per entry of `secretCounts`, and an inventory on it. Needs fake timers. */
export function createEstate(secretCounts, { storage = createMemoryStorage(), subscriptionCount = 2 } = {}) {
  const cloud = createFakeCloud({ crypto, latencyMs: LATENCY_MS, transitionMs: 0 })
  const user = seedLargeEstate(cloud.state, { subscriptionCount, secretCounts })
  const network = { isOffline: false, inFlightCount: 0, maxInFlightCount: 0, rewriteResponse: null }

  async function fetch(url, init) {
    network.inFlightCount += 1
    network.maxInFlightCount = Math.max(network.maxInFlightCount, network.inFlightCount)
    try {
      const response = await cloud.fetch(url, init)
      return (await network.rewriteResponse?.(new URL(url), response)) ?? response
    } finally {
      network.inFlightCount -= 1
    }
  }

  /** Returns a new inventory on the same storage, as a later launch would create. */
  function launchInventory() {
    const api = createFakeVaultApi({ state: cloud.state, fetch }, user)
    const isOffline = () => network.isOffline
    const inventory = createInventory({ api, homeTenantId: user.homeTenantId, clock: systemClock, storage, isOffline })
    const getState = inventory.store.getState
    return {
      inventory,
      getState,
      getVaultNames: () => [...getState().vaults.keys()].sort(),
      getSecrets: (vaultName) => getVaultLists(getState(), vaultName).secret,
    }
  }

  return { cloud, user, network, storage, requests: cloud.recordRequests(), launchInventory, ...launchInventory() }
}
