import { type FakeEndpoint, type FakeSubnet, type FakeVirtualNetwork, getNetworkState } from '../network/networkState'
import { storeLink, storeRecordSet, storeZone } from '../network/privateDns'
import { storeEndpoint, storeZoneGroup } from '../network/privateEndpoints'
import { type CloudState, type FakeVault, getVaultId } from '../state/cloudState'
import { createStableGuid, getVault } from './builders'

const VAULT_SERVICE = { service: 'Microsoft.KeyVault' }
const STORAGE_SERVICE = { service: 'Microsoft.Storage' }

const INTERNAL_RECORD_SETS = [
  { type: 'MX', name: '@', mxRecords: [{ preference: 10, exchange: 'mail.internal.example.com' }] },
  { type: 'TXT', name: '@', txtRecords: [{ value: ['v=spf1 mx -all'] }] },
  { type: 'SRV', name: '_ldap._tcp', srvRecords: [{ priority: 0, weight: 5, port: 389, target: 'ldap.example.com' }] },
  { type: 'A', name: 'build-agent-01', aRecords: [{ ipv4Address: '10.0.0.4' }], isAutoRegistered: true },
  { type: 'A', name: 'checkout', aRecords: [{ ipv4Address: '10.10.0.10' }, { ipv4Address: '10.10.0.11' }] },
  { type: 'AAAA', name: 'checkout', aaaaRecords: [{ ipv6Address: 'fd00:10::10' }] },
  { type: 'A', name: 'mail', aRecords: [{ ipv4Address: '10.0.1.25' }] },
  { type: 'CNAME', name: 'pay', cnameRecord: { cname: 'checkout.internal.example.com' } },
]

function getProviderPath({
  subscriptionId,
  resourceGroup,
}: Pick<FakeVault, 'subscriptionId' | 'resourceGroup'>): string {
  return `/subscriptions/${subscriptionId}/resourceGroups/${resourceGroup}/providers/Microsoft.Network`
}

/** The network shares the resource group and region of `vault`. */
function addVirtualNetwork(
  state: CloudState,
  vault: FakeVault,
  name: string,
  addressPrefix: string,
  subnetsByName: Record<string, FakeSubnet['properties']>
): FakeVirtualNetwork {
  const { virtualNetworks, subnets } = getNetworkState(state)
  const id = `${getProviderPath(vault)}/virtualNetworks/${name}`
  for (const [subnetName, properties] of Object.entries(subnetsByName)) {
    subnets.set({ id: `${id}/subnets/${subnetName}`, properties })
  }
  const properties = { addressSpace: { addressPrefixes: [addressPrefix] } }
  return virtualNetworks.set({ id, location: vault.location, properties })
}

function addEndpoint(state: CloudState, vault: FakeVault, name: string, subnetId: string): FakeEndpoint {
  const connection = { name, properties: { privateLinkServiceId: getVaultId(vault), groupIds: ['vault'] } }
  return storeEndpoint(state, `${getProviderPath(vault)}/privateEndpoints/${name}`, {
    location: vault.location,
    properties: { subnet: { id: subnetId }, privateLinkServiceConnections: [connection] },
  })
}

/** Its endpoint has no DNS record or link, which the Networking tab flags. */
function seedPaymentsNetwork(state: CloudState): void {
  const vault = getVault(state, 'kv-payments-prod')
  const network = addVirtualNetwork(state, vault, 'vnet-payments-prod', '10.10.0.0/16', {
    'snet-app': { addressPrefix: '10.10.0.0/24', serviceEndpoints: [VAULT_SERVICE] },
    'snet-endpoints': { addressPrefix: '10.10.1.0/26' },
    'snet-functions': {
      addressPrefix: '10.10.2.0/24',
      delegations: [{ name: 'web', properties: { serviceName: 'Microsoft.Web/serverFarms' } }],
    },
  })
  addEndpoint(state, vault, 'pep-checkout-prod', `${network.id}/subnets/snet-endpoints`)
}

/** A subnet rule, a working endpoint, and a request from a subscription that the user cannot read. */
function seedDataNetwork(state: CloudState, vaultZoneId: string): void {
  const vault = getVault(state, 'kv-data-prod')
  const network = addVirtualNetwork(state, vault, 'vnet-data-prod', '10.20.0.0/16', {
    'snet-etl': { addressPrefix: '10.20.0.0/24', serviceEndpoints: [VAULT_SERVICE, STORAGE_SERVICE] },
    'snet-warehouse': {
      addressPrefix: '10.20.1.0/24',
      serviceEndpoints: [STORAGE_SERVICE],
      networkSecurityGroup: { id: `${getProviderPath(vault)}/networkSecurityGroups/nsg-warehouse` },
    },
    'snet-private-link': { addressPrefix: '10.20.2.0/27' },
  })
  // Azure returns the ids of subnet rules in lower case.
  vault.properties.networkAcls?.virtualNetworkRules.push({ id: `${network.id}/subnets/snet-etl`.toLowerCase() })

  const zone = storeZone(state, vaultZoneId)
  const endpoint = addEndpoint(state, vault, 'pep-warehouse-prod', `${network.id}/subnets/snet-private-link`)
  storeLink(state, zone, network.name, { virtualNetwork: { id: network.id }, registrationEnabled: false })
  storeZoneGroup(state, endpoint, 'default', {
    privateDnsZoneConfigs: [{ name: 'vault', properties: { privateDnsZoneId: zone.id } }],
  })

  const analyticsPath = getProviderPath({ subscriptionId: createStableGuid(2, 9000), resourceGroup: 'rg-analytics' })
  getNetworkState(state).connections.set({
    id: `${getVaultId(vault)}/privateEndpointConnections/pep-analytics-prod`,
    properties: {
      privateEndpoint: { id: `${analyticsPath}/privateEndpoints/pep-analytics-prod` },
      privateLinkServiceConnectionState: {
        status: 'Pending',
        description: 'Nightly reports need the warehouse connection.',
      },
    },
  })
}

function seedHubNetwork(state: CloudState, vault: FakeVault): void {
  const network = addVirtualNetwork(state, vault, 'vnet-hub-shared', '10.0.0.0/22', {
    'snet-build-agents': { addressPrefix: '10.0.0.0/25', serviceEndpoints: [VAULT_SERVICE] },
    'snet-operations': { addressPrefix: '10.0.1.0/26' },
  })
  const zone = storeZone(state, `${getProviderPath(vault)}/privateDnsZones/internal.example.com`)
  storeLink(state, zone, network.name, { virtualNetwork: { id: network.id }, registrationEnabled: true })
  for (const { type, name, ...properties } of INTERNAL_RECORD_SETS) {
    storeRecordSet(state, zone, type, name, { ttl: 3600, ...properties })
  }
}

export function seedSampleNetworks(state: CloudState): void {
  const sharedVault = getVault(state, 'kv-platform-shared')
  seedPaymentsNetwork(state)
  seedDataNetwork(state, `${getProviderPath(sharedVault)}/privateDnsZones/${state.cloud.privateDnsZoneName}`)
  addVirtualNetwork(state, getVault(state, 'kv-payments-dev'), 'vnet-payments-dev', '10.110.0.0/20', {
    'snet-test': { addressPrefix: '10.110.0.0/24' },
  })
  seedHubNetwork(state, sharedVault)
}
