export interface FakeResponse {
  /** Defaults to 200. */
  status?: number
  headers?: Record<string, string>
  body?: unknown
}

/** A route throws it to answer with Azure's error envelope. */
export class FakeHttpError extends Error {
  readonly response: FakeResponse

  constructor(status: number, code: string, message: string, innerCode?: string, headers?: Record<string, string>) {
    super(message)
    this.response = {
      status,
      headers,
      body: { error: { code, message, innererror: innerCode && { code: innerCode } } },
    }
  }
}

export function toFetchResponse({ status = 200, headers, body }: FakeResponse): Response {
  return new Response(body === undefined ? null : JSON.stringify(body), {
    status,
    headers: { 'content-type': 'application/json; charset=utf-8', ...headers },
  })
}
