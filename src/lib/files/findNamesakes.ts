import type { BrowseCalls, FileEntry } from '@/types/files'

import { spellingsOf } from './names'
import { childPath, nameOf, parentOf } from './paths'

/**
 * For each path, what already has its name, or else a name that looks the same. An accent can be
 * spelt in two ways, and the NAS takes them for two names.
 */
export async function findNamesakes(
  client: Pick<BrowseCalls, 'lookUp'>,
  paths: string[],
): Promise<(FileEntry | null)[]> {
  const spellings = paths.map(pathsLike)
  const asked = spellings.flat()
  const answers = await client.lookUp(asked)
  const found = new Map(asked.map((path, index) => [path, answers[index]]))
  return spellings.map((alike) => alike.map((path) => found.get(path)).find(Boolean) ?? null)
}

function pathsLike(path: string): string[] {
  return spellingsOf(nameOf(path)).map((name) => childPath(parentOf(path), name))
}
