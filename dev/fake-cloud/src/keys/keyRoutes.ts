import type { VaultRoute } from '../http/routing'
import { getItemId, type ItemSerializer, toCommonFields } from '../items/itemBodies'
import { createItemRoutes } from '../items/itemRoutes'

export const keySerializer: ItemSerializer<'key'> = {
  kind: 'key',
  toListFields: (id) => ({ kid: id }),
  toBundle: (context, item, version) => ({
    key: { kid: getItemId(context, item, version), kty: version.content.kty },
    ...toCommonFields(context, item, version),
  }),
}

export const keyRoutes: VaultRoute[] = createItemRoutes(keySerializer)
