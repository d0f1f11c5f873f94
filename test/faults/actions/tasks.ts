import { nameOf } from '@/lib/files/paths'

import { linkFor } from './links'
import type { Action, Scene } from './scene'
import type { Task } from '../../../dev/nas/downloadStation/station'
import { describeTask, type Fact, placeOfTask } from '../world/facts'

/** Both servers get the task, under the same id. */
function plantTask(scene: Scene, details: Partial<Task>) {
  const { world, server, folder, ledger } = scene
  const id = `dbid_${nameOf(folder).replace(' ', '_')}`
  const uri = linkFor(scene, 'a.iso')
  for (const { name, nas } of world.servers) {
    nas.downloadStation.add({ id, uri, title: 'a.iso', destination: folder.slice(1), ...details })
    ledger.planted.set(placeOfTask(name, uri), describeTask(details.status === 'paused', folder))
  }
  const place = placeOfTask(server.name, uri)
  ledger.expendable.add(place)
  return { id, place }
}

export const pauseOrResumeTask: Action = async (scene) => {
  const { core, server, folder, random } = scene
  const action = random.pick(['pause', 'resume'] as const)
  const status = action === 'pause' ? 'downloading' : 'paused'
  // Download Station undoes the first pause of a task as young as this.
  const { id, place } = plantTask(scene, { status, createdMs: server.nas.clock.now() })
  const facts: Fact[] = [[place, describeTask(action === 'pause', folder)]]
  scene.allow(facts)

  const [{ outcome, reason }] = await core.downloadStation.tasks[action](server.id, [id])
  scene.hear(action, outcome, facts, reason)
}

/** Now and then, the file that has the task's name is not the task's own. */
export const deleteTask: Action = async (scene) => {
  const { core, server, folder, random } = scene
  const withFiles = !random.oneIn(3)
  const isForeign = random.oneIn(4)
  const file = scene.plant(`${folder}/a.iso`)
  const size = server.nas.files.read(file).length + (isForeign ? 1 : 0)
  const { id, place } = plantTask(scene, { status: 'finished', size, downloaded: size })
  scene.allow([[place, null]])
  if (withFiles && !isForeign) {
    scene.allow(scene.absenceOf(file))
    scene.agreeToLose(file)
  }

  const offered = withFiles ? await core.connections.clientFor(server.id).findTaskFiles([id]) : []
  const paths = offered.map(({ path }) => path)
  const [{ outcome, reason, files }] = await core.downloadStation.tasks.remove(
    server.id,
    [id],
    paths,
  )
  scene.hear('task deletion', outcome, [[place, null]], reason)
  scene.hear("task's files", files, scene.absenceOf(file))
}
