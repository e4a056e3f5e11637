import { getAudienceUrl } from '@keystow/core'
import type { FakeResponse } from '../http/responses'
import type { FakeRequest } from '../http/routing'
import type { CloudState, FakeTenant, FakeUser } from '../state/cloudState'
import {
  ACCESS_TOKEN_LIFETIME_SECONDS,
  decodeToken,
  type Grant,
  issueAccessToken,
  issueGrant,
  issueIdToken,
} from './tokens'

function createOAuthError(error: string, description: string): FakeResponse {
  return { status: 400, body: { error, error_description: description } }
}

/** `tenantName` is an id, a domain or `organizations`, which stands for the user's home tenant. */
export function findUserTenant(state: CloudState, user: FakeUser, tenantName: string): FakeTenant | undefined {
  const name = tenantName === 'organizations' ? user.homeTenantId : tenantName
  return state.tenants.find(({ id, domain }) => (id === name || domain === name) && id in user.objectIds)
}

export function handleTokenRequest(state: CloudState, request: FakeRequest): FakeResponse {
  const form = new URLSearchParams(request.bodyText)
  const grant = decodeToken<Grant>(form.get(form.get('grant_type') === 'refresh_token' ? 'refresh_token' : 'code'))
  const user = state.users.find(({ username }) => username === grant?.username)
  if (!grant || user?.grantGeneration !== grant.generation) {
    return createOAuthError('invalid_grant', 'AADSTS50173: The provided grant has expired due to it being revoked.')
  }
  if ((form.get('code_verifier') ?? undefined) !== grant.codeVerifier) {
    return createOAuthError('invalid_grant', 'AADSTS501481: The code_verifier does not match the code_challenge.')
  }

  const tenant = findUserTenant(state, user, request.url.pathname.split('/')[1] ?? '')
  if (!tenant) return createOAuthError('invalid_request', 'AADSTS90002: Tenant not found.')
  if (tenant.requiresOwnSignIn && grant.signInTenantId !== tenant.id) {
    return createOAuthError('interaction_required', 'AADSTS50076: You must use multi-factor authentication.')
  }

  const scopes = form.get('scope')?.split(' ') ?? []
  const [audience, secondAudience] = (['management', 'vault'] as const).filter((candidate) =>
    scopes.includes(`${getAudienceUrl(state.cloud, candidate)}/.default`)
  )
  if (!audience || secondAudience)
    return createOAuthError('invalid_scope', 'AADSTS28000: The scope must name one resource.')

  return {
    body: {
      token_type: 'Bearer',
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      access_token: issueAccessToken(state, user, tenant.id, audience),
      refresh_token: issueGrant(state, user, grant.signInTenantId),
      id_token: issueIdToken(state, user, tenant.id),
    },
  }
}
