import pLimit from 'p-limit'
import * as v from 'valibot'

import { appError } from '@/lib/errorCodes'
import { followPath, type PathChange } from '@/lib/files/pathChanges'
import { md5Hex } from '@/lib/md5'
import { type Format, readJson, writeJson } from '@/lib/storage/versionedJson'
import type { CoreDeps } from '@/stores/coreDeps'
import type { ServerPath } from '@/types/files'
import type { LocalPath } from '@/types/localFiles'
import type { Draft } from '@/types/text'

// A draft of a `.env` holds secrets, and the cache is the one folder that no backup includes.
const DRAFTS_FOLDER = 'cache/drafts'

interface StoredDraft {
  path: string
  draft: Draft
}

const draftFormat: Format<StoredDraft> = {
  version: 1,
  schema: v.object({
    path: v.string(),
    draft: v.object({
      text: v.string(),
      lineEnding: v.picklist(['\n', '\r\n', '\r']),
      hasByteOrderMark: v.boolean(),
      baseVersion: v.string(),
    }),
  }),
}

/** Edits that have not reached the NAS. Each outlives the app, and follows its file when it moves. */
export interface Drafts {
  read: (file: ServerPath) => Promise<Draft | null>
  write: (file: ServerPath, draft: Draft) => void
  remove: (file: ServerPath) => void
  countOn: (serverId: string) => number
}

export function createDrafts({ services, servers, toasts, pathChanges }: CoreDeps): Drafts {
  const { localFiles } = services
  const folderOf = (serverId: string) => `${DRAFTS_FOLDER}/${serverId}`
  const pathOf = ({ serverId, path }: ServerPath) => `${folderOf(serverId)}/${md5Hex(path)}`
  const remove = (file: ServerPath) => localFiles.remove(pathOf(file))
  const oneAtATime = pLimit(1)

  async function readStored(localPath: LocalPath): Promise<StoredDraft | null> {
    if (!localFiles.exists(localPath)) return null
    return readJson(draftFormat, await localFiles.readText(localPath))
  }

  function store(file: ServerPath, draft: Draft): void {
    localFiles.writeText(pathOf(file), writeJson(draftFormat, { path: file.path, draft }))
  }

  /** A deleted file keeps its draft, since it may come back from the recycle bin. */
  async function follow(change: PathChange): Promise<void> {
    const { serverId } = change
    const folder = folderOf(serverId)
    for (const name of localFiles.namesIn(folder)) {
      const stored = await readStored(`${folder}/${name}`)
      const newPath = stored && followPath(change, stored.path)
      if (!newPath || newPath === stored.path) continue
      store({ serverId, path: newPath }, stored.draft)
      remove({ serverId, path: stored.path })
    }
  }

  servers.onDiscardWork((serverId) => localFiles.remove(folderOf(serverId)))
  pathChanges.subscribe((change) => void oneAtATime(follow, change).catch(toasts.showError))

  return {
    remove,

    async read(file) {
      const stored = await oneAtATime(readStored, pathOf(file))
      return stored?.draft ?? null
    },

    write(file, draft) {
      try {
        store(file, draft)
      } catch {
        toasts.showError(appError('storageFailed'))
      }
    },

    countOn: (serverId) => localFiles.namesIn(folderOf(serverId)).length,
  }
}
