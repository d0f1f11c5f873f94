import { describeFinishedJob } from '@/lib/files/jobs/describeJob'

import { answer, cancel, startFileManager } from './fileManager'
import { textsIn } from '../../support/nasFiles'

const THREE = { '/docs/a': 'A', '/docs/b': 'B', '/docs/c': 'C' }
const ALL = Object.keys(THREE)
const ONE_CLASH = { ...THREE, '/video/b': 'older' }

describe('a cut of three items with one clash that is skipped', () => {
  test('is told as it happened', async () => {
    const { move } = await startFileManager(ONE_CLASH)

    expect(describeFinishedJob(await move(ALL, '/video', answer('skip')))).toBe(
      '2 moved to “video”, 1 skipped',
    )
  })

  test('keeps both versions', async () => {
    const { nas, move } = await startFileManager(ONE_CLASH)

    await move(ALL, '/video', answer('skip'))

    expect([textsIn(nas, '/docs'), textsIn(nas, '/video')]).toEqual([
      { b: 'B' },
      { a: 'A', b: 'older', c: 'C' },
    ])
  })

  test('leaves the unmoved item on the clipboard', async () => {
    const { files, move } = await startFileManager(ONE_CLASH)

    await move(ALL, '/video', answer('skip'))

    expect(files.clipboard.store.getState().content.paths).toEqual(['/docs/b'])
  })
})

test('a finished move names its destination', async () => {
  const { move } = await startFileManager(THREE)

  expect(describeFinishedJob(await move(ALL, '/video'))).toBe('Moved 3 items to “video”')
})

test('a cut that is all moved empties the clipboard', async () => {
  const { files, move } = await startFileManager(THREE)

  await move(ALL, '/video')

  expect(files.clipboard.store.getState().content).toBeNull()
})

test('a cut item that no longer exists leaves the clipboard', async () => {
  const { files, move } = await startFileManager(THREE)

  await move(['/docs/gone'], '/video')

  expect(files.clipboard.store.getState().content).toBeNull()
})

test('a copy can be pasted a second time', async () => {
  const { nas, files, at, copy } = await startFileManager(THREE)
  await copy(['/docs/a'], '/video')

  await files.paste(at('/photo'), cancel)

  expect(textsIn(nas, '/photo')).toEqual({ a: 'A' })
})

test('cancelling at a clash moves nothing at all', async () => {
  const { nas, move } = await startFileManager(ONE_CLASH)

  await move(ALL, '/video', cancel)

  expect(nas.callsTo('CopyMove', 'start')).toEqual([])
})

test('each clash gets its own answer', async () => {
  const { nas, copy } = await startFileManager({ ...ONE_CLASH, '/video/a': 'older' })

  await copy(ALL, '/video', async ({ existing }) => ({
    choice: existing.name === 'a' ? 'replace' : 'skip',
  }))

  expect(textsIn(nas, '/video')).toEqual({ a: 'A', b: 'older', c: 'C' })
})

test('an answer for all is asked for once', async () => {
  const { copy } = await startFileManager({ ...ONE_CLASH, '/video/a': 'older' })
  const ask = jest.fn(answer('skip'))

  await copy(ALL, '/video', ask)

  expect(ask).toHaveBeenCalledTimes(1)
})

describe.each([
  ['move', 'moved'],
  ['copy', 'copied'],
])('a clash that appears after the check of a %s', (action, done) => {
  async function pasteOntoLateClash() {
    const manager = await startFileManager(ONE_CLASH)
    const outcome = await manager[action](ALL, '/video', async () => {
      manager.nas.files.write('/video/c', 'arrived late')
      return { choice: 'replace', appliesToAll: true }
    })
    return { ...manager, outcome }
  }

  test('is not replaced, whatever was chosen for the others', async () => {
    const { nas } = await pasteOntoLateClash()

    expect(textsIn(nas, '/video')).toEqual({ a: 'A', b: 'B', c: 'arrived late' })
  })

  test('is told as a skip', async () => {
    const { outcome } = await pasteOntoLateClash()

    expect(describeFinishedJob(outcome)).toBe(`2 ${done} to “video”, 1 skipped`)
  })
})

