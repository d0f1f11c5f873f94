import { noop } from 'es-toolkit'

import { singleFlight } from '@/lib/singleFlight'
import type { Candidate, Route, ServerRouter } from '@/types/router'

import { openRoute } from './openRoute'
import type { RouteContext } from './routeContext'
import { inspect, readPin } from './trust'
import { cancelledError, hasKind } from '../nasError'

/**
 * With one address there is nothing to choose, and every connection checks the certificate by
 * itself. So this sends nothing ahead of a request, and looks at the address only after a failure.
 */
export function createSingleAddressRouter(
  context: RouteContext,
  candidate: Candidate,
): ServerRouter {
  const inspectOnce = singleFlight(() => inspect(context, candidate))
  let hasValidCertificate = false
  let isClosed = false

  async function route(): Promise<Route> {
    const pin = hasValidCertificate ? null : await readPin(context, candidate)
    if (isClosed) throw cancelledError()
    return openRoute(context, { ...candidate, pin })
  }

  async function recover(failed: Route, error: Error): Promise<void> {
    const endpoint = await inspectOnce()
    if (endpoint === null) throw error

    hasValidCertificate = endpoint.pin === null
    const isAnotherRoute = endpoint.pin !== failed.endpoint.pin
    if (!isAnotherRoute && !hasKind(error, 'unreachable')) throw error
  }

  return {
    route,
    verifiedRoute: route,
    recover,
    forget: noop,
    markUnverified: noop,
    async close() {
      isClosed = true
      await context.tunnel?.close(context.serverId)
    },
  }
}
