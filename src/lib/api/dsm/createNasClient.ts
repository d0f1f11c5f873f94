import { createDiagnostics, type Diagnostics } from '@/lib/diagnostics'
import { waitForNextPoll } from '@/lib/waiting'
import type { CachedValue } from '@/types/cachedValue'
import type { AccountStore } from '@/types/credential'
import type { NasClient } from '@/types/nasClient'
import type { Router } from '@/types/router'
import type { Services } from '@/types/services'

import { type ApiList, createCatalog } from './core/catalog'
import { createDsm } from './core/dsm'
import { type CallGuard, guardDsm, readNasId } from './core/identity'
import { createSessions } from './core/sessions'
import { type AskForCode, createSignIn, type LoginLimiter, signOut } from './core/signIn'
import { type ConnectionListener, createTransport } from './core/transport'
import { addTask } from './downloadStation/addTask'
import { changeTask, changeTasks } from './downloadStation/changeTasks'
import { deleteTask } from './downloadStation/deleteTask'
import { readDefaultFolder, setDefaultFolder } from './downloadStation/destination'
import { findTaskFiles } from './downloadStation/findTaskFiles'
import { createTaskLister } from './downloadStation/listTasks'
import { readSpeedLimits, setSpeedLimits } from './downloadStation/speedLimits'
import { readTask, setTaskFolder } from './downloadStation/taskDetails'
import { listTorrentFiles, setFilePriority } from './downloadStation/torrentFiles'
import { discardTorrent, startTorrent, uploadTorrent } from './downloadStation/torrents'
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
  loginLimiter?: LoginLimiter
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
  loginLimiter,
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
    createSignIn({ http, transport, catalog, askForCode, loginLimiter }),
    onSignIn,
  )
  const unguardedDsm = createDsm({ http, transport, catalog, sessions, beforeWrite })
  const dsm = guardDsm(unguardedDsm, guardCall)
  const lister = createTaskLister(dsm)
  const nextPoll = () => waitForNextPoll(services, new AbortController().signal)

  return {
    login: async (username, password, code) => (await sessions.login(username, password, code)).id,
    logout: () => signOut({ http, transport, catalog }, accountStore),
    readNasId: () => readNasId(unguardedDsm),

    list: (path, options) => listFolder(dsm, path, options),
    listPage: (path, options) => listPage(dsm, path, options),
    lookUp: (paths) => lookUp(dsm, paths),
    fetchThumbnail: (path, save) => fetchThumbnail(dsm, path, save),
    readDetails: (path) => readDetails(dsm, path),
    measureFolder: (path, betweenPolls) => measureFolder(dsm, path, betweenPolls),
    readMd5: (path, betweenPolls) => readMd5(dsm, path, betweenPolls),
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

    listTasks: async (signal) => (await lister.read({ signal })).tasks,
    readTaskList: lister.read,
    addTask: (uri, dest) => addTask(dsm, uri, dest),
    pause: (id) => changeTask(dsm, lister, 'pause', id),
    resume: (id) => changeTask(dsm, lister, 'resume', id),
    changeTasks: (action, ids) => changeTasks(dsm, lister, action, ids),
    findTaskFiles: (ids, signal) => findTaskFiles(dsm, lister, ids, signal),
    deleteTask: (id, withFiles) => deleteTask(dsm, lister, { id, withFiles }, nextPoll),

    readTask: (id, signal) => readTask(dsm, lister, id, signal),
    setTaskFolder: (id, folder) => setTaskFolder(dsm, lister, id, folder),
    listTorrentFiles: (id, signal) => listTorrentFiles(dsm, id, signal),
    setFilePriority: (id, indexes, priority) => setFilePriority(dsm, id, indexes, priority),

    defaultTaskFolder: () => readDefaultFolder(dsm),
    setDefaultTaskFolder: (folder) => setDefaultFolder(dsm, folder),
    readSpeedLimits: () => readSpeedLimits(dsm),
    setSpeedLimits: (limits) => setSpeedLimits(dsm, limits),

    uploadTorrent: (path, folder) => uploadTorrent(dsm, services.fileTransport, path, folder),
    startTorrent: (draftId, folder, fileIndexes) =>
      startTorrent(dsm, { draftId, folder, fileIndexes, betweenPolls: nextPoll }),
    discardTorrent: (draftId) => discardTorrent(dsm, draftId),

    ...createStatusCalls(dsm),
  }
}
