import { QueryClient } from '@tanstack/react-query'

// Long enough for a folder or a server that was left to show its rows at once on return.
const KEEP_UNUSED_MS = 30 * 60_000

/** Every query key starts with the id of its server. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default mode parks work while the phone believes itself offline: a refresh would hang,
      // and a delete would fire much later. Retries are the client's business.
      queries: { networkMode: 'always', retry: false, gcTime: KEEP_UNUSED_MS },
      mutations: { networkMode: 'always' },
    },
  })
}
