import { restart, startTransfers } from './startTransfers'
import type { Fault, RequestMatch } from '../../../dev/nas/faults'
import { eventually } from '../../support/eventually'
import { UPLOAD } from '../../support/transferFaults'

const MOVE = { api: 'FileStation.CopyMove', method: 'start' }

const MOVE_STATUS = { api: 'FileStation.CopyMove', method: 'status' }

const STEPS: [string, RequestMatch][] = [
  ['making the temporary folder', { api: 'FileStation.CreateFolder' }],
  ['the upload', UPLOAD],
  ['the start of the move', MOVE],
  ['the wait for the move', MOVE_STATUS],
  ['deleting the temporary folder', { api: 'FileStation.Delete', method: 'start' }],
]

async function replaceUntil(step: RequestMatch, fault: Fault) {
  const app = await startTransfers()
  app.nas.files.write('/docs/a.txt', 'old')
  const { reached, release } = app.nas.inject(step, fault)
  const ids = await app.upload({ 'a.txt': 'new' }, 'replace')
  await reached
  return { ...app, ids, release }
}

async function expectReplacedOnce(app: Awaited<ReturnType<typeof startTransfers>>) {
  await eventually(() => expect(app.onNas()).toEqual({ 'a.txt': 'new' }))
  const moves = app.nas.callsTo(MOVE.api, MOVE.method).length
  expect({ states: await app.settled(), moves }).toEqual({ states: ['done'], moves: 1 })
}

describe.each(STEPS)('Replace, cut short at %s,', (_step, match) => {
  test('is completed after a lost answer', async () => {
    await expectReplacedOnce(await replaceUntil(match, { kind: 'dropAfter' }))
  })

  test('is completed after the app was killed', async () => {
    await expectReplacedOnce(await restart(await replaceUntil(match, { kind: 'holdReply' })))
  })
})

describe('Replace leaves the old file and nothing else', () => {
  test.each<[string, RequestMatch, Fault]>([
    ['the disk is full', UPLOAD, { kind: 'error', code: 416 }],
    ['DSM claims an upload that it did not store', UPLOAD, { kind: 'data', data: {} }],
    ['the move is refused', MOVE, { kind: 'error', code: 407 }],
    ['the move vanishes undone', MOVE, { kind: 'data', data: { taskid: 'gone' } }],
  ])('when %s', async (_cause, step, fault) => {
    const app = await replaceUntil(step, fault)
    await eventually(() =>
      expect([app.states(), app.onNas()]).toEqual([['failed'], { 'a.txt': 'old' }]),
    )
  })

  test('when the upload arrives truncated', async () => {
    const app = await replaceUntil(UPLOAD, { kind: 'holdReply' })
    const temporaryFolder = app.nas.files.names('/docs').find((name) => name !== 'a.txt')
    const uploaded = `/docs/${temporaryFolder}/a.txt`
    await eventually(() => expect(app.nas.files.exists(uploaded)).toBe(true))
    app.nas.files.write(uploaded, 'ne')
    app.release()
    await app.settled()
    await eventually(() => expect(app.nas.files.names('/docs')).toEqual(['a.txt']))
    expect(app.onNas()).toEqual({ 'a.txt': 'old' })
  })

  test('when it is cancelled, and the session ends again and again', async () => {
    const app = await replaceUntil(UPLOAD, { kind: 'holdReply' })
    app.nas.inject({ api: 'FileStation.Delete', method: 'start' }, { kind: 'error', code: 106 }, 2)
    await app.transfers.cancel(app.ids)
    await eventually(() => expect(app.onNas()).toEqual({ 'a.txt': 'old' }))
  })

  test('when it is cancelled offline, cleared from the list, and the app restarts', async () => {
    const killed = await replaceUntil(UPLOAD, { kind: 'holdRequest' })
    killed.phone.setOnline(false)
    await killed.transfers.cancel(killed.ids)
    await killed.transfers.remove(killed.ids)

    const app = await restart(killed)
    app.phone.setOnline(true)
    await eventually(() => expect(app.onNas()).toEqual({ 'a.txt': 'old' }))
  })
})

