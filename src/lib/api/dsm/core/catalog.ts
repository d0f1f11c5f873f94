import * as v from 'valibot'

import { sendRequest } from '@/lib/api/sendRequest'
import { appError } from '@/lib/errorCodes'
import { singleFlight } from '@/lib/singleFlight'
import type { CachedValue } from '@/types/cachedValue'
import type { Http } from '@/types/http'

import { API_VERSIONS, type ApiName } from './apis'
import { queryTarget } from './encode'
import { readReply } from './reply'
import type { Transport } from './transport'

const apiSchema = v.object({
  path: v.string(),
  maxVersion: v.number(),
  requestFormat: v.nullish(v.string()),
})

/** An unreadable entry loses only its own API. */
export const apiListSchema = v.record(v.string(), v.fallback(v.optional(apiSchema), undefined))

/** The APIs that a NAS advertises, by name. */
export type ApiList = v.InferOutput<typeof apiListSchema>

/** How one API is spoken to on one NAS. */
export interface ApiEndpoint {
  api: string
  path: string
  /** The highest that both sides understand. */
  version: number
  format: 'json' | 'bare'
}

export interface Catalog {
  /** Asks the NAS afresh. */
  discover: () => Promise<ApiList>
  /** Rejects as `unavailable` only when a fresh list lacks the API too. */
  endpoint: (api: ApiName) => Promise<ApiEndpoint>
}

const INFO: ApiEndpoint = { api: 'SYNO.API.Info', path: 'query.cgi', version: 1, format: 'bare' }

export function createCatalog(
  http: Http,
  transport: Transport,
  cache: CachedValue<ApiList>,
): Catalog {
  const discover = singleFlight(async () => {
    const params = { query: Object.keys(API_VERSIONS) }
    const apis = await transport.read({ ...INFO, method: 'query' }, async (route) => {
      const target = queryTarget({ route, session: null, endpoint: INFO, method: 'query', params })
      const response = await sendRequest(http, { method: 'GET', ...target })
      return readReply(INFO.api, response, apiListSchema)
    })
    cache.write(apis)
    return apis
  })

  async function endpoint(api: ApiName): Promise<ApiEndpoint> {
    const advertised = cache.read()?.[api] ?? (await discover())[api]
    if (!advertised) throw appError('unavailable')
    return {
      api,
      path: advertised.path,
      version: Math.min(API_VERSIONS[api], advertised.maxVersion),
      format: advertised.requestFormat === 'JSON' ? 'json' : 'bare',
    }
  }

  return { discover, endpoint }
}
