import type { z } from 'zod'
import type { AzureClient, AzureRequest, RequestOptions } from '../http/azureClient'
import { collectPages, iteratePages } from '../http/paging'
import { runLongOperation } from '../http/polling'
import { buildManagementRequest } from '../http/requests'
import type { HttpMethod } from '../http/transport'
import { catchNotFound } from '../http/VaultError'
import type { ResourceReference } from './resourceId'

type RequestParts = Pick<AzureRequest, 'body' | 'headers' | 'signal'>

/** Azure Resource Manager requests by resource id, in one API version. */
export interface ResourceClient {
  buildRequest(method: HttpMethod, resource: ResourceReference, parts?: RequestParts): AzureRequest
  get<T>(resource: ResourceReference, schema: z.ZodType<T>, options?: RequestOptions): Promise<T>
  list<T>(collection: ResourceReference, schema: z.ZodType<T>, options?: RequestOptions): Promise<T[]>
  /** Resolves when the operation has finished. */
  write(method: 'PUT' | 'PATCH', resource: ResourceReference, parts: RequestParts): Promise<void>
  /** Resolves when the resource is gone, also when it did not exist. */
  delete(resource: ResourceReference, parts?: RequestParts): Promise<void>
}

/** Returns the headers that make a write fail with 412 unless the resource has `etag` or, for null, does not exist. */
export function getPreconditionHeaders(etag: string | null): Record<string, string> {
  return etag === null ? { 'If-None-Match': '*' } : { 'If-Match': etag }
}

export function createResourceClient(client: AzureClient, apiVersion: string): ResourceClient {
  const buildRequest: ResourceClient['buildRequest'] = (method, { id, tenantId }, parts) =>
    buildManagementRequest(client, method, id, { tenantId, apiVersion, ...parts })

  return {
    buildRequest,
    get: (resource, schema, options) => client.fetchJson(buildRequest('GET', resource, options), schema),
    list: (collection, schema, options) =>
      collectPages(iteratePages(client, buildRequest('GET', collection, options), schema)),
    write: (method, resource, parts) => runLongOperation(client, buildRequest(method, resource, parts)),
    async delete(resource, parts) {
      await catchNotFound(runLongOperation(client, buildRequest('DELETE', resource, parts)))
    },
  }
}
