import * as v from 'valibot'

import type { AppErrorCode, DsmArea, ErrorCode, NasErrorKind } from '@/types/errors'

import { dsmErrorIn } from './api/dsm/core/dsmError'
import { NasError } from './api/nasError'
import { UserFacingError } from './errors'

const APP_ERRORS: Record<AppErrorCode, [kind: NasErrorKind, message: string]> = {
  unreachable: ['unreachable', 'The server did not answer. Check your connection.'],
  notDsm: ['notDsm', 'The reply was cut short or did not come from DSM.'],
  redirected: ['redirected', 'The server redirects to another address.'],
  certificateInvalid: [
    'certificateInvalid',
    "The server's certificate is not trusted, so nothing was sent.",
  ],
  certificateChanged: [
    'certificateChanged',
    "The server's certificate has changed, so nothing was sent.",
  ],
  localNetworkDenied: ['localNetworkDenied', 'Allow Local Network for Farbay in Settings.'],
  unreadableReply: [
    'unreadableReply',
    'The server answered in a form that Farbay cannot read. About, in Settings, has the details.',
  ],
  answerLost: ['answerLost', 'The server did not answer, so the outcome is unknown.'],
  passwordNeeded: ['passwordNeeded', 'Password needed'],
  loginRefused: ['loginRefused', 'Sign in failed'],
  codeNeeded: ['codeNeeded', 'This account needs a one-time code.'],
  signInFailed: ['signInFailed', 'Sign in failed'],
  noPermission: ['noPermission', 'This account does not have permission to do that.'],
  notFound: ['notFound', 'That no longer exists.'],
  alreadyExists: ['alreadyExists', 'Already exists'],
  unavailable: ['unavailable', 'This server does not offer that.'],
  refused: ['refused', 'The server refused.'],
  invalidInput: ['invalidInput', 'Farbay cannot send that to the server.'],
  cancelled: ['cancelled', 'Cancelled'],

  unexpected: ['refused', 'Something went wrong. Try again.'],
  serverDeleted: ['invalidInput', 'That server has been deleted.'],
  serverChanged: [
    'signInFailed',
    'This server may be another NAS or account now. Open it to go on.',
  ],
  editedElsewhere: [
    'invalidInput',
    'Another device has just changed this server. Check its changes, then save again.',
  ],
  tooManyLogins: [
    'signInFailed',
    'Sign in failed several times. Farbay waits a few minutes before the next try, so that Auto Block does not ban this device.',
  ],
  pathTooLong: ['invalidInput', 'The path is longer than 4,095 bytes.'],
  pathInUse: ['invalidInput', 'Other work is still using it. Try again when that has ended.'],
  replyTooLarge: ['refused', "The server's reply is over the limit of 16 MiB."],
  storageFailed: [
    'invalidInput',
    "Farbay could not save its progress. Check this device's free space.",
  ],
  keychainLocked: [
    'invalidInput',
    'The keychain is not available. Unlock the device and try again.',
  ],

  phoneFull: ['invalidInput', 'This device has too little free space. Free some first.'],
  sourceUnreadable: ['invalidInput', 'Farbay can no longer read this file. Pick it again.'],
  tooLargeForServer: [
    'refused',
    'The server, or a proxy in front of it, refuses a file this large (HTTP 413).',
  ],
  uploadNameTaken: [
    'alreadyExists',
    'Another file has this name now. Retry to choose what happens.',
  ],
  pickedTwice: ['alreadyExists', 'The same file was already on its way. Retry to keep both.'],
  uploadIncomplete: ['refused', 'The upload arrived incomplete, so the old file was kept.'],
  changedOnServer: ['refused', 'The file changed on the server meanwhile. Check it, then retry.'],
  notReplaced: ['refused', 'The server did not replace the old file.'],
  fileKeepsChanging: [
    'refused',
    'The file keeps changing, or does not arrive whole. Try again later.',
  ],
  errorPage: [
    'noPermission',
    'The server sent an error page. This account may not be allowed to read it.',
  ],

  someItemsFailed: ['refused', 'Some items failed.'],
  tooManyFailures: ['refused', 'It stopped after 100 failures. Retry to go on with the rest.'],
  itemsUnreadable: [
    'unreadableReply',
    'The server listed some of its items in a form that Farbay cannot read.',
  ],
  folderKeepsChanging: ['refused', 'The folder keeps changing. Try again in a moment.'],
  nameNotSendable: [
    'invalidInput',
    'Its name has a character that an upload cannot carry. Rename it first.',
  ],
  sourceChanged: ['refused', 'The original changed on its way, and was kept.'],
  copyDiffers: ['refused', 'The copy does not match the original, which was kept.'],
  namesSkipped: ['alreadyExists', 'Files whose names were in use were skipped.'],
  mayBeOneNas: ['refused', 'The originals were kept, since the two servers may be the same NAS.'],
  oneFolder: ['refused', 'Some originals were kept, since both servers show the same folder.'],
  noChecksum: [
    'refused',
    'Originals were kept where a server gave no checksum to verify the copy.',
  ],
  sourceNotEmpty: ['refused', 'The original folder was kept, since it still holds something.'],

  nameInUse: ['alreadyExists', 'Its name is already in use.'],
  alreadyInFolder: ['alreadyExists', 'It is already in this folder.'],
  duplicateName: ['invalidInput', 'Another of the items has the same name.'],
  duplicateNames: [
    'invalidInput',
    'Two of these items have the same name, so they cannot go to one place.',
  ],
  replacesSource: [
    'invalidInput',
    'It would replace one of the items, or a folder that holds one.',
  ],
  replacesItself: ['invalidInput', 'An item cannot replace itself or a folder that holds it.'],
  notStarted: ['cancelled', 'It was not started.'],
  interrupted: [
    'cancelled',
    'It was not started, because the connection was lost or the app was closed.',
  ],
  mayBePartlyDone: ['cancelled', 'It may have been done in part.'],
  notFinished: ['refused', 'The server did not finish it.'],
  cancelledHalfWay: ['cancelled', 'It was cancelled half way.'],
  arrivedMeanwhile: [
    'alreadyExists',
    'A file that you were not asked about is in the way, and was kept.',
  ],
  notReported: ['answerLost', 'The server did not report the result. Check the destination.'],
  changedSince: ['refused', 'It has changed since, and was left where it is.'],
  oldNameTaken: ['alreadyExists', 'Another item has its old name now.'],
  videoStayed: ['refused', 'It stays with its video, which was left as it is.'],
  archiveLocked: ['refused', 'The archive needs its password.'],

  linkNotConfirmed: [
    'answerLost',
    'The server did not answer. Farbay will check whether the link arrived.',
  ],
  linkNotListed: ['answerLost', 'The server did not answer, and lists no task for this link.'],
  linkPasswordDropped: [
    'invalidInput',
    "Farbay was closed, and never stores a link's password. Add the link again.",
  ],
  downloadStationDenied: ['noPermission', 'This account may not use Download Station'],
  downloadStationUnavailable: ['unavailable', 'Download service unavailable on this server'],
}

const LEGACY_PREFIX = 'legacy:'
const DSM_CODE = /^(login|file|task|common):(-?\d+)$/

export const errorCodeSchema = v.custom<ErrorCode>((code) => typeof code === 'string')

/** The error that a code stands for. */
export function appError(errorCode: ErrorCode): NasError {
  if (errorCode.startsWith(LEGACY_PREFIX)) {
    return new NasError('refused', errorCode.slice(LEGACY_PREFIX.length), { errorCode })
  }
  const [, area, dsmCode] = DSM_CODE.exec(errorCode) ?? []
  if (area) return dsmErrorIn(area as DsmArea, Number(dsmCode))
  const [kind, message] = APP_ERRORS[errorCode as AppErrorCode] ?? APP_ERRORS.unexpected
  return new NasError(kind, message, { errorCode })
}

export function describeErrorCode(errorCode: ErrorCode): string {
  return appError(errorCode).message
}

export function errorCodeOf(error: unknown): ErrorCode {
  if (error instanceof UserFacingError && error.errorCode) return error.errorCode
  return error instanceof NasError ? error.kind : 'unexpected'
}
