import { describeErrorCode } from '@/lib/errorCodes'
import { isRunning } from '@/lib/files/jobs/batches'
import { nameOf } from '@/lib/files/paths'
import type { AskAboutClash } from '@/types/clashes'
import type { Clipboard, FinishedJob } from '@/types/jobs'

import type { Action, ActionContext } from './context'
import type { Change } from '../environment/changes'

/** Records the result that the app reports for the items, in this launch or a later one. */
export function recordJobResults(
  { env, recordResult }: ActionContext,
  items: string[],
  changesFor: (item: string, job: FinishedJob) => Change[],
): void {
  env.appEvents.jobFinished.subscribe((job) => {
    for (const { paths, status, error } of job.results) {
      const reason = error && describeErrorCode(error)
      const named = items.filter((item) => paths.includes(item))
      named.forEach((item) => recordResult(job.action, status, changesFor(item, job), reason))
    }
  })
}

/** Two files and a folder. */
function seedItems({ seedFile }: ActionContext, folder: string): string[] {
  seedFile(`${folder}/box/c.txt`)
  return [seedFile(`${folder}/a.txt`), seedFile(`${folder}/b, #2.txt`), `${folder}/box`]
}

/** Sets up items to go from one folder to another, where the first one's name may be taken. */
function prepareCopyOrMove(
  context: ActionContext,
  from: string,
  into: string,
  mode: Clipboard['mode'],
) {
  const { random, seedFile } = context
  const items = seedItems(context, from)
  const [first, second] = items
  const targetOf = (item: string) => `${into}/${nameOf(item)}`
  const changesFor = (item: string) => [
    ...context.copyOf(item, targetOf(item)),
    ...(mode === 'cut' ? context.removalOf(item) : []),
  ]

  const hasClash = !random.oneIn(3)
  const choice = random.pick(['skip', 'skip', 'replace', 'replace', undefined] as const)
  seedFile(hasClash ? targetOf(first) : `${into}/other.txt`)
  if (choice === 'replace') context.allowLoss(targetOf(first))
  if (!hasClash || choice === 'replace') context.allow(changesFor(first))
  if (!hasClash || choice) context.allow(items.slice(1).flatMap(changesFor))
  recordJobResults(context, items, changesFor)

  const ask: AskAboutClash = (question) => {
    if (random.oneIn(3)) {
      context.log.addEvent('Fault', 'name taken during the question', seedFile(targetOf(second)))
    }
    return context.answering(choice)(question)
  }
  return { items, ask }
}

export function paste(context: ActionContext, mode: Clipboard['mode']): Promise<unknown> {
  const { core, server, folder } = context
  const { items, ask } = prepareCopyOrMove(context, `${folder}/from`, `${folder}/into`, mode)
  core.files.clipboard.put({ serverId: server.id, paths: items, mode })
  return core.files.paste(context.at(`${folder}/into`), ask)
}

export const restore: Action = (context) => {
  const name = nameOf(context.folder)
  const { items, ask } = prepareCopyOrMove(
    context,
    `/home/#recycle/${name}`,
    `/home/${name}`,
    'cut',
  )
  return context.core.files.restore(context.server.id, items, ask)
}

export const deleteItems: Action = (context) => {
  const items = seedItems(context, context.folder)
  // A path list that was split at its commas would name this neighbour.
  context.seedFile(`${context.folder}/b`)
  items.forEach(context.allowLoss)
  context.allow(items.flatMap(context.removalOf))
  recordJobResults(context, items, context.removalOf)
  return context.core.files.delete(context.server.id, items)
}

export const cancelJob: Action = async ({ core, random }) => {
  const running = core.files.jobs.getState().jobs.filter(isRunning)
  if (running.length > 0) await core.files.cancelJob(random.pick(running).id)
}
