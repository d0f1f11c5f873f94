import { describeFinishedJob } from '@/lib/files/jobs/describeJob'

import { abandon, answer, startFileManager } from './fileManager'
import { textsIn } from '../../support/nasFiles'
import { startCore } from '../../support/startCore'

const TWO = { '/docs/a': 'A', '/docs/b': 'B' }
const BOTH = Object.keys(TWO)

async function startAfterMove() {
  const manager = await startFileManager(TWO)
  const { id } = await manager.move(BOTH, '/video')
  return { ...manager, id }
}

describe('Undo of a move', () => {
  test('puts the items back', async () => {
    const { nas, files, id } = await startAfterMove()

    expect(describeFinishedJob(await files.undo(id))).toBe('Put back 2 items')
    expect(textsIn(nas, '/docs')).toEqual({ a: 'A', b: 'B' })
  })

  test('works after a restart', async () => {
    const { nas, core, phone, id } = await startAfterMove()
    core.lifecycle.stop()

    await (await startCore(phone)).files.undo(id)

    expect(textsIn(nas, '/docs')).toEqual({ a: 'A', b: 'B' })
  })

  test('leaves an item that has changed, and says so', async () => {
    const { nas, files, id } = await startAfterMove()
    nas.files.write('/video/a', 'edited')

    expect(describeFinishedJob(await files.undo(id))).toMatch(/1 failed. “a”: It has changed since/)
    expect(textsIn(nas, '/video')).toEqual({ a: 'edited' })
  })

  test('leaves an item whose old name is taken, and says so', async () => {
    const { nas, files, id } = await startAfterMove()
    nas.files.write('/docs/a', 'newer')

    expect(describeFinishedJob(await files.undo(id))).toMatch(/“a”: Another item has its old name/)
    expect(textsIn(nas, '/docs')).toEqual({ a: 'newer', b: 'B' })
  })

  test('can be tried again for what was left', async () => {
    const { nas, files, id } = await startAfterMove()
    nas.files.write('/docs/a', 'newer')
    await files.undo(id)
    nas.files.remove('/docs/a')

    expect(describeFinishedJob(await files.undo(id))).toBe('Put back “a”')
  })

  test('runs once for two quick taps', async () => {
    const { files, id } = await startAfterMove()

    const [, second] = await Promise.all([files.undo(id), files.undo(id)])

    expect(second).toBeNull()
  })

  test('is used up by an Undo that ended after a restart', async () => {
    const { nas, phone, files, id, restart } = await startAfterMove()
    const poll = nas.inject({ api: 'CopyMove', method: 'status' }, { kind: 'holdRequest' })
    abandon(files.undo(id))
    await poll.reached
    await restart()

    await expect((await startCore(phone)).files.undo(id)).rejects.toThrow('can no longer be undone')
  })

  test('leaves what replaced another item, and says so', async () => {
    const { nas, files, move } = await startFileManager({ ...TWO, '/video/a': 'older' })
    const { id } = await move(BOTH, '/video', answer('replace'))

    expect(describeFinishedJob(await files.undo(id))).toBe(
      'Put back “b”. 1 other item had no way back.',
    )
    expect(textsIn(nas, '/video')).toEqual({ a: 'A' })
  })

  test('gives an item that was kept beside its namesake its old name', async () => {
    const { nas, files, move } = await startFileManager({ ...TWO, '/video/a': 'older' })

    await files.undo((await move(BOTH, '/video', answer('keepBoth'))).id)

    expect([textsIn(nas, '/docs'), textsIn(nas, '/video')]).toEqual([
      { a: 'A', b: 'B' },
      { a: 'older' },
    ])
  })

  test('takes only what was merged into a folder out again', async () => {
    const { nas, files, move } = await startFileManager({ '/docs/box/a': 'A', '/video/box/b': 'B' })

    await files.undo((await move(['/docs/box'], '/video', answer('merge'))).id)

    expect([textsIn(nas, '/docs/box'), textsIn(nas, '/video/box')]).toEqual([
      { a: 'A' },
      { b: 'B' },
    ])
  })
})

test('Undo of a rename gives back the old name', async () => {
  const { nas, core, files, at } = await startFileManager(TWO)
  await files.rename(at('/docs/a'), 'c')

  await files.undo(core.history.store.getState().entries[0].id)

  expect(textsIn(nas, '/docs')).toEqual({ a: 'A', b: 'B' })
})

test('Undo removes the folders that were made, unless something else is in them', async () => {
  const { nas, files, serverId } = await startFileManager(TWO)
  const placements = [
    { source: '/docs/a', target: '/docs/One/Season 01/a' },
    { source: '/docs/b', target: '/docs/Two/Season 01/b' },
  ]
  const { id } = await files.relocate(serverId, { action: 'tidy', placements })
  nas.files.write('/docs/Two/poster', 'P')

  await files.undo(id)

  expect(nas.files.exists('/docs/One')).toBe(false)
  expect(nas.files.names('/docs/Two')).toEqual(['poster'])
})

test('Undo leaves an empty folder that was planned, but made by someone else', async () => {
  const { nas, files, serverId, at } = await startFileManager(TWO)
  const placements = [
    { source: '/docs/a', target: '/docs/One/a' },
    { source: '/docs/gone', target: '/docs/Two/gone' },
  ]
  const { id } = await files.relocate(serverId, { action: 'tidy', placements })
  await files.createFolder(at('/docs'), 'Two')

  await files.undo(id)

  expect(nas.files.exists('/docs/Two')).toBe(true)
})

describe('a delete', () => {
  test('is undone from the recycle bin', async () => {
    const { nas, files, serverId } = await startFileManager({
      '/home/box/a': 'A',
      '/home/old/b': 'B',
    })

    await files.undo((await files.delete(serverId, ['/home/box', '/home/old/b'])).id)

    expect([textsIn(nas, '/home/box'), textsIn(nas, '/home/old')]).toEqual([{ a: 'A' }, { b: 'B' }])
  })

  test('cannot be undone without a recycle bin', async () => {
    const { files, serverId } = await startFileManager(TWO)

    const { id } = await files.delete(serverId, BOTH)

    await expect(files.undo(id)).rejects.toThrow('can no longer be undone')
  })

  test('does not take an older file in a bin that is switched off for its own', async () => {
    const { core, files, serverId } = await startFileManager({
      ...TWO,
      '/docs/#recycle/a': 'older',
    })

    await files.delete(serverId, ['/docs/a'])

    expect(core.history.store.getState().entries[0].undo).toBe('none')
  })

  test('does not take an empty folder in a bin that is switched off for its own', async () => {
    const { nas, core, files, serverId } = await startFileManager({
      '/docs/box/a': 'A',
      '/docs/#recycle/box/restored': '',
    })
    nas.files.remove('/docs/#recycle/box/restored')

    await files.delete(serverId, ['/docs/box'])

    expect(core.history.store.getState().entries[0].undo).toBe('none')
  })

  test('of a folder cannot be undone once it has mixed with earlier deletes', async () => {
    const { core, files, serverId } = await startFileManager({
      '/home/box/a': 'A',
      '/home/#recycle/box/b': 'B',
    })

    await files.delete(serverId, ['/home/box'])

    expect(core.history.store.getState().entries[0].undo).toBe('none')
  })
})
