import * as v from 'valibot'

import { UserFacingError } from '@/lib/errors'
import { isGarbled } from '@/lib/preview/encodings'
import type { SyncedList, SyncedServer } from '@/types/cloud'
import type { ServerList } from '@/types/server'

import {
  MAX_RECORDS,
  syncedQuickShareSchema,
  syncedServerSchema,
  toSyncedQuickShare,
  toSyncedRecord,
} from './syncedRecords'

export const LIST_FILE_NAME = 'farbay-servers.json'
export const MAX_LIST_FILE_BYTES = 1024 * 1024

const FORMAT = 'farbay-servers'
const VERSION = 1

const headSchema = v.pipe(
  v.string(),
  // This also drops the byte order mark that Windows editors add.
  v.trim(),
  v.parseJson(),
  v.looseObject({ format: v.literal(FORMAT), version: v.number() }),
)

const bodySchema = v.object({
  version: v.literal(VERSION),
  servers: v.array(v.unknown()),
  quickShare: v.optional(v.unknown()),
})

export interface ListFile extends SyncedList {
  records: SyncedServer[]
  problems: string[]
}

/** Tombstones are left out, so that importing a file can never delete a server. */
export function writeListFile({ records, quickShare }: ServerList): string {
  const servers = records.filter(({ deleted }) => !deleted).map(toSyncedRecord)
  const file = {
    format: FORMAT,
    version: VERSION,
    servers,
    quickShare: toSyncedQuickShare(quickShare),
  }
  return `${JSON.stringify(file, null, 2)}\n`
}

/** Throws for a bad file. A bad entry in a good file is left out, and named in `problems`. */
export function readListFile(text: string): ListFile {
  assertNotGarbled(text)
  const body = readBody(text)
  const file: ListFile = { records: [], quickShare: null, problems: [] }

  body.servers.forEach((entry, index) => {
    const server = v.safeParse(syncedServerSchema, entry)
    if (server.success) file.records.push(server.output)
    else file.problems.push(`Server ${index + 1}: ${describeIssue(server.issues[0])}`)
  })

  const quickShare = v.safeParse(v.nullish(syncedQuickShareSchema, null), body.quickShare)
  if (quickShare.success) file.quickShare = quickShare.output
  else file.problems.push('The quick-share settings are not valid')
  return file
}

/** A code page cannot be told from its bytes, and a wrong guess would change a username unseen. */
function assertNotGarbled(text: string): void {
  // UTF-16 without a byte order mark reads as letters with a NUL between them.
  const letters = text.replaceAll('\0', '')
  if (letters.includes(FORMAT) && (letters !== text || isGarbled(text))) {
    throw new UserFacingError(
      'This file is in another text encoding, such as Windows-1252. Save it as UTF-8 and import it again.',
    )
  }
}

function readBody(text: string): v.InferOutput<typeof bodySchema> {
  const head = v.safeParse(headSchema, text)
  if (head.success && head.output.version > VERSION) {
    throw new UserFacingError('This file is from a newer version of Farbay. Update the app first.')
  }
  const body = v.safeParse(bodySchema, head.output)
  if (!head.success || !body.success) throw badListFile()
  if (body.output.servers.length > MAX_RECORDS) {
    throw new UserFacingError(`This file is over the limit of ${MAX_RECORDS} records.`)
  }
  return body.output
}

export function badListFile(): UserFacingError {
  return new UserFacingError(
    'This file is damaged, or is not a server list exported by Farbay. Nothing was changed.',
  )
}

/** A broken rule has a message of its own. A value of the wrong type has only the library's. */
function describeIssue(issue: v.BaseIssue<unknown>): string {
  if (issue.kind !== 'schema') return issue.message
  const field = v.getDotPath(issue)
  return field ? `“${field}” is missing or not valid` : 'This is not a server record'
}
