import type { VaultApi } from '../api/vaultApi'
import type { RequestOptions } from '../http/azureClient'
import { pollUntil } from '../http/polling'
import { isVaultError } from '../http/VaultError'
import { ITEM_KINDS } from '../model/item'
import type { VaultAddress } from '../model/vault'

const RULE_POLL_INTERVAL_MS = 3000
const RULE_POLL_TIMEOUT_MS = 3 * 60_000

/** Whether the vault's network rules let this device's data requests through. */
export type DataAccess =
  | { status: 'allowed' | 'privateOnly'; clientAddress?: undefined }
  /** `clientAddress` is missing when Azure's message does not name it. */
  | { status: 'blocked'; clientAddress: string | undefined }

/**
 * Sends a list request, which returns no value. Azure may report a missing role before the firewall, so that refusal
 * leads to the next item kind. A role for no kind counts as `allowed`: no rule would help.
 */
export async function probeDataAccess(
  api: VaultApi,
  vault: VaultAddress,
  options?: RequestOptions
): Promise<DataAccess> {
  for (const kind of ITEM_KINDS) {
    try {
      for await (const _firstPage of api.items.list(vault, kind, options)) break
      return { status: 'allowed' }
    } catch (error) {
      if (isVaultError(error, 'firewall')) return { status: 'blocked', clientAddress: error.details.clientAddress }
      if (isVaultError(error, 'privateOnly')) return { status: 'privateOnly' }
      if (!isVaultError(error, 'forbidden')) throw error
    }
  }
  return { status: 'allowed' }
}

/**
 * Polls while the firewall refuses `clientAddress`, and returns the first other result: a phone's address can change
 * during the wait. Returns the refusal when the rule has no effect after three minutes.
 */
export async function waitForDataAccess(
  api: VaultApi,
  vault: VaultAddress,
  clientAddress: string
): Promise<DataAccess> {
  let access: DataAccess = { status: 'blocked', clientAddress }
  async function hasAccessChanged(): Promise<boolean> {
    access = await probeDataAccess(api, vault)
    return access.clientAddress !== clientAddress
  }

  try {
    await pollUntil(hasAccessChanged, { intervalMs: RULE_POLL_INTERVAL_MS, timeoutMs: RULE_POLL_TIMEOUT_MS })
  } catch (error) {
    if (!isVaultError(error, 'timeout')) throw error
  }
  return access
}
