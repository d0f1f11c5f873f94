/** Wraps an error of the receiving server, so that the queue knows which of the two to wait for. */
export class TargetError extends Error {
  readonly reason: unknown

  constructor(reason: unknown) {
    super('The receiving server failed')
    this.reason = reasonOf(reason)
  }
}

export function reasonOf(error: unknown): unknown {
  return error instanceof TargetError ? error.reason : error
}
