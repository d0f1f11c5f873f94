import { nameOf } from '@/lib/files/paths'

import type { Action, ActionContext } from './context'
import { linkFor } from './links'
import type { Task } from '../../../dev/nas/downloadStation/station'
import { describeTask, type Change, locationOfTask } from '../environment/changes'

/** Both servers get the task, under the same id. */
export function seedTask(context: ActionContext, details: Partial<Task>) {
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
