import type { VaultRoute } from '../http/routing'
import { getItemId, type ItemSerializer, toCommonFields } from '../items/itemBodies'
import { createItemRoutes } from '../items/itemRoutes'

export const certificateSerializer: ItemSerializer<'certificate'> = {
  kind: 'certificate',
  toListFields: (id) => ({ id, subject: '' }),
  toBundle: (context, item, version) => ({
    id: getItemId(context, item, version),
    ...toCommonFields(context, item, version),
  }),
}

export const certificateRoutes: VaultRoute[] = createItemRoutes(certificateSerializer)
