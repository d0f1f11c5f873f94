import { partition } from 'es-toolkit'

import { UserFacingError } from '@/lib/errors'
import { joinDetails } from '@/lib/format'
import type { DownloadTask, TaskList } from '@/types/downloadStation'
import type { LinkResult, OutboxEntry, SendAttempt, SendOutcome } from '@/types/outbox'

import { withEncodedCommas, withoutPassword } from './links'

// At 8 KiB a link, this stays well within the 2 MB that Android can read back.
const MAX_ENTRIES = 100
// A NAS that lists a link in a spelling of its own would otherwise be sent it without end.
const MAX_REPEATS = 2

type Request = Pick<OutboxEntry, 'id' | 'serverId' | 'folder' | 'link'>

export const OUTCOME_LABELS: Record<LinkResult['outcome'], string> = {
  added: 'Added',
  queued: 'Queued',
  unknown: 'Not confirmed',
  failed: 'Failed',
}

/** A link that already waits for the same place is replaced, and its earlier attempt is kept. */
export function withQueued(
  entries: OutboxEntry[],
  requests: Request[],
  replacedId?: string,
): OutboxEntry[] {
  const [displaced, untouched] = partition(
    entries,
    (entry) => entry.id === replacedId || requests.some((request) => isSame(entry, request)),
  )
  if (untouched.length + requests.length > MAX_ENTRIES) {
    throw new UserFacingError(
      `The outbox holds up to ${MAX_ENTRIES} links. Remove some in Downloads.`,
    )
  }

  const queued = requests.map((request): OutboxEntry => {
    const earlier = displaced.find((entry) => isSame(entry, request))
    return { ...request, state: 'queued', error: null, attempt: earlier?.attempt ?? null }
  })
  return [...untouched, ...queued]
}

/** No password goes into plain storage, so a link that holds one waits only while the app runs. */
export function toStoredEntry(entry: OutboxEntry): OutboxEntry {
  const link = withoutPassword(entry.link)
  if (link === entry.link) return entry
  return { ...entry, link, state: entry.attempt ? 'sent' : 'failed', error: 'linkPasswordDropped' }
}

/** Such a link can still be looked for among the tasks, but never be sent. */
export function hasLostPassword({ error }: OutboxEntry): boolean {
  return error === 'linkPasswordDropped'
}

/** Two requests with the same key ask for the same task. */
export function requestKeyOf({ serverId, folder, link }: Omit<Request, 'id'>): string {
  return JSON.stringify([serverId, folder, withoutPassword(link)])
}

function isSame(one: Request, other: Request): boolean {
  return requestKeyOf(one) === requestKeyOf(other)
}

/** `tasks` must have been listed before the link is sent. */
export function planAttempt(
  tasks: DownloadTask[],
  { link, attempt }: OutboxEntry,
  destination: string,
): SendAttempt {
  const olderTaskIds = tasksFor(tasks, link).map(({ id }) => id)
  return { destination, olderTaskIds, repeats: attempt ? (attempt.repeats ?? 0) + 1 : 0 }
}

/** What becomes of a link that got no answer, when the list shows no task for it. */
export function asNotListed(entry: OutboxEntry, { unreadableCount }: TaskList): OutboxEntry {
  if (hasLostPassword(entry)) return { ...entry, state: 'failed' }
  if (unreadableCount > 0) return { ...entry, state: 'unknown', error: 'answerLost' }
  const mayRepeat = entry.state === 'sent' && (entry.attempt?.repeats ?? 0) < MAX_REPEATS
  return { ...entry, state: mayRepeat ? 'queued' : 'unknown', error: 'linkNotListed' }
}

export function hasArrived(tasks: DownloadTask[], link: string, attempt: SendAttempt): boolean {
  return tasksFor(tasks, link).some(
    ({ id, destination }) =>
      destination === attempt.destination && !attempt.olderTaskIds.includes(id),
  )
}

function tasksFor(tasks: DownloadTask[], link: string): DownloadTask[] {
  const spellings = [link, withEncodedCommas(link)].map(withoutPassword)
  return tasks.filter(({ uri }) => spellings.includes(withoutPassword(uri)))
}

export function linkOutcomeOf({ state }: OutboxEntry): LinkResult['outcome'] {
  return state === 'sent' ? 'unknown' : state
}

export function failedLinks({ results }: SendOutcome): string[] {
  return results.filter(({ outcome }) => outcome === 'failed').map(({ link }) => link)
}

/** 'Added' for one link, and 'Added: 2 · Failed: 1' for several. */
export function describeSending({ results }: SendOutcome): string {
  if (results.length === 1) {
    const [{ outcome, reason }] = results
    if (outcome === 'queued') return 'Queued. Farbay will send it as soon as it can.'
    return reason ? `${OUTCOME_LABELS[outcome]}. ${reason}` : OUTCOME_LABELS[outcome]
  }
  const counts = Object.entries(OUTCOME_LABELS).map(([outcome, label]) => {
    const count = results.filter((result) => result.outcome === outcome).length
    return count > 0 && `${label}: ${count}`
  })
  return joinDetails(...counts)
}
