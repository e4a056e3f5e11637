import { createHttpHeaders, type HttpClient } from '@azure/core-rest-pipeline'
import type { FakeCloud } from '@keystow/fake-cloud'

/** Lets Microsoft's SDK clients send their requests to `cloud`. No request leaves the process. */
export function createSdkHttpClient(cloud: FakeCloud): HttpClient {
  return {
    async sendRequest(request) {
      const response = await cloud.fetch(request.url, {
        method: request.method,
        headers: request.headers.toJSON(),
        body: request.body as string | undefined,
      })
      const headers = createHttpHeaders(Object.fromEntries(response.headers))
      return { request, status: response.status, headers, bodyAsText: await response.text() }
    },
  }
}
