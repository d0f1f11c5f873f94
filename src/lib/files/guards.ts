import { throwInvalidInput } from '@/lib/api/nasError'
import { describeNumber } from '@/lib/format'

import { quoteName } from './describeEntry'
import { assertValidPath, isWithin, parentOf, ROOT } from './paths'
import { isRecycleBin } from './recycleBin'

export const MAX_SELECTED_ITEMS = 50_000

/** DSM does not protect these: deleting, moving or renaming a shared folder destroys all of it. */
export function isProtected(path: string): boolean {
  const parent = parentOf(path)
  return parent === ROOT || parent.toLowerCase() === '/homes' || isRecycleBin(path)
}

export function assertItems(paths: string[]): void {
  if (paths.length === 0 || paths.includes(ROOT))
    throwInvalidInput('Select a file or folder first.')
  if (paths.length > MAX_SELECTED_ITEMS) {
    throwInvalidInput(`Select at most ${describeNumber(MAX_SELECTED_ITEMS)} items at a time.`)
  }
  paths.forEach(assertValidPath)
}

export function assertRemovable(paths: string[]): void {
  assertItems(paths)
  const kept = paths.find(isProtected)
  if (kept) throwInvalidInput(`${quoteName(kept)} can only be deleted, moved or renamed in DSM.`)
}

export function assertDestination(folder: string, arrivals: string[] = []): void {
  if (folder === ROOT) throwInvalidInput('Choose a folder inside a shared folder.')
  assertValidPath(folder)
  const destination = withLowerCaseShare(folder)
  if (arrivals.some((path) => isWithin(destination, withLowerCaseShare(path)))) {
    throwInvalidInput('A folder cannot be put into itself or into one of its own folders.')
  }
}

/** DSM finds a shared folder in any letter case, and all below it only in its own. */
export function withLowerCaseShare(path: string): string {
  return path.replace(/^\/[^/]+/, (share) => share.toLowerCase())
}
