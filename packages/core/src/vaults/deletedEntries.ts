import PQueue from 'p-queue'
import type { VaultApi } from '../api/vaultApi'
import { collectPages } from '../http/paging'
import { toVaultError, type VaultError } from '../http/VaultError'
import { type DeletedItem, ITEM_KINDS, type ItemKind } from '../model/item'
import type { VaultAddress } from '../model/vault'
import type { DeletedVault } from './deletedVaultsApi'
import type { SubscriptionReference } from './vaultResource'

const MAX_CONCURRENT_LISTS = 8

export type DeletedItemEntry = DeletedItem & { vault: VaultAddress }
export type DeletedEntry = DeletedItemEntry | DeletedVault

/** What was read from several sources, and which of them failed. */
export interface DeletedListing<Source> {
  entries: DeletedEntry[]
  failures: { source: Source; error: VaultError }[]
}

/** Rejects only when every source fails. */
async function listFromSources<Source>(
  sources: readonly Source[],
  listSource: (source: Source) => Promise<DeletedEntry[]>
): Promise<DeletedListing<Source>> {
  const failures: DeletedListing<Source>['failures'] = []
  const lists = await new PQueue({ concurrency: MAX_CONCURRENT_LISTS }).addAll(
    sources.map(
      (source) => () =>
        listSource(source).catch((error: unknown) => {
          failures.push({ source, error: toVaultError(error) })
          return []
        })
    )
  )
  if (failures[0] && failures.length === sources.length) throw failures[0].error
  return { entries: lists.flat(), failures }
}

/** Omits the secret and the key behind a certificate, which follow the certificate. */
export function listDeletedItems(
  api: VaultApi,
  vault: VaultAddress,
  signal?: AbortSignal
): Promise<DeletedListing<ItemKind>> {
  return listFromSources(ITEM_KINDS, async (kind) => {
    const items = await collectPages(api.items.listDeleted(vault, kind, { signal }))
    return items.filter(({ managed }) => !managed).map((item) => ({ ...item, vault }))
  })
}

export function listDeletedVaults<Source extends SubscriptionReference>(
  api: VaultApi,
  subscriptions: readonly Source[],
  signal?: AbortSignal
): Promise<DeletedListing<Source>> {
  return listFromSources(subscriptions, (subscription) => api.vaults.listDeleted(subscription, { signal }))
}
