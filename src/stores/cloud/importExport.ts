import {
  badListFile,
  LIST_FILE_NAME,
  MAX_LIST_FILE_BYTES,
  readListFile,
  writeListFile,
} from '@/lib/cloud/listFile'
import { UserFacingError } from '@/lib/errors'
import { SCRATCH_FOLDER } from '@/lib/transfers/localPaths'
import type { CoreDeps } from '@/stores/coreDeps'
import type { ImportReport } from '@/types/cloud'
import type { FileServices } from '@/types/localFiles'

import { mergeIn } from './mergeIn'

export function exportServerList({ services, servers }: CoreDeps): Promise<void> {
  return shareText(services, LIST_FILE_NAME, writeListFile(servers.store.getState()))
}

/** Resolves to null if the user picks no file. */
export async function importServerList({
  services,
  servers,
}: CoreDeps): Promise<ImportReport | null> {
  const [picked] = await services.fileDialogs.pickDocuments({ multiple: false })
  if (!picked) return null
  if (picked.size > MAX_LIST_FILE_BYTES) {
    throw new UserFacingError('This file is over 1 MiB, which is too large for a server list.')
  }
  // iOS refuses to read a file that is not text.
  const text = await services.localFiles.readText(picked.uri).catch(() => {
    throw badListFile()
  })
  const file = readListFile(text)
  return { ...(await mergeIn(servers, file)), problems: file.problems }
}

/** The file stays until the next launch, as Android's receiver reads it after the sheet closes. */
export async function shareText(services: FileServices, name: string, text: string): Promise<void> {
  const path = `${SCRATCH_FOLDER}/${name}`
  services.localFiles.writeText(path, text)
  await services.fileDialogs.share(path)
}
