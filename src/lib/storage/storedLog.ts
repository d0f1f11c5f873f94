import { isNotNil, range, retry } from 'es-toolkit'
import pLimit from 'p-limit'
import * as v from 'valibot'

import { appError } from '@/lib/errorCodes'
import type { KeyValueStore } from '@/types/device'

import { type Format, readJson, writeJson } from './versionedJson'

const LENGTH_FORMAT: Format<number> = { version: 1, schema: v.number() }

/** A list with a key for each entry, so that adding one costs the same however long it is. */
export interface StoredLog<Entry> {
  /** A log of an earlier launch must be read first. It rejects unless all of it can be. */
  read: () => Promise<Entry[]>
  /** The entries that can be read, in order. It is for a log that `read` has rejected. */
  readIntact: () => Promise<Entry[]>
  /** An entry that could not be stored is stored before the next one. */
  add: (entry: Entry) => Promise<void>
  /** Stores the entries that could not be stored when they were added. */
  flush: () => Promise<void>
  clear: () => Promise<void>
}

// For each entry, so that a long log is as likely to be read as a short one.
const REREADS = 2

export function createStoredLog<Entry>(
  storage: KeyValueStore,
  key: string,
  format: Format<Entry>,
): StoredLog<Entry> {
  const oneAtATime = pLimit(1)
  const oneRereadAtATime = pLimit(1)
  const keyAt = (index: number) => `${key}.${index}`
  const unsaved: Entry[] = []
  let length = 0

  /** The entries are read all at once. Those that fail then take turns, to spare a busy storage. */
  function readText(textKey: string): Promise<string | null> {
    const get = () => storage.getItem(textKey)
    return get().catch(() => oneRereadAtATime(() => retry(get, REREADS - 1)))
  }

  async function readValue<Value>(
    valueKey: string,
    valueFormat: Format<Value>,
  ): Promise<Value | null> {
    const text = await readText(valueKey)
    const value = text === null ? null : readJson(valueFormat, text)
    if (text !== null && value === null) throw appError('storageFailed')
    return value
  }

  /** Null stands for an entry that cannot be read. It rejects if the length cannot. */
  async function readEach(): Promise<(Entry | null)[]> {
    length = (await readValue(key, LENGTH_FORMAT)) ?? 0
    const keys = range(length).map(keyAt)
    return Promise.all(keys.map((entryKey) => readValue(entryKey, format).catch(() => null)))
  }

  async function read(): Promise<Entry[]> {
    const entries = await readEach()
    if (!entries.every(isNotNil)) throw appError('storageFailed')
    return entries
  }

  /** Without the length, nothing tells this log's entries from those that an older one left. */
  async function readIntact(): Promise<Entry[]> {
    const entries = await readEach().catch(() => null)
    return entries?.filter(isNotNil) ?? []
  }

  async function writeUnsaved(): Promise<void> {
    while (unsaved.length > 0) {
      await storage.setItem(keyAt(length), writeJson(format, unsaved[0]))
      await storage.setItem(key, writeJson(LENGTH_FORMAT, length + 1))
      unsaved.shift()
      length += 1
    }
  }

  /** The log is empty once its length is gone or 0, so a crash never leaves a part of it. */
  async function clear(): Promise<void> {
    const keys = range(length).map(keyAt)
    await storage.removeItem(key).catch(() => storage.setItem(key, writeJson(LENGTH_FORMAT, 0)))
    length = 0
    unsaved.length = 0
    await Promise.allSettled(keys.map((entryKey) => storage.removeItem(entryKey)))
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
    readIntact: () => oneAtATime(readIntact),
    flush: () => write(writeUnsaved),
    clear: () => write(clear),
    add(entry) {
      unsaved.push(entry)
      return write(writeUnsaved)
    },
  }
}
