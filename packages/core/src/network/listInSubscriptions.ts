import PQueue from 'p-queue'
import { isVaultError } from '../http/VaultError'
import type { Subscription } from '../model/vault'

const MAX_CONCURRENT_LISTS = 6

export interface SubscriptionListing<Entry> {
  entries: Entry[]
  /** Subscriptions in which the user's role does not allow the list. */
  forbiddenSubscriptions: Subscription[]
}

/** Any failure other than a 403 rejects, so that an incomplete list is never taken for the whole. */
export async function listInSubscriptions<Entry>(
  subscriptions: readonly Subscription[],
  listEntries: (subscription: Subscription) => Promise<Entry[]>
): Promise<SubscriptionListing<Entry>> {
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_LISTS })
  const forbiddenSubscriptions: Subscription[] = []

  async function listIfAllowed(subscription: Subscription): Promise<Entry[]> {
    try {
      return await listEntries(subscription)
    } catch (error) {
      if (!isVaultError(error, 'forbidden')) {
        queue.clear()
        throw error
      }
      forbiddenSubscriptions.push(subscription)
      return []
    }
  }

  const lists = await queue.addAll(subscriptions.map((subscription) => () => listIfAllowed(subscription)))
  return { entries: lists.flat(), forbiddenSubscriptions }
}