describe('Replace', () => {
  test('spares a file that has changed since the user agreed', async () => {
    const app = await replaceUntil(UPLOAD, { kind: 'holdReply' })
    app.nas.files.write('/docs/a.txt', 'edited meanwhile')
    app.release()
    await app.settled()
    expect(app.onNas()['a.txt']).toBe('edited meanwhile')
  })

  test('is done although DSM has lost the end of the move', async () => {
    const app = await replaceUntil(UPLOAD, { kind: 'holdReply' })
    app.nas.switches.losesFinalStatus = true
    app.release()
    await expectReplacedOnce(app)
  })

  test('can be retried after a failure', async () => {
    const app = await replaceUntil(UPLOAD, { kind: 'error', code: 416 })
    await app.settled()
    await app.retry(app.ids)
    await expectReplacedOnce(app)
  })

  test.each([402, 117, 100])(
    'is done although one poll of the move is answered with %i',
    async (code) => {
      await expectReplacedOnce(await replaceUntil(MOVE_STATUS, { kind: 'error', code }))
    },
  )

  test('is called unconfirmed if the end of the move can never be learnt', async () => {
    const app = await replaceUntil(MOVE, { kind: 'holdReply' })
    app.nas.inject({}, { kind: 'error', code: 100 }, Infinity)
    app.release()
    await app.settled()
    expect(app.transfers.all()[0].error).toBe('notReported')
  })
})

describe('Replace, cancelled during the move,', () => {
  async function stallTheMove() {
    const app = await replaceUntil(MOVE, { kind: 'holdRequest' })
    app.nas.jobs.isPaused = true
    app.release()
    await eventually(() => expect(app.nas.callsTo(MOVE.api, 'status')).not.toEqual([]))
    return app
  }

  async function cancelAndUnpause(app: Awaited<ReturnType<typeof stallTheMove>>) {
    await app.transfers.cancel(app.ids)
    await eventually(() => expect(app.nas.callsTo(MOVE.api, 'stop')).not.toEqual([]))
    app.nas.jobs.isPaused = false
  }

  test('leaves the old file and nothing else if the move had stalled', async () => {
    const app = await stallTheMove()
    await cancelAndUnpause(app)
    await eventually(() =>
      expect([app.statuses(), app.onNas()]).toEqual([['Cancelled'], { 'a.txt': 'old' }]),
    )
  })

  test('is completed if the move had already removed the old file', async () => {
    const app = await stallTheMove()
    app.nas.files.remove('/docs/a.txt')
    await cancelAndUnpause(app)
    await eventually(() => expect(app.onNas()).toEqual({ 'a.txt': 'new' }))
  })

  test('reads as done if the move had ended', async () => {
    const app = await replaceUntil(MOVE, { kind: 'holdReply' })
    await eventually(() => {
      app.nas.jobs.finishAll()
      expect(app.onNas()['a.txt']).toBe('new')
    })
    await app.transfers.cancel(app.ids)
    app.release()
    await eventually(() => expect(app.states()).toEqual(['done']))
  })
})

describe('the temporary folder of a Replace', () => {
  async function namesShown({ core, serverId }: Awaited<ReturnType<typeof startTransfers>>) {
    const entries = await core.connections.clientFor(serverId).list('/docs')
    return core.hiddenFolders.leaveOut(entries).map(({ name }) => name)
  }

  test('is hidden while the Replace runs', async () => {
    expect(await namesShown(await replaceUntil(UPLOAD, { kind: 'holdReply' }))).toEqual(['a.txt'])
  })

  test('gives a search no hit', async () => {
    const app = await replaceUntil(MOVE, { kind: 'holdRequest' })
    const searcher = app.core.searches.within(app.docs)
    const [search] = searcher.start('a.txt')
    await eventually(() =>
      expect(search.store.getState()).toMatchObject({
        phase: 'finished',
        hits: [{ path: '/docs/a.txt' }],
      }),
    )
    searcher.close()
    await eventually(() => expect(app.nas.callsTo('FileStation.Search', 'clean')).toHaveLength(1))
  })

  test('shows once it has been left behind', async () => {
    const app = await replaceUntil(UPLOAD, { kind: 'holdReply' })
    app.nas.inject({ api: 'FileStation.Delete' }, { kind: 'error', code: 407 }, Infinity)
    app.release()
    await eventually(() =>
      expect(app.failureToasts()).toEqual([expect.stringContaining('left behind')]),
    )
    expect(await namesShown(app)).toContainEqual(expect.stringMatching(/^\.farbay-/))
  })

  test('is forgotten without a word when its server is deleted', async () => {
    const app = await replaceUntil(UPLOAD, { kind: 'holdRequest' })
    app.phone.setOnline(false)
    await app.waitsForServer()
    await app.transfers.cancel(app.ids)
    await app.core.servers.remove(app.serverId)
    await app.phone.services.clock.wait(10_000, app.core.lifecycle.signal)
    expect(app.failureToasts()).toEqual([])
  })
})
