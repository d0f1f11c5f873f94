import type { ErrorCode } from '@/types/errors'

/** An error whose message was written for the user. */
export class UserFacingError extends Error {
  /** Set on an error that stored work can end with, so that its wording survives a restart. */
  readonly errorCode?: ErrorCode

  constructor(message: string, errorCode?: ErrorCode) {
    super(message)
    this.errorCode = errorCode
  }
}

/** Words for the user. Any other error's text is withheld, since a native one can quote a URL. */
export function describeError(error: unknown): string {
  return error instanceof UserFacingError ? error.message : 'Something went wrong. Try again.'
}
