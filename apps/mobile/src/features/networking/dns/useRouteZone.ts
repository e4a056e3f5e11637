import type { Vault } from '@keystow/core'
import { getNetworkResourceReference, type ResourceReference } from '@keystow/core/network'
import { useLocalSearchParams } from 'expo-router'

export interface ZoneReference extends ResourceReference {
  name: string
}

/** Returns the zone that `getZoneHref` put into the route. */
export function useRouteZone({ tenantId }: Vault): ZoneReference {
  const {
    subscription = '',
    group = '',
    zone = '',
  } = useLocalSearchParams<Partial<Record<'subscription' | 'group' | 'zone', string>>>()
  const groupAddress = { tenantId, subscriptionId: subscription, resourceGroup: group }
  return { ...getNetworkResourceReference(groupAddress, 'privateDnsZones', zone), name: zone }
}
