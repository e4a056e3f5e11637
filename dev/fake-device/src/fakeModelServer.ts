import { type FetchFunction, sleep } from '@keystow/core'
import type { ModelMessage } from '@keystow/core/assistant'

export const FAKE_HOSTED_ORIGIN = 'https://models.example.com'
export const FAKE_LOCAL_ORIGIN = 'http://192.168.1.20:11434'
/** The hosted origin requires it. The local one takes no key. */
export const FAKE_API_KEY = 'sample-model-key'

const MODEL_NAMES = ['sample-large', 'sample-small']
const REPORTED_TOKEN_COUNT = 640

const ERROR_RESPONSES = {
  unauthorized: { status: 401, message: 'Invalid API Key' },
  rateLimited: { status: 429, message: 'Rate limit reached' },
  contextOverflow: { status: 400, message: 'request exceeds the available context size' },
  notFound: { status: 404, message: 'File Not Found' },
  serverError: { status: 500, message: 'Internal error' },
}

/** `timeout` never responds. `stall` and `disconnect` happen after the reply's first words. */
export type ModelFault = keyof typeof ERROR_RESPONSES | 'timeout' | 'stall' | 'disconnect' | 'unreachable' | 'noUsage'

export interface FakeModelServer {
  /** Answers the two fake origins in process, and passes every other request on. */
  fetch: FetchFunction
  requests: { url: string; headers: Record<string, string>; body: string | undefined }[]
  setFault(fault: ModelFault | null): void
}

export interface FakeModelServerOptions {
  fallbackFetch?: FetchFunction
  /** The delay before each word of a reply. */
  wordDelayMs?: number
}

/** Repeats the answer that the prompt contains. */
export function getCannedReply(messages: readonly ModelMessage[]): string {
  const facts = /^<facts>(.*)<\/facts>/.exec(messages.at(-1)?.content ?? '')?.[1]
  const answer: unknown = facts && JSON.parse(facts).answer
  return typeof answer === 'string' ? answer : 'This is a canned reply from the fake model.'
}

function createErrorResponse(fault: keyof typeof ERROR_RESPONSES): Response {
  const { status, message } = ERROR_RESPONSES[fault]
  return new Response(JSON.stringify({ error: { code: status, message } }), { status })
}

function waitForAbort(signal: AbortSignal | null | undefined): Promise<never> {
  return new Promise((_resolve, reject) => signal?.addEventListener('abort', () => reject(new Error('Aborted'))))
}

function createEvents(reply: string, fault: ModelFault | null): string[] {
  const deltas = reply.split(/(?= )/).map((content) => JSON.stringify({ choices: [{ delta: { content } }] }))
  if (fault === 'stall' || fault === 'disconnect') return deltas.slice(0, 3)
  const finish = JSON.stringify({ choices: [{ delta: {}, finish_reason: 'stop' }] })
  const usage = JSON.stringify({ choices: [], usage: { total_tokens: REPORTED_TOKEN_COUNT } })
  return [...deltas, finish, ...(fault === 'noUsage' ? [] : [usage]), '[DONE]']
}

/** An OpenAI-compatible server as a `fetch` function. */
export function createFakeModelServer({
  fallbackFetch,
  wordDelayMs = 0,
}: FakeModelServerOptions = {}): FakeModelServer {
  const requests: FakeModelServer['requests'] = []
  let fault: ModelFault | null = null

  function streamReply(reply: string, signal: RequestInit['signal']): Response {
    const events = createEvents(reply, fault)
    const stream = new ReadableStream<Uint8Array>({
      async pull(controller) {
        if (wordDelayMs > 0) await sleep(wordDelayMs, signal)
        const event = events.shift()
        if (event) controller.enqueue(new TextEncoder().encode(`data: ${event}\n\n`))
        else if (fault === 'stall') await waitForAbort(signal)
        else controller.close()
      },
    })
    return new Response(stream, { headers: { 'Content-Type': 'text/event-stream' } })
  }

  async function handleFetch(url: string, init: RequestInit = {}): Promise<Response> {
    const { origin, pathname } = new URL(url)
    const isModelHost = origin === FAKE_HOSTED_ORIGIN || origin === FAKE_LOCAL_ORIGIN
    if (!isModelHost && fallbackFetch) return fallbackFetch(url, init)
    const request = { url, headers: init.headers as Record<string, string>, body: init.body as string | undefined }
    requests.push(request)

    if (!isModelHost || fault === 'unreachable') throw new TypeError('Network request failed')
    if (fault === 'timeout') return waitForAbort(init.signal)
    if (fault && fault in ERROR_RESPONSES) return createErrorResponse(fault as keyof typeof ERROR_RESPONSES)
    if (origin === FAKE_HOSTED_ORIGIN && request.headers.Authorization !== `Bearer ${FAKE_API_KEY}`)
      return createErrorResponse('unauthorized')
    if (pathname === '/v1/models') return new Response(JSON.stringify({ data: MODEL_NAMES.map((id) => ({ id })) }))

    const { model, messages } = JSON.parse(request.body ?? '{}')
    if (pathname !== '/v1/chat/completions' || !MODEL_NAMES.includes(model)) return createErrorResponse('notFound')
    return streamReply(getCannedReply(messages), init.signal)
  }

  return {
    fetch: handleFetch,
    requests,
    setFault(nextFault) {
      fault = nextFault
    },
  }
}
