import { range } from 'es-toolkit'

import type { BrowseCalls } from '@/types/files'

import { findNamesakes } from './clashes'
import { MAX_NAME_BYTES } from './names'
import { byteLength, childPath } from './paths'

interface Kind {
  /** A folder's name has no extension, whatever dots it holds. */
  isDir?: boolean
}

const NAMES_IN_FIRST_LOOKUP = 20
const STEM_AND_EXTENSION = /^(.+?)((?:\.tar)?\.\w{1,16})$/is

/** 'a.tar.gz' is 'a' and '.tar.gz'. '.profile' is all stem. */
export function splitName(name: string, { isDir }: Kind = {}): [stem: string, extension: string] {
  const parts = isDir ? null : STEM_AND_EXTENSION.exec(name)
  return parts ? [parts[1], parts[2]] : [name, '']
}

/** The first of 'a.zip', 'a (2).zip', 'a (3).zip' and so on that is not taken. */
export function freeName(name: string, isTaken: (name: string) => boolean, kind?: Kind): string {
  for (let number = 1; ; number += 1) {
    const candidate = numberedName(name, number, kind)
    if (!isTaken(candidate)) return candidate
  }
}

/** The same, checked in a folder on the NAS. `isReserved` rules out paths that are yet to appear. */
export async function findFreePath(
  client: Pick<BrowseCalls, 'lookUp'>,
  folder: string,
  name: string,
  { isDir, isReserved }: Kind & { isReserved?: (path: string) => boolean } = {},
): Promise<string> {
  for (let first = 1, count = NAMES_IN_FIRST_LOOKUP; ; first += count, count *= 2) {
    const paths = range(first, first + count).map((number) =>
      childPath(folder, numberedName(name, number, { isDir })),
    )
    const found = await findNamesakes(client, paths)
    const free = paths.find((path, index) => !found[index] && !isReserved?.(path))
    if (free) return free
  }
}

export function numberedName(name: string, number: number, kind?: Kind): string {
  return nameWithSuffix(name, number === 1 ? '' : ` (${number})`, kind)
}

/** The suffix goes before the extension. The stem gives up whole characters until the name fits. */
export function nameWithSuffix(name: string, suffix: string, kind?: Kind): string {
  const [stem, extension] = splitName(name, kind)
  const ending = suffix + extension
  const characters = [...stem]
  while (byteLength(characters.join('') + ending) > MAX_NAME_BYTES) characters.pop()
  return characters.join('') + ending
}
