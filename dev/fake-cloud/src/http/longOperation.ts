import { memoizeByOwner } from '@keystow/core'
import type { CloudState } from '../state/cloudState'
import { FakeHttpError, type FakeResponse } from './responses'
import { defineManagementRoute, type FakeRequest, type ManagementRoute, type RouteContext } from './routing'

const OPERATIONS_PATH = '/subscriptions/:subscriptionId/providers/Microsoft.Resources'

export interface LongOperationOptions extends FakeResponse {
  /** The header that names the URL to poll. */
  header: 'azure-asyncoperation' | 'location'
  /** Makes the operation end in failure. */
  error?: { code: string; message: string }
}

interface LongOperation extends Pick<LongOperationOptions, 'error'> {
  endsAt: number
}

const getOperations = memoizeByOwner((_state: CloudState) => new Map<string, LongOperation>())

/**
 * Returns the first response, 202 by default, of an operation that ends after `state.transitionMs`.
 * The caller applies the change itself. The route's path must have a `subscriptionId` parameter.
 */
export function startLongOperation(
  { state, request, getParameter }: RouteContext,
  { header, error, status = 202, headers, body }: LongOperationOptions
): FakeResponse {
  const operationId = state.crypto.randomUUID()
  getOperations(state).set(operationId, { endsAt: Date.now() + state.transitionMs, error })
  const path = OPERATIONS_PATH.replace(':subscriptionId', getParameter('subscriptionId'))
  const collection = header === 'location' ? 'operationResults' : 'operationStatuses'
  const query = `api-version=${request.url.searchParams.get('api-version')}`
  const url = `${request.url.origin}${path}/${collection}/${operationId}?${query}`
  return { status, body, headers: { ...headers, [header]: url } }
}

/** Polling URLs are opaque, so no OpenAPI document describes them. */
export function isPollingRequest({ url }: FakeRequest): boolean {
  return /\/(operationResults|operationStatuses)\//.test(url.pathname)
}

function getOperation({ state, getParameter }: RouteContext): LongOperation {
  const operation = getOperations(state).get(getParameter('operationId'))
  if (!operation) throw new FakeHttpError(404, 'OperationNotFound', 'The operation was not found.')
  return operation
}

export const longOperationRoutes: ManagementRoute[] = [
  defineManagementRoute('GET', `${OPERATIONS_PATH}/operationStatuses/:operationId`, null, (context) => {
    const { endsAt, error } = getOperation(context)
    if (Date.now() < endsAt) return { body: { status: 'InProgress' } }
    return { body: { status: error ? 'Failed' : 'Succeeded', error } }
  }),

  defineManagementRoute('GET', `${OPERATIONS_PATH}/operationResults/:operationId`, null, (context) => {
    const { endsAt, error } = getOperation(context)
    if (Date.now() < endsAt) return { status: 202, headers: { location: context.request.url.href } }
    if (error) throw new FakeHttpError(400, error.code, error.message)
    return { body: { status: 'Succeeded' } }
  }),
]
