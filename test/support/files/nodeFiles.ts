import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import type { ClientRequest } from 'node:http'

import { nameOf } from '@/lib/files/paths'
import { DOWNLOADS_FOLDER, SCRATCH_FOLDER } from '@/lib/transfers/localPaths'
import type { FileDialogs, FileTransport, LocalPath, PickedFile } from '@/types/localFiles'

import { streamDown, streamUp } from './nodeFileTransport'
import { createNodeLocalFiles } from './nodeLocalFiles'
import {
  createRequestOpener,
  type NodeHttpOptions,
  type OpenRequest,
} from '../../../dev/node/nodeHttp'

type Content = string | Uint8Array

interface NamedContent {
  name: string
  content: Content
}

const FIRST_MTIME = Date.UTC(2024, 0, 1)

/** A phone's files on plain Node. Like Android, it resumes a download from what is on disk. */
export function createNodeFiles(transport?: NodeHttpOptions) {
  const state = { isOnline: true, isKeptAwake: false, freeBytes: Infinity }
  const localFiles = createNodeLocalFiles(() => state.freeBytes)
  const shared: NamedContent[] = []
  const viewed: NamedContent[] = []
  const savedToFolder: NamedContent[] = []
  const nextPick: NamedContent[] = []
  const underWay = new Set<ClientRequest>()
  const openOnNetwork = createRequestOpener(transport)
  let pickCount = 0

  const read = (path: LocalPath) => fs.readFileSync(localFiles.realPath(path))
  const write = (path: LocalPath, content: Content) =>
    fs.writeFileSync(localFiles.writablePath(path), content)
  const snapshot = (path: LocalPath) => ({ name: nameOf(path), content: read(path).toString() })

  /** A file as a picker hands it over. Each has a modified time of its own. */
  function picked(name: string, content: Content = name): PickedFile {
    const uri = `${SCRATCH_FOLDER}/${randomUUID()}`
    write(uri, content)
    pickCount += 1
    return { uri, name, size: Buffer.byteLength(content), mtime: FIRST_MTIME + pickCount * 1000 }
  }

  const pick = async () => nextPick.splice(0).map(({ name, content }) => picked(name, content))

  const openRequest: OpenRequest = (target) => {
    if (!state.isOnline) throw new Error('Airplane mode')
    const opened = openOnNetwork(target)
    underWay.add(opened.request)
    opened.request.on('close', () => underWay.delete(opened.request))
    return opened
  }

  const fileTransport: FileTransport = {
    upload: (fileRequest) =>
      streamUp(openRequest, localFiles.realPath(fileRequest.uri), fileRequest),
    download: ({ path, ...fileRequest }) =>
      streamDown(
        openRequest,
        localFiles.writablePath(path),
        localFiles.sizeOf(path) ?? 0,
        fileRequest,
      ),
    pauseDownloadsIn() {},
    allowWhileSuspended() {},
    keepAwake: (isOn) => void (state.isKeptAwake = isOn),
    copiesUploads: false,
    runsInBackground: false,
  }

  const fileDialogs: FileDialogs = {
    pickDocuments: pick,
    pickPhotos: pick,
    share: async (path) => void shared.push(snapshot(path)),
    openIn: async (path) => void shared.push(snapshot(path)),
    view: async (path) => void viewed.push(snapshot(path)),
    async saveToFolder(paths) {
      savedToFolder.push(...paths.map(snapshot))
      return true
    },
  }

  return {
    services: { localFiles, fileTransport, fileDialogs },
    state,
    shared,
    viewed,
    savedToFolder,
    read,
    write,
    picked,
    /** What the user chooses in the next picker. Without it, they cancel. */
    pickNext: (...files: NamedContent[]) => void nextPick.push(...files),
    downloadedNames: () => localFiles.namesIn(DOWNLOADS_FOLDER),
    readDownloaded: (name: string) => read(`${DOWNLOADS_FOLDER}/${name}`),
    setOnline(isOnline: boolean) {
      state.isOnline = isOnline
      if (!isOnline) underWay.forEach((request) => request.destroy(new Error('Airplane mode')))
    },
    dispose: localFiles.dispose,
  }
}
