import { groupBy } from 'es-toolkit'

import { appError } from '@/lib/errorCodes'
import { decideClashes, findNamesakes } from '@/lib/files/clashes'
import { findFreePath } from '@/lib/files/freeName'
import { childPath, comparablePath } from '@/lib/files/paths'
import { versionOf } from '@/lib/files/versions'
import type { AskAboutClash, NameClashChoice } from '@/types/clashes'
import type { BrowseCalls, FileEntry } from '@/types/files'
import type { BetweenServersQuestion, TreeTarget } from '@/types/trees'

interface Destination {
  client: Pick<BrowseCalls, 'lookUp'>
  /** Other work needs that path. */
  isReserved: (path: string) => boolean
  now: () => number
}

type Clash = { incoming: FileEntry; existing: FileEntry }

/** Gives each item its path on the other server, and leaves out those skipped. Null if the user cancels. */
export async function planTargets(
  { entries, folder, isMove, mayBeOneNas }: BetweenServersQuestion,
  { client, isReserved, now }: Destination,
  ask: AskAboutClash,
): Promise<Map<FileEntry, TreeTarget> | null> {
  const paths = entries.map(({ name }) => childPath(folder.path, name))
  const taken = new Set(paths.map((path) => comparablePath(path)))
  if (taken.size < paths.length) throw appError('duplicateNames')

  const targets = new Map<FileEntry, TreeTarget>()
  function assign(entry: FileEntry, path: string, clash: TreeTarget['clash'] = null): void {
    taken.add(comparablePath(path))
    targets.set(entry, { serverId: folder.serverId, path, isMove, clash })
  }

  async function follow({ incoming, existing }: Clash, choice: NameClashChoice): Promise<void> {
    if (choice === 'merge' || choice === 'replace') {
      assign(incoming, existing.path, { choice, oldVersion: versionOf(existing), chosenAt: now() })
    } else if (choice === 'keepBoth') {
      const freePath = await findFreePath(client, folder.path, incoming.name, {
        isDir: incoming.isDir,
        isReserved: (path) => taken.has(comparablePath(path)) || isReserved(path),
      })
      assign(incoming, freePath)
    }
  }

  const clashes: Clash[] = []
  for (const [index, existing] of (await findNamesakes(client, paths)).entries()) {
    if (existing) clashes.push({ incoming: entries[index], existing })
    else assign(entries[index], paths[index])
  }

  // "Apply to all" covers only the clashes that have the same choices.
  const kinds = groupBy(clashes, (clash) => choicesFor(clash, mayBeOneNas).join())
  for (const ofKind of Object.values(kinds)) {
    const answers = await decideClashes(ofKind, choicesFor(ofKind[0], mayBeOneNas), ask)
    if (!answers) return null
    for (const [index, clash] of ofKind.entries()) await follow(clash, answers[index])
  }
  return targets
}

/** On one NAS, the item in the way could be the source itself under another path. */
function choicesFor({ incoming, existing }: Clash, mayBeOneNas: boolean): NameClashChoice[] {
  const choices: NameClashChoice[] = ['keepBoth', 'skip']
  if (incoming.isDir && existing.isDir) choices.push('merge')
  if (incoming.isDir === existing.isDir && !mayBeOneNas) choices.push('replace')
  return choices
}
