import { trimEnd, uniq } from 'es-toolkit'

import { UserFacingError } from '@/lib/errors'

import {
  endsInFileName,
  EXTENSION,
  hasPath,
  LINK_START,
  linkProblem,
  MAX_LINKS,
  tidyLines,
  withLowerCaseScheme,
} from './links'

const LONGEST_FILE_NAME = 255

const WORD_BREAK = /[\s<>"`“”„«»]/
// These end a link in a Chinese or Japanese sentence, and are also common in file names.
const WIDE_MARK = /[。，、；！？「」（）【】]/
const SENTENCE_MARKS = [...".,;:!?'’*…"]
const UP_TO_EXTENSION = new RegExp(`^(?:(?!${LINK_START}).)*?${EXTENSION}`, 'i')

/** The links in text that another app shared, each once. Throws if there are none, or too many. */
export function findLinks(shared: string): string[] {
  const lines = tidyLines(shared)
  // With no sentence around it, a last full stop or bracket is the link's own.
  const isBareLink = lines.length === 1 && linkProblem(lines[0]) === null
  const found = isBareLink ? lines : lines.flatMap(linksInProse)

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

function linksInProse(line: string): string[] {
  const starts = new RegExp(String.raw`\b${LINK_START}(?=[^\s.,)"'…])`, 'gi')
  const links: string[] = []
  for (let match = starts.exec(line); match; match = starts.exec(line)) {
    const end = endOfLink(line, match.index)
    if (mayGoOnAfterSpace(line, match.index, end)) {
      throw new UserFacingError(
        'Farbay cannot tell where the link ends. Share it by itself, with each space in it as %20.',
      )
    }
    links.push(trimEnd(line.slice(match.index, end), SENTENCE_MARKS))
    starts.lastIndex = end
  }
  return links
}

/** A closing bracket belongs to a link only if the link opened it, as in `Sintel_(film)`. */
function endOfLink(line: string, start: number): number {
  let openBrackets = 0
  for (let index = start; index < line.length; index += 1) {
    const character = line[index]
    if ('([{'.includes(character)) openBrackets += 1
    if (')]}'.includes(character)) openBrackets -= 1
    if (openBrackets < 0 || WORD_BREAK.test(character)) return index
    if (WIDE_MARK.test(character) && !isInsideFileName(line, start, index)) return index
  }
  return line.length
}

/** A line that starts as a link and ends as a file may be one link, even past a first extension. */
function mayGoOnAfterSpace(line: string, start: number, end: number): boolean {
  if (!/[^\S\t]/.test(line.charAt(end))) return false
  return isInsideFileName(line, start, end) || (start === 0 && isFileNameNext(line, start, end))
}

function isInsideFileName(line: string, start: number, index: number): boolean {
  const linkSoFar = trimEnd(line.slice(start, index), SENTENCE_MARKS)
  return isFileNameNext(line, start, index) && !endsInFileName(linkSoFar)
}

function isFileNameNext(line: string, start: number, index: number): boolean {
  const next = line.slice(index, index + LONGEST_FILE_NAME)
  return hasPath(line.slice(start, index)) && UP_TO_EXTENSION.test(next)
}
