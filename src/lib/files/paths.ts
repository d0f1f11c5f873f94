import { memoize, uniq } from 'es-toolkit'

import { throwInvalidInput } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'

/** The list of shared folders. It is not a folder itself: nothing can be put there. */
export const ROOT = '/'

const MAX_PATH_BYTES = 4095
const MAX_BYTES_PER_CHARACTER = 3
const ODD_SEGMENTS = ['//', '/./', '/../']

/** With the u flag a whole surrogate pair is one character, so only a lone half matches. */
export const HALF_CHARACTER = /[\ud800-\udfff]/u

const utf8 = new TextEncoder()

export function segmentsOf(path: string): string[] {
  return path === ROOT ? [] : path.split('/').slice(1)
}

export function childPath(folder: string, name: string): string {
  return folder === ROOT ? `/${name}` : `${folder}/${name}`
}

export function parentOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/')) || ROOT
}

export function nameOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1)
}

/** The root, each folder on the way, and the path itself. */
export function pathWithAncestors(path: string): string[] {
  return path === ROOT ? [ROOT] : [...pathWithAncestors(parentOf(path)), path]
}

/** Every folder that holds one of the paths. */
export function ancestorsOf(paths: string[]): Set<string> {
  return new Set(uniq(paths.map(parentOf)).flatMap(pathWithAncestors))
}

export function pathsWithAncestors(paths: string[]): Set<string> {
  return new Set([...paths, ...ancestorsOf(paths)])
}

/** The nearest folder that holds all of the paths. */
export function commonFolderOf(paths: string[]): string {
  const [first = ROOT, ...others] = uniq(paths.map(parentOf))
  const holdsAll = (folder: string) => others.every((other) => isWithin(other, folder))
  return pathWithAncestors(first).findLast(holdsAll) ?? ROOT
}

/** Leaves out what lies inside another of the paths, since it goes wherever its folder goes. */
export function outermost(paths: string[]): string[] {
  const all = new Set(paths)
  const isCovered = memoize((folder: string) =>
    pathWithAncestors(folder).some((step) => all.has(step)),
  )
  return [...all].filter((path) => !isCovered(parentOf(path)))
}

/** True for the folder itself and for all below it. '/a/bc' is not within '/a/b'. */
export function isWithin(path: string, folder: string): boolean {
  return folder === ROOT || path === folder || path.startsWith(`${folder}/`)
}

/**
 * The same text for all the ways in which DSM may spell one path: in either letter case, with its
 * accents composed or not, and with the user's own folder as `/home`. It is never sent.
 */
export function comparablePath(path: string, username?: string): string {
  const inHomes = username ? path.replace(/^\/home(?=\/|$)/i, () => `/homes/${username}`) : path
  return inHomes.normalize('NFC').toLowerCase()
}

export function byteLength(text: string): number {
  return utf8.encode(text).length
}

/** Refuses a path that DSM would read as another: it cuts one at a NUL, for instance. */
export function assertValidPath(path: string): void {
  const withLastSlash = childPath(path, '')
  const hasOddSegment = ODD_SEGMENTS.some((segment) => withLastSlash.includes(segment))
  const hasOddCharacter = path.includes('\0') || HALF_CHARACTER.test(path)
  if (!path.startsWith('/') || hasOddCharacter || hasOddSegment) {
    throwInvalidInput('That is not a valid path.')
  }
  const mayBeTooLong = path.length * MAX_BYTES_PER_CHARACTER > MAX_PATH_BYTES
  if (mayBeTooLong && byteLength(path) > MAX_PATH_BYTES) {
    throw appError('pathTooLong')
  }
}
