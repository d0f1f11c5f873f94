import { startSignedIn } from './rawClient'

const LINK = 'https://mirror.example/a.iso'
const NEW_TASK = { type: '"url"', url: [LINK], destination: '"video"', create_list: false }

async function startStation() {
  const { nas, post, cookie } = await startSignedIn({ now: () => 0 })
  const older = (method, values = {}) =>
    post(
      { api: 'SYNO.DownloadStation.Task', version: 1, method, ...values },
      cookie,
      'DownloadStation/task.cgi',
    )
  const create = (values = NEW_TASK) =>
    post({ api: 'SYNO.DownloadStation2.Task', version: 2, method: 'create', ...values }, cookie)
  const firstTask = async () => (await older('list')).data.tasks[0]
  return { nas, older, create, firstTask }
}

test('a task waits, downloads, finishes up and is finished', async () => {
  const { nas, create, firstTask } = await startStation()
  await create()

  const statuses = []
  for (const stepMs of [0, 1000, 175_500, 1000]) {
    nas.clock.advance(stepMs)
    statuses.push((await firstTask()).status)
  }

  expect(statuses).toEqual(['waiting', 'downloading', 'finishing', 'finished'])
})

test('a magnet link has no size at first', async () => {
  const { create, firstTask } = await startStation()

  await create({ ...NEW_TASK, url: ['magnet:?xt=urn:btih:abc&dn=Sintel'] })

  expect(await firstTask()).toMatchObject({ title: 'Sintel', size: 0 })
})

test('a task of an account with no default folder never starts', async () => {
  const { nas, create, firstTask } = await startStation()
  nas.downloadStation.defaultFolders.clear()
  await create()

  nas.clock.advance(3_600_000)

  expect(await firstTask()).toMatchObject({ status: 'waiting' })
})

test.each([
  [2999, 'downloading'],
  [3000, 'paused'],
])('a task that is paused %i ms after it was added is %s a second later', async (ageMs, status) => {
  const { nas, older, create, firstTask } = await startStation()
  await create()
  nas.clock.advance(ageMs)

  await older('pause', { id: 'dbid_1' })
  nas.clock.advance(1000)

  expect(await firstTask()).toMatchObject({ status })
})

test('a create that lacks a parameter is told which', async () => {
  const { create } = await startStation()

  const reply = await create({ type: '"url"', url: [LINK], create_list: false })

  expect(reply.error).toEqual({ code: 120, errors: { name: 'destination', reason: 'required' } })
})

test('a destination with a leading slash does not exist', async () => {
  const { create } = await startStation()

  expect(await create({ ...NEW_TASK, destination: '"/video"' })).toMatchObject({
    error: { code: 403 },
  })
})

test('the older create splits a link at its comma, and fails', async () => {
  const { older } = await startStation()

  const reply = await older('create', { version: 3, uri: 'https://mirror.example/a,b.iso' })

  expect(reply.error).toEqual({ code: 1901 })
})

test.each([
  ['a quoted value in the older family', ({ older }) => older('resume', { id: '"dbid_1"' })],
  ['a bare value in the newer family', ({ create }) => create({ ...NEW_TASK, type: 'url' })],
  ['force_complete', ({ older }) => older('delete', { id: 'dbid_1', force_complete: true })],
])('%s is flagged', async (_, send) => {
  const station = await startStation()

  await send(station)

  expect(station.nas.takeViolations()).toHaveLength(1)
})
