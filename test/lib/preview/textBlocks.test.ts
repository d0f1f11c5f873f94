import fc from 'fast-check'

import { HALF_CHARACTER } from '@/lib/files/paths'
import { MAX_TEXT_BYTES } from '@/lib/preview/previewLimits'
import { splitIntoBlocks } from '@/lib/preview/textBlocks'

describe('the blocks of a text', () => {
  test('give its lines back, blank ones included', () => {
    const lines = fc.array(fc.string({ maxLength: 120 }), {
      minLength: 1,
      maxLength: 300,
      size: 'max',
    })
    const keepsLines = (each: string[]) =>
      splitIntoBlocks(`${each.join('\n')}\n`).join('\n') === each.join('\n')

    fc.assert(fc.property(lines, keepsLines), { seed: 1 })
  })

  test.each(['a\r\nb\r\n', 'a\rb\r', '\ufeffa\nb\n'])(
    'are the same for %j as for plain lines',
    (text) => {
      expect(splitIntoBlocks(text)).toEqual(['a\nb'])
    },
  )

  test('stay short for one line of 1 MiB', () => {
    const lengths = splitIntoBlocks('x'.repeat(MAX_TEXT_BYTES)).map((block) => block.length)

    expect(Math.max(...lengths)).toBe(2000)
  })

  test('lose nothing of a long line', () => {
    const line = 'words and 😀, '.repeat(1000)

    expect(splitIntoBlocks(line).join('')).toBe(line)
  })

  test('end after a word where a long line has words', () => {
    expect(splitIntoBlocks('seven! '.repeat(1000))[0]).toMatch(/seven! $/)
  })

  test('never end inside an emoji', () => {
    const blocks = splitIntoBlocks(`x${'😀'.repeat(3000)}`)

    expect(blocks.filter((block) => HALF_CHARACTER.test(block))).toEqual([])
  })

  test('have 50 lines each for 1 MiB of line breaks', () => {
    expect(splitIntoBlocks('\n'.repeat(MAX_TEXT_BYTES))).toHaveLength(
      Math.ceil(MAX_TEXT_BYTES / 50),
    )
  })
})
