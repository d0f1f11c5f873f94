import { attemptAsync } from 'es-toolkit'

import { noDefaultFolderError } from '@/lib/api/dsm/downloadStation/destination'
import { hasKind } from '@/lib/api/nasError'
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

export interface Torrents {
  /** Uploads the file, so that its content can be chosen from. Nothing starts yet. */
  inspect: (serverId: string, file: PickedFile) => Promise<TorrentDraft>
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

  async function inspect(serverId: string, file: PickedFile): Promise<TorrentDraft> {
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
      const client = connections.clientFor(serverId)
      // A read says why a server cannot be used, where an upload would only lose its answer.
      await client.defaultTaskFolder()
      return await client.uploadTorrent(path)
    } finally {
      localFiles.remove(folder)
    }
  }

  async function startIn(
    { serverId, path }: ServerPath,
    draft: TorrentDraft,
    fileIndexes: number[],
  ): Promise<void> {
    const olderIds = new Set((await lists.read(serverId)).map(({ id }) => id))
    const isItsTask = ({ id, title }: DownloadTask) => title === draft.title && !olderIds.has(id)

    const client = connections.clientFor(serverId)
    const [error] = await attemptAsync(() => client.startTorrent(draft.id, path, fileIndexes))
    const tasks = await lists.tryRead(serverId)
    const hasArrivedUnanswered = hasKind(error, 'answerLost') && tasks?.some(isItsTask)
    if (error && !hasArrivedUnanswered) throw error
  }

  return {
    inspect,

    async start({ serverId, path }, draft, fileIndexes) {
      const link = draft.title
      let lacksDefaultFolder = false
      try {
        const defaultFolder = await connections.clientFor(serverId).defaultTaskFolder()
        lacksDefaultFolder = defaultFolder === null
        const folder = path === ROOT ? defaultFolder : path
        if (folder === null) throw noDefaultFolderError()

        await startIn({ serverId, path: folder }, draft, fileIndexes)
        return { results: [{ link, outcome: 'added', reason: null }], lacksDefaultFolder }
      } catch (error) {
        const outcome = hasKind(error, 'answerLost') ? 'unknown' : 'failed'
        return { results: [{ link, outcome, reason: describeError(error) }], lacksDefaultFolder }
      }
    },

    discard: async (serverId, draft) => connections.clientFor(serverId).discardTorrent(draft.id),
  }
}
