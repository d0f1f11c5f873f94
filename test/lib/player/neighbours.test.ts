import { findNextEpisode } from '@/lib/player/nextEpisode'
import { findSubtitleFiles } from '@/lib/player/subtitleFiles'

import { fileEntry } from '../../support/fileEntries'

const entry = (name: string) => fileEntry(`/video/${name}`)

function subtitlesOf(video: string, names: string[]) {
  return findSubtitleFiles(entry(video), names.map(entry), 'de-AT').map((file) => file.entry.name)
}

describe('the subtitles of a video', () => {
  test.each(['Film.srt', 'Film.de.vtt', 'FILM.en.forced.ASS', 'Film.ssa'])('include %s', (name) => {
    expect(subtitlesOf('Film.mkv', [name])).toEqual([name])
  })

  test.each(['Film 2.srt', 'Films.srt', '._Film.srt', 'Film.txt'])('leave out %s', (name) => {
    expect(subtitlesOf('Film.mkv', [name])).toEqual([])
  })

  test('leave out those of a video with a longer name', () => {
    expect(subtitlesOf('Film.mkv', ['Film.2.mkv', 'Film.2.de.srt'])).toEqual([])
  })

  test('may spell an accent the other way', () => {
    expect(subtitlesOf('Café.mkv', ['Café.srt'.normalize('NFD')])).toHaveLength(1)
  })

  test.each(['de', 'ger', 'deu', 'German', 'de-DE'])('know "%s" as the phone’s language', (tag) => {
    const [first] = subtitlesOf('Film.mkv', ['Film.srt', `Film.${tag}.srt`])

    expect(first).toBe(`Film.${tag}.srt`)
  })

  test('put a file of no language before a foreign one', () => {
    expect(subtitlesOf('Film.mkv', ['Film.en.srt', 'Film.srt'])[0]).toBe('Film.srt')
  })

  test('put forced subtitles after full ones', () => {
    expect(subtitlesOf('Film.mkv', ['Film.de.forced.srt', 'Film.de.srt'])[0]).toBe('Film.de.srt')
  })
})

test.each([
  ['Show S01E01.mkv', ['Show S01E03.mkv', 'Show S01E02.mkv'], 'Show S01E02.mkv'],
  ['Show S01E12.mkv', ['Show S01E02.mkv', 'Show S02E01.mkv'], 'Show S02E01.mkv'],
  ['The Show - S01E01.mkv', ['the.show.s01e02.1080p.mp4'], 'the.show.s01e02.1080p.mp4'],
  ['Show 1x09.avi', ['Show 1x10.avi'], 'Show 1x10.avi'],
  ['Part 2.mp4', ['Part 10.mp4', 'Part 9.mp4'], 'Part 9.mp4'],
  ['01 Arrival.mp4', ['02 Fog.mp4'], '02 Fog.mp4'],
  ['Show S01E01 720p.mkv', ['Show S01E01 1080p.mkv'], undefined],
  ['Show S01E01.mkv', ['Other S01E02.mkv'], undefined],
  [
    'Show S01E01.mkv',
    ['Show S01E02.srt', '._Show S01E02.mkv', 'Show S01E02-sample.mkv'],
    undefined,
  ],
  ['Harbour (1979).mkv', ['Island (2001).mkv'], undefined],
  ['Harbour.mkv', ['Island.mkv'], undefined],
])('after %s, among %j, the next episode is %s', (name, others, next) => {
  expect(findNextEpisode(entry(name), [name, ...others].map(entry))?.name).toBe(next)
})
