import { describeFinishedJob, describeJob } from '@/lib/files/jobs/describeJob'

import { answer, startFileManager } from './fileManager'
import { ACCOUNTS } from '../../../dev/fakeNas'
import { textsIn } from '../../support/nasFiles'

const BOX = { '/docs/box/a': 'A', '/docs/box/b': 'B', '/docs/box/c': 'C' }

test('a folder move that fills the disk half way says where the files are', async () => {
  const { nas, move } = await startFileManager(BOX)
  nas.space.freeBytes = 2

  expect(describeFinishedJob(await move(['/docs/box'], '/video'))).toMatch(
    /moved in part.*disk is full.*Some files are now in “video”, and the rest still in “docs”/,
  )
})

test('a folder move of which nothing arrived has failed', async () => {
  const { nas, move } = await startFileManager(BOX)
  nas.space.freeBytes = 0

  expect(describeFinishedJob(await move(['/docs/box'], '/video'))).toMatch(/^Could not move “box”/)
})

test('a folder copy that is cancelled half way is told as cancelled', async () => {
  const { nas, files, copy } = await startFileManager(BOX)
  nas.jobs.isPaused = true
  const poll = nas.inject({ method: 'status' }, { kind: 'holdRequest' })
  const outcome = copy(['/docs/box'], '/video')
  await poll.reached
  nas.files.write('/video/box/a', 'A')

  await files.cancelJob(files.jobs.getState().jobs[0].id)
  poll.release()

  expect(describeFinishedJob(await outcome)).toBe(
    'Copying “box” to “video”: cancelled. It may have been done in part.',
  )
})

describe('a delete on a silent NAS', () => {
  async function startDeleting() {
    const manager = await startFileManager(BOX)
    const check = manager.nas.inject({ api: 'List', method: 'getinfo' }, { kind: 'holdRequest' })
    const outcome = manager.files.delete(manager.serverId, ['/docs/box'])
    await check.reached
    return { ...manager, check, outcome }
  }

  test('is listed from the tap on', async () => {
    const { files, check, outcome } = await startDeleting()

    expect(files.jobs.getState().jobs.map(describeJob)).toEqual(['Deleting “box”'])
    check.release()
    await outcome
  })

  test('can be cancelled without waiting for an answer', async () => {
    const { files, outcome } = await startDeleting()

    await files.cancelJob(files.jobs.getState().jobs[0].id)

    expect([await outcome, files.jobs.getState().jobs]).toEqual([null, []])
  })
})

test('a missing item does not block another of its name', async () => {
  const { nas, move } = await startFileManager(BOX)

  await move(['/docs/gone/a', '/docs/box/a'], '/video')

  expect(textsIn(nas, '/video')).toEqual({ a: 'A' })
})

describe('the home folder under its other name', () => {
  const OWN_HOME = `/homes/${ACCOUNTS.owner.username}`

  test('is not a place where a file can replace itself', async () => {
    const { move } = await startFileManager({ '/home/a': 'A' })

    const { results } = await move(['/home/a'], OWN_HOME, answer('replace'))

    expect(results).toMatchObject([{ status: 'skipped', error: 'alreadyInFolder' }])
  })

  test('is not a way to paste a folder into itself', async () => {
    const { move } = await startFileManager({ '/home/box/a': 'A' })

    await expect(move(['/home/box'], `${OWN_HOME}/box`)).rejects.toThrow('put into itself')
  })
})
