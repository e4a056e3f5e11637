import PQueue from 'p-queue'
import type { VaultApi } from '../../api/vaultApi'
import type { InventoryState } from '../../inventory'
import type { NetworkListing } from './findSubnetFacts'

const CONCURRENT_REQUEST_COUNT = 6

/** Never rejects: a subscription that cannot be listed makes the listing incomplete. */
export async function listNetworks(
  api: VaultApi,
  { subscriptions, tenantFailures, discovery }: InventoryState,
  signal: AbortSignal
): Promise<NetworkListing> {
  const queue = new PQueue({ concurrency: CONCURRENT_REQUEST_COUNT })
  const lists = await queue.addAll(
    subscriptions.map(
      (subscription) => () => api.network.listVirtualNetworks(subscription, { signal }).catch(() => null)
    )
  )
  return {
    networks: lists.flatMap((list) => list ?? []),
    isComplete: discovery.syncedAt !== null && tenantFailures.length === 0 && !lists.includes(null),
  }
}
