/** Chat apps and web pages put these marks of direction and word breaks around copied text. */
const INVISIBLE_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g

export function withoutInvisibleMarks(text: string): string {
  return text.replace(INVISIBLE_MARKS, '')
}

/** For comparing what was typed with a name. iOS types a curly apostrophe for a straight one. */
export function normalizeForSearch(text: string): string {
  return text.normalize('NFC').toLowerCase().replace(/[‘’]/g, "'")
}
