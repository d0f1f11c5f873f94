import { refuse } from '@/lib/api/nasError'
import { describeNumber } from '@/lib/wording'

import { quoteName } from './describeEntry'
import { assertSoundPath, isWithin, parentOf, ROOT } from './paths'
import { isRecycleBin } from './recycleBin'

export const MAX_SELECTED_ITEMS = 50_000

/** DSM does not protect these: deleting, moving or renaming a shared folder destroys all of it. */
export function isProtected(path: string): boolean {
  const parent = parentOf(path)
  return parent === ROOT || parent.toLowerCase() === '/homes' || isRecycleBin(path)
}

export function assertItems(paths: string[]): void {
  if (paths.length === 0 || paths.includes(ROOT)) refuse('Select a file or folder first.')
  if (paths.length > MAX_SELECTED_ITEMS) {
    refuse(`Select at most ${describeNumber(MAX_SELECTED_ITEMS)} items at a time.`)
  }
  paths.forEach(assertSoundPath)
}

export function assertRemovable(paths: string[]): void {
  assertItems(paths)
  const kept = paths.find(isProtected)
  if (kept) refuse(`${quoteName(kept)} can only be deleted, moved or renamed in DSM.`)
}

export function assertDestination(folder: string, arrivals: string[] = []): void {
  if (folder === ROOT) refuse('Choose a folder inside a shared folder.')
  assertSoundPath(folder)
  const destination = withPlainShare(folder)
  if (arrivals.some((path) => isWithin(destination, withPlainShare(path)))) {
    refuse('A folder cannot be pasted into itself or into one of its own folders.')
  }
}

/** DSM finds a shared folder in any letter case, and all below it only in its own. */
export function withPlainShare(path: string): string {
  return path.replace(/^\/[^/]+/, (share) => share.toLowerCase())
}
