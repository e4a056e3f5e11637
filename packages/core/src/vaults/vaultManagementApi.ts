import { z } from 'zod'
import { toVault, vaultBodySchema } from '../api/vaultSchema'
import type { AzureClient, RequestOptions } from '../http/azureClient'
import { collectPages, iteratePages } from '../http/paging'
import { API_VERSIONS, buildManagementRequest, encodePath } from '../http/requests'
import type { Subscription, Vault } from '../model/vault'

export interface ResourceGroup {
  name: string
  location: string
}

export interface VaultManagementApi {
  /** Reads the vault's current resource. */
  get(vault: Pick<Vault, 'id' | 'tenantId'>, options?: RequestOptions): Promise<Vault>
  listResourceGroups(
    subscription: Pick<Subscription, 'id' | 'tenantId'>,
    options?: RequestOptions
  ): Promise<ResourceGroup[]>
}

const resourceGroupSchema = z.object({ name: z.string(), location: z.string() })

export function createVaultManagementApi(client: AzureClient): VaultManagementApi {
  return {
    async get({ id, tenantId }, options) {
      const parts = { tenantId, apiVersion: API_VERSIONS.vaultManagement, ...options }
      return toVault(
        client.cloud,
        await client.fetchJson(buildManagementRequest(client, 'GET', id, parts), vaultBodySchema)
      )
    },

    listResourceGroups({ id, tenantId }, options) {
      const parts = { tenantId, apiVersion: API_VERSIONS.resourceGroups, ...options }
      const request = buildManagementRequest(client, 'GET', encodePath`/subscriptions/${id}/resourcegroups`, parts)
      return collectPages(iteratePages(client, request, resourceGroupSchema))
    },
  }
}
