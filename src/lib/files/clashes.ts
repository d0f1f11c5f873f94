import { chunk } from 'es-toolkit'

import type { AskAboutClash, ClashAnswer, NameClash, NameClashChoice } from '@/types/clashes'
import type { BrowseCalls, FileEntry } from '@/types/files'

import { spellingsOf } from './names'
import { childPath, nameOf, parentOf } from './paths'

// Spelling out more names than this in one go would hold the screen.
const PATHS_PER_ROUND = 4000

/**
 * For each path, what already has its name, or else a name that looks the same. An accent can be
 * spelt in two ways, and the NAS takes them for two names.
 */
export async function findNamesakes(
  client: Pick<BrowseCalls, 'lookUp'>,
  paths: string[],
): Promise<(FileEntry | null)[]> {
  const namesakes: (FileEntry | null)[] = []
  for (const part of chunk(paths, PATHS_PER_ROUND)) {
    const spellings = part.map(pathsLike)
    const asked = spellings.flat()
    const answers = await client.lookUp(asked)
    const found = new Map(asked.map((path, index) => [path, answers[index]]))
    for (const alike of spellings) {
      namesakes.push(alike.map((path) => found.get(path)).find(Boolean) ?? null)
    }
  }
  return namesakes
}

/** The path itself, then those whose name looks the same. */
export function pathsLike(path: string): string[] {
  return spellingsOf(nameOf(path)).map((name) => childPath(parentOf(path), name))
}

/**
 * Resolves to one choice for each clash, in order, or to null if the user cancels at any point.
 * "Apply to all" covers the later clashes that offer the same choice.
 */
export async function decideClashes<Clash extends NameClash>(
  clashes: Clash[],
  offered: NameClashChoice[] | ((clash: Clash) => NameClashChoice[]),
  ask: AskAboutClash,
): Promise<NameClashChoice[] | null> {
  const decided: NameClashChoice[] = []
  const forAll: ClashAnswer[] = []
  for (const clash of clashes) {
    const { existing, incoming } = clash
    const choices = Array.isArray(offered) ? offered : offered(clash)
    const othersLeft = clashes.length - decided.length - 1
    const earlier = forAll.find(({ choice }) => choices.includes(choice))
    const answer = earlier ?? (await ask({ existing, incoming, choices, othersLeft }))
    if (!answer) return null
    if (!earlier && answer.appliesToAll) forAll.push(answer)
    decided.push(choices.includes(answer.choice) ? answer.choice : 'skip')
  }
  return decided
}
