import type { FileEntry } from '@/types/files'
import type { BackgroundJob } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'
import type { Batch } from '@/types/operations'

/** The last that the NAS said of a job. */
export type Ending = Omit<BackgroundJob, 'id' | 'progress'>

/** What the files show of one item. 'nameTaken' is not done, with something else in its place. */
export type Evidence = 'done' | 'notDone' | 'nameTaken' | 'unclear'

type Found = FileEntry | null

/** Resolves to one sign for each of the batch's paths. */
export async function gatherEvidence(
  client: NasClient,
  batch: Batch,
  ending: Ending,
): Promise<Evidence[]> {
  const [sources, targets] = await Promise.all([
    client.lookUp(batch.paths),
    client.lookUp(batch.targets),
  ])
  const endedCleanly = ending.state === 'done' && !ending.skippedSome

  switch (ending.kind) {
    case 'delete':
      return sources.map((source) => (source ? 'notDone' : 'done'))
    case 'move':
      return sources.map((source, index) => signOfMove(source, targets[index]))
    case 'copy':
      return sources.map((source, index) => signOfCopy(source, targets[index], batch, endedCleanly))
    case 'compress': {
      const sign = await signOfZip(client, targets[0])
      return sources.map(() => sign)
    }
    case 'extract':
      return [signOfExtraction(targets, endedCleanly)]
  }
}

function signOfMove(source: Found, target: Found): Evidence {
  if (!target) return 'notDone'
  return source ? 'nameTaken' : 'done'
}

function signOfCopy(source: Found, target: Found, batch: Batch, endedCleanly: boolean): Evidence {
  if (!target) return 'notDone'
  if (!source) return 'unclear'
  if (source.isDir !== target.isDir || source.size !== target.size) return 'nameTaken'
  if (endedCleanly) return 'done'
  // A folder can be half there, and a file that was to be replaced was there anyway.
  const isProof = !source.isDir && !batch.overwrite && source.mtime === target.mtime
  return isProof ? 'done' : 'unclear'
}

/** A zip's table of contents is written last, so only a whole one can be listed. */
async function signOfZip(client: NasClient, zip: Found): Promise<Evidence> {
  if (!zip) return 'notDone'
  return (await client.listArchive(zip.path)) ? 'done' : 'unclear'
}

/** That the files are there proves nothing: a wrong password leaves them all, empty. */
function signOfExtraction(targets: Found[], endedCleanly: boolean): Evidence {
  if (targets.includes(null)) return 'notDone'
  return endedCleanly ? 'done' : 'unclear'
}
