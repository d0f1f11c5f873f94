import pLimit from 'p-limit'

import { numberedName } from '@/lib/files/freeName'
import { nameOf, parentOf } from '@/lib/files/paths'
import type { CoreDeps } from '@/stores/coreDeps'
import { learnNasId } from '@/stores/servers/learnNasId'
import type { FileEntry } from '@/types/files'
import type { LocalPath } from '@/types/localFiles'

import { fetchTreeFile } from './fetchTreeFile'
import { openReceipts } from './receipts'
import { type DeliverFile, pathBelowRoot, type Receiver, type TreeAttempt } from './treeAttempt'

// The queue's slots limit the requests. Small files that have their bytes wait here for one check.
const FILES_AT_ONCE = 64

export function createPhoneReceivers(deps: CoreDeps): (attempt: TreeAttempt) => Promise<Receiver> {
  const { localFiles } = deps.services
  // Two names on the NAS can be one name on the phone, so files are put in place one at a time.
  const oneAtATime = pLimit(1)

  return async (attempt) => {
    const { serverId, remotePath: path } = attempt.transfer
    const nasId = (await learnNasId(deps, serverId)) ?? serverId
    const account = `${nasId} ${deps.servers.find(serverId)?.username.toLowerCase()}`
    const receipts = await oneAtATime(openReceipts, localFiles, { account, path })
    await attempt.save({ localFolder: receipts.localFolder })

    const localPathOf = (source: string) => receipts.localFolder + pathBelowRoot(attempt, source)

    /** Null if the phone has this version. Beside a file that must stay, it gets a number. */
    async function findPlace(file: FileEntry): Promise<LocalPath | null> {
      const folder = parentOf(localPathOf(file.path))
      for (let number = 1; ; number += 1) {
        const local = `${folder}/${numberedName(nameOf(file.path), number)}`
        if (!localFiles.exists(local)) return local
        const relation = await receipts.relationOf(local, file)
        if (relation !== 'other') return relation === 'outdated' ? local : null
      }
    }

    /** The place is looked for again, since the user may have edited the old copy meanwhile. */
    async function putInPlace(file: FileEntry, fetched: LocalPath): Promise<void> {
      const local = await findPlace(file)
      if (!local) return
      localFiles.remove(local)
      receipts.write(local, file, fetched)
      await localFiles.move(fetched, local)
    }

    const deliver: DeliverFile = async (file, onProgress) => {
      if (!(await findPlace(file))) return
      await oneAtATime(putInPlace, file, await fetchTreeFile(attempt, file, onProgress))
    }

    return {
      filesAtOnce: FILES_AT_ONCE,
      makeFolder: async (folder) => localFiles.makeFolder(localPathOf(folder)),
      prepare: async () => deliver,
    }
  }
}
