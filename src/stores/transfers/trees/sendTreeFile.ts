import { noop, omit } from 'es-toolkit'

import { isTransient } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import { isValidName, temporaryName } from '@/lib/files/names'
import { childPath, nameOf, parentOf } from '@/lib/files/paths'
import { assertFreeSpace } from '@/lib/transfers/limits'
import { workingFolderOf } from '@/lib/transfers/localPaths'
import { newTransfer } from '@/lib/transfers/transfer'
import { reasonOf } from '@/lib/transfers/trees/targetError'
import { isSendableName } from '@/lib/transfers/uploadName'
import { runReplacement } from '@/stores/transfers/runReplacement'
import { runUpload } from '@/stores/transfers/runUpload'
import { stageFile } from '@/stores/transfers/stagedFiles'
import type { TemporaryFolders } from '@/stores/transfers/temporaryFolders'
import { clientUnlessStopped, type TransferAttempt } from '@/stores/transfers/transferAttempt'
import type { FileEntry } from '@/types/files'
import type { LocalPath } from '@/types/localFiles'
import type { Replacement, Transfer } from '@/types/transfers'

import type { AcrossAttempt } from './acrossAttempt'
import { compareChecksums, type ReadChecksum } from './checksums'
import { fetchTreeFile, idOfTreeFile } from './fetchTreeFile'
import type { FetchInTurn } from './fetchTurns'
import type { WithRoom } from './phoneRoom'

interface Parts {
  temporaryFolders: TemporaryFolders
  withRoom: WithRoom
  fetchInTurn: FetchInTurn
  readChecksum: ReadChecksum
}

type SendFile = (
  file: FileEntry,
  replacement: Replacement | null,
  onProgress: (bytes: number) => void,
) => Promise<void>

export function uploadIdOf(attempt: AcrossAttempt, file: FileEntry): string {
  return `${idOfTreeFile(attempt, file)}/upload`
}

/** DSM has said that it stored this upload under a free name, so the file there is nobody else's. */
export function isOwnCopy(attempt: AcrossAttempt, file: FileEntry): boolean {
  return attempt.deps.services.localFiles.exists(sentMarkOf(attempt, file))
}

function sentMarkOf(attempt: AcrossAttempt, file: FileEntry): LocalPath {
  return `${workingFolderOf(idOfTreeFile(attempt, file))}/sent`
}

/** Takes one file through the phone. Its download and its upload each count for half its progress. */
export function createFileSender(
  attempt: AcrossAttempt,
  { temporaryFolders, withRoom, fetchInTurn, readChecksum }: Parts,
): SendFile {
  const { deps, signal, target, tree, save } = attempt
  const { localFiles, fileTransport } = deps.services
  const roomFor = ({ size }: FileEntry) => size * (fileTransport.copiesUploads ? 2 : 1)

  async function fetchAndStage(
    file: FileEntry,
    upload: Transfer,
    onProgress: (bytes: number) => void,
  ): Promise<void> {
    if (localFiles.namesIn(workingFolderOf(upload.id)).length > 0) return
    const hasBegun = localFiles.exists(workingFolderOf(idOfTreeFile(attempt, file)))
    if (!hasBegun) await assertFreeSpace(localFiles, roomFor(file))
    const fetched = await fetchInTurn(
      { serverId: attempt.transfer.serverId, size: file.size },
      (onTurnProgress) =>
        fetchTreeFile(attempt, file, (bytes) => {
          onTurnProgress(bytes)
          onProgress(bytes)
        }),
    )
    if (localFiles.sizeOf(fetched) !== file.size) throw appError('sourceChanged')
    await stageFile(deps.services, fetched, upload)
  }

  async function assertNotDamaged(file: FileEntry, copyPath: string): Promise<void> {
    const sameness =
      target.isMove && (await compareChecksums(attempt, file, copyPath, readChecksum))
    if (sameness === 'different') throw appError('copyDiffers')
  }

  /** The replacement is stored until it has ended, so that a restart looks before it swaps again. */
  async function replace(
    file: FileEntry,
    upload: TransferAttempt,
    first: Replacement,
  ): Promise<void> {
    const { id } = upload.transfer
    const store = (replacement: Replacement) =>
      save({ replacements: { ...tree().replacements, [id]: replacement } })
    const isSwapping = () => tree().replacements[id]?.isSwapping
    async function forget(): Promise<void> {
      await save({ replacements: omit(tree().replacements, [id]) })
      temporaryFolders.deleteUnused()
    }

    // A swap that is stopped half way could leave neither file, so a cancel waits for it.
    const controller = new AbortController()
    const stopUnlessSwapping = () => isSwapping() || controller.abort()
    await store(first)
    signal.addEventListener('abort', stopUnlessSwapping)
    if (signal.aborted) stopUnlessSwapping()
    try {
      const patch = ({ replacement }: Partial<Transfer>) => store(replacement ?? first)
      await runReplacement(
        { ...upload, patch, signal: controller.signal },
        first,
        temporaryFolders,
        (path) => assertNotDamaged(file, path),
      )
      await forget()
    } catch (error) {
      if (!isTransient(reasonOf(error)) && !isSwapping()) await forget()
      throw error
    } finally {
      signal.removeEventListener('abort', stopUnlessSwapping)
    }
  }

  /** For a name that the upload's header cannot carry. A rename never replaces anything. */
  async function uploadAndRename(upload: TransferAttempt): Promise<void> {
    const { serverId, remotePath } = upload.transfer
    const path = childPath(parentOf(remotePath), temporaryName(deps.services.createId()))
    await temporaryFolders.keepDuring({ serverId, path }, async () => {
      await runUpload({ ...upload, transfer: { ...upload.transfer, remotePath: path } }, path)
      await upload.nas().rename(path, nameOf(remotePath))
    })
  }

  async function send(file: FileEntry, upload: TransferAttempt): Promise<void> {
    const { id, replacement, remotePath } = upload.transfer
    if (replacement) {
      await replace(file, upload, replacement)
    } else if (!isSendableName(nameOf(remotePath))) {
      await uploadAndRename(upload)
    } else if (await runUpload(upload, remotePath)) {
      localFiles.writeText(sentMarkOf(attempt, file), '')
    }
    localFiles.remove(workingFolderOf(id))
  }

  return async (file, replacement, onProgress) => {
    const transfer = newTransfer({
      id: uploadIdOf(attempt, file),
      serverId: target.serverId,
      direction: 'up',
      remotePath: attempt.targetPathOf(file.path),
      bytesTotal: file.size,
      mtime: file.mtime,
      wasStarted: replacement !== null,
      replacement,
    })
    const name = nameOf(transfer.remotePath)
    const canBeRenamed = isValidName(name) && !replacement
    if (!isSendableName(name) && !canBeRenamed) throw appError('nameNotSendable')
    const upload: TransferAttempt = {
      ...attempt,
      transfer,
      nas: () => clientUnlessStopped(deps, target.serverId),
      onProgress: (bytes) => onProgress((file.size + bytes) / 2),
      releaseSlot: noop,
    }

    await withRoom(roomFor(file), signal, async () => {
      await fetchAndStage(file, transfer, (bytes) => onProgress(bytes / 2))
      await attempt.atTarget(() => attempt.inSlot(transfer, () => send(file, upload)))
    })
  }
}
