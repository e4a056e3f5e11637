import type { AzureClient } from '../http/azureClient'

export type KeysApi = object

export function createKeysApi(_client: AzureClient): KeysApi {
  return {}
}
