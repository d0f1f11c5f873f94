import { UserFacingError } from '@/lib/errors'
import type { ErrorCode, NasErrorKind } from '@/types/errors'

const BUSY_CODES = [109, 110, 111, 117, 118]

interface Details {
  /** DSM's error code. Where one code wraps another, this is the inner one. */
  code?: number
  httpStatus?: number
  errorCode?: ErrorCode
  /** For the diagnostics, so it holds no host, name or path. */
  diagnosis?: string
}

/** Its message is built from codes, never from a request, so it holds no secret. */
export class NasError extends UserFacingError {
  readonly kind: NasErrorKind
  readonly code?: number
  readonly httpStatus?: number
  readonly diagnosis?: string

  constructor(kind: NasErrorKind, message: string, details: Details = {}) {
    super(message, details.errorCode)
    this.name = 'NasError'
    this.kind = kind
    this.code = details.code
    this.httpStatus = details.httpStatus
    this.diagnosis = details.diagnosis
  }
}

export function hasKind(error: unknown, ...kinds: NasErrorKind[]): boolean {
  return error instanceof NasError && kinds.includes(error.kind)
}

export function hasCode(error: unknown, ...codes: number[]): boolean {
  return error instanceof NasError && error.code !== undefined && codes.includes(error.code)
}

/** The NAS could not be reached, as opposed to having refused something. */
export function isConnectionError(error: unknown): boolean {
  return hasKind(
    error,
    'unreachable',
    'notDsm',
    'redirected',
    'certificateInvalid',
    'certificateChanged',
    'localNetworkDenied',
  )
}

/** The user has to review the certificate before anything is sent. */
export function isCertificateError(error: unknown): boolean {
  return hasKind(error, 'certificateInvalid', 'certificateChanged')
}

/** There is no session, and trying again unprompted would achieve nothing but more logins. */
export function needsUser(error: unknown): boolean {
  return hasKind(error, 'passwordNeeded', 'loginRefused', 'codeNeeded', 'signInFailed')
}

/**
 * Waiting can cure it: the trouble lies with reaching the server, and not with what was asked of it.
 * A call is also `cancelled` when its server is edited.
 */
export function isTransient(error: unknown): error is NasError {
  return isConnectionError(error) || needsUser(error) || hasKind(error, 'answerLost', 'cancelled')
}

/** DSM has done nothing, and asks to be tried again later. */
export function isServerBusy(error: unknown): error is NasError {
  return (
    error instanceof NasError && (hasCode(error, ...BUSY_CODES) || error.errorCode === 'file:402')
  )
}

/** The volume is full, or the account's quota is used up. */
export function isServerFull(error: unknown): error is NasError {
  return error instanceof NasError && ['file:415', 'file:416'].includes(error.errorCode ?? '')
}

/** Stops an action before any request is sent. */
export function throwInvalidInput(message: string): never {
  throw new NasError('invalidInput', message)
}

export function cancelledError(): NasError {
  return new NasError('cancelled', 'Cancelled')
}
