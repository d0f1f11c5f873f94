import type { DownloadCalls } from './downloads'
import type { BrowseCalls } from './files'
import type { FindingCalls } from './finding'
import type { OperationCalls } from './jobs'
import type { StreamCalls } from './media'
import type { StatusCalls } from './status'
import type { TransferCalls } from './transfers'

/** All that the app asks of one NAS. Every method rejects with a `NasError`. */
export interface NasClient
  extends
    BrowseCalls,
    DownloadCalls,
    FindingCalls,
    OperationCalls,
    StatusCalls,
    StreamCalls,
    TransferCalls {
  /** Resolves to the session id. Later calls reuse it, and sign in again when it has ended. */
  login: (username: string, password: string, code?: string) => Promise<string>
}
