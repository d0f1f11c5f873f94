import { range } from 'es-toolkit'

import type { FileEntry } from '@/types/files'

/** Entries as a listing would give them, for files that need not exist. */
export function fileEntries(count: number, folder = '/docs'): FileEntry[] {
  return range(count).map((index) => {
    const name = `IMG_${index}.jpg`
    return { path: `${folder}/${name}`, name, isDir: false, size: 1000, mtime: 0, ext: 'jpg' }
  })
}
