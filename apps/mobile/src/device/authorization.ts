import type { Authorization } from '@keystow/core'
import { AuthRequest, makeRedirectUri } from 'expo-auth-session'

export function createDeviceAuthorization(): Authorization {
  const redirectUri = makeRedirectUri({ path: 'auth' })
  return {
    redirectUri,
    async authorize({ authorizationEndpoint, clientId, scopes, extraParameters }) {
      const request = new AuthRequest({ clientId, scopes, redirectUri, usePKCE: true, extraParams: extraParameters })
      const result = await request.promptAsync({ authorizationEndpoint })
      // Entra reports its own Cancel and Back buttons as an error with this subcode.
      if ((result.type !== 'success' && result.type !== 'error') || result.params.error_subcode === 'cancel') {
        return { type: 'cancelled' }
      }
      const { code, error_description } = result.params
      if (result.type === 'success' && code && request.codeVerifier) {
        return { type: 'success', code, codeVerifier: request.codeVerifier }
      }
      return { type: 'error', error: { error: result.error?.code ?? 'invalid_request', error_description } }
    },
  }
}
