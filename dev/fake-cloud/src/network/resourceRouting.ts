import { startLongOperation } from '../http/longOperation'
import { FakeHttpError, type FakeResponse } from '../http/responses'
import type { RouteContext } from '../http/routing'
import { RESOURCE_GROUP_PATH } from '../vaults/vaultResource'
import type { FakeResource, ResourceTable } from './networkState'

export const NETWORK_PROVIDER_PATH = `${RESOURCE_GROUP_PATH}/providers/Microsoft.Network`
export const SUBSCRIPTION_NETWORK_PATH = '/subscriptions/:subscriptionId/providers/Microsoft.Network'

/** Returns the request's path as a resource id, without its last `omittedSegmentCount` segments. */
export function getRoutedId({ request }: RouteContext, omittedSegmentCount = 0): string {
  const segments = decodeURIComponent(request.url.pathname).split('/')
  return segments.slice(0, segments.length - omittedSegmentCount).join('/')
}

export function getSubscriptionId({ getParameter }: RouteContext): string {
  return `/subscriptions/${getParameter('subscriptionId')}`
}

export function requireResource<Resource extends FakeResource<unknown>>(
  table: ResourceTable<Resource>,
  id: string
): Resource {
  const resource = table.get(id)
  if (!resource) throw new FakeHttpError(404, 'ResourceNotFound', `The resource '${id}' was not found.`)
  return resource
}

/** Throws 412 when the request's `If-Match` or `If-None-Match` header does not hold for `resource`. */
export function assertPreconditions({ request }: RouteContext, resource: FakeResource<unknown> | undefined): void {
  const expectedEtag = request.headers.get('if-match')
  if (expectedEtag !== null && expectedEtag !== resource?.etag) {
    throw new FakeHttpError(412, 'PreconditionFailed', 'The resource has been modified (etag mismatch).')
  }
  if (request.headers.get('if-none-match') === '*' && resource) {
    throw new FakeHttpError(412, 'PreconditionFailed', 'The resource exists already and hence cannot be created again.')
  }
}

/** Microsoft.Network answers its long operations with the `Azure-AsyncOperation` header. */
export function startNetworkOperation(context: RouteContext, response: FakeResponse = {}): FakeResponse {
  return startLongOperation(context, { header: 'azure-asyncoperation', ...response })
}

export function withProvisioningState(resource: FakeResource<object>, provisioningState = 'Succeeded'): object {
  return { ...resource, properties: { ...resource.properties, provisioningState } }
}
