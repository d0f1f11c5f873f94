import { noDefaultFolderError } from '@/lib/api/dsm/downloadStation/destination'
import { cancelledError, hasKind } from '@/lib/api/nasError'
import { hasArrived, linkOutcomeOf, planAttempt } from '@/lib/downloadStation/outboxRules'
import { describeErrorCode, errorCodeOf } from '@/lib/errorCodes'
import { ROOT } from '@/lib/files/paths'
import type { CoreDeps } from '@/stores/coreDeps'
import type { DownloadTask } from '@/types/downloadStation'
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

interface TaskSnapshot {
  tasks: DownloadTask[]
  defaultFolder: string | null
}

type EntryState = Pick<OutboxEntry, 'error' | 'attempt'> & { state: OutboxEntry['state'] | 'added' }

const ADDED: EntryState = { state: 'added', error: null, attempt: null }

/** Makes each entry a task at most once, and notes in the outbox how far it got. */
export function createDelivery(deps: CoreDeps, outbox: OutboxEntries, lists: TaskLists): Deliver {
  const { services, lifecycle, toasts, connections } = deps

  /** Read before any link is sent. If this read fails, the link has not left and can stay queued. */
  async function readSnapshot(serverId: string): Promise<TaskSnapshot> {
    const defaultFolder = await connections.clientFor(serverId).defaultTaskFolder()
    return { defaultFolder, tasks: await lists.read(serverId) }
  }

  async function advance(
    entry: OutboxEntry,
    { tasks, defaultFolder }: TaskSnapshot,
  ): Promise<EntryState> {
    const { link, folder, state, attempt } = entry
    if (attempt && hasArrived(tasks, link, attempt)) return ADDED
    if (state !== 'queued') return { state: 'unknown', error: 'linkNotListed', attempt }

    const destination = folder === ROOT ? defaultFolder : folder
    if (destination === null) throw noDefaultFolderError()
    return send(entry, planAttempt(tasks, link, destination))
  }

  async function send(
    { id, serverId, link }: OutboxEntry,
    attempt: SendAttempt,
  ): Promise<EntryState> {
    // Stored first, so that after a kill the link is looked for rather than sent again.
    await outbox.patch(id, { state: 'sent', error: 'linkNotConfirmed', attempt })
    if (lifecycle.signal.aborted || !outbox.find(id)) throw cancelledError()
    try {
      await connections.clientFor(serverId).addTask(link, attempt.destination)
      return ADDED
    } catch (error) {
      if (!hasKind(error, 'answerLost')) throw error
    }

    await services.clock.wait(SETTLING_MS, lifecycle.signal)
    const tasks = await lists.tryRead(serverId)
    if (!tasks) return { state: 'sent', error: 'linkNotConfirmed', attempt }
    return hasArrived(tasks, link, attempt)
      ? ADDED
      : { state: 'unknown', error: 'linkNotListed', attempt }
  }

  async function record(
    { id, link }: OutboxEntry,
    { state, error, attempt }: EntryState,
  ): Promise<LinkResult> {
    const change = state === 'added' ? outbox.drop(id) : outbox.patch(id, { state, error, attempt })
    // The result is reported even if it cannot be stored, since the NAS has already acted.
    await change.catch(toasts.showError)
    return { link, outcome: linkOutcomeOf(state), reason: error && describeErrorCode(error) }
  }

  return async (serverId, entries, mayWait) => {
    const outcome: SendOutcome = { results: [], lacksDefaultFolder: false }
    let loadingSnapshot: Promise<TaskSnapshot> | null = null

    for (const entry of entries) {
      let entryState: EntryState
      try {
        loadingSnapshot ??= readSnapshot(serverId)
        const snapshot: TaskSnapshot = await loadingSnapshot
        outcome.lacksDefaultFolder = snapshot.defaultFolder === null
        entryState = await advance(entry, snapshot)
      } catch (error) {
        entryState = stateAfterError(entry, mayWait(error) ? 'queued' : 'failed', error)
      }
      if (lifecycle.signal.aborted) throw cancelledError()
      // This link got no answer, so the server may be gone. Reading its tasks again then fails before
      // the next link is sent, which keeps that link queued instead of unconfirmed.
      if (entryState.state === 'sent' && entry.state === 'queued') loadingSnapshot = null
      outcome.results.push(await record(entry, entryState))
    }

    if (outcome.results.some((result) => result.outcome === 'added')) void lists.tryRead(serverId)
    return outcome
  }
}

/**
 * A link that was already sent keeps its state, since queueing it again could make a second task.
 */
function stateAfterError(
  entry: OutboxEntry,
  state: 'queued' | 'failed',
  error: unknown,
): EntryState {
  return entry.state === 'queued' ? { ...entry, state, error: errorCodeOf(error) } : entry
}
