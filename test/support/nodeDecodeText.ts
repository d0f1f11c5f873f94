import { TextDecoder } from 'node:util'

import type { DecodeText } from '@/types/text'

const BYTE_ORDER_MARKS = {
  'utf-8': [0xef, 0xbb, 0xbf],
  'utf-16le': [0xff, 0xfe],
  'utf-16be': [0xfe, 0xff],
}

/** Stands in for @exodus/bytes, which cannot be imported under jest-expo. */
export const nodeDecodeText: DecodeText = async (bytes, encoding) => {
  const marked = Object.entries(BYTE_ORDER_MARKS).find(([, mark]) =>
    mark.every((byte, index) => bytes[index] === byte),
  )
  return new TextDecoder(marked?.[0] ?? encoding).decode(bytes)
}
