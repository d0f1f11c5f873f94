import type { Http, HttpRequest } from '@/types/http'

import { RELAY_ID } from '../quickConnect/addresses'

const UNKNOWN_ID_REPLY = { status: 200, headers: {}, body: '{"errno":4}' }

export function isForQuickConnect({ url }: HttpRequest): boolean {
  return /\.quickconnect\.(to|cn)$/.test(new URL(url).hostname)
}

export function namesDemoId({ url, body = '' }: HttpRequest): boolean {
  const isInHostName = new URL(url).hostname.split('.').includes(RELAY_ID)
  return isInHostName || body.toLowerCase().includes(`"${RELAY_ID}"`)
}

/** A phone reaches the real QuickConnect service, where the demo's ID could be a stranger's. */
export function withholdDemoId(http: Http): Http {
  return async (request) =>
    isForQuickConnect(request) && namesDemoId(request) ? UNKNOWN_ID_REPLY : http(request)
}
