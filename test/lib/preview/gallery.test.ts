import { withListing } from '@/lib/preview/gallery'
import type { FileEntry } from '@/types/files'

const photos = (names: string) => [...names].map((path) => ({ path }) as FileEntry)

test.each([
  ['a further page', 'abcd', { photos: photos('abcd'), index: 1, shifts: 0 }],
  ['a new photo before it', 'xabc', { photos: photos('xabc'), index: 2, shifts: 1 }],
  ['a photo before it gone', 'bc', { photos: photos('bc'), index: 0, shifts: 1 }],
  ['that very photo gone', 'ac', { photos: photos('abc'), index: 1, shifts: 0 }],
])('the same photo shows after a listing with %s', (_case, listed, expected) => {
  const gallery = { photos: photos('abc'), index: 1, shifts: 0 }

  expect(withListing(gallery, photos(listed))).toEqual(expected)
})
