import { NasError } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import type { ErrorCode } from '@/types/errors'

const MISSING_OR_WRONG: ErrorCode[] = ['passwordNeeded', 'login:400']
const EXPIRED: ErrorCode[] = ['login:408', 'login:409', 'login:410']

/** Any other problem is cured by a code or on the NAS, and the stored password stays good. */
export function isAboutPassword(problem: ErrorCode | null): boolean {
  return problem !== null && [...MISSING_OR_WRONG, ...EXPIRED].includes(problem)
}

export function isAboutCode(problem: ErrorCode): boolean {
  return appError(problem).kind === 'codeNeeded'
}

export function nameSignInProblem(problem: ErrorCode): string {
  if (problem === 'passwordNeeded') return 'Password needed'
  return isAboutCode(problem) ? 'Code needed' : 'Sign in failed'
}

/** Whole sentences, for a banner. */
export function describeSignInProblem(problem: ErrorCode): string {
  return problem === 'passwordNeeded' ? 'Password needed.' : signInError(problem).message
}

/** DSM's number is left out, because the caller would read it as one of its own API. */
export function signInError(problem: ErrorCode): NasError {
  const { kind, message } = appError(problem)
  const lead = kind === 'loginRefused' ? 'Sign in failed. ' : ''
  return new NasError(kind, lead + message, { errorCode: problem })
}
