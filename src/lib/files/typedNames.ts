import type { Move } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import { findNamesakes } from './clashes'
import { alreadyExistsError, notFoundError } from './fileErrors'
import { parseTypedName } from './names'
import { childPath, nameOf, parentOf } from './paths'
import { versionOf } from './versions'

/** A name that was left as it is stays exactly so, even if it has stray spaces or decomposed accents. */
export function pathAfterRename(path: string, text: string): string {
  return text === nameOf(path) ? path : childPath(parentOf(path), parseTypedName(text))
}

// Renaming and creating look the name up first. If the answer is lost, a second look-up shows what
// happened.

export async function renameUnlessTaken(
  client: NasClient,
  path: string,
  newPath: string,
): Promise<Move> {
  const [item, namesake] = await findNamesakes(client, [path, newPath])
  if (!item) throw notFoundError()
  // A drive that ignores letter case finds the item itself under its new name, so DSM decides.
  const changesOnlyCase = newPath.toLowerCase() === path.toLowerCase()
  if (namesake && namesake.path !== path && !changesOnlyCase) throw alreadyExistsError()
  await client.rename(path, nameOf(newPath))
  return { source: path, target: newPath, version: versionOf(item) }
}

export async function createFolderUnlessTaken(client: NasClient, path: string): Promise<string> {
  const [namesake] = await findNamesakes(client, [path])
  if (namesake) throw alreadyExistsError()
  return client.createFolder(parentOf(path), nameOf(path))
}
