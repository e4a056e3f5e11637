import { z } from 'zod'
import type { FetchFunction } from '../../platform'
import type { ProviderFailure, RemoteKind } from './AssistantProvider'
import { parseEndpoint } from './endpoint'
import { startIdleTimeout } from './idleTimeout'

/** An OpenAI-compatible server. */
export interface ModelEndpoint {
  fetch: FetchFunction
  kind: RemoteKind
  baseUrl: string
  apiKey: string | null
}

/** It holds no part of the response, because servers quote the rejected key in their messages. */
export class ModelError extends Error {
  override readonly name = 'ModelError'
  readonly failure: ProviderFailure
  /** True when the server asked for `max_completion_tokens` in place of `max_tokens`. */
  readonly needsCompletionTokenLimit: boolean

  constructor(failure: ProviderFailure, responseText = '') {
    super(`Model request failed: ${failure}`)
    this.failure = failure
    this.needsCompletionTokenLimit = failure === 'badRequest' && responseText.includes('max_completion_tokens')
  }
}

export function isContextOverflow(responseText: string): boolean {
  return /context[ _](size|length|window)|too many tokens|prompt is too long/i.test(responseText)
}

function getFailure(status: number, responseText: string): ProviderFailure {
  if (status < 400) return 'redirected'
  if (status === 401 || status === 403) return 'unauthorized'
  if (status === 402 || status === 429) return 'rateLimited'
  if (status === 404) return 'notFound'
  if (status === 408 || status === 504) return 'timeout'
  if (status === 413 || isContextOverflow(responseText)) return 'contextOverflow'
  return status < 500 ? 'badRequest' : 'server'
}

/** Sends `body` with POST, or a GET without it. Rejects with a `ModelError` for any status but success. */
export async function sendModelRequest(
  { fetch, kind, baseUrl, apiKey }: ModelEndpoint,
  path: string,
  signal: AbortSignal,
  body?: string
): Promise<Response> {
  if (parseEndpoint(kind, baseUrl).baseUrl !== baseUrl) throw new ModelError('invalidEndpoint')
  const response = await fetch(baseUrl + path, {
    method: body ? 'POST' : 'GET',
    headers: {
      'Cache-Control': 'no-store',
      ...(body && { 'Content-Type': 'application/json' }),
      ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
    },
    body,
    signal,
    credentials: 'omit',
    // A redirect would carry the key and the prompt to a host that the user did not enter.
    redirect: 'manual',
  })
  if (response.ok) return response
  const responseText = await response.text()
  throw new ModelError(getFailure(response.status, responseText), responseText)
}

// Ollama returns `data: null` while it has no model.
const modelListSchema = z.object({ data: z.array(z.object({ id: z.string() })).nullable() })

export type ModelListResult = { models: string[]; failure?: undefined } | { failure: ProviderFailure }

export async function listModels(endpoint: ModelEndpoint, signal: AbortSignal): Promise<ModelListResult> {
  const timeout = startIdleTimeout(signal)
  try {
    const response = await sendModelRequest(endpoint, '/models', timeout.signal)
    const list = modelListSchema.safeParse(await response.json().catch(() => null))
    if (!list.success) return { failure: timeout.signal.aborted ? 'timeout' : 'invalidResponse' }
    return { models: [...new Set(list.data.data?.map(({ id }) => id))].sort() }
  } catch (error) {
    if (error instanceof ModelError) return { failure: error.failure }
    return { failure: timeout.signal.aborted ? 'timeout' : 'unreachable' }
  } finally {
    timeout.dispose()
  }
}
