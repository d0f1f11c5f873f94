import { nameOf } from '@/lib/files/paths'

import type { Action, ActionContext } from './context'
import { linkFor } from './links'
import type { Task } from '../../../dev/nas/downloadStation/station'
import { describeTask, type Change, locationOfTask } from '../environment/changes'

/** Both servers get the task, under the same id. */
function seedTask(context: ActionContext, details: Partial<Task>) {
  const { env, server, folder, log } = context
  const id = `dbid_${nameOf(folder).replace(' ', '_')}`
  const uri = linkFor(context, 'a.iso')
  for (const { name, nas } of env.servers) {
    nas.downloadStation.add({ id, uri, title: 'a.iso', destination: folder.slice(1), ...details })
    log.seeded.set(locationOfTask(name, uri), describeTask(details.status === 'paused', folder))
  }
  const location = locationOfTask(server.name, uri)
  log.allowedLosses.add(location)
  return { id, location }
}

export const pauseOrResumeTask: Action = async (context) => {
  const { core, server, folder, random } = context
  const action = random.pick(['pause', 'resume'] as const)
  const status = action === 'pause' ? 'downloading' : 'paused'
  // Download Station undoes the first pause of a task as young as this.
  const { id, location } = seedTask(context, { status, createdMs: server.nas.clock.now() })
  const changes: Change[] = [[location, describeTask(action === 'pause', folder)]]
  context.allow(changes)

  const [{ outcome, reason }] = await core.downloadStation.tasks[action](server.id, [id])
  context.recordResult(action, outcome, changes, reason)
}

/** Now and then, the file that has the task's name is not the task's own. */
export const deleteTask: Action = async (context) => {
  const { core, server, folder, random } = context
  const withFiles = !random.oneIn(3)
  const isForeign = random.oneIn(4)
  const file = context.seedFile(`${folder}/a.iso`)
  const size = server.nas.files.read(file).length + (isForeign ? 1 : 0)
  const { id, location } = seedTask(context, { status: 'finished', size, downloaded: size })
  context.allow([[location, null]])
  if (withFiles && !isForeign) {
    context.allow(context.removalOf(file))
    context.allowLoss(file)
  }

  const offered = withFiles ? await core.connections.clientFor(server.id).findTaskFiles([id]) : []
  const paths = offered.map(({ path }) => path)
  const [{ outcome, reason, files }] = await core.downloadStation.tasks.remove(
    server.id,
    [id],
    paths,
  )
  context.recordResult('task deletion', outcome, [[location, null]], reason)
  context.recordResult("task's files", files, context.removalOf(file))
}
