import type { DownloadStationCalls } from './downloadStation'
import type { FavouriteCalls } from './favourites'
import type { BrowseCalls } from './files'
import type { OperationCalls } from './nasJobs'
import type { StreamCalls } from './player'
import type { SearchCalls } from './search'
import type { SharedLinkCalls } from './sharedLinks'
import type { StatusCalls } from './status'
import type { TransferCalls } from './transfers'

/** All that the app asks of one NAS. Every method rejects with a `NasError`. */
export interface NasClient
  extends
    BrowseCalls,
    DownloadStationCalls,
    FavouriteCalls,
    OperationCalls,
    SearchCalls,
    SharedLinkCalls,
    StatusCalls,
    StreamCalls,
    TransferCalls {
  /** Resolves to the session id. Later calls reuse it, and sign in again when it has ended. */
  login: (username: string, password: string, code?: string) => Promise<string>
  logout: () => Promise<void>
  /** A hash of the NAS's serial number, or null if it does not tell that. */
  readNasId: () => Promise<string | null>
}
