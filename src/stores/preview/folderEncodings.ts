import * as v from 'valibot'

import { md5Hex } from '@/lib/md5'
import { ENCODING_LABELS } from '@/lib/preview/encodings'
import type { CoreDeps } from '@/stores/coreDeps'
import { createServerCache } from '@/stores/servers/serverCacheStore'
import type { Unsubscribe } from '@/types/device'
import type { ServerPath } from '@/types/files'
import type { TextEncoding } from '@/types/text'

const MAX_PER_SERVER = 200

const choicesSchema = v.array(
  v.object({ folderHash: v.string(), encoding: v.picklist(ENCODING_LABELS) }),
)

/** How the text files and subtitles of a folder are read: as UTF-8, unless the user chose. */
export interface FolderEncodings {
  of: (folder: ServerPath) => TextEncoding
  choose: (folder: ServerPath, encoding: TextEncoding) => void
  onChange: (listener: () => void) => Unsubscribe
}

export function createFolderEncodings(deps: CoreDeps): FolderEncodings {
  const cache = createServerCache(deps, 'folderEncodings', choicesSchema)
  const choicesOn = (serverId: string) => cache.valueFor(serverId).read() ?? []

  return {
    of({ serverId, path }) {
      const folderHash = md5Hex(path)
      const choice = choicesOn(serverId).find((each) => each.folderHash === folderHash)
      return choice?.encoding ?? 'utf-8'
    },

    choose({ serverId, path }, encoding) {
      const folderHash = md5Hex(path)
      const others = choicesOn(serverId).filter((each) => each.folderHash !== folderHash)
      cache.valueFor(serverId).write([...others, { folderHash, encoding }].slice(-MAX_PER_SERVER))
    },

    onChange: cache.store.subscribe,
  }
}
