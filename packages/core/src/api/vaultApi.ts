import { type BackupApi, createBackupApi } from '../backup/backupApi'
import { type CertificatesApi, createCertificatesApi } from '../certificates/certificatesApi'
import { createDnsApi, type DnsApi } from '../dns/dnsApi'
import type { AzureClient } from '../http/azureClient'
import { createKeysApi, type KeysApi } from '../keys/keysApi'
import { createNetworkApi, type NetworkApi } from '../network/networkApi'
import { createSecretsApi, type SecretsApi } from '../secrets/secretsApi'
import { createVaultManagementApi, type VaultManagementApi } from '../vaults/vaultManagementApi'
import { createDiscoveryApi, type DiscoveryApi } from './discoveryApi'
import { createItemsApi, type ItemsApi } from './itemsApi'

/** Every call that the app makes to Azure. Each method rejects with a `VaultError`. */
export interface VaultApi {
  vaults: DiscoveryApi & VaultManagementApi
  items: ItemsApi & BackupApi
  secrets: SecretsApi
  keys: KeysApi
  certificates: CertificatesApi
  network: NetworkApi
  dns: DnsApi
}

export function createVaultApi(client: AzureClient): VaultApi {
  return {
    vaults: { ...createDiscoveryApi(client), ...createVaultManagementApi(client) },
    items: { ...createItemsApi(client), ...createBackupApi(client) },
    secrets: createSecretsApi(client),
    keys: createKeysApi(client),
    certificates: createCertificatesApi(client),
    network: createNetworkApi(client),
    dns: createDnsApi(client),
  }
}
