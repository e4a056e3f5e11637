import { getResourceIdSegment } from '@keystow/core'
import { createManagementPage } from '../http/paging'
import { defineManagementRoute, type ManagementRoute } from '../http/routing'
import { getNetworkState } from './networkState'

export const networkRoutes: ManagementRoute[] = [
  defineManagementRoute(
    'GET',
    '/subscriptions/:subscriptionId/providers/Microsoft.Network/virtualNetworks',
    'read',
    ({ state, request, getParameter }) =>
      createManagementPage(
        request.url,
        [...getNetworkState(state).virtualNetworks.values()].filter(
          ({ id }) => getResourceIdSegment(id, 'subscriptions') === getParameter('subscriptionId')
        ),
        (network) => network
      )
  ),
]
