import { isInRecycleBin, originalPathOf } from '@/lib/files/recycleBin'

test.each([
  ['/docs/#recycle/a.txt', '/docs/a.txt'],
  ['/docs/#recycle/Taxes/a.txt', '/docs/Taxes/a.txt'],
  ['/homes/family/#recycle/a.txt', '/homes/family/a.txt'],
])('%s came from %s', (path, original) => {
  expect(originalPathOf(path)).toBe(original)
})

test.each(['/docs/#recycle', '/docs/#recycled/a.txt', '/docs/Backup/#recycle/a.txt'])(
  '%s is not an item in a recycle bin',
  (path) => {
    expect(isInRecycleBin(path)).toBe(false)
  },
)
