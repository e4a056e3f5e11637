import { z } from 'zod'
import type { AzureClient, RequestOptions } from '../http/azureClient'
import { API_VERSIONS, encodePath } from '../http/requests'
import { createResourceClient } from './resourceClient'
import { getChildReference, getResourceName, type ResourceReference } from './resourceId'

export interface PrivateEndpoint extends ResourceReference {
  subnetId: string
  /** The resources that the endpoint connects to. */
  targetIds: string[]
  /** Empty while a zone group holds the addresses. */
  ipAddresses: string[]
  provisioningState: string
}

export interface EndpointInput {
  vaultId: string
  subnetId: string
  /** The region of the subnet's virtual network. */
  location: string
}

/** Makes Azure keep an endpoint's records in private DNS zones. An endpoint has at most one. */
export interface ZoneGroup {
  name: string
  ipAddresses: string[]
}

export interface EndpointsApi {
  getEndpoint(endpoint: ResourceReference, options?: RequestOptions): Promise<PrivateEndpoint>
  /** Overwrites an endpoint of the same name. */
  setEndpoint(endpoint: ResourceReference, input: EndpointInput): Promise<void>
  findZoneGroup(endpoint: ResourceReference, options?: RequestOptions): Promise<ZoneGroup | null>
  setZoneGroup(endpoint: ResourceReference, groupName: string, zoneId: string): Promise<void>
}

const serviceConnectionsSchema = z
  .array(z.object({ properties: z.object({ privateLinkServiceId: z.string() }) }))
  .nullish()
  .transform((connections) => connections?.map(({ properties }) => properties.privateLinkServiceId) ?? [])

const addressListsSchema = z
  .array(z.object({ ipAddresses: z.array(z.string()).nullish() }))
  .nullish()
  .transform((entries) => entries?.flatMap(({ ipAddresses }) => ipAddresses ?? []) ?? [])

const endpointSchema = z.object({
  id: z.string(),
  properties: z.object({
    provisioningState: z.string(),
    subnet: z.object({ id: z.string() }),
    privateLinkServiceConnections: serviceConnectionsSchema,
    manualPrivateLinkServiceConnections: serviceConnectionsSchema,
    customDnsConfigs: addressListsSchema,
  }),
})

const zoneGroupSchema = z
  .object({
    name: z.string(),
    properties: z.object({
      privateDnsZoneConfigs: z.array(z.object({ properties: z.object({ recordSets: addressListsSchema }) })).nullish(),
    }),
  })
  .transform(
    ({ name, properties }): ZoneGroup => ({
      name,
      ipAddresses: properties.privateDnsZoneConfigs?.flatMap((config) => config.properties.recordSets) ?? [],
    })
  )

export function createEndpointsApi(client: AzureClient): EndpointsApi {
  const resources = createResourceClient(client, API_VERSIONS.network)

  return {
    async getEndpoint(endpoint, options) {
      const { id, properties } = await resources.get(endpoint, endpointSchema, options)
      return {
        id,
        tenantId: endpoint.tenantId,
        subnetId: properties.subnet.id,
        targetIds: [...properties.privateLinkServiceConnections, ...properties.manualPrivateLinkServiceConnections],
        ipAddresses: properties.customDnsConfigs,
        provisioningState: properties.provisioningState,
      }
    },

    setEndpoint(endpoint, { vaultId, subnetId, location }) {
      const connection = {
        name: getResourceName(endpoint.id),
        properties: { privateLinkServiceId: vaultId, groupIds: ['vault'] },
      }
      const properties = { subnet: { id: subnetId }, privateLinkServiceConnections: [connection] }
      return resources.write('PUT', endpoint, { body: { location, properties } })
    },

    async findZoneGroup(endpoint, options) {
      const groups = await resources.list(
        getChildReference(endpoint, '/privateDnsZoneGroups'),
        zoneGroupSchema,
        options
      )
      return groups[0] ?? null
    },

    setZoneGroup(endpoint, groupName, zoneId) {
      const config = { name: getResourceName(zoneId).replaceAll('.', '-'), properties: { privateDnsZoneId: zoneId } }
      const group = getChildReference(endpoint, encodePath`/privateDnsZoneGroups/${groupName}`)
      return resources.write('PUT', group, { body: { properties: { privateDnsZoneConfigs: [config] } } })
    },
  }
}
