import { ITEM_COLLECTIONS, type ItemKind, type Tags } from '@keystow/core'
import { createDataPage } from '../http/paging'
import { FakeHttpError, type FakeResponse } from '../http/responses'
import { defineVaultRoute, type VaultRoute, type VaultRouteContext } from '../http/routing'
import {
  type FakeItem,
  type FakeVersion,
  getCurrentVersion,
  getUnixTime,
  hasSettledStatus,
  isInTransition,
} from '../state/item'
import {
  assertNotManaged,
  assertValidTags,
  createNotFoundError,
  createTransitionError,
  findItem,
  getLiveItem,
  getVersion,
  setItemStatus,
} from '../state/itemStore'
import { getItemId, type ItemSerializer, toCommonFields, toDeletionFields } from './itemBodies'

interface UpdateBody {
  attributes?: { enabled?: boolean; nbf?: number | null; exp?: number | null }
  tags?: Tags
}

/** A null date removes the date. Whether Azure does the same is unverified. */
export function updateVersion(version: FakeVersion, { attributes = {}, tags }: UpdateBody): void {
  assertValidTags(tags)
  const {
    enabled = version.attributes.enabled,
    nbf = version.attributes.nbf,
    exp = version.attributes.exp,
  } = attributes
  version.attributes = {
    ...version.attributes,
    enabled,
    nbf: nbf ?? undefined,
    exp: exp ?? undefined,
    updated: getUnixTime(),
  }
  version.tags = tags ?? version.tags
}

/** List, versions, update, delete, recover and purge. */
export function createItemRoutes<Kind extends ItemKind>(serializer: ItemSerializer<Kind>): VaultRoute[] {
  const { kind, toBundle, toListFields, isListed } = serializer
  const livePath = `/${ITEM_COLLECTIONS[kind]}`
  const deletedPath = `/deleted${ITEM_COLLECTIONS[kind]}`

  function listItems(context: VaultRouteContext, status: 'live' | 'deleted'): FakeResponse {
    const { url } = context.request
    const items: Map<string, FakeItem<Kind>> = context.vault.items[kind]
    return createDataPage(url, items, (item) => {
      if (!hasSettledStatus(item, status) || isListed?.(item, url) === false) return null
      const version = getCurrentVersion(item)
      const deletionFields = status === 'deleted' ? toDeletionFields(context, item) : {}
      return {
        ...toListFields(getItemId(context, item), version),
        ...toCommonFields(context, item, version),
        ...deletionFields,
      }
    })
  }

  function getDeletedItem({ vault, getParameter, request }: VaultRouteContext): FakeItem<Kind> {
    const item = findItem(vault, kind, getParameter('name'))
    if (item?.status === 'deleted' && isInTransition(item) && request.method !== 'GET')
      throw createTransitionError(item)
    if (!item || !hasSettledStatus(item, 'deleted')) throw createNotFoundError(kind, getParameter('name'))
    return item
  }

  async function toDeletedBundle(context: VaultRouteContext, item: FakeItem<Kind>): Promise<object> {
    return { ...(await toBundle(context, item, getCurrentVersion(item))), ...toDeletionFields(context, item) }
  }

  return [
    defineVaultRoute('GET', livePath, { kind, action: 'list' }, (context) => listItems(context, 'live')),

    defineVaultRoute('GET', `${livePath}/:name/versions`, { kind, action: 'list' }, (context) => {
      const item = findItem(context.vault, kind, context.getParameter('name'))
      if (!item || !hasSettledStatus(item, 'live')) return { body: { value: [], nextLink: null } }
      const versionsById = new Map(item.versions.map((version) => [version.id, version]))
      return createDataPage(context.request.url, versionsById, (version) => ({
        ...toListFields(getItemId(context, item, version), version),
        ...toCommonFields(context, item, version),
      }))
    }),

    defineVaultRoute<UpdateBody>(
      'PATCH',
      `${livePath}/:name{/:version}`,
      { kind, action: kind === 'secret' ? 'set' : 'update' },
      async (context) => {
        const item = getLiveItem(context.vault, kind, context.getParameter('name'))
        assertNotManaged(item)
        const version = getVersion(item, context.getParameter('version'))
        updateVersion(version, context.body)
        return { body: await toBundle(context, item, version) }
      }
    ),

    defineVaultRoute('DELETE', `${livePath}/:name`, { kind, action: 'delete' }, async (context) => {
      const item = getLiveItem(context.vault, kind, context.getParameter('name'))
      assertNotManaged(item)
      setItemStatus(context.vault, item, 'deleted', context.state.transitionMs)
      return { body: await toDeletedBundle(context, item) }
    }),

    defineVaultRoute('GET', deletedPath, { kind, action: 'list' }, (context) => listItems(context, 'deleted')),

    defineVaultRoute('GET', `${deletedPath}/:name`, { kind, action: 'get' }, async (context) => ({
      body: await toDeletedBundle(context, getDeletedItem(context)),
    })),

    defineVaultRoute('POST', `${deletedPath}/:name/recover`, { kind, action: 'recover' }, async (context) => {
      const item = getDeletedItem(context)
      assertNotManaged(item)
      setItemStatus(context.vault, item, 'live', context.state.transitionMs)
      return { body: await toBundle(context, item, getCurrentVersion(item)) }
    }),

    defineVaultRoute('DELETE', `${deletedPath}/:name`, { kind, action: 'purge' }, (context) => {
      const item = getDeletedItem(context)
      assertNotManaged(item)
      if (context.vault.properties.enablePurgeProtection) {
        throw new FakeHttpError(
          403,
          'Forbidden',
          'Operation "purge" is not allowed because purge protection is enabled.'
        )
      }
      setItemStatus(context.vault, item, 'purged', context.state.transitionMs)
      return { status: 204 }
    }),
  ]
}
