import { throwInvalidInput } from '@/lib/api/nasError'
import { MAX_NAME_BYTES } from '@/lib/files/names'
import { byteLength } from '@/lib/files/paths'
import { normalizeForSearch } from '@/lib/typedText'

// Any ASCII punctuation but . _ and -. A comma can split DSM's pattern, and others are glob syntax.
// A curly apostrophe is among them, since the name may have a straight one.
const RISKY_SIGN = /[^\w.\-\u0080-\uffff]|[‘’]/g

// A name can hold an accented letter as one character or as two, and DSM compares them as stored.
const ACCENTED_LETTER = /.[\u0300-\u036f\u3099\u309a]+/gu

/** People who know globs type `*.pdf`, so a star parts words as a space does. */
export function wordsOf(text: string): string[] {
  return text.split(/[\s*]+/).filter(Boolean)
}

/**
 * DSM's glob has no documented escape, so a wildcard stands in for whatever it could misread.
 * That finds too much rather than too little, and `matcherFor` sorts out the rest.
 */
export function toPattern(text: string): string {
  const words = wordsOf(text)
  if (words.length === 0) throwInvalidInput('Type part of a name.')
  if (byteLength(text.trim().normalize('NFC')) > MAX_NAME_BYTES) {
    throwInvalidInput(`No name is longer than ${MAX_NAME_BYTES} bytes. Type less.`)
  }
  const parts = words.map((word) =>
    word.normalize('NFD').replace(RISKY_SIGN, '*').replace(ACCENTED_LETTER, '*').normalize('NFC'),
  )
  return `*${parts.join('*')}*`.replace(/\*+/g, '*')
}

/** A name matches when it holds the typed words in their order, in any letter case. */
export function matcherFor(text: string): (name: string) => boolean {
  const words = wordsOf(normalizeForSearch(text))
  return (name) => {
    const folded = normalizeForSearch(name)
    let position = 0
    for (const word of words) {
      const index = folded.indexOf(word, position)
      if (index === -1) return false
      position = index + word.length
    }
    return true
  }
}
