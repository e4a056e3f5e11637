import { createManagementPage } from '../http/paging'
import { defineManagementRoute, type ManagementRoute } from '../http/routing'
import { type FakeSubnet, getNetworkState } from './networkState'
import {
  assertPreconditions,
  getRoutedId,
  getSubscriptionId,
  NETWORK_PROVIDER_PATH,
  requireResource,
  SUBSCRIPTION_NETWORK_PATH,
  startNetworkOperation,
  withProvisioningState,
} from './resourceRouting'

const SUBNET_PATH = `${NETWORK_PROVIDER_PATH}/virtualNetworks/:networkName/subnets/:subnetName`

export const virtualNetworkRoutes: ManagementRoute[] = [
  defineManagementRoute('GET', `${SUBSCRIPTION_NETWORK_PATH}/virtualNetworks`, 'read', (context) => {
    const { virtualNetworks, subnets } = getNetworkState(context.state)
    return createManagementPage(context.request.url, virtualNetworks.list(getSubscriptionId(context)), (network) => ({
      ...network,
      properties: { ...network.properties, subnets: subnets.list(network.id) },
    }))
  }),

  defineManagementRoute('GET', SUBNET_PATH, 'read', (context) => ({
    body: withProvisioningState(requireResource(getNetworkState(context.state).subnets, getRoutedId(context))),
  })),

  // As in Azure, a property that the body omits is removed from the subnet.
  defineManagementRoute<Pick<FakeSubnet, 'properties'>>('PUT', SUBNET_PATH, 'write', (context) => {
    const { subnets } = getNetworkState(context.state)
    const subnet = requireResource(subnets, getRoutedId(context))
    assertPreconditions(context, subnet)
    const body = withProvisioningState(subnets.set({ id: subnet.id, properties: context.body.properties }), 'Updating')
    return startNetworkOperation(context, { status: 200, body })
  }),
]
