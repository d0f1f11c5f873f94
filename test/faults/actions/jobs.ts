import { isRunning } from '@/lib/files/jobs/work'
import { nameOf } from '@/lib/files/paths'
import type { AskAboutClash } from '@/types/clashes'
import type { Clipboard, FinishedJob } from '@/types/jobs'

import type { Action, Scene } from './scene'
import type { Fact } from '../world/facts'

/** Listens for what this launch or a later one says of the items. */
export function hearJob(
  { world, hear }: Scene,
  items: string[],
  factsFor: (item: string, outcome: FinishedJob) => Fact[],
): void {
  world.news.outcomes.subscribe((outcome) => {
    for (const { paths, status, reason } of outcome.results) {
      const named = items.filter((item) => paths.includes(item))
      named.forEach((item) => hear(outcome.action, status, factsFor(item, outcome), reason))
    }
  })
}

/** Two files and a folder. */
function plantItems({ plant }: Scene, folder: string): string[] {
  plant(`${folder}/box/c.txt`)
  return [plant(`${folder}/a.txt`), plant(`${folder}/b, #2.txt`), `${folder}/box`]
}

/** Readies items to go from one folder to another, where the first one's name may be taken. */
function preparePlacing(scene: Scene, from: string, into: string, mode: Clipboard['mode']) {
  const { random, plant } = scene
  const items = plantItems(scene, from)
  const [first, second] = items
  const targetOf = (item: string) => `${into}/${nameOf(item)}`
  const factsFor = (item: string) => [
    ...scene.copyOf(item, targetOf(item)),
    ...(mode === 'cut' ? scene.absenceOf(item) : []),
  ]

  const hasClash = !random.oneIn(3)
  const choice = random.pick(['skip', 'skip', 'replace', 'replace', undefined] as const)
  plant(hasClash ? targetOf(first) : `${into}/other.txt`)
  if (choice === 'replace') scene.agreeToLose(targetOf(first))
  if (!hasClash || choice === 'replace') scene.allow(factsFor(first))
  if (!hasClash || choice) scene.allow(items.slice(1).flatMap(factsFor))
  hearJob(scene, items, factsFor)

  const ask: AskAboutClash = (question) => {
    if (random.oneIn(3)) {
      scene.ledger.note('Fault', 'name taken during the question', plant(targetOf(second)))
    }
    return scene.answering(choice)(question)
  }
  return { items, ask }
}

export function paste(scene: Scene, mode: Clipboard['mode']): Promise<unknown> {
  const { core, server, folder } = scene
  const { items, ask } = preparePlacing(scene, `${folder}/from`, `${folder}/into`, mode)
  core.files.clipboard.put({ serverId: server.id, paths: items, mode })
  return core.files.paste(scene.at(`${folder}/into`), ask)
}

export const restore: Action = (scene) => {
  const name = nameOf(scene.folder)
  const { items, ask } = preparePlacing(scene, `/home/#recycle/${name}`, `/home/${name}`, 'cut')
  return scene.core.files.restore(scene.server.id, items, ask)
}

export const deleteItems: Action = (scene) => {
  const items = plantItems(scene, scene.folder)
  // A path list that was split at its commas would name this neighbour.
  scene.plant(`${scene.folder}/b`)
  items.forEach(scene.agreeToLose)
  scene.allow(items.flatMap(scene.absenceOf))
  hearJob(scene, items, scene.absenceOf)
  return scene.core.files.delete(scene.server.id, items)
}

export const cancelJob: Action = async ({ core, random }) => {
  const running = core.files.jobs.getState().jobs.filter(isRunning)
  if (running.length > 0) await core.files.cancelJob(random.pick(running).id)
}
