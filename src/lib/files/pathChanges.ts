import type { FileEntry } from '@/types/files'

import { extensionOf } from './fileKinds'
import { nameOf, pathWithAncestors } from './paths'

/** Items of one server that were renamed, moved or deleted. */
export interface PathChange {
  serverId: string
  /** Where each is now, by its old path. Null stands for deleted. */
  newPaths: ReadonlyMap<string, string | null>
}

/** Where a path is after the change, which may have been to a folder around it. */
export function followPath({ newPaths }: PathChange, path: string): string | null {
  const changed = pathWithAncestors(path).find((step) => newPaths.has(step))
  if (!changed) return path
  const newPath = newPaths.get(changed)
  return newPath ? newPath + path.slice(changed.length) : null
}

export function followEntry(change: PathChange, entry: FileEntry): FileEntry | null {
  const path = followPath(change, entry.path)
  if (!path) return null
  if (path === entry.path) return entry
  const name = nameOf(path)
  return { ...entry, path, name, ext: entry.isDir ? '' : extensionOf(name) }
}
