import type { HttpTarget } from './http'

export interface ThumbnailFile {
  name: string
  size: number
  savedAt: number
}

/** The folder on the phone that holds fetched thumbnails. */
export interface ThumbnailFolder {
  /** The local URI of that file, if it is there. */
  find: (name: string) => string | null
  /** Resolves to the local URI. A failure leaves no file under that name. */
  download: (name: string, source: HttpTarget, signal: AbortSignal) => Promise<string>
  remove: (name: string) => void
  // The folder can hold tens of thousands of files, so these four work off the JavaScript thread.
  removeMany: (names: string[]) => Promise<void>
  list: () => Promise<ThumbnailFile[]>
  totalBytes: () => Promise<number>
  clear: () => Promise<void>
}
