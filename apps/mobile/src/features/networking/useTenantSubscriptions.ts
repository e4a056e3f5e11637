import type { Subscription, Vault } from '@keystow/core'
import { useInventory } from '../../stores/useInventory'

interface TenantSubscriptions {
  subscriptions: Subscription[]
  /** A request key that changes with the list. */
  subscriptionsKey: string
  getSubscriptionName(subscriptionId: string): string | undefined
}

/** The subscriptions whose networks and zones can serve `vault`. */
export function useTenantSubscriptions({ tenantId }: Vault): TenantSubscriptions {
  const subscriptions = useInventory((state) => state.subscriptions).filter((entry) => entry.tenantId === tenantId)
  const subscriptionIds = subscriptions.map(({ id }) => id)
  return {
    subscriptions,
    subscriptionsKey: subscriptionIds.sort().join(),
    getSubscriptionName: (subscriptionId) => subscriptions.find(({ id }) => id === subscriptionId)?.name,
  }
}
