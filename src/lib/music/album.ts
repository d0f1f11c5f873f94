import { fileKindOf } from '@/lib/files/fileKinds'
import { nameOf, parentOf } from '@/lib/files/paths'
import type { FileEntry } from '@/types/files'
import type { MusicQueue } from '@/types/music'

const COVER_NAMES = ['cover.jpg', 'cover.jpeg', 'cover.png', 'folder.jpg']
const MAX_COVER_BYTES = 10 * 1024 * 1024

/** The music among a folder's entries, with "2" before "10". */
export function tracksIn(entries: FileEntry[]): FileEntry[] {
  const collator = new Intl.Collator(undefined, { numeric: true })
  const tracks = entries.filter((entry) => fileKindOf(entry) === 'audio')
  return tracks.sort((first, second) => collator.compare(first.name, second.name))
}

export function coverIn(entries: FileEntry[]): FileEntry | undefined {
  const files = entries.filter(({ isDir, size }) => !isDir && size <= MAX_COVER_BYTES)
  return COVER_NAMES.flatMap((cover) => files.filter(({ name }) => name.toLowerCase() === cover))[0]
}

export function trackBeside({ tracks, current }: MusicQueue, step: 1 | -1): FileEntry | undefined {
  return tracks[tracks.indexOf(current) + step]
}

export function describeTrack({ name, ext, path }: FileEntry): { title: string; album: string } {
  return { title: name.slice(0, -`.${ext}`.length), album: nameOf(parentOf(path)) }
}
