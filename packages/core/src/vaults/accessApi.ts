import { z } from 'zod'
import type { AzureClient, RequestOptions } from '../http/azureClient'
import { collectPages, iteratePages } from '../http/paging'
import { API_VERSIONS, buildManagementRequest } from '../http/requests'
import { isVaultError } from '../http/VaultError'
import type { Vault } from '../model/vault'
import { buildResourceRequest } from './vaultResource'

const ADMINISTRATOR_ROLE_ID = '00482a5a-887f-4fb3-b363-3b7fe8e74483'

const GRANT_ACTIONS: Record<Vault['permissionModel'], string> = {
  rbac: 'Microsoft.Authorization/roleAssignments/write',
  accessPolicy: 'Microsoft.KeyVault/vaults/accessPolicies/write',
}
const ITEM_WRITE_ACTIONS = [
  'Microsoft.KeyVault/vaults/secrets/setSecret/action',
  'Microsoft.KeyVault/vaults/keys/create/action',
  'Microsoft.KeyVault/vaults/certificates/create/action',
]

/** What the user's Azure roles allow on one vault. */
export interface VaultPermissions {
  /** The user may assign roles or, where the vault uses them, change access policies. */
  canGrantAccess: boolean
  /** The roles allow creating all three kinds of item. A vault that uses access policies ignores them. */
  hasItemRoles: boolean
}

export interface AccessApi {
  getPermissions(vault: Vault, options?: RequestOptions): Promise<VaultPermissions>
  /**
   * Gives the user the Key Vault Administrator role on the vault, or an access policy with every permission.
   * `assignmentId` is a fresh GUID. A repeated call adds nothing.
   */
  grantOwnAccess(vault: Vault, assignmentId: string): Promise<void>
}

const patternsSchema = z.array(z.string()).nullish()
const permissionSchema = z.object({
  actions: patternsSchema,
  notActions: patternsSchema,
  dataActions: patternsSchema,
  notDataActions: patternsSchema,
})

/** Patterns ignore letter case, and `*` matches any text. */
function matchesAction(patterns: z.infer<typeof patternsSchema>, action: string): boolean {
  return (patterns ?? []).some((pattern) => {
    const source = pattern.replace(/[^\w*]/g, '\\$&').replaceAll('*', '.*')
    return new RegExp(`^${source}$`, 'i').test(action)
  })
}

/** Returns the access policy entry that allows the user everything. `all` does not include `purge`. */
export async function buildOwnAccessPolicy(client: AzureClient, tenantId: string): Promise<object> {
  const { objectId } = await client.tokens.getIdentity(tenantId)
  const actions = ['all', 'purge']
  return { tenantId, objectId, permissions: { secrets: actions, keys: actions, certificates: actions } }
}

export function createAccessApi(client: AzureClient): AccessApi {
  async function assignOwnRole({ id, tenantId, subscriptionId }: Vault, assignmentId: string): Promise<void> {
    const properties = {
      roleDefinitionId: `/subscriptions/${subscriptionId}/providers/Microsoft.Authorization/roleDefinitions/${ADMINISTRATOR_ROLE_ID}`,
      principalId: (await client.tokens.getIdentity(tenantId)).objectId,
      principalType: 'User',
    }
    const path = `${id}/providers/Microsoft.Authorization/roleAssignments/${assignmentId}`
    const parts = { tenantId, apiVersion: API_VERSIONS.authorization, body: { properties } }
    try {
      await client.send(buildManagementRequest(client, 'PUT', path, parts))
    } catch (error) {
      if (!isVaultError(error) || error.details.code !== 'RoleAssignmentExists') throw error
    }
  }

  /** The `add` operation keeps everyone else's policies. */
  async function addOwnAccessPolicy({ id, tenantId }: Vault): Promise<void> {
    const body = { properties: { accessPolicies: [await buildOwnAccessPolicy(client, tenantId)] } }
    await client.send(buildResourceRequest(client, 'PUT', { id: `${id}/accessPolicies/add`, tenantId }, { body }))
  }

  return {
    async getPermissions({ id, tenantId, permissionModel }, options) {
      const parts = { tenantId, apiVersion: API_VERSIONS.authorization, ...options }
      const request = buildManagementRequest(
        client,
        'GET',
        `${id}/providers/Microsoft.Authorization/permissions`,
        parts
      )
      const roles = await collectPages(iteratePages(client, request, permissionSchema))
      const grantAction = GRANT_ACTIONS[permissionModel]
      return {
        canGrantAccess: roles.some(
          ({ actions, notActions }) => matchesAction(actions, grantAction) && !matchesAction(notActions, grantAction)
        ),
        hasItemRoles: ITEM_WRITE_ACTIONS.every((action) =>
          roles.some(
            ({ dataActions, notDataActions }) =>
              matchesAction(dataActions, action) && !matchesAction(notDataActions, action)
          )
        ),
      }
    },

    grantOwnAccess: (vault, assignmentId) =>
      vault.permissionModel === 'rbac' ? assignOwnRole(vault, assignmentId) : addOwnAccessPolicy(vault),
  }
}
