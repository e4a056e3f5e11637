import {
  addSubscription,
  addTenant,
  addVault,
  getVault,
  grantRoles,
  isTokenRequest,
  MFA_CLAIMS,
} from '@keystow/fake-cloud'
import { createSampleCloud, settle } from '../../tests/sampleCloud'
import { collectPages } from './paging'

const SECRET = { name: 'smtp-password' }
const NEW_SECRET = {
  name: 'new',
  value: 'marker-value',
  contentType: null,
  enabled: true,
  notBefore: null,
  expires: null,
  tags: {},
}

function setUpClient() {
  const context = createSampleCloud()
  const vault = context.getAddress('kv-payments-prod')
  const countVaultRequests = () => context.requests.filter((request) => !isTokenRequest(request)).length
  return {
    ...context,
    vault,
    countVaultRequests,
    readSecret: () => settle(context.api.secrets.getValue(vault, SECRET)),
  }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('401', () => {
  test('one 401 is answered with a silent refresh', async () => {
    const { cloud, readSecret, requests } = setUpClient()
    cloud.faults.add({ type: 'unauthorized', count: 1 })

    expect((await readSecret()).value.metadata.name).toBe('smtp-password')
    expect(requests.filter(isTokenRequest)).toHaveLength(2)
  })

  test('a second 401 asks for a sign-in', async () => {
    const { cloud, readSecret, countVaultRequests, vault } = setUpClient()
    cloud.faults.add({ type: 'unauthorized' })

    expect((await readSecret()).error).toMatchObject({
      kind: 'signInRequired',
      details: { challenge: { tenantId: vault.tenantId, audience: 'vault' } },
    })
    expect(countVaultRequests()).toBe(2)
  })

  test('a claims challenge asks for a sign-in with the decoded claims', async () => {
    const { cloud, readSecret } = setUpClient()
    cloud.faults.add({ type: 'claimsChallenge' })

    expect((await readSecret()).error.details.challenge.claims).toBe(MFA_CLAIMS)
  })

  test("a vault in another tenant is read with a token for the challenge's tenant", async () => {
    const { cloud, api, company, getAddress } = setUpClient()
    const subscription = addSubscription(cloud.state, addTenant(cloud.state, 'Partner', 'partner.example'), 'Partner')
    grantRoles(cloud.state, company.administrator, subscription, ['secretsUser'])
    addVault(cloud.state, subscription, { name: 'kv-partner' })

    const vault = { ...getAddress('kv-partner'), tenantId: company.tenant.id }
    expect(await settle(collectPages(api.items.list(vault, 'secret')))).toEqual({ value: [] })
  })
})

describe('403', () => {
  test('a firewall refusal carries the address that Azure saw', async () => {
    const { api, getAddress } = setUpClient()
    const { error } = await settle(api.secrets.getValue(getAddress('kv-data-prod'), SECRET))
    expect(error).toMatchObject({ kind: 'firewall', details: { clientAddress: '203.0.113.24' } })
  })

  test('a private-only vault is not reported as a missing role', async () => {
    const { cloud, readSecret } = setUpClient()
    getVault(cloud.state, 'kv-payments-prod').properties.publicNetworkAccess = 'Disabled'
    expect((await readSecret()).error.kind).toBe('privateOnly')
  })
})

describe('429', () => {
  test('the retry waits for Retry-After', async () => {
    const { cloud, api, vault, countVaultRequests } = setUpClient()
    cloud.faults.add({ type: 'throttled', retryAfterSeconds: 7, count: 1 })
    const request = api.secrets.getValue(vault, SECRET)

    await jest.advanceTimersByTimeAsync(6900)
    expect(countVaultRequests()).toBe(1)
    await jest.advanceTimersByTimeAsync(200)
    expect((await request).metadata.name).toBe('smtp-password')
  })

  test('without Retry-After the client gives up after five retries', async () => {
    const { cloud, readSecret, countVaultRequests } = setUpClient()
    cloud.faults.add({ type: 'throttled' })

    expect((await readSecret()).error.kind).toBe('throttled')
    expect(countVaultRequests()).toBe(6)
  })

  test('a Retry-After of an hour fails at once', async () => {
    const { cloud, readSecret, countVaultRequests } = setUpClient()
    cloud.faults.add({ type: 'throttled', retryAfterSeconds: 3600 })

    expect((await readSecret()).error.kind).toBe('throttled')
    expect(countVaultRequests()).toBe(1)
  })
})

describe('timeout', () => {
  test('an unanswered read fails after 30 seconds', async () => {
    const { cloud, readSecret } = setUpClient()
    cloud.faults.add({ type: 'timeout' })
    const startTime = Date.now()

    expect((await readSecret()).error).toMatchObject({ kind: 'timeout', details: {} })
    expect(Math.round((Date.now() - startTime) / 1000)).toBe(30)
  })

  test('an unanswered write is sent once and has an unknown outcome', async () => {
    const { cloud, api, vault, countVaultRequests } = setUpClient()
    cloud.faults.add({ type: 'lostResponse' })

    expect((await settle(api.secrets.set(vault, NEW_SECRET))).error.details.isOutcomeUnknown).toBe(true)
    expect(countVaultRequests()).toBe(1)
  })
})

test('an error holds neither the value nor the token', async () => {
  const { cloud, api, vault } = setUpClient()
  cloud.faults.add({ type: 'unreachable' })

  const { error } = await settle(api.secrets.set(vault, NEW_SECRET))
  expect(require('node:util').inspect(error, { depth: null, showHidden: true })).not.toMatch(/marker-value|Bearer/)
})

test('aborting the scope cancels a request in flight', async () => {
  const { cloud, api, vault, controller } = setUpClient()
  cloud.faults.add({ type: 'slow' })
  setTimeout(() => controller.abort(), 500)

  expect((await settle(api.secrets.getValue(vault, SECRET))).error.kind).toBe('cancelled')
})

test('paging continues past empty pages', async () => {
  const { cloud, api, vault } = setUpClient()
  cloud.faults.add({ type: 'emptyPage', count: 3 })

  const { value } = await settle(
    collectPages(api.items.listVersions(vault, { kind: 'secret', name: 'gateway-api-key' }))
  )
  expect(value).toHaveLength(60)
})

test.each([
  'http://kv-payments-prod.vault.azure.net/secrets',
  'https://kv-payments-prod.vault.azure.net:8443/secrets',
  'https://kv-payments-prod.vault.azure.net.example.com/secrets',
  'https://kv-payments-prod.vault.azure.net@example.com/secrets',
  'https://example.com/kv-payments-prod.vault.azure.net',
  'https://a.b.vault.azure.net/secrets',
  'https://vault.azure.net/secrets',
  'https://management.usgovcloudapi.net/tenants',
  'not a url',
])('nothing is sent to %s', async (url) => {
  const { client, vault, requests } = setUpClient()

  expect((await settle(client.send({ method: 'GET', url, tenantId: vault.tenantId }))).error.kind).toBe('untrustedUrl')
  expect(requests).toEqual([])
})
