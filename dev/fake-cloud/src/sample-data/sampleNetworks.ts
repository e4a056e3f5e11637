import { type FakeSubnet, type FakeVirtualNetwork, getNetworkState } from '../network/networkState'
import type { CloudState, FakeVault } from '../state/cloudState'
import { getVault } from './builders'

const VAULT_SERVICE = { service: 'Microsoft.KeyVault' }
const STORAGE_SERVICE = { service: 'Microsoft.Storage' }

function getProviderPath({ subscriptionId, resourceGroup }: FakeVault): string {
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
  const id = `${getProviderPath(vault)}/virtualNetworks/${name}`
  const etag = state.crypto.randomUUID()
  const subnets = Object.entries(subnetsByName).map(([subnetName, properties]) => ({
    id: `${id}/subnets/${subnetName}`,
    name: subnetName,
    etag,
    properties,
  }))
  const properties = { addressSpace: { addressPrefixes: [addressPrefix] }, subnets }
  const network = { id, name, etag, location: vault.location, properties }
  getNetworkState(state).virtualNetworks.set(id.toLowerCase(), network)
  return network
}

export function seedSampleNetworks(state: CloudState): void {
  const dataVault = getVault(state, 'kv-data-prod')
  addVirtualNetwork(state, getVault(state, 'kv-payments-prod'), 'vnet-payments-prod', '10.10.0.0/16', {
    'snet-app': { addressPrefix: '10.10.0.0/24', serviceEndpoints: [VAULT_SERVICE] },
    'snet-endpoints': { addressPrefix: '10.10.1.0/26' },
    'snet-functions': {
      addressPrefix: '10.10.2.0/24',
      delegations: [{ name: 'web', properties: { serviceName: 'Microsoft.Web/serverFarms' } }],
    },
  })
  addVirtualNetwork(state, dataVault, 'vnet-data-prod', '10.20.0.0/16', {
    'snet-etl': { addressPrefix: '10.20.0.0/24', serviceEndpoints: [VAULT_SERVICE, STORAGE_SERVICE] },
    'snet-warehouse': {
      addressPrefix: '10.20.1.0/24',
      serviceEndpoints: [STORAGE_SERVICE],
      networkSecurityGroup: { id: `${getProviderPath(dataVault)}/networkSecurityGroups/nsg-warehouse` },
    },
    'snet-private-link': { addressPrefix: '10.20.2.0/27' },
  })
  addVirtualNetwork(state, getVault(state, 'kv-payments-dev'), 'vnet-payments-dev', '10.110.0.0/20', {
    'snet-test': { addressPrefix: '10.110.0.0/24' },
  })
  addVirtualNetwork(state, getVault(state, 'kv-platform-shared'), 'vnet-hub-shared', '10.0.0.0/22', {
    'snet-build-agents': { addressPrefix: '10.0.0.0/25', serviceEndpoints: [VAULT_SERVICE] },
    'snet-operations': { addressPrefix: '10.0.1.0/26' },
  })
}
