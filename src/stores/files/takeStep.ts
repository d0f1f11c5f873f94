import { isTransient } from '@/lib/api/nasError'
import { alreadyExistsError, WRONG_ARCHIVE_PASSWORD } from '@/lib/files/fileErrors'
import { type ItemOutcome, outcomeFromError, resultFor } from '@/lib/files/jobs/batches'
import { planMoveContent, planRemoveFolder } from '@/lib/files/jobs/folderSteps'
import { nameOf } from '@/lib/files/paths'
import { readWithRetry } from '@/stores/servers/serverBackoff'
import type { Batch, ItemsResult, RenameStep, Step, StepEnd } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import { followBatch, isCalledOff, type JobRun, prepareBatch, sendBatch } from './nasBatches'

const NOT_STARTED: ItemOutcome = { status: 'cancelled', error: 'notStarted' }
const LOCKED: ItemOutcome = { status: 'failed', error: 'archiveLocked' }
const INTERRUPTED: ItemOutcome = { status: 'failed', error: 'interrupted' }

/** Takes a job's first step to its end from whatever stage it is at, and waits out an absent NAS. */
export async function takeStep(run: JobRun, step: Step): Promise<StepEnd> {
  if (step.stage === 'unsent' && isCalledOff(run, step)) return endWith(step, NOT_STARTED)
  try {
    switch (step.kind) {
      case 'rename':
        return await rename(run, step)
      case 'moveContent':
        return await turnInto(run, (client) => planMoveContent(client, step))
      case 'removeFolder': {
        // A cleanup comes straight after the step that gave its item a result.
        const itemStatus = run.jobs.get(run.id).results.at(-1)?.status
        return await turnInto(run, (client) => planRemoveFolder(client, step, itemStatus))
      }
      default:
        return await runBatch(run, step)
    }
  } catch (error) {
    return endWith(step, outcomeFromError(error))
  }
}

function endWith(step: Step, outcome: ItemOutcome): StepEnd {
  return { results: [resultFor(step, outcome)] }
}

async function turnInto(
  { deps, jobs, id, serverId }: JobRun,
  plan: (client: NasClient) => Promise<Step[]>,
): Promise<StepEnd> {
  const next = await readWithRetry(deps, serverId, plan)
  if (next.length > 0) jobs.claimPaths(id, next)
  return { results: [], next }
}

/** A rename never replaces anything, so it can be tried again once a look shows it undone. */
async function rename({ deps, jobs, id, serverId }: JobRun, step: RenameStep): Promise<StepEnd> {
  const [path] = step.paths
  const [newPath] = step.targets
  await readWithRetry(deps, serverId, async (client) => {
    const [source, target] = await client.lookUp([path, newPath])
    const wasSent = jobs.get(id).steps[0].stage !== 'unsent'
    if (wasSent && target && !source) return
    if (target) throw alreadyExistsError()
    await jobs.markSent(id, 0)
    await client.rename(path, nameOf(newPath))
  })
  return endWith(step, { status: 'done' })
}

async function runBatch(run: JobRun, batch: Batch): Promise<StepEnd> {
  const mustAsk = batch.needsPassword && batch.stage === 'unsent'
  if (mustAsk && !(await run.passwords?.ask(batch.paths[0]))) return endWith(batch, LOCKED)

  const results =
    batch.stage === 'unsent' ? await sendInTurn(run, batch) : await followBatch(run, batch)
  const again = (changes: Partial<Batch>): StepEnd => ({
    results: [],
    next: [{ ...batch, stage: 'unsent', nasJobId: null, ...changes }],
  })

  // The failed try left empty files in the temporary folder, which the next would skip.
  if (results.some(isLocked)) return again({ overwrite: true, needsPassword: true })
  const hadNoEffect = results.every(({ error }) => error === 'notFinished')
  if (hadNoEffect && batch.repeatsLeft) return again({ repeatsLeft: batch.repeatsLeft - 1 })
  return { results }
}

function isLocked({ error }: ItemsResult): boolean {
  return error === 'archiveLocked' || error === `file:${WRONG_ARCHIVE_PASSWORD}`
}

async function sendInTurn(run: JobRun, batch: Batch): Promise<ItemsResult[]> {
  const { deps, jobs, id, serverId } = run
  const canGoOn = !!batch.purpose && batch.paths.length > 0
  if (!canGoOn) return [resultFor(batch, INTERRUPTED)]

  const unsent = await readWithRetry(deps, serverId, async (client) => {
    try {
      await prepareBatch(client, batch)
      if (isCalledOff(run, batch)) return NOT_STARTED
      await sendBatch(run, client, batch, 0)
      return null
    } catch (error) {
      if (isTransient(error)) throw error
      return outcomeFromError(error)
    }
  })
  if (unsent) return [resultFor(batch, unsent)]
  const [{ stage, nasJobId }] = jobs.get(id).steps
  return followBatch(run, { ...batch, stage, nasJobId })
}
