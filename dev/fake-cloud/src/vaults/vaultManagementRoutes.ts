import { longOperationRoutes } from '../http/longOperation'
import { defineManagementRoute, type ManagementRoute } from '../http/routing'
import { handleVaultPatch } from './patchVault'
import { resourceGroupRoutes } from './resourceGroups'
import { getRoutedVault, toVaultResource, VAULT_PATH } from './vaultResource'

export const vaultManagementRoutes: ManagementRoute[] = [
  defineManagementRoute('GET', VAULT_PATH, 'read', (context) => ({
    body: toVaultResource(context.state, getRoutedVault(context)),
  })),
  defineManagementRoute('PATCH', VAULT_PATH, 'write', handleVaultPatch),
  ...resourceGroupRoutes,
  ...longOperationRoutes,
]
