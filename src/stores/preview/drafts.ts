import * as v from 'valibot'

import { appError } from '@/lib/errorCodes'
import { md5Hex } from '@/lib/md5'
import { type Format, readJson, writeJson } from '@/lib/storage/versionedJson'
import type { CoreDeps } from '@/stores/coreDeps'
import type { ServerPath } from '@/types/files'
import type { Draft } from '@/types/text'

// A draft of a `.env` holds secrets, and the cache is the one folder that no backup includes.
const DRAFTS_FOLDER = 'cache/drafts'

const draftFormat: Format<Draft> = {
  version: 1,
  schema: v.object({
    text: v.string(),
    lineEnding: v.picklist(['\n', '\r\n', '\r']),
    hasByteOrderMark: v.boolean(),
    baseVersion: v.string(),
  }),
}

/** Edits that have not reached the NAS, one for each file. They outlive the app. */
export interface Drafts {
  read: (file: ServerPath) => Promise<Draft | null>
  write: (file: ServerPath, draft: Draft) => void
  remove: (file: ServerPath) => void
}

export function createDrafts({ services, servers, toasts }: CoreDeps): Drafts {
  const { localFiles } = services
  const pathOf = ({ serverId, path }: ServerPath) => `${DRAFTS_FOLDER}/${serverId}/${md5Hex(path)}`

  servers.onRemoved((serverId) => localFiles.remove(`${DRAFTS_FOLDER}/${serverId}`))

  return {
    async read(file) {
      if (!localFiles.exists(pathOf(file))) return null
      return readJson(draftFormat, await localFiles.readText(pathOf(file)))
    },

    write(file, draft) {
      try {
        localFiles.writeText(pathOf(file), writeJson(draftFormat, draft))
      } catch {
        toasts.showError(appError('storageFailed'))
      }
    },

    remove: (file) => localFiles.remove(pathOf(file)),
  }
}
