import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { hasKind } from '@/lib/api/nasError'
import { assertDestination, assertRemovable } from '@/lib/files/guards'
import { assertValidName } from '@/lib/files/names'
import { assertValidPath, childPath, nameOf, parentOf } from '@/lib/files/paths'
import type { Rename } from '@/types/nasJobs'

import { lookUp } from './lookUp'

export async function rename(dsm: Dsm, path: string, newName: string): Promise<string> {
  const newPath = childPath(parentOf(path), newName)
  await confirmIfLost(renameMany(dsm, [{ path, newName }]), async () => {
    const [before, after] = await lookUp(dsm, [path, newPath])
    return !before && !!after
  })
  return newPath
}

export async function renameMany(dsm: Dsm, renames: Rename[]): Promise<void> {
  const paths = renames.map(({ path }) => path)
  assertRemovable(paths)
  for (const { path, newName } of renames) {
    assertValidName(newName)
    assertValidPath(childPath(parentOf(path), newName))
  }
  await dsm.write({
    api: 'SYNO.FileStation.Rename',
    method: 'rename',
    params: { path: paths, name: renames.map(({ newName }) => newName) },
    schema: v.unknown(),
  })
}

export async function createFolder(dsm: Dsm, parent: string, name: string): Promise<string> {
  assertValidName(name)
  return makeFolder(dsm, childPath(parent, name), { withParents: false })
}

/**
 * When it is asked to make the parents too, DSM reports success for a folder that already exists.
 */
export async function makeFolder(
  dsm: Dsm,
  path: string,
  { withParents }: { withParents: boolean },
): Promise<string> {
  assertValidPath(path)
  assertDestination(parentOf(path))

  const write = dsm.write({
    api: 'SYNO.FileStation.CreateFolder',
    method: 'create',
    params: { folder_path: [parentOf(path)], name: [nameOf(path)], force_parent: withParents },
    schema: v.unknown(),
  })
  await confirmIfLost(write, async () => {
    const [folder] = await lookUp(dsm, [path])
    return !!folder?.isDir
  })
  return path
}

/** A write without an answer is never sent again. Unless its effect shows, it stays unknown. */
async function confirmIfLost(
  write: Promise<unknown>,
  hasHappened: () => Promise<boolean>,
): Promise<void> {
  try {
    await write
  } catch (error) {
    const isConfirmed = hasKind(error, 'answerLost') && (await hasHappened().catch(() => false))
    if (!isConfirmed) throw error
  }
}
