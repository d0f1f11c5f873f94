import { restart, startTransfers } from './startTransfers'
import type { Fault, RequestMatch } from '../../../dev/nas/faults'
import { eventually } from '../../support/eventually'
import { UPLOAD } from '../../support/transferFaults'

const MOVE = { api: 'FileStation.CopyMove', method: 'start' }

const STEPS: [string, RequestMatch][] = [
  ['making the temporary folder', { api: 'FileStation.CreateFolder' }],
  ['the upload', UPLOAD],
  ['the start of the move', MOVE],
  ['the wait for the move', { api: 'FileStation.CopyMove', method: 'status' }],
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
    await app.transfers.retry(app.ids)
    await expectReplacedOnce(app)
  })

  test('cannot be cancelled once the move has been asked for', async () => {
    const app = await replaceUntil(MOVE, { kind: 'holdReply' })
    await app.transfers.cancel(app.ids)
    expect(app.states()).toEqual(['running'])
  })
})
