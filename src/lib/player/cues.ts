import { parse as parseAss } from 'ass-compiler'
import { chunk, partition, unescape, uniq } from 'es-toolkit'
import SrtParser from 'srt-parser-2'
import { WebVTTParser } from 'webvtt-parser'

import type { Cue } from '@/types/subtitles'

// A step of this many cues is too short to hold up a tap on the controls.
const CUES_PER_STEP = 100
// Anything longer is a drawing or no subtitle at all, and could make one step take seconds.
const MAX_CUE_LENGTH = 2000

interface Format {
  /** Cuts a file into one piece for each cue, and the header that any run of pieces needs. */
  split: (text: string) => { header: string; pieces: string[] }
  parse: (text: string) => Cue[]
}

const SRT: Format = {
  split: (text) => ({ header: '', pieces: text.split(/\n(?=[ \t]*\d+[ \t]*\n\d+:)/) }),
  parse: (text) =>
    new SrtParser().fromSrt(text).map((cue) => ({
      start: cue.startSeconds,
      end: cue.endSeconds,
      // The parser leaves a DVD's coordinates, which follow the times, in the text.
      text: withoutMarkup(cue.text.replace(/^X1:.*/, '')),
    })),
}

const VTT: Format = {
  split: (text) => ({ header: 'WEBVTT', pieces: text.split(/\n[ \t]*\n/) }),
  parse: (text) =>
    // In this mode the parser builds no tree of each cue's tags, which nothing here would read.
    new WebVTTParser().parse(text, 'metadata').cues.map((cue) => ({
      start: cue.startTime,
      end: cue.endTime,
      text: withoutMarkup(cue.text),
    })),
}

const ASS: Format = {
  split(text) {
    const lines = text.split('\n').filter((line) => /^\s*(\[|Format:|Dialogue:)/i.test(line))
    const [pieces, headings] = partition(lines, (line) => /^\s*Dialogue:/i.test(line))
    return { header: headings.join('\n').slice(0, MAX_CUE_LENGTH), pieces }
  },
  parse: (text) =>
    parseAss(text).events.dialogue.map((cue) => ({
      start: cue.Start,
      end: cue.End,
      text: cue.Text.combined
        .replace(/\\N/g, '\n')
        .replace(/\\[nh]/g, ' ')
        .trim(),
    })),
}

const FORMATS: Record<string, Format> = { srt: SRT, vtt: VTT, ass: ASS, ssa: ASS }

/** Reads a subtitle file in short steps, and awaits `pause` before each. Rubbish gives no cues. */
export async function parseCues(
  text: string,
  extension: string,
  pause: () => Promise<void>,
): Promise<Cue[]> {
  const { split, parse } = FORMATS[extension]
  const { header, pieces } = split(text.replace(/\r\n?/g, '\n'))
  const readable = pieces.filter((piece) => piece.length <= MAX_CUE_LENGTH)
  const cues: Cue[] = []
  for (const step of chunk(readable, CUES_PER_STEP)) {
    await pause()
    cues.push(...parse([header, ...step].join('\n\n')))
  }
  return cues.filter((cue) => cue.text !== '' && cue.end > cue.start)
}

/** All that shows at that second. Cues can overlap, and ASS repeats a line to draw its effects. */
export function textAt(cues: Cue[], second: number): string {
  const showing = cues.filter(({ start, end }) => start <= second && second < end)
  return uniq(showing.map(({ text }) => text)).join('\n')
}

function withoutMarkup(text: string): string {
  const withoutTags = text.replace(/<\/?[a-z][^<>]*>|<[\d:.]+>|\{\\[^{}]*\}/gi, '')
  return unescape(withoutTags.replace(/&nbsp;/g, ' ').replace(/&(lrm|rlm);/g, '')).trim()
}
