import { uniq } from 'es-toolkit'

import { UserFacingError } from '@/lib/errors'
import { byteLength } from '@/lib/files/paths'
import { withoutInvisibleMarks } from '@/lib/typedText'

export const MAX_LINKS = 20
const MAX_LINK_BYTES = 8 * 1024

/** The source of a regular expression. */
export const LINK_START = String.raw`(?:https?://|ftp://|magnet:\?)`

const STARTS_AS_LINK = new RegExp(`^${LINK_START}`, 'i')
const TITLE_BEFORE_LINK = new RegExp(`^(?:(?!${LINK_START}).)*[ \t](?=${LINK_START})`, 'gim')

export interface SkippedLine {
  line: string
  reason: string
}

interface Lines {
  /** Each of them once. */
  links: string[]
  skipped: SkippedLine[]
}

/** Reads pasted text with one link on each line. Throws if it has no line, or too many. */
export function readLines(text: string): Lines {
  const lines = withoutInvisibleMarks(text)
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => withLowerCaseScheme(line.trim()))
    .filter(Boolean)
  if (lines.length === 0) throw new UserFacingError('Enter a link first.')
  if (lines.length > MAX_LINKS) {
    throw new UserFacingError(`Add at most ${MAX_LINKS} lines at once. There are ${lines.length}.`)
  }

  const read: Lines = { links: [], skipped: [] }
  for (const line of uniq(lines)) {
    const reason = linkProblem(line)
    if (reason) read.skipped.push({ line, reason })
    else read.links.push(line)
  }
  return read
}

/** Why the text is not one link, or null if it is. */
export function linkProblem(text: string): string | null {
  if (!STARTS_AS_LINK.test(text)) {
    return 'A line must start with http://, https://, ftp:// or magnet:?'
  }
  if (text.replace(STARTS_AS_LINK, '') === '') return 'The link is not complete.'
  if (/\s/.test(text)) {
    return 'A line takes one link and nothing else. Write a space inside a link as %20.'
  }
  if (byteLength(text) > MAX_LINK_BYTES) return 'The link is longer than 8 KiB.'
  return null
}

/** A keyboard capitalises the first word. The rest of a link is left as it is. */
export function withLowerCaseScheme(text: string): string {
  return text.replace(STARTS_AS_LINK, (start) => start.toLowerCase())
}

/** Many apps copy a page as its title and its link on one line. */
export function withoutTitles(text: string): string {
  return text.replace(TITLE_BEFORE_LINK, '')
}

export function withoutPassword(link: string): string {
  return link.replace(/^(\w+:\/\/[^/?#:]*):[^/?#]*@/, '$1@')
}

/** The older create call splits its link at each comma. */
export function withEncodedCommas(link: string): string {
  return link.replaceAll(',', '%2C')
}
