import { range } from 'es-toolkit'

import { extensionOf } from '@/lib/files/fileKinds'
import { nameOf } from '@/lib/files/paths'
import type { FileEntry } from '@/types/files'

/** An entry as a listing would give it, for a file that need not exist. */
export function fileEntry(path: string): FileEntry {
  const name = nameOf(path)
  return { path, name, isDir: false, size: 1000, mtime: 0, ext: extensionOf(name) }
}

export function fileEntries(count: number, folder = '/docs'): FileEntry[] {
  return range(count).map((index) => fileEntry(`${folder}/IMG_${index}.jpg`))
}
