// This build needs no WebAssembly, which Node lacks under `--jitless`.
import { posix } from 'node:path'

import {
  ERR_ENCRYPTED,
  ERR_INVALID_PASSWORD,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
  type Entry,
} from '@zip.js/zip.js/index-native.js'
import { sumBy } from 'es-toolkit'

import { readAll, toContent, type Content } from './content'
import type { FileTree } from './fileTree'

/** Zips are made in memory, where the largest sample files would not fit. */
const MAX_ZIPPED_BYTES = 256 * 2 ** 20

export interface Member {
  /** Relative, with no slash at either end. */
  path: string
  /** A folder has none. */
  content?: Content
  /** The password was missing or wrong, so the content is empty. */
  isLocked?: boolean
}

/** The entries at those paths and all below them, each tree under its own name. */
export function membersOf(files: FileTree, paths: string[]): Member[] {
  return paths.flatMap((root) =>
    files.walk(root).map(({ path, entry }) => ({
      path: posix.relative(posix.dirname(root), path),
      content: entry.kind === 'file' ? entry.content : undefined,
    })),
  )
}

/** Null if the members are too large. */
export async function writeZip(members: Member[], password?: string): Promise<Content | null> {
  if (sumBy(members, ({ content }) => content?.size ?? 0) > MAX_ZIPPED_BYTES) return null

  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false })
  for (const { path, content } of members) {
    if (content) await writer.add(path, readerOf(content), { password })
    else await writer.add(path, undefined, { directory: true })
  }
  return toContent(await writer.close())
}

/** Null if the content is not a zip. */
export async function readZip(zip: Content, password?: string): Promise<Member[] | null> {
  if (zip.size > MAX_ZIPPED_BYTES) return null

  const reader = new ZipReader(readerOf(zip), { password, useWebWorkers: false })
  const entries = await reader.getEntries().catch(() => null)
  return entries && Promise.all(entries.map(readMember))
}

async function readMember(entry: Entry): Promise<Member> {
  const path = entry.filename.replace(/\/$/, '')
  if (entry.directory) return { path }
  try {
    return { path, content: toContent(await entry.getData(new Uint8ArrayWriter())) }
  } catch (error) {
    if (![ERR_ENCRYPTED, ERR_INVALID_PASSWORD].includes((error as Error).message)) throw error
    return { path, content: toContent(''), isLocked: true }
  }
}

function readerOf(content: Content): Uint8ArrayReader {
  return new Uint8ArrayReader(new Uint8Array(readAll(content)))
}
