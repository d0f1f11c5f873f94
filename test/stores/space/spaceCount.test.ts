import { describeSpace, largestFirst } from '@/lib/space/spaceRows'
import { createSpaceCount } from '@/stores/space/spaceCount'

import { afterTest } from '../../support/cleanup'
import { eventually } from '../../support/eventually'
import { startNas } from '../../support/nas'
import { writeTexts } from '../../support/nasFiles'
import { startCoreWith } from '../../support/startCore'

const FILES = {
  '/docs/Films/Old/a.mkv': 'x'.repeat(20),
  '/docs/Films/b.mkv': 'x'.repeat(10),
  '/docs/Books/c.pdf': 'x'.repeat(5),
  '/docs/notes.txt': 'x'.repeat(7),
}

async function startCount(arrange = (_nas) => {}, place = { path: '/docs' }) {
  const nas = await startNas()
  writeTexts(nas, FILES)
  arrange(nas)
  const app = await startCoreWith(nas)
  const count = createSpaceCount(app.core, { serverId: app.serverId, ...place })
  const close = count.open()
  afterTest(close)
  return { ...app, nas, count, close }
}

async function finishCount(...choices: Parameters<typeof startCount>) {
  const app = await startCount(...choices)
  await untilPhase(app.count, 'finished')
  return app
}

/** The NAS has begun on both folders, and gets no further. */
async function startHeldCount() {
  const app = await startCount((nas) => void (nas.jobs.isPaused = true))
  await eventually(() => expect(app.nas.jobs.byId.size).toBe(2))
  return app
}

function untilPhase(count, phase) {
  return eventually(() => expect(count.store.getState().phase).toBe(phase))
}

function sizesOf(count) {
  return largestFirst(count.store.getState().rows ?? []).map(({ entry, size }) => [
    entry.name,
    size.state === 'counted' ? size.bytes : size.state,
  ])
}

function summaryOf(count) {
  const { rows, unreadableCount } = count.store.getState()
  return describeSpace(rows, unreadableCount)
}

test('files and folders are listed together, largest first', async () => {
  const { count } = await finishCount()

  expect(sizesOf(count)).toEqual([
    ['Films', 30],
    ['notes.txt', 7],
    ['Books', 5],
  ])
})

test('a slow folder holds up no other', async () => {
  const when = ({ params }) => params.path[0] === '/docs/Books'
  const { count } = await startCount((nas) =>
    nas.inject({ api: 'FileStation.DirSize', method: 'start', when }, { kind: 'holdRequest' }),
  )

  await eventually(() =>
    expect(sizesOf(count)).toEqual([
      ['Films', 30],
      ['notes.txt', 7],
      ['Books', 'counting'],
    ]),
  )
})

test('an empty folder counts as empty', async () => {
  const { count } = await finishCount((nas) => nas.files.makeFolder('/docs/New'))

  expect(sizesOf(count)).toContainEqual(['New', 0])
})

test('a forbidden folder, for which DSM gives zeros, does not count as empty', async () => {
  const { count } = await finishCount((nas) => nas.files.setAccess('/docs/Films', 'none'))

  expect(summaryOf(count)).toEqual({ total: 'At least 12 B', detail: '1 item could not be read' })
})

test('a row in an unknown form leaves the others counted', async () => {
  const { count } = await finishCount((nas) =>
    nas.inject(
      { api: 'FileStation.List', method: 'list' },
      { kind: 'oddField', field: 'files.0.name', value: null },
    ),
  )

  expect(summaryOf(count)).toEqual({ total: 'At least 37 B', detail: '1 item could not be read' })
})

test('a volume lists only its own shared folders', async () => {
  const volume = { path: '/', volumeName: 'Volume 2' }

  const { count } = await finishCount((nas) => void (nas.files.folder('/docs').volume = 2), volume)

  expect(sizesOf(count)).toEqual([['docs', 42]])
})

test('the home folder is not counted again beside all homes', async () => {
  const { count } = await finishCount((nas) => nas.files.makeFolder('/homes'), { path: '/' })

  expect(sizesOf(count).map(([name]) => name)).not.toContain('home')
})

test.each([
  ['Stop', ({ count }) => count.stop()],
  ['leaving', ({ close }) => close()],
])('%s ends the counts on the NAS', async (_, end) => {
  const app = await startHeldCount()

  end(app)

  await eventually(() => expect(app.nas.jobs.byId.size).toBe(0))
})

test('a stopped count says what is left', async () => {
  const { count } = await startHeldCount()

  count.stop()

  expect(summaryOf(count)).toEqual({ total: 'At least 7 B', detail: '2 folders left to count' })
})

test('a count that broke off offline goes on when the network returns', async () => {
  const { nas, phone, count } = await startHeldCount()
  phone.setOnline(false)
  await untilPhase(count, 'failed')

  nas.jobs.isPaused = false
  phone.setOnline(true)

  await eventually(() => expect(summaryOf(count).total).toBe('42 B'))
})

describe('on coming back from a delete', () => {
  async function deleteAndReturn() {
    const app = await finishCount()
    app.count.setVisible(false)
    await app.core.files.delete(app.serverId, ['/docs/Films/Old/a.mkv'])
    app.count.setVisible(true)
    await untilPhase(app.count, 'finished')
    return app
  }

  test('the folder has its new size', async () => {
    const { count } = await deleteAndReturn()

    expect(sizesOf(count)).toContainEqual(['Films', 10])
  })

  test('no other folder is counted again', async () => {
    const { nas } = await deleteAndReturn()

    expect(nas.callsTo('FileStation.DirSize', 'start')).toHaveLength(3)
  })
})
