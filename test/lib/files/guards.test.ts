import { range } from 'es-toolkit'

import { assertItems } from '@/lib/files/guards'

import { connectOwner } from '../../support/connectOwner'
import { runJob } from '../../support/jobs'

const VITAL_OR_UNSOUND = [
  '',
  '/',
  '/photo',
  '/photo/',
  '/photo/.',
  '/photo/a/..',
  '/photo//a',
  '/photo\0/a',
  'photo/a',
  '/homes/family',
  '/Homes/family',
  '/home/#recycle',
]

async function expectRefusalWithoutRequest(call) {
  const { nas, client } = await connectOwner()
  const requestsBefore = nas.requests.length

  await expect(call(client)).rejects.toMatchObject({ kind: 'invalidInput' })
  expect(nas.requests).toHaveLength(requestsBefore)
}

describe('the client refuses, without a request,', () => {
  test.each(VITAL_OR_UNSOUND)('to delete %j', (path) =>
    expectRefusalWithoutRequest((client) => client.startJob('delete', ['/docs/a', path])),
  )

  test.each(VITAL_OR_UNSOUND)('to move %j', (path) =>
    expectRefusalWithoutRequest((client) =>
      client.startJob('move', [path], { destination: '/docs' }),
    ),
  )

  test.each(VITAL_OR_UNSOUND)('to rename %j', (path) =>
    expectRefusalWithoutRequest((client) => client.rename(path, 'b')),
  )

  test.each(['', '..', 'a/b', 'a\ud83d', 'a'.repeat(256)])('to make a folder named %j', (name) =>
    expectRefusalWithoutRequest((client) => client.createFolder('/docs', name)),
  )

  test.each([
    ['to delete an empty list', 'delete', [], {}],
    ['to copy to nowhere', 'copy', ['/docs/a'], {}],
    ['to copy into the list of shared folders', 'copy', ['/docs/a'], { destination: '/' }],
    ['to move a folder into itself', 'move', ['/docs/a'], { destination: '/docs/a' }],
    ['to copy a folder into its descendant', 'copy', ['/docs/a'], { destination: '/DOCS/a/b/c' }],
    [
      'to replace an item with itself',
      'move',
      ['/docs/a'],
      { destination: '/docs', overwrite: true },
    ],
    [
      'to replace a folder with its child',
      'move',
      ['/docs/a/a'],
      { destination: '/docs', overwrite: true },
    ],
    ['to zip two items of one name', 'compress', ['/docs/a', '/photo/a'], {}],
    ['to put a zip among the shared folders', 'compress', ['/docs'], {}],
    ['to extract two archives in one job', 'extract', ['/docs/a.zip', '/docs/b.zip'], {}],
  ])('%s', (_, kind, paths, options) =>
    expectRefusalWithoutRequest((client) => client.startJob(kind, paths, options)),
  )
})

test('a folder can be moved into a neighbour whose name starts with its own', async () => {
  const { nas, client } = await connectOwner()
  nas.files.makeFolder('/docs/b')
  nas.files.makeFolder('/docs/bc')

  await runJob(client, 'move', ['/docs/b'], { destination: '/docs/bc' })

  expect(nas.files.names('/docs/bc')).toEqual(['b'])
})

describe('the limits:', () => {
  const items = (count) => range(count).map((index) => `/docs/${index}`)
  const pathOf = (bytes) => '/docs/'.padEnd(bytes - 1, 'abc/') + 'z'

  test('50,000 items are accepted', () => {
    expect(() => assertItems(items(50_000))).not.toThrow()
  })

  test('50,001 items are refused', () => {
    expect(() => assertItems(items(50_001))).toThrow('at most 50,000 items')
  })

  test('a path of 4,095 bytes is accepted', () => {
    expect(() => assertItems([pathOf(4095)])).not.toThrow()
  })

  test('a path of 4,096 bytes is refused', () => {
    expect(() => assertItems([pathOf(4096)])).toThrow('longer than 4,095 bytes')
  })
})
