import type { AzureClient, RequestOptions } from '../http/azureClient'
import { iteratePages } from '../http/paging'
import { pollUntil } from '../http/polling'
import { buildVaultRequest, encodePath } from '../http/requests'
import { catchNotFound, isVaultError } from '../http/VaultError'
import {
  type DeletedItem,
  ITEM_COLLECTIONS,
  type ItemAttributes,
  type ItemKind,
  type ItemVersion,
  type VaultItem,
} from '../model/item'
import type { VaultAddress } from '../model/vault'
import {
  deletedItemBodySchema,
  itemBodySchema,
  toAttributeChangesBody,
  toDeletedItem,
  toItemVersion,
  toVaultItem,
} from './itemSchemas'

const PAGE_QUERY = { maxresults: '25' }
const TRANSITION_TIMEOUT_MS = 120_000

export interface ItemTarget {
  kind: ItemKind
  name: string
}

/** The operations that secrets, keys and certificates share. None of them returns a value. */
export interface ItemsApi {
  /** Includes certificate-managed secrets and keys, and pending certificates. */
  list(vault: VaultAddress, kind: ItemKind, options?: RequestOptions): AsyncIterable<VaultItem[]>
  /** Azure orders versions by id, not by age. */
  listVersions(vault: VaultAddress, item: ItemTarget, options?: RequestOptions): AsyncIterable<ItemVersion[]>
  /** Returns any one version, or null when no live item has the name. */
  findAnyVersion(vault: VaultAddress, item: ItemTarget, options?: RequestOptions): Promise<ItemVersion | null>
  /** Changes the current version unless `item.version` names another. */
  update(
    vault: VaultAddress,
    item: ItemTarget & { version?: string },
    changes: Partial<ItemAttributes>
  ): Promise<ItemVersion>
  /** Resolves when Azure accepts the deletion, which finishes some seconds later. */
  delete(vault: VaultAddress, item: ItemTarget): Promise<DeletedItem>
  listDeleted(vault: VaultAddress, kind: ItemKind, options?: RequestOptions): AsyncIterable<DeletedItem[]>
  /** Waits for an unfinished deletion first, and resolves when the item is live again. */
  recover(vault: VaultAddress, item: ItemTarget, options?: RequestOptions): Promise<VaultItem>
  /** Waits for an unfinished deletion first, and resolves when the item is gone. */
  purge(vault: VaultAddress, item: ItemTarget, options?: RequestOptions): Promise<void>
}

export function getItemPath({ kind, name }: ItemTarget): string {
  return encodePath`/${ITEM_COLLECTIONS[kind]}/${name}`
}

function getDeletedItemPath({ kind, name }: ItemTarget): string {
  return encodePath`/deleted${ITEM_COLLECTIONS[kind]}/${name}`
}

/** Number of 404 answers after which a deleted item counts as missing. A deletion takes up to about 10 seconds. */
const MAX_NOT_FOUND_ATTEMPTS = 20

/** Repeats `request` while the item is between the live and the deleted state. */
async function retryDuringTransition<T>(request: () => Promise<T>, signal: AbortSignal): Promise<T> {
  let result!: T
  let notFoundCount = 0
  const attemptRequest = async (): Promise<boolean> => {
    try {
      result = await request()
      return true
    } catch (error) {
      if (isVaultError(error, 'notFound')) notFoundCount += 1
      if (isVaultError(error, 'notFound', 'operationInProgress') && notFoundCount < MAX_NOT_FOUND_ATTEMPTS) return false
      throw error
    }
  }
  await pollUntil(attemptRequest, { signal, timeoutMs: TRANSITION_TIMEOUT_MS })
  return result
}

/** A role may allow a transition without allowing the read that observes it, so a 403 counts as finished. */
function waitForTransition(isFinished: () => Promise<boolean>, signal: AbortSignal): Promise<void> {
  const isFinishedOrForbidden = (): Promise<boolean> =>
    isFinished().catch((error: unknown) => isVaultError(error, 'forbidden') || Promise.reject(error))
  return pollUntil(isFinishedOrForbidden, { signal, timeoutMs: TRANSITION_TIMEOUT_MS })
}

export function createItemsApi(client: AzureClient): ItemsApi {
  const getListQuery = (kind: ItemKind): Record<string, string> =>
    kind === 'certificate' ? { ...PAGE_QUERY, includePending: 'true' } : PAGE_QUERY

  const api: ItemsApi = {
    list: (vault, kind, options) =>
      iteratePages(
        client,
        buildVaultRequest(vault, 'GET', `/${ITEM_COLLECTIONS[kind]}`, { query: getListQuery(kind), ...options }),
        itemBodySchema.transform((body) => toVaultItem(vault, kind, body))
      ),

    listVersions: (vault, item, options) =>
      iteratePages(
        client,
        buildVaultRequest(vault, 'GET', `${getItemPath(item)}/versions`, { query: PAGE_QUERY, ...options }),
        itemBodySchema.transform((body) => toItemVersion(vault, item.kind, body))
      ),

    async findAnyVersion(vault, item, options) {
      const findFirstVersion = async (): Promise<ItemVersion | null> => {
        for await (const [version] of api.listVersions(vault, item, options)) if (version) return version
        return null
      }
      return catchNotFound(findFirstVersion())
    },

    async update(vault, item, changes) {
      const path = getItemPath(item) + encodePath`/${item.version ?? ''}`
      const request = buildVaultRequest(vault, 'PATCH', path, { body: toAttributeChangesBody(changes) })
      return toItemVersion(vault, item.kind, await client.fetchJson(request, itemBodySchema))
    },

    async delete(vault, item) {
      const body = await client.fetchJson(buildVaultRequest(vault, 'DELETE', getItemPath(item)), deletedItemBodySchema)
      return toDeletedItem(vault, item.kind, body)
    },

    listDeleted: (vault, kind, options) =>
      iteratePages(
        client,
        buildVaultRequest(vault, 'GET', `/deleted${ITEM_COLLECTIONS[kind]}`, { query: getListQuery(kind), ...options }),
        deletedItemBodySchema.transform((body) => toDeletedItem(vault, kind, body))
      ),

    async recover(vault, item, { signal = client.signal } = {}) {
      const request = buildVaultRequest(vault, 'POST', `${getDeletedItemPath(item)}/recover`, { signal })
      const body = await retryDuringTransition(() => client.fetchJson(request, itemBodySchema), signal)
      await waitForTransition(async () => (await api.findAnyVersion(vault, item, { signal })) !== null, signal)
      return toVaultItem(vault, item.kind, body)
    },

    async purge(vault, item, { signal = client.signal } = {}) {
      const path = getDeletedItemPath(item)
      await retryDuringTransition(() => client.send(buildVaultRequest(vault, 'DELETE', path, { signal })), signal)
      const readRequest = buildVaultRequest(vault, 'GET', path, { signal })
      await waitForTransition(async () => (await catchNotFound(client.send(readRequest))) === null, signal)
    },
  }
  return api
}
