import { createRouter } from '@/lib/api/route/createRouter'
import type { RouterOptions } from '@/types/router'

/** The app's router, with no native module and no pins. */
export function createUnpinnedRouter(
  options: Pick<RouterOptions, 'access' | 'http' | 'cache' | 'foreground'>,
) {
  return createRouter({
    serverId: 'server',
    tunnel: null,
    readPins: async () => ({}),
    now: Date.now,
    ...options,
  })
}
