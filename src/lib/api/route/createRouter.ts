import type { Endpoint, Route, RouterOptions, ServerRouter } from '@/types/route'

import { serverOrigin } from './serverOrigin'

export function createRouter({ access }: RouterOptions): ServerRouter {
  const endpoint: Endpoint = {
    host: access.host ?? '',
    port: access.port,
    https: access.https,
    tier: 'wan',
    portal: false,
    ezid: null,
    pin: null,
  }
  const route = async (): Promise<Route> => ({
    baseUrl: serverOrigin(endpoint),
    headers: {},
    cookies: [],
    tunnelled: false,
    endpoint,
  })
  return {
    route,
    provenRoute: route,
    recover: (_failed, error) => Promise.reject(error),
    forget: () => {},
    doubt: () => {},
    close: async () => {},
  }
}
