import { describeFinishedJob } from '@/lib/files/jobs/describeJob'

import { abandon, answer, cancel, startFileManager } from './fileManager'
import { eventually } from '../../support/eventually'
import { textsIn, writeArchive } from '../../support/nasFiles'

const EXTRACT_POLL = { api: 'Extract', method: 'status' }
const MOVE_START = { api: 'CopyMove', method: 'start' }
const HOLD = { kind: 'holdRequest' }

async function startWithArchives(archives, texts = {}) {
  const manager = await startFileManager(texts)
  for (const [path, content] of Object.entries(archives)) {
    await writeArchive(manager.nas, path, content)
  }
  const extract = (askAboutClash = cancel) =>
    manager.files.extract(manager.serverId, Object.keys(archives), {
      askAboutClash,
      askForPassword: cancel,
    })
  return { ...manager, extract }
}

describe('three archives', () => {
  const THREE = { '/docs/1.zip': { a: 'A' }, '/docs/2.zip': { b: 'B' }, '/docs/3.zip': { c: 'C' } }

  async function startOnTheFirst() {
    const manager = await startWithArchives(THREE)
    const poll = manager.nas.inject(EXTRACT_POLL, HOLD)
    const outcome = manager.extract()
    await poll.reached
    return { ...manager, poll, outcome }
  }

  test('are all extracted after a restart during the first', async () => {
    const { nas, outcome, restart } = await startOnTheFirst()
    abandon(outcome)

    expect(await restart()).toBe('Extracted 3 items to “docs”')
    expect(textsIn(nas, '/docs')).toEqual({ a: 'A', b: 'B', c: 'C' })
  })

  test('wait while storage is full, and then go on', async () => {
    const { phone, poll, outcome } = await startOnTheFirst()
    phone.storage.failsToWrite = true
    const writes = jest.spyOn(phone.storage, 'setItem')
    poll.release()
    await eventually(() => expect(writes.mock.calls.length).toBeGreaterThan(3))

    phone.storage.failsToWrite = false

    expect(describeFinishedJob(await outcome)).toBe('Extracted 3 items to “docs”')
  })

  test('are all stopped by one Cancel, which leaves nothing behind', async () => {
    const { nas, files, poll, outcome } = await startOnTheFirst()

    await files.cancelJob(files.jobs.getState().jobs[0].id)
    poll.release()

    expect(describeFinishedJob(await outcome)).toBe('Extracting 3 items to “docs”: cancelled')
    expect(nas.files.names('/docs')).toEqual(['1.zip', '2.zip', '3.zip'])
  })

  test('stay cancelled after a restart, though storage was full at the Cancel', async () => {
    const { nas, phone, files, outcome, restart } = await startOnTheFirst()
    abandon(outcome)
    phone.storage.failsToWrite = true
    await files.cancelJob(files.jobs.getState().jobs[0].id)

    phone.storage.failsToWrite = false
    await eventually(() => expect([...phone.storage.items.values()].join()).toContain('cancelled'))

    expect(await restart()).toBe('Extracting 3 items to “docs”: cancelled')
    expect(nas.files.names('/docs')).toEqual(['1.zip', '2.zip', '3.zip'])
  })

  test('go on past one that is damaged', async () => {
    const { nas, extract } = await startWithArchives(THREE)
    nas.files.write('/docs/2.zip', 'plain text')

    expect(describeFinishedJob(await extract())).toMatch(
      /^2 extracted to “docs”, 1 failed. “2.zip”/,
    )
  })

  test('go on after a spell offline between two steps', async () => {
    const { nas, phone, files, extract } = await startWithArchives(THREE)
    const wait = jest.spyOn(phone.services.clock, 'wait')
    const isOffline = new Promise((resolve) => {
      const unsubscribe = files.jobs.subscribe(({ jobs: [job] }) => {
        if (job.steps[0].paths[0] !== '/docs/2.zip') return
        unsubscribe()
        wait.mockClear()
        resolve(phone.setOnline(false))
      })
    })
    const outcome = extract()
    await isOffline
    await eventually(() => expect(wait).toHaveBeenCalled())

    phone.setOnline(true)
    await outcome

    expect(textsIn(nas, '/docs')).toEqual({ a: 'A', b: 'B', c: 'C' })
  })

  test('leave no stored job behind', async () => {
    const { phone, extract } = await startWithArchives(THREE)

    await extract()

    const storedJobs = () => [...phone.storage.items].filter(([key]) => key.startsWith('jobs'))
    await eventually(() => expect(storedJobs().join()).not.toContain('.zip'))
  })
})

test('an archive that holds the same names as an earlier one gets a folder of its own', async () => {
  const { nas, extract } = await startWithArchives({
    '/docs/1.zip': { a: 'one' },
    '/docs/2.zip': { a: 'two' },
  })

  await extract()

  expect(textsIn(nas, '/docs')).toEqual({ a: 'one', '2/a': 'two' })
})

test('the temporary folder is removed even if the first request for that is lost', async () => {
  const { nas, extract } = await startWithArchives({ '/docs/box.zip': { a: 'A' } })
  nas.inject({ api: 'Delete', method: 'start' }, { kind: 'html', status: 502 })

  await extract()

  expect(nas.files.names('/docs')).toEqual(['a', 'box.zip'])
})

test('Skip adds what is missing inside a folder that is there', async () => {
  const { nas, extract } = await startWithArchives(
    { '/docs/box.zip': { 'box/a': 'A', 'box/b': 'B' } },
    { '/docs/box/a': 'edited' },
  )

  await extract(answer('skip'))

  expect(textsIn(nas, '/docs')).toEqual({ 'box/a': 'edited', 'box/b': 'B' })
})

describe('Replace', () => {
  async function startReplacing(request, fault = HOLD) {
    const manager = await startWithArchives(
      { '/docs/box.zip': { a: 'A', b: 'B' } },
      { '/docs/a': 'edited' },
    )
    const held = manager.nas.inject(request, fault)
    const outcome = manager.extract(answer('replace'))
    await held.reached
    return { ...manager, held, outcome }
  }

  test.each([
    ['while it unpacks', EXTRACT_POLL, HOLD],
    ['before the answer to a move', MOVE_START, { kind: 'dropAfter' }],
    ['while it moves', { api: 'CopyMove', method: 'status' }, HOLD],
    ['while it cleans up', { api: 'Delete', method: 'status' }, HOLD],
  ])('is completed after a restart %s', async (_, request, fault) => {
    const { nas, outcome, restart } = await startReplacing(request, fault)
    abandon(outcome)

    expect(await restart()).toBe('Extracted “box.zip” to “docs”')
    expect(textsIn(nas, '/docs')).toEqual({ a: 'A', b: 'B' })
  })

  test.each([
    ['arrived', 'b', { a: 'A', b: 'meanwhile', 'box (extracted)/b': 'B' }],
    ['changed', 'a', { a: 'meanwhile', b: 'B', 'box (extracted)/a': 'A' }],
  ])('keeps a file that has %s since the question', async (_, name, expected) => {
    const { nas, held, outcome } = await startReplacing(EXTRACT_POLL)

    nas.files.write(`/docs/${name}`, 'meanwhile')
    held.release()
    await outcome

    expect(textsIn(nas, '/docs')).toEqual(expected)
  })

  test('says where the files are that it could not put in place', async () => {
    const { nas, held, outcome } = await startReplacing(EXTRACT_POLL)

    nas.files.write('/docs/b', 'meanwhile')
    held.release()

    expect(describeFinishedJob(await outcome)).toMatch(/extracted in part.*“box \(extracted\)”/)
  })
})
