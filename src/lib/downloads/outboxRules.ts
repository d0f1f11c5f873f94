import { partition } from 'es-toolkit'

import { WordedError } from '@/lib/errors'
import type { OutboxEntry } from '@/types/shares'

import { withoutPassword } from './links'

// At 8 KiB a link, this stays well within the 2 MB that Android can read back.
const MAX_ENTRIES = 100

type Request = Pick<OutboxEntry, 'id' | 'serverId' | 'folder' | 'link'>

/** A link that already waits for the same place is taken over, with what is known of its fate. */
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
    throw new WordedError(`The outbox holds up to ${MAX_ENTRIES} links. Remove some in Downloads.`)
  }

  const queued = requests.map((request): OutboxEntry => {
    const earlier = displaced.find((entry) => isSame(entry, request))
    return { ...request, state: 'queued', reason: null, attempt: earlier?.attempt ?? null }
  })
  return [...untouched, ...queued]
}

/** No password goes into plain storage, so a link that holds one waits only while the app runs. */
export function toStoredEntry(entry: OutboxEntry): OutboxEntry {
  const link = withoutPassword(entry.link)
  if (link === entry.link || entry.state !== 'queued') return { ...entry, link }
  const reason = "Farbay was closed, and never stores a link's password. Add the link again."
  return { ...entry, link, state: 'failed', reason }
}

function isSame(one: Request, other: Request): boolean {
  return one.serverId === other.serverId && one.folder === other.folder && one.link === other.link
}
