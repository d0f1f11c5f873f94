import type { ErrorCode } from './errors'

export interface LinkResult {
  link: string
  /**
   * A queued link never left the phone, and goes when it can. An unknown one left and got no
   * answer. Both stay in the outbox.
   */
  outcome: 'added' | 'queued' | 'unknown' | 'failed'
  reason: string | null
}

export interface SendOutcome {
  results: LinkResult[]
  /** Without a default folder, Download Station may leave an account's tasks waiting for ever. */
  lacksDefaultFolder: boolean
}

/** What is needed to recognise the task that a request may have made. */
export interface SendAttempt {
  destination: string
  /** Tasks that had the same link beforehand, and so prove nothing. */
  olderTaskIds: string[]
}

export interface OutboxEntry {
  id: string
  serverId: string
  folder: string
  link: string
  /**
   * Only a queued link is sent unasked. A sent one is still to be looked for among the tasks, and
   * becomes unknown if it is not there.
   */
  state: 'queued' | 'sent' | 'unknown' | 'failed'
  error: ErrorCode | null
  /** Null for as long as no request can have made a task. */
  attempt: SendAttempt | null
}
