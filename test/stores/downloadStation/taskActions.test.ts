import { withPendingActions } from '@/lib/downloadStation/taskView'

import { DELETE, LINK, LIST, PAUSE, startDownloads } from '../../support/downloadStation'

async function startWithNewTask() {
  const started = await startDownloads()
  await started.client.addTask(LINK, '/')
  return { ...started, task: started.nas.downloadStation.tasks()[0] }
}

test('a pause shows before the NAS has answered', async () => {
  const { nas, tasks, serverId } = await startDownloads()
  const task = { ...nas.downloadStation.add(), serverId }

  void tasks.pause(serverId, [task.id])

  expect(withPendingActions([task], tasks.store.getState().pendingActions)).toMatchObject([
    { status: 'paused' },
  ])
})

test('an action that was refused no longer shows', async () => {
  const { nas, tasks, serverId } = await startDownloads()
  const task = { ...nas.downloadStation.add(), serverId }
  nas.inject(DELETE, { kind: 'error', code: 100 })

  await tasks.remove(serverId, [task.id])

  expect(withPendingActions([task], tasks.store.getState().pendingActions)).toEqual([task])
})

test('an early pause that the NAS undoes is sent again', async () => {
  const { nas, tasks, serverId, task } = await startWithNewTask()

  await tasks.pause(serverId, [task.id])

  nas.clock.advance(10_000)
  expect(task.status).toBe('paused')
})

test('a pause that takes effect is sent once', async () => {
  const { nas, tasks, serverId } = await startDownloads()

  await tasks.pause(serverId, [nas.downloadStation.add().id])

  expect(nas.callsTo(PAUSE.api, 'pause')).toHaveLength(1)
})

test('a pause that is undone twice has failed', async () => {
  const { nas, tasks, serverId } = await startDownloads()
  const { id } = nas.downloadStation.add()
  nas.inject(PAUSE, { kind: 'data', data: [{ id, error: 0 }] }, 2)

  expect(await tasks.pause(serverId, [id])).toMatchObject([
    { outcome: 'failed', reason: 'Download Station did not keep the task paused.' },
  ])
})

test('a pause that cannot be watched has an unknown outcome', async () => {
  const { nas, tasks, serverId, task } = await startWithNewTask()
  nas.inject(LIST, { kind: 'dropBefore' }, Infinity)

  expect(await tasks.pause(serverId, [task.id])).toMatchObject([{ outcome: 'unknown' }])
})

test('a task that the user resumes while its pause is watched is not paused again', async () => {
  const { nas, tasks, serverId } = await startDownloads()
  const task = nas.downloadStation.add()
  const held = nas.inject(PAUSE, { kind: 'holdReply' })
  const pausing = tasks.pause(serverId, [task.id])
  await held.reached

  const resuming = tasks.resume(serverId, [task.id])
  held.release()
  await Promise.all([pausing, resuming])

  expect(task.status).toBe('waiting')
})

test('each task of a selection has its own result', async () => {
  const { nas, tasks, serverId } = await startDownloads()
  const ids = [nas.downloadStation.addFinished().id, nas.downloadStation.add().id]

  expect(await tasks.pause(serverId, ids)).toMatchObject([
    { id: ids[0], outcome: 'failed', reason: 'The task cannot do that in its present state.' },
    { id: ids[1], outcome: 'done', reason: null },
  ])
})

test('a delete that was tried offline is not sent when the network returns', async () => {
  const { nas, phone, client, tasks, serverId, task } = await startWithNewTask()
  phone.setOnline(false)
  await tasks.remove(serverId, [task.id])

  phone.setOnline(true)
  await client.listTasks()

  expect(nas.callsTo(DELETE.api, 'delete')).toEqual([])
})
