import { freeName } from '@/lib/files/freeName'
import { nameOf } from '@/lib/files/paths'
import { versionOf } from '@/lib/files/versions'
import { md5Hex } from '@/lib/md5'
import { DOWNLOADS_FOLDER, RECEIPTS_FOLDER } from '@/lib/transfers/localPaths'
import type { FileEntry } from '@/types/files'
import type { LocalFiles, LocalPath } from '@/types/localFiles'

/** A folder on one NAS, as one account sees it. */
interface Origin {
  account: string
  path: string
}

/**
 * What a file on the phone is to a file on the NAS: a download of its present version, an untouched
 * download of an older one, or anything else, which is never written over.
 */
type Relation = 'current' | 'outdated' | 'other'

/**
 * The phone cannot give a download its date from the NAS. So each file of a downloaded folder has a
 * receipt: a small file with its version on the NAS and its version on the phone.
 */
export interface Receipts {
  /** The same for every download of this origin, for as long as it exists. */
  localFolder: LocalPath
  relationOf: (local: LocalPath, file: FileEntry) => Promise<Relation>
  /** Call it before `fetched` is moved to `local`. A move keeps the file's time. */
  write: (local: LocalPath, file: FileEntry, fetched: LocalPath) => void
}

/** Call it for one origin at a time, so that two cannot be given the same folder. */
export async function openReceipts(localFiles: LocalFiles, origin: Origin): Promise<Receipts> {
  await removeReceiptsOfDeletedFolders(localFiles)
  const receipts = `${RECEIPTS_FOLDER}/${md5Hex(`${origin.account} ${origin.path}`)}`
  const localFolder = (await findLocalFolder(localFiles, receipts)) ?? makeLocalFolder()

  function makeLocalFolder(): LocalPath {
    const isTaken = (name: string) => localFiles.exists(`${DOWNLOADS_FOLDER}/${name}`)
    const folder = `${DOWNLOADS_FOLDER}/${freeName(nameOf(origin.path), isTaken, { isDir: true })}`
    localFiles.writeText(`${receipts}/folder`, folder)
    localFiles.makeFolder(folder)
    return folder
  }

  const receiptOf = (local: LocalPath, { path }: FileEntry) => `${receipts}/${md5Hex(local + path)}`
  const localVersionOf = (path: LocalPath) =>
    `${localFiles.sizeOf(path)}-${localFiles.modifiedAt(path)}`

  return {
    localFolder,

    async relationOf(local, file) {
      const receipt = receiptOf(local, file)
      if (!localFiles.exists(receipt)) return 'other'
      const [onNas, onPhone] = (await localFiles.readText(receipt)).split(' ')
      if (onNas === versionOf(file)) return 'current'
      return onPhone === localVersionOf(local) ? 'outdated' : 'other'
    },

    write: (local, file, fetched) =>
      localFiles.writeText(receiptOf(local, file), `${versionOf(file)} ${localVersionOf(fetched)}`),
  }
}

async function findLocalFolder(
  localFiles: LocalFiles,
  receipts: LocalPath,
): Promise<LocalPath | null> {
  const record = `${receipts}/folder`
  const folder = localFiles.exists(record) && (await localFiles.readText(record))
  return folder && localFiles.exists(folder) ? folder : null
}

/** A deleted folder's name is free again, and a new folder of that name must not inherit its receipts. */
async function removeReceiptsOfDeletedFolders(localFiles: LocalFiles): Promise<void> {
  for (const name of localFiles.namesIn(RECEIPTS_FOLDER)) {
    const receipts = `${RECEIPTS_FOLDER}/${name}`
    if (!(await findLocalFolder(localFiles, receipts))) localFiles.remove(receipts)
  }
}
