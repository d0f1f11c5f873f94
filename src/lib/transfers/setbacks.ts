import { hasKind, isConnectionError, type NasError } from '@/lib/api/nasError'

/** Trying again by itself would achieve nothing but more logins. */
export function needsUser(error: unknown): boolean {
  return hasKind(error, 'passwordNeeded', 'loginRefused', 'codeNeeded', 'signInFailed')
}

/** The trouble lies with reaching the server, and not with one file. An edit cancels its calls. */
export function isSetback(error: unknown): error is NasError {
  return isConnectionError(error) || needsUser(error) || hasKind(error, 'answerLost', 'cancelled')
}
