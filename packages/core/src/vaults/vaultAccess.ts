import type { VaultApi } from '../api/vaultApi'
import { sleep } from '../http/sleep'
import { isVaultError } from '../http/VaultError'
import { ITEM_KINDS } from '../model/item'
import type { VaultAddress } from '../model/vault'

const PROBE_INTERVAL_MS = 2000
/** Ten minutes, which is how long Azure allows a role assignment to propagate. */
const MAX_PROBE_COUNT = 300

export type AccessStatus =
  | 'ready'
  /** The vault still refuses the user after ten minutes. */
  | 'pending'
  /** The vault's network rules refuse the device, so its access cannot be tested. */
  | 'blocked'

async function readFirstPage(pages: AsyncIterable<unknown>): Promise<void> {
  for await (const _page of pages) return
}

async function probeAccess({ items }: VaultApi, vault: VaultAddress, signal: AbortSignal): Promise<AccessStatus> {
  try {
    for (const kind of ITEM_KINDS) await readFirstPage(items.list(vault, kind, { signal }))
    return 'ready'
  } catch (error) {
    if (isVaultError(error, 'forbidden')) return 'pending'
    if (isVaultError(error, 'firewall', 'privateOnly')) return 'blocked'
    throw error
  }
}

/** Waits until the vault lets the user list all three kinds of item. */
export async function waitForAccess(api: VaultApi, vault: VaultAddress, signal: AbortSignal): Promise<AccessStatus> {
  for (let probeCount = 1; ; probeCount += 1) {
    const status = await probeAccess(api, vault, signal)
    if (status !== 'pending' || probeCount === MAX_PROBE_COUNT) return status
    await sleep(PROBE_INTERVAL_MS, signal)
  }
}
