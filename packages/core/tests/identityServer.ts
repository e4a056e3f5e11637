import { createHash, randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import Provider from 'oidc-provider'

export const TENANT_ID = '11111111-1111-4111-8111-000000000001'
export const CLIENT_ID = '22222222-2222-4222-8222-000000000002'
const REDIRECT_URI = 'app.keystow://auth'
const RESOURCES = ['https://management.azure.com', 'https://vault.azure.net']

function createProvider(issuer) {
  return new Provider(issuer, {
    clients: [
      {
        client_id: CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        grant_types: ['authorization_code', 'refresh_token'],
        redirect_uris: [REDIRECT_URI],
      },
    ],
    routes: { authorization: `/${TENANT_ID}/oauth2/v2.0/authorize`, token: `/${TENANT_ID}/oauth2/v2.0/token` },
    claims: { openid: ['sub', 'oid', 'tid'], profile: ['name', 'preferred_username'] },
    findAccount: (_context, sub) => ({
      accountId: sub,
      claims: () => ({
        sub,
        oid: 'object-id',
        tid: TENANT_ID,
        name: 'Test user',
        preferred_username: 'user@example.com',
      }),
    }),
    issueRefreshToken: () => true,
    rotateRefreshToken: true,
    ttl: { AccessToken: 3600, IdToken: 3600, RefreshToken: 3600, Grant: 3600, Interaction: 60, Session: 60 },
    features: {
      devInteractions: { enabled: false },
      resourceIndicators: {
        enabled: true,
        getResourceServerInfo: (_context, resource) => ({
          audience: resource,
          scope: `${resource}/.default`,
          accessTokenFormat: 'jwt',
        }),
      },
    },
  })
}

/** Entra names the resource in the scope, where RFC 8707 has a `resource` parameter. */
async function translateTokenRequest(request) {
  const form = new URLSearchParams(Buffer.concat(await Array.fromAsync(request)).toString())
  form.set('resource', form.get('scope').split('/.default')[0])
  form.delete('scope')
  request.body = Object.fromEntries(form)
}

/** Signs the user in and consents to both resources, as an administrator's consent would. */
async function finishInteraction(provider, request, response) {
  const grant = new provider.Grant({ accountId: 'user', clientId: CLIENT_ID })
  grant.addOIDCScope('openid profile offline_access')
  for (const resource of RESOURCES) grant.addResourceScope(resource, `${resource}/.default`)
  await provider.interactionFinished(request, response, {
    login: { accountId: 'user' },
    consent: { grantId: await grant.save() },
  })
}

/** Plays the browser: follows the redirects with cookies until the app's redirect URI. */
async function authorize({ authorizationEndpoint, clientId, scopes }) {
  const codeVerifier = randomBytes(32).toString('base64url')
  const parameters = new URLSearchParams([
    ['client_id', clientId],
    ['response_type', 'code'],
    ['redirect_uri', REDIRECT_URI],
    ['scope', scopes.join(' ')],
    ['code_challenge', createHash('sha256').update(codeVerifier).digest('base64url')],
    ['code_challenge_method', 'S256'],
    ...RESOURCES.map((resource) => ['resource', resource]),
  ])
  const cookies = []
  let url = new URL(`${authorizationEndpoint}?${parameters}`)
  while (url.protocol === 'http:') {
    const response = await fetch(url, { redirect: 'manual', headers: { cookie: cookies.join('; ') } })
    cookies.unshift(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]))
    url = new URL(response.headers.get('location'), url)
  }
  return { type: 'success', code: url.searchParams.get('code'), codeVerifier }
}

/** Starts oidc-provider on loopback with Entra's paths. It enforces PKCE and revokes a grant whose refresh token is reused. */
export async function startIdentityServer() {
  const server = createServer()
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const loginUrl = `http://127.0.0.1:${server.address().port}`
  const provider = createProvider(loginUrl)
  const handleRequest = provider.callback()

  server.on('request', async (request, response) => {
    if (request.url.startsWith('/interaction')) return finishInteraction(provider, request, response)
    if (request.method === 'POST') await translateTokenRequest(request)
    return handleRequest(request, response)
  })

  return {
    loginUrl,
    authorization: { redirectUri: REDIRECT_URI, authorize },
    async revokeGrant(refreshToken) {
      const { grantId } = await provider.RefreshToken.find(refreshToken)
      await (await provider.Grant.find(grantId)).destroy()
    },
    close: () => server.close().closeAllConnections(),
  }
}
