import type { AzureClient, AzureRequest, RequestOptions } from '../http/azureClient'
import { iteratePages } from '../http/paging'
import { buildVaultRequest, encodePath } from '../http/requests'
import { catchNotFound } from '../http/VaultError'
import { runConfirmedWrite } from '../http/writeOnce'
import {
  type DeletedItem,
  ITEM_COLLECTIONS,
  type ItemAttributes,
  type ItemKind,
  type ItemVersion,
  isSameName,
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
import { runPurge, runRecovery, waitForTransition } from './transitions'

export const ITEM_PAGE_SIZE = 25
const PAGE_QUERY = { maxresults: String(ITEM_PAGE_SIZE) }

export function buildListRequest(
  vault: VaultAddress,
  kind: ItemKind,
  options?: RequestOptions,
  status: 'live' | 'deleted' = 'live'
): AzureRequest {
  const query = kind === 'certificate' ? { ...PAGE_QUERY, includePending: 'true' } : PAGE_QUERY
  return buildVaultRequest(vault, 'GET', `/${status === 'deleted' ? 'deleted' : ''}${ITEM_COLLECTIONS[kind]}`, {
    query,
    ...options,
  })
}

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
  /** Returns the current version's metadata, or null when no live item has the name. It reads the list up to the name. */
  findCurrent(vault: VaultAddress, item: ItemTarget, options?: RequestOptions): Promise<VaultItem | null>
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

export function createItemsApi(client: AzureClient): ItemsApi {
  async function findDeleted(
    vault: VaultAddress,
    item: ItemTarget,
    options?: RequestOptions
  ): Promise<DeletedItem | null> {
    const request = buildVaultRequest(vault, 'GET', getDeletedItemPath(item), options)
    const body = await catchNotFound(client.fetchJson(request, deletedItemBodySchema))
    return body && toDeletedItem(vault, item.kind, body)
  }

  async function isLive(vault: VaultAddress, item: ItemTarget, options?: RequestOptions): Promise<boolean> {
    return (await api.findAnyVersion(vault, item, options)) !== null
  }

  /** Only the list has the current version's metadata without a secret's value. */
  async function findCurrent(
    vault: VaultAddress,
    item: ItemTarget,
    options?: RequestOptions
  ): Promise<VaultItem | null> {
    if (!(await isLive(vault, item, options))) return null
    for await (const page of api.list(vault, item.kind, options)) {
      const listedItem = page.find(({ name }) => isSameName(name, item.name))
      if (listedItem) return listedItem
    }
    return null
  }

  const api: ItemsApi = {
    list: (vault, kind, options) =>
      iteratePages(
        client,
        buildListRequest(vault, kind, options),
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

    findCurrent,

    async update(vault, item, changes) {
      const path = getItemPath(item) + encodePath`/${item.version ?? ''}`
      const request = buildVaultRequest(vault, 'PATCH', path, { body: toAttributeChangesBody(changes) })
      return toItemVersion(vault, item.kind, await client.fetchJson(request, itemBodySchema))
    },

    delete(vault, item) {
      const request = buildVaultRequest(vault, 'DELETE', getItemPath(item))
      return runConfirmedWrite({
        write: async () => toDeletedItem(vault, item.kind, await client.fetchJson(request, deletedItemBodySchema)),
        findResult: () => findDeleted(vault, item),
      })
    },

    listDeleted: (vault, kind, options) =>
      iteratePages(
        client,
        buildListRequest(vault, kind, options, 'deleted'),
        deletedItemBodySchema.transform((body) => toDeletedItem(vault, kind, body))
      ),

    async recover(vault, item, { signal = client.signal } = {}) {
      const request = buildVaultRequest(vault, 'POST', `${getDeletedItemPath(item)}/recover`, { signal })
      const recoveredItem = await runRecovery(
        {
          recover: async () => toVaultItem(vault, item.kind, await client.fetchJson(request, itemBodySchema)),
          findLive: () => findCurrent(vault, item, { signal }),
        },
        signal
      )
      await waitForTransition(() => isLive(vault, item, { signal }), signal)
      return recoveredItem
    },

    async purge(vault, item, { signal = client.signal } = {}) {
      const request = buildVaultRequest(vault, 'DELETE', getDeletedItemPath(item), { signal })
      const isDeleted = async (): Promise<boolean> => (await findDeleted(vault, item, { signal })) !== null
      await runPurge(
        { purge: () => client.send(request), isDeleted, isLive: () => isLive(vault, item, { signal }) },
        signal
      )
      await waitForTransition(async () => !(await isDeleted()), signal)
    },
  }
  return api
}
