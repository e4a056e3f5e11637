import { isVaultError, type SignInChallenge, VaultError } from '../http/VaultError'
import type { Audience } from '../model/cloud'
import type { Clock, KeyValueStorage } from '../platform'
import { type IdentityClient, requestTokens, type TokenResponse } from './identityEndpoints'
import { type Identity, parseIdentity } from './signIn'

/** An access token is replaced this long before it expires. */
const EXPIRY_MARGIN_MS = 5 * 60_000

export interface TokenProvider {
  getAccessToken(tenantId: string, audience: Audience): Promise<string>
  /** Returns the user's identity in `tenantId`. */
  getIdentity(tenantId: string): Promise<Identity>
  /** Discards `accessToken` after a 401. A token that has already been replaced is ignored. */
  invalidateAccessToken(accessToken: string): void
  /** Stores the tokens of an interactive sign-in and discards all earlier access tokens and failures. */
  storeSignIn(challenge: SignInChallenge, tokens: TokenResponse): Promise<void>
}

export interface TokenProviderOptions {
  client: IdentityClient
  homeTenantId: string
  /** The keychain, restricted to one account. */
  secureStorage: KeyValueStorage
  clock: Clock
}

interface AccessToken {
  value: string
  idToken: string | undefined
  refreshAt: number
}

export function getRefreshTokenKey(tenantId: string): string {
  return `refreshToken.v1.${tenantId}`
}

export function createTokenProvider({
  client,
  homeTenantId,
  secureStorage,
  clock,
}: TokenProviderOptions): TokenProvider {
  // All three maps are keyed by tenant and audience.
  const accessTokens = new Map<string, AccessToken>()
  const pendingRefreshes = new Map<string, Promise<AccessToken>>()
  /** Failures that only an interactive sign-in resolves. Repeating their refresh would only load the identity service. */
  const permanentFailures = new Map<string, VaultError>()
  let lastTask: Promise<unknown> = Promise.resolve()

  const getCacheKey = ({ tenantId, audience }: SignInChallenge): string => `${tenantId}/${audience}`

  /** Each use of a refresh token yields its successor, so tasks that touch one run one at a time. */
  function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = lastTask.then(task)
    lastTask = result.catch(() => undefined)
    return result
  }

  async function storeTokens(
    challenge: SignInChallenge,
    tokens: TokenResponse,
    storageKey: string
  ): Promise<AccessToken> {
    if (tokens.refresh_token) await secureStorage.setItem(storageKey, tokens.refresh_token)
    const refreshAt = clock.getTime() + tokens.expires_in * 1000 - EXPIRY_MARGIN_MS
    const accessToken = { value: tokens.access_token, idToken: tokens.id_token, refreshAt }
    accessTokens.set(getCacheKey(challenge), accessToken)
    return accessToken
  }

  /** A guest tenant uses the home tenant's refresh token until it has had a sign-in of its own. */
  async function redeemRefreshToken(challenge: SignInChallenge): Promise<AccessToken> {
    for (const storageKey of [challenge.tenantId, homeTenantId].map(getRefreshTokenKey)) {
      const refreshToken = await secureStorage.getItem(storageKey)
      if (refreshToken === null) continue
      const tokens = await requestTokens(client, challenge, {
        grant_type: 'refresh_token',
        refresh_token: refreshToken,
      })
      return storeTokens(challenge, tokens, storageKey)
    }
    throw new VaultError('signInRequired', { challenge })
  }

  async function refreshAccessToken(challenge: SignInChallenge): Promise<AccessToken> {
    const cacheKey = getCacheKey(challenge)
    try {
      return await redeemRefreshToken(challenge)
    } catch (error) {
      if (isVaultError(error, 'signInRequired', 'consentRequired', 'signInBlocked'))
        permanentFailures.set(cacheKey, error)
      throw error
    } finally {
      pendingRefreshes.delete(cacheKey)
    }
  }

  async function resolveAccessToken(challenge: SignInChallenge): Promise<AccessToken> {
    const cacheKey = getCacheKey(challenge)
    const cachedToken = accessTokens.get(cacheKey)
    if (cachedToken && clock.getTime() < cachedToken.refreshAt) return cachedToken
    const failure = permanentFailures.get(cacheKey)
    if (failure) throw failure

    const refresh = pendingRefreshes.get(cacheKey) ?? enqueueTask(() => refreshAccessToken(challenge))
    pendingRefreshes.set(cacheKey, refresh)
    return refresh
  }

  return {
    getAccessToken: async (tenantId, audience) => (await resolveAccessToken({ tenantId, audience })).value,
    getIdentity: async (tenantId) =>
      parseIdentity((await resolveAccessToken({ tenantId, audience: 'management' })).idToken),
    invalidateAccessToken(accessToken) {
      for (const [cacheKey, { value }] of accessTokens) if (value === accessToken) accessTokens.delete(cacheKey)
    },
    storeSignIn: (challenge, tokens) =>
      enqueueTask(async () => {
        accessTokens.clear()
        permanentFailures.clear()
        await storeTokens(challenge, tokens, getRefreshTokenKey(challenge.tenantId))
      }),
  }
}
