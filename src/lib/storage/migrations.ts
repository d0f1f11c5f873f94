import * as v from 'valibot'

import { parentOf } from '@/lib/files/paths'
import type { ErrorCode } from '@/types/errors'

// Version 1 stored sentences. The app acts on these, and shows any other as it was stored.
const CODES_OF_SENTENCES = new Map<string, ErrorCode>([
  ['Another file has this name now. Retry to choose what happens.', 'uploadNameTaken'],
  ['The server did not answer. Check your connection.', 'unreachable'],
  [
    "Farbay was closed, and never stores a link's password. Add the link again.",
    'linkPasswordDropped',
  ],
])
const KEPT_EXISTING = 'Any files that were already there were kept.'
const TRANSFER_ERROR_INDEX = 9

const version1Jobs = v.array(
  v.looseObject({
    action: v.string(),
    destination: v.nullable(v.string()),
    batches: v.array(v.looseObject({})),
    batchProgress: v.number(),
    note: v.optional(v.string()),
    results: v.array(
      v.object({
        paths: v.unknown(),
        count: v.unknown(),
        verdict: v.string(),
        reason: v.optional(v.string()),
      }),
    ),
  }),
)
const version1Credential = v.looseObject({ account: v.looseObject({ refused: v.boolean() }) })
const version1Outbox = v.array(v.looseObject({ reason: v.nullable(v.string()) }))
const version1Transfers = v.array(v.array(v.unknown()))

export function jobsFromVersion1(data: unknown): unknown {
  return v.parse(version1Jobs, data).map(({ note, batches, batchProgress, results, ...job }) => ({
    ...job,
    notes: note ? [toNote(note, job.destination ?? '')] : [],
    steps: batches.map((batch) => ({
      ...batch,
      kind: job.action === 'restore' ? 'move' : job.action,
    })),
    stepProgress: batchProgress,
    results: results.map(({ verdict, reason, ...items }) => ({
      ...items,
      status: verdict,
      error: reason && toErrorCode(reason),
    })),
  }))
}

export function outboxFromVersion1(data: unknown): unknown {
  return v
    .parse(version1Outbox, data)
    .map(({ reason, ...entry }) => ({ ...entry, error: reason && toErrorCode(reason) }))
}

export function transfersFromVersion1(data: unknown): unknown {
  return v
    .parse(version1Transfers, data)
    .map((row) =>
      row.map((field, index) =>
        index === TRANSFER_ERROR_INDEX && typeof field === 'string' ? toErrorCode(field) : field,
      ),
    )
}

/** Version 1 did not store why a login was refused. */
export function credentialFromVersion1(data: unknown): unknown {
  const credential = v.parse(version1Credential, data)
  const { refused, ...account } = credential.account
  return { ...credential, account: { ...account, refusal: refused ? 'passwordNeeded' : null } }
}

function toErrorCode(sentence: string): ErrorCode {
  return CODES_OF_SENTENCES.get(sentence) ?? `legacy:${sentence}`
}

/**
 * Version 1 had two notes. The second meant that a failed extraction left empty files in the parent
 * folder.
 */
function toNote(sentence: string, destination: string): object {
  if (sentence === KEPT_EXISTING) return { kind: 'keptExisting' }
  return { kind: 'emptyFilesLeft', folder: parentOf(destination) }
}
