import type { z } from 'zod'
import type { TokenProvider } from '../auth/tokenProvider'
import { type Audience, type Cloud, getUrlAudience } from '../model/cloud'
import { parseChallenge } from './parseChallenge'
import { parseErrorResponse } from './parseErrorResponse'
import { getBackoffMs, getRetryAfterMs, MAX_RETRY_DELAY_MS, MAX_THROTTLE_RETRIES } from './retryDelay'
import { sleep } from './sleep'
import type { HttpRequest, HttpResponse, Transport } from './transport'
import { isVaultError, VaultError } from './VaultError'

export interface AzureRequest extends HttpRequest {
  tenantId: string
  /** Marks a POST that changes nothing, so that its failure has no unknown outcome. */
  isReadOnly?: boolean
}

export interface RequestOptions {
  signal?: AbortSignal
}

export interface AzureClient {
  cloud: Cloud
  /** Aborts when the account scope is disposed of. */
  signal: AbortSignal
  tokens: TokenProvider
  /** Resolves with a 2xx response and rejects with a `VaultError` otherwise. */
  send(request: AzureRequest): Promise<HttpResponse>
  /** As `send`, and parses the body with `schema`. */
  fetchJson<T>(request: AzureRequest, schema: z.ZodType<T>): Promise<T>
}

export interface AzureClientOptions {
  cloud: Cloud
  transport: Transport
  tokens: TokenProvider
  signal: AbortSignal
}

export function parseBody<T>(body: unknown, schema: z.ZodType<T>): T {
  const result = schema.safeParse(body)
  if (!result.success) throw new VaultError('invalidResponse', { code: result.error.issues[0]?.path.join('.') })
  return result.data
}

function resolveTarget(cloud: Cloud, urlText: string): { url: URL; audience: Audience } {
  const url = URL.canParse(urlText) ? new URL(urlText) : null
  const audience = url && getUrlAudience(cloud, url)
  if (!url || !audience) throw new VaultError('untrustedUrl')
  return { url, audience }
}

/** Flags the failures after which Azure may still have applied a write. */
function markUnknownOutcome(error: unknown, request: AzureRequest): unknown {
  if (!isVaultError(error, 'timeout', 'unreachable', 'server', 'invalidResponse')) return error
  const isWrite = request.method !== 'GET' && !request.isReadOnly
  return new VaultError(error.kind, { ...error.details, isOutcomeUnknown: isWrite })
}

export function createAzureClient({ cloud, transport, tokens, signal: scopeSignal }: AzureClientOptions): AzureClient {
  /** Tenants that vaults named in a 401 challenge, by vault host. */
  const challengedTenants = new Map<string, string>()
  const activeControllers = new Set<AbortController>()
  scopeSignal.addEventListener('abort', () => {
    for (const controller of activeControllers) controller.abort()
  })

  async function sendAuthenticated(request: AzureRequest, signal: AbortSignal): Promise<HttpResponse> {
    const { url, audience } = resolveTarget(cloud, request.url)
    let hasRefreshed = false
    let hasChangedTenant = false

    while (true) {
      if (signal.aborted) throw new VaultError('cancelled')
      const tenantId = challengedTenants.get(url.hostname) ?? request.tenantId
      const accessToken = await tokens.getAccessToken(tenantId, audience)
      const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` }
      const response = await transport({ ...request, url: url.href, headers, signal }).catch((error: unknown) => {
        throw markUnknownOutcome(error, request)
      })
      if (response.status !== 401) return response

      const { claims, tenantId: expectedTenantId } = parseChallenge(response.headers['www-authenticate'])
      if (claims) throw new VaultError('signInRequired', { status: 401, challenge: { tenantId, audience, claims } })
      if (audience === 'vault' && expectedTenantId && expectedTenantId !== tenantId && !hasChangedTenant) {
        challengedTenants.set(url.hostname, expectedTenantId)
        hasChangedTenant = true
      } else if (!hasRefreshed) {
        tokens.invalidateAccessToken(accessToken)
        hasRefreshed = true
      } else {
        throw new VaultError('signInRequired', { status: 401, challenge: { tenantId, audience } })
      }
    }
  }

  async function sendWithRetries(request: AzureRequest, signal: AbortSignal): Promise<HttpResponse> {
    for (let retryCount = 0; ; retryCount += 1) {
      const response = await sendAuthenticated(request, signal)
      if (signal.aborted) throw new VaultError('cancelled')
      if (response.status >= 200 && response.status < 300) return response

      const delayMs = getRetryAfterMs(response) ?? getBackoffMs(retryCount)
      const canRetry = response.status === 429 && retryCount < MAX_THROTTLE_RETRIES && delayMs <= MAX_RETRY_DELAY_MS
      if (!canRetry) throw markUnknownOutcome(parseErrorResponse(response), request)
      await sleep(delayMs, signal)
    }
  }

  // `AbortSignal.any` is avoided: React Native's keeps a listener on the long-lived scope signal for every call.
  async function send(request: AzureRequest): Promise<HttpResponse> {
    if (scopeSignal.aborted || request.signal?.aborted) throw new VaultError('cancelled')
    const controller = new AbortController()
    const abortRequest = (): void => controller.abort()
    activeControllers.add(controller)
    request.signal?.addEventListener('abort', abortRequest)
    try {
      return await sendWithRetries(request, controller.signal)
    } finally {
      activeControllers.delete(controller)
      request.signal?.removeEventListener('abort', abortRequest)
    }
  }

  async function fetchJson<T>(request: AzureRequest, schema: z.ZodType<T>): Promise<T> {
    const response = await send(request)
    try {
      return parseBody(response.body, schema)
    } catch (error) {
      throw markUnknownOutcome(error, request)
    }
  }

  return { cloud, signal: scopeSignal, tokens, send, fetchJson }
}
