import { describeFinishedJob } from '@/lib/files/jobs/describeJob'

import { abandon, answer, startFileManager } from './fileManager'
import { eventually } from '../../support/eventually'

const TWO = { '/docs/a': 'A', '/docs/b': 'B' }
const BOTH = Object.keys(TWO)
const START = { method: 'start' }

const OPERATIONS = [
  ['a move', ({ move }) => move(BOTH, '/video'), 'Moved 2 items to “video”'],
  ['a copy', ({ copy }) => copy(BOTH, '/video'), 'Copied 2 items to “video”'],
  ['a delete', ({ files, serverId }) => files.delete(serverId, BOTH), 'Deleted 2 items'],
  [
    'a zip',
    ({ files, serverId }) => files.compress(serverId, BOTH),
    'Compressed 2 items to “a.zip”',
  ],
]

describe.each(OPERATIONS)('%s', (_, operate, success) => {
  test.each(['dropAfter', 'cutBody'])(
    'is followed to its end after a %s of its start',
    async (kind) => {
      const manager = await startFileManager(TWO)
      manager.nas.inject(START, { kind })

      expect(describeFinishedJob(await operate(manager))).toBe(success)
    },
  )

  test('is not started again when the answer to its start is lost', async () => {
    const manager = await startFileManager(TWO)
    manager.nas.inject(START, { kind: 'dropAfter' })

    await operate(manager)

    expect(manager.nas.requests.filter(({ method }) => method === 'start')).toHaveLength(1)
  })

  test('fails when its start never arrived', async () => {
    const manager = await startFileManager(TWO)
    manager.nas.inject(START, { kind: 'html', status: 502 })

    expect(describeFinishedJob(await operate(manager))).toMatch(/^Could not/)
  })

  test('that went well is told so when its last status is lost', async () => {
    const manager = await startFileManager(TWO)
    manager.nas.switches.losesFinalStatus = true

    expect(describeFinishedJob(await operate(manager))).toBe(success)
  })

  test('that went badly is told so when its last status is lost', async () => {
    const manager = await startFileManager(TWO)
    manager.nas.switches.losesFinalStatus = true
    BOTH.forEach((path) => manager.nas.files.setAccess(path, 'none'))

    expect(describeFinishedJob(await operate(manager))).toMatch(/^Could not/)
  })

  test('outlives a restart', async () => {
    const manager = await startFileManager(TWO)
    const firstPoll = manager.nas.inject({ method: 'status' }, { kind: 'holdRequest' })
    abandon(operate(manager))
    await firstPoll.reached

    expect(await manager.restart()).toBe(success)
  })

  test('outlives a restart that comes before the answer to its start', async () => {
    const manager = await startFileManager(TWO)
    manager.nas.inject(START, { kind: 'holdReply' })
    abandon(operate(manager))
    await eventually(() => expect(manager.nas.jobs.byId.size).toBe(1))

    expect(await manager.restart()).toBe(success)
  })
})

describe('without its last status, a copy is not confirmed', () => {
  test('if it is of a folder, which could be half there', async () => {
    const { nas, copy } = await startFileManager({ '/docs/box/a': 'A', '/docs/box/b': 'B' })
    nas.switches.losesFinalStatus = true
    nas.space.freeBytes = 1

    expect(describeFinishedJob(await copy(['/docs/box'], '/video'))).toMatch(
      /^Copying “box” to “video”: not confirmed/,
    )
  })

  test('if another file of equal size has taken its name', async () => {
    const { nas, copy } = await startFileManager({ '/docs/a': 'one' })
    nas.switches.losesFinalStatus = true
    const start = nas.inject(START, { kind: 'holdRequest' })
    const copying = copy(['/docs/a'], '/video')
    await start.reached

    nas.files.write('/video/a', 'two', { modifiedMs: Date.UTC(2020, 0, 1) })
    start.release()

    expect(describeFinishedJob(await copying)).toMatch(/not confirmed/)
  })

  test('if it was to replace a file of the same size', async () => {
    const { nas, copy } = await startFileManager({ '/docs/a': 'new', '/video/a': 'old' })
    nas.switches.losesFinalStatus = true
    nas.space.freeBytes = 0

    const outcome = await copy(['/docs/a'], '/video', answer('replace'))

    expect(describeFinishedJob(outcome)).toMatch(/not confirmed/)
  })
})

describe('a move of three requests that is cut at the second', () => {
  async function startCutMove(fault) {
    const manager = await startFileManager()
    const paths = manager.fill('/docs', 1050)
    const isSecond = ({ params }) => params.path[0] === paths[500]
    const { reached } = manager.nas.inject({ ...START, when: isSecond }, fault)
    return { ...manager, paths, reached, outcome: manager.move(paths, '/video') }
  }

  test('tells what was moved and what was not started', async () => {
    const { outcome } = await startCutMove({ kind: 'dropAfter' })

    expect(describeFinishedJob(await outcome)).toMatch(
      /^1,000 moved to “video”, 50 failed.*not started/,
    )
  })

  test('leaves the rest on the clipboard', async () => {
    const { files, paths, outcome } = await startCutMove({ kind: 'dropAfter' })

    await outcome

    expect(files.clipboard.store.getState().content.paths).toEqual(paths.slice(1000))
  })

  test('sends nothing more after a restart', async () => {
    const { outcome, reached, restart } = await startCutMove({ kind: 'dropBefore' })
    abandon(outcome)
    await reached

    expect(await restart()).toMatch(/^500 moved to “video”, 550 failed/)
  })
})

describe('a move whose paths are too many to store', () => {
  // Long names pass that limit with few items.
  const longName = (index) => String(index).padStart(250, '0')

  async function startLargeMove() {
    const manager = await startFileManager()
    const firstPoll = manager.nas.inject({ method: 'status' }, { kind: 'holdRequest' })
    abandon(manager.move(manager.fill('/docs', 1000, longName), '/video'))
    await firstPoll.reached
    return manager
  }

  test('is stored in under 2 characters an item', async () => {
    const { phone } = await startLargeMove()

    expect(phone.storage.items.get('jobs').length).toBeLessThan(2000)
  })

  test('outlives a restart', async () => {
    const { nas, restart } = await startLargeMove()
    nas.jobs.finishAll()

    expect(await restart()).toBe('Moved 1,000 items to “video”')
  })
})

test('a delete while offline leaves no job to run later', async () => {
  const { files, phone, serverId } = await startFileManager(TWO)
  phone.setOnline(false)

  await Promise.allSettled([files.delete(serverId, BOTH)])

  expect(files.jobs.getState().jobs).toEqual([])
})
