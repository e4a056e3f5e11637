import type { AzureClient } from '../http/azureClient'

export type VaultManagementApi = object

export function createVaultManagementApi(_client: AzureClient): VaultManagementApi {
  return {}
}
