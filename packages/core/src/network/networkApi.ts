import type { AzureClient } from '../http/azureClient'
import { createVirtualNetworksApi, type VirtualNetworksApi } from './virtualNetworksApi'

export type NetworkApi = VirtualNetworksApi

export function createNetworkApi(client: AzureClient): NetworkApi {
  return createVirtualNetworksApi(client)
}
