import { compact } from 'es-toolkit'

import { describeSeeding } from '@/lib/downloadStation/describeSeeding'
import { describeCount, describeNumber } from '@/lib/format'
import type { FileEntry } from '@/types/files'

import { describeItems, quoteName } from './describeEntry'
import type { DeleteForecast } from './lookInBins'
import { isInRecycleBin } from './recycleBin'

const NAMES_SHOWN = 3

// Only an administrator can read whether a bin is switched on, so its folder is all there is to go by.
const BY_COVERAGE: Record<DeleteForecast['coverage'], string> = {
  all: 'This goes to the recycle bin and can be undone, unless the bin was switched off in DSM.',
  some: 'Only some of these folders have a recycle bin. You may not be able to undo this.',
  none: 'No recycle bin was found here. You may not be able to undo this.',
  closed: 'Only an administrator can open the recycle bin here, so you cannot undo this.',
}

interface Facts {
  serverName: string
  /** Missing until the NAS has answered. */
  forecast?: DeleteForecast
  seeded: string[]
}

export function deleteQuestion(
  entries: FileEntry[],
  { serverName, forecast, seeded }: Facts,
): { title: string; message: string; confirmLabel: string } {
  const paths = entries.map(({ path }) => path)
  const isPermanent = paths.some(isInRecycleBin)
  const losesEmptyFolders =
    !isPermanent && forecast?.coverage === 'all' && entries.some(({ isDir }) => isDir)
  const paragraphs = [
    compact([listNames(paths), describeFolders(entries)]).join('\n'),
    seeded.length > 0 && describeSeeding(seeded),
    isPermanent ? 'Deleting from the recycle bin is permanent.' : describeForecast(forecast),
    losesEmptyFolders && 'The bin keeps no empty folders, so those cannot be put back.',
  ]
  return {
    title: `Delete ${describeCount(paths.length, 'item')} from ${serverName}?`,
    message: compact(paragraphs).join('\n\n'),
    confirmLabel: isPermanent ? 'Delete permanently' : 'Delete',
  }
}

function describeFolders(entries: FileEntry[]): string | null {
  const count = entries.filter(({ isDir }) => isDir).length
  if (count === 0) return null
  if (count > 1) return `${describeNumber(count)} are folders, and go with all that is in them.`
  return `${entries.length === 1 ? 'It' : '1'} is a folder, and goes with all that is in it.`
}

function describeForecast(forecast?: DeleteForecast): string {
  if (!forecast) return 'You may not be able to undo this.'
  const { coverage, mixedFolders, clashingFiles } = forecast
  if (coverage === 'all' && mixedFolders.length > 0) {
    return `This goes to the recycle bin, which already holds files from ${describeItems(mixedFolders)}. Undo cannot tell them apart, so restore from the bin instead.`
  }
  if (coverage === 'all' && clashingFiles.length > 0) {
    return `This goes to the recycle bin, which already holds an earlier version of ${describeItems(clashingFiles)}. DSM may keep only one, so you may not be able to undo this.`
  }
  return BY_COVERAGE[coverage]
}

function listNames(paths: string[]): string {
  const names = paths.slice(0, NAMES_SHOWN).map(quoteName).join(', ')
  const others = paths.length - NAMES_SHOWN
  return others > 0 ? `${names} and ${describeNumber(others)} more` : names
}
