import { posix } from 'node:path'

import { partition, sumBy } from 'es-toolkit'
import picomatch from 'picomatch'

import type { Entry, Located } from './fileTree'
import type { Params } from '../http/params'

const byName = (entry: Entry) => entry.name.toLowerCase()
const byDate = (entry: Entry) => entry.modifiedMs

const SORT_KEYS: Record<string, (entry: Entry) => string | number> = {
  name: byName,
  size: sizeOf,
  type: typeOf,
  mtime: byDate,
  atime: byDate,
  ctime: byDate,
  crtime: byDate,
  user: byName,
  group: byName,
  posix: byName,
}

/** A folder's size is that of its own record, not of what it holds. */
export function sizeOf(entry: Entry): number {
  return entry.kind === 'file' ? entry.content.size : 4096
}

export function totalFileBytes(tree: Located[]): number {
  return sumBy(tree, ({ entry }) => (entry.kind === 'file' ? entry.content.size : 0))
}

export function typeOf(entry: Entry): string {
  return entry.kind === 'file' ? posix.extname(entry.name).slice(1).toUpperCase() : ''
}

/** By `sort_by` and `sort_direction`. Descending reverses the whole list, so files come first. */
export function sortEntries(entries: Entry[], params: Params): Entry[] {
  const keyOf = SORT_KEYS[params.oneOf('sort_by', Object.keys(SORT_KEYS))]
  const sorted = entries
    .map((entry) => ({ entry, key: keyOf(entry) }))
    .sort((one, other) => compare(one.key, other.key) || compare(one.entry.name, other.entry.name))
    .map(({ entry }) => entry)
  const ascending = partition(sorted, (entry) => entry.kind === 'folder').flat()
  return params.oneOf('sort_direction', ['asc', 'desc']) === 'asc' ? ascending : ascending.reverse()
}

/** By `offset` and `limit`. With no positive limit, the page runs to the end. */
export function pageOf<Item>(
  items: Item[],
  params: Params,
): { offset: number; total: number; page: Item[] } {
  const offset = params.number('offset', 0)
  const limit = params.number('limit', 0)
  const page = items.slice(offset, limit > 0 ? offset + limit : undefined)
  return { offset, total: items.length, page }
}

/** A glob in any letter case. One with no wildcard matches anywhere in the name. */
export function nameMatcher(pattern: string): (name: string) => boolean {
  const glob = /[*?]/.test(pattern) ? pattern : `*${pattern}*`
  return picomatch(glob, { nocase: true, dot: true, nobrace: true, noextglob: true })
}

function compare<Key>(one: Key, other: Key): number {
  return Number(one > other) - Number(one < other)
}
