import {
  createFakeModelServer,
  FAKE_API_KEY,
  FAKE_HOSTED_ORIGIN,
} from '../../../../../dev/fake-device/src/fakeModelServer'
import { listModels } from './modelClient'
import { createRemoteProvider } from './remoteProvider'

const ENDPOINT = { kind: 'hosted', baseUrl: `${FAKE_HOSTED_ORIGIN}/v1`, apiKey: FAKE_API_KEY }
// Estimated at 5 tokens.
const MESSAGES = [{ role: 'user', content: 'Hi' }]

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function requestReply(endpoint, overrides = {}) {
  const request = {
    messages: MESSAGES,
    maxTokens: 100,
    signal: new AbortController().signal,
    onText() {},
    ...overrides,
  }
  const reply = createRemoteProvider({ ...ENDPOINT, ...endpoint }, 'sample-small').answer(request)
  await jest.advanceTimersByTimeAsync(600_000)
  return reply
}

function createFaultyFetch(fault) {
  const server = createFakeModelServer()
  server.setFault(fault)
  return server.fetch
}

test.each([
  [null, 'complete', 640],
  ['noUsage', 'complete', 20],
  ['unauthorized', 'unauthorized', 0],
  ['rateLimited', 'rateLimited', 0],
  ['contextOverflow', 'contextOverflow', 0],
  ['notFound', 'notFound', 0],
  ['serverError', 'server', 0],
  ['unreachable', 'unreachable', 0],
  ['timeout', 'timeout', 5],
  ['stall', 'timeout', 8],
  ['disconnect', 'interrupted', 8],
])('the fault %s ends as %s and counts %i tokens', async (fault, outcome, tokenCount) => {
  expect(await requestReply({ fetch: createFaultyFetch(fault) })).toMatchObject({ outcome, tokenCount })
})

test('a slow reply does not time out while words keep arriving', async () => {
  const { fetch } = createFakeModelServer({ wordDelayMs: 40_000 })
  expect((await requestReply({ fetch })).outcome).toBe('complete')
})

test('a stopped reply keeps its text and counts an estimate', async () => {
  const controller = new AbortController()
  setTimeout(() => controller.abort(), 1000)
  expect(await requestReply({ fetch: createFaultyFetch('stall') }, { signal: controller.signal })).toMatchObject({
    outcome: 'stopped',
    text: 'This is a',
    tokenCount: 8,
    isTokenCountEstimated: true,
  })
})

test('the recorded request equals the one that the server received', async () => {
  const { fetch, requests } = createFakeModelServer()
  const { sentRequest } = await requestReply({ fetch })
  expect(sentRequest).toEqual({ url: 'https://models.example.com/v1/chat/completions', body: requests[0].body })
})

test('cleartext to a public address is refused before any request', async () => {
  const fetch = jest.fn()
  const { outcome } = await requestReply({ fetch, kind: 'local', baseUrl: 'http://models.example.com/v1' })
  expect([outcome, fetch.mock.calls]).toEqual(['invalidEndpoint', []])
})

test('a server that refuses max_tokens gets max_completion_tokens', async () => {
  const refusal = new Response("Unsupported parameter: 'max_tokens'. Use 'max_completion_tokens'.", { status: 400 })
  const fetch = jest.fn(createFakeModelServer().fetch).mockResolvedValueOnce(refusal)
  const { outcome, sentRequest } = await requestReply({ fetch })
  expect([outcome, JSON.parse(sentRequest.body).max_completion_tokens]).toEqual(['complete', 100])
})

test('a reply that ignores the token limit is cut off', async () => {
  expect(await requestReply({ fetch: createFakeModelServer().fetch }, { maxTokens: 1 })).toMatchObject({
    outcome: 'truncated',
    text: 'This is a',
  })
})

test.each([
  ['a web page', '<html></html>', 'invalidResponse'],
  ['an event that is not JSON', 'data: {\n\n', 'invalidResponse'],
  ['an error event', 'data: {"error":{"message":"overloaded"}}\n\n', 'server'],
])('%s in place of a completion ends as a failure', async (_description, body, expectedOutcome) => {
  expect((await requestReply({ fetch: async () => new Response(body) })).outcome).toBe(expectedOutcome)
})

test('the model list reports a wrong key', async () => {
  const endpoint = { ...ENDPOINT, fetch: createFakeModelServer().fetch, apiKey: 'wrong' }
  expect(await listModels(endpoint, new AbortController().signal)).toEqual({ failure: 'unauthorized' })
})
