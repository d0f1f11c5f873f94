import { range } from 'es-toolkit'

import { parseCues, textAt } from '@/lib/player/cues'

import { SUBTITLE_FORMATS, writeSubtitles } from '../../../dev/demo/writeSubtitles'

const parse = (text: string, format: string) => parseCues(text, format, async () => {})

const CUES = [
  { start: 1.5, end: 3, text: 'Hello, world' },
  { start: 3661, end: 3662.25, text: 'Two\nlines' },
]

describe.each(SUBTITLE_FORMATS)('an %s file', (format) => {
  test('gives its cues', async () => {
    expect(await parse(writeSubtitles(CUES, format), format)).toEqual(CUES)
  })

  test('gives the same cues with CRLF and blank lines around it', async () => {
    const text = `\n\n${writeSubtitles(CUES, format)}\n\n`.replaceAll('\n', '\r\n')

    expect(await parse(text, format)).toEqual(CUES)
  })

  test('loses no cue between two steps', async () => {
    const cues = range(350).map((start) => ({ start, end: start + 1, text: `${start}` }))

    expect(await parse(writeSubtitles(cues, format), format)).toEqual(cues)
  })

  test.each(['', '<html>Not found</html>', '\0\0\0'])('gives no cues for %j', async (text) => {
    expect(await parse(text, format)).toEqual([])
  })
})

test.each([
  ['srt', '{\\an8}<i>Look</i> <font color="red">up</font>', 'Look up'],
  ['srt', 'X1:40 X2:600 Y1:20 Y2:50\nHello', 'Hello'],
  ['srt', '1 < 2 and 3 > 2', '1 < 2 and 3 > 2'],
  ['vtt', '<v Keeper>Salt &amp;<00:00:01.000> pepper', 'Salt & pepper'],
  ['vtt', 'The &lt;b&gt; tag', 'The <b> tag'],
  ['ass', '{\\i1}Wait{\\i0},\\hplease', 'Wait, please'],
] as const)('in %s, %j reads %j', async (format, written, text) => {
  const file = writeSubtitles([{ start: 0, end: 2, text: written }], format)

  expect(await parse(file, format)).toMatchObject([{ text }])
})

test('an SRT file may have spaces around its numbers', async () => {
  const cues = range(99).map((start) => ({ start, end: start + 1, text: 'Hello' }))
  const file = writeSubtitles(cues, 'srt').replace(/^\d+$/gm, ' $& ')

  expect(await parse(file, 'srt')).toEqual(cues)
})

test('an ASS drawing is not shown as text', async () => {
  const file = writeSubtitles([{ start: 0, end: 2, text: '{\\p1}m 0 0 l 9 9{\\p0}' }], 'ass')

  expect(await parse(file, 'ass')).toEqual([])
})

test('an ASS comment is not shown', async () => {
  const file = writeSubtitles(CUES, 'ass').replace('Dialogue:', 'Comment:')

  expect(await parse(file, 'ass')).toEqual(CUES.slice(1))
})

test('a VTT time may lack its hours and be followed by settings', async () => {
  const file = 'WEBVTT\n\nNOTE unseen\n\n00:01.000 --> 00:02.000 line:0\nHello'

  expect(await parse(file, 'vtt')).toEqual([{ start: 1, end: 2, text: 'Hello' }])
})

test.each([
  [0, ''],
  [1, 'Sign'],
  [2, 'Sign\nSpeech'],
  [3, 'Sign'],
])('at second %d the overlapping cues show %j', (second, text) => {
  const cues = [
    { start: 1, end: 9, text: 'Sign' },
    { start: 1, end: 9, text: 'Sign' },
    { start: 2, end: 3, text: 'Speech' },
  ]

  expect(textAt(cues, second)).toBe(text)
})
