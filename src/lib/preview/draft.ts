import { versionOf } from '@/lib/files/versions'
import { describeSize } from '@/lib/format'
import { uploadName } from '@/lib/transfers/uploadName'
import type { FileEntry } from '@/types/files'
import type { Draft } from '@/types/text'

import { MAX_EDITED_BYTES } from './previewLimits'

const LINE_ENDINGS = /\r\n|\r|\n/g
const BYTE_ORDER_MARK = '\ufeff'

const utf8 = new TextEncoder()

/** The draft that editing starts from, or why the file cannot be edited. */
export type Editing = { draft: Draft; refusal?: undefined } | { draft?: undefined; refusal: string }

/** A file can be edited only if saving it unchanged would give the very same bytes. */
export function editingOf(entry: FileEntry, bytes: Uint8Array, text: string): Editing {
  if (bytes.length > MAX_EDITED_BYTES) {
    return { refusal: `Only files of up to ${describeSize(MAX_EDITED_BYTES)} can be edited.` }
  }
  if (uploadName(entry.name) !== entry.name.normalize('NFC')) {
    return { refusal: 'A file cannot be uploaded under this name. Rename it to edit it.' }
  }
  const lineEndings = new Set(text.match(LINE_ENDINGS) as Draft['lineEnding'][] | null)
  if (lineEndings.size > 1) {
    return { refusal: 'This file mixes line endings, which editing would change.' }
  }

  const draft: Draft = {
    text: text.replace(LINE_ENDINGS, '\n'),
    lineEnding: [...lineEndings].at(0) ?? '\n',
    hasByteOrderMark: startsWith(bytes, utf8.encode(BYTE_ORDER_MARK)),
    baseVersion: versionOf(entry),
  }
  const saved = bytesOf(draft)
  const isSame = saved.length === bytes.length && startsWith(bytes, saved)
  return isSame ? { draft } : { refusal: 'Only text in UTF-8 can be edited.' }
}

export function bytesOf({ text, lineEnding, hasByteOrderMark }: Draft): Uint8Array {
  const mark = hasByteOrderMark ? BYTE_ORDER_MARK : ''
  return utf8.encode(mark + text.replace(LINE_ENDINGS, lineEnding))
}

function startsWith(bytes: Uint8Array, start: Uint8Array): boolean {
  return start.every((byte, index) => bytes[index] === byte)
}
