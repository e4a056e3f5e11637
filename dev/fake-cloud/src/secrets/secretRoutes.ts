import type { Tags } from '@keystow/core'
import { FakeHttpError } from '../http/responses'
import { defineVaultRoute, type VaultRoute } from '../http/routing'
import { getItemId, type ItemSerializer, toCommonFields } from '../items/itemBodies'
import { createItemRoutes } from '../items/itemRoutes'
import { addVersion, getLiveItem, getVersion } from '../state/itemStore'

const MAX_VALUE_BYTES = 25_600

interface SetSecretBody {
  value?: unknown
  contentType?: string
  tags?: Tags
  attributes?: { enabled?: boolean; nbf?: number; exp?: number }
}

export const secretSerializer: ItemSerializer<'secret'> = {
  kind: 'secret',
  toListFields: (id, version) => ({ id, contentType: version.content.contentType }),
  toBundle: (context, item, version) => ({
    id: getItemId(context, item, version),
    contentType: version.content.contentType,
    ...toCommonFields(context, item, version),
  }),
}

export const secretRoutes: VaultRoute[] = [
  // The shared routes go first here, because `/secrets/:name/:version` would also match `/versions`.
  ...createItemRoutes(secretSerializer),

  defineVaultRoute<SetSecretBody>('PUT', '/secrets/:name', { kind: 'secret', action: 'set' }, (context) => {
    const { value, contentType, tags, attributes } = context.body
    if (typeof value !== 'string' || new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
      throw new FakeHttpError(400, 'BadParameter', 'Property value is missing or too large.')
    }
    if (contentType && contentType.length > 255)
      throw new FakeHttpError(400, 'BadParameter', 'Property contentType is too long.')
    const input = { content: { value, contentType }, tags, attributes }
    const { item, version } = addVersion(context.state, context.vault, 'secret', context.getParameter('name'), input)
    return { body: { value, ...secretSerializer.toBundle(context, item, version) } }
  }),

  defineVaultRoute('GET', '/secrets/:name{/:version}', { kind: 'secret', action: 'get' }, (context) => {
    const item = getLiveItem(context.vault, 'secret', context.getParameter('name'))
    const version = getVersion(item, context.getParameter('version'))
    if (!version.attributes.enabled) {
      throw new FakeHttpError(403, 'Forbidden', 'Operation get is not allowed on a disabled secret.', 'SecretDisabled')
    }
    return { body: { value: version.content.value, ...secretSerializer.toBundle(context, item, version) } }
  }),
]
