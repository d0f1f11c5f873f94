import type { NasState } from '../state'
import { FORM_TYPE, type NasRequest } from './request'

const SECRET_IN_QUERY = /(?:^|&)(passwd|password|otp_code|device_id)=/

/** Flags what is wrong in any request, whichever API it is for. */
export function checkRequest(nas: NasState, request: NasRequest): void {
  const { headers, query, raw } = request
  const flag = (problem: string) => nas.flag(`${request.api} ${request.method}: ${problem}`)

  const secretName = SECRET_IN_QUERY.exec(query)?.[1]
  if (secretName) flag(`${secretName} is in the URL`)

  const form = headers['content-type']?.startsWith(FORM_TYPE) ? request.body : ''
  if (query.includes('+') || form.includes('+')) flag('a + is not percent-encoded')

  const { additional = [] } = request.params
  if (request.api.startsWith('SYNO.FileStation.') && !Array.isArray(additional)) {
    flag('additional is not a JSON array')
  }

  const secrets = [headers.cookie, headers['x-syno-token'], raw._sid, raw.SynoToken, raw.device_id]
  if (secrets.some((secret) => nas.secrets.isFromAnotherNas(String(secret)))) {
    flag('it carries a session id or token of another server')
  }
}
