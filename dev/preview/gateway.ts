import type { HttpTarget } from '@/types/http'

import { FAILED_HEADER, GATEWAY_PORT, OUTSIDE_HEADER } from '../gateway/protocol'
import { failInAirplaneMode } from '../panel/airplaneMode'
import { showNotice } from '../panel/panelStore'

export const ONLY_DEMO_SERVERS =
  'The browser preview reaches only the demo servers. Use a development build for a real NAS.'

/** An address that a browser can load as it is. The gateway adds the target's headers. */
export function gatewayUrl({ url, headers }: HttpTarget): string {
  // A downloaded file is in the page's own memory.
  if (url.startsWith('blob:')) return url
  return actionUrl('forward', { url, headers })
}

/** Rejects when no reply came, as a request straight to the target would. */
export async function fetchThroughGateway(
  target: HttpTarget,
  init?: RequestInit,
): Promise<Response> {
  failInAirplaneMode()
  return send(gatewayUrl(target), init)
}

export async function callGateway<Result>(action: string, argument: unknown): Promise<Result> {
  const response = await send(actionUrl(action, argument), { method: 'POST' })
  return response.json()
}

function actionUrl(action: string, argument: unknown): string {
  const query = new URLSearchParams({ argument: JSON.stringify(argument) })
  return `http://127.0.0.1:${GATEWAY_PORT}/${action}?${query}`
}

async function send(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, { cache: 'no-store', ...init })
  if (response.headers.has(OUTSIDE_HEADER)) showNotice(ONLY_DEMO_SERVERS)
  if (response.headers.has(FAILED_HEADER)) throw new Error('The gateway got no reply')
  return response
}
