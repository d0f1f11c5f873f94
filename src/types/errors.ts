export type NasErrorKind =
  // The request got no reply from DSM.
  | 'unreachable'
  | 'notDsm'
  | 'redirected'
  | 'certificateInvalid'
  | 'certificateChanged'
  | 'localNetworkDenied'
  // DSM reported success, in a form that the app does not know.
  | 'unreadableReply'
  // A write went out and no readable reply came back, so it may or may not have happened.
  | 'answerLost'
  // There is no session.
  | 'passwordNeeded'
  | 'loginRefused'
  | 'codeNeeded'
  | 'signInFailed'
  // DSM said no.
  | 'noPermission'
  | 'notFound'
  | 'alreadyExists'
  | 'unavailable'
  | 'refused'
  // The app stopped it.
  | 'invalidInput'
  | 'cancelled'

/** A failure that the app words itself. A kind stands for any error of that kind. */
export type AppErrorCode =
  | NasErrorKind
  // Any work.
  | 'unexpected'
  | 'serverDeleted'
  | 'serverChanged'
  | 'editedElsewhere'
  | 'tooManyLogins'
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
  | 'pickedTwice'
  | 'uploadIncomplete'
  | 'changedOnServer'
  | 'notReplaced'
  | 'fileKeepsChanging'
  | 'errorPage'
  // Folders, and transfers between servers.
  | 'someItemsFailed'
  | 'tooManyFailures'
  | 'itemsUnreadable'
  | 'folderKeepsChanging'
  | 'nameNotSendable'
  | 'sourceChanged'
  | 'copyDiffers'
  | 'namesSkipped'
  | 'mayBeOneNas'
  | 'oneFolder'
  | 'noChecksum'
  | 'sourceNotEmpty'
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
  | 'videoStayed'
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
