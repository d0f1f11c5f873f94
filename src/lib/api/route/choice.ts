import { omit } from 'es-toolkit'

import type { Endpoint } from '@/types/route'

import { hasKind } from '../nasError'
import { checkAddress } from './checkAddress'
import type { RouteContext } from './routeContext'
import { explainFailure } from './searchReport'
import { searchServer } from './searchServer'
import { withDeadline } from './withDeadline'

/** One run of choosing an address: the cached one if it still answers, or else a search. */
export class Choice {
  /** The best address that has proved itself so far. */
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
      this.endpoint = await this.proveCached()
      if (!this.endpoint && !this.controller.signal.aborted) await this.search(onAnswer)
    } finally {
      this.isOpen = false
    }
  }

  /** Why it failed does not matter here, since the search that follows tries it again. */
  private async proveCached(): Promise<Endpoint | null> {
    const { memory, timings } = this.context
    const cached = memory.cached()
    if (!cached || !memory.read().isSettled) return null
    return withDeadline(timings.headStartMs, this.controller.signal, (signal) =>
      checkAddress(this.context, cached, signal),
    ).catch(() => null)
  }

  private async search(onAnswer: () => void): Promise<void> {
    const { memory } = this.context
    memory.dropCached()
    const report = await searchServer(this.context, {
      check: (candidate, signal) => checkAddress(this.context, candidate, signal),
      onFound: (endpoint) => {
        this.endpoint = endpoint
        memory.cache(omit(endpoint, ['pin']))
        onAnswer()
      },
      signal: this.controller.signal,
    })
    if (!this.endpoint) throw explainFailure(report)

    // iOS also denies the local network while it is still asking the user about it.
    const wasLanDenied = report.attempts.some(({ error }) => hasKind(error, 'localNetworkDenied'))
    if (!wasLanDenied) memory.update({ isSettled: true })
  }
}
