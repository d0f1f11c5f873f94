import { parentOf, pathsWithAncestors } from '@/lib/files/paths'
import { isChange, planRenames } from '@/lib/files/planRenames'
import { EMPTY_RULE } from '@/lib/files/renameRules'
import { placementsOf } from '@/lib/files/tidy/planTidy'
import type { FinishedJob, Placement } from '@/types/jobs'

import type { Action, ActionContext } from './context'
import { trackAction } from './trackAction'
import { fileEntry } from '../../support/fileEntries'
import { listerOf, planningTools, planTidyOf } from '../../support/planning'
import { type Change, FOLDER } from '../environment/changes'
import { killAppAfter } from '../faults'

/** Numbered from 1, the first two videos swap their names. From 2, the names form a chain. */
export const renameMany: Action = async (context) => {
  const paths = seedNames(context, ['a 02.mkv', 'a 01.mkv', 'a 03.mkv', 'b.mkv', 'a 01.de.srt'])
  const start = context.random.pick(['1', '2'])
  const rule = { ...EMPTY_RULE, mode: 'number' as const, name: 'a', start }
  const { renames } = await planRenames(planningTools(listerOf(paths)), paths.map(fileEntry), rule)
  return applyPlan(context, 'rename', renames.filter(isChange))
}

export const tidyUp: Action = async (context) => {
  const paths = seedNames(context, [
    'low.tide.s01e01.mkv',
    'low.tide.s01e01.de.srt',
    'low.tide.s02e01.mkv',
    'fog.1x01.mkv',
    'Low Tide/Season 1/notes.txt',
  ])
  const { series } = await planTidyOf(planningTools(listerOf(paths)), paths.map(fileEntry))
  const placements = placementsOf(series)
  if (context.random.oneIn(4)) {
    const taken = context.seedFile(context.random.pick(placements).target)
    context.log.addEvent('Fault', 'place taken after the plan', taken)
  }
  return applyPlan(context, 'tidy', placements)
}

function seedNames({ folder, seedFile }: ActionContext, names: string[]): string[] {
  return names.map((name) => seedFile(`${folder}/${name}`))
}

/** Each file must end at its old path or its new one. Half of the jobs are undone when they end. */
function applyPlan(context: ActionContext, action: 'rename' | 'tidy', placements: Placement[]) {
  const { env, core, server, random, folder, copyOf, removalOf, locationOf } = context
  const folders = pathsWithAncestors(placements.map(({ target }) => parentOf(target)))
  context.allow([...folders].map((path): Change => [locationOf(path), FOLDER]))
  context.allow(
    placements.flatMap(({ source, target }) => [...copyOf(source, target), ...removalOf(source)]),
  )

  const sources = placements.map(({ source }) => source)
  const willUndo = random.oneIn(2)
  let undoneId: string | undefined
  env.appEvents.jobFinished.subscribe((job) => {
    if (undoneId && job.undoes === undoneId) return recordResults(context, job, placements)
    const isThisJob =
      job.action === action && job.results.some(({ paths }) => sources.includes(paths[0]))
    if (!isThisJob || undoneId) return
    if (!willUndo) return recordResults(context, job, placements)

    undoneId = job.id
    env.log.addEvent('User', `undo ${action}`, folder)
    sometimesRestart(context)
    trackAction(env, `undo in ${folder}`, env.app.core.files.undo(job.id))
  })

  sometimesRestart(context)
  return core.files.relocate(server.id, { action, placements })
}

function sometimesRestart({ env, server, random }: ActionContext): void {
  if (random.oneIn(2)) killAppAfter(random.pick(['rename', 'start']))(env, server, random)
}

function recordResults(context: ActionContext, job: FinishedJob, placements: Placement[]): void {
  for (const { source, target } of placements) {
    const [from, to] = job.action === 'undo' ? [target, source] : [source, target]
    const result = job.results.find(({ paths }) => paths.includes(from))
    if (result)
      context.recordResult(job.action, result.status, context.copyOf(source, to), result.error)
  }
}
