import { once } from 'node:events'
import { createServer } from 'node:http'
import { json } from 'node:stream/consumers'
import { listModels } from './modelClient'
import { createRemoteProvider } from './remoteProvider'

// Recorded from llama-server (llama.cpp 3c585b3). The model list and the last chunk's `timings` are shortened.
const CHUNK_FIELDS =
  '"created":1799594742,"id":"chatcmpl-R9DHmGagabPH0f5hi4eUHhgRGAnna6HA","model":"random.gguf","system_fingerprint":"b1-3c585b3","object":"chat.completion.chunk"'
const COMPLETION_STREAM = [
  `{"choices":[{"finish_reason":null,"index":0,"delta":{"role":"assistant","content":null}}],${CHUNK_FIELDS}}`,
  `{"choices":[{"finish_reason":null,"index":0,"delta":{"content":" item"}}],${CHUNK_FIELDS}}`,
  `{"choices":[{"finish_reason":null,"index":0,"delta":{"content":" secret"}}],${CHUNK_FIELDS}}`,
  `{"choices":[{"finish_reason":null,"index":0,"delta":{"content":" expires"}}],${CHUNK_FIELDS}}`,
  `{"choices":[{"finish_reason":"length","index":0,"delta":{}}],${CHUNK_FIELDS}}`,
  `{"choices":[],${CHUNK_FIELDS},"usage":{"completion_tokens":3,"prompt_tokens":56,"total_tokens":59,"prompt_tokens_details":{"cached_tokens":0}},"timings":{"cache_n":0,"prompt_n":56}}`,
  '[DONE]',
]
  .map((data) => `data: ${data}\n\n`)
  .join('')
const MODEL_LIST =
  '{"models":[{"name":"random.gguf","model":"random.gguf"}],"object":"list","data":[{"id":"random.gguf","aliases":[],"tags":[],"object":"model","created":1799594742,"owned_by":"llamacpp"}]}'
const WRONG_KEY = '{"error":{"message":"Invalid API Key","type":"authentication_error","code":401}}'
const CONTEXT_OVERFLOW =
  '{"error":{"code":400,"message":"request (6054 tokens) exceeds the available context size (4096 tokens), try increasing it","type":"exceed_context_size_error","n_prompt_tokens":6054,"n_ctx":4096}}'

let server

afterEach(() => {
  server.closeAllConnections()
  server.close()
})

async function startServer(respond) {
  const requests = []
  server = createServer(async (request, response) => {
    const body = request.method === 'POST' ? await json(request) : undefined
    requests.push({ url: request.url, authorization: request.headers.authorization, body })
    await respond(response)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const baseUrl = `http://127.0.0.1:${server.address().port}/v1`
  return { requests, endpoint: { fetch, kind: 'local', baseUrl, apiKey: 'loopback-key' } }
}

async function streamInFragments(response) {
  response.writeHead(200, { 'Content-Type': 'text/event-stream' })
  for (const fragment of COMPLETION_STREAM.match(/.{1,100}/gs)) {
    await new Promise((resolve) => response.write(fragment, () => setImmediate(resolve)))
  }
  response.end()
}

function requestReply(endpoint, overrides = {}) {
  return createRemoteProvider(endpoint, 'random.gguf').answer({
    messages: [{ role: 'user', content: 'hi' }],
    maxTokens: 3,
    signal: new AbortController().signal,
    onText() {},
    ...overrides,
  })
}

test('sends a streaming request that asks for usage', async () => {
  const { endpoint, requests } = await startServer(streamInFragments)
  await requestReply(endpoint)
  expect(requests).toEqual([
    {
      url: '/v1/chat/completions',
      authorization: 'Bearer loopback-key',
      body: {
        model: 'random.gguf',
        messages: [{ role: 'user', content: 'hi' }],
        max_tokens: 3,
        stream: true,
        stream_options: { include_usage: true },
      },
    },
  ])
})

test('reads the text and the reported usage from a fragmented stream', async () => {
  const { endpoint } = await startServer(streamInFragments)
  expect(await requestReply(endpoint)).toMatchObject({
    outcome: 'truncated',
    text: 'item secret expires',
    tokenCount: 59,
    isTokenCountEstimated: false,
  })
})

test('Stop closes the connection', async () => {
  let connectionClosed: Promise<unknown>
  const { endpoint } = await startServer((response) => {
    connectionClosed = once(response, 'close')
    response.write(COMPLETION_STREAM.slice(0, 600))
  })
  const controller = new AbortController()
  const reply = await requestReply(endpoint, {
    signal: controller.signal,
    onText: (text) => text && controller.abort(),
  })
  await connectionClosed
  expect(reply).toMatchObject({ outcome: 'stopped', text: 'item' })
})

test.each([
  [401, 'unauthorized', WRONG_KEY],
  [400, 'contextOverflow', CONTEXT_OVERFLOW],
])('reads the %i response as %s', async (status, expectedOutcome, body) => {
  const { endpoint } = await startServer((response) => response.writeHead(status).end(body))
  expect((await requestReply(endpoint)).outcome).toBe(expectedOutcome)
})

test('does not follow a redirect', async () => {
  const { endpoint, requests } = await startServer((response) => response.writeHead(307, { Location: '/moved' }).end())
  expect([(await requestReply(endpoint)).outcome, requests.length]).toEqual(['redirected', 1])
})

test('lists the models', async () => {
  const { endpoint } = await startServer((response) => response.end(MODEL_LIST))
  expect(await listModels(endpoint, new AbortController().signal)).toEqual({ models: ['random.gguf'] })
})
