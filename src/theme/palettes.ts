import type { FileKind } from '@/types/files'

export interface Palette {
  scheme: 'light' | 'dark'
  page: string
  surface: string
  bar: string
  field: string
  selected: string
  divider: string
  outline: string
  backdrop: string
  toast: string
  onToast: string
  toastAction: string
  ink: string
  inkSoft: string
  inkFaint: string
  accent: string
  onAccent: string
  ok: string
  caution: string
  cautionFill: string
  error: string
  folderFill: string
  fileKinds: Record<FileKind, string>
}

/** The colours that text and icons may take. */
export type Tone = StatusTone | 'ink' | 'inkFaint' | 'onAccent' | 'onToast' | 'toastAction'

export type StatusTone = 'accent' | 'ok' | 'caution' | 'error' | 'inkSoft'

const SHARED = {
  backdrop: 'rgba(0, 0, 0, 0.45)',
  toast: '#000000',
  onToast: '#ffffff',
  toastAction: '#64b5f6',
  folderFill: '#f2c94c',
}

export const LIGHT: Palette = {
  ...SHARED,
  scheme: 'light',
  page: '#ffffff',
  surface: '#f8f9fa',
  bar: '#f8f9fa',
  field: '#ffffff',
  selected: '#e6f0f8',
  divider: '#dddddd',
  outline: '#8a8a8a',
  ink: '#222222',
  inkSoft: '#555555',
  inkFaint: '#666666',
  accent: '#0a6cb9',
  onAccent: '#ffffff',
  ok: '#27702b',
  caution: '#8f5300',
  cautionFill: '#d47500',
  error: '#c62828',
  fileKinds: {
    folder: '#e0a32e',
    image: '#2e7d32',
    video: '#7b3fc4',
    audio: '#c2185b',
    archive: '#a15c00',
    text: '#00796b',
    document: '#0a6cb9',
    other: '#666666',
  },
}

export const DARK: Palette = {
  ...SHARED,
  scheme: 'dark',
  page: '#121212',
  surface: '#1e1e1e',
  bar: '#1a1a1a',
  field: '#2a2a2a',
  selected: '#1d2830',
  divider: '#333333',
  outline: '#777777',
  ink: '#e0e0e0',
  inkSoft: '#aaaaaa',
  inkFaint: '#999999',
  accent: '#64b5f6',
  onAccent: '#121212',
  ok: '#66bb6a',
  caution: '#ffa726',
  cautionFill: '#ffa726',
  error: '#f47370',
  fileKinds: {
    folder: '#f2c94c',
    image: '#81c784',
    video: '#b99af0',
    audio: '#f48fb1',
    archive: '#ffb74d',
    text: '#4db6ac',
    document: '#64b5f6',
    other: '#999999',
  },
}

/** For a dot, a bar or a ring. An amber that is dark enough for text would look brown there. */
export function fillFor(tone: StatusTone, palette: Palette): string {
  return tone === 'caution' ? palette.cautionFill : palette[tone]
}

/** The pale background behind a badge or a banner of that tone. */
export function backgroundFor(tone: StatusTone, palette: Palette): string {
  const tenPercent = '1a'
  return tone === 'accent' ? palette.selected : `${fillFor(tone, palette)}${tenPercent}`
}
