import { readMedia } from './sampleMedia'
import { type SubtitleFormat, writeSubtitles } from './writeSubtitles'
import type { FileTree } from '../nas/files/fileTree'

const SECONDS_PER_LINE = 5

interface Episode {
  title: string
  container: 'mp4' | 'mkv'
  format: SubtitleFormat
  linesByLanguage: Record<string, string[]>
}

const EPISODES: Episode[] = [
  {
    title: 'Morning',
    container: 'mp4',
    format: 'srt',
    linesByLanguage: {
      en: [
        'The lake is still at this hour.',
        'The wind comes later,\nonce the slopes are warm.',
        'We take the boat across.',
        'It is an hour to the far shore.',
      ],
      de: [
        'Um diese Zeit ist der See still.',
        'Der Wind kommt später,\nwenn die Hänge warm sind.',
        'Wir setzen mit dem Boot über.',
        'Bis zum anderen Ufer ist es eine Stunde.',
      ],
    },
  },
  {
    title: 'Evening',
    container: 'mp4',
    format: 'vtt',
    linesByLanguage: {
      en: [
        'The sun is low.',
        'The water turns to copper.',
        'Time to turn back.',
        'The wind drops.',
      ],
      de: [
        'Die Sonne steht tief.',
        'Das Wasser glänzt wie Kupfer.',
        'Zeit umzukehren.',
        'Der Wind lässt nach.',
      ],
    },
  },
  {
    title: 'Night',
    container: 'mkv',
    format: 'ass',
    linesByLanguage: {
      en: ['The moon is up.', 'We steer by the peaks.', 'There is the jetty.', 'Home at last.'],
      de: [
        'Der Mond ist aufgegangen.',
        'Wir steuern nach den Gipfeln.',
        'Da drüben ist der Steg.',
        'Endlich zu Hause.',
      ],
    },
  },
]

export function addSeries(files: FileTree): void {
  EPISODES.forEach(({ title, container, format, linesByLanguage }, index) => {
    const number = index + 1
    const stem = `/video/The Crossing/The Crossing S01E0${number} ${title}`
    files.write(`${stem}.${container}`, readMedia(`series/episode-${number}.${container}`))
    for (const [language, lines] of Object.entries(linesByLanguage)) {
      const cues = lines.map((text, line) => {
        const start = line * SECONDS_PER_LINE + 1
        return { start, end: start + SECONDS_PER_LINE - 1, text }
      })
      files.write(`${stem}.${language}.${format}`, writeSubtitles(cues, format))
    }
  })
}
