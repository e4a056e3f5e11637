import { encodePath } from '../http/requests'
import { getResourceIdSegment } from '../model/vault'

/** An Azure Resource Manager id, with the tenant whose token the resource accepts. */
export interface ResourceReference {
  id: string
  tenantId: string
}

export interface ResourceGroupAddress {
  tenantId: string
  subscriptionId: string
  resourceGroup: string
}

/** Azure changes the letter case of ids between responses. */
export function isSameResourceId(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase()
}

export function getResourceName(resourceId: string): string {
  return resourceId.slice(resourceId.lastIndexOf('/') + 1)
}

/** Returns the id of the virtual network that holds `subnetId`. */
export function getSubnetNetworkId(subnetId: string): string {
  return subnetId.replace(/\/subnets\/[^/]+$/i, '')
}

/** `subpath` starts with `/` and is percent-encoded. */
export function getChildReference({ id, tenantId }: ResourceReference, subpath: string): ResourceReference {
  return { id: id + subpath, tenantId }
}

export function getNetworkResourceReference(
  { tenantId, subscriptionId, resourceGroup }: ResourceGroupAddress,
  collection: 'privateEndpoints' | 'privateDnsZones',
  name: string
): ResourceReference {
  const groupId = encodePath`/subscriptions/${subscriptionId}/resourceGroups/${resourceGroup}`
  return { id: groupId + encodePath`/providers/Microsoft.Network/${collection}/${name}`, tenantId }
}

export function getResourceGroupAddress({ id, tenantId }: ResourceReference): ResourceGroupAddress {
  return {
    tenantId,
    subscriptionId: getResourceIdSegment(id, 'subscriptions'),
    resourceGroup: getResourceIdSegment(id, 'resourceGroups'),
  }
}
