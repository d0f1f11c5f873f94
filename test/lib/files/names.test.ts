import { freeName } from '@/lib/files/freeName'
import { parseTypedName } from '@/lib/files/names'

const LONGEST_NAMES = [
  ['ASCII', 'a'.repeat(255)],
  ['Chinese', '文'.repeat(85)],
  ['emoji', `${'😀'.repeat(63)}abc`],
]

describe('a typed name', () => {
  test.each(LONGEST_NAMES)('may take 255 bytes of %s', (_, name) => {
    expect(parseTypedName(name)).toBe(name)
  })

  test.each(LONGEST_NAMES)('may not take 256 bytes of %s', (_, name) => {
    expect(() => parseTypedName(`${name}x`)).toThrow('it takes 256 bytes, and the limit is 255')
  })

  test.each([
    ['', 'Enter a name'],
    ['   ', 'Enter a name'],
    ['.', 'cannot be “.”'],
    ['..', 'cannot be “..”'],
    ['a/b', 'cannot contain “/”'],
    ['a\0b', 'control character'],
    ['a\nb', 'line break'],
    ['a\ud83d', 'half an emoji'],
  ])('%j is refused with its reason', (name, reason) => {
    expect(() => parseTypedName(name)).toThrow(reason)
  })

  test('loses the spaces and the line ending around it', () => {
    expect(parseTypedName(' Tax 2031 \r\n')).toBe('Tax 2031')
  })

  test('has its accents composed', () => {
    expect(parseTypedName('e\u0301')).toBe('\u00e9')
  })
})

describe('a free name', () => {
  test.each([
    ['a.zip', [], 'a.zip'],
    ['a.zip', ['a.zip'], 'a (2).zip'],
    ['a.zip', ['a.zip', 'a (2).zip'], 'a (3).zip'],
    ['a.b.tar.gz', ['a.b.tar.gz'], 'a.b (2).tar.gz'],
    ['.profile', ['.profile'], '.profile (2)'],
    ['Notes', ['Notes'], 'Notes (2)'],
  ])('for %s beside %j is %s', (name, taken, expected) => {
    expect(freeName(name, (candidate) => taken.includes(candidate))).toBe(expected)
  })

  test('for a folder is numbered at its end', () => {
    expect(freeName('v1.2', (name) => name === 'v1.2', { isDir: true })).toBe('v1.2 (2)')
  })

  test.each([
    ['a', 251, 247],
    ['文', 83, 82],
    ['😀', 62, 61],
  ])(
    'made of %s gives up whole characters to stay within 255 bytes',
    (character, before, after) => {
      const taken = `${character.repeat(before)}.zip`

      expect(freeName(taken, (name) => name === taken)).toBe(`${character.repeat(after)} (2).zip`)
    },
  )
})
