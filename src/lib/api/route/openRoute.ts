import type { Endpoint, Route } from '@/types/router'

import type { RouteContext } from './routeContext'
import { serverOrigin } from './serverOrigin'
import { NasError } from '../nasError'

export async function openRoute(context: RouteContext, endpoint: Endpoint): Promise<Route> {
  const origin = serverOrigin(endpoint)
  const direct = { baseUrl: origin, headers: {}, cookies: [], tunnelled: false, endpoint }
  if (endpoint.portal) {
    // Without these two the relay answers with its own web page.
    return { ...direct, headers: { Referer: `${origin}/` }, cookies: ['type=tunnel'] }
  }

  const { serverId, tunnel } = context
  const { host, port, pin } = endpoint
  if (pin === null || tunnel === null) return direct
  try {
    const baseUrl = await tunnel.ensure({ serverId, host, port, sha256: pin })
    return { ...direct, baseUrl, tunnelled: true }
  } catch {
    throw new NasError('unreachable', 'Could not open the secure connection. Try again.')
  }
}
