import { getResourceIdSegment, getUrlAudience } from '@keystow/core'
import { handleTokenRequest } from '../identity/tokenEndpoint'
import { authenticateRequest } from '../identity/tokens'
import { assertNetworkAccess } from '../network/firewall'
import { managementRoutes, vaultRoutes } from '../routes'
import type { CloudState } from '../state/cloudState'
import { hasDataPermission, hasManagementPermission } from '../state/roles'
import { FakeHttpError, type FakeResponse } from './responses'
import { type FakeRequest, matchRoute } from './routing'

export function createNetworkError(): TypeError {
  return new TypeError('Network request failed')
}

async function handleVaultRequest(state: CloudState, request: FakeRequest): Promise<FakeResponse> {
  const vault = state.vaults.get(request.url.hostname.split('.')[0] ?? '')
  // The host name of a missing vault does not resolve.
  if (!vault) throw createNetworkError()
  const caller = authenticateRequest(state, request, 'vault', vault.properties.tenantId)
  assertNetworkAccess(vault, state.clientAddress)

  const { route, context } = matchRoute(vaultRoutes, state, request, caller)
  if (!hasDataPermission(state, caller.objectId, vault, route.permission)) {
    const innerCode = vault.properties.enableRbacAuthorization ? 'ForbiddenByRbac' : 'AccessDenied'
    throw new FakeHttpError(
      403,
      'Forbidden',
      `Caller is not authorized to perform action.\r\nCaller: oid=${caller.objectId}`,
      innerCode
    )
  }
  return route.handle({ ...context, vault })
}

async function handleManagementRequest(state: CloudState, request: FakeRequest): Promise<FakeResponse> {
  const { pathname } = request.url
  const subscription = state.subscriptions.find(({ id }) => id === getResourceIdSegment(pathname, 'subscriptions'))
  const caller = authenticateRequest(state, request, 'management', subscription?.tenantId)

  const { route, context } = matchRoute(managementRoutes, state, request, caller)
  if (route.permission && !hasManagementPermission(state, caller.objectId, pathname, route.permission)) {
    throw new FakeHttpError(403, 'AuthorizationFailed', `The client '${caller.objectId}' does not have authorization.`)
  }
  return route.handle(context)
}

/** Rejects like `fetch` for a host that the cloud does not have. */
export async function dispatchRequest(state: CloudState, request: FakeRequest): Promise<FakeResponse> {
  if (request.url.origin === state.cloud.loginUrl) return handleTokenRequest(state, request)
  const audience = getUrlAudience(state.cloud, request.url)
  if (!audience) throw createNetworkError()
  try {
    return await (audience === 'vault' ? handleVaultRequest(state, request) : handleManagementRequest(state, request))
  } catch (error) {
    if (error instanceof FakeHttpError) return error.response
    throw error
  }
}
