import type { Services } from '@/types/services'

import { type CloudSync, createCloudSync } from './cloud/cloudSync'
import { type CoreDeps, createCoreDeps } from './coreDeps'
import {
  createDownloadStation,
  type DownloadStation,
} from './downloadStation/createDownloadStation'
import { createFavourites, type Favourites } from './favourites'
import { createFiles, type Files } from './files/createFiles'
import { createMusic, type Music } from './music/createMusic'
import { createPhoneFiles, type PhoneFiles } from './phone/phoneFiles'
import { createPlaces, type Places } from './places'
import { createPlayerStore, type PlayerStore } from './player/playerStore'
import { createDrafts, type Drafts } from './preview/drafts'
import { createFileCache } from './preview/fileCache'
import { createFolderEncodings, type FolderEncodings } from './preview/folderEncodings'
import { createPreviews, type Previews } from './preview/previews'
import { createSaveDraft, type SaveDraft } from './preview/saveDraft'
import { startReceivingShares } from './receiveShares'
import { createSearches, type Searches } from './search/createSearches'
import { startServerCleanup } from './servers/serverCleanup'
import { createServerStatuses, type ServerStatuses } from './serverStatuses'
import { createTransfers, type Transfers } from './transfers/createTransfers'
import { createSharedFiles, type SharedFiles } from './transfers/sharedFiles'

/** The whole app without its screens. It runs on plain Node too. */
export interface Core extends CoreDeps {
  files: Files
  downloadStation: DownloadStation
  cloudSync: CloudSync
  transfers: Transfers
  sharedFiles: SharedFiles
  encodings: FolderEncodings
  player: PlayerStore
  music: Music
  phoneFiles: PhoneFiles
  previews: Previews
  drafts: Drafts
  saveDraft: SaveDraft
  searches: Searches
  favourites: Favourites
  places: Places
  statuses: ServerStatuses
  activateServer: (serverId: string) => void
}

/** Nothing is read or sent until `lifecycle.start()`. */
export function createCore(services: Services): Core {
  const deps = createCoreDeps(services)
  startServerCleanup(deps)
  const transfers = createTransfers(deps)

  const files = createFiles(deps, transfers)
  const cloudSync = createCloudSync(deps)
  const downloadStation = createDownloadStation(deps, files)
  const fileCache = createFileCache(deps)
  const encodings = createFolderEncodings(deps)
  const player = createPlayerStore(deps)
  const previews = createPreviews(deps, fileCache)
  const drafts = createDrafts(deps)
  const saveDraft = createSaveDraft(deps, transfers, drafts)
  const music = createMusic(deps)
  const searches = createSearches(deps)
  const favourites = createFavourites(deps)
  const sharedFiles = createSharedFiles(deps)
  startReceivingShares(deps, downloadStation.shares, sharedFiles)

  return {
    ...deps,
    transfers,
    sharedFiles,
    files,
    cloudSync,
    downloadStation,
    encodings,
    player,
    music,
    phoneFiles: createPhoneFiles(deps, transfers, music),
    previews,
    drafts,
    saveDraft,
    searches,
    favourites,
    places: createPlaces(deps),
    statuses: createServerStatuses(deps),
    activateServer(serverId) {
      deps.prefs.set({ activeServerId: serverId })
      deps.servers.markUsed(serverId).catch(deps.toasts.showError)
    },
  }
}
