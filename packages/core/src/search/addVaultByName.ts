import type { VaultApi } from '../api/vaultApi'
import { isVaultError } from '../http/VaultError'
import type { Inventory } from '../inventory/inventory'
import type { Account } from '../model/account'
import { CLOUDS, getVaultUri } from '../model/cloud'
import { ITEM_KINDS } from '../model/item'
import type { VaultAddress } from '../model/vault'

interface AccountContext {
  account: Pick<Account, 'environment' | 'tenantId'>
  api: VaultApi
  inventory: Inventory
}

/** Rejects unless the first page of some kind can be read. A role may cover one kind only. */
async function assertReadable(api: VaultApi, vault: VaultAddress, signal?: AbortSignal): Promise<void> {
  let forbiddenError: unknown
  for (const kind of ITEM_KINDS) {
    try {
      await api.items.list(vault, kind, { signal })[Symbol.asyncIterator]().next()
      return
    } catch (error) {
      if (!isVaultError(error, 'forbidden')) throw error
      forbiddenError = error
    }
  }
  throw forbiddenError
}

/**
 * Adds a vault that discovery has not found and starts its sync. Does nothing for a known vault.
 * The vault is read before it is added, so that a mistyped name never enters the inventory or its cache.
 */
export async function addVaultByName(
  { account, api, inventory }: AccountContext,
  name: string,
  signal?: AbortSignal
): Promise<void> {
  const isKnown = (): boolean => inventory.store.getState().vaults.has(name)
  if (isKnown()) return
  const vault = { name, vaultUri: getVaultUri(CLOUDS[account.environment], name), tenantId: account.tenantId }
  await assertReadable(api, vault, signal)
  if (!isKnown()) inventory.upsertVault(vault)
  void inventory.syncVault(name)
}
