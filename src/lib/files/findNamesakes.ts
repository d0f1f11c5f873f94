import { uniq } from 'es-toolkit'

import type { BrowseCalls, FileEntry } from '@/types/files'

import { isSoundName } from './names'
import { childPath, nameOf, parentOf } from './paths'

/**
 * For each path, what already has its name, or else a name that looks the same. An accent can be
 * spelt in two ways, and the NAS takes them for two names.
 */
export async function findNamesakes(
  client: Pick<BrowseCalls, 'lookUp'>,
  paths: string[],
): Promise<(FileEntry | null)[]> {
  const spellings = paths.map(spellingsOf)
  const asked = spellings.flat()
  const answers = await client.lookUp(asked)
  const found = new Map(asked.map((path, index) => [path, answers[index]]))
  return spellings.map((alike) => alike.map((path) => found.get(path)).find(Boolean) ?? null)
}

function spellingsOf(path: string): string[] {
  const name = nameOf(path)
  const others = uniq([name.normalize('NFC'), name.normalize('NFD')])
    .filter((other) => other !== name && isSoundName(other))
    .map((other) => childPath(parentOf(path), other))
  return [path, ...others]
}
