import { isGuid } from '../model/validation'

export interface BearerChallenge {
  /** The tenant that the server takes tokens from. */
  tenantId: string | null
  /** The decoded JSON of a claims challenge. */
  claims: string | null
}

function getParameter(header: string, name: string): string | undefined {
  return header.match(new RegExp(`[\\s,]${name}="([^"]*)"`))?.[1]
}

/**
 * Reads a `WWW-Authenticate` header. Only the tenant id is taken from the authorization URL:
 * the login host and the audience always come from the account's cloud.
 */
export function parseChallenge(header = ''): BearerChallenge {
  const tenantId = getParameter(header, 'authorization')?.split('/')[3] ?? ''
  const encodedClaims = getParameter(header, 'error') === 'insufficient_claims' && getParameter(header, 'claims')
  return { tenantId: isGuid(tenantId) ? tenantId : null, claims: encodedClaims ? atob(encodedClaims) : null }
}
