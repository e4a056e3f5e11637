import { createManagementPage } from '../http/paging'
import { defineManagementRoute, type ManagementRoute } from '../http/routing'
import { getRoutedGroup } from '../vaults/resourceGroups'
import { type FakeZoneGroup, getNetworkState } from './networkState'
import { type EndpointBody, storeEndpoint, storeZoneGroup } from './privateEndpoints'
import {
  getRoutedId,
  NETWORK_PROVIDER_PATH,
  requireResource,
  startNetworkOperation,
  withProvisioningState,
} from './resourceRouting'

const ENDPOINT_PATH = `${NETWORK_PROVIDER_PATH}/privateEndpoints/:endpointName`
const ZONE_GROUPS_PATH = `${ENDPOINT_PATH}/privateDnsZoneGroups`
const ZONE_GROUP_PATH = `${ZONE_GROUPS_PATH}/:groupName`

export const endpointRoutes: ManagementRoute[] = [
  defineManagementRoute('GET', ENDPOINT_PATH, 'read', (context) => {
    const { endpoints, zoneGroups } = getNetworkState(context.state)
    const endpoint = requireResource(endpoints, getRoutedId(context))
    const customDnsConfigs = zoneGroups.list(endpoint.id).length > 0 ? [] : endpoint.properties.customDnsConfigs
    return { body: withProvisioningState({ ...endpoint, properties: { ...endpoint.properties, customDnsConfigs } }) }
  }),

  defineManagementRoute<EndpointBody>('PUT', ENDPOINT_PATH, 'write', (context) => {
    getRoutedGroup(context)
    const endpoint = storeEndpoint(context.state, getRoutedId(context), context.body)
    return startNetworkOperation(context, { status: 201, body: withProvisioningState(endpoint, 'Updating') })
  }),

  defineManagementRoute('GET', ZONE_GROUPS_PATH, 'read', (context) => {
    const { endpoints, zoneGroups } = getNetworkState(context.state)
    const groups = zoneGroups.list(requireResource(endpoints, getRoutedId(context, 1)).id)
    return createManagementPage(context.request.url, groups, (group) => withProvisioningState(group))
  }),

  defineManagementRoute('GET', ZONE_GROUP_PATH, 'read', (context) => ({
    body: withProvisioningState(requireResource(getNetworkState(context.state).zoneGroups, getRoutedId(context))),
  })),

  defineManagementRoute<Pick<FakeZoneGroup, 'properties'>>('PUT', ZONE_GROUP_PATH, 'write', (context) => {
    const { state, body, getParameter } = context
    const endpoint = requireResource(getNetworkState(state).endpoints, getRoutedId(context, 2))
    const group = storeZoneGroup(state, endpoint, getParameter('groupName'), body.properties)
    return startNetworkOperation(context, { status: 201, body: withProvisioningState(group, 'Updating') })
  }),
]
