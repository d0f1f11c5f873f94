import { describeFinishedJob } from '@/lib/files/jobs/describeJob'
import { placementsOf } from '@/lib/files/tidy/planTidy'

import { abandon, startFileManager } from './fileManager'
import { textsIn } from '../../support/nasFiles'
import { planningTools, planTidyOf } from '../../support/planning'

const RENAME = { api: 'Rename', method: 'rename' }
const SWAP = { '/docs/a': '/docs/b', '/docs/b': '/docs/a' }

async function start(texts = { '/docs/a': 'A', '/docs/b': 'B' }) {
  const manager = await startFileManager(texts)
  const relocate = (targets) =>
    manager.files.relocate(manager.serverId, {
      action: 'rename',
      placements: Object.entries(targets).map(([source, target]) => ({ source, target })),
    })
  return { ...manager, relocate }
}

test('two items swap their names', async () => {
  const { nas, relocate } = await start()

  expect(describeFinishedJob(await relocate(SWAP))).toBe('Renamed 2 items')
  expect(textsIn(nas, '/docs')).toEqual({ a: 'B', b: 'A' })
})

test('a chain of names that ends at a taken one is not begun', async () => {
  const { nas, relocate } = await start({ '/docs/a': 'A', '/docs/b': 'B', '/docs/c': 'C' })

  const job = await relocate({ '/docs/a': '/docs/b', '/docs/b': '/docs/c' })

  expect(job.results).toMatchObject([{ status: 'failed', count: 2 }])
  expect(textsIn(nas, '/docs')).toEqual({ a: 'A', b: 'B', c: 'C' })
})

test('an item whose place has been taken since the plan is named, with the reason', async () => {
  const { relocate } = await start({ '/docs/a': 'A', '/docs/b': 'B', '/docs/c': 'C' })

  const job = await relocate({ '/docs/a': '/docs/c', '/docs/b': '/docs/d' })

  expect(describeFinishedJob(job)).toMatch('1 failed. “a”: Its name is already in use.')
})

test('subtitles stay with a video whose place has been taken since the plan', async () => {
  const { nas, core, files, serverId } = await start({
    '/video/fog.1x01.mkv': 'video',
    '/video/fog.1x01.de.srt': 'subtitles',
  })
  const tools = planningTools((folder) => core.connections.clientFor(serverId).list(folder))
  const { series } = await planTidyOf(tools, await tools.list('/video'))
  nas.files.write('/video/Fog/Season 01/Fog - S01E01.mkv', 'other')
  const before = textsIn(nas, '/video')

  await files.relocate(serverId, { action: 'tidy', placements: placementsOf(series) })

  expect(textsIn(nas, '/video')).toEqual(before)
})

test('an item gets a new name in folders that are made for it', async () => {
  const { nas, relocate } = await start()

  await relocate({ '/docs/a': '/docs/Show/Season 01/first' })

  expect(textsIn(nas, '/docs/Show/Season 01')).toEqual({ first: 'A' })
})

test('an item passes a file that has its old name in the new folder', async () => {
  const { nas, relocate } = await start({ '/docs/a': 'A', '/docs/to/a': 'other' })

  await relocate({ '/docs/a': '/docs/to/b' })

  expect(textsIn(nas, '/docs/to')).toEqual({ a: 'other', b: 'A' })
})

test('a name that the NAS refuses does not stop the others', async () => {
  const { nas, relocate } = await start()

  const job = await relocate({ '/docs/a': '/docs/a:1', '/docs/b': '/docs/c' })

  expect(describeFinishedJob(job)).toMatch(/^1 renamed.*, 1 failed. “a”/)
  expect(textsIn(nas, '/docs')).toEqual({ a: 'A', c: 'B' })
})

test('an item that fails half way is put back', async () => {
  const { nas, relocate } = await start({ '/docs/from/a': 'A', '/docs/to/a': 'other' })

  await relocate({ '/docs/from/a': '/docs/to/a:1' })

  expect(textsIn(nas, '/docs/from')).toEqual({ a: 'A' })
  expect(textsIn(nas, '/docs/to')).toEqual({ a: 'other' })
})

test('a swap is finished after a restart in its middle', async () => {
  const { nas, relocate, restart } = await start()
  const request = nas.inject(RENAME, { kind: 'holdReply' })
  abandon(relocate(SWAP))
  await request.reached

  expect(await restart()).toBe('Renamed 2 items')
  expect(textsIn(nas, '/docs')).toEqual({ a: 'B', b: 'A' })
})

test('a job with more paths than one stored value holds is finished after a restart', async () => {
  const { nas, fill, relocate, restart } = await start()
  const paths = fill('/docs/many', 1000, (index) => `${index}`.padEnd(200, 'x'))
  const request = nas.inject(RENAME, { kind: 'holdReply' })
  abandon(relocate(Object.fromEntries(paths.map((path) => [path, `${path}.new`]))))
  await request.reached

  expect(await restart()).toBe('Renamed 1,000 items')
})
