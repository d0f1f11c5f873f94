import type { TextEncoding } from '@/types/text'

/** In the order in which they are offered. */
export const ENCODINGS: Record<TextEncoding, { name: string; usedFor: string }> = {
  'utf-8': { name: 'UTF-8', usedFor: 'Unicode' },
  'windows-1252': { name: 'Windows-1252', usedFor: 'Western European' },
  'windows-1250': { name: 'Windows-1250', usedFor: 'Central European' },
  'windows-1251': { name: 'Windows-1251', usedFor: 'Cyrillic' },
  gbk: { name: 'GBK', usedFor: 'Simplified Chinese' },
  big5: { name: 'Big5', usedFor: 'Traditional Chinese' },
  shift_jis: { name: 'Shift JIS', usedFor: 'Japanese' },
  'euc-kr': { name: 'EUC-KR', usedFor: 'Korean' },
  'windows-1256': { name: 'Windows-1256', usedFor: 'Arabic' },
  'windows-1257': { name: 'Windows-1257', usedFor: 'Baltic' },
  'windows-1253': { name: 'Windows-1253', usedFor: 'Greek' },
  'windows-1255': { name: 'Windows-1255', usedFor: 'Hebrew' },
  'windows-874': { name: 'Windows-874', usedFor: 'Thai' },
  'windows-1254': { name: 'Windows-1254', usedFor: 'Turkish' },
  'windows-1258': { name: 'Windows-1258', usedFor: 'Vietnamese' },
  'utf-16le': { name: 'UTF-16', usedFor: 'Unicode' },
}

export const ENCODING_LABELS = Object.keys(ENCODINGS) as TextEncoding[]

/** A decoder puts U+FFFD for the bytes that do not fit its encoding. */
export function isGarbled(text: string): boolean {
  return text.includes('\ufffd')
}
