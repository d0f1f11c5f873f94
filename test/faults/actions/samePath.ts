import { isRunning } from '@/lib/files/jobs/batches'
import { nameOf } from '@/lib/files/paths'
import { isPending } from '@/lib/transfers/transfer'
import type { Clipboard } from '@/types/jobs'

import type { Action, ActionContext } from './context'
import { recordJobResults } from './jobs'
import { askToDeleteTask, seedFinishedTask } from './taskRemoval'
import { trackAction } from './trackAction'
import { entryAt, recordTransferResults } from './transfers'

// In these actions the user puts a file somewhere safe, and meanwhile asks for what would destroy it.

const MAX_TURNS_BETWEEN = 40

/** The delete has to be refused, so none of its changes is allowed. */
export const keepAndDelete: Action = async (context) => {
  const { core, server, folder, random } = context
  const task = seedFinishedTask(context, 'its own file')
  const how = random.pick(['cut', 'copy', 'download'] as const)
  const destroy = random.pick<() => Promise<unknown>>([
    () => core.files.delete(server.id, [task.path]),
    () => core.files.delete(server.id, [folder]),
    await askToDeleteTask(context, task, { withFiles: true }),
  ])

  const isUnderWay = await startKeeping(context, task.path, how)
  if (isUnderWay()) await destroy()
}

/** The Replace may go ahead once the copy is whole, so that copy has to hold the old text. */
export const keepAndReplace: Action = async (context) => {
  const { env, core, folder, random } = context
  const path = context.seedFile(`${folder}/plan.txt`)
  await startKeeping(context, path, random.pick(['copy', 'download'] as const))

  const text = `The new plan for ${context.locationOf(folder)}`
  context.allow([[context.locationOf(path), text]])
  context.allowLoss(path)
  context.log.uploadChoices.set(folder, 'replace')
  const picked = env.phone.files.picked(nameOf(path), text)
  await core.transfers.upload(context.at(folder), [picked], context.answering('replace'))
}

/** Resolves a moment after the work has begun, to a function that tells whether it still goes on. */
async function startKeeping(
  context: ActionContext,
  path: string,
  how: Clipboard['mode'] | 'download',
): Promise<() => boolean> {
  const { appProcess } = context.env.app
  const turns = context.random.below(MAX_TURNS_BETWEEN)
  const isUnderWay =
    how === 'download' ? await startDownload(context, path) : startPaste(context, path, how)
  for (let turn = 0; turn < turns; turn += 1) await appProcess.killPoint()
  return isUnderWay
}

function startPaste(context: ActionContext, path: string, mode: Clipboard['mode']) {
  const { core, server } = context
  const into = `${context.folder} kept`
  context.seedFile(`${into}/other.txt`)
  const changes = [
    ...context.copyOf(path, `${into}/${nameOf(path)}`),
    ...(mode === 'cut' ? context.removalOf(path) : []),
  ]
  context.allow(changes)
  recordJobResults(context, [path], () => changes)

  core.files.clipboard.put({ serverId: server.id, paths: [path], mode })
  trackAction(
    context.env,
    `pasting into ${into}`,
    core.files.paste(context.at(into), context.answering('skip')),
  )
  return () =>
    core.files.jobs.getState().jobs.some((job) => job.destination === into && isRunning(job))
}

async function startDownload(context: ActionContext, path: string) {
  const { core, server, log } = context
  const text = server.nas.files.readText(path)
  log.requestedDownloads.add(text)
  recordTransferResults(context, 'down', (row) => [row.localUri ?? row.remotePath, text])
  const [{ id }] = await core.transfers.download(server.id, [entryAt(path, { size: text.length })])
  return () => isPending(core.transfers.find(id)!)
}
