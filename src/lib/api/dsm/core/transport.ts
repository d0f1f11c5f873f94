import { hasKind, isConnectionError, NasError } from '@/lib/api/nasError'
import type { Diagnostics, RequestName } from '@/lib/diagnostics'
import { describeErrorCode } from '@/lib/errorCodes'
import type { Route, Router } from '@/types/router'

/** Sends a request along a route and reads its reply. */
type RouteRequest<Result> = (route: Route) => Promise<Result>

/** Decides what may be sent again when no reply comes. */
export interface Transport {
  /**
   * A read is tried once more if the router may find another route, as after leaving the home
   * network.
   */
  read: <Result>(name: RequestName, send: RouteRequest<Result>) => Promise<Result>
  /** A write is sent once. Without a readable reply it rejects as `answerLost`. */
  write: <Result>(name: RequestName, send: RouteRequest<Result>) => Promise<Result>
  /** A login is sent once, to an address that has just been verified. */
  login: <Result>(name: RequestName, send: RouteRequest<Result>) => Promise<Result>
}

/** Called with the reason when the NAS cannot be reached, and with null each time it answers. */
export type ConnectionListener = (problem: NasError | null) => void

export function createTransport(
  router: Router,
  diagnostics: Diagnostics,
  onConnection?: ConnectionListener,
): Transport {
  async function reportingConnection<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      const result = await work()
      onConnection?.(null)
      return result
    } catch (error) {
      if (error instanceof NasError) report(error)
      throw error
    }
  }

  function report(error: NasError): void {
    const wasAnswered = error.code !== undefined || hasKind(error, 'unreadableReply')
    if (isConnectionError(error)) onConnection?.(error)
    else if (wasAnswered) onConnection?.(null)
  }

  function recordingRouteError<Result>(
    name: RequestName,
    routing: Promise<Result>,
  ): Promise<Result> {
    routing.catch((error: unknown) => diagnostics.recordRouteError(name, error))
    return routing
  }

  /** Lets the router drop a failed route, and resolves to its explanation if it has a better one. */
  function explain(name: RequestName, route: Route, error: NasError): Promise<NasError> {
    return recordingRouteError(name, router.recover(route, error)).then(
      () => error,
      (explanation: NasError) => explanation,
    )
  }

  async function read<Result>(name: RequestName, send: RouteRequest<Result>): Promise<Result> {
    const route = await recordingRouteError(name, router.route())
    try {
      return await diagnostics.watch(name, route, send(route))
    } catch (error) {
      if (!gotNoReply(error)) throw error
      await recordingRouteError(name, router.recover(route, error))
      const next = await recordingRouteError(name, router.route())
      return diagnostics.watch(name, next, send(next))
    }
  }

  async function write<Result>(name: RequestName, send: RouteRequest<Result>): Promise<Result> {
    const route = await recordingRouteError(name, router.route())
    try {
      return await diagnostics.watch(name, route, send(route))
    } catch (error) {
      if (isUnreadable(error)) {
        report(error)
        // DSM has acted, so the caller has to look at the result, just as after a lost reply.
        const message = 'The server accepted the request, but Farbay cannot read its answer.'
        throw new NasError('answerLost', message, {
          errorCode: 'unreadableReply',
          diagnosis: error.diagnosis,
        })
      }
      if (!gotNoReply(error)) throw error
      report(await explain(name, route, error))
      const message = describeErrorCode('answerLost')
      throw new NasError('answerLost', message, { httpStatus: error.httpStatus })
    }
  }

  async function login<Result>(name: RequestName, send: RouteRequest<Result>): Promise<Result> {
    const route = await recordingRouteError(name, router.verifiedRoute())
    try {
      return await diagnostics.watch(name, route, send(route))
    } catch (error) {
      throw gotNoReply(error) ? await explain(name, route, error) : error
    }
  }

  return {
    read: (name, send) => reportingConnection(() => read(name, send)),
    write: (name, send) => reportingConnection(() => write(name, send)),
    login: (name, send) => reportingConnection(() => login(name, send)),
  }
}

function gotNoReply(error: unknown): error is NasError {
  return hasKind(error, 'unreachable', 'notDsm', 'redirected')
}

function isUnreadable(error: unknown): error is NasError {
  return hasKind(error, 'unreadableReply')
}
