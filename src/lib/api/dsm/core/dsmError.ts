import { NasError } from '@/lib/api/nasError'

import {
  COMMON_ERRORS,
  DOWNLOAD_ERRORS,
  type ErrorTable,
  FILE_ERRORS,
  LOGIN_ERRORS,
} from './errorTables'

/** Codes from 400 up differ by API: 403 asks for a code at login, and is a missing folder for a task. */
export function dsmError(api: string, code: number): NasError {
  const known = tableFor(api)[code] ?? COMMON_ERRORS[code]
  if (known) {
    const [message, kind = 'refused'] = known
    return new NasError(kind, message, { code })
  }
  // An unknown answer to a login may count towards Auto Block, so it is not tried again either.
  const kind = api === 'SYNO.API.Auth' ? 'loginRefused' : 'refused'
  return new NasError(kind, `The server refused, with error ${code}.`, { code })
}

function tableFor(api: string): ErrorTable {
  if (api === 'SYNO.API.Auth') return LOGIN_ERRORS
  if (api.startsWith('SYNO.FileStation')) return FILE_ERRORS
  if (api.startsWith('SYNO.DownloadStation')) return DOWNLOAD_ERRORS
  return {}
}
