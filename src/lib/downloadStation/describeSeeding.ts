import { quoteName } from '@/lib/files/describeEntry'
import { describeCount } from '@/lib/format'

/** What a move, a rename or a delete of these paths does to their torrents. */
export function describeSeeding([first, ...others]: string[]): string {
  const more = others.length > 0 ? ` and ${describeCount(others.length, 'more item')}` : ''
  return `Download Station is seeding from ${quoteName(first)}${more}. That stops when it no longer finds the files.`
}
