import { range, sumBy } from 'es-toolkit'

import { findFreePath, numberedName } from '@/lib/files/freeName'
import { describeFinishedJob } from '@/lib/files/jobs/describeJob'

import { abandon, cancel, startFileManager } from './fileManager'
import { startCore } from '../../support/startCore'

const FIRST_POLL = [{ method: 'status' }, { kind: 'holdRequest' }]

test('a job that cannot be stored is not sent', async () => {
  const { nas, phone, move } = await startFileManager({ '/docs/a': 'A' })
  phone.storage.failsToWrite = true

  await expect(move(['/docs/a'], '/video')).rejects.toThrow('could not be saved')
  expect(nas.callsTo('CopyMove', 'start')).toEqual([])
})

test('no further batch is sent once storage has filled up', async () => {
  const { nas, phone, move, fill } = await startFileManager()
  const start = nas.inject({ method: 'start' }, { kind: 'holdRequest' })
  const outcome = move(fill('/docs', 501), '/video')
  await start.reached

  phone.storage.failsToWrite = true
  start.release()

  expect(describeFinishedJob(await outcome)).toMatch(/^500 moved to “video”, 1 failed.*free space/)
})

test('storage that fails as a job ends is named as the cause', async () => {
  const { nas, core, phone, move } = await startFileManager({ '/docs/a': 'A' })
  const poll = nas.inject(...FIRST_POLL)
  const moving = move(['/docs/a'], '/video')
  await poll.reached

  phone.storage.failsToWrite = true
  poll.release()
  await moving

  expect(core.toasts.store.getState().current?.message).toMatch(/free space/)
})

test('a job whose progress cannot be read is not confirmed', async () => {
  const { nas, phone, files, move, restart } = await startFileManager({ '/docs/a': 'A' })
  const poll = nas.inject(...FIRST_POLL)
  abandon(move(['/docs/a'], '/video'))
  await poll.reached

  phone.storage.items.set(`jobs.${files.jobs.getState().jobs[0].id}.0`, 'damaged')

  expect(await restart()).toMatch(/^Moving “a” to “video”: not confirmed/)
})

test('a move with too many paths to store still guards its folder after a restart', async () => {
  const { nas, core, phone, serverId, move, fill } = await startFileManager()
  const photos = fill('/docs/trip', 5000, (index) => `${'long name '.repeat(10)}${index}.jpg`)
  nas.jobs.isPaused = true
  const poll = nas.inject(...FIRST_POLL)
  abandon(move(photos, '/photo'))
  await poll.reached

  core.lifecycle.stop()
  const { files } = await startCore(phone)

  await expect(files.delete(serverId, ['/docs/trip'])).rejects.toThrow('A job is still working')
})

test('restoring from ten times the folders costs at most twelve times as much', async () => {
  async function costOfRestoring(folderCount) {
    const paths = range(folderCount).map((index) => `/home/#recycle/folder ${index}/a`)
    const texts = Object.fromEntries(paths.map((path) => [path, 'A']))
    const { nas, phone, files, serverId } = await startFileManager(texts)
    await files.restore(serverId, paths, cancel)
    const writes = phone.storage.writes.filter(({ key }) => key.startsWith('jobs'))
    return { bytes: sumBy(writes, ({ value }) => value.length), requests: nas.requests.length }
  }

  const [few, many] = [await costOfRestoring(10), await costOfRestoring(100)]

  expect(many.bytes).toBeLessThanOrEqual(12 * few.bytes)
  expect(many.requests).toBeLessThanOrEqual(12 * few.requests)
})

test('a free name beside 300 namesakes takes five requests', async () => {
  const { nas, core, serverId, fill } = await startFileManager()
  fill('/docs', 300, (index) => numberedName('a.zip', index + 1))

  const path = await findFreePath(core.connections.clientFor(serverId), '/docs', 'a.zip')

  expect([path, nas.callsTo('List', 'getinfo').length]).toEqual(['/docs/a (301).zip', 5])
})
