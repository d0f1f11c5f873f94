import { readFolder } from '@/lib/transfers/trees/readFolder'
import type { FileEntry } from '@/types/files'

import type { FakeNas } from '../../../dev/fakeNas'
import { startNas } from '../../support/nas'
import { startCoreWith } from '../../support/startCore'

const NAMES = [...'abcdefghij']

/** Reads a folder of ten files three at a time, and resolves to the names that were visited. */
async function visitedNames(
  onVisit: (nas: FakeNas, entry: FileEntry) => unknown,
  firstName: string | null = null,
) {
  const nas = await startNas()
  nas.files.fill('/docs', NAMES.length, (index) => NAMES[index])
  const { client } = await startCoreWith(nas)
  const visited: string[] = []
  await readFolder({
    firstName,
    readPage: (cursor) => client.listPage('/docs', { cursor, size: 3 }),
    async visit(entries) {
      entries.forEach((entry) => onVisit(nas, entry))
      visited.push(...entries.map(({ name }) => name))
    },
    beforeFreshStart: async () => undefined,
  })
  return visited
}

test('each entry is visited once although the visits delete them', async () => {
  expect(await visitedNames((nas, { path }) => nas.files.remove(path))).toEqual(NAMES)
})

test('each entry is visited once although files are added before it', async () => {
  expect(await visitedNames((nas, { name }) => nas.files.write(`/docs/0${name}`))).toEqual(NAMES)
})

test('no entry is missed when someone deletes the one that marks the place', async () => {
  const visited = await visitedNames((nas) => nas.files.remove('/docs/c'))

  expect(new Set(visited)).toEqual(new Set('abdefghij'))
})

test('it goes on from the given name', async () => {
  expect(await visitedNames(() => undefined, 'h')).toEqual([...'hij'])
})

test('it starts from the beginning if that name has gone', async () => {
  expect(await visitedNames(() => undefined, 'gone')).toEqual(NAMES)
})
