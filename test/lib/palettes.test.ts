import { DARK, LIGHT } from '@/theme/palettes'

const TEXT_TONES = ['ink', 'inkSoft', 'inkFaint', 'accent', 'ok', 'caution', 'error']
const GROUNDS = ['page', 'surface', 'bar', 'field', 'selected']

const PAIRS = [
  ...TEXT_TONES.flatMap((tone) => GROUNDS.map((ground) => [tone, ground])),
  ['onAccent', 'accent'],
  ['onAccent', 'error'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
]

/** Relative luminance, as WCAG 2 defines it. */
function luminance(color) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05)
  return Math.max(...levels) / Math.min(...levels)
}

test.each([LIGHT, DARK])('all $scheme text has a contrast of 4.5 or more', (palette) => {
  const faint = PAIRS.filter(([tone, ground]) => contrast(palette[tone], palette[ground]) < 4.5)

  expect(faint).toEqual([])
})