test('Replace keeps a file that changed while the question was open', async () => {
  const { nas, move } = await startFileManager(ONE_CLASH)

  await move(ALL, '/video', async () => {
    nas.files.write('/video/b', 'edited meanwhile')
    return { choice: 'replace' }
  })

  expect(textsIn(nas, '/video')).toEqual({ a: 'A', b: 'edited meanwhile', c: 'C' })
})

test('two names that only look the same can both be kept', async () => {
  const { nas, copy } = await startFileManager({ '/docs/\u00e9': 'one', '/video/e\u0301': 'two' })

  await copy(['/docs/\u00e9'], '/video', answer('keepBoth'))

  expect(textsIn(nas, '/video')).toEqual({ '\u00e9 (2)': 'one', 'e\u0301': 'two' })
})

test('a name that only looks the same can be skipped', async () => {
  const { copy } = await startFileManager({ '/docs/\u00e9': 'one', '/video/e\u0301': 'two' })

  expect(describeFinishedJob(await copy(['/docs/\u00e9'], '/video', answer('skip')))).toBe(
    'Copying “\u00e9” to “video”: skipped',
  )
})

test('a cut into its own folder does nothing', async () => {
  const { move } = await startFileManager(THREE)

  expect(await move(ALL, '/docs')).toBeNull()
})

test('a copy into its own folder gets a numbered name, without a question', async () => {
  const { nas, copy } = await startFileManager({ '/docs/a': 'A' })

  await copy(['/docs/a'], '/docs')

  expect(textsIn(nas, '/docs')).toEqual({ a: 'A', 'a (2)': 'A' })
})

test.each(['/docs/box', '/docs/box/inner'])('a folder cannot be pasted into %s', async (folder) => {
  const { move } = await startFileManager({ '/docs/box/inner/a': 'A' })

  await expect(move(['/docs/box'], folder)).rejects.toThrow('cannot be put into itself')
})

test('an item does not replace the folder that contains it', async () => {
  const { nas, move } = await startFileManager({ '/docs/box/box/box/a': 'A' })

  await move(['/docs/box/box'], '/docs', answer('replace'))

  expect(textsIn(nas, '/docs')).toEqual({ 'box/box/box/a': 'A' })
})

test('of two items with one name, the second stays where it is', async () => {
  const { nas, move } = await startFileManager({
    '/docs/x/a': 'one',
    '/docs/y/a': 'two',
    '/docs/z/a': 'old',
  })

  await move(['/docs/x/a', '/docs/y/a'], '/docs/z', answer('replace'))

  expect(textsIn(nas, '/docs')).toEqual({ 'y/a': 'two', 'z/a': 'one' })
})

test('an item that is selected along with its folder stays inside it', async () => {
  const { nas, move } = await startFileManager({ '/docs/box/a': 'A' })

  await move(['/docs/box/a', '/docs/box'], '/video')

  expect(textsIn(nas, '/video')).toEqual({ 'box/a': 'A' })
})

test('a double tap on Paste starts one job', async () => {
  const { nas, files, at, copy } = await startFileManager(THREE)

  await Promise.all([copy(ALL, '/video'), files.paste(at('/video'), cancel)])

  expect(nas.callsTo('CopyMove', 'start')).toHaveLength(1)
})

test.each([
  [500, [500]],
  [501, [500, 1]],
])('%i items are sent as %j', async (count, sizes) => {
  const { nas, move, fill } = await startFileManager()

  await move(fill('/docs', count), '/video')

  expect(nas.callsTo('CopyMove', 'start').map(({ params }) => params.path.length)).toEqual(sizes)
})

test('a move of 1,000 items is under way within ten requests', async () => {
  const { nas, move, fill } = await startFileManager()

  await move(fill('/docs', 1000), '/video')

  expect(nas.requests.findIndex(({ method }) => method === 'status')).toBeLessThanOrEqual(10)
})
