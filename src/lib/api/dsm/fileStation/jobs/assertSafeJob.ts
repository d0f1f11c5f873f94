import { refuse } from '@/lib/api/nasError'
import { assertDestination, assertItems, assertRemovable, withPlainShare } from '@/lib/files/guards'
import { childPath, nameOf, parentOf, pathsLeadingTo, ROOT } from '@/lib/files/paths'
import type { JobKind, JobOptions } from '@/types/jobs'

/** Refuses, before any request, a job that DSM would accept and that could destroy files. */
export function assertSafeJob(kind: JobKind, paths: string[], options: JobOptions): void {
  const { destination, overwrite } = options
  if (kind === 'move' || kind === 'delete') assertRemovable(paths)
  else assertItems(paths)
  if (kind === 'delete') return

  if (new Set(paths.map(nameOf)).size < paths.length) {
    refuse('Two of these items have the same name, so they cannot go to one place.')
  }
  if (kind === 'compress') {
    assertDestination(parentOf(destination ?? paths[0]))
  } else if (kind === 'extract') {
    if (paths.length > 1) refuse('Extract one archive at a time.')
    assertDestination(destination ?? parentOf(paths[0]))
  } else {
    const folder = destination ?? ROOT
    assertDestination(folder, paths)
    if (overwrite) assertSourcesSurvive(paths.map(withPlainShare), withPlainShare(folder))
  }
}

function assertSourcesSurvive(paths: string[], destination: string): void {
  const needed = pathsLeadingTo(paths)
  if (paths.some((path) => needed.has(childPath(destination, nameOf(path))))) {
    refuse('An item cannot replace itself or a folder that holds it.')
  }
}
