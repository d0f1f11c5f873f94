import type { LocalPath, LocalUri } from '@/types/localFiles'

/** For a file that is needed only for a moment. It is emptied at each launch. */
export const SCRATCH_FOLDER = 'cache/scratch'

/** Holds the files that other apps have shared, until the user has said where they go. */
export const SHARED_FILES_FOLDER = 'cache/shared'

/** Holds one working folder for each transfer that has not finished. */
export const WORKING_FOLDERS = 'cache/transfers'

/** The iOS Files app shows this folder. */
export const DOWNLOADS_FOLDER = 'documents/Downloads'

/** Holds what each downloaded folder has fetched, so that it is not fetched again. */
export const RECEIPTS_FOLDER = 'documents/.receipts'

export function workingFolderOf(transferId: string): LocalPath {
  return `${WORKING_FOLDERS}/${transferId}`
}

export function isLocalPath(uri: LocalUri): boolean {
  return uri.startsWith('cache/') || uri.startsWith('documents/')
}
