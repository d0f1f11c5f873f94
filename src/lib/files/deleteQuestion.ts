import { describeCount, describeNumber } from '@/lib/format'

import { quoteName } from './describeEntry'
import { isInRecycleBin } from './recycleBin'

const NAMES_SHOWN = 3

/** Only an administrator can read whether a recycle bin is on, so no way back is promised. */
export function deleteQuestion(
  paths: string[],
  serverName: string,
): { title: string; message: string; confirmLabel: string } {
  const isPermanent = paths.some(isInRecycleBin)
  const warning = isPermanent
    ? 'Deleting from the recycle bin is permanent.'
    : 'You may not be able to undo this.'
  return {
    title: `Delete ${describeCount(paths.length, 'item')} from ${serverName}?`,
    message: `${listNames(paths)}\n\n${warning}`,
    confirmLabel: isPermanent ? 'Delete permanently' : 'Delete',
  }
}

function listNames(paths: string[]): string {
  const names = paths.slice(0, NAMES_SHOWN).map(quoteName).join(', ')
  const others = paths.length - NAMES_SHOWN
  return others > 0 ? `${names} and ${describeNumber(others)} more` : names
}
