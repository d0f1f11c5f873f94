import { createHitReader } from '@/lib/search/hitReader'

test('an unreadable hit is counted once, and the next page starts after it', async () => {
  const page = { total: 3, isFinished: true }
  const pagesByOffset = {
    0: { ...page, entries: [{ path: '/docs/a' }], unreadableCount: 1 },
    2: { ...page, entries: [{ path: '/docs/c' }], unreadableCount: 0 },
  }
  const readSearch = async (_id, { offset }) => pagesByOffset[offset]
  const reader = createHitReader({ readSearch, stopSearch: jest.fn() }, 'search')

  const hits = [...(await reader.read(2)), ...(await reader.read(2))]

  expect([hits.length, reader.unreadableCount(), reader.hasUnread()]).toEqual([2, 1, false])
})
