import { CLOUDS, type CloudEnvironment, type FetchFunction, sleep, type WebCrypto } from '@keystow/core'
import { createNetworkError, dispatchRequest } from './http/dispatchRequest'
import { createFaultInjector, type FaultInjector, getFaultResponse } from './http/faults'
import { toFetchResponse } from './http/responses'
import type { FakeRequest } from './http/routing'
import type { CloudState } from './state/cloudState'

const DEFAULT_SLOW_DELAY_MS = 8000

export interface FakeCloudOptions {
  crypto: WebCrypto
  environment?: CloudEnvironment
  /** The delay of each response. */
  latencyMs?: number
  /** How long a delete, recover or purge continues after its response. */
  transitionMs?: number
}

export interface FakeCloud {
  state: CloudState
  faults: FaultInjector
  fetch: FetchFunction
  /** Returns an array that receives every later request. */
  recordRequests(): FakeRequest[]
}

function waitForAbort(signal: AbortSignal | null | undefined): Promise<never> {
  if (signal?.aborted) return Promise.reject(createNetworkError())
  return new Promise((_resolve, reject) => signal?.addEventListener('abort', () => reject(createNetworkError())))
}

/** Returns an empty in-memory Azure cloud that answers Entra, Resource Manager and Key Vault requests. */
export function createFakeCloud({
  crypto,
  environment = 'commercial',
  latencyMs = 0,
  transitionMs = 2000,
}: FakeCloudOptions): FakeCloud {
  const state: CloudState = {
    environment,
    cloud: CLOUDS[environment],
    crypto,
    clientAddress: '203.0.113.24',
    transitionMs,
    users: [],
    tenants: [],
    subscriptions: [],
    roleAssignments: [],
    vaults: new Map(),
  }
  const faults = createFaultInjector()
  const requestLogs: FakeRequest[][] = []

  async function handleFetch(
    url: string,
    { method = 'GET', headers, body, signal }: RequestInit = {}
  ): Promise<Response> {
    const request = { method, url: new URL(url), headers: new Headers(headers), bodyText: String(body ?? '') }
    for (const requestLog of requestLogs) requestLog.push(request)

    const fault = faults.take(request)
    if (fault?.type === 'unreachable') throw createNetworkError()
    if (fault?.type === 'timeout') return waitForAbort(signal)
    const delayMs = fault?.type === 'slow' ? (fault.delayMs ?? DEFAULT_SLOW_DELAY_MS) : latencyMs
    if (delayMs > 0) await sleep(delayMs, signal)

    const response = (fault && getFaultResponse(fault, request)) ?? (await dispatchRequest(state, request))
    return fault?.type === 'lostResponse' ? waitForAbort(signal) : toFetchResponse(response)
  }

  return {
    state,
    faults,
    fetch: handleFetch,
    recordRequests() {
      const requestLog: FakeRequest[] = []
      requestLogs.push(requestLog)
      return requestLog
    },
  }
}
