/** An error whose message was written for the user. */
export class WordedError extends Error {}

/** Words for the user. Any other error's text is withheld, since a native one can quote a URL. */
export function describeError(error: unknown): string {
  return error instanceof WordedError ? error.message : 'Something went wrong. Try again.'
}
