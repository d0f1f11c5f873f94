import type { RouterOptions, ServerRouter } from '@/types/router'

import { createRouteContext } from './routeContext'
import { createSearchingRouter } from './searchingRouter'
import { createSingleAddressRouter } from './singleAddressRouter'
import { typedCandidates } from './typedCandidates'

export function createRouter(options: RouterOptions): ServerRouter {
  const context = createRouteContext(options)
  const candidates = typedCandidates(options.access)
  return candidates.length === 1
    ? createSingleAddressRouter(context, candidates[0])
    : createSearchingRouter(context)
}
