import { fileKindOf } from '@/lib/files/fileKinds'
import type { FileEntry } from '@/types/files'

/** A name without its extension, in one letter case and with one spelling of each accent. */
export function comparableStem({ name }: FileEntry): string {
  return name.slice(0, name.lastIndexOf('.')).normalize('NFC').toLowerCase()
}

/** Leaves out hidden files, such as the '._Film.mp4' in which macOS keeps a file's attributes. */
export function videosAmong(entries: FileEntry[]): FileEntry[] {
  return entries.filter((entry) => fileKindOf(entry) === 'video' && !entry.name.startsWith('.'))
}
