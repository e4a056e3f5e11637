import type { ManagementRoute } from '../http/routing'

export const networkRoutes: ManagementRoute[] = []
