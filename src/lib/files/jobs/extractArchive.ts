import { hasCode, hasKind } from '@/lib/api/nasError'
import { errorCodeOf } from '@/lib/errorCodes'
import { type ArchivePreview, createFreeFolder, previewArchive, stemOf } from '@/lib/files/archives'
import { WRONG_ARCHIVE_PASSWORD } from '@/lib/files/fileErrors'
import { assertDestination } from '@/lib/files/guards'
import { childPath, parentOf } from '@/lib/files/paths'
import type { NameClashChoice } from '@/types/clashes'
import type { ExtractQuestions, FinishedJob, JobNote } from '@/types/jobs'

import { batchOf, isAllDone, type JobContext, placementBatches } from './batches'

/** Where one try puts the archive's content. */
interface ExtractTarget {
  destination: string
  targets: string[]
  /**
   * None of the archive's names was taken beforehand, so any file with such a name came out of it.
   */
  wasClear: boolean
  overwrite?: boolean
  note?: JobNote
}

const CHOICES: NameClashChoice[] = ['newFolder', 'skip', 'replace']
const KEPT: JobNote = { kind: 'keptExisting' }

/** Resolves to null if the user cancels before anything is written. The password stays in here. */
export async function extractArchive(
  context: JobContext,
  archivePath: string,
  folder: string,
  { askAboutClash, askForPassword }: ExtractQuestions,
): Promise<FinishedJob | null> {
  const { client, run, dismiss } = context
  let password: string | undefined

  async function obtainPassword(): Promise<boolean> {
    password = await askForPassword({ archivePath, wasWrong: password !== undefined })
    return password !== undefined
  }

  async function preview(): Promise<ArchivePreview | null> {
    try {
      return await previewArchive(client, archivePath, folder, password)
    } catch (error) {
      if (!hasCode(error, WRONG_ARCHIVE_PASSWORD)) throw error
      return (await obtainPassword()) ? preview() : null
    }
  }

  async function inNewFolder(name = stemOf(archivePath)): Promise<ExtractTarget> {
    const destination = await createFreeFolder(client, folder, name)
    return { destination, targets: [destination], wasClear: true }
  }

  async function unpack(target: ExtractTarget): Promise<FinishedJob> {
    const { destination, note } = target
    const batches = [batchOf([archivePath], target)]
    const finishedJob = await run(
      { action: 'extract', destination, note, batches, results: [] },
      password,
    )
    const isLocked = finishedJob.results.some(
      ({ error }) => error === 'archiveLocked' || error === `file:${WRONG_ARCHIVE_PASSWORD}`,
    )
    if (!isLocked || !(await obtainPassword())) return finishedJob

    // A failed try leaves empty files, which the next would skip. They can be overwritten only
    // where they cannot be the user's own.
    const leftovers: JobNote = { kind: 'emptyFilesLeft', folder }
    const next = target.wasClear
      ? { ...target, overwrite: true }
      : { ...(await inNewFolder()), note: leftovers }
    dismiss(finishedJob.id)
    return unpack(next)
  }

  /** Extracting straight over files would empty them if the password or the archive were bad. */
  async function unpackThenReplace(): Promise<FinishedJob> {
    const target = await inNewFolder(`${stemOf(archivePath)} (extracted)`)
    const finishedJob = await unpack(target)
    return isAllDone(finishedJob)
      ? replaceWithExtracted(context, finishedJob, target.destination)
      : finishedJob
  }

  assertDestination(folder)
  const content = await preview()
  if (!content) return null
  const { targets, clashes } = content
  if (!targets) return unpack({ destination: folder, targets: [], wasClear: false, note: KEPT })
  if (clashes.length === 0) return unpack({ destination: folder, targets, wasClear: true })

  const answer = await askAboutClash({
    existing: clashes[0],
    choices: CHOICES,
    othersLeft: clashes.length - 1,
    isOneDecision: true,
  })
  if (!answer) return null
  if (answer.choice === 'replace') return unpackThenReplace()
  if (answer.choice === 'newFolder') return unpack(await inNewFolder())
  return unpack({ destination: folder, targets, wasClear: false, note: KEPT })
}

/** Moves all that was extracted into a temporary folder up over the files beside that folder. */
async function replaceWithExtracted(
  context: JobContext,
  extraction: FinishedJob,
  temporary: string,
): Promise<FinishedJob> {
  let move: FinishedJob
  try {
    move = await moveContentUp(context, temporary)
  } catch (error) {
    if (hasKind(error, 'cancelled')) throw error
    return { ...extraction, note: { kind: 'nothingReplaced', error: errorCodeOf(error) } }
  }
  if (!isAllDone(move)) return { ...move, note: { kind: 'restIsIn', folder: temporary } }

  const isRemoved = await removeIfEmpty(context, temporary).catch(() => false)
  const note: JobNote | undefined = isRemoved
    ? undefined
    : { kind: 'folderLeft', folder: temporary }
  return { ...extraction, destination: parentOf(temporary), note }
}

async function moveContentUp({ client, run }: JobContext, folder: string): Promise<FinishedJob> {
  const destination = parentOf(folder)
  const entries = await client.list(folder)
  const placements = entries.map(({ path, name }) => ({
    source: path,
    target: childPath(destination, name),
  }))
  const batches = placementBatches(placements, { overwrite: true })
  return run({ action: 'move', destination, batches, results: [] })
}

async function removeIfEmpty({ client, run }: JobContext, folder: string): Promise<boolean> {
  const entries = await client.list(folder)
  if (entries.length > 0) return false
  const batches = [batchOf([folder])]
  return isAllDone(await run({ action: 'delete', destination: null, batches, results: [] }))
}
