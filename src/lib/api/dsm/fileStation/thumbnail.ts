import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { queryTarget } from '@/lib/api/dsm/core/encode'
import type { HttpTarget } from '@/types/http'

export function fetchThumbnail<Result>(
  dsm: Dsm,
  path: string,
  save: (target: HttpTarget) => Promise<Result>,
): Promise<Result> {
  // The next size up is sometimes the original, of many megabytes.
  const params = { path, size: 'small' }
  const call = { api: 'SYNO.FileStation.Thumb', method: 'get', params } as const
  return dsm.invoke('read', call, (invocation) => save(queryTarget(invocation)))
}
