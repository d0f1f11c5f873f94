import { NasError } from '@/lib/api/nasError'

/** The list of shared folders. It is not a folder itself: nothing can be put there. */
export const ROOT = '/'

const MAX_PATH_BYTES = 4095

export function segmentsOf(path: string): string[] {
  return path === ROOT ? [] : path.split('/').slice(1)
}

export function childPath(folder: string, name: string): string {
  return folder === ROOT ? `/${name}` : `${folder}/${name}`
}

export function parentOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/')) || ROOT
}

export function nameOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1)
}

/** The root, each folder on the way, and the path itself. */
export function trailTo(path: string): string[] {
  return path === ROOT ? [ROOT] : [...trailTo(parentOf(path)), path]
}

/** True for the folder itself and for all below it. '/a/bc' is not within '/a/b'. */
export function isWithin(path: string, folder: string): boolean {
  return folder === ROOT || path === folder || path.startsWith(`${folder}/`)
}

export function byteLength(text: string): number {
  return new TextEncoder().encode(text).length
}

/** Refuses a path that DSM would read as another: it cuts one at a NUL, for instance. */
export function assertSoundPath(path: string): void {
  const hasOddSegment = segmentsOf(path).some((segment) => ['', '.', '..'].includes(segment))
  if (!path.startsWith('/') || path.includes('\0') || hasOddSegment) {
    throw new NasError('invalidInput', 'That is not a valid path.')
  }
  if (byteLength(path) > MAX_PATH_BYTES) {
    throw new NasError('invalidInput', 'The path is longer than 4,095 bytes.')
  }
}
