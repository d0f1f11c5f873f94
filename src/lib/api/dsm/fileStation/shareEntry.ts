import * as v from 'valibot'

import { segmentsOf } from '@/lib/files/paths'
import type { FileEntry } from '@/types/files'

import { entrySchema, toFileEntry } from './entry'

/** File Station tells any account how full the volume under each of its shared folders is. */
export const SHARE_FIELDS = ['time', 'real_path', 'volume_status']

const spaceSchema = v.object({ freespace: v.number(), totalspace: v.number() })

export const shareSchema = v.object({
  ...entrySchema.entries,
  additional: v.optional(
    v.object({
      ...entrySchema.entries.additional.wrapped.entries,
      // A shared folder is still listed when these come in an unknown form.
      real_path: v.fallback(v.nullable(v.string()), null),
      volume_status: v.fallback(v.nullable(spaceSchema), null),
    }),
  ),
})

export function toShareEntry(share: v.InferOutput<typeof shareSchema>): FileEntry {
  const { real_path: realPath, volume_status: space } = share.additional ?? {}
  if (!realPath || !space) return toFileEntry(share)
  const name = nameVolume(segmentsOf(realPath)[0] ?? 'volume')
  const volume = { name, freeBytes: space.freespace, totalBytes: space.totalspace }
  return { ...toFileEntry(share), volume }
}

/** `volume_1` and `volume1` are both 'Volume 1'. */
export function nameVolume(id: string): string {
  return id.replace(/^volume_?/, 'Volume ').trim()
}
