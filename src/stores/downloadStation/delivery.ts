import { noDefaultFolderError } from '@/lib/api/dsm/downloadStation/destination'
import { cancelledError, hasKind, isTransient } from '@/lib/api/nasError'
import {
  asNotListed,
  hasArrived,
  linkOutcomeOf,
  planAttempt,
} from '@/lib/downloadStation/outboxRules'
import { appError, describeErrorCode, errorCodeOf } from '@/lib/errorCodes'
import { ROOT } from '@/lib/files/paths'
import type { CoreDeps } from '@/stores/coreDeps'
import type { LinkResult, OutboxEntry, SendAttempt, SendOutcome } from '@/types/outbox'

import type { OutboxEntries } from './outboxStore'
import type { TaskLists } from './taskLists'

// The NAS may still be working on a request whose connection broke.
const SETTLING_MS = 1000

/** `mayWait` tells the errors after which a link stays queued from those that fail it. */
export type Deliver = (
  serverId: string,
  entries: OutboxEntry[],
  mayWait: (error: unknown) => boolean,
) => Promise<SendOutcome>

type SentEntry = OutboxEntry & { attempt: SendAttempt }

/**
 * Makes each entry a task at most once. The outbox is written twice, however many links there are:
 * before the first leaves, and after the last.
 */
export function createDelivery(deps: CoreDeps, outbox: OutboxEntries, lists: TaskLists): Deliver {
  const { services, lifecycle, diagnostics, toasts, connections } = deps

  /** Resolves to null once the link is a task, and otherwise to what stays in the outbox. */
  async function send(entry: SentEntry): Promise<OutboxEntry | null> {
    const { id, serverId, link, attempt } = entry
    if (lifecycle.signal.aborted) throw cancelledError()
    if (!outbox.find(id)) return { ...entry, state: 'failed', error: 'cancelled' }
    try {
      await connections.clientFor(serverId).addTask(link, attempt.destination)
      return null
    } catch (error) {
      if (!hasKind(error, 'answerLost')) throw error
    }

    await services.clock.wait(SETTLING_MS, lifecycle.signal)
    const list = await lists.tryRead(serverId)
    if (!list) return { ...entry, error: 'linkNotConfirmed' }
    return hasArrived(list.tasks, link, attempt) ? null : asNotListed(entry, list)
  }

  return async (serverId, entries, mayWait) => {
    // By id, what has become of each entry. Null stands for a task.
    const settled = new Map<string, OutboxEntry | null>()
    const unsettled = () => entries.filter(({ id }) => !settled.has(id))
    const fail = (entry: OutboxEntry, error: unknown) =>
      settled.set(entry.id, afterError(entry, mayWait(error) ? 'queued' : 'failed', error))
    let lacksDefaultFolder = false

    /** Settles the entries that need no request. If its reads fail, no link has left. */
    async function plan(): Promise<Map<string, SentEntry>> {
      const defaultFolder = await connections.clientFor(serverId).defaultTaskFolder()
      const list = await lists.read(serverId)
      const { tasks } = list
      lacksDefaultFolder = defaultFolder === null

      const planned = new Map<string, SentEntry>()
      for (const entry of entries) {
        const { id, link, folder, state } = entry
        const destination = folder === ROOT ? defaultFolder : folder
        if (entry.attempt && hasArrived(tasks, link, entry.attempt)) settled.set(id, null)
        else if (state !== 'queued') settled.set(id, asNotListed(entry, list))
        else if (destination === null) fail(entry, noDefaultFolderError())
        else {
          const attempt = planAttempt(tasks, entry, destination)
          planned.set(id, { ...entry, state: 'sent', error: null, attempt })
        }
      }
      return planned
    }

    async function sendAll(planned: Map<string, SentEntry>): Promise<void> {
      // Stored first, so that after a kill each link is looked for before it is sent again.
      await outbox.replace(planned)
      for (const entry of entries) {
        const sent = planned.get(entry.id)
        if (!sent) continue
        try {
          settled.set(entry.id, await send(sent))
        } catch (error) {
          if (isTransient(error)) throw error
          diagnostics.recordUnexpected(error)
          fail(entry, error)
        }
        // The server has gone. The other links stay queued, rather than become unconfirmed too.
        if (settled.get(entry.id)?.state === 'sent') throw appError('unreachable')
      }
    }

    try {
      if (entries.length > 0) await sendAll(await plan())
    } catch (error) {
      diagnostics.recordUnexpected(error)
      unsettled().forEach((entry) => fail(entry, error))
    }
    if (lifecycle.signal.aborted) throw cancelledError()

    // If this cannot be stored, a task is still reported, since the NAS has already acted. Any other
    // link is reported as the outbox holds it, since that decides whether it is tried again.
    await outbox.replace(settled).catch(toasts.showError)
    // A link that the user has removed meanwhile gets a result only if it became a task.
    const results = entries
      .filter(({ id }) => outbox.find(id) || !settled.get(id))
      .map(({ id, link }) => toResult(link, settled.get(id) && outbox.find(id)))
    if (results.some(({ outcome }) => outcome === 'added')) void lists.tryRead(serverId)
    return { results, lacksDefaultFolder }
  }
}

/** A link that was already sent keeps its state, since it has yet to be looked for. */
function afterError(entry: OutboxEntry, state: 'queued' | 'failed', error: unknown): OutboxEntry {
  if (entry.state === 'queued') return { ...entry, state, error: errorCodeOf(error) }
  return { ...entry, error: entry.error ?? 'linkNotConfirmed' }
}

function toResult(link: string, left?: OutboxEntry | null): LinkResult {
  if (!left) return { link, outcome: 'added', reason: null }
  return { link, outcome: linkOutcomeOf(left), reason: left.error && describeErrorCode(left.error) }
}
