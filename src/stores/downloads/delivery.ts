import { noDefaultFolderError } from '@/lib/api/dsm/downloadStation/defaultFolder'
import { cancelledError, hasKind } from '@/lib/api/nasError'
import { hasArrived, planAttempt } from '@/lib/downloads/sendAttempt'
import { outcomeOf } from '@/lib/downloads/sendOutcome'
import { describeError } from '@/lib/errors'
import { ROOT } from '@/lib/files/paths'
import type { Base } from '@/stores/createBase'
import type { DownloadTask } from '@/types/downloads'
import type { LinkResult, OutboxEntry, SendAttempt, SendOutcome } from '@/types/shares'

import type { OutboxEntries } from './outboxStore'
import type { TaskLists } from './taskLists'

// The NAS may still be working on a request whose connection broke.
const SETTLING_MS = 1000

const NOT_CONFIRMED = 'The server did not answer. Farbay will check whether the link arrived.'
const NOT_FOUND = 'The server did not answer, and lists no task for this link.'

/** `mayWait` tells the errors after which a link stays queued from those that fail it. */
export type Deliver = (
  serverId: string,
  entries: OutboxEntry[],
  mayWait: (error: unknown) => boolean,
) => Promise<SendOutcome>

interface Survey {
  tasks: DownloadTask[]
  defaultFolder: string | null
}

type Standing = Pick<OutboxEntry, 'reason' | 'attempt'> & { state: OutboxEntry['state'] | 'added' }

const ADDED: Standing = { state: 'added', reason: null, attempt: null }

/** Makes each entry a task at most once, and notes in the outbox how far it got. */
export function createDelivery(base: Base, outbox: OutboxEntries, lists: TaskLists): Deliver {
  const { services, launch, toasts, connections } = base

  /** A write that gets no reply may have arrived. Only a read that fails first shows that none did. */
  async function surveyServer(serverId: string): Promise<Survey> {
    const defaultFolder = await connections.clientFor(serverId).defaultTaskFolder()
    return { defaultFolder, tasks: await lists.read(serverId) }
  }

  async function advance(entry: OutboxEntry, { tasks, defaultFolder }: Survey): Promise<Standing> {
    const { link, folder, state, attempt } = entry
    if (attempt && hasArrived(tasks, link, attempt)) return ADDED
    if (state !== 'queued') return { state: 'unknown', reason: NOT_FOUND, attempt }

    const destination = folder === ROOT ? defaultFolder : folder
    if (destination === null) throw noDefaultFolderError()
    return send(entry, planAttempt(tasks, link, destination))
  }

  async function send(
    { id, serverId, link }: OutboxEntry,
    attempt: SendAttempt,
  ): Promise<Standing> {
    // Stored first, so that after a kill the link is looked for rather than sent again.
    await outbox.amend(id, { state: 'sent', reason: NOT_CONFIRMED, attempt })
    if (launch.signal.aborted || !outbox.find(id)) throw cancelledError()
    try {
      await connections.clientFor(serverId).addTask(link, attempt.destination)
      return ADDED
    } catch (error) {
      if (!hasKind(error, 'answerLost')) throw error
    }

    await services.clock.wait(SETTLING_MS, launch.signal)
    const tasks = await lists.tryRead(serverId)
    if (!tasks) return { state: 'sent', reason: NOT_CONFIRMED, attempt }
    return hasArrived(tasks, link, attempt)
      ? ADDED
      : { state: 'unknown', reason: NOT_FOUND, attempt }
  }

  async function record(
    { id, link }: OutboxEntry,
    { state, reason, attempt }: Standing,
  ): Promise<LinkResult> {
    const change =
      state === 'added' ? outbox.drop(id) : outbox.amend(id, { state, reason, attempt })
    // What the NAS did stands, whether or not the phone can note it.
    await change.catch(toasts.showError)
    return { link, outcome: outcomeOf(state), reason }
  }

  return async (serverId, entries, mayWait) => {
    const outcome: SendOutcome = { results: [], lacksDefaultFolder: false }
    let surveying: Promise<Survey> | null = null

    for (const entry of entries) {
      let standing: Standing
      try {
        surveying ??= surveyServer(serverId)
        const survey: Survey = await surveying
        outcome.lacksDefaultFolder = survey.defaultFolder === null
        standing = await advance(entry, survey)
      } catch (error) {
        standing = heldBack(entry, mayWait(error) ? 'queued' : 'failed', error)
      }
      if (launch.signal.aborted) throw cancelledError()
      // The server seems to be gone. A new survey spares the other links the same doubt.
      if (standing.state === 'sent' && entry.state === 'queued') surveying = null
      outcome.results.push(await record(entry, standing))
    }

    if (outcome.results.some((result) => result.outcome === 'added')) void lists.tryRead(serverId)
    return outcome
  }
}

/** A link that has left before stays as it is, since it may not go back to the queue by itself. */
function heldBack(entry: OutboxEntry, state: 'queued' | 'failed', error: unknown): Standing {
  return entry.state === 'queued' ? { ...entry, state, reason: describeError(error) } : entry
}
