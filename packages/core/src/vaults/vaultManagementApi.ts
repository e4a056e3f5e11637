import { z } from 'zod'
import { toVault, vaultBodySchema } from '../api/vaultSchema'
import type { AzureClient, AzureRequest, RequestOptions } from '../http/azureClient'
import { runLongOperation } from '../http/polling'
import { encodePath } from '../http/requests'
import { catchNotFound, rethrowAsUnconfirmed } from '../http/VaultError'
import { runConfirmedWrite } from '../http/writeOnce'
import type { Tags, Vault } from '../model/vault'
import { type AccessApi, buildOwnAccessPolicy, createAccessApi } from './accessApi'
import { createDeletedVaultsApi, type DeletedVaultsApi } from './deletedVaultsApi'
import { createSubscriptionApi, type SubscriptionApi } from './subscriptionApi'
import {
  buildResourceRequest,
  findProvisionedVault,
  type ResourceReference,
  type SubscriptionReference,
  toResourceReference,
  type VaultPlacement,
} from './vaultResource'

export type VaultInput = VaultPlacement &
  Pick<Vault, 'sku' | 'softDeleteDays' | 'purgeProtection' | 'permissionModel' | 'tags'>

export interface VaultManagementApi extends SubscriptionApi, AccessApi, DeletedVaultsApi {
  /** Reads the vault's current resource. */
  get(vault: ResourceReference, options?: RequestOptions): Promise<Vault>
  /** As `get`, but waits for a new vault to be provisioned, and resolves to null for a missing one. */
  findProvisioned(vault: ResourceReference): Promise<Vault | null>
  /** Vault names are unique within a cloud, and a deleted vault keeps its name. */
  isNameAvailable(subscription: SubscriptionReference, name: string, options?: RequestOptions): Promise<boolean>
  /**
   * Replaces an existing vault's settings and access policies, so call it only through `prepareVaultCreation`.
   * A vault with access policies gets one for the user.
   */
  create(input: VaultInput): Promise<Vault>
  /** Replaces all tags. */
  setTags(vault: ResourceReference, tags: Tags): Promise<Vault>
  enablePurgeProtection(vault: ResourceReference): Promise<Vault>
  /** Also resolves when the vault is already deleted. */
  delete(vault: ResourceReference): Promise<void>
}

const nameAvailabilitySchema = z.object({ nameAvailable: z.boolean() })

async function buildCreationBody(client: AzureClient, input: VaultInput): Promise<object> {
  const { location, tags, tenantId, permissionModel } = input
  const properties = {
    tenantId,
    sku: { family: 'A', name: input.sku },
    enableRbacAuthorization: permissionModel === 'rbac',
    accessPolicies: permissionModel === 'rbac' ? [] : [await buildOwnAccessPolicy(client, tenantId)],
    softDeleteRetentionInDays: input.softDeleteDays,
    // Azure rejects `false`.
    enablePurgeProtection: input.purgeProtection || undefined,
  }
  return { location, tags, properties }
}

export function createVaultManagementApi(client: AzureClient): VaultManagementApi {
  const subscriptionApi = createSubscriptionApi(client)

  async function fetchVault(request: AzureRequest): Promise<Vault> {
    return toVault(client.cloud, await client.fetchJson(request, vaultBodySchema))
  }

  const api: VaultManagementApi = {
    ...subscriptionApi,
    ...createAccessApi(client),
    ...createDeletedVaultsApi(client, subscriptionApi),

    get: (vault, options) => fetchVault(buildResourceRequest(client, 'GET', vault, options)),

    findProvisioned: (vault) => findProvisionedVault(client, vault),

    async isNameAvailable(subscription, name, options) {
      const id = encodePath`/subscriptions/${subscription.id}/providers/Microsoft.KeyVault/checkNameAvailability`
      const body = { name, type: 'Microsoft.KeyVault/vaults' }
      const request = buildResourceRequest(client, 'POST', { ...subscription, id }, { body, ...options })
      return (await client.fetchJson({ ...request, isReadOnly: true }, nameAvailabilitySchema)).nameAvailable
    },

    async create(input) {
      const reference = toResourceReference(input)
      const body = await buildCreationBody(client, input)
      await runLongOperation(client, buildResourceRequest(client, 'PUT', reference, { body }))
      return api.get(reference).catch(rethrowAsUnconfirmed)
    },

    setTags: (vault, tags) => fetchVault(buildResourceRequest(client, 'PATCH', vault, { body: { tags } })),

    enablePurgeProtection(vault) {
      const body = { properties: { enablePurgeProtection: true } }
      return runConfirmedWrite({
        write: () => fetchVault(buildResourceRequest(client, 'PATCH', vault, { body })),
        findResult: () => api.get(vault).then((current) => (current.purgeProtection ? current : null)),
      })
    },

    async delete(vault) {
      await runConfirmedWrite<unknown>({
        write: () => catchNotFound(runLongOperation(client, buildResourceRequest(client, 'DELETE', vault))),
        findResult: async () => ((await catchNotFound(api.get(vault))) ? null : true),
      })
    },
  }
  return api
}
