import type { Cue } from '@/types/subtitles'

export const SUBTITLE_FORMATS = ['srt', 'vtt', 'ass'] as const

export type SubtitleFormat = (typeof SUBTITLE_FORMATS)[number]

const ASS_HEADER = `[Script Info]
ScriptType: v4.00+

[Events]
Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text`

const vttTime = (second: number) => new Date(second * 1000).toISOString().slice(11, 23)
const srtTime = (second: number) => vttTime(second).replace('.', ',')
const assTime = (second: number) => vttTime(second).slice(1, -1)

export function writeSubtitles(cues: Cue[], format: SubtitleFormat): string {
  if (format === 'srt') return cues.map(srtCue).join('\n\n')
  if (format === 'vtt') return ['WEBVTT', ...cues.map(vttCue)].join('\n\n')
  return [ASS_HEADER, ...cues.map(assCue)].join('\n')
}

function srtCue({ start, end, text }: Cue, index: number): string {
  return `${index + 1}\n${srtTime(start)} --> ${srtTime(end)}\n${text}`
}

function vttCue({ start, end, text }: Cue): string {
  return `${vttTime(start)} --> ${vttTime(end)}\n${text}`
}

function assCue({ start, end, text }: Cue): string {
  const line = text.replaceAll('\n', '\\N')
  return `Dialogue: 0,${assTime(start)},${assTime(end)},Default,,0,0,0,,${line}`
}
