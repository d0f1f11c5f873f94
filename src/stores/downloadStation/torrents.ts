import { attemptAsync } from 'es-toolkit'

import { noDefaultFolderError } from '@/lib/api/dsm/downloadStation/destination'
import { hasKind } from '@/lib/api/nasError'
import { linkProblem } from '@/lib/downloadStation/links'
import { describeError, UserFacingError } from '@/lib/errors'
import { ROOT } from '@/lib/files/paths'
import { SCRATCH_FOLDER } from '@/lib/transfers/localPaths'
import type { CoreDeps } from '@/stores/coreDeps'
import type { DownloadTask, TorrentDraft } from '@/types/downloadStation'
import type { ServerPath } from '@/types/files'
import type { LocalPath, PickedFile } from '@/types/localFiles'
import type { SendOutcome } from '@/types/outbox'

import type { TaskLists } from './taskLists'

const MAX_TORRENT_BYTES = 10 * 1024 * 1024

// A torrent is a bencoded dictionary, such as `d8:announce…`, whatever its file is called.
const TORRENT_OPENING = /^d\d{1,3}:/
const OPENING_BYTES = 5

/** It has either a draft whose files are still to be chosen, or a result. */
export interface TorrentUpload extends SendOutcome {
  place: ServerPath
  draft: TorrentDraft | null
}

export interface Torrents {
  /** Download Station may start a torrent of one file at once, so the upload needs a folder. */
  upload: (place: ServerPath, file: PickedFile) => Promise<TorrentUpload>
  /** It never rejects. The one result names the torrent by its title. */
  start: (place: ServerPath, draft: TorrentDraft, fileIndexes: number[]) => Promise<SendOutcome>
  discard: (serverId: string, draft: TorrentDraft) => Promise<void>
}

export function createTorrents({ services, connections }: CoreDeps, lists: TaskLists): Torrents {
  const { localFiles } = services

  async function opensAsTorrent(path: LocalPath): Promise<boolean> {
    const opening = await localFiles.readBytes(path, 0, OPENING_BYTES)
    return TORRENT_OPENING.test(new TextDecoder().decode(opening))
  }

  async function upload(place: ServerPath, file: PickedFile): Promise<TorrentUpload> {
    if (file.size > MAX_TORRENT_BYTES) {
      throw new UserFacingError(`“${file.name}” is too big. A .torrent file can have up to 10 MiB.`)
    }
    const folder = `${SCRATCH_FOLDER}/${services.createId()}`
    const path = `${folder}/upload.torrent`
    try {
      await localFiles.copy(file.uri, path)
      if (file.size < OPENING_BYTES || !(await opensAsTorrent(path))) {
        throw new UserFacingError(`“${file.name}” is not a .torrent file.`)
      }
      return await sendCopy(place, path, file.name)
    } finally {
      localFiles.remove(folder)
    }
  }

  async function sendCopy(
    place: ServerPath,
    copy: LocalPath,
    link: string,
  ): Promise<TorrentUpload> {
    const client = connections.clientFor(place.serverId)
    const defaultFolder = await client.defaultTaskFolder()
    const folder = place.path === ROOT ? defaultFolder : place.path
    const sent = { place, draft: null, lacksDefaultFolder: defaultFolder === null }
    if (folder === null) {
      const reason = describeError(noDefaultFolderError())
      return { ...sent, results: [{ link, outcome: 'failed', reason }] }
    }

    // An uploaded torrent's task has a plain name where others have their link.
    const isItsTask = ({ uri, destination }: DownloadTask) =>
      destination === folder && linkProblem(uri) !== null
    const draft = await makeTask(place.serverId, isItsTask, () =>
      client.uploadTorrent(copy, folder),
    )
    return { ...sent, draft, results: draft ? [] : [{ link, outcome: 'added', reason: null }] }
  }

  /** Resolves to null if the answer was lost and the new task shows in the list all the same. */
  async function makeTask<Answer>(
    serverId: string,
    isItsTask: (task: DownloadTask) => boolean,
    request: () => Promise<Answer>,
  ): Promise<Answer | null> {
    const olderIds = new Set((await lists.read(serverId)).tasks.map(({ id }) => id))
    const [error, answer] = await attemptAsync(request)
    const list = await lists.tryRead(serverId)
    const hasArrived = list?.tasks.some((task) => !olderIds.has(task.id) && isItsTask(task))
    if (error && !(hasKind(error, 'answerLost') && hasArrived)) throw error
    return answer
  }

  return {
    upload,

    async start({ serverId, path }, draft, fileIndexes) {
      const link = draft.title
      let lacksDefaultFolder = false
      try {
        const client = connections.clientFor(serverId)
        const defaultFolder = await client.defaultTaskFolder()
        lacksDefaultFolder = defaultFolder === null
        const folder = path === ROOT ? defaultFolder : path
        if (folder === null) throw noDefaultFolderError()

        const isItsTask = ({ title }: DownloadTask) => title === draft.title
        await makeTask(serverId, isItsTask, () =>
          client.startTorrent(draft.id, folder, fileIndexes),
        )
        return { results: [{ link, outcome: 'added', reason: null }], lacksDefaultFolder }
      } catch (error) {
        const outcome = hasKind(error, 'answerLost') ? 'unknown' : 'failed'
        return { results: [{ link, outcome, reason: describeError(error) }], lacksDefaultFolder }
      }
    },

    discard: async (serverId, draft) => connections.clientFor(serverId).discardTorrent(draft.id),
  }
}
