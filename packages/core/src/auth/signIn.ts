import { jwtDecode } from 'jwt-decode'
import { z } from 'zod'
import { parseBody } from '../http/azureClient'
import { type SignInChallenge, VaultError } from '../http/VaultError'
import {
  getIdentityEndpoint,
  getScopes,
  type IdentityClient,
  type OAuthError,
  parseOAuthError,
  requestTokens,
  type TokenResponse,
} from './identityEndpoints'

export interface AuthorizationRequest {
  authorizationEndpoint: string
  clientId: string
  scopes: string[]
  extraParameters: Record<string, string>
}

export type AuthorizationResult =
  { type: 'success'; code: string; codeVerifier: string } | { type: 'cancelled' } | { type: 'error'; error: OAuthError }

/** The browser step of the authorization code flow. The implementation creates the PKCE pair and checks `state`. */
export interface Authorization {
  redirectUri: string
  authorize(request: AuthorizationRequest): Promise<AuthorizationResult>
}

const identitySchema = z
  .object({ oid: z.string(), tid: z.string(), name: z.string().optional(), preferred_username: z.string().optional() })
  .transform(({ oid, tid, name, preferred_username: username = '' }) => ({
    objectId: oid,
    tenantId: tid,
    displayName: name ?? username,
    username,
  }))

/** A user within one tenant. A guest has a different `objectId` in each tenant. */
export type Identity = z.infer<typeof identitySchema>

/** The token comes straight from the token endpoint over TLS, so its signature needs no check (OIDC Core 3.1.3.7). */
export function parseIdentity(idToken: string | undefined): Identity {
  return parseBody(idToken && jwtDecode(idToken), identitySchema)
}

export interface SignInResult {
  identity: Identity
  tokens: TokenResponse
}

/** Runs the interactive sign-in. Rejects with `cancelled` when the user closes the browser. */
export async function signIn(
  client: IdentityClient,
  authorization: Authorization,
  challenge: SignInChallenge,
  loginHint?: string
): Promise<SignInResult> {
  const result = await authorization.authorize({
    authorizationEndpoint: getIdentityEndpoint(client.cloud, challenge.tenantId, 'authorize'),
    clientId: client.clientId,
    scopes: getScopes(client.cloud, challenge.audience),
    extraParameters: {
      ...(loginHint ? { login_hint: loginHint } : { prompt: 'select_account' }),
      ...(challenge.claims ? { claims: challenge.claims } : {}),
    },
  })
  if (result.type === 'cancelled') throw new VaultError('cancelled')
  if (result.type === 'error') throw parseOAuthError(result.error, challenge)

  const tokens = await requestTokens(client, challenge, {
    grant_type: 'authorization_code',
    code: result.code,
    code_verifier: result.codeVerifier,
    redirect_uri: authorization.redirectUri,
  })
  return { identity: parseIdentity(tokens.id_token), tokens }
}
