import * as v from 'valibot'

import { md5Hex } from '@/lib/md5'
import { ENCODING_LABELS } from '@/lib/preview/encodings'
import type { CoreDeps } from '@/stores/coreDeps'
import { createServerCache } from '@/stores/servers/serverCacheStore'
import type { Unsubscribe } from '@/types/device'
import type { SourcePath } from '@/types/fileSource'
import type { TextEncoding } from '@/types/text'

const MAX_PER_SOURCE = 200

const choicesSchema = v.array(
  v.object({ folderHash: v.string(), encoding: v.picklist(ENCODING_LABELS) }),
)

/** How the text files and subtitles of a folder are read: as UTF-8, unless the user chose. */
export interface FolderEncodings {
  of: (folder: SourcePath) => TextEncoding
  choose: (folder: SourcePath, encoding: TextEncoding) => void
  onChange: (listener: () => void) => Unsubscribe
}

export function createFolderEncodings(deps: CoreDeps): FolderEncodings {
  const cache = createServerCache(deps, 'folderEncodings', choicesSchema)
  const choicesOn = (sourceId: string) => cache.valueFor(sourceId).read() ?? []

  return {
    of({ sourceId, path }) {
      const folderHash = md5Hex(path)
      const choice = choicesOn(sourceId).find((each) => each.folderHash === folderHash)
      return choice?.encoding ?? 'utf-8'
    },

    choose({ sourceId, path }, encoding) {
      const folderHash = md5Hex(path)
      const others = choicesOn(sourceId).filter((each) => each.folderHash !== folderHash)
      cache.valueFor(sourceId).write([...others, { folderHash, encoding }].slice(-MAX_PER_SOURCE))
    },

    onChange: cache.store.subscribe,
  }
}
