import type { Services } from '@/types/services'

import { createCloudSync, type CloudSync } from './cloud/cloudSync'
import { type Base, createBase } from './createBase'
import { createDownloads, type Downloads } from './downloads/createDownloads'
import { createFavourites, type Favourites } from './favourites'
import { createFiles, type Files } from './files/createFiles'
import { startHousekeeping } from './housekeeping'
import { createVideos, type Videos } from './playback/createVideos'
import { createPreviews, type Previews } from './previews'
import { createSearches, type Searches } from './search/createSearches'
import { createTransfers, type Transfers } from './transfers/createTransfers'

/** The whole app without its screens. It runs on plain Node too. */
export interface Core extends Base {
  files: Files
  downloads: Downloads
  cloudSync: CloudSync
  transfers: Transfers
  videos: Videos
  previews: Previews
  searches: Searches
  favourites: Favourites
  activateServer: (serverId: string) => void
}

/** Nothing is read or sent until `launch.start()`. */
export function createCore(services: Services): Core {
  const base = createBase(services)
  startHousekeeping(base)
  const transfers = createTransfers(base)

  return {
    ...base,
    transfers,
    files: createFiles(base, transfers),
    cloudSync: createCloudSync(base),
    downloads: createDownloads(base),
    videos: createVideos(base),
    previews: createPreviews(base),
    searches: createSearches(base),
    favourites: createFavourites(base),
    activateServer(serverId) {
      base.prefs.set({ activeServerId: serverId })
      base.servers.markUsed(serverId).catch(base.toasts.showError)
    },
  }
}
