import { trimEnd, uniq } from 'es-toolkit'

import { UserFacingError } from '@/lib/errors'
import { byteLength } from '@/lib/files/paths'
import { withoutInvisibleMarks } from '@/lib/typedText'

import { LINK_START, linkProblem, MAX_LINKS, withLowerCaseScheme } from './links'

const MAX_TEXT_BYTES = 256 * 1024

// iOS joins several shared texts with commas.
const JOINING_COMMA = new RegExp(`,(?=${LINK_START})`, 'gi')
// Some sites leave the spaces in a magnet's name as they are. Its trackers come after the name.
const MAGNET_NAME = /[?&]dn=[^&/?\r\n]{1,255}&(?:tr|xt|xl|ws)=/gi
const WORD_BREAK = /[\s<>"`“”„«»。，、；！？「」（）【】]/
const SENTENCE_MARKS = [...".,;:!?'’*…"]

/** The links in text that another app shared, each once. Throws if there are none, or too many. */
export function findLinks(shared: string): string[] {
  if (byteLength(shared) > MAX_TEXT_BYTES) {
    throw new UserFacingError('The shared text is longer than 256 KiB.')
  }
  const tidied = withoutInvisibleMarks(shared).replace(JOINING_COMMA, ' ').trim()
  const text = tidied.replace(MAGNET_NAME, (name) => name.replaceAll(' ', '%20'))
  // With no sentence around it, a last full stop or bracket is the link's own.
  const found = linkProblem(text) === null ? [text] : linksInProse(text)

  const links = uniq(found.map(withLowerCaseScheme))
  if (links.length === 0) {
    throw new UserFacingError('There is no http, https, ftp or magnet link in what was shared.')
  }
  if (links.length > MAX_LINKS) {
    throw new UserFacingError(
      `Share at most ${MAX_LINKS} links at once. There are ${links.length}.`,
    )
  }
  const problem = links.map(linkProblem).find(Boolean)
  if (problem) throw new UserFacingError(problem)
  return links
}

function linksInProse(text: string): string[] {
  const starts = new RegExp(String.raw`\b${LINK_START}(?=[^\s.,)"'…])`, 'gi')
  const links: string[] = []
  for (let match = starts.exec(text); match; match = starts.exec(text)) {
    const end = endOfLink(text, match.index)
    links.push(trimEnd(text.slice(match.index, end), SENTENCE_MARKS))
    starts.lastIndex = end
  }
  return links
}

/** A closing bracket belongs to a link only if the link opened it, as in `Sintel_(film)`. */
function endOfLink(text: string, start: number): number {
  let openBrackets = 0
  for (let index = start; index < text.length; index += 1) {
    const character = text[index]
    if ('([{'.includes(character)) openBrackets += 1
    if (')]}'.includes(character)) openBrackets -= 1
    if (openBrackets < 0 || WORD_BREAK.test(character)) return index
  }
  return text.length
}
