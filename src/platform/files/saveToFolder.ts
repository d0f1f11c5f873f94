import { randomUUID } from 'expo-crypto'
import { Directory } from 'expo-file-system'
import * as v from 'valibot'

import { numberedName } from '@/lib/files/freeName'
import { nameOf } from '@/lib/files/paths'
import { SCRATCH_FOLDER } from '@/lib/transfers/localPaths'
import type { LocalPath } from '@/types/localFiles'

import { fileToRead } from './fileUris'
import { phoneLocalFiles } from './phoneLocalFiles'

export async function saveToFolder(paths: LocalPath[]): Promise<boolean> {
  const folder = await unlessRefusedWith('ERR_PICKER_CANCELLED', Directory.pickDirectoryAsync())
  if (folder === 'refused') return false
  for (const path of paths) {
    if (!(await tryToCopy(path, folder))) await copyUnderFreeName(path, folder)
  }
  return true
}

/** A file keeps its name when it is copied to another app's folder, so a copy is renamed first. */
async function copyUnderFreeName(path: LocalPath, folder: Directory): Promise<void> {
  const scratch = `${SCRATCH_FOLDER}/${randomUUID()}`
  const numbered = (number: number) => `${scratch}/${numberedName(nameOf(path), number)}`
  try {
    await phoneLocalFiles.copy(path, numbered(2))
    for (let number = 2; !(await tryToCopy(numbered(number), folder)); number += 1) {
      await phoneLocalFiles.move(numbered(number), numbered(number + 1))
    }
  } finally {
    phoneLocalFiles.remove(scratch)
  }
}

/** Resolves to false if the name is taken. Such a folder lists ids, which need not hold the names. */
async function tryToCopy(path: LocalPath, folder: Directory): Promise<boolean> {
  const copying = fileToRead(path).copy(folder)
  return (await unlessRefusedWith('ERR_DESTINATION_ALREADY_EXISTS', copying)) !== 'refused'
}

async function unlessRefusedWith<Result>(
  code: string,
  work: Promise<Result>,
): Promise<Result | 'refused'> {
  try {
    return await work
  } catch (error) {
    if (v.is(v.object({ code: v.literal(code) }), error)) return 'refused'
    throw error
  }
}
