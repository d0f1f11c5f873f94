import { memoize } from 'es-toolkit'

import { ancestorsOf, parentOf, pathWithAncestors, ROOT } from './paths'

/** Who holds which paths. A question costs no more when many are held. */
export interface PathIndex {
  add: (holder: string, paths: string[]) => void
  remove: (holder: string, paths: string[]) => void
  /** The first of the paths that is held itself, has something held inside it or lies in a held folder. */
  findHeld: (paths: string[], except?: string) => { position: number; holder: string } | null
}

export function createPathIndex(): PathIndex {
  // One path has few holders, while a folder can have thousands inside it.
  const holdersAt = new Map<string, readonly string[]>()
  const holdersInside = new Map<string, Set<string>>()

  return {
    add(holder, paths) {
      const onlyHolder = [holder]
      for (const path of paths)
        holdersAt.set(path, holdersAt.get(path)?.concat(holder) ?? onlyHolder)
      for (const folder of ancestorsOf(paths)) {
        holdersInside.set(folder, (holdersInside.get(folder) ?? new Set<string>()).add(holder))
      }
    },

    remove(holder, paths) {
      for (const path of paths) {
        const others = holdersAt.get(path)?.filter((other) => other !== holder)
        if (others?.length) holdersAt.set(path, others)
        else holdersAt.delete(path)
      }
      for (const folder of ancestorsOf(paths)) {
        holdersInside.get(folder)?.delete(holder)
        if (holdersInside.get(folder)?.size === 0) holdersInside.delete(folder)
      }
    },

    findHeld(paths, except) {
      function otherAmong(holders: Iterable<string> | undefined): string | undefined {
        if (!holders) return undefined
        for (const holder of holders) if (holder !== except) return holder
        return undefined
      }
      if (!otherAmong(holdersInside.get(ROOT))) return null

      const holderAround = memoize((folder: string) =>
        otherAmong(pathWithAncestors(folder).flatMap((step) => holdersAt.get(step) ?? [])),
      )
      const holderOf = (path: string) =>
        otherAmong(holdersAt.get(path)) ??
        otherAmong(holdersInside.get(path)) ??
        holderAround(parentOf(path))

      const position = paths.findIndex(holderOf)
      const holder = position >= 0 && holderOf(paths[position])
      return holder ? { position, holder } : null
    },
  }
}
