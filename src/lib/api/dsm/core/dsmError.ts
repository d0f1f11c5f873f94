import { NasError } from '@/lib/api/nasError'
import type { DsmArea, NasErrorKind } from '@/types/errors'

/** Words for each code, and a kind where the app has to tell that code from other refusals. */
type ErrorTable = Record<number, [message: string, kind?: NasErrorKind] | undefined>

const BUSY = 'The server is busy. Try again in a moment.'
const SESSION_ENDED = 'The session has ended.'
const NOT_OFFERED = 'This server does not offer that.'

const COMMON_ERRORS: ErrorTable = {
  100: ['The server reported an unknown error. Try again.'],
  101: ['The server did not accept the request.'],
  102: [NOT_OFFERED, 'unavailable'],
  103: [NOT_OFFERED, 'unavailable'],
  104: [NOT_OFFERED, 'unavailable'],
  105: ['This account does not have permission to do that.', 'noPermission'],
  106: [SESSION_ENDED],
  107: [SESSION_ENDED],
  108: ['The server could not take the upload. Try again.'],
  109: [BUSY],
  110: [BUSY],
  111: [BUSY],
  115: ['This account may not upload files.', 'noPermission'],
  116: ['A demo server does not allow that.', 'noPermission'],
  117: [BUSY],
  118: [BUSY],
  119: [SESSION_ENDED],
  150: [SESSION_ENDED],
  160: [
    'This account may not use this application. An administrator can allow it in DSM.',
    'noPermission',
  ],
}

const LOGIN_ERRORS: ErrorTable = {
  400: ['Wrong username or password.', 'loginRefused'],
  401: ['This account is disabled. An administrator can enable it in DSM.', 'loginRefused'],
  402: ['This account may not sign in. Allow it File Station in DSM.', 'loginRefused'],
  403: ['This account needs a one-time code.', 'codeNeeded'],
  404: ['The one-time code was wrong.', 'codeNeeded'],
  405: [
    'This address belongs to another application. Use the address of DSM itself.',
    'loginRefused',
  ],
  406: ['This account must set up two-factor sign-in in DSM first.', 'loginRefused'],
  407: [
    'Auto Block has banned this address after too many failed sign-ins. Remove it from the block list in DSM, under Control Panel > Security.',
    'loginRefused',
  ],
  408: ['The password has expired. Ask an administrator to reset it.', 'loginRefused'],
  409: ['The password has expired. Change it in DSM first.', 'loginRefused'],
  410: ['The password must be changed. Change it in DSM first.', 'loginRefused'],
  411: ['This account is locked after too many tries. Wait, or unlock it in DSM.', 'loginRefused'],
}

const FILE_ERRORS: ErrorTable = {
  400: ['The server did not accept the request.'],
  401: ['The file operation failed. Try again.'],
  402: [BUSY],
  403: ['The server does not accept this account for file operations.', 'noPermission'],
  404: ["The server does not accept this account's group for file operations.", 'noPermission'],
  405: ['The server does not accept this account for file operations.', 'noPermission'],
  406: ['The server cannot reach its account directory. Try again later.'],
  407: ['This account does not have permission here.', 'noPermission'],
  408: ['That file or folder no longer exists, or this account may not see it.', 'notFound'],
  409: ['That file system is not supported.'],
  410: ['The server cannot reach that remote folder.'],
  411: ['That volume is read-only.'],
  412: ['The name is too long.'],
  413: ['The name is too long for an encrypted shared folder, which allows about 143 bytes.'],
  414: ['Already exists', 'alreadyExists'],
  415: ["This account's quota is used up. Free some space first."],
  416: ["The server's disk is full. Free some space first."],
  417: ['The server had a disk error. Check Storage Manager in DSM.'],
  418: ['The server does not allow that name.'],
  419: ['The server does not allow that name.'],
  420: ['That name is not allowed on a FAT drive.'],
  421: ['That item is in use. Try again in a moment.'],
  599: ['The server no longer knows this job.'],
  600: ['The server could not search that folder.'],
  800: ['That folder is already a favourite.', 'alreadyExists'],
  801: ['Another favourite has that name.'],
  802: ['There are too many favourites. Remove one first.'],
  900: ['The server could not delete it.'],
  1000: ['The server could not copy it.'],
  1001: ['The server could not move it.'],
  1002: ['The destination folder is missing or cannot be written to.'],
  1003: ['Already exists', 'alreadyExists'],
  1004: ['A file and a folder cannot replace each other.'],
  1006: ['That name is not allowed on a FAT drive.'],
  1007: ['A FAT drive cannot hold a file over 4 GiB.'],
  1100: ['The server could not create the folder.'],
  1101: ['This folder cannot hold any more folders.'],
  1200: ['The server could not rename it.'],
  1300: ['The server could not make the archive.'],
  1301: ["The archive's name is too long."],
  1400: ['The server could not extract the archive.'],
  1401: ['That file is not an archive that the server can open.'],
  1402: ['The archive is damaged.'],
  1403: ['Wrong archive password.'],
  1404: ['The server could not list the archive.'],
  1405: ['That item is not in the archive.'],
  1800: ['The upload arrived incomplete. Try again.'],
  1801: ['The upload stalled for too long. Try again.'],
  1802: ['The upload arrived without a file name.'],
  1803: ['The server cancelled the upload.'],
  1804: ['A FAT drive cannot hold a file over 4 GiB.'],
  1805: ['Already exists', 'alreadyExists'],
  2000: ['That link no longer exists.', 'notFound'],
  2001: ['There are too many shared links. Revoke one first.'],
  2002: ['The server could not read its shared links.'],
}

const DOWNLOAD_ERRORS: ErrorTable = {
  400: ['Download Station could not read that file.'],
  401: ['Download Station holds too many tasks. Delete some first.'],
  402: ['This account may not write to the destination folder.'],
  403: ['The destination folder does not exist. Choose another.'],
  404: ['That task no longer exists.', 'notFound'],
  405: ['The task cannot do that in its present state.'],
  406: ['Download Station has no default folder. Choose a destination.'],
  407: ['Download Station could not use that destination.'],
  408: ['That file does not exist.'],
  544: ['That task no longer exists.', 'notFound'],
  1901: ['Download Station does not support that kind of link.'],
}

const TABLES: Record<DsmArea, ErrorTable> = {
  login: LOGIN_ERRORS,
  file: FILE_ERRORS,
  task: DOWNLOAD_ERRORS,
  common: COMMON_ERRORS,
}

export function dsmError(api: string, code: number): NasError {
  return dsmErrorIn(areaOf(api), code)
}

/** Codes from 400 up differ by area: 403 asks for a code at login, and is a missing folder for a task. */
export function dsmErrorIn(area: DsmArea, code: number): NasError {
  const details = { code, errorCode: `${area}:${code}` } as const
  const known = TABLES[area][code] ?? COMMON_ERRORS[code]
  if (known) {
    const [message, kind = 'refused'] = known
    return new NasError(kind, message, details)
  }
  // An unknown answer to a login may count towards Auto Block, so it is not tried again either.
  const kind = area === 'login' ? 'loginRefused' : 'refused'
  return new NasError(kind, `The server refused, with error ${code}.`, details)
}

function areaOf(api: string): DsmArea {
  if (api === 'SYNO.API.Auth') return 'login'
  if (api.startsWith('SYNO.FileStation')) return 'file'
  if (api.startsWith('SYNO.DownloadStation')) return 'task'
  return 'common'
}
