import { childPath, nameOf, pathWithAncestors } from './paths'

const BIN_NAME = '#recycle'

// A bin lies at the top of a shared folder, or of one user's folder in `homes`.
const BIN = /^(\/homes\/[^/]+|\/[^/]+)\/#recycle$/
const ITEM_IN_BIN = /^(\/homes\/[^/]+|\/[^/]+)\/#recycle(\/.+)$/s

export function isRecycleBin(path: string): boolean {
  return nameOf(path) === BIN_NAME
}

/** One that DSM fills. A folder of that name elsewhere is somebody's copy of a bin. */
export function isShareRecycleBin(path: string): boolean {
  return BIN.test(path)
}

export function isInRecycleBin(path: string): boolean {
  return ITEM_IN_BIN.test(path)
}

/** Where an item was before it was deleted. A bin mirrors the folders around it. */
export function originalPathOf(path: string): string {
  return path.replace(ITEM_IN_BIN, '$1$2')
}

/** The bins that may take what is deleted from a folder. */
export function recycleBinsFor(folder: string): string[] {
  const [, share, userFolder] = pathWithAncestors(folder)
  const tops = share === '/homes' && userFolder ? [share, userFolder] : [share]
  return tops.map((top) => childPath(top, BIN_NAME))
}
