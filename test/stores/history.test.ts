import { range, sumBy } from 'es-toolkit'

import { describeOperation, describeOutcome } from '@/lib/history/describeOperation'

import { answer, startFileManager } from './files/fileManager'
import { restart, startTransfers } from './transfers/startTransfers'
import { eventually } from '../support/eventually'
import { startCore } from '../support/startCore'

async function entriesOf({ history }) {
  await history.load()
  return history.store.getState().entries
}

async function addOperations({ core, at }, ids, undo = null) {
  for (const id of ids) {
    const operation = {
      action: 'move',
      name: 'a',
      from: at('/docs'),
      to: null,
      counts: { done: 1 },
    }
    await core.history.add({ ...operation, id: `${id}` }, undo)
  }
}

test('a job is listed with its folders and its result', async () => {
  const { core, at, move } = await startFileManager({
    '/docs/a': '',
    '/docs/b': '',
    '/video/b': '',
  })
  await move(['/docs/a', '/docs/b'], '/video', answer('skip'))

  const [entry] = await entriesOf(core)

  expect(entry).toMatchObject({ from: at('/docs'), to: at('/video') })
  expect([describeOperation(entry), describeOutcome(entry)]).toEqual([
    'Move 2 items',
    '1 done, 1 skipped',
  ])
})

test('a failed job is not listed again at the next launch', async () => {
  const { core, phone, move } = await startFileManager()
  await move(['/docs/gone'], '/video')
  core.lifecycle.stop()

  expect(await entriesOf(await startCore(phone))).toMatchObject([{ number: 0 }])
})

test('the last 500 operations are there after a restart', async () => {
  const manager = await startFileManager()
  await addOperations(manager, range(502))
  manager.core.lifecycle.stop()

  const entries = await entriesOf(await startCore(manager.phone))

  expect(entries.map(({ id }) => Number(id))).toEqual(range(501, 1, -1))
})

test('one more entry in a full history writes less than 500 characters', async () => {
  const manager = await startFileManager()
  await addOperations(manager, range(500))
  const { writes } = manager.phone.services.storage
  writes.length = 0

  await addOperations(manager, [500])

  expect(sumBy(writes, ({ value }) => value.length)).toBeLessThan(500)
})

test('Undo is kept for the last 50,000 items', async () => {
  const manager = await startFileManager()
  const moves = Array(20_000).fill({ source: '/docs/a', target: '/docs/b', version: '1' })

  await addOperations(manager, range(3), { moves, newFolders: [], lostCount: 0 })

  expect((await entriesOf(manager.core)).map(({ undo }) => undo)).toEqual([
    'possible',
    'possible',
    'none',
  ])
})

test('deleting a server takes its file names out of storage', async () => {
  const { core, phone, serverId, move } = await startFileManager({ '/docs/diary': '' })
  await move(['/docs/diary'], '/video')

  await core.servers.remove(serverId)

  await eventually(() =>
    expect([...phone.services.storage.items.values()].join()).not.toContain('diary'),
  )
})

test('a cleared history stays empty after a restart', async () => {
  const manager = await startFileManager()
  await addOperations(manager, range(2))

  await manager.core.history.clear()
  manager.core.lifecycle.stop()

  expect(await entriesOf(await startCore(manager.phone))).toEqual([])
})

describe('a batch of uploads', () => {
  const THREE = { a: 'A', b: 'B', c: 'C' }
  const ONE_ENTRY = [{ action: 'upload', from: null, to: { path: '/docs' }, counts: { done: 3 } }]

  test('is one entry', async () => {
    const app = await startTransfers()

    await app.upload(THREE)
    await app.settled()

    expect(await entriesOf(app.core)).toMatchObject(ONE_ENTRY)
  })

  test('is one entry after a restart half way', async () => {
    const app = await startTransfers()
    app.nas.inject({ api: 'Upload', method: 'upload' }, { kind: 'holdRequest' })
    await app.upload(THREE)
    await eventually(() => expect(app.transfers.store.getState().counts.done).toBe(2))

    const next = await restart(app)
    await next.settled()

    expect(await entriesOf(next.core)).toMatchObject(ONE_ENTRY)
  })
})
