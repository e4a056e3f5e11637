import { getResourceName, getSubnetNetworkId, isSameResourceId } from '@keystow/core/network'
import ipaddr from 'ipaddr.js'
import { FakeHttpError } from '../http/responses'
import type { CloudState } from '../state/cloudState'
import { type FakeEndpoint, type FakeSubnet, type FakeZoneGroup, getNetworkState } from './networkState'
import { storeRecordSet } from './privateDns'
import { requireResource } from './resourceRouting'

/** Azure reserves the first four addresses of a subnet. */
const FIRST_HOST_OFFSET = 4

export interface EndpointBody {
  location: string
  properties: Omit<FakeEndpoint['properties'], 'customDnsConfigs'>
}

function allocateAddress(state: CloudState, subnet: FakeSubnet): string {
  const neighbors = getNetworkState(state)
    .endpoints.list('')
    .filter(({ properties }) => isSameResourceId(properties.subnet.id, subnet.id))
  const { octets } = ipaddr.IPv4.networkAddressFromCIDR(subnet.properties.addressPrefix)
  return [...octets.slice(0, 3), (octets[3] ?? 0) + FIRST_HOST_OFFSET + neighbors.length].join('.')
}

/** Also adds an approved connection to the vault. */
export function storeEndpoint(state: CloudState, id: string, { location, properties }: EndpointBody): FakeEndpoint {
  const { virtualNetworks, subnets, endpoints, connections } = getNetworkState(state)
  const subnet = requireResource(subnets, properties.subnet.id)
  const [serviceConnection] = properties.privateLinkServiceConnections
  const vault = state.vaults.get(
    getResourceName(serviceConnection?.properties.privateLinkServiceId ?? '').toLowerCase()
  )
  if (!serviceConnection || !vault)
    throw new FakeHttpError(400, 'InvalidPrivateLinkServiceId', 'The vault was not found.')
  if (virtualNetworks.get(getSubnetNetworkId(subnet.id))?.location !== location) {
    throw new FakeHttpError(400, 'InvalidResourceReference', 'The endpoint and its network must be in the same region.')
  }
  if (subnet.properties.delegations?.length) {
    throw new FakeHttpError(400, 'PrivateEndpointCreationNotAllowedAsSubnetIsDelegated', 'The subnet is delegated.')
  }

  connections.set({
    id: `${serviceConnection.properties.privateLinkServiceId}/privateEndpointConnections/${serviceConnection.name}`,
    properties: { privateEndpoint: { id }, privateLinkServiceConnectionState: { status: 'Approved' } },
  })
  const dnsConfig = {
    fqdn: `${vault.name}.${state.cloud.vaultHostSuffix}`,
    ipAddresses: [allocateAddress(state, subnet)],
  }
  return endpoints.set({ id, location, properties: { ...properties, customDnsConfigs: [dnsConfig] } })
}

/** Writes the endpoint's A record into each zone of the group. */
export function storeZoneGroup(
  state: CloudState,
  endpoint: FakeEndpoint,
  groupName: string,
  { privateDnsZoneConfigs }: FakeZoneGroup['properties']
): FakeZoneGroup {
  const { zoneGroups, zones } = getNetworkState(state)
  if (zoneGroups.list(endpoint.id).some(({ name }) => name !== groupName)) {
    const code = 'MoreThanOnePrivateDnsZoneGroupPerPrivateEndpointNotAllowed'
    throw new FakeHttpError(400, code, 'The endpoint already has a private DNS zone group.')
  }

  const recordSets = endpoint.properties.customDnsConfigs.map(({ fqdn, ipAddresses }) => ({
    recordSetName: fqdn.split('.')[0] ?? '',
    ipAddresses,
  }))
  for (const { properties } of privateDnsZoneConfigs) {
    const zone = requireResource(zones, properties.privateDnsZoneId)
    for (const { recordSetName, ipAddresses } of recordSets) {
      const aRecords = ipAddresses.map((ipv4Address) => ({ ipv4Address }))
      storeRecordSet(state, zone, 'A', recordSetName, { ttl: 10, metadata: { creator: endpoint.name }, aRecords })
    }
  }
  const configs = privateDnsZoneConfigs.map(({ name, properties }) => ({
    name,
    properties: { ...properties, recordSets },
  }))
  return zoneGroups.set({
    id: `${endpoint.id}/privateDnsZoneGroups/${groupName}`,
    properties: { privateDnsZoneConfigs: configs },
  })
}
