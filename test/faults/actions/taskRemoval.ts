import { nameOf } from '@/lib/files/paths'

import type { Action, ActionContext } from './context'
import { seedTask } from './tasks'

type Layout = (typeof LAYOUTS)[number]

const LAYOUTS = [
  'its own file',
  'its own folder',
  'an older file of its size',
  'a file of another size',
  'a namesake, with its own file numbered beside it',
  'its own folder, with a foreign file in it',
] as const
const REMOVABLE: Layout[] = ['its own file', 'its own folder']

/** `layout` is what lies at the path that the task's title names. */
export function seedFinishedTask(context: ActionContext, layout: Layout) {
  const { env, server, folder, seedFile } = context
  const path = `${folder}/a.iso`
  const isTorrent = layout.startsWith('its own folder')
  const file = seedFile(isTorrent ? `${path}/film.mkv` : path)
  if (layout === 'a namesake, with its own file numbered beside it') seedFile(`${path}.1`)
  if (layout === 'its own folder, with a foreign file in it') seedFile(`${path}/note.txt`)

  const completedMs = server.nas.clock.now()
  if (layout !== 'an older file of its size') {
    env.servers.forEach(({ nas }) => (nas.files.find(path)!.createdMs = completedMs))
  }
  const size = server.nas.files.read(file).length + (layout === 'a file of another size' ? 1 : 0)
  const task = seedTask(context, {
    status: 'finished',
    size,
    downloaded: size,
    completedMs,
    ...(isTorrent && { type: 'bt', status: 'seeding', files: [{ name: nameOf(file), size }] }),
  })
  return { ...task, path }
}

/** Opens the question, and resolves to the function that confirms it. */
export async function askToDeleteTask(
  context: ActionContext,
  { id, location }: ReturnType<typeof seedFinishedTask>,
  { withFiles }: { withFiles: boolean },
) {
  const { core, server } = context
  const found = await core.connections.clientFor(server.id).findTaskFiles([id])
  const paths = withFiles ? found.map(({ path }) => path) : undefined
  return async () => {
    context.allow([[location, null]])
    const [result] = await core.downloadStation.tasks.remove(server.id, [id], paths)
    context.recordResult('task deletion', result.outcome, [[location, null]], result.reason)
    return result
  }
}

export const deleteTask: Action = async (context) => {
  const { random } = context
  const withFiles = !random.oneIn(5)
  const layout = random.pick(LAYOUTS)
  const task = seedFinishedTask(context, layout)
  if (withFiles && REMOVABLE.includes(layout)) {
    context.allow(context.removalOf(task.path))
    context.allowLoss(task.path)
  }

  const confirm = await askToDeleteTask(context, task, { withFiles })
  const { files, whyKept } = await confirm()
  context.recordResult("task's files", files, context.removalOf(task.path), whyKept)
}
