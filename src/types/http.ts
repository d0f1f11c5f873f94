/** A URL with the headers that make it work. Both can hold a session id: never store or log one. */
export interface HttpTarget {
  url: string
  headers: Record<string, string>
}

export interface HttpRequest extends HttpTarget {
  method: 'GET' | 'POST'
  body?: string
  /** Hang up once the headers have come, and answer with an empty body. */
  headersOnly?: boolean
  signal: AbortSignal
}

export interface HttpResponse {
  status: number
  /** Names are in lower case. */
  headers: Record<string, string | undefined>
  body: string
}

/** Sends one request. It follows no redirect, keeps no cookies and reads no body past the limit. */
export type Http = (request: HttpRequest) => Promise<HttpResponse>
