import { toVault, vaultBodySchema } from '../api/vaultSchema'
import type { AzureClient, AzureRequest } from '../http/azureClient'
import { pollUntil } from '../http/polling'
import { API_VERSIONS, buildManagementRequest } from '../http/requests'
import type { HttpMethod } from '../http/transport'
import { catchNotFound } from '../http/VaultError'
import type { Subscription, Vault } from '../model/vault'

export type SubscriptionReference = Pick<Subscription, 'id' | 'tenantId'>
export type ResourceReference = Pick<Vault, 'id' | 'tenantId'>

/** Where a vault is, or will be. */
export type VaultPlacement = Pick<Vault, 'name' | 'tenantId' | 'subscriptionId' | 'resourceGroup' | 'location'>

export function toResourceReference({
  name,
  tenantId,
  subscriptionId,
  resourceGroup,
}: VaultPlacement): ResourceReference {
  const id = `/subscriptions/${subscriptionId}/resourceGroups/${resourceGroup}/providers/Microsoft.KeyVault/vaults/${name}`
  return { id, tenantId }
}

export function toSubscriptionReference({ subscriptionId, tenantId }: VaultPlacement): SubscriptionReference {
  return { id: subscriptionId, tenantId }
}

/** Builds a request to the Microsoft.KeyVault resource provider. `id` is the request's path. */
export function buildResourceRequest(
  client: AzureClient,
  method: HttpMethod,
  { id, tenantId }: ResourceReference,
  parts?: Pick<AzureRequest, 'body' | 'signal'>
): AzureRequest {
  return buildManagementRequest(client, method, id, { tenantId, apiVersion: API_VERSIONS.vaultManagement, ...parts })
}

/** Waits until the vault's host name is registered: a phone would cache the failed lookup of an earlier request. */
export async function findProvisionedVault(client: AzureClient, reference: ResourceReference): Promise<Vault | null> {
  let vault: Vault | null = null
  async function readVault(): Promise<boolean> {
    const body = await catchNotFound(client.fetchJson(buildResourceRequest(client, 'GET', reference), vaultBodySchema))
    vault = body && toVault(client.cloud, body)
    return body?.properties.provisioningState !== 'RegisteringDns'
  }
  await pollUntil(readVault, { signal: client.signal })
  return vault
}
