import type { Dsm } from '@/lib/api/dsm/core/dsm'
import type { BrowseCalls } from '@/types/files'

import { listFolder, listPage } from './listing'
import { lookUp } from './lookUp'
import { fetchThumbnail } from './thumbnail'

export function browseCalls(dsm: Dsm): BrowseCalls {
  return {
    list: (path, options) => listFolder(dsm, path, options),
    listPage: (path, options) => listPage(dsm, path, options),
    lookUp: (paths) => lookUp(dsm, paths),
    fetchThumbnail: (path, save) => fetchThumbnail(dsm, path, save),
  }
}
