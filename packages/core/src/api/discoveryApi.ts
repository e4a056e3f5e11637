import { z } from 'zod'
import type { AzureClient, RequestOptions } from '../http/azureClient'
import { collectPages, iteratePages } from '../http/paging'
import { API_VERSIONS, buildManagementRequest, encodePath } from '../http/requests'
import type { Subscription, Tenant, Vault } from '../model/vault'
import { toVault, vaultBodySchema } from './vaultSchema'

export interface DiscoveryApi {
  /** Lists the home tenant and the guest tenants. */
  listTenants(homeTenantId: string, options?: RequestOptions): Promise<Tenant[]>
  listSubscriptions(tenantId: string, options?: RequestOptions): Promise<Subscription[]>
  listInSubscription(subscription: Subscription, options?: RequestOptions): Promise<Vault[]>
}

const tenantSchema = z
  .object({ tenantId: z.string(), displayName: z.string().nullish(), defaultDomain: z.string().nullish() })
  .transform(({ tenantId, displayName, defaultDomain }) => ({
    id: tenantId,
    name: displayName ?? defaultDomain ?? tenantId,
  }))

const subscriptionSchema = z.object({ subscriptionId: z.string(), displayName: z.string() })

export function createDiscoveryApi(client: AzureClient): DiscoveryApi {
  function listAll<T>(
    path: string,
    parts: RequestOptions & { tenantId: string; apiVersion: string },
    schema: z.ZodType<T>
  ): Promise<T[]> {
    return collectPages(iteratePages(client, buildManagementRequest(client, 'GET', path, parts), schema))
  }

  return {
    listTenants: (tenantId, options) =>
      listAll('/tenants', { tenantId, apiVersion: API_VERSIONS.subscriptions, ...options }, tenantSchema),

    listSubscriptions: (tenantId, options) =>
      listAll(
        '/subscriptions',
        { tenantId, apiVersion: API_VERSIONS.subscriptions, ...options },
        subscriptionSchema.transform(({ subscriptionId, displayName }) => ({
          id: subscriptionId,
          name: displayName,
          tenantId,
        }))
      ),

    listInSubscription: ({ id, tenantId }, options) =>
      listAll(
        encodePath`/subscriptions/${id}/providers/Microsoft.KeyVault/vaults`,
        { tenantId, apiVersion: API_VERSIONS.vaultManagement, ...options },
        vaultBodySchema.transform((body) => toVault(client.cloud, body))
      ),
  }
}
