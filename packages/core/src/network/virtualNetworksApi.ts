import { z } from 'zod'
import type { AzureClient, RequestOptions } from '../http/azureClient'
import { API_VERSIONS, encodePath } from '../http/requests'
import type { Subscription } from '../model/vault'
import { createResourceClient, getPreconditionHeaders } from './resourceClient'
import type { ResourceReference } from './resourceId'

const VAULT_SERVICE = 'Microsoft.KeyVault'

export interface Subnet {
  id: string
  name: string
  /** In CIDR notation, IPv4 or IPv6. */
  addressPrefixes: string[]
  hasVaultServiceEndpoint: boolean
  /** A subnet that is delegated to a service cannot hold a private endpoint. */
  isDelegated: boolean
}

export interface VirtualNetwork extends ResourceReference {
  name: string
  location: string
  /** The address space in CIDR notation, IPv4 or IPv6. */
  addressPrefixes: string[]
  subnets: Subnet[]
}

export interface VirtualNetworksApi {
  listVirtualNetworks(subscription: Subscription, options?: RequestOptions): Promise<VirtualNetwork[]>
  /** Adds the Key Vault service endpoint unless the subnet has it, and keeps every other setting. */
  addVaultServiceEndpoint(subnet: ResourceReference): Promise<void>
}

const serviceEndpointsSchema = z.array(z.looseObject({ service: z.string() })).nullish()

function includesVaultService(endpoints: z.infer<typeof serviceEndpointsSchema>): boolean {
  return endpoints?.some(({ service }) => service.toLowerCase() === VAULT_SERVICE.toLowerCase()) ?? false
}

const subnetSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    properties: z.object({
      addressPrefix: z.string().nullish(),
      addressPrefixes: z.array(z.string()).nullish(),
      serviceEndpoints: serviceEndpointsSchema,
      delegations: z.array(z.unknown()).nullish(),
    }),
  })
  .transform(
    ({ id, name, properties }): Subnet => ({
      id,
      name,
      addressPrefixes: properties.addressPrefix ? [properties.addressPrefix] : (properties.addressPrefixes ?? []),
      hasVaultServiceEndpoint: includesVaultService(properties.serviceEndpoints),
      isDelegated: Boolean(properties.delegations?.length),
    })
  )

const virtualNetworkSchema = z.object({
  id: z.string(),
  name: z.string(),
  location: z.string(),
  properties: z.object({
    addressSpace: z.object({ addressPrefixes: z.array(z.string()).nullish() }).nullish(),
    subnets: z.array(subnetSchema).nullish(),
  }),
})

// A subnet has no PATCH and its PUT resets what it omits, so unknown properties must pass through.
const wholeSubnetSchema = z.object({
  etag: z.string(),
  properties: z.looseObject({ serviceEndpoints: serviceEndpointsSchema }),
})

export function createVirtualNetworksApi(client: AzureClient): VirtualNetworksApi {
  const resources = createResourceClient(client, API_VERSIONS.network)

  return {
    async listVirtualNetworks({ id: subscriptionId, tenantId }, options) {
      const path = encodePath`/subscriptions/${subscriptionId}/providers/Microsoft.Network/virtualNetworks`
      const bodies = await resources.list({ id: path, tenantId }, virtualNetworkSchema, options)
      return bodies.map(({ properties, ...network }) => ({
        ...network,
        tenantId,
        addressPrefixes: properties.addressSpace?.addressPrefixes ?? [],
        subnets: properties.subnets ?? [],
      }))
    },

    async addVaultServiceEndpoint(subnet) {
      const { etag, properties } = await resources.get(subnet, wholeSubnetSchema)
      if (includesVaultService(properties.serviceEndpoints)) return
      const serviceEndpoints = [...(properties.serviceEndpoints ?? []), { service: VAULT_SERVICE }]
      const body = { properties: { ...properties, serviceEndpoints } }
      await resources.write('PUT', subnet, { headers: getPreconditionHeaders(etag), body })
    },
  }
}
