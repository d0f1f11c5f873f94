import { attempt } from 'es-toolkit'
import * as v from 'valibot'

import { assertValidPath, byteLength } from '@/lib/files/paths'
import { serverFormSchema } from '@/lib/servers/form'
import { initialValues } from '@/lib/servers/formValues'
import { serverSchema } from '@/lib/servers/serverRecord'
import { writeJson } from '@/lib/storage/versionedJson'
import type { SyncedRecord, SyncedServer } from '@/types/cloud'
import type { QuickShareSettings, Server } from '@/types/server'

export const RECORD_VERSION = 1

// iCloud's key-value store holds 1,024 keys and 1 MiB in all.
export const MAX_RECORDS = 500
const MAX_RECORD_BYTES = 1536

const LATEST_DATE_MS = 8.64e15

// An id becomes part of a keychain key and of file names.
const idSchema = v.pipe(v.string(), v.uuid('Its id is not a UUID'), v.toLowerCase())
const stampSchema = v.pipe(
  v.number(),
  v.check((time) => time >= 0 && time <= LATEST_DATE_MS, 'Its date is out of range'),
)

const serverFieldsSchema = v.object({
  ...v.pick(serverSchema, [
    'id',
    'name',
    'connType',
    'relayId',
    'host',
    'port',
    'https',
    'allowSelfSigned',
    'furtherAddresses',
    'username',
    'createdAt',
    'updatedAt',
  ]).entries,
  deleted: v.literal(false),
})

const formSchema = serverFormSchema(true)

/** A server from elsewhere has to pass the same rules as one that is typed into the form. */
export const syncedServerSchema = v.pipe(
  v.object({
    ...serverFieldsSchema.entries,
    id: idSchema,
    createdAt: stampSchema,
    updatedAt: stampSchema,
  }),
  v.check((server) => fitsOneKey(server), 'It is over the limit of 1.5 KiB'),
  v.rawTransform(({ dataset: { value: server }, addIssue, NEVER }): SyncedServer => {
    const form = v.safeParse(formSchema, initialValues(server))
    if (form.success) return { ...server, ...form.output.settings }
    addIssue({ message: form.issues[0].message })
    return NEVER
  }),
)

export const syncedRecordSchema = v.union([
  v.object({ id: idSchema, updatedAt: stampSchema, deleted: v.literal(true) }),
  syncedServerSchema,
])

export const syncedQuickShareSchema = v.pipe(
  v.object({
    defaultServerId: v.nullable(idSchema),
    defaultFolder: v.pipe(v.string(), v.check(isValidPath)),
    updatedAt: stampSchema,
  }),
  v.check((settings) => fitsOneKey(settings)),
)

/** Keeps only the fields that may travel, always in the same order. */
export function toSyncedRecord(record: Server | SyncedRecord): SyncedRecord {
  const { id, updatedAt, deleted } = record
  return deleted ? { id, updatedAt, deleted } : v.parse(serverFieldsSchema, record)
}

export function toSyncedQuickShare(settings: QuickShareSettings): QuickShareSettings {
  const { defaultServerId, defaultFolder, updatedAt } = settings
  return { defaultServerId, defaultFolder, updatedAt }
}

export function writeRecord(record: object): string {
  return writeJson({ version: RECORD_VERSION, schema: v.unknown() }, record)
}

function fitsOneKey(record: object): boolean {
  return byteLength(writeRecord(record)) <= MAX_RECORD_BYTES
}

function isValidPath(path: string): boolean {
  const [problem] = attempt(() => assertValidPath(path))
  return problem === null
}
