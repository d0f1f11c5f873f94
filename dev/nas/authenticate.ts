import { parseJsonOrText } from './http/params'
import { DsmError } from './http/replies'
import type { NasRequest } from './http/request'
import type { Session } from './sessions'
import type { NasState } from './state'
import type { Api } from './types'

export function authenticate(nas: NasState, api: Api, request: NasRequest): Session {
  const session = findSession(nas, api.format, request)
  if (!session) throw new DsmError(nas.switches.deadSessionCode ?? api.deadSessionCode ?? 119)

  const token = request.headers['x-syno-token'] ?? request.params.SynoToken
  if (api.format === 'json' && session.token && token !== session.token) throw new DsmError(119)
  return session
}

export function findSession(
  nas: NasState,
  format: Api['format'],
  request: NasRequest,
): Session | undefined {
  const cookie = /(?:^|; *)id=([^;]*)/.exec(request.headers.cookie ?? '')?.[1]
  const parameter = request.raw._sid
  if (cookie && parameter && cookie !== parseJsonOrText(parameter)) {
    nas.flag(`${request.api} ${request.method}: the cookie and _sid differ`)
  }
  if (cookie && !nas.switches.refusesCookies) return nas.sessions.get(cookie)
  if (nas.switches.needsCookie) return undefined

  // DSM's JSON parser takes the leading digits of a bare id for a number and drops the rest.
  const isMisread = format === 'json' && /^-?\d/.test(parameter ?? '')
  return isMisread ? undefined : nas.sessions.get(String(request.params._sid))
}
