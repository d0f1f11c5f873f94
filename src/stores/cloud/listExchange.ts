import {
  badListFile,
  LIST_FILE_NAME,
  MAX_LIST_FILE_BYTES,
  readListFile,
  writeListFile,
} from '@/lib/cloud/listFile'
import { WordedError } from '@/lib/errors'
import { shareText } from '@/lib/transfers/shareText'
import type { Base } from '@/stores/createBase'
import type { ImportReport } from '@/types/cloud'

import { mergeIn } from './mergeIn'

export function exportServerList({ services, servers }: Base): Promise<void> {
  return shareText(services, LIST_FILE_NAME, writeListFile(servers.store.getState()))
}

/** Resolves to null if the user picks no file. */
export async function importServerList({ services, servers }: Base): Promise<ImportReport | null> {
  const [picked] = await services.fileDialogs.pickDocuments({ multiple: false })
  if (!picked) return null
  if (picked.size > MAX_LIST_FILE_BYTES) {
    throw new WordedError('This file is over 1 MiB, which is too large for a server list.')
  }
  // iOS refuses to read a file that is not text.
  const text = await services.localFiles.readText(picked.uri).catch(() => {
    throw badListFile()
  })
  const file = readListFile(text)
  return { ...(await mergeIn(servers, file)), problems: file.problems }
}
