import type { HttpResponse, HttpTarget } from './http'

/**
 * One of the app's own files or folders, as 'cache/…' or 'documents/…' with nothing escaped. It is
 * relative because iOS moves the app's container on an update.
 */
export type LocalPath = string

/** A `LocalPath`, or the URI of another app's document, which may only be read. */
export type LocalUri = string

export interface PickedFile {
  uri: LocalUri
  name: string
  size: number
  mtime: number
}

/** The phone's disk. Writing makes the folders on the way. `copy` and `move` never replace. */
export interface LocalFiles {
  exists: (path: LocalPath) => boolean
  /** Null where there is no file. */
  sizeOf: (uri: LocalUri) => number | null
  modifiedAt: (path: LocalPath) => number | null
  namesIn: (folder: LocalPath) => string[]
  freeBytes: () => Promise<number>
  readText: (uri: LocalUri) => Promise<string>
  readBytes: (path: LocalPath, offset: number, length: number) => Promise<Uint8Array>
  writeText: (path: LocalPath, text: string) => void
  writeBytes: (path: LocalPath, bytes: Uint8Array) => void
  /** Does nothing if it is there. */
  makeFolder: (path: LocalPath) => void
  copy: (from: LocalUri, to: LocalPath) => Promise<void>
  move: (from: LocalPath, to: LocalPath) => Promise<void>
  /** Removes a file or a whole folder, if it is there. */
  remove: (path: LocalPath) => void
}

export interface FileRequest {
  target: HttpTarget
  /** The request goes through the pinned tunnel, which ends when the app is suspended. */
  tunnelled: boolean
  /** The request rejects as soon as this aborts. */
  signal: AbortSignal
  onProgress?: (bytesDone: number) => void
}

export interface UploadRequest extends FileRequest {
  /** It is sent as the last part of a multipart form. */
  uri: LocalUri
  /** A transport that `copiesUploads` sends this name. Otherwise it is the file's name on disk. */
  fileName?: string
  fieldName: string
  fields: Record<string, string>
}

export interface DownloadRequest extends FileRequest {
  path: LocalPath
}

/** The phone's own transfer code, which keeps a file's bytes out of JavaScript. */
export interface FileTransport {
  /** Resolves for any HTTP status. */
  upload: (fileRequest: UploadRequest) => Promise<HttpResponse>
  /** Saves any 2xx reply. Where the phone can, it goes on from an earlier try at the same path. */
  download: (fileRequest: DownloadRequest) => Promise<void>
  /** Call it before aborting the downloads into this folder, if they are to go on later. */
  pauseDownloadsIn: (folder: LocalPath) => void
  /** Whether the transfers that start from now on may use `runsInBackground`. At first they may. */
  allowWhileSuspended: (isAllowed: boolean) => void
  keepAwake: (isOn: boolean) => void
  /** iOS writes the whole form, with a second copy of the file, before it sends it. */
  copiesUploads: boolean
  /** iOS finishes a running transfer while the app is suspended, unless it is tunnelled. */
  runsInBackground: boolean
}

/** The system's own sheets. A picker that is cancelled resolves to no files. */
export interface FileDialogs {
  pickDocuments: (options: { multiple: boolean }) => Promise<PickedFile[]>
  pickPhotos: () => Promise<PickedFile[]>
  share: (path: LocalPath) => Promise<void>
  /** Offers the apps that can open the file. */
  openIn: (path: LocalPath) => Promise<void>
  /** Shows the file in the system's viewer, or shares it if there is none for its type. */
  view: (path: LocalPath) => Promise<void>
  /**
   * Asks for a folder and copies the files there. Resolves to false if the user cancels. It is null
   * on iOS, where the Files app shows the app's documents.
   */
  saveToFolder: ((paths: LocalPath[]) => Promise<boolean>) | null
}

export interface FileServices {
  localFiles: LocalFiles
  fileTransport: FileTransport
  fileDialogs: FileDialogs
}
