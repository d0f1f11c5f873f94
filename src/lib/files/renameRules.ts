import { escapeRegExp } from 'es-toolkit'

/** What was typed for each mode. Only the fields of the chosen one count. */
export interface RenameRule {
  mode: 'replace' | 'add' | 'number'
  find: string
  replacement: string
  before: string
  after: string
  name: string
  start: string
  includesSubtitles: boolean
}

export const EMPTY_RULE: RenameRule = {
  mode: 'replace',
  find: '',
  replacement: '',
  before: '',
  after: '',
  name: '',
  start: '1',
  includesSubtitles: true,
}

type ChangeStem = (stem: string, index: number) => string

// 'IMG_' and 'Low Tide S01E' are meant to run on into their number.
const RUNS_INTO_NUMBER = /([\s_.#-]|\bs\d+e|\dx)$/i

export function hasTypedText({ find, replacement, before, after, name }: RenameRule): boolean {
  return [find, replacement, before, after, name].some((text) => text !== '')
}

export function problemWithStart({ mode, start }: RenameRule): string | null {
  return mode === 'number' && !/^\d{1,9}$/.test(start.trim()) ? 'Enter up to 9 digits.' : null
}

/** What the rule makes of a name without its extension, for each of `count` items. */
export function stemChangeFor(rule: RenameRule, count: number): ChangeStem {
  if (rule.mode === 'add') return (stem) => rule.before + stem + rule.after
  return rule.mode === 'replace' ? replacing(rule) : numbering(rule, count)
}

function replacing({ find, replacement }: RenameRule): ChangeStem {
  if (find === '') return (stem) => stem
  const pattern = new RegExp(escapeRegExp(find.normalize('NFC')), 'i')
  return (stem) => stem.split(pattern).join(replacement)
}

/** All numbers get the same width, so that the names sort in order. */
function numbering(rule: RenameRule, count: number): ChangeStem {
  if (problemWithStart(rule)) return (stem) => stem
  const start = rule.start.trim()
  const width = Math.max(2, start.length, String(Number(start) + count - 1).length)
  const numberAt = (index: number) => String(Number(start) + index).padStart(width, '0')
  if (rule.name.trim() === '') return (stem, index) => `${numberAt(index)} ${stem}`

  const beginning = RUNS_INTO_NUMBER.test(rule.name) ? rule.name : `${rule.name} `
  return (_, index) => beginning + numberAt(index)
}
