import { createDiagnostics, type Diagnostics } from '@/lib/diagnostics'
import type { CachedValue } from '@/types/cachedValue'
import type { AccountStore } from '@/types/credential'
import type { NasClient } from '@/types/nasClient'
import type { Router } from '@/types/router'
import type { Services } from '@/types/services'

import { type ApiList, createCatalog } from './core/catalog'
import { createDsm } from './core/dsm'
import { type CallGuard, guardDsm, readNasId } from './core/identity'
import { createSessions } from './core/sessions'
import { type AskForCode, createSignIn, type LoginRation, signOut } from './core/signIn'
import { type ConnectionListener, createTransport } from './core/transport'
import { createDownloadStationCalls } from './downloadStation/downloadStationCalls'
import { readMd5 } from './fileStation/checksum'
import { deleteOne } from './fileStation/deleteOne'
import { measureFolder, readDetails } from './fileStation/details'
import { createDownloader } from './fileStation/download'
import { addFavourite, listFavourites, removeFavourite } from './fileStation/favourites'
import { jobStatus, stopJob } from './fileStation/jobs/jobStatus'
import { findJobs, startJob } from './fileStation/jobs/startJob'
import { listArchive } from './fileStation/listArchive'
import { listFolder, listPage } from './fileStation/listing'
import { lookUp } from './fileStation/lookUp'
import { createFolder, makeFolder, rename, renameMany } from './fileStation/naming'
import { cleanSearch, readSearch, startSearch, stopSearch } from './fileStation/search'
import { createLink, listLinks, revokeLink } from './fileStation/sharedLinks'
import { openStream } from './fileStation/stream'
import { fetchThumbnail } from './fileStation/thumbnail'
import { upload } from './fileStation/upload'
import { createStatusCalls } from './status/statusCalls'

interface Options {
  services: Pick<
    Services,
    'http' | 'clock' | 'foreground' | 'backgroundWork' | 'localFiles' | 'fileTransport'
  >
  router: Router
  accountStore: AccountStore
  apiCache: CachedValue<ApiList>
  askForCode: AskForCode
  ration?: LoginRation
  diagnostics?: Diagnostics
  onConnection?: ConnectionListener
  onSignIn?: () => void
  guardCall?: CallGuard
  beforeWrite?: () => Promise<void>
}

export function createNasClient({
  services,
  router,
  accountStore,
  apiCache,
  askForCode,
  ration,
  diagnostics = createDiagnostics(services.clock),
  onConnection,
  onSignIn,
  guardCall = (call) => call(),
  beforeWrite,
}: Options): NasClient {
  const { http } = services
  const transport = createTransport(router, diagnostics, onConnection)
  const catalog = createCatalog(http, transport, apiCache)
  const sessions = createSessions(
    accountStore,
    createSignIn({ http, transport, catalog, askForCode, ration }),
    onSignIn,
  )
  const unguardedDsm = createDsm({ http, transport, catalog, sessions, beforeWrite })
  const dsm = guardDsm(unguardedDsm, guardCall)

  return {
    login: async (username, password, code) => (await sessions.login(username, password, code)).id,
    logout: () => signOut({ http, transport, catalog }, accountStore),
    readNasId: () => readNasId(unguardedDsm),

    list: (path, options) => listFolder(dsm, path, options),
    listPage: (path, options) => listPage(dsm, path, options),
    lookUp: (paths) => lookUp(dsm, paths),
    fetchThumbnail: (path, save) => fetchThumbnail(dsm, path, save),
    readDetails: (path) => readDetails(dsm, path),
    measureFolder: (path, pause) => measureFolder(dsm, path, pause),
    readMd5: (path, pause) => readMd5(dsm, path, pause),
    listArchive: (path, password) => listArchive(dsm, path, password),

    rename: (path, newName) => rename(dsm, path, newName),
    renameMany: (renames) => renameMany(dsm, renames),
    createFolder: (parent, name) => createFolder(dsm, parent, name),
    ensureFolder: (path) => makeFolder(dsm, path, { withParents: true }),
    deleteOne: (path) => deleteOne(dsm, path),
    startJob: (kind, paths, options = {}) => startJob(dsm, kind, paths, options),
    jobStatus: (id) => jobStatus(dsm, id),
    stopJob: (id) => stopJob(dsm, id),
    findJobs: (kind, paths, options = {}) => findJobs(dsm, kind, paths, options),

    upload: (source, folder, options) => upload(dsm, services, source, folder, options),
    download: createDownloader(dsm, services),
    openStream: (path, signal) => openStream(dsm, path, signal),
    streamUrl: async (path) => (await openStream(dsm, path)).url,

    startSearch: (folder, text, criteria) => startSearch(dsm, folder, text, criteria),
    readSearch: (id, range) => readSearch(dsm, id, range),
    stopSearch: (id) => stopSearch(dsm, id),
    cleanSearch: (id) => cleanSearch(dsm, id),

    listFavourites: () => listFavourites(dsm),
    addFavourite: (path, name) => addFavourite(dsm, path, name),
    removeFavourite: (path) => removeFavourite(dsm, path),

    listSharedLinks: () => listLinks(dsm),
    createSharedLink: (path, options) => createLink(dsm, path, options),
    revokeSharedLink: (id) => revokeLink(dsm, id),

    ...createDownloadStationCalls(dsm, services),

    ...createStatusCalls(dsm),
  }
}
