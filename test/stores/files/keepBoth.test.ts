import { abandon, answer, startFileManager } from './fileManager'
import { textsIn } from '../../support/nasFiles'

const CLASH = { '/docs/a.txt': 'new', '/video/a.txt': 'old' }
const BOTH_KEPT = { 'a.txt': 'old', 'a (2).txt': 'new' }

test.each([
  ['two files', CLASH, ['keepBoth', 'skip', 'replace']],
  [
    'two folders',
    { '/docs/a.txt/1': '', '/video/a.txt/2': '' },
    ['keepBoth', 'skip', 'replace', 'merge'],
  ],
  ['a file and a folder', { '/docs/a.txt': '', '/video/a.txt/2': '' }, ['keepBoth', 'skip']],
])('the choices for %s', async (_, texts, choices) => {
  const { copy } = await startFileManager(texts)
  const ask = jest.fn()

  await copy(['/docs/a.txt'], '/video', ask)

  expect(ask.mock.calls).toMatchObject([[{ choices }]])
})

describe('Keep both', () => {
  test.each(['copy', 'move'])('gives a %s a numbered name', async (action) => {
    const manager = await startFileManager(CLASH)

    await manager[action](['/docs/a.txt'], '/video', answer('keepBoth'))

    expect(textsIn(manager.nas, '/video')).toEqual(BOTH_KEPT)
  })

  test.each(['copy', 'move'])('numbers a video and its subtitles alike in a %s', async (action) => {
    const arriving = { '/docs/a.mkv': 'video', '/docs/a.de.srt': 'de', '/docs/a.en.srt': 'en' }
    const there = { '/video/a.mkv': '', '/video/a.de.srt': '', '/video/a (2).en.srt': '' }
    const manager = await startFileManager({ ...arriving, ...there })

    await manager[action](Object.keys(arriving), '/video', answer('keepBoth'))

    expect(textsIn(manager.nas, '/video')).toMatchObject({
      'a (3).mkv': 'video',
      'a (3).de.srt': 'de',
      'a (3).en.srt': 'en',
    })
  })

  test('restores an item beside the one that took its place', async () => {
    const { nas, files, serverId } = await startFileManager({
      '/home/#recycle/box/a.txt': 'new',
      '/home/box/a.txt': 'old',
    })

    await files.restore(serverId, ['/home/#recycle/box/a.txt'], answer('keepBoth'))

    expect(textsIn(nas, '/home/box')).toEqual(BOTH_KEPT)
  })

  test('leaves a numbered name to another arrival that has it', async () => {
    const { nas, copy } = await startFileManager({ ...CLASH, '/docs/a (2).txt': 'second' })

    await copy(['/docs/a.txt', '/docs/a (2).txt'], '/video', answer('keepBoth'))

    expect(textsIn(nas, '/video')).toMatchObject({ 'a (2).txt': 'second', 'a (3).txt': 'new' })
  })

  test('is finished after a restart, and leaves no temporary folder', async () => {
    const { nas, copy, restart } = await startFileManager(CLASH)
    const poll = nas.inject({ api: 'CopyMove', method: 'status' }, { kind: 'holdRequest' })
    abandon(copy(['/docs/a.txt'], '/video', answer('keepBoth')))
    await poll.reached

    expect(await restart()).toBe('Copied “a.txt” to “video”')
    expect(nas.files.names('/video')).toHaveLength(2)
  })

  test('leaves an item as it was if its move is refused', async () => {
    const { nas, move } = await startFileManager(CLASH)
    nas.inject({ api: 'CopyMove', method: 'start' }, { kind: 'error', code: 1002 })

    await move(['/docs/a.txt'], '/video', answer('keepBoth'))

    expect(textsIn(nas, '/docs')).toEqual({ 'a.txt': 'new' })
  })
})

test('300 items that are pasted into their own folder are copied by a few requests', async () => {
  const { nas, fill, copy } = await startFileManager()

  await copy(fill('/docs', 300), '/docs')

  expect(nas.files.names('/docs')).toHaveLength(600)
  expect(nas.callsTo('List', 'getinfo').length).toBeLessThan(10)
})

describe('Merge', () => {
  const FOLDERS = {
    '/docs/box/both': 'new',
    '/docs/box/deep/missing': 'M',
    '/video/box/both': 'old',
    '/video/box/deep/own': 'O',
  }

  test('adds only what is missing, at any depth', async () => {
    const { nas, copy } = await startFileManager(FOLDERS)

    await copy(['/docs/box'], '/video', answer('merge'))

    expect(textsIn(nas, '/video/box')).toMatchObject({ both: 'old' })
    expect(textsIn(nas, '/video/box/deep')).toEqual({ missing: 'M', own: 'O' })
  })

  test('leaves behind only what a move skipped', async () => {
    const { nas, move } = await startFileManager(FOLDERS)

    await move(['/docs/box'], '/video', answer('merge'))

    expect(nas.files.names('/docs/box')).toEqual(['both'])
  })

  test('for all is not applied to a file', async () => {
    const { copy } = await startFileManager({ ...FOLDERS, ...CLASH })
    const ask = jest.fn().mockImplementationOnce(answer('merge'))

    await copy(['/docs/box', '/docs/a.txt'], '/video', ask)

    expect(ask).toHaveBeenCalledTimes(2)
  })
})
