import type { ErrorCode } from './errors'
import type { LocalPath, LocalUri, UploadRequest } from './localFiles'
import type { Tree } from './trees'

export interface TransferOptions {
  signal?: AbortSignal
  /** The total is 0 for a folder, whose zip has no known size. */
  onProgress?: (bytesDone: number, bytesTotal: number) => void
}

export interface UploadOptions extends TransferOptions, Pick<UploadRequest, 'fileName'> {
  /** The modified time that the file gets on the NAS. */
  mtime?: number
}

export interface DownloadOptions extends TransferOptions {
  /** The file as a listing gave it. With this, small files share the requests that check them. */
  listed?: { size: number; mtime: number }
  /** Such a file has all its bytes, and only waits for the shared check. */
  onFetched?: () => void
}

export interface DownloadResult {
  /** The file kept growing on the NAS, as a log does. The copy is what it held when it was fetched. */
  wasChanging: boolean
}

export interface TransferCalls {
  /** It never replaces another file. */
  upload: (source: LocalUri, folder: string, options?: UploadOptions) => Promise<void>
  /**
   * Fetches a file, or a folder as a zip. Nothing is at `destination` until it has been checked.
   * Another call for the same destination goes on from where this one broke off. It keeps its
   * own files beside the destination, so give it a folder to itself, and remove that afterwards.
   */
  download: (
    path: string,
    destination: LocalPath,
    options?: DownloadOptions,
  ) => Promise<DownloadResult>
}

export type TransferState = 'queued' | 'running' | 'done' | 'failed' | 'cancelled'

/** How far an upload that replaces a file has come. */
export interface Replacement {
  /** The size and time of the file that the user agreed to replace. */
  oldVersion: string
  /** The folder beside the old file that the new one goes to first. */
  folderName: string
  /** The NAS may have been asked to move the new file over the old one. */
  isSwapping: boolean
}

export interface Transfer {
  id: string
  /** The source of a transfer that goes across to another server. */
  serverId: string
  direction: 'up' | 'down' | 'across'
  remotePath: string
  /**
   * For an upload, another app's document that is sent from where it is. For a download, the
   * finished file. It is null while the file is in the transfer's own working folder.
   */
  localUri: LocalUri | null
  /** Without a `tree`, a folder is downloaded as a zip. */
  isFolder: boolean
  tree: Tree | null
  bytesDone: number
  bytesTotal: number
  bytesPerSecond: number
  /** With the size, this tells a file from another of the same name. */
  mtime: number
  state: TransferState
  error: ErrorCode | null
  /** An earlier try may have done some or all of the work. */
  wasStarted: boolean
  replacement: Replacement | null
  /** A downloaded file was still growing on the NAS. */
  wasChanging: boolean
  /**
   * A queued upload does not start until its name has been checked. This is not stored: after a
   * restart DSM refuses a taken name, and Retry then asks.
   */
  isCheckingName: boolean
  /** A file of its name and size was on its way when it was picked. It never starts unasked. */
  mayBeRepeat: boolean
}
