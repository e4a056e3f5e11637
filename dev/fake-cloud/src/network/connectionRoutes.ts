import { createManagementPage } from '../http/paging'
import { FakeHttpError } from '../http/responses'
import { defineManagementRoute, type ManagementRoute, type RouteContext } from '../http/routing'
import { getVaultId } from '../state/cloudState'
import { getRoutedVault, VAULT_PATH } from '../vaults/vaultResource'
import { type FakeConnection, getNetworkState } from './networkState'
import { getRoutedId, requireResource, startNetworkOperation, withProvisioningState } from './resourceRouting'

const CONNECTIONS_PATH = `${VAULT_PATH}/privateEndpointConnections`
const CONNECTION_PATH = `${CONNECTIONS_PATH}/:connectionName`

function isUpdating({ settlesAt = 0 }: FakeConnection): boolean {
  return Date.now() < settlesAt
}

function toConnectionBody(connection: FakeConnection): object {
  const { settlesAt: _settlesAt, ...resource } = connection
  return withProvisioningState(resource, isUpdating(connection) ? 'Updating' : 'Succeeded')
}

function getRoutedConnection(context: RouteContext): FakeConnection {
  return requireResource(getNetworkState(context.state).connections, getRoutedId(context))
}

function getSettledConnection(context: RouteContext): FakeConnection {
  const connection = getRoutedConnection(context)
  if (isUpdating(connection)) {
    throw new FakeHttpError(409, 'ConflictError', "The connection's provisioning state is 'Updating'.")
  }
  return connection
}

export const connectionRoutes: ManagementRoute[] = [
  defineManagementRoute('GET', CONNECTIONS_PATH, 'read', (context) => {
    const connections = getNetworkState(context.state).connections.list(getVaultId(getRoutedVault(context)))
    return createManagementPage(context.request.url, connections, toConnectionBody)
  }),

  defineManagementRoute('GET', CONNECTION_PATH, 'read', (context) => ({
    body: toConnectionBody(getRoutedConnection(context)),
  })),

  defineManagementRoute<Pick<FakeConnection, 'properties'>>('PUT', CONNECTION_PATH, 'write', (context) => {
    const { state, body } = context
    const { id, properties } = getSettledConnection(context)
    const { privateLinkServiceConnectionState } = body.properties
    const isRejected = properties.privateLinkServiceConnectionState.status === 'Rejected'
    if (isRejected && privateLinkServiceConnectionState.status === 'Approved') {
      throw new FakeHttpError(400, 'BadRequest', 'A rejected connection cannot be approved.')
    }
    const connection = getNetworkState(state).connections.set({
      id,
      properties: { ...properties, privateLinkServiceConnectionState },
      settlesAt: Date.now() + state.transitionMs,
    })
    return { body: toConnectionBody(connection) }
  }),

  defineManagementRoute('DELETE', CONNECTION_PATH, 'write', (context) => {
    getNetworkState(context.state).connections.delete(getSettledConnection(context).id)
    return startNetworkOperation(context)
  }),
]
