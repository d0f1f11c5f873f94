import { isGarbled } from '@/lib/preview/encodings'
import type { FileEntry } from '@/types/files'
import type { FileSource } from '@/types/fileSource'
import type { Services } from '@/types/services'
import type { LoadedSubtitles } from '@/types/subtitles'
import type { TextEncoding } from '@/types/text'

import { parseCues } from './cues'

export const MAX_SUBTITLE_BYTES = 4 * 1024 * 1024

interface Options {
  source: FileSource
  entry: FileEntry
  encoding: TextEncoding
  signal: AbortSignal
}

export async function loadSubtitles(
  { localFiles, decodeText, clock }: Services,
  { source, entry, encoding, signal }: Options,
): Promise<LoadedSubtitles> {
  if (entry.size > MAX_SUBTITLE_BYTES) return { cues: [], problem: 'tooLarge' }
  if (entry.size === 0) return { cues: [], problem: 'unreadable' }
  const { path } = await source.fetch(entry, signal)
  const bytes = await localFiles.readBytes(path, 0, localFiles.sizeOf(path) ?? 0)
  const text = await decodeText(bytes, encoding)
  if (isGarbled(text)) return { cues: [], problem: 'wrongEncoding' }
  const cues = await parseCues(text, entry.ext, () => clock.wait(0, signal))
  return { cues, problem: cues.length === 0 ? 'unreadable' : null }
}
