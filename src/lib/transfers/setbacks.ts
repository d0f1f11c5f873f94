import { hasKind, isConnectionError, type NasError, needsUser } from '@/lib/api/nasError'

/** The trouble lies with reaching the server, and not with one file. An edit cancels its calls. */
export function isSetback(error: unknown): error is NasError {
  return isConnectionError(error) || needsUser(error) || hasKind(error, 'answerLost', 'cancelled')
}
