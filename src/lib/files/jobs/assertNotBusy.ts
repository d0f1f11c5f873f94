import { throwInvalidInput } from '@/lib/api/nasError'
import { quoteName } from '@/lib/files/describeEntry'
import { pathsWithAncestors } from '@/lib/files/paths'
import type { Plan } from '@/types/jobs'

import { jobKindFor } from './batches'

export interface AffectedPaths {
  reads: string[]
  changes: string[]
}

export function affectedPathsOf({ action, batches }: Plan): AffectedPaths {
  const sources = batches.flatMap(({ paths }) => paths)
  const targets = batches.flatMap((batch) => batch.targets)
  const removesSources = ['move', 'delete'].includes(jobKindFor(action))
  return removesSources
    ? { reads: [], changes: [...sources, ...targets] }
    : { reads: sources, changes: targets }
}

/** DSM would delete a folder while it is still being copied, and both would end up incomplete. */
export function assertNotBusy(wanted: AffectedPaths, running: Plan[]): void {
  for (const taken of running.map(affectedPathsOf)) {
    const busy =
      findOverlap(wanted.changes, [...taken.reads, ...taken.changes]) ??
      findOverlap(wanted.reads, taken.changes)
    if (busy)
      throwInvalidInput(`A job is still working on ${quoteName(busy)}. Wait for it, or cancel it.`)
  }
}

/**
 * Refuses to change a path that a transfer needs. Deleting a file before it has downloaded would
 * lose it.
 */
export function assertNotInTransfer(wanted: AffectedPaths, pathsInTransfer: string[]): void {
  const busy = findOverlap(wanted.changes, pathsInTransfer)
  if (busy)
    throwInvalidInput(`A transfer still needs ${quoteName(busy)}. Wait for it, or cancel it.`)
}

/** A path of either list that is, or holds, a path of the other. */
function findOverlap(some: string[], others: string[]): string | undefined {
  const towardsSome = pathsWithAncestors(some)
  const towardsOthers = pathsWithAncestors(others)
  return (
    others.find((path) => towardsSome.has(path)) ?? some.find((path) => towardsOthers.has(path))
  )
}
