import { z } from 'zod'
import type { AzureClient, RequestOptions } from '../http/azureClient'
import { pollUntil } from '../http/polling'
import { API_VERSIONS } from '../http/requests'
import { rethrowAsUnconfirmed, VaultError } from '../http/VaultError'
import { createResourceClient } from './resourceClient'
import { getChildReference, getResourceName, type ResourceReference } from './resourceId'

const CONNECTION_STATUSES = ['Pending', 'Approved', 'Rejected', 'Disconnected'] as const

export type ConnectionStatus = (typeof CONNECTION_STATUSES)[number]

/** The vault's side of a private endpoint. */
export interface EndpointConnection extends ResourceReference {
  name: string
  /** The endpoint can belong to another subscription or tenant. Null when it has been deleted. */
  endpointId: string | null
  /** Null for a status that this app does not know. */
  status: ConnectionStatus | null
  description: string
  /** While true, Azure refuses a further change. */
  isUpdating: boolean
}

export interface ConnectionDecision {
  status: 'Approved' | 'Rejected'
  description: string
}

export interface ConnectionsApi {
  listConnections(vault: ResourceReference, options?: RequestOptions): Promise<EndpointConnection[]>
  getConnection(connection: ResourceReference, options?: RequestOptions): Promise<EndpointConnection>
  /** Resolves when Azure has finished the change. Writes nothing when the connection already has `decision.status`. */
  decideConnection(connection: ResourceReference, decision: ConnectionDecision): Promise<EndpointConnection>
  deleteConnection(connection: ResourceReference): Promise<void>
}

const connectionSchema = z.object({
  id: z.string(),
  properties: z.object({
    provisioningState: z.string().nullish(),
    privateEndpoint: z.object({ id: z.string().nullish() }).nullish(),
    privateLinkServiceConnectionState: z.object({
      status: z.enum(CONNECTION_STATUSES).nullable().catch(null),
      description: z.string().nullish(),
    }),
  }),
})

function toConnection(tenantId: string, { id, properties }: z.infer<typeof connectionSchema>): EndpointConnection {
  const { status, description } = properties.privateLinkServiceConnectionState
  return {
    id,
    tenantId,
    name: getResourceName(id),
    endpointId: properties.privateEndpoint?.id ?? null,
    status,
    description: description ?? '',
    isUpdating: ['Creating', 'Updating', 'Deleting'].includes(properties.provisioningState ?? ''),
  }
}

export function createConnectionsApi(client: AzureClient): ConnectionsApi {
  const resources = createResourceClient(client, API_VERSIONS.vaultManagement)

  const getConnection: ConnectionsApi['getConnection'] = async (connection, options) =>
    toConnection(connection.tenantId, await resources.get(connection, connectionSchema, options))

  async function waitUntilSettled(reference: ResourceReference): Promise<EndpointConnection> {
    let connection = await getConnection(reference)
    if (!connection.isUpdating) return connection
    await pollUntil(
      async () => {
        connection = await getConnection(reference)
        return !connection.isUpdating
      },
      { signal: client.signal }
    )
    return connection
  }

  return {
    getConnection,

    async listConnections(vault, options) {
      const bodies = await resources.list(
        getChildReference(vault, '/privateEndpointConnections'),
        connectionSchema,
        options
      )
      return bodies.map((body) => toConnection(vault.tenantId, body))
    },

    async decideConnection(reference, decision) {
      const current = await waitUntilSettled(reference)
      if (current.status === decision.status) return current

      const body = { properties: { privateLinkServiceConnectionState: decision } }
      await client.send(resources.buildRequest('PUT', reference, { body }))
      // The response is a 200 with the state `Updating`, so the connection itself is polled.
      const connection = await waitUntilSettled(reference).catch(rethrowAsUnconfirmed)
      if (connection.status !== decision.status) throw new VaultError('operationFailed')
      return connection
    },

    deleteConnection: (reference) => resources.delete(reference),
  }
}
