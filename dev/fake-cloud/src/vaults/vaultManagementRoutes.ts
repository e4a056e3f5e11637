import { longOperationRoutes } from '../http/longOperation'
import { defineManagementRoute, type ManagementRoute } from '../http/routing'
import { accessRoutes } from './accessRoutes'
import { deletedVaultRoutes, softDeleteVault } from './deletedVaults'
import { handleVaultPatch } from './patchVault'
import { handleVaultPut, isVaultNameInUse } from './putVault'
import { resourceGroupRoutes } from './resourceGroups'
import { PROVIDER_PATH, subscriptionRoutes } from './subscriptionRoutes'
import { getRoutedVault, toVaultResource, VAULT_PATH } from './vaultResource'

export const vaultManagementRoutes: ManagementRoute[] = [
  defineManagementRoute('GET', VAULT_PATH, 'read', (context) => ({
    body: toVaultResource(context.state, getRoutedVault(context)),
  })),
  defineManagementRoute('PUT', VAULT_PATH, 'write', handleVaultPut),
  defineManagementRoute('PATCH', VAULT_PATH, 'write', handleVaultPatch),

  defineManagementRoute('DELETE', VAULT_PATH, 'write', (context) => {
    if (!context.state.vaults.has(context.getParameter('vaultName').toLowerCase())) return { status: 204 }
    softDeleteVault(context.state, getRoutedVault(context))
    return {}
  }),

  defineManagementRoute<{ name: string }>(
    'POST',
    `${PROVIDER_PATH}/checkNameAvailability`,
    'read',
    ({ state, body }) => ({
      body: isVaultNameInUse(state, body.name)
        ? { nameAvailable: false, reason: 'AlreadyExists' }
        : { nameAvailable: true },
    })
  ),

  ...accessRoutes,
  ...deletedVaultRoutes,
  ...resourceGroupRoutes,
  ...subscriptionRoutes,
  ...longOperationRoutes,
]
