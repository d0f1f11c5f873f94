import type { FileEntry } from '@/types/files'

export const FOLDER_VERSION = 'folder'

/**
 * A listing has no checksums, so a file is known by its size and its time in whole seconds. All
 * folders have one version, since a folder gets a new time when it moves to another volume.
 */
export function versionOf(file: { isDir?: boolean; size: number; mtime: number }): string {
  return file.isDir ? FOLDER_VERSION : `${file.size}-${Math.floor(file.mtime / 1000)}`
}

/** Here a folder's time counts too, since it changes when something arrives in the folder. */
export function contentVersionOf({ size, mtime }: FileEntry): string {
  return versionOf({ size, mtime })
}
