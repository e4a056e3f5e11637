import { z } from 'zod'
import type { AzureClient, AzureRequest, RequestOptions } from '../http/azureClient'
import { collectPages, iteratePages } from '../http/paging'
import { pollUntil } from '../http/polling'
import { API_VERSIONS, buildManagementRequest, encodePath } from '../http/requests'
import type { HttpMethod } from '../http/transport'
import { catchNotFound } from '../http/VaultError'
import type { SubscriptionReference } from './vaultResource'

export interface ResourceGroup {
  name: string
  location: string
}

export interface Region {
  /** Such as `westeurope`. */
  location: string
  displayName: string
  /** Such as "Europe". */
  geography: string | null
}

/** What a subscription needs to have before a vault can be created in it. */
export interface SubscriptionApi {
  listResourceGroups(subscription: SubscriptionReference, options?: RequestOptions): Promise<ResourceGroup[]>
  /** Leaves an existing group as it is: a PUT would erase its tags. */
  ensureResourceGroup(subscription: SubscriptionReference, group: ResourceGroup): Promise<void>
  /** Omits logical locations such as `europe`, which hold no resources. */
  listRegions(subscription: SubscriptionReference, options?: RequestOptions): Promise<Region[]>
  /** Registers the Microsoft.KeyVault resource provider, which a new subscription lacks. */
  registerProvider(subscription: SubscriptionReference): Promise<void>
}

const resourceGroupSchema = z.object({ name: z.string(), location: z.string() })
const providerSchema = z.object({ registrationState: z.string() })
const locationSchema = z.object({
  name: z.string(),
  displayName: z.string(),
  metadata: z.object({ regionType: z.string().nullish(), geographyGroup: z.string().nullish() }).nullish(),
})

export function createSubscriptionApi(client: AzureClient): SubscriptionApi {
  function buildRequest(
    { id, tenantId }: SubscriptionReference,
    method: HttpMethod,
    subpath: string,
    parts?: Pick<AzureRequest, 'body' | 'signal'> & { apiVersion?: string }
  ): AzureRequest {
    const path = encodePath`/subscriptions/${id}` + subpath
    return buildManagementRequest(client, method, path, { tenantId, apiVersion: API_VERSIONS.resourceGroups, ...parts })
  }

  return {
    listResourceGroups: (subscription, options) =>
      collectPages(
        iteratePages(client, buildRequest(subscription, 'GET', '/resourcegroups', options), resourceGroupSchema)
      ),

    async ensureResourceGroup(subscription, { name, location }) {
      const subpath = encodePath`/resourcegroups/${name}`
      const existingGroup = await catchNotFound(client.send(buildRequest(subscription, 'GET', subpath)))
      if (!existingGroup) await client.send(buildRequest(subscription, 'PUT', subpath, { body: { location } }))
    },

    async listRegions(subscription, options) {
      const request = buildRequest(subscription, 'GET', '/locations', {
        apiVersion: API_VERSIONS.subscriptions,
        ...options,
      })
      return (await collectPages(iteratePages(client, request, locationSchema)))
        .filter(({ metadata }) => metadata?.regionType !== 'Logical')
        .map(({ name, displayName, metadata }) => ({
          location: name,
          displayName,
          geography: metadata?.geographyGroup ?? null,
        }))
    },

    async registerProvider(subscription) {
      const subpath = '/providers/Microsoft.KeyVault'
      const isRegistered = async (): Promise<boolean> =>
        (await client.fetchJson(buildRequest(subscription, 'GET', subpath), providerSchema)).registrationState ===
        'Registered'
      await client.send(buildRequest(subscription, 'POST', `${subpath}/register`))
      await pollUntil(isRegistered, { signal: client.signal })
    },
  }
}
