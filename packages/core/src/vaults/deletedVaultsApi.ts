import { z } from 'zod'
import { runPurge, runRecovery } from '../api/transitions'
import type { AzureClient, RequestOptions } from '../http/azureClient'
import { collectPages, iteratePages } from '../http/paging'
import { runLongOperation } from '../http/polling'
import { encodePath } from '../http/requests'
import { catchNotFound, rethrowAsUnconfirmed, VaultError } from '../http/VaultError'
import type { DeletedItem } from '../model/item'
import { getResourceIdSegment, type Vault } from '../model/vault'
import type { SubscriptionApi } from './subscriptionApi'
import {
  buildResourceRequest,
  findProvisionedVault,
  type SubscriptionReference,
  toResourceReference,
  toSubscriptionReference,
  type VaultPlacement,
} from './vaultResource'

export interface DeletedVault
  extends VaultPlacement,
    Pick<DeletedItem, 'deletedAt' | 'scheduledPurgeAt' | 'isPurgeable'> {
  kind: 'vault'
}

export interface DeletedVaultsApi {
  listDeleted(subscription: SubscriptionReference, options?: RequestOptions): Promise<DeletedVault[]>
  /** Creates the resource group again if it is gone. The vault's role assignments do not return. */
  recover(vault: DeletedVault): Promise<Vault>
  /** Resolves when the vault is gone. */
  purge(vault: DeletedVault): Promise<void>
}

const isoTimeSchema = z
  .string()
  .nullish()
  .transform((text) => (text ? Date.parse(text) : null))

const deletedVaultBodySchema = z.object({
  name: z.string(),
  properties: z.object({
    vaultId: z.string(),
    location: z.string(),
    deletionDate: isoTimeSchema,
    scheduledPurgeDate: isoTimeSchema,
    purgeProtectionEnabled: z.boolean().nullish(),
  }),
})

function toDeletedVault(
  { id, tenantId }: SubscriptionReference,
  { name, properties }: z.infer<typeof deletedVaultBodySchema>
): DeletedVault {
  return {
    kind: 'vault',
    name: name.toLowerCase(),
    tenantId,
    subscriptionId: id,
    resourceGroup: getResourceIdSegment(properties.vaultId, 'resourceGroups'),
    location: properties.location,
    deletedAt: properties.deletionDate,
    scheduledPurgeAt: properties.scheduledPurgeDate,
    isPurgeable: !properties.purgeProtectionEnabled,
  }
}

export function createDeletedVaultsApi(client: AzureClient, subscriptionApi: SubscriptionApi): DeletedVaultsApi {
  return {
    listDeleted(subscription, options) {
      const id = encodePath`/subscriptions/${subscription.id}/providers/Microsoft.KeyVault/deletedVaults`
      const request = buildResourceRequest(client, 'GET', { ...subscription, id }, options)
      const schema = deletedVaultBodySchema.transform((body) => toDeletedVault(subscription, body))
      return collectPages(iteratePages(client, request, schema))
    },

    async recover(vault) {
      const { tenantId, resourceGroup, location } = vault
      const reference = toResourceReference(vault)
      const findLive = (): Promise<Vault | null> => findProvisionedVault(client, reference)
      // The schema requires a SKU, which Azure does not list for a deleted vault. The Azure CLI sends the same body.
      const body = { location, properties: { tenantId, sku: { family: 'A', name: 'standard' }, createMode: 'recover' } }

      async function recoverUnlessLive(): Promise<Vault> {
        // A PUT on a live vault would replace its settings.
        const liveVault = await findLive()
        if (liveVault) return liveVault
        await runLongOperation(client, buildResourceRequest(client, 'PUT', reference, { body }))
        const recoveredVault = await findLive().catch(rethrowAsUnconfirmed)
        if (!recoveredVault) throw new VaultError('notFound')
        return recoveredVault
      }

      await subscriptionApi.ensureResourceGroup(toSubscriptionReference(vault), { name: resourceGroup, location })
      return runRecovery({ recover: recoverUnlessLive, findLive }, client.signal)
    },

    purge(vault) {
      const { name, tenantId, subscriptionId, location } = vault
      const id = encodePath`/subscriptions/${subscriptionId}/providers/Microsoft.KeyVault/locations/${location}/deletedVaults/${name}`
      const readRequest = buildResourceRequest(client, 'GET', { id, tenantId })
      const purgeRequest = buildResourceRequest(client, 'POST', { id: `${id}/purge`, tenantId })
      return runPurge(
        {
          purge: () => runLongOperation(client, purgeRequest),
          isDeleted: async () => (await catchNotFound(client.send(readRequest))) !== null,
          isLive: async () => (await findProvisionedVault(client, toResourceReference(vault))) !== null,
        },
        client.signal
      )
    },
  }
}
