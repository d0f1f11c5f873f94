import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join, resolve } from 'node:path'
import { buffer } from 'node:stream/consumers'

import type { LocalFiles, LocalPath, LocalUri } from '@/types/localFiles'

export interface NodeLocalFiles extends LocalFiles {
  /** Where the file is on this computer. */
  realPath: (uri: LocalUri) => string
  /** The same, with the folders on the way made. */
  writablePath: (path: LocalPath) => string
  dispose: () => void
}

/** A phone's disk in a temporary folder, which is made only when something is written. */
export function createNodeLocalFiles(freeBytes: () => number): NodeLocalFiles {
  const root = join(tmpdir(), `farbay-phone-${randomUUID()}`)
  const realPath = (uri: LocalUri) => resolve(root, uri)
  const exists = (path: LocalPath) => fs.existsSync(realPath(path))

  function writablePath(path: LocalPath) {
    fs.mkdirSync(dirname(realPath(path)), { recursive: true })
    return realPath(path)
  }

  function freePath(path: LocalPath) {
    if (exists(path)) throw new Error('The destination already exists')
    return writablePath(path)
  }

  return {
    realPath,
    writablePath,
    dispose: () => fs.rmSync(root, { recursive: true, force: true }),
    exists,
    freeBytes: async () => freeBytes(),
    sizeOf(uri) {
      const stats = fs.statSync(realPath(uri), { throwIfNoEntry: false })
      return stats?.isFile() ? stats.size : null
    },
    modifiedAt: (path) => fs.statSync(realPath(path), { throwIfNoEntry: false })?.mtimeMs ?? null,
    namesIn: (folder) => (exists(folder) ? fs.readdirSync(realPath(folder)).sort() : []),
    readText: (uri) => fs.promises.readFile(realPath(uri), 'utf8'),
    readBytes: (path, start, length) =>
      buffer(fs.createReadStream(realPath(path), { start, end: start + length - 1 })),
    writeText: (path, text) => fs.writeFileSync(writablePath(path), text),
    writeBytes: (path, bytes) => fs.writeFileSync(writablePath(path), bytes),
    makeFolder: (path) => void fs.mkdirSync(realPath(path), { recursive: true }),
    copy: async (from, to) => fs.copyFileSync(realPath(from), freePath(to)),
    move: async (from, to) => fs.renameSync(realPath(from), freePath(to)),
    remove: (path) => fs.rmSync(realPath(path), { recursive: true, force: true }),
  }
}
