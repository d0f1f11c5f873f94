import type { FileEntry } from '@/types/files'

import { fileKindOf } from './fileKinds'
import { nameOf, parentOf } from './paths'

const SAMPLE_NAME = /(^|[\W_])sample[\W_]|[\W_]trailer\.\w+$/i
const SAMPLE_FOLDER = /^samples?$/i

/** A name or a path without its extension. */
export function stemOf(name: string): string {
  return name.replace(/\.[^./]*$/, '')
}

/** A name without its extension, in one letter case and with one spelling of each accent. */
export function comparableStem({ name }: FileEntry): string {
  return stemOf(name).normalize('NFC').toLowerCase()
}

/** False for hidden files, such as the '._Film.mp4' in which macOS keeps a file's attributes. */
export function isVideo(entry: Pick<FileEntry, 'isDir' | 'name'>): boolean {
  return fileKindOf(entry) === 'video' && !entry.name.startsWith('.')
}

/** An excerpt that is named like the episode that it came with. */
export function isSample({ name, path }: FileEntry): boolean {
  return SAMPLE_NAME.test(name) || SAMPLE_FOLDER.test(nameOf(parentOf(path)))
}
