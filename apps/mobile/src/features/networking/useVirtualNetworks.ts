import { getResourceIdSegment, type Vault } from '@keystow/core'
import { listInSubscriptions, type Subnet, type VirtualNetwork } from '@keystow/core/network'
import { joinDetails } from '../../components/format/labels'
import { type Request, useRequest } from '../../components/hooks/useRequest'
import { useScope } from '../../stores/useScope'
import { useTenantSubscriptions } from './useTenantSubscriptions'

export interface LabeledNetwork extends VirtualNetwork {
  /** The name, with the subscription and resource group when another network has that name too. */
  label: string
}

export interface LabeledSubnet extends Subnet {
  /** Starts with the subnet's own name, because a long label is truncated at its end. */
  label: string
  network: LabeledNetwork
}

export interface VirtualNetworks {
  networks: LabeledNetwork[]
  subnets: LabeledSubnet[]
}

/** The networks that the user can read in the tenant of `vault`. */
export function useVirtualNetworks(vault: Vault): Request<VirtualNetworks> {
  const { api } = useScope()
  const { subscriptions, subscriptionsKey, getSubscriptionName } = useTenantSubscriptions(vault)

  function labelNetworks(networks: readonly VirtualNetwork[]): LabeledNetwork[] {
    const countsByName = new Map<string, number>()
    for (const { name } of networks) countsByName.set(name, (countsByName.get(name) ?? 0) + 1)
    return networks.map((network) => {
      const { id, name } = network
      if (countsByName.get(name) === 1) return { ...network, label: name }
      const subscriptionName = getSubscriptionName(getResourceIdSegment(id, 'subscriptions'))
      return { ...network, label: joinDetails(name, getResourceIdSegment(id, 'resourceGroups'), subscriptionName) }
    })
  }

  return useRequest(subscriptionsKey, async (signal) => {
    const { entries } = await listInSubscriptions(subscriptions, (subscription) =>
      api.network.listVirtualNetworks(subscription, { signal })
    )
    const networks = labelNetworks(entries)
    const subnets = networks.flatMap((network) =>
      network.subnets.map((subnet) => ({ ...subnet, network, label: joinDetails(subnet.name, network.label) }))
    )
    return { networks, subnets }
  })
}
