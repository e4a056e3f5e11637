import PQueue from 'p-queue'
import type { VaultApi } from '../../api/vaultApi'
import type { InventoryState } from '../../inventory'
import { isDiscoveryIncomplete } from '../engine/runQuery'
import type { NetworkListing } from './findSubnetFacts'

const CONCURRENT_REQUEST_COUNT = 6

/** Never rejects: a subscription that cannot be listed makes the listing incomplete. */
export async function listNetworks(
  api: VaultApi,
  inventory: InventoryState,
  signal: AbortSignal
): Promise<NetworkListing> {
  const queue = new PQueue({ concurrency: CONCURRENT_REQUEST_COUNT })
  const lists = await queue.addAll(
    inventory.subscriptions.map(
      (subscription) => () => api.network.listVirtualNetworks(subscription, { signal }).catch(() => null)
    )
  )
  return {
    networks: lists.flatMap((list) => list ?? []),
    isComplete: !isDiscoveryIncomplete(inventory) && !lists.includes(null),
  }
}
