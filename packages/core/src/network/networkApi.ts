import type { AzureClient } from '../http/azureClient'

export type NetworkApi = object

export function createNetworkApi(_client: AzureClient): NetworkApi {
  return {}
}
