import * as v from 'valibot'

import { md5Hex } from '@/lib/md5'
import type { ServerAccess } from '@/types/server'

import { accessKey } from './serverRecord'

const identitySchema = v.object({
  /** A hash of the settings with which the NAS was reached. */
  accessHash: v.string(),
  /** Null if the NAS has not told its serial number. */
  nasId: v.nullable(v.string()),
  username: v.string(),
})

export const identityRecordSchema = v.object({
  /** The NAS and account that the server's caches and waiting work belong to. */
  accepted: identitySchema,
  /** Those that it last signed in to. */
  seen: v.nullable(identitySchema),
})

type Identity = v.InferOutput<typeof identitySchema>
export type IdentityRecord = v.InferOutput<typeof identityRecordSchema>

export type Sameness = 'same' | 'different' | 'unknown'

/**
 * Why a server may no longer be the NAS and account that it was. It is `unchecked` from a change of
 * its settings until it has signed in with them, and `unknown` if that settled nothing.
 */
export type ServerChange = 'unchecked' | 'different' | 'unknown'

export function identityOf(access: ServerAccess, nasId: string | null): Identity {
  // DSM ignores the letter case of a username.
  return { accessHash: md5Hex(accessKey(access)), nasId, username: access.username.toLowerCase() }
}

export function compareNasIds(one: string | null, other: string | null): Sameness {
  if (one === null || other === null) return 'unknown'
  return one === other ? 'same' : 'different'
}

/** What is known of the NAS to which these settings lead. */
export function findIdentity(record: IdentityRecord, access: ServerAccess): Identity | null {
  const { accessHash } = identityOf(access, null)
  return [record.seen, record.accepted].find((each) => each?.accessHash === accessHash) ?? null
}

export function findChange(record: IdentityRecord, access: ServerAccess): ServerChange | null {
  const { accepted } = record
  const current = findIdentity(record, access)
  if (!current) return 'unchecked'
  if (current.username !== accepted.username) return 'different'

  const sameness = compareNasIds(current.nasId, accepted.nasId)
  if (sameness === 'unknown' && current.accessHash === accepted.accessHash) return null
  return sameness === 'same' ? null : sameness
}
