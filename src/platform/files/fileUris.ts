import { Directory, File, Paths } from 'expo-file-system'

import { parentOf } from '@/lib/files/paths'
import { isLocalPath } from '@/lib/transfers/localPaths'
import type { LocalPath, LocalUri } from '@/types/localFiles'

/** The library's own joining leaves `[`, `]` and `|` unescaped, and Android then throws. */
export function uriOf(path: LocalPath): string {
  const [area, ...names] = path.split('/')
  if (!isLocalPath(path) || names.some((name) => ['', '.', '..'].includes(name))) {
    throw new Error("That path is not one of the app's own")
  }
  const root = area === 'cache' ? Paths.cache : Paths.document
  return root.uri + names.map(encodeURIComponent).join('/')
}

export function fileToRead(uri: LocalUri): File {
  return new File(isLocalPath(uri) ? uriOf(uri) : uri)
}

/** Makes the folders on the way, since the system may empty the cache at any time. */
export function fileToWrite(path: LocalPath): File {
  const file = new File(uriOf(path))
  const folder = parentOf(path)
  if (isLocalPath(folder)) {
    new Directory(uriOf(folder)).create({ intermediates: true, idempotent: true })
  }
  return file
}
