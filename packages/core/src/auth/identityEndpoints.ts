import { z } from 'zod'
import { parseBody } from '../http/azureClient'
import type { Transport } from '../http/transport'
import { type SignInChallenge, VaultError, type VaultErrorKind } from '../http/VaultError'
import { type Audience, type Cloud, getAudienceUrl } from '../model/cloud'

export function getIdentityEndpoint(cloud: Cloud, tenant: string, endpoint: 'authorize' | 'token'): string {
  return `${cloud.loginUrl}/${encodeURIComponent(tenant)}/oauth2/v2.0/${endpoint}`
}

/** `.default` covers the permissions of the app registration. Entra accepts one such resource per request. */
export function getScopes(cloud: Cloud, audience: Audience): string[] {
  return [`${getAudienceUrl(cloud, audience)}/.default`, 'openid', 'profile', 'offline_access']
}

const KINDS_BY_ENTRA_CODE: Record<string, VaultErrorKind> = {
  // The user declined the consent prompt.
  AADSTS65004: 'cancelled',
  AADSTS65001: 'consentRequired',
  AADSTS90094: 'consentRequired',
  AADSTS90095: 'consentRequired',
  AADSTS53000: 'signInBlocked',
  AADSTS53003: 'signInBlocked',
  AADSTS50105: 'signInBlocked',
  AADSTS50011: 'invalidRegistration',
  AADSTS700016: 'invalidRegistration',
  AADSTS650057: 'invalidRegistration',
  AADSTS7000218: 'invalidRegistration',
  AADSTS50194: 'invalidRegistration',
  AADSTS90002: 'invalidRegistration',
}

const KINDS_BY_OAUTH_ERROR = new Map<string, VaultErrorKind>([
  ['consent_required', 'consentRequired'],
  ['invalid_client', 'invalidRegistration'],
  ['unauthorized_client', 'invalidRegistration'],
  ['invalid_resource', 'invalidRegistration'],
  ['invalid_scope', 'invalidRegistration'],
  ['temporarily_unavailable', 'server'],
  ['server_error', 'server'],
])

const oauthErrorSchema = z.object({
  error: z.string(),
  error_description: z.string().optional(),
  claims: z.string().optional(),
})

export type OAuthError = z.infer<typeof oauthErrorSchema>

export function parseOAuthError(oauthError: OAuthError, challenge: SignInChallenge): VaultError {
  const entraCode = oauthError.error_description?.match(/AADSTS\d+/)?.[0]
  const kind = KINDS_BY_ENTRA_CODE[entraCode ?? ''] ?? KINDS_BY_OAUTH_ERROR.get(oauthError.error) ?? 'signInRequired'
  const claims = oauthError.claims ?? challenge.claims
  return new VaultError(kind, { code: entraCode ?? oauthError.error, challenge: { ...challenge, claims } })
}

const tokenResponseSchema = z.object({
  access_token: z.string(),
  expires_in: z.coerce.number(),
  refresh_token: z.string().optional(),
  id_token: z.string().optional(),
})

export type TokenResponse = z.infer<typeof tokenResponseSchema>

export interface IdentityClient {
  cloud: Cloud
  clientId: string
  transport: Transport
}

export async function requestTokens(
  { cloud, clientId, transport }: IdentityClient,
  challenge: SignInChallenge,
  grant: Record<string, string>
): Promise<TokenResponse> {
  const scope = getScopes(cloud, challenge.audience).join(' ')
  const { status, body } = await transport({
    method: 'POST',
    url: getIdentityEndpoint(cloud, challenge.tenantId, 'token'),
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ client_id: clientId, scope, ...grant }).toString(),
  })
  if (status === 200) return parseBody(body, tokenResponseSchema)
  if (status === 429) throw new VaultError('throttled', { status })
  const oauthError = oauthErrorSchema.safeParse(body)
  if (status >= 500 || !oauthError.success) throw new VaultError('server', { status })
  throw parseOAuthError(oauthError.data, challenge)
}
