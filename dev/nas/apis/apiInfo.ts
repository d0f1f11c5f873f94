import type { NasState } from '../state'
import type { Api, OpenCall } from '../types'

export function createApiInfo(otherApis: Api[]): Api {
  const apiInfo: Api = {
    name: 'SYNO.API.Info',
    endpoints: {
      '6.2': { path: 'query.cgi', minVersion: 1, maxVersion: 1 },
      '7.2': { path: 'entry.cgi', minVersion: 1, maxVersion: 1 },
    },
    format: 'bare',
    openMethods: { query: (call) => query(call, [apiInfo, ...otherApis]) },
  }
  return apiInfo
}

function query({ nas, params }: OpenCall, apis: Api[]): object {
  const terms = params.text('query', 'all').split(',')
  const wanted = apis.filter((api) => isListed(nas, api) && terms.some((term) => fits(api, term)))
  return Object.fromEntries(wanted.map((api) => [api.name, describeApi(nas, api)]))
}

function fits({ name }: Api, term: string): boolean {
  if (term.toLowerCase() === 'all') return true
  return term.endsWith('.') ? name.startsWith(term) : name === term
}

function isListed(nas: NasState, api: Api): boolean {
  if (!api.endpoints[nas.profile]) return false
  const state = api.package ? nas.packages[api.package] : 'running'
  return state === 'running' || (state === 'stopped' && !nas.switches.hidesStoppedApis)
}

function describeApi({ profile }: NasState, api: Api): object {
  // DSM 7 calls its own format JSON here, although `query` stays a bare list.
  const isJson = api.format === 'json' || (api.name === 'SYNO.API.Info' && profile === '7.2')
  return { ...api.endpoints[profile], ...(isJson && { requestFormat: 'JSON' }) }
}
