import { Directory, File, FileMode } from 'expo-file-system'
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy'

import type { LocalFiles, LocalPath } from '@/types/localFiles'

import { fileToRead, fileToWrite, uriOf } from './fileUris'

export const phoneLocalFiles: LocalFiles = {
  exists: (path) => itemAt(path) !== undefined,

  sizeOf(uri) {
    const file = fileToRead(uri)
    return file.exists ? file.size : null
  },

  modifiedAt: (path) => fileToRead(path).lastModified,

  namesIn(path) {
    const folder = new Directory(uriOf(path))
    return folder.exists ? folder.list().map((item) => item.name) : []
  },

  // `Paths.availableDiskSpace` leaves out what iOS would free on demand, which can be most of it.
  freeBytes: () => getFreeDiskStorageAsync(),

  readText: (uri) => fileToRead(uri).text(),

  async readBytes(path, offset, length) {
    // `slice` would read the whole file first.
    const handle = fileToRead(path).open(FileMode.ReadOnly)
    try {
      handle.offset = offset
      return handle.readBytes(length)
    } finally {
      handle.close()
    }
  },

  writeText: (path, text) => fileToWrite(path).write(text),
  writeBytes: (path, bytes) => fileToWrite(path).write(bytes),
  makeFolder: (path) =>
    new Directory(uriOf(path)).create({ intermediates: true, idempotent: true }),
  copy: (from, to) => fileToRead(from).copy(fileToWrite(to)),
  move: (from, to) => new File(uriOf(from)).move(fileToWrite(to)),
  remove: (path) => itemAt(path)?.delete(),
}

function itemAt(path: LocalPath): File | Directory | undefined {
  const uri = uriOf(path)
  return [new File(uri), new Directory(uri)].find((item) => item.exists)
}
