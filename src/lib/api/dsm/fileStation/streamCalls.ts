import type { Dsm } from '@/lib/api/dsm/core/dsm'
import type { StreamCalls } from '@/types/media'

import { openStream } from './stream'

export function streamCalls(dsm: Dsm): StreamCalls {
  return {
    openStream: (path, signal) => openStream(dsm, path, signal),
    streamUrl: async (path) => (await openStream(dsm, path)).url,
  }
}
