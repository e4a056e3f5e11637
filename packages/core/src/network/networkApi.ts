import type { AzureClient } from '../http/azureClient'
import { type ConnectionsApi, createConnectionsApi } from './connectionsApi'
import { createEndpointsApi, type EndpointsApi } from './endpointsApi'
import { createFirewallApi, type FirewallApi } from './firewallApi'
import { createVirtualNetworksApi, type VirtualNetworksApi } from './virtualNetworksApi'

export type NetworkApi = FirewallApi & VirtualNetworksApi & ConnectionsApi & EndpointsApi

export function createNetworkApi(client: AzureClient): NetworkApi {
  return {
    ...createFirewallApi(client),
    ...createVirtualNetworksApi(client),
    ...createConnectionsApi(client),
    ...createEndpointsApi(client),
  }
}
