import { WRONG_ARCHIVE_PASSWORD } from '@/lib/files/fileErrors'
import { trailTo } from '@/lib/files/paths'
import type { BackgroundJob, JobFailure } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'
import type { Batch, Result } from '@/types/operations'

import { type Ending, type Evidence, gatherEvidence } from './evidence'
import { NAME_TAKEN } from './planPlacements'
import { type Finding, resultFor, toResults } from './work'

const DONE: Finding = { verdict: 'done' }
const CANCELLED: Finding = { verdict: 'cancelled', reason: 'It may have been done in part.' }
const UNFINISHED: Finding = { verdict: 'failed', reason: 'The server did not finish it.' }
const UNCONFIRMED: Finding = {
  verdict: 'unknown',
  reason: 'The server did not report the result. Check the destination.',
}
const LOCKED = 'The archive needs its password. The try without it may have left empty files.'

/** Tells what became of each item. Anything but a clean report is checked against the files. */
export async function judgeBatch(
  client: NasClient,
  batch: Batch,
  ending: Ending,
  { isCancelled }: { isCancelled: boolean },
): Promise<Result[]> {
  // A job that was found in DSM's list, for want of an answer, could be an older one just like it.
  const isTrusted = batch.stage === 'answered' && ending.state === 'done' && !ending.skippedSome
  if (isTrusted) return [resultFor(batch, DONE)]
  if (batch.paths.length === 0) return [resultFor(batch, UNCONFIRMED)]

  const evidence = await gatherEvidence(client, batch, ending)
  const hidesSkip = ending.skippedSome && evidence.every((sign) => sign === 'done')
  if (hidesSkip) return [resultFor(batch, UNCONFIRMED)]

  const failures = failuresByItem(batch, ending)
  const wasStopped = isCancelled && ending.state === 'unknown'

  function judgeItem(sign: Evidence, failure: JobFailure | undefined): Finding {
    if (failure) return failedWith(failure)
    if (sign === 'done') return DONE
    if (sign === 'unclear') return UNCONFIRMED
    if (wasStopped) return CANCELLED
    if (sign === 'nameTaken' && ending.skippedSome) return NAME_TAKEN
    const isUnexplained = ending.failures.length > 0 && !failures.some(Boolean)
    return isUnexplained ? failedWith(ending.failures[0]) : UNFINISHED
  }

  return toResults(
    batch.paths.map((path, index) => [path, judgeItem(evidence[index], failures[index])]),
  )
}

/** DSM names the file that failed, which can lie deep inside an item or inside its copy. */
function failuresByItem(
  { paths, targets }: Batch,
  { kind, failures }: Pick<BackgroundJob, 'kind' | 'failures'>,
): (JobFailure | undefined)[] {
  const failsAsOne = kind === 'compress' || kind === 'extract'
  if (failsAsOne) return paths.map(() => failures.find(isLocked) ?? failures[0])

  const named = failures.filter(({ path }) => path.startsWith('/'))
  const within = new Map(
    named.flatMap((failure) => trailTo(failure.path).map((step) => [step, failure])),
  )
  return paths.map((path, index) => within.get(path) ?? within.get(targets[index]))
}

function failedWith(failure: JobFailure): Finding {
  return {
    verdict: 'failed',
    code: failure.code,
    reason: isLocked(failure) ? LOCKED : failure.reason,
  }
}

function isLocked({ code }: JobFailure): boolean {
  return code === WRONG_ARCHIVE_PASSWORD
}
