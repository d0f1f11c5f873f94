import { assertValidPath, isWithin, pathWithAncestors } from '@/lib/files/paths'

test('a trail leads from the root to the folder', () => {
  expect(pathWithAncestors('/photo/2026/May')).toEqual([
    '/',
    '/photo',
    '/photo/2026',
    '/photo/2026/May',
  ])
})

test.each([
  ['/a/b', true],
  ['/a/b/c', true],
  ['/a/bc', false],
  ['/a', false],
])('whether %s is within /a/b is %s', (path, expected) => {
  expect(isWithin(path, '/a/b')).toBe(expected)
})

test.each(['', 'photo', '/photo/', '/photo//a', '/photo/./a', '/photo/a/..', '/photo/a\0b'])(
  'the path %j is refused',
  (path) => {
    expect(() => assertValidPath(path)).toThrow('not a valid path')
  },
)

test('a path of 4,095 bytes passes', () => {
  expect(() => assertValidPath('/'.padEnd(4095, 'a'))).not.toThrow()
})

test('a path of 4,096 bytes is refused', () => {
  expect(() => assertValidPath('/'.padEnd(4096, 'a'))).toThrow('4,095 bytes')
})
