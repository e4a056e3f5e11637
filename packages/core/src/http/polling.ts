import { z } from 'zod'
import type { AzureClient, AzureRequest } from './azureClient'
import { parseErrorResponse } from './parseErrorResponse'
import { getRetryAfterMs } from './retryDelay'
import { sleep } from './sleep'
import type { HttpResponse } from './transport'
import { isVaultError, rethrowAsUnconfirmed, VaultError } from './VaultError'

const POLL_INTERVAL_MS = 1000
const POLL_TIMEOUT_MS = 10 * 60_000

export interface PollOptions {
  signal?: AbortSignal
  intervalMs?: number
  timeoutMs?: number
}

/** Calls `isDone` until it resolves to true. Rejects with `timeout` once the waits add up to `timeoutMs`. */
export async function pollUntil(
  isDone: () => Promise<boolean>,
  { signal, intervalMs = POLL_INTERVAL_MS, timeoutMs = POLL_TIMEOUT_MS }: PollOptions = {}
): Promise<void> {
  for (let waitedMs = 0; !(await isDone()); waitedMs += intervalMs) {
    if (waitedMs >= timeoutMs) throw new VaultError('timeout', { isOutcomeUnknown: true })
    await sleep(intervalMs, signal)
  }
}

const operationStateSchema = z
  .object({
    status: z.string().optional(),
    properties: z.object({ provisioningState: z.string().optional() }).nullish(),
  })
  .transform(({ status, properties }) => (status ?? properties?.provisioningState)?.toLowerCase())
  .catch(undefined)

/** Throws `operationFailed` when the body reports a failed or cancelled operation. */
function isOperationFinished(response: HttpResponse): boolean {
  const state = operationStateSchema.parse(response.body)
  if (state === 'failed' || state === 'canceled') throw parseErrorResponse(response, 'operationFailed')
  return state === undefined ? response.status !== 202 : state === 'succeeded'
}

/** Sends an Azure Resource Manager write and resolves when the operation has finished. */
export async function runLongOperation(client: AzureClient, request: AzureRequest): Promise<void> {
  let response = await client.send(request)
  const operationUrl = response.headers['azure-asyncoperation']
  if (!operationUrl && isOperationFinished(response)) return

  const url = operationUrl ?? response.headers.location ?? request.url
  const { tenantId, signal = client.signal } = request
  let waitedMs = 0
  do {
    if (waitedMs >= POLL_TIMEOUT_MS) throw new VaultError('timeout', { isOutcomeUnknown: true })
    const delayMs = Math.max(getRetryAfterMs(response) ?? 0, POLL_INTERVAL_MS)
    await sleep(delayMs, signal)
    waitedMs += delayMs
    try {
      response = await client.send({ method: 'GET', url, tenantId, signal })
    } catch (error) {
      if (request.method === 'DELETE' && isVaultError(error, 'notFound')) return
      rethrowAsUnconfirmed(error)
    }
  } while (!isOperationFinished(response))
}
