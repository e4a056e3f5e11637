import { jwtDecode } from 'jwt-decode'
import { CLIENT_ID, startIdentityServer, TENANT_ID } from '../../tests/identityServer'
import { createTransport } from '../http/transport'
import { CLOUDS } from '../model/cloud'
import { createMemoryStorage } from '../storage/keyValueStorage'
import { signIn } from './signIn'
import { createTokenProvider, getRefreshTokenKey } from './tokenProvider'

const CHALLENGE = { tenantId: TENANT_ID, audience: 'management' }

let server
beforeAll(async () => {
  // oidc-provider prints notices about its in-memory adapter and development keys.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined)
  jest.spyOn(console, 'info').mockImplementation(() => undefined)
  server = await startIdentityServer()
})
afterAll(() => server.close())

function createClient() {
  const fetchSpy = jest.fn(fetch)
  return {
    fetchSpy,
    cloud: { ...CLOUDS.commercial, loginUrl: server.loginUrl },
    clientId: CLIENT_ID,
    transport: createTransport(fetchSpy),
  }
}

async function setUpSignedInProvider() {
  const client = createClient()
  const secureStorage = createMemoryStorage()
  const clock = { offsetMs: 0, getTime: () => Date.now() + clock.offsetMs }
  const createProvider = () => createTokenProvider({ client, homeTenantId: TENANT_ID, secureStorage, clock })
  const provider = createProvider()
  await provider.storeSignIn(CHALLENGE, (await signIn(client, server.authorization, CHALLENGE)).tokens)
  client.fetchSpy.mockClear()
  return {
    client,
    provider,
    createProvider,
    clock,
    secureStorage,
    getRefreshToken: () => secureStorage.getItem(getRefreshTokenKey(TENANT_ID)),
  }
}

test('a sign-in with PKCE yields the identity', async () => {
  expect((await signIn(createClient(), server.authorization, CHALLENGE)).identity).toEqual({
    objectId: 'object-id',
    tenantId: TENANT_ID,
    displayName: 'Test user',
    username: 'user@example.com',
  })
})

test('a code with the wrong verifier is refused', async () => {
  const authorize = async (request) => ({
    ...(await server.authorization.authorize(request)),
    codeVerifier: 'x'.repeat(43),
  })
  await expect(signIn(createClient(), { ...server.authorization, authorize }, CHALLENGE)).rejects.toMatchObject({
    details: { code: 'invalid_grant' },
  })
})

test('declining the consent prompt cancels the sign-in', async () => {
  const error = {
    error: 'access_denied',
    error_description: 'AADSTS65004: User declined to consent to access the app.',
  }
  const authorization = { ...server.authorization, authorize: async () => ({ type: 'error', error }) }
  await expect(signIn(createClient(), authorization, CHALLENGE)).rejects.toMatchObject({ kind: 'cancelled' })
})

test('concurrent refreshes for two audiences each get their own token', async () => {
  const provider = (await setUpSignedInProvider()).createProvider()

  const tokens = await Promise.all(
    ['management', 'vault'].map((audience) => provider.getAccessToken(TENANT_ID, audience))
  )

  expect(tokens.map((token) => jwtDecode(token).aud)).toEqual([
    'https://management.azure.com',
    'https://vault.azure.net',
  ])
})

test('20 concurrent requests share one refresh', async () => {
  const { provider, client } = await setUpSignedInProvider()

  const tokens = await Promise.all(Array.from({ length: 20 }, () => provider.getAccessToken(TENANT_ID, 'vault')))

  expect(new Set(tokens).size).toBe(1)
  expect(client.fetchSpy).toHaveBeenCalledTimes(1)
})

test('each rotated refresh token is stored and works after a restart', async () => {
  const { createProvider, getRefreshToken } = await setUpSignedInProvider()
  const refreshTokens = [await getRefreshToken()]

  for (let launch = 0; launch < 3; launch += 1) {
    await createProvider().getAccessToken(TENANT_ID, 'vault')
    refreshTokens.push(await getRefreshToken())
  }

  expect(new Set(refreshTokens).size).toBe(4)
})

test('access tokens are not stored', async () => {
  const { provider, secureStorage } = await setUpSignedInProvider()
  await provider.getAccessToken(TENANT_ID, 'vault')
  expect(await secureStorage.getAllKeys()).toEqual([`refreshToken.v1.${TENANT_ID}`])
})

test('a token is replaced shortly before it expires', async () => {
  const { provider, clock } = await setUpSignedInProvider()
  const firstToken = await provider.getAccessToken(TENANT_ID, 'management')
  clock.offsetMs = 56 * 60_000
  expect(await provider.getAccessToken(TENANT_ID, 'management')).not.toBe(firstToken)
})

test('a revoked grant asks for a sign-in and is not redeemed again', async () => {
  const { provider, client, getRefreshToken } = await setUpSignedInProvider()
  await server.revokeGrant(await getRefreshToken())

  await expect(provider.getAccessToken(TENANT_ID, 'vault')).rejects.toMatchObject({ kind: 'signInRequired' })
  await expect(provider.getAccessToken(TENANT_ID, 'vault')).rejects.toMatchObject({ kind: 'signInRequired' })
  expect(client.fetchSpy).toHaveBeenCalledTimes(1)
})

test('a new sign-in replaces a revoked grant', async () => {
  const { provider, client, getRefreshToken } = await setUpSignedInProvider()
  await server.revokeGrant(await getRefreshToken())
  await provider.getAccessToken(TENANT_ID, 'vault').catch(() => undefined)

  await provider.storeSignIn(CHALLENGE, (await signIn(client, server.authorization, CHALLENGE)).tokens)

  expect(jwtDecode(await provider.getAccessToken(TENANT_ID, 'vault')).aud).toBe('https://vault.azure.net')
})
