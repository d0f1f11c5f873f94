import { retry } from 'es-toolkit'
import pLimit from 'p-limit'

import { appError } from '@/lib/errorCodes'
import type { KeyValueStore } from '@/types/device'

import { type Format, readJson, writeJson } from './versionedJson'

/** A list with a key for each entry, so that adding one costs the same however long it is. */
export interface StoredLog<Entry> {
  /** A log of an earlier launch must be read before it is added to or cleared. */
  read: () => Promise<Entry[]>
  /** An entry that could not be stored is stored before the next one. */
  add: (entry: Entry) => Promise<void>
  clear: () => Promise<void>
}

// For each entry, so that a long log is as likely to be read as a short one.
const READ_RETRIES = 2

export function createStoredLog<Entry>(
  storage: KeyValueStore,
  key: string,
  format: Format<Entry>,
): StoredLog<Entry> {
  const oneAtATime = pLimit(1)
  const keyAt = (index: number) => `${key}.${index}`
  const unsaved: Entry[] = []
  let length = 0

  async function read(): Promise<Entry[]> {
    const entries: Entry[] = []
    while (true) {
      const text = await retry(() => storage.getItem(keyAt(entries.length)), READ_RETRIES)
      if (text === null) return entries
      length = entries.length + 1
      const entry = readJson(format, text)
      if (entry === null) throw appError('storageFailed')
      entries.push(entry)
    }
  }

  async function writeUnsaved(): Promise<void> {
    while (unsaved.length > 0) {
      await storage.setItem(keyAt(length), writeJson(format, unsaved[0]))
      unsaved.shift()
      length += 1
    }
  }

  /** From the end, so that what a crash leaves behind can still be found. */
  async function clear(): Promise<void> {
    for (; length > 0; length -= 1) await storage.removeItem(keyAt(length - 1))
  }

  async function write(change: () => Promise<void>): Promise<void> {
    try {
      await oneAtATime(change)
    } catch {
      throw appError('storageFailed')
    }
  }

  return {
    read: () => oneAtATime(read),
    clear: () => write(clear),
    add(entry) {
      unsaved.push(entry)
      return write(writeUnsaved)
    },
  }
}
