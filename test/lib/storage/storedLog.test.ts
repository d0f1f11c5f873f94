import * as v from 'valibot'

import { createStoredLog } from '@/lib/storage/storedLog'

import { createMemoryStore } from '../../support/memoryStore'

test('a log is read although every other read fails', async () => {
  const store = createMemoryStore()
  let readCount = 0
  const getItem = (key: string) =>
    (readCount += 1) % 2 === 1 ? Promise.reject(new Error('Not available')) : store.getItem(key)
  const log = createStoredLog({ ...store, getItem }, 'log', { version: 1, schema: v.number() })
  for (const entry of [1, 2, 3, 4]) await log.add(entry)

  expect(await log.read()).toEqual([1, 2, 3, 4])
})
