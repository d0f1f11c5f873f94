import type { ErrorCode } from './errors'

export interface LinkResult {
  link: string
  /**
   * A queued link has not reached the NAS, and goes when it can. An unknown one may have reached
   * it. Both stay in the outbox.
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
  /** How many unanswered requests came before this one. */
  repeats?: number
}

export interface OutboxEntry {
  id: string
  serverId: string
  folder: string
  link: string
  /**
   * Only a queued link is sent unasked. A sent one is still to be looked for among the tasks. If it
   * is not there it is queued again, and after a few such tries it becomes unknown.
   */
  state: 'queued' | 'sent' | 'unknown' | 'failed'
  error: ErrorCode | null
  /** Null for as long as no request can have made a task. */
  attempt: SendAttempt | null
}
