import { withListing } from '@/lib/preview/gallery'
import type { FileEntry } from '@/types/files'

const photos = (names: string) => [...names].map((path) => ({ path }) as FileEntry)

const SHOWING_B = { photos: photos('abc'), index: 1, shifts: 0, isListed: true }

test.each([
  ['a further page', 'abcd', { index: 1, shifts: 0 }],
  ['a new photo before it', 'xabc', { index: 2, shifts: 1 }],
  ['a photo before it gone', 'bc', { index: 0, shifts: 1 }],
])('the same photo shows after a listing with %s', (_case, listed, expected) => {
  const listing = { photos: photos(listed), isComplete: true }

  expect(withListing(SHOWING_B, listing)).toMatchObject({ photos: listing.photos, ...expected })
})

test.each([
  ['the next one', 'xac', 'c'],
  ['the last one, if none follows', 'xa', 'a'],
])('a deleted photo gives way to %s', (_case, listed, shown) => {
  const gallery = withListing(SHOWING_B, { photos: photos(listed), isComplete: true })

  expect(gallery.photos[gallery.index].path).toBe(shown)
})

test('a photo stays while later pages may still hold it', () => {
  expect(withListing(SHOWING_B, { photos: photos('a'), isComplete: false })).toBe(SHOWING_B)
})

test('a search result stays although an old listing lacks it', () => {
  const alone = { photos: photos('b'), index: 0, shifts: 0, isListed: false }

  expect(withListing(alone, { photos: photos('ac'), isComplete: true })).toBe(alone)
})
