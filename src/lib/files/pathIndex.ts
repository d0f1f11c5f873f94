import { pathsWithAncestors, pathWithAncestors } from './paths'

/** Who holds which paths. A question costs the depth of its path, however many are held. */
export interface PathIndex {
  add: (holder: string, paths: string[]) => void
  remove: (holder: string, paths: string[]) => void
  /** A holder of the path itself, of something inside it, or of a folder around it. */
  findHolder: (path: string, except?: string) => string | undefined
}

type HoldersByPath = Map<string, Set<string>>

export function createPathIndex(): PathIndex {
  const at: HoldersByPath = new Map()
  const atOrBelow: HoldersByPath = new Map()

  return {
    add(holder, paths) {
      paths.forEach((path) => addHolder(at, path, holder))
      pathsWithAncestors(paths).forEach((path) => addHolder(atOrBelow, path, holder))
    },
    remove(holder, paths) {
      paths.forEach((path) => removeHolder(at, path, holder))
      pathsWithAncestors(paths).forEach((path) => removeHolder(atOrBelow, path, holder))
    },
    findHolder(path, except) {
      const around = pathWithAncestors(path).map((folder) => at.get(folder))
      for (const holders of [atOrBelow.get(path), ...around]) {
        for (const holder of holders ?? []) if (holder !== except) return holder
      }
      return undefined
    },
  }
}

function addHolder(holders: HoldersByPath, path: string, holder: string): void {
  holders.set(path, (holders.get(path) ?? new Set<string>()).add(holder))
}

function removeHolder(holders: HoldersByPath, path: string, holder: string): void {
  holders.get(path)?.delete(holder)
  if (holders.get(path)?.size === 0) holders.delete(path)
}
