import { NasError } from '@/lib/api/nasError'
import { quoteName } from '@/lib/files/describeEntry'
import { createPathIndex, type PathIndex } from '@/lib/files/pathIndex'
import { comparablePath } from '@/lib/files/paths'
import type { PathConflict, PathUse, WorkKind } from '@/types/pathGuard'

import type { Identities } from './servers/identitiesStore'
import type { Servers } from './servers/serversStore'

/**
 * The paths that unfinished work reads or changes. Any number may read a path, but whatever changes
 * it needs it alone: DSM would delete a folder while it is being copied or downloaded.
 */
export interface PathGuard {
  /** Work does not conflict with what it holds itself. */
  findConflict: (use: PathUse, workId?: string) => PathConflict | null
  /** Holds the paths in place of the work's earlier ones. Throws `pathInUse` at a conflict. */
  claim: (workId: string, use: PathUse) => void
  /** The same without the check, for stored work that is taken up at launch. */
  claimUnchecked: (workId: string, use: PathUse) => void
  release: (workId: string) => void
}

type ServerIndex = { reads: PathIndex; changes: PathIndex }

const REFUSALS: Record<WorkKind, (name: string) => string> = {
  job: (name) => `A job is still working on ${name}. Wait for it, or cancel it.`,
  transfer: (name) => `A transfer still needs ${name}. Wait for it, or cancel it.`,
  rename: (name) => `Another change to ${name} is under way. Wait for it.`,
  taskRemoval: (name) => `A download task's files are being removed from ${name}. Wait for that.`,
}

export function createPathGuard(servers: Servers, identities: Identities): PathGuard {
  const held = new Map<string, PathUse>()
  const indexes = new Map<string, ServerIndex>()

  function toComparable(use: PathUse): PathUse {
    const username = servers.find(use.serverId)?.username
    const convert = (paths: string[]) => paths.map((path) => comparablePath(path, username))
    return { ...use, reads: convert(use.reads), changes: convert(use.changes) }
  }

  function indexOf(serverId: string): ServerIndex {
    const index = indexes.get(serverId) ?? { reads: createPathIndex(), changes: createPathIndex() }
    indexes.set(serverId, index)
    return index
  }

  function findConflict(
    use: PathUse,
    workId?: string,
    wanted = toComparable(use),
  ): PathConflict | null {
    const onSameNas = [...indexes.keys()]
      .filter((id) => id === use.serverId || identities.compareNas(id, use.serverId) === 'same')
      .map(indexOf)
    const changed = onSameNas.map(({ changes }) => changes)
    const read = onSameNas.map(({ reads }) => reads)

    function findAmong(access: 'reads' | 'changes', rivals: PathIndex[]): PathConflict | null {
      for (const index of rivals) {
        const found = index.findHeld(wanted[access], workId)
        const kind = found && held.get(found.holder)?.kind
        if (kind) return { workId: found.holder, kind, path: use[access][found.position] }
      }
      return null
    }

    return findAmong('changes', [...changed, ...read]) ?? findAmong('reads', changed)
  }

  function claimUnchecked(workId: string, use: PathUse, comparable = toComparable(use)): void {
    release(workId)
    held.set(workId, comparable)
    indexOf(use.serverId).reads.add(workId, comparable.reads)
    indexOf(use.serverId).changes.add(workId, comparable.changes)
  }

  function release(workId: string): void {
    const use = held.get(workId)
    if (!use) return
    held.delete(workId)
    indexOf(use.serverId).reads.remove(workId, use.reads)
    indexOf(use.serverId).changes.remove(workId, use.changes)
  }

  function claim(workId: string, use: PathUse): void {
    const comparable = toComparable(use)
    const conflict = findConflict(use, workId, comparable)
    if (conflict) {
      const message = REFUSALS[conflict.kind](quoteName(conflict.path))
      throw new NasError('invalidInput', message, { errorCode: 'pathInUse' })
    }
    claimUnchecked(workId, use, comparable)
  }

  return { findConflict, claim, claimUnchecked, release }
}
