import type { FakeResponse } from './responses'
import { FakeHttpError } from './responses'
import type { FakeRequest } from './routing'

export const MFA_CLAIMS = '{"access_token":{"acrs":{"essential":true,"values":["p1"]}}}'

export type FaultType =
  /** The request is never answered. */
  | 'timeout'
  /** The request is applied and never answered. */
  | 'lostResponse'
  /** The request is answered after `delayMs`. */
  | 'slow'
  | 'unreachable'
  | 'unauthorized'
  | 'claimsChallenge'
  | 'forbidden'
  | 'throttled'
  | 'serverError'
  /** A list request gets an empty page whose `nextLink` repeats the request. */
  | 'emptyPage'

export interface Fault {
  type: FaultType
  /** Defaults to every request except those to the token endpoint. */
  matches?(request: FakeRequest): boolean
  /** How many requests the fault affects. Defaults to all of them. */
  count?: number
  /** `slow` only. */
  delayMs?: number
  /** `throttled` only. Azure may omit the header. */
  retryAfterSeconds?: number
}

export interface FaultInjector {
  add(fault: Fault): void
  clear(): void
  /** Returns the first fault that applies to `request`, and counts the use. */
  take(request: FakeRequest): Fault | undefined
}

export function isTokenRequest({ url }: FakeRequest): boolean {
  return url.pathname.endsWith('/oauth2/v2.0/token')
}

export function isWriteRequest(request: FakeRequest): boolean {
  const isQuery = /\/(Microsoft\.ResourceGraph\/resources|checkNameAvailability)$/.test(request.url.pathname)
  return request.method !== 'GET' && !isTokenRequest(request) && !isQuery
}

export function createFaultInjector(): FaultInjector {
  let faults: (Fault & { count: number })[] = []
  return {
    add: (fault) => void faults.push({ ...fault, count: fault.count ?? Number.POSITIVE_INFINITY }),
    clear() {
      faults = []
    },
    take(request) {
      const fault = faults.find(
        ({ count, matches }) => count > 0 && (matches ? matches(request) : !isTokenRequest(request))
      )
      if (fault) fault.count -= 1
      return fault
    },
  }
}

/** Returns the response that replaces the route's, or null for a fault that acts on the connection. */
export function getFaultResponse({ type, retryAfterSeconds }: Fault, request: FakeRequest): FakeResponse | null {
  switch (type) {
    case 'unauthorized':
      return new FakeHttpError(401, 'Unauthorized', 'The access token has expired.').response
    case 'claimsChallenge': {
      const headers = {
        'www-authenticate': `Bearer realm="", error="insufficient_claims", claims="${btoa(MFA_CLAIMS)}"`,
      }
      return new FakeHttpError(401, 'RequestDisallowedByAzure', 'MFA is required.', undefined, headers).response
    }
    case 'forbidden':
      return new FakeHttpError(403, 'Forbidden', 'Caller is not authorized to perform action.', 'ForbiddenByRbac')
        .response
    case 'throttled': {
      const headers = retryAfterSeconds === undefined ? undefined : { 'retry-after': String(retryAfterSeconds) }
      return new FakeHttpError(429, 'Throttled', 'Too many requests were received.', undefined, headers).response
    }
    case 'serverError':
      return new FakeHttpError(500, 'InternalServerError', 'An internal error occurred.').response
    case 'emptyPage':
      return { body: { value: [], nextLink: request.url.href } }
    default:
      return null
  }
}
