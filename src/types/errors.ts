/** A failure that the app words itself. The first ones stand for any error of their kind. */
export type AppErrorCode =
  | 'unreachable'
  | 'notDsm'
  | 'redirected'
  | 'certificateInvalid'
  | 'certificateChanged'
  | 'localNetworkDenied'
  | 'unreadableReply'
  | 'answerLost'
  | 'passwordNeeded'
  | 'loginRefused'
  | 'codeNeeded'
  | 'signInFailed'
  | 'noPermission'
  | 'notFound'
  | 'alreadyExists'
  | 'unavailable'
  | 'refused'
  | 'invalidInput'
  | 'cancelled'
  // Any work.
  | 'unexpected'
  | 'serverDeleted'
  | 'serverChanged'
  | 'editedElsewhere'
  | 'loginRationed'
  | 'pathTooLong'
  | 'pathInUse'
  | 'replyTooLarge'
  | 'storageFailed'
  | 'keychainLocked'
  // Transfers.
  | 'phoneFull'
  | 'sourceUnreadable'
  | 'tooLargeForServer'
  | 'uploadNameTaken'
  | 'uploadIncomplete'
  | 'changedOnServer'
  | 'notReplaced'
  | 'fileKeepsChanging'
  | 'errorPage'
  // Jobs.
  | 'nameInUse'
  | 'alreadyInFolder'
  | 'duplicateName'
  | 'duplicateNames'
  | 'replacesSource'
  | 'replacesItself'
  | 'notStarted'
  | 'interrupted'
  | 'mayBePartlyDone'
  | 'notFinished'
  | 'cancelledHalfWay'
  | 'arrivedMeanwhile'
  | 'notReported'
  | 'archiveLocked'
  | 'changedSince'
  | 'oldNameTaken'
  // The outbox.
  | 'linkNotConfirmed'
  | 'linkNotListed'
  | 'linkPasswordDropped'
  | 'downloadStationDenied'
  | 'downloadStationUnavailable'

/** DSM's numbers from 400 up mean something else in each of these. */
export type DsmArea = 'login' | 'file' | 'task' | 'common'

/**
 * Why work failed, in the form that is stored. It is worded when it is shown. A `legacy` code holds
 * a sentence that version 1 of a format stored.
 */
export type ErrorCode = AppErrorCode | `${DsmArea}:${number}` | `legacy:${string}`
