import { omit } from 'es-toolkit'

import { cancelledError, hasKind } from '@/lib/api/nasError'
import { withDeadline } from '@/lib/waiting'
import type { Endpoint, Route, ServerRouter } from '@/types/router'

import { checkAddress } from './checkAddress'
import { openRoute } from './openRoute'
import { canWaitOnTimers, type RouteContext } from './routeContext'
import { explainFailure } from './searchReport'
import { searchServer } from './searchServer'

/** For a relay ID or several addresses. No address is used before it has been verified. */
export function createSearchingRouter(context: RouteContext): ServerRouter {
  const { cache } = context
  let selection: EndpointSelection | null = null
  let isClosed = false

  function dropSelection(): void {
    selection?.cancel()
    selection = null
  }

  function forget(): void {
    dropSelection()
    cache.clearEndpoint()
  }

  async function route(): Promise<Route> {
    if (selection?.endpoint && !cache.endpoint()) dropSelection()
    // If a selection is dropped while requests wait for it, they wait for the next selection.
    while (!selection?.endpoint) {
      if (isClosed) throw cancelledError()
      if (!selection?.isOpen) selection = new EndpointSelection(context)
      await selection.firstAnswer
    }
    return openRoute(context, selection.endpoint)
  }

  return {
    route,
    forget,
    verifiedRoute() {
      // While the search runs, its address was verified only seconds ago, and a better tier may yet
      // answer.
      if (!selection?.isOpen) dropSelection()
      return route()
    },
    async recover(failed) {
      if (failed.endpoint === selection?.endpoint) forget()
      await route()
    },
    markUnverified: dropSelection,
    async close() {
      isClosed = true
      dropSelection()
      await context.tunnel?.close(context.serverId)
    },
  }
}

/** One run of choosing an address: the cached one if it still answers, or else a search. */
class EndpointSelection {
  /** The best address that has been verified so far. */
  endpoint: Endpoint | null = null
  /** Addresses are still being tried. */
  isOpen = true
  /** Resolves when there is an endpoint or the choice is cancelled, and rejects if none works. */
  readonly firstAnswer: Promise<void>

  private readonly context: RouteContext
  private readonly controller = new AbortController()

  constructor(context: RouteContext) {
    this.context = context
    this.firstAnswer = new Promise((resolve, reject) => {
      this.controller.signal.addEventListener('abort', () => resolve())
      this.choose(resolve).then(resolve, reject)
    })
  }

  cancel(): void {
    this.controller.abort()
  }

  private async choose(onAnswer: () => void): Promise<void> {
    try {
      this.endpoint = await this.verifyCached()
      if (!this.endpoint && !this.controller.signal.aborted) await this.search(onAnswer)
    } finally {
      this.isOpen = false
    }
  }

  /** Why it failed does not matter here, since the search that follows tries it again. */
  private async verifyCached(): Promise<Endpoint | null> {
    const { cache, timings } = this.context
    const cached = cache.endpoint()
    if (!cached || !cache.read().isSettled || !canWaitOnTimers(this.context)) return null
    return withDeadline(timings.headStartMs, this.controller.signal, (signal) =>
      checkAddress(this.context, cached, signal),
    ).catch(() => null)
  }

  private async search(onAnswer: () => void): Promise<void> {
    const { cache } = this.context
    cache.clearEndpoint()
    const report = await searchServer(this.context, {
      check: (candidate, signal) => checkAddress(this.context, candidate, signal),
      onFound: (endpoint) => {
        this.endpoint = endpoint
        cache.setEndpoint(omit(endpoint, ['pin']))
        onAnswer()
      },
      signal: this.controller.signal,
    })
    // A relay that needed the longer wait needs it again when it is verified for the login.
    if (this.endpoint?.tier !== 'relay') this.context.expectsSlowRelay = !this.endpoint
    if (!this.endpoint) throw explainFailure(report)

    // iOS also denies the local network while it is still asking the user about it.
    const wasLanDenied = report.attempts.some(({ error }) => hasKind(error, 'localNetworkDenied'))
    if (!wasLanDenied) cache.update({ isSettled: true })
  }
}
