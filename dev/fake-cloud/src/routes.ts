import { certificateRoutes } from './certificates/certificateRoutes'
import type { ManagementRoute, VaultRoute } from './http/routing'
import { backupRoutes } from './items/backupRoutes'
import { keyRoutes } from './keys/keyRoutes'
import { networkRoutes } from './network/networkRoutes'
import { secretRoutes } from './secrets/secretRoutes'
import { discoveryRoutes } from './vaults/discoveryRoutes'
import { vaultManagementRoutes } from './vaults/vaultManagementRoutes'

/** The first match wins. */
export const vaultRoutes: VaultRoute[] = [...backupRoutes, ...secretRoutes, ...keyRoutes, ...certificateRoutes]

export const managementRoutes: ManagementRoute[] = [...discoveryRoutes, ...vaultManagementRoutes, ...networkRoutes]
