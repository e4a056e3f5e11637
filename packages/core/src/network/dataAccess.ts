import type { VaultApi } from '../api/vaultApi'
import type { RequestOptions } from '../http/azureClient'
import { pollUntil } from '../http/polling'
import { isVaultError } from '../http/VaultError'
import type { VaultAddress } from '../model/vault'

const RULE_POLL_INTERVAL_MS = 3000
const RULE_POLL_TIMEOUT_MS = 3 * 60_000

/** Whether the vault's network rules let this device's data requests through. */
export type DataAccess =
  | { status: 'allowed' | 'privateOnly'; clientAddress?: undefined }
  /** `clientAddress` is missing when Azure's message does not name it. */
  | { status: 'blocked'; clientAddress: string | undefined }

/** Sends one list request, which returns no value. A missing role counts as `allowed`: the network is not the cause. */
export async function probeDataAccess(
  api: VaultApi,
  vault: VaultAddress,
  options?: RequestOptions
): Promise<DataAccess> {
  try {
    for await (const _firstPage of api.items.list(vault, 'secret', options)) break
  } catch (error) {
    if (isVaultError(error, 'firewall')) return { status: 'blocked', clientAddress: error.details.clientAddress }
    if (isVaultError(error, 'privateOnly')) return { status: 'privateOnly' }
    if (!isVaultError(error, 'forbidden')) throw error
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
  clientAddress: string,
  { signal }: RequestOptions = {}
): Promise<DataAccess> {
  let access: DataAccess = { status: 'blocked', clientAddress }
  async function hasAccessChanged(): Promise<boolean> {
    access = await probeDataAccess(api, vault, { signal })
    return access.clientAddress !== clientAddress
  }

  try {
    await pollUntil(hasAccessChanged, { signal, intervalMs: RULE_POLL_INTERVAL_MS, timeoutMs: RULE_POLL_TIMEOUT_MS })
  } catch (error) {
    if (!isVaultError(error, 'timeout')) throw error
  }
  return access
}
