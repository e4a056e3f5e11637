import type { VaultApi } from '../api/vaultApi'
import { runConfirmedWrite } from '../http/writeOnce'
import { applyTagEdit, type TagEdit } from '../model/tagEdit'
import type { Tags, Vault } from '../model/vault'
import type { ResourceReference } from './vaultResource'

function hasSameTags(first: Tags, second: Tags): boolean {
  const entries = Object.entries(first)
  return entries.length === Object.keys(second).length && entries.every(([name, value]) => second[name] === value)
}

/** A PATCH replaces all tags, so the edit is applied to freshly read ones. That keeps what others changed meanwhile. */
export async function saveVaultTags({ vaults }: VaultApi, vault: ResourceReference, edit: TagEdit): Promise<Vault> {
  const currentVault = await vaults.get(vault)
  const tags = applyTagEdit(currentVault.tags, edit)
  if (hasSameTags(currentVault.tags, tags)) return currentVault
  return runConfirmedWrite({
    write: () => vaults.setTags(vault, tags),
    findResult: () => vaults.get(vault).then((result) => (hasSameTags(result.tags, tags) ? result : null)),
  })
}
