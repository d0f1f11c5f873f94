import { requireOptionalNativeModule } from 'expo'

import type { LocalPath } from '@/types/localFiles'

import { uriOf } from './fileUris'

interface BackupExclusion {
  excludeFolder: (uri: string) => Promise<void>
}

/** `modules/backup-exclusion` is for iOS only. Android's backup rules already leave all files out. */
export async function excludeFromBackup(folders: LocalPath[]): Promise<void> {
  const native = requireOptionalNativeModule<BackupExclusion>('BackupExclusion')
  await Promise.all(folders.map((folder) => native?.excludeFolder(uriOf(folder))))
}
