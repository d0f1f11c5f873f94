import { findNamesakes } from '@/lib/files/clashes'
import { childPath, pathsWithAncestors } from '@/lib/files/paths'
import { versionOf } from '@/lib/files/versions'
import type { JobItems, Placement } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import { NAME_TAKEN, toResults } from './batches'
import { removeIfEmptySteps } from './folderSteps'
import { batchesInTurn, type Leg } from './planRelocation'

/**
 * Adds what each folder's namesake lacks, at any depth. Those become the job's items. What is in
 * both is skipped, and a move removes only the folders that it has emptied.
 */
export async function planMerge(
  client: NasClient,
  kind: 'copy' | 'move',
  folders: Placement[],
): Promise<JobItems> {
  const pairs = [...folders]
  const missing: Leg[] = []
  const skipped: string[] = []

  // The loop also visits the pairs that it adds.
  for (const pair of pairs) {
    const entries = await client.list(pair.source)
    const targets = entries.map(({ name }) => childPath(pair.target, name))
    const found = await findNamesakes(client, targets)
    if (entries.length === 0) skipped.push(pair.source)
    entries.forEach((entry, index) => {
      const { path: source } = entry
      const existing = found[index]
      if (!existing)
        missing.push({
          item: source,
          source,
          target: targets[index],
          version: versionOf(entry),
        })
      else if (entry.isDir && existing.isDir) pairs.push({ source, target: existing.path })
      else skipped.push(source)
    })
  }

  const staying = pathsWithAncestors(skipped)
  const emptied = pairs.map(({ source }) => source).filter((folder) => !staying.has(folder))
  return {
    steps: [...batchesInTurn(kind, missing), ...removeIfEmptySteps(kind === 'move' ? emptied : [])],
    results: toResults(skipped.map((path) => [path, NAME_TAKEN])),
  }
}
