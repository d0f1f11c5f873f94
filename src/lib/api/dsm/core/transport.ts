import { hasKind, isConnectionError, NasError } from '@/lib/api/nasError'
import type { Route, Router } from '@/types/router'

/** Sends a request along a route and reads its reply. */
type Exchange<Result> = (route: Route) => Promise<Result>

/** Decides what may be sent again when no reply comes. */
export interface Transport {
  /**
   * A read is tried once more if the router may find another route, as after leaving the home
   * network.
   */
  read: <Result>(exchange: Exchange<Result>) => Promise<Result>
  /** A write is sent once. Without a reply it rejects as `answerLost`. */
  write: <Result>(exchange: Exchange<Result>) => Promise<Result>
  /** A login is sent once, to an address that has just been verified. */
  login: <Result>(exchange: Exchange<Result>) => Promise<Result>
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
    const wasAnswered = error.code !== undefined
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

  async function read<Result>(exchange: Exchange<Result>): Promise<Result> {
    const route = await router.route()
    try {
      return await exchange(route)
    } catch (error) {
      if (!gotNoReply(error)) throw error
      await router.recover(route, error)
      return exchange(await router.route())
    }
  }

  async function write<Result>(exchange: Exchange<Result>): Promise<Result> {
    const route = await router.route()
    try {
      return await exchange(route)
    } catch (error) {
      if (!gotNoReply(error)) throw error
      report(await explain(route, error))
      const message = 'The server did not answer, so the outcome is unknown.'
      throw new NasError('answerLost', message, { httpStatus: error.httpStatus })
    }
  }

  async function login<Result>(exchange: Exchange<Result>): Promise<Result> {
    const route = await router.verifiedRoute()
    try {
      return await exchange(route)
    } catch (error) {
      throw gotNoReply(error) ? await explain(route, error) : error
    }
  }

  return {
    read: (exchange) => reported(() => read(exchange)),
    write: (exchange) => reported(() => write(exchange)),
    login: (exchange) => reported(() => login(exchange)),
  }
}

function gotNoReply(error: unknown): error is NasError {
  return hasKind(error, 'unreachable', 'notDsm', 'redirected')
}
