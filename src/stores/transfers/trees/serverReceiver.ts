import { once } from 'es-toolkit'

import { appError } from '@/lib/errorCodes'
import { temporaryName } from '@/lib/files/names'
import { childPath, parentOf } from '@/lib/files/paths'
import { versionOf } from '@/lib/files/versions'
import { newReplacement } from '@/lib/transfers/transfer'
import type { CoreDeps } from '@/stores/coreDeps'
import type { TemporaryFolders } from '@/stores/transfers/temporaryFolders'
import type { FileEntry } from '@/types/files'
import type { Replacement } from '@/types/transfers'

import type { AcrossAttempt } from './acrossAttempt'
import { compareChecksums, createChecksums } from './checksums'
import { createFetchTurns } from './fetchTurns'
import { createPhoneRoom } from './phoneRoom'
import { removeBadCopy, removeSourceFile, removeSourceFolder } from './removeSource'
import { createFileSender, uploadIdOf } from './sendTreeFile'
import type { Receiver } from './treeAttempt'

// Twice what the phone holds, so that files which are only being checked keep no others waiting.
const FILES_AT_ONCE = 20

// A server's clock may be this far ahead. A later date is a wrong one, such as a camera's.
const MAX_CLOCK_LEAD_MS = 5 * 60_000

export function createServerReceivers(
  deps: CoreDeps,
  temporaryFolders: TemporaryFolders,
): (attempt: AcrossAttempt) => Receiver {
  const fetchInTurn = createFetchTurns()
  const withRoom = createPhoneRoom(deps.services.localFiles)
  const readChecksum = createChecksums(deps)

  return (attempt) => {
    const { transfer, target, targetPathOf, atTarget, note } = attempt
    const sendFile = createFileSender(attempt, {
      temporaryFolders,
      withRoom,
      fetchInTurn,
      readChecksum,
    })
    const lookUpCopies = (files: FileEntry[]) =>
      atTarget((client) => client.lookUp(files.map(({ path }) => targetPathOf(path))))

    /** Replace has been asked for these very bytes, so there the size and time are not enough. */
    async function hasArrived(file: FileEntry, existing: FileEntry): Promise<boolean> {
      if (versionOf(existing) !== versionOf(file)) return false
      if (target.clash?.choice !== 'replace') return true
      return (await compareChecksums(attempt, file, existing.path, readChecksum)) === 'same'
    }

    /** Resolves to the copy, or to null if Merge skips the file. */
    async function copyFile(
      file: FileEntry,
      existing: FileEntry | null,
      onProgress: (bytes: number) => void,
    ): Promise<FileEntry | null> {
      const begun = attempt.tree().replacements[uploadIdOf(attempt, file)]
      if (existing && !begun && (await hasArrived(file, existing))) return existing
      if (existing && target.clash?.choice === 'merge') return null

      await sendFile(file, begun ?? (existing && replacementFor(attempt, existing)), onProgress)
      const [copy] = await lookUpCopies([file])
      if (copy?.size === file.size) return copy
      if (copy) await removeBadCopy(attempt, file)
      throw appError('copyDiffers')
    }

    return {
      filesAtOnce: FILES_AT_ONCE,

      async makeFolder(folder) {
        const path = await atTarget((client) => client.ensureFolder(targetPathOf(folder)))
        deps.folderChanges.emit({ serverId: target.serverId, path: parentOf(path) })
      },

      async prepare(files, isWhole) {
        const found = await lookUpCopies(files)
        const namesakes = new Map(files.map((file, index) => [file, found[index]]))
        const isOneFolder = once(() =>
          isMountedOnBoth(attempt, parentOf(files[0].path), temporaryFolders),
        )

        return async (file, onProgress) => {
          const existing = namesakes.get(file) ?? null
          const copy = await copyFile(file, existing, onProgress)
          if (!copy) return note('namesSkipped')
          if (!target.isMove || !isWhole) return
          if (!attempt.areTwoMachines()) return note('mayBeOneNas')
          if (target.clash && existing && (await isOneFolder())) return note('oneFolder')
          await removeSourceFile(attempt, { file, copy }, readChecksum)
        }
      },

      async finishFolder(folder) {
        deps.folderChanges.emit({ serverId: target.serverId, path: targetPathOf(folder) })
        if (!target.isMove) return
        await removeSourceFolder(attempt, folder, () =>
          isMountedOnBoth(attempt, folder, temporaryFolders),
        )
        deps.folderChanges.emit({ serverId: transfer.serverId, path: folder })
      },
    }
  }
}

function replacementFor(attempt: AcrossAttempt, existing: FileEntry): Replacement {
  if (!isCoveredByReplace(attempt, existing) || !attempt.areTwoMachines()) {
    throw appError('arrivedMeanwhile')
  }
  return newReplacement(versionOf(existing), attempt.deps.services.createId())
}

/**
 * Of a single file, Replace covers only the version that it showed. In a folder it covers every
 * file but one that was modified since, because a Retry can come days after the question.
 */
function isCoveredByReplace(
  { deps, transfer, target }: AcrossAttempt,
  existing: FileEntry,
): boolean {
  if (target.clash?.choice !== 'replace' || existing.isDir) return false
  if (!transfer.isFolder) return versionOf(existing) === target.clash.oldVersion
  const isModifiedSince =
    existing.mtime > target.clash.chosenAt &&
    existing.mtime <= deps.services.clock.now() + MAX_CLOCK_LEAD_MS
  return !isModifiedSince
}

/**
 * One NAS can mount a folder of another. A file that is on both already may then be a single file,
 * whose checksums agree, and deleting its source would delete it. A new folder shows whether it is.
 */
function isMountedOnBoth(
  { deps, transfer, target, targetPathOf, nas, atTarget }: AcrossAttempt,
  sourceFolder: string,
  temporaryFolders: TemporaryFolders,
): Promise<boolean> {
  const name = temporaryName(deps.services.createId())
  const folder = transfer.isFolder ? targetPathOf(sourceFolder) : parentOf(target.path)
  const place = { serverId: target.serverId, path: childPath(folder, name) }
  return temporaryFolders.keepDuring(place, async () => {
    await atTarget((client) => client.createFolder(folder, name))
    const [seenAtSource] = await nas().lookUp([childPath(sourceFolder, name)])
    return seenAtSource !== null
  })
}
