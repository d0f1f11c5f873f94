import { virtualContent } from '../../../dev/fakeNas'
import { DELETE, startDownloads } from '../../support/downloadStation'
import { eventually } from '../../support/eventually'
import { startCore } from '../../support/startCore'

const FILM = '/downloads/film.mkv'

async function startWithFilm(details) {
  const started = await startDownloads()
  const task = started.nas.downloadStation.addFinished({ title: 'film.mkv', ...details })
  const remove = async (paths = [FILM]) =>
    (await started.tasks.remove(started.serverId, [task.id], paths))[0]
  return { ...started, task, remove }
}

test('the task and its file go', async () => {
  const { nas, remove } = await startWithFilm()

  expect(await remove()).toMatchObject({ outcome: 'done', files: 'removed' })
  expect([nas.downloadStation.tasks(), nas.files.names('/downloads')]).toEqual([[], []])
})

test('their folder is listed again', async () => {
  const { core, serverId, remove } = await startWithFilm()
  const changed = []
  core.folderChanges.subscribe((folder) => changed.push(folder))

  await remove()

  expect(changed).toContainEqual({ serverId, path: '/downloads' })
})

test('only the paths that the user agreed to are removed', async () => {
  const { nas, tasks, serverId, task } = await startWithFilm()
  const other = nas.downloadStation.addFinished({ title: 'other.iso' })

  await tasks.remove(serverId, [task.id, other.id], [FILM])

  expect(nas.files.names('/downloads')).toEqual(['other.iso'])
})

test('the file of a task that the NAS would not delete stays', async () => {
  const { nas, tasks, serverId, task } = await startWithFilm()
  const other = nas.downloadStation.addFinished({ title: 'other.iso' })
  const data = [
    { id: task.id, error: 405 },
    { id: other.id, error: 0 },
  ]
  nas.inject(DELETE, { kind: 'data', data })

  await tasks.remove(serverId, [task.id, other.id], [FILM, '/downloads/other.iso'])

  expect(nas.files.names('/downloads')).toEqual(['film.mkv'])
})

test('a namesake that came after the user agreed keeps the file, and is given as the reason', async () => {
  const { nas, remove } = await startWithFilm()
  nas.files.write(`${FILM}.1`, virtualContent(1024))

  expect(await remove()).toMatchObject({
    files: 'kept',
    whyKept: expect.stringMatching(/numbered copy/),
  })
})

test('the destination is read afresh, not taken from an earlier poll', async () => {
  const { nas, client, task, remove } = await startWithFilm()
  await client.listTasks()
  task.destination = 'video'

  await remove()

  expect(nas.files.exists(FILM)).toBe(true)
})

test('a task that is extracting says why its files stay', async () => {
  const { remove } = await startWithFilm({ status: 'extracting' })

  expect(await remove([])).toMatchObject({
    files: 'kept',
    whyKept: expect.stringMatching(/still extracting/),
  })
})

test('a task that finished while the question was open says why its files stay', async () => {
  const { remove } = await startWithFilm()

  expect(await remove([])).toMatchObject({
    files: 'kept',
    whyKept: 'The task finished after you were asked.',
  })
})

test('while other work needs the file, neither it nor the task is removed', async () => {
  const { nas, core, serverId, remove } = await startWithFilm()
  core.pathGuard.claim('download', { serverId, kind: 'transfer', reads: [FILM], changes: [] })

  expect(await remove()).toMatchObject({
    outcome: 'failed',
    reason: expect.stringMatching(/transfer still needs/),
  })
  expect([nas.downloadStation.tasks().length, nas.files.exists(FILM)]).toEqual([1, true])
})

test('the file is guarded while its task is being deleted', async () => {
  const { nas, core, serverId, remove } = await startWithFilm()
  const held = nas.inject(DELETE, { kind: 'holdRequest' })
  void remove()
  await held.reached

  const renaming = core.files.rename({ serverId, path: FILM }, 'keep.mkv')

  await expect(renaming).rejects.toMatchObject({ errorCode: 'pathInUse' })
})

test('the task stays if the removal of its file cannot be stored', async () => {
  const { nas, phone, client, remove } = await startWithFilm()
  await client.listTasks()
  phone.storage.failsToWrite = true

  await remove()

  expect(nas.downloadStation.tasks()).toHaveLength(1)
})

test('an app that ends between the task and its file says so at the next launch', async () => {
  const { nas, core, phone, remove } = await startWithFilm()
  const held = nas.inject(DELETE, { kind: 'holdReply' })
  void remove()
  await held.reached
  core.lifecycle.stop()

  const { files } = await startCore(phone)

  await eventually(() =>
    expect(files.jobs.getState().jobs).toMatchObject([
      { action: 'delete', results: [{ paths: [FILM], error: 'interrupted' }] },
    ]),
  )
})
