import type { ManagementRoute } from '../http/routing'
import { connectionRoutes } from './connectionRoutes'
import { dnsRoutes } from './dnsRoutes'
import { endpointRoutes } from './endpointRoutes'
import { virtualNetworkRoutes } from './virtualNetworkRoutes'

export const networkRoutes: ManagementRoute[] = [
  ...virtualNetworkRoutes,
  ...connectionRoutes,
  ...endpointRoutes,
  ...dnsRoutes,
]
