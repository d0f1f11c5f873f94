import { Directory } from 'expo-file-system'
import * as v from 'valibot'

import type { LocalPath } from '@/types/localFiles'

import { fileToRead } from './locate'

const cancelledSchema = v.object({ code: v.literal('ERR_PICKER_CANCELLED') })

export async function saveToFolder(paths: LocalPath[]): Promise<boolean> {
  const folder = await pickFolder()
  if (!folder) return false
  for (const path of paths) await fileToRead(path).copy(folder)
  return true
}

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync()
  } catch (error) {
    if (v.is(cancelledSchema, error)) return null
    throw error
  }
}
