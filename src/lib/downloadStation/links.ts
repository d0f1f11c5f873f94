import { uniq } from 'es-toolkit'

import { UserFacingError } from '@/lib/errors'
import { byteLength } from '@/lib/files/paths'
import { withoutInvisibleMarks } from '@/lib/typedText'

export const MAX_LINKS = 20
const MAX_LINK_BYTES = 8 * 1024
const MAX_TEXT_BYTES = 256 * 1024

// These two are sources of regular expressions.
export const LINK_START = String.raw`(?:https?://|ftp://|magnet:\?)`
export const EXTENSION = String.raw`\.(?!(?:com|org|net|io)\b)(?:[a-z][a-z\d]{1,3}|7z|0\d\d|torrent)\b`

const STARTS_AS_LINK = new RegExp(`^${LINK_START}`, 'i')
const HOLDS_LINK = new RegExp(LINK_START, 'i')
const HAS_PATH = /^\w+:\/\/[^/\s]+\//
const ENDS_IN_FILE_NAME = new RegExp(String.raw`${EXTENSION}(?:[?#&]\S*)?$`, 'i')
const TITLE_BEFORE_LINK = new RegExp(`^(?:(?!${LINK_START}).)*[ \t](?=${LINK_START})`, 'gim')
// iOS joins several shared texts with commas, and lists of links often have semicolons.
const LINE_BREAK = new RegExp(String.raw`[\r\n\u2028\u2029]|[,;] ?(?=${LINK_START})`, 'i')
// Some sites leave the spaces in a magnet's name as they are.
const MAGNET_NAME = /[?&]dn=[^&/?]{1,255}(?=&(?:tr|xt|xl|ws)=|$)/gi

// People type `#`, `?`, `/` and `@` in a password unescaped, so it ends at the last `@` that has a
// host and a path after it. A host's name never ends in a number, as the `@1.2/` of a version does.
const SCHEME_AND_USER = String.raw`^(\w+://[^/?#:[]*)`
const HOST = String.raw`(?:\[[\da-f:]+\]|\d+(?:\.\d+){3}|(?:[^./@:]+\.)*[^\d./@:][^./@:]*)`
const PASSWORD_BEFORE_HOST = new RegExp(
  String.raw`${SCHEME_AND_USER}:.*[^/]@(?=${HOST}(?::\d+)?/)`,
  'i',
)
// Without such an `@`, digits before a slash are a port.
const ANY_OTHER_PASSWORD = new RegExp(String.raw`${SCHEME_AND_USER}:(?!\d+/)[^@]*@(?:[^/]*@)?`)

export interface SkippedLine {
  line: string
  reason: string
}

interface Lines {
  /** Each of them once. */
  links: string[]
  skipped: SkippedLine[]
}

/** Reads pasted text with one link on each line. Throws if it has no line, or too many links. */
export function readLines(text: string): Lines {
  const lines = tidyLines(text)
  if (lines.length === 0) throw new UserFacingError('Enter a link first.')

  const read: Lines = { links: [], skipped: [] }
  for (const line of uniq(lines)) {
    const reason = linkProblem(line)
    if (reason) read.skipped.push({ line, reason })
    else read.links.push(line)
  }
  const { length } = read.links
  if (length > MAX_LINKS) {
    throw new UserFacingError(`Add at most ${MAX_LINKS} links at once. There are ${length}.`)
  }
  return read
}

/** The lines of pasted or shared text that are not blank, each as a careful person would type it. */
export function tidyLines(text: string): string[] {
  if (byteLength(text) > MAX_TEXT_BYTES) {
    throw new UserFacingError('The text is longer than 256 KiB.')
  }
  return withoutInvisibleMarks(text)
    .split(LINE_BREAK)
    .map((line) => withEncodedSpaces(withLowerCaseScheme(line.trim())))
    .filter(Boolean)
}

/** A space is part of a link in a magnet's name, and on a line that runs from a scheme to a file. */
function withEncodedSpaces(line: string): string {
  const encodeSpaces = (text: string) => text.replace(/\s/g, encodeURIComponent)
  const [firstWord] = line.split(/\s/, 1)
  const rest = line.slice(firstWord.length)
  const isOneLink =
    hasPath(firstWord) &&
    !endsInFileName(firstWord) &&
    endsInFileName(rest) &&
    !HOLDS_LINK.test(rest) &&
    !rest.includes('\t')
  return isOneLink ? encodeSpaces(line) : line.replace(MAGNET_NAME, encodeSpaces)
}

export function hasPath(link: string): boolean {
  return HAS_PATH.test(link)
}

export function endsInFileName(text: string): boolean {
  return text.length <= MAX_LINK_BYTES && ENDS_IN_FILE_NAME.test(text)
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
  const password = PASSWORD_BEFORE_HOST.test(link) ? PASSWORD_BEFORE_HOST : ANY_OTHER_PASSWORD
  return link.replace(password, '$1@')
}

/** The older create call splits its link at each comma. */
export function withEncodedCommas(link: string): string {
  return link.replaceAll(',', '%2C')
}
