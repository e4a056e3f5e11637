import type { VaultApi } from '../api/vaultApi'
import { collectPages } from '../http/paging'
import { isVaultError } from '../http/VaultError'
import type { ItemVersion } from '../model/item'
import type { VaultAddress } from '../model/vault'

export interface CurrentSecret {
  metadata: ItemVersion
  /** Null when the version is disabled or the user's role cannot read values. */
  value: string | null
}

/** Call it only after user authentication. */
export async function readCurrentSecret(api: VaultApi, vault: VaultAddress, name: string): Promise<CurrentSecret> {
  try {
    return await api.secrets.getValue(vault, { name })
  } catch (error) {
    if (!isVaultError(error, 'disabled', 'forbidden')) throw error
    const versions = await collectPages(api.items.listVersions(vault, { kind: 'secret', name }))
    const [metadata] = versions
      .filter(({ enabled }) => error.kind === 'forbidden' || !enabled)
      .sort((first, second) => second.createdAt - first.createdAt)
    if (!metadata) throw error
    return { metadata, value: null }
  }
}
