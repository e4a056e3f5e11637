import type { HttpMethod } from '@keystow/core'
import { match } from 'path-to-regexp'
import type { Caller } from '../identity/tokens'
import type { CloudState, FakeVault } from '../state/cloudState'
import type { DataPermission, ManagementPermission } from '../state/roles'
import { FakeHttpError, type FakeResponse } from './responses'

export interface FakeRequest {
  method: string
  url: URL
  headers: Headers
  bodyText: string
}

export interface RouteContext<Body = unknown> {
  state: CloudState
  request: FakeRequest
  caller: Caller
  /** Returns the decoded path parameter, or '' for an omitted optional one. */
  getParameter(name: string): string
  body: Body
}

export interface VaultRouteContext<Body = unknown> extends RouteContext<Body> {
  vault: FakeVault
}

type Handler<Context> = (context: Context) => FakeResponse | Promise<FakeResponse>

interface Route<Context, Permission> {
  method: HttpMethod
  matchPath: ReturnType<typeof match<Record<string, string>>>
  permission: Permission
  handle: Handler<Context>
}

export type VaultRoute = Route<VaultRouteContext, DataPermission>
/** The permission is checked on the request path. With null, the handler filters by the caller's roles itself. */
export type ManagementRoute = Route<RouteContext, ManagementPermission | null>

export function defineVaultRoute<Body = unknown>(
  method: HttpMethod,
  path: string,
  permission: DataPermission,
  handle: Handler<VaultRouteContext<Body>>
): VaultRoute {
  return { method, matchPath: match(path), permission, handle: handle as VaultRoute['handle'] }
}

export function defineManagementRoute<Body = unknown>(
  method: HttpMethod,
  path: string,
  permission: ManagementPermission | null,
  handle: Handler<RouteContext<Body>>
): ManagementRoute {
  return { method, matchPath: match(path), permission, handle: handle as ManagementRoute['handle'] }
}

/** Returns the first of `routes` that matches, with the context for its handler. */
export function matchRoute<MatchedRoute extends VaultRoute | ManagementRoute>(
  routes: readonly MatchedRoute[],
  state: CloudState,
  request: FakeRequest,
  caller: Caller
): { route: MatchedRoute; context: RouteContext } {
  if (!request.url.searchParams.has('api-version')) {
    throw new FakeHttpError(400, 'MissingApiVersionParameter', 'The api-version query parameter is required.')
  }
  for (const route of routes) {
    const result = route.method === request.method && route.matchPath(request.url.pathname)
    if (!result) continue
    const body: unknown = request.bodyText ? JSON.parse(request.bodyText) : undefined
    return { route, context: { state, request, caller, body, getParameter: (name) => result.params[name] ?? '' } }
  }
  throw new FakeHttpError(405, 'MethodNotAllowed', `No route for ${request.method} ${request.url.pathname}`)
}
