import { assertDestination } from '@/lib/files/guards'

const OUTER_SLASHES = /^\/+|\/+$/g

/** Download Station writes a folder with no slash at either end, and refuses one that has any. */
export function toDestination(folder: string): string {
  const path = toFolder(folder)
  assertDestination(path)
  return path.slice(1)
}

export function toFolder(destination: string): string {
  return `/${destination.replace(OUTER_SLASHES, '')}`
}
