import { hasKind, isConnectionError, NasError } from '@/lib/api/nasError'
import type { Route, Router } from '@/types/router'

/** Sends a request along a route and reads its reply. */
type RouteRequest<Result> = (route: Route) => Promise<Result>

/** Decides what may be sent again when no reply comes. */
export interface Transport {
  /**
   * A read is tried once more if the router may find another route, as after leaving the home
   * network.
   */
  read: <Result>(send: RouteRequest<Result>) => Promise<Result>
  /** A write is sent once. Without a readable reply it rejects as `answerLost`. */
  write: <Result>(send: RouteRequest<Result>) => Promise<Result>
  /** A login is sent once, to an address that has just been verified. */
  login: <Result>(send: RouteRequest<Result>) => Promise<Result>
}

/** Called with the reason when the NAS cannot be reached, and with null each time it answers. */
export type ConnectionListener = (problem: NasError | null) => void

export function createTransport(router: Router, onConnection?: ConnectionListener): Transport {
  async function reported<Result>(work: () => Promise<Result>): Promise<Result> {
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

  /** Lets the router drop a failed route, and resolves to its explanation if it has a better one. */
  function explain(route: Route, error: NasError): Promise<NasError> {
    return router.recover(route, error).then(
      () => error,
      (explanation: NasError) => explanation,
    )
  }

  async function read<Result>(send: RouteRequest<Result>): Promise<Result> {
    const route = await router.route()
    try {
      return await send(route)
    } catch (error) {
      if (!gotNoReply(error)) throw error
      await router.recover(route, error)
      return send(await router.route())
    }
  }

  async function write<Result>(send: RouteRequest<Result>): Promise<Result> {
    const route = await router.route()
    try {
      return await send(route)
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
      report(await explain(route, error))
      const message = 'The server did not answer, so the outcome is unknown.'
      throw new NasError('answerLost', message, { httpStatus: error.httpStatus })
    }
  }

  async function login<Result>(send: RouteRequest<Result>): Promise<Result> {
    const route = await router.verifiedRoute()
    try {
      return await send(route)
    } catch (error) {
      throw gotNoReply(error) ? await explain(route, error) : error
    }
  }

  return {
    read: (send) => reported(() => read(send)),
    write: (send) => reported(() => write(send)),
    login: (send) => reported(() => login(send)),
  }
}

function gotNoReply(error: unknown): error is NasError {
  return hasKind(error, 'unreachable', 'notDsm', 'redirected')
}

function isUnreadable(error: unknown): error is NasError {
  return hasKind(error, 'unreadableReply')
}
