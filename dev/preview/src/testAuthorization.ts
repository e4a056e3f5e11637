import type { Authorization, AuthorizationRequest } from '@keystow/core'
import { findUserTenant, issueGrant } from '@keystow/fake-cloud'
import type { TestLogin } from './testLogins'

/** What the user does on the identity provider's page. */
export type LoginChoice = TestLogin | 'cancel' | 'consentRequired'

export function createTestAuthorization(
  chooseLogin: (request: AuthorizationRequest) => Promise<LoginChoice>
): Authorization {
  return {
    redirectUri: 'keystow-dev://auth',
    async authorize(request) {
      const choice = await chooseLogin(request)
      if (choice === 'cancel') return { type: 'cancelled' }
      if (choice === 'consentRequired') {
        return {
          type: 'error',
          error: { error: 'access_denied', error_description: 'AADSTS90094: Admin consent is required.' },
        }
      }

      const { state } = choice.cloud
      const tenant = findUserTenant(
        state,
        choice.user,
        new URL(request.authorizationEndpoint).pathname.split('/')[1] ?? ''
      )
      if (!tenant)
        return {
          type: 'error',
          error: { error: 'invalid_request', error_description: 'AADSTS90002: Tenant not found.' },
        }
      const codeVerifier = state.crypto.randomUUID()
      return { type: 'success', codeVerifier, code: issueGrant(state, choice.user, tenant.id, codeVerifier) }
    },
  }
}
