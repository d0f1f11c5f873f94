import * as v from 'valibot'

import { createStorageRegistry } from '@/lib/storage/storageRegistry'
import { readJson, writeJson } from '@/lib/storage/versionedJson'

import { createMemoryStore } from '../../support/memoryStore'

// Version 1 was one name, version 2 a list of names, and version 3 is a list of objects.
const FORMAT = {
  version: 3,
  schema: v.array(v.object({ name: v.string() })),
  migrations: {
    1: (name) => [v.parse(v.string(), name)],
    2: (names) => names.map((name) => ({ name })),
  },
}
const CURRENT = [{ name: 'Home' }]

const textOf = (version, data) => JSON.stringify({ version, data })

test('what is written is read back', () => {
  expect(readJson(FORMAT, writeJson(FORMAT, CURRENT))).toEqual(CURRENT)
})

test('the oldest version goes through every step in order', () => {
  expect(readJson(FORMAT, textOf(1, 'Home'))).toEqual(CURRENT)
})

test('a later version skips the steps before it', () => {
  expect(readJson(FORMAT, textOf(2, ['Home']))).toEqual(CURRENT)
})

async function loadDocument(text) {
  const storage = createMemoryStore()
  storage.items.set('names', text)
  const registry = createStorageRegistry(storage)
  const document = registry.register({ ...FORMAT, key: 'names', label: 'names', onLoad: jest.fn() })
  return { storage, document, unreadable: await registry.load() }
}

test('a migrated document is saved as the current version', async () => {
  const { storage, document } = await loadDocument(textOf(1, 'Home'))

  await document.save(CURRENT)

  expect(storage.items.get('names')).toBe(textOf(3, CURRENT))
})

describe.each([
  ['of a newer version', textOf(4, CURRENT)],
  ['of a version that no step starts from', textOf(0, CURRENT)],
  ['whose old data a step refuses', textOf(1, 42)],
  ['whose old data has the wrong shape after the last step', textOf(2, [42])],
  ['that is cut short', textOf(1, 'Home').slice(0, -3)],
])('a document %s', (_fault, text) => {
  test('is reported as unreadable', async () => {
    expect((await loadDocument(text)).unreadable).toEqual(['names'])
  })

  test('is not overwritten', async () => {
    const { storage, document } = await loadDocument(text)

    await Promise.allSettled([document.save([])])

    expect(storage.items.get('names')).toBe(text)
  })
})
