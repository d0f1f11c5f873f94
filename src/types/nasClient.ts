import type { BrowseCalls } from './files'

/** All that the app asks of one NAS. Every method rejects with a `NasError`. */
export interface NasClient extends BrowseCalls {
  /** Resolves to the session id. Later calls reuse it, and sign in again when it has ended. */
  login: (username: string, password: string, code?: string) => Promise<string>
}
