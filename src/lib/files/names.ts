import { uniq } from 'es-toolkit'

import { throwInvalidInput } from '@/lib/api/nasError'

import { byteLength, HALF_CHARACTER } from './paths'

export const MAX_NAME_BYTES = 255

const CONTROL_CHARACTER = /\p{Cc}/u
// DSM may empty these without asking.
const DSM_FOLDER = /^(#recycle|@eaDir)$/i

const TEMPORARY_PREFIX = '.farbay-'

/** For a folder or file that unfinished work keeps on a NAS. */
export function temporaryName(uniqueId: string): string {
  return TEMPORARY_PREFIX + uniqueId
}

export function isTemporaryName(name: string): boolean {
  return name.startsWith(TEMPORARY_PREFIX)
}

export function isValidName(name: string): boolean {
  return problemWith(name) === null
}

/** Refuses, with the reason, a name that no file or folder can be given. */
export function assertValidName(name: string): void {
  const problem = problemWith(name)
  if (problem) throwInvalidInput(problem)
}

/** A keyboard adds stray spaces, and can spell an accent in two ways. Throws for a bad name. */
export function parseTypedName(text: string): string {
  const name = text.trim().normalize('NFC')
  assertValidName(name)
  return name
}

/** The name itself, then those that look the same and that the NAS takes for other names. */
export function spellingsOf(name: string): string[] {
  const others = [name.normalize('NFC'), name.normalize('NFD')]
  return uniq([name, ...others.filter((other) => other !== name && isValidName(other))])
}

/** For a name that is shown before it is sent, so it also foresees what DSM would object to. */
export function problemWithPlannedName(name: string): string | null {
  if (DSM_FOLDER.test(name)) return `DSM uses the name “${name}” itself.`
  return name.includes(':') ? 'A name cannot contain “:”.' : problemWith(name)
}

function problemWith(name: string): string | null {
  if (name.trim() === '') return 'Enter a name.'
  if (name === '.' || name === '..') return `A name cannot be “${name}”.`
  if (name.includes('/')) return 'A name cannot contain “/”.'
  if (CONTROL_CHARACTER.test(name))
    return 'A name cannot contain a line break or control character.'
  if (HALF_CHARACTER.test(name)) return 'The name contains half an emoji. Type it again.'

  const bytes = byteLength(name)
  if (bytes <= MAX_NAME_BYTES) return null
  return `The name is too long: it takes ${bytes} bytes, and the limit is ${MAX_NAME_BYTES}.`
}
