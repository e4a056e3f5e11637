import axios, { type AxiosRequestConfig } from 'axios'
import type { FetchFunction } from '../platform'
import { VaultError } from './VaultError'

export const REQUEST_TIMEOUT_MS = 30_000

export type HttpMethod = 'GET' | 'PUT' | 'POST' | 'PATCH' | 'DELETE'

export interface HttpRequest {
  method: HttpMethod
  url: string
  headers?: Record<string, string>
  /** An object is sent as JSON. */
  body?: unknown
  signal?: AbortSignal
}

export interface HttpResponse {
  status: number
  /** Names are lower case. */
  headers: Record<string, string | undefined>
  body: unknown
}

/** Resolves for every HTTP status. Rejects with `timeout`, `cancelled` or `unreachable`. */
export type Transport = (request: HttpRequest) => Promise<HttpResponse>

export function createTransport(fetch: FetchFunction): Transport {
  const instance = axios.create({
    // The XHR adapter follows redirects, which would carry the token to another host.
    adapter: 'fetch',
    maxRedirects: 0,
    // `Request: null` makes axios call `fetch(url, init)`. React Native's Request polyfill drops `redirect`.
    env: { fetch, Request: null } as unknown as AxiosRequestConfig['env'],
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    // Android writes cacheable responses to disk.
    headers: { Accept: 'application/json', 'Cache-Control': 'no-store' },
  })

  return async ({ method, url, headers, body, signal }) => {
    try {
      const response = await instance.request({ method, url, headers, data: body, signal })
      return {
        status: response.status,
        headers: { ...response.headers } as HttpResponse['headers'],
        body: response.data,
      }
    } catch (error) {
      // An AxiosError holds the request body and the token, so it is never rethrown or kept as `cause`.
      if (signal?.aborted) throw new VaultError('cancelled')
      throw new VaultError(axios.isAxiosError(error) && error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable')
    }
  }
}
