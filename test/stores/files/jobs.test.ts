import { describeFinishedJob } from '@/lib/files/jobs/describeJob'
import { progressOf } from '@/lib/files/jobs/steps'

import { startFileManager } from './fileManager'
import { ACCOUNTS } from '../../../dev/fakeNas'
import { eventually } from '../../support/eventually'

const THREE = { '/docs/a': 'A', '/docs/b': 'B', '/docs/c': 'C' }
const ALL = Object.keys(THREE)

/** A copy of /docs/box to /video that stays under way until the NAS's jobs are let go. */
async function startLongCopy() {
  const manager = await startFileManager({ '/docs/box/a': 'A' })
  manager.nas.jobs.isPaused = true
  const told = manager
    .copy(['/docs/box'], '/video')
    .then(describeFinishedJob, (error) => error.message)
  await eventually(() => expect(manager.nas.callsTo('CopyMove', 'status')).not.toEqual([]))
  return { ...manager, told }
}

/** Resolves once the app has waited that many more times. */
async function afterWaits(phone, count) {
  const wait = jest.spyOn(phone.services.clock, 'wait')
  await eventually(() => expect(wait.mock.calls.length).toBeGreaterThanOrEqual(count))
  const durations = wait.mock.calls.slice(0, count).map(([durationMs]) => durationMs)
  wait.mockRestore()
  return durations
}

test('one failed item of three is named, with its reason', async () => {
  const { nas, move } = await startFileManager(THREE)
  nas.files.setAccess('/docs/b', 'read')

  expect(describeFinishedJob(await move(ALL, '/video'))).toBe(
    '2 moved to “video”, 1 failed. “b”: This account does not have permission here.',
  )
})

test('a failure deep inside a folder is told of that folder', async () => {
  const { nas, copy } = await startFileManager({ '/docs/box/a': 'A', '/docs/box/b': 'B' })
  nas.space.quotaLeftBytes = 1

  expect(describeFinishedJob(await copy(['/docs/box'], '/video'))).toMatch(
    /copied in part: “box”.*quota.*The copy in “video” is incomplete/,
  )
})

test('a start that the NAS refuses fails with its reason', async () => {
  const { copy } = await startFileManager(THREE)

  expect(describeFinishedJob(await copy(ALL, '/archive'))).toBe(
    'Could not copy 3 items. This account does not have permission here.',
  )
})

test('an item that was already gone is not counted as deleted', async () => {
  const { files, serverId } = await startFileManager({ '/docs/a': 'A' })

  const outcome = await files.delete(serverId, ['/docs/a', '/docs/gone'])

  expect(describeFinishedJob(outcome)).toMatch(
    /^1 deleted from “docs”, 1 failed. “gone”: .*no longer exists/,
  )
})

test('a job that went well leaves the list', async () => {
  const { files, copy } = await startFileManager(THREE)

  await copy(ALL, '/video')

  expect(files.jobs.getState().jobs).toEqual([])
})

test('a job that failed stays in the list', async () => {
  const { files, copy } = await startFileManager(THREE)

  await copy(ALL, '/archive')

  expect(files.jobs.getState().jobs).toHaveLength(1)
})

test('a job is polled every second', async () => {
  const { phone } = await startLongCopy()

  expect(await afterWaits(phone, 3)).toEqual([1000, 1000, 1000])
})

test('progress runs over all the requests of a job', async () => {
  const { nas, files, move, fill } = await startFileManager()
  nas.jobs.durationMs = Infinity
  const seen = new Set()
  files.jobs.subscribe(({ jobs: [job] }) => job?.steps.length && seen.add(progressOf(job)))

  await move(fill('/docs', 1000), '/video')

  expect([...seen]).toEqual([0, 0.25, 0.5, 0.75])
})

test('nothing is polled while the app is in the background', async () => {
  const { nas, phone } = await startLongCopy()
  phone.setActive(false)
  await afterWaits(phone, 1)
  const requestsBefore = nas.requests.length

  await afterWaits(phone, 3)

  expect(nas.requests).toHaveLength(requestsBefore)
})

test('a job is followed through an expired session', async () => {
  const { nas, told } = await startLongCopy()

  nas.expireSessions()
  nas.jobs.isPaused = false

  expect(await told).toBe('Copied “box” to “video”')
})

test('a job is followed through a spell offline', async () => {
  const { nas, phone, told } = await startLongCopy()
  phone.setOnline(false)
  await afterWaits(phone, 5)

  nas.jobs.isPaused = false
  phone.setOnline(true)

  expect(await told).toBe('Copied “box” to “video”')
})

test('polling tries a refused password only once', async () => {
  const { nas, phone } = await startLongCopy()

  nas.setPassword(ACCOUNTS.owner.username, 'changed')
  nas.expireSessions()
  await afterWaits(phone, 3)

  expect(nas.logins.failedAt).toHaveLength(1)
})

test('a cancelled job is stopped on the NAS', async () => {
  const { nas, files } = await startLongCopy()

  await files.cancelJob(files.jobs.getState().jobs[0].id)

  expect(nas.jobs.byId.size).toBe(0)
})

test('a job is cancelled even if the first stop is lost', async () => {
  const { nas, files, told } = await startLongCopy()
  nas.inject({ method: 'stop' }, { kind: 'dropBefore' })

  await files.cancelJob(files.jobs.getState().jobs[0].id)

  expect(await told).toMatch(/^Copying “box” to “video”: cancelled/)
})

test('a job that is cancelled half way tells how far it got', async () => {
  const { nas, files, move, fill } = await startFileManager()
  nas.jobs.durationMs = Infinity
  const isSecondPoll = () => nas.callsTo('CopyMove', 'status').length === 2
  const halfWay = nas.inject({ method: 'status', when: isSecondPoll }, { kind: 'holdReply' })
  const outcome = move(fill('/docs', 4), '/video')
  await eventually(() => expect(nas.files.names('/video')).toHaveLength(2))

  await files.cancelJob(files.jobs.getState().jobs[0].id)
  halfWay.release()

  expect(describeFinishedJob(await outcome)).toMatch(/^2 moved to “video”, 2 cancelled/)
})

test.each(['/docs/box', '/docs/box/a'])(
  '%s cannot be deleted while it is being copied',
  async (path) => {
    const { files, serverId } = await startLongCopy()

    await expect(files.delete(serverId, [path])).rejects.toThrow('A job is still working')
  },
)

test('a folder cannot be renamed while it is being copied', async () => {
  const { files, at } = await startLongCopy()

  await expect(files.rename(at('/docs/box'), 'crate')).rejects.toThrow('A job is still working')
})

test('nothing can be renamed to a name that a job is about to take', async () => {
  const { nas, files, at } = await startLongCopy()
  nas.files.write('/video/other', 'text')

  await expect(files.rename(at('/video/other'), 'box')).rejects.toThrow('A job is still working')
})

test('a folder can be copied to two places at once', async () => {
  const { nas, copy } = await startLongCopy()

  const second = copy(['/docs/box'], '/photo')
  await eventually(() => expect(nas.jobs.byId.size).toBe(2))
  nas.jobs.isPaused = false

  expect(describeFinishedJob(await second)).toBe('Copied “box” to “photo”')
})

test("a deleted server's jobs are forgotten", async () => {
  const { core, phone, serverId, told } = await startLongCopy()

  await core.servers.remove(serverId)
  await told

  expect(phone.storage.items.get('jobs')).not.toContain('/docs/box')
})
