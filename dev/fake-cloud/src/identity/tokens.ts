import { type Audience, getAudienceUrl } from '@keystow/core'
import { base64urlnopad } from '@scure/base'
import { jwtDecode } from 'jwt-decode'
import { FakeHttpError } from '../http/responses'
import type { FakeRequest } from '../http/routing'
import type { CloudState, FakeUser } from '../state/cloudState'
import { getUnixTime } from '../state/item'

export const ACCESS_TOKEN_LIFETIME_SECONDS = 3600

export interface Caller {
  user: FakeUser
  tenantId: string
  objectId: string
}

/** The claims of an authorization code or a refresh token. */
export interface Grant {
  username: string
  signInTenantId: string
  generation: number
  codeVerifier?: string
}

/** Every token is an unsigned JWT, so the fake keeps no token state. */
function encodeToken(state: CloudState, claims: object): string {
  const parts = [{ alg: 'none' }, { ...claims, jti: state.crypto.randomUUID() }]
  return `${parts.map((part) => base64urlnopad.encode(new TextEncoder().encode(JSON.stringify(part)))).join('.')}.`
}

export function decodeToken<Claims>(token: string | null | undefined): Claims | null {
  try {
    return jwtDecode<Claims>(token ?? '')
  } catch {
    return null
  }
}

/** Returns an authorization code when `codeVerifier` is given, and a refresh token otherwise. */
export function issueGrant(state: CloudState, user: FakeUser, signInTenantId: string, codeVerifier?: string): string {
  return encodeToken(state, { username: user.username, signInTenantId, generation: user.grantGeneration, codeVerifier })
}

export function issueIdToken(state: CloudState, user: FakeUser, tenantId: string): string {
  return encodeToken(state, {
    oid: user.objectIds[tenantId],
    tid: tenantId,
    name: user.displayName,
    preferred_username: user.username,
  })
}

export function issueAccessToken(state: CloudState, user: FakeUser, tenantId: string, audience: Audience): string {
  const exp = getUnixTime() + ACCESS_TOKEN_LIFETIME_SECONDS
  return encodeToken(state, { upn: user.username, tid: tenantId, aud: getAudienceUrl(state.cloud, audience), exp })
}

/** Throws a 401 challenge unless `request` has a current token for `audience` and, when given, `requiredTenantId`. */
export function authenticateRequest(
  state: CloudState,
  request: FakeRequest,
  audience: Audience,
  requiredTenantId?: string
): Caller {
  const resource = getAudienceUrl(state.cloud, audience)
  const token = request.headers.get('authorization')?.replace('Bearer ', '')
  const claims = decodeToken<{ upn: string; tid: string; aud: string; exp: number }>(token)
  const user = state.users.find(({ username }) => username === claims?.upn)
  const objectId = claims && user?.objectIds[claims.tid]
  const isAccepted =
    claims?.aud === resource && claims.exp > getUnixTime() && claims.tid === (requiredTenantId ?? claims.tid)
  if (isAccepted && user && objectId) return { user, tenantId: claims.tid, objectId }

  const challenge = `Bearer authorization="${state.cloud.loginUrl}/${requiredTenantId ?? 'common'}", resource="${resource}"`
  throw new FakeHttpError(401, 'Unauthorized', 'The request has no valid bearer token.', undefined, {
    'www-authenticate': challenge,
  })
}
