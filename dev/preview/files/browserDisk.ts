import { compact, uniq } from 'es-toolkit'

import { isWithin } from '@/lib/files/paths'
import type { LocalFiles, LocalPath } from '@/types/localFiles'

/** The preview's files live in memory, so a reload is like a phone that has emptied its cache. */
export const blobs = new Map<LocalPath, Blob>()

/** Those that were made by name. Any other exists for as long as it holds a file. */
const folders = new Set<LocalPath>()

export function blobAt(path: LocalPath): Blob {
  const blob = blobs.get(path)
  if (!blob) throw new Error(`There is no file at ${path}`)
  return blob
}

export const browserLocalFiles: LocalFiles = {
  exists: (path) => pathsWithin(path).length > 0,
  sizeOf: (path) => blobs.get(path)?.size ?? null,
  // No other app can edit these files, so their times are never needed.
  modifiedAt: () => null,
  namesIn: (folder) =>
    uniq(compact(pathsWithin(folder).map((path) => path.slice(folder.length + 1).split('/')[0]))),
  // About as much as a tab can hold.
  freeBytes: async () => 1024 ** 3,
  readText: (path) => blobAt(path).text(),
  async readBytes(path, offset, length) {
    const slice = blobAt(path).slice(offset, offset + length)
    return new Uint8Array(await slice.arrayBuffer())
  },
  writeText: (path, text) => blobs.set(path, new Blob([text])),
  writeBytes: (path, bytes) => blobs.set(path, new Blob([bytes.slice()])),
  makeFolder: (path) => void folders.add(path),
  copy: async (from, to) => void blobs.set(to, blobAt(from)),
  async move(from, to) {
    blobs.set(to, blobAt(from))
    blobs.delete(from)
  },
  remove: (path) => pathsWithin(path).forEach((each) => blobs.delete(each) || folders.delete(each)),
}

function pathsWithin(folder: LocalPath): LocalPath[] {
  return [...blobs.keys(), ...folders].filter((path) => isWithin(path, folder))
}
