import fc from 'fast-check'

import { matcherFor, toPattern, wordsOf } from '@/lib/search/searchText'

import { nameMatcher } from '../../../dev/nas/files/listing'

const isFound = (text, name) => nameMatcher(toPattern(text))(name) && matcherFor(text)(name)

test.each([
  ['  TAX   2024\r\n', 'Tax return 2024.pdf'],
  ['a,b', 'a,b.txt'],
  ['[1080p]', 'Film [1080p].mkv'],
  ['50%#&?', '50%#&?.txt'],
  ['b\\s', 'b\\s'],
  ['it’s', "It's summer.jpg"],
  ['*.pdf', 'Lease.pdf'],
  ['caf\u00e9', 'cafe\u0301.txt'],
  ['cafe\u0301', 'caf\u00e9.txt'],
  ['사진 📷', '가족 사진 📷'],
])('%j finds %j', (text, name) => {
  expect(isFound(text, name)).toBe(true)
})

test.each([
  ['tax 2024', 'Tax return 2023.pdf'],
  ['a,b', 'a-b.txt'],
  ['[12]', '1.txt'],
  ['why?', 'whys.txt'],
])('%j does not find %j', (text, name) => {
  expect(isFound(text, name)).toBe(false)
})

test('any name is found by typing it', () => {
  const names = fc.string().filter((name) => !name.includes('/') && wordsOf(name).length > 0)

  fc.assert(
    fc.property(names, (name) => isFound(name, `${name}.txt`)),
    { seed: 1, numRuns: 500 },
  )
})

test('text as long as the longest name is accepted', () => {
  expect(() => toPattern('a'.repeat(255))).not.toThrow()
})

test.each([
  ['blank text', ' * ', 'Type part of a name.'],
  ['text longer than any name', 'a'.repeat(256), 'No name is longer than 255 bytes.'],
])('%s is refused', (_, text, reason) => {
  expect(() => toPattern(text)).toThrow(reason)
})
