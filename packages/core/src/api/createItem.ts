import { VaultError } from '../http/VaultError'
import type { VaultAddress } from '../model/vault'
import type { ItemTarget } from './itemsApi'
import type { VaultApi } from './vaultApi'

/**
 * Rejects with `alreadyExists` when a live item has the name, or with `managed` when that item belongs to a certificate.
 * Call it before creating an item: Azure adds a version to an existing name without notice.
 */
export async function assertNameIsUnused(api: VaultApi, vault: VaultAddress, item: ItemTarget): Promise<void> {
  const existingVersion = await api.items.findAnyVersion(vault, item)
  if (existingVersion) throw new VaultError(existingVersion.managed ? 'managed' : 'alreadyExists')
}
