import type { OutgoingRequest } from '@/lib/api/sendRequest'
import type { Session } from '@/types/credential'
import type { HttpTarget } from '@/types/http'
import type { Route } from '@/types/router'

import type { ApiEndpoint } from './catalog'

type Value = string | number | boolean | null | string[] | number[]

/** An undefined value is left out. */
export type Params = Record<string, Value | undefined>

/** All that one request to one API needs. */
export interface Invocation {
  route: Route
  session: Session | null
  endpoint: ApiEndpoint
  method: string
  params?: Params
}

/**
 * JSON-format APIs try every value as JSON first, so an unquoted name such as 2024 would arrive as
 * a number. `URLSearchParams` is no use here: it writes a space as +, which DSM 6 reads literally.
 */
export function encodeParams(params: Params, format: ApiEndpoint['format']): string {
  const toText = format === 'json' ? JSON.stringify : String
  return Object.entries(params)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(toText(value))}`)
    .join('&')
}

/** Some releases ignore a POST's query, and a URL ends up in logs, so everything is in the body. */
export function formPost(invocation: Invocation): OutgoingRequest {
  const { route, session, endpoint } = invocation
  return {
    method: 'POST',
    url: `${route.baseUrl}/webapi/${endpoint.path}`,
    headers: { ...headersFor(route, session), 'Content-Type': 'application/x-www-form-urlencoded' },
    body: encodeInvocation(invocation),
  }
}

/** For discovery, and for requests that carry a file, which the phone's own transfer code sends. */
export function queryTarget(invocation: Invocation): HttpTarget {
  const { route, session, endpoint } = invocation
  return {
    url: `${route.baseUrl}/webapi/${endpoint.path}?${encodeInvocation(invocation)}`,
    headers: headersFor(route, session),
  }
}

export function headersFor(route: Route, session: Session | null): Record<string, string> {
  const headers = { ...route.headers }
  const cookies = [...route.cookies]
  if (session?.carrier === 'cookie') cookies.push(`id=${session.id}`)
  if (cookies.length > 0) headers.Cookie = cookies.join('; ')
  if (session?.token) headers['X-SYNO-TOKEN'] = session.token
  return headers
}

function encodeInvocation({ session, endpoint, method, params }: Invocation): string {
  const routing = encodeParams({ api: endpoint.api, version: endpoint.version, method }, 'bare')
  const sessionId = session?.carrier === 'parameter' ? session.id : undefined
  const values = encodeParams({ ...params, _sid: sessionId }, endpoint.format)
  return values ? `${routing}&${values}` : routing
}
