import { z } from 'zod'
import type { AzureClient, RequestOptions } from '../http/azureClient'
import { collectPages, fetchPage, iteratePages } from '../http/paging'
import { API_VERSIONS, buildManagementRequest, encodePath } from '../http/requests'
import { VaultError } from '../http/VaultError'
import type { ItemKind, VaultItem } from '../model/item'
import type { Subscription, Tenant, Vault, VaultAddress } from '../model/vault'
import { itemBodySchema, toVaultItem } from './itemSchemas'
import { buildListRequest } from './itemsApi'
import { toVault, vaultBodySchema } from './vaultSchema'

// Resource Graph pages only a result that has `id`, and only an ordered one consistently.
const VAULT_QUERY = [
  "Resources | where type =~ 'microsoft.keyvault/vaults'",
  'project id, name, location, tags, properties',
  'order by id asc',
].join(' | ')

export interface ItemPage {
  items: VaultItem[]
  nextLink: string | null
}

export interface DiscoveryApi {
  /** Lists the home tenant and the guest tenants. */
  listTenants(homeTenantId: string, options?: RequestOptions): Promise<Tenant[]>
  listSubscriptions(tenantId: string, options?: RequestOptions): Promise<Subscription[]>
  listInSubscription(subscription: Subscription, options?: RequestOptions): Promise<Vault[]>
  /** Lists the vaults of all subscriptions through Resource Graph, whose data lags behind changes. */
  listInTenant(tenantId: string, options?: RequestOptions): Promise<Vault[]>
  /** Obtains the tenant's data-plane token, so that the first item request does not wait for it. */
  prefetchVaultToken(tenantId: string): Promise<void>
  /** Reads the page of `items.list` at `link`, or the first page when `link` is null. A failed call can be repeated. */
  listItemPage(vault: VaultAddress, kind: ItemKind, link: string | null, options?: RequestOptions): Promise<ItemPage>
}

const tenantSchema = z
  .object({ tenantId: z.string(), displayName: z.string().nullish(), defaultDomain: z.string().nullish() })
  .transform(({ tenantId, displayName, defaultDomain }) => ({
    id: tenantId,
    name: displayName ?? defaultDomain ?? tenantId,
  }))

const subscriptionSchema = z.object({ subscriptionId: z.string(), displayName: z.string() })

const queryResultSchema = z.object({
  data: z.array(vaultBodySchema),
  $skipToken: z.string().nullish(),
  resultTruncated: z.string().nullish(),
})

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

    async listInTenant(tenantId, options) {
      const vaults: Vault[] = []
      let $skipToken: string | undefined
      do {
        const request = buildManagementRequest(client, 'POST', '/providers/Microsoft.ResourceGraph/resources', {
          tenantId,
          apiVersion: API_VERSIONS.resourceGraph,
          body: { query: VAULT_QUERY, options: { resultFormat: 'objectArray', $skipToken } },
          ...options,
        })
        const result = await client.fetchJson(request, queryResultSchema)
        $skipToken = result.$skipToken ?? undefined
        if (result.resultTruncated === 'true' && !$skipToken) {
          throw new VaultError('invalidResponse', { code: 'resultTruncated' })
        }
        vaults.push(...result.data.map((body) => toVault(client.cloud, body)))
      } while ($skipToken)
      return vaults
    },

    async prefetchVaultToken(tenantId) {
      await client.tokens.getAccessToken(tenantId, 'vault')
    },

    async listItemPage(vault, kind, link, options) {
      const request = buildListRequest(vault, kind, options)
      const { entries, nextLink } = await fetchPage(client, { ...request, url: link ?? request.url }, itemBodySchema)
      return { items: entries.map((body) => toVaultItem(vault, kind, body)), nextLink }
    },
  }
}
