import type { Clipboard, Placement } from '@/types/jobs'

import type { Action, ActionContext } from './context'
import { recordJobResults } from './jobs'
import type { Change } from '../environment/changes'
import { justBefore, killAppAfter, namesPath } from '../faults'

// Keep both and Merge on one server. Neither may change what is at the destination.

export const keepBoth: Action = (context) => {
  const { folder, seedFile, random } = context
  const [from, into] = [`${folder}/from`, `${folder}/into`]
  for (const name of ['a.txt', 'b.txt', 'box/c.txt']) seedFile(`${from}/${name}`)
  for (const name of ['a.txt', 'a (2).txt', 'box/c.txt']) seedFile(`${into}/${name}`)
  // A move cannot give the file its new name in the old folder if that is taken there.
  if (random.oneIn(2)) seedFile(`${from}/a (3).txt`)

  const placements = [
    { source: `${from}/a.txt`, target: `${into}/a (3).txt` },
    { source: `${from}/b.txt`, target: `${into}/b.txt` },
    { source: `${from}/box`, target: `${into}/box (2)` },
  ]
  const mode = random.pick(['cut', 'copy'] as const)
  expectPlacements(context, placements, mode)
  const paths = placements.map(({ source }) => source)
  return paste(context, { paths, mode }, into, 'keepBoth')
}

export const merge: Action = (context) => {
  const { server, folder, seedFile, random, log, locationOf } = context
  const [box, into] = [`${folder}/box`, `${folder}/into`]
  for (const name of ['a.txt', 'inner/b.txt', 'new/c.txt']) seedFile(`${box}/${name}`)
  for (const name of ['same.txt', 'inner/old.txt']) seedFile(`${into}/box/${name}`)
  if (random.oneIn(2)) seedFile(`${box}/same.txt`)
  if (random.oneIn(3)) {
    justBefore(server, { method: 'start', when: namesPath(`${box}/inner/b.txt`) }, () =>
      log.addEvent('Fault', 'file added during a merge', seedFile(`${box}/inner/late.txt`)),
    )
  }

  const placements = ['a.txt', 'inner/b.txt', 'new'].map((name) => ({
    source: `${box}/${name}`,
    target: `${into}/box/${name}`,
  }))
  const mode = random.pick(['cut', 'copy'] as const)
  expectPlacements(context, placements, mode)
  const emptiedFolders = mode === 'cut' ? [box, `${box}/inner`] : []
  context.allow(emptiedFolders.map((path): Change => [locationOf(path), null]))
  return paste(context, { paths: [box], mode }, into, 'merge')
}

function expectPlacements(
  context: ActionContext,
  placements: Placement[],
  mode: Clipboard['mode'],
): void {
  for (const { source, target } of placements) {
    const changes = [
      ...context.copyOf(source, target),
      ...(mode === 'cut' ? context.removalOf(source) : []),
    ]
    context.allow(changes)
    recordJobResults(context, [source], () => changes)
  }
}

function paste(
  { env, core, server, random, at, answering }: ActionContext,
  items: Omit<Clipboard, 'serverId'>,
  into: string,
  choice: 'keepBoth' | 'merge',
): Promise<unknown> {
  if (random.oneIn(2)) killAppAfter(random.pick(['rename', 'start', 'status']))(env, server, random)
  return core.files.copyOrMove({ ...items, serverId: server.id }, at(into), answering(choice))
}
