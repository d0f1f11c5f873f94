import { cancelledError } from '@/lib/api/nasError'
import type { Route, ServerRouter } from '@/types/route'

import { Choice } from './choice'
import { openRoute } from './openRoute'
import type { RouteContext } from './routeContext'

/** For a relay ID or several addresses. None of them is used before it has proved itself. */
export function createSearchingRouter(context: RouteContext): ServerRouter {
  const { memory } = context
  let choice: Choice | null = null
  let isClosed = false

  function dropChoice(): void {
    choice?.cancel()
    choice = null
  }

  function forget(): void {
    dropChoice()
    memory.dropCached()
  }

  async function route(): Promise<Route> {
    if (choice?.endpoint && !memory.cached()) dropChoice()
    // A choice that is dropped while requests wait for it sends them round to the next one.
    while (!choice?.endpoint) {
      if (isClosed) throw cancelledError()
      if (!choice?.isOpen) choice = new Choice(context)
      await choice.firstAnswer
    }
    return openRoute(context, choice.endpoint)
  }

  return {
    route,
    forget,
    provenRoute() {
      // While the choice is open its proof is only seconds old, and a better tier may yet answer.
      if (!choice?.isOpen) dropChoice()
      return route()
    },
    async recover(failed) {
      if (failed.endpoint === choice?.endpoint) forget()
      await route()
    },
    doubt: dropChoice,
    async close() {
      isClosed = true
      dropChoice()
      await context.tunnel?.close(context.serverId)
    },
  }
}
