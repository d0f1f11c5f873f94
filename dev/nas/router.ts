import { authenticate } from './authenticate'
import { createParams } from './http/params'
import { DsmError, errorReply, htmlReply, RawReply, successReply } from './http/replies'
import { STREAM_PREFIX, type NasRequest } from './http/request'
import type { NasState } from './state'
import type { Answer, Api, Endpoint } from './types'

const API_PREFIX = '/webapi/'
const MAX_URL_BYTES = 8192

/** DSM 7 lists these under `entry.cgi`, yet still serves them where DSM 6 did. */
const OLD_PATHS: Record<string, string | undefined> = {
  'SYNO.API.Info': 'query.cgi',
  'SYNO.API.Auth': 'auth.cgi',
}

export async function route(nas: NasState, apis: Api[], request: NasRequest): Promise<RawReply> {
  if (request.url.length > MAX_URL_BYTES) return htmlReply(414)
  if (cgiOf(request) === undefined) return htmlReply(404)
  try {
    const answer = await dispatch(nas, apis, request)
    return answer instanceof RawReply ? answer : successReply(answer)
  } catch (error) {
    if (error instanceof DsmError) return errorReply(error.code, error.errors)
    throw error
  }
}

function dispatch(nas: NasState, apis: Api[], request: NasRequest): Answer | Promise<Answer> {
  const { method, version } = request
  if (!request.api || !method || Number.isNaN(version)) throw new DsmError(101)

  const api = apis.find(({ name }) => name === request.api)
  const endpoint = api?.endpoints[nas.profile]
  if (!api || !endpoint) throw new DsmError(102)
  if (api.package && nas.packages[api.package] !== 'running') throw new DsmError(102)
  checkEndpoint(endpoint, request)

  const params = createParams(request.params, api.badParameterCode ?? 400)
  const call = { nas, request, version, params }
  if (api.openMethods?.[method]) return api.openMethods[method](call)
  if (!api.methods?.[method]) throw new DsmError(103)

  const session = authenticate(nas, api, request)
  return api.methods[method]({ ...call, session, account: session.account })
}

function checkEndpoint(endpoint: Endpoint, request: NasRequest): void {
  const { api, version } = request
  const cgi = cgiOf(request)
  if (cgi !== endpoint.path && cgi !== OLD_PATHS[api]) {
    throw new DsmError(api === 'SYNO.API.Auth' ? 101 : 102)
  }
  if (version < endpoint.minVersion || version > endpoint.maxVersion) throw new DsmError(104)
}

function cgiOf({ pathname }: NasRequest): string | undefined {
  if (pathname.startsWith(STREAM_PREFIX)) return 'entry.cgi'
  return pathname.startsWith(API_PREFIX) ? pathname.slice(API_PREFIX.length) : undefined
}
