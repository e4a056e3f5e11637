import type { ManagementRoute } from '../http/routing'

export const vaultManagementRoutes: ManagementRoute[] = []
