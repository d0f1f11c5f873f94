import * as v from 'valibot'

import { extensionOf } from '@/lib/files/fileKinds'
import type { FileEntry } from '@/types/files'

/** What to ask for in `additional`, so that a reply fills a `FileEntry`. */
export const ENTRY_FIELDS = ['size', 'time']

export const entrySchema = v.object({
  path: v.string(),
  name: v.string(),
  isdir: v.boolean(),
  additional: v.optional(
    v.object({
      size: v.optional(v.number()),
      time: v.optional(v.object({ mtime: v.number() })),
    }),
  ),
})

export function toFileEntry(entry: v.InferOutput<typeof entrySchema>): FileEntry {
  const { path, name, isdir, additional } = entry
  return {
    path,
    name,
    isDir: isdir,
    // A folder's own size says nothing about its content.
    size: isdir ? 0 : (additional?.size ?? 0),
    mtime: (additional?.time?.mtime ?? 0) * 1000,
    ext: isdir ? '' : extensionOf(name),
  }
}
