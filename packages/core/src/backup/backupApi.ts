import { z } from 'zod'
import { itemBodySchema, toVaultItem } from '../api/itemSchemas'
import { getItemPath, type ItemTarget } from '../api/itemsApi'
import type { AzureClient, RequestOptions } from '../http/azureClient'
import { buildVaultRequest } from '../http/requests'
import { ITEM_COLLECTIONS, type ItemKind, type VaultItem } from '../model/item'
import type { VaultAddress } from '../model/vault'

export interface BackupApi {
  /** Returns Azure's blob with every version of the item: base64url, opaque, and encrypted by Azure. */
  backUp(vault: VaultAddress, item: ItemTarget, options?: RequestOptions): Promise<string>
  /** Rejects with `conflict` when the name is in use. Azure never overwrites an item with a restore. */
  restore(vault: VaultAddress, kind: ItemKind, blob: string): Promise<VaultItem>
}

const backupBodySchema = z.object({ value: z.string().min(1) })

export function createBackupApi(client: AzureClient): BackupApi {
  return {
    async backUp(vault, item, options) {
      const request = buildVaultRequest(vault, 'POST', `${getItemPath(item)}/backup`, options)
      return (await client.fetchJson({ ...request, isReadOnly: true }, backupBodySchema)).value
    },

    async restore(vault, kind, blob) {
      const request = buildVaultRequest(vault, 'POST', `/${ITEM_COLLECTIONS[kind]}/restore`, { body: { value: blob } })
      return toVaultItem(vault, kind, await client.fetchJson(request, itemBodySchema))
    },
  }
}
