import { attemptAsync, chunk, retry } from 'es-toolkit'
import * as v from 'valibot'

import { errorCodeSchema } from '@/lib/errorCodes'
import { actionSchema, moveSchema, statusSchema } from '@/lib/files/jobs/storedJobs'
import { createStoredLog } from '@/lib/storage/storedLog'
import { type Format, readJson, writeJson } from '@/lib/storage/versionedJson'
import type { KeyValueStore } from '@/types/device'
import type { HistoryEntry, UndoRecord } from '@/types/history'

export const MAX_ENTRIES = 500

const MOVES_PER_VALUE = 200
// One passing error among hundreds of reads would otherwise fail History and Undo.
const READ_RETRIES = 2

const folderSchema = v.nullable(v.object({ serverId: v.string(), path: v.string() }))

const ENTRY_FORMAT: Format<HistoryEntry> = {
  version: 1,
  schema: v.object({
    id: v.string(),
    action: v.picklist([...actionSchema.options, 'upload', 'download']),
    name: v.string(),
    newName: v.optional(v.string()),
    from: folderSchema,
    to: folderSchema,
    counts: v.record(statusSchema, v.number()),
    error: v.optional(errorCodeSchema),
    number: v.number(),
    time: v.number(),
    undo: v.picklist(['none', 'possible', 'done']),
    movesBefore: v.number(),
  }),
}

const UNDO_FORMAT: Format<UndoRecord & { id: string }> = {
  version: 1,
  schema: v.object({
    id: v.string(),
    moves: v.array(moveSchema),
    newFolders: v.array(v.string()),
    lostCount: v.number(),
  }),
}

/** Each entry has a key of its own, which it takes over from the entry 500 before it. */
interface HistoryStorage {
  read: (number: number) => Promise<HistoryEntry | null>
  write: (entry: HistoryEntry) => Promise<void>
  remove: (entry: HistoryEntry) => Promise<void>
  readUndo: (entry: HistoryEntry) => Promise<UndoRecord | null>
  writeUndo: (entry: HistoryEntry, record: UndoRecord | null) => Promise<void>
}

export function createHistoryStorage(storage: KeyValueStore): HistoryStorage {
  const keyOf = (number: number) => `history.${number % MAX_ENTRIES}`
  const undoLogOf = ({ number }: HistoryEntry) =>
    createStoredLog(storage, `${keyOf(number)}.undo`, UNDO_FORMAT)

  async function writeUndo(entry: HistoryEntry, record: UndoRecord | null): Promise<void> {
    const log = undoLogOf(entry)
    await attemptAsync(log.read)
    await log.clear()
    if (!record) return
    for (const [index, moves] of chunk(record.moves, MOVES_PER_VALUE).entries()) {
      const newFolders = index === 0 ? record.newFolders : []
      await log.add({ ...record, id: entry.id, moves, newFolders })
    }
  }

  return {
    writeUndo,
    write: (entry) => storage.setItem(keyOf(entry.number), writeJson(ENTRY_FORMAT, entry)),

    async read(number) {
      const text = await retry(() => storage.getItem(keyOf(number)), READ_RETRIES)
      const entry = text === null ? null : readJson(ENTRY_FORMAT, text)
      return entry?.number === number ? entry : null
    },

    async remove(entry) {
      await writeUndo(entry, null)
      await storage.removeItem(keyOf(entry.number))
    },

    async readUndo(entry) {
      // After a crash, the keys may hold the moves of the entry that was about to take them over.
      const parts = (await undoLogOf(entry).read()).filter(({ id }) => id === entry.id)
      return parts.length > 0 ? { ...parts[0], moves: parts.flatMap(({ moves }) => moves) } : null
    },
  }
}
