import { isTransient } from '@/lib/api/nasError'
import { WRONG_ARCHIVE_PASSWORD } from '@/lib/files/fileErrors'
import { isIndependent, type ItemOutcome, resultFor } from '@/lib/files/jobs/batches'
import { planMoveContent, planRemoveFolder, planRemoveIfEmpty } from '@/lib/files/jobs/folderSteps'
import { reversed, unfinishedMovesOf } from '@/lib/files/jobs/moves'
import { planRelocation } from '@/lib/files/jobs/planRelocation'
import { createPacer } from '@/lib/inSteps'
import { readWithRetry } from '@/stores/servers/serverBackoff'
import type { Batch, ItemsResult, Step, StepEnd } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import {
  followBatch,
  isCalledOff,
  type JobRun,
  prepareBatch,
  recordError,
  sendBatch,
} from './nasBatches'
import { renameAll } from './renameStep'

const NOT_STARTED: ItemOutcome = { status: 'cancelled', error: 'notStarted' }
const PASSWORD_MISSING: ItemOutcome = { status: 'failed', error: 'archiveLocked' }
const INTERRUPTED: ItemOutcome = { status: 'failed', error: 'interrupted' }

/** Takes a job's first step to its end from whatever stage it is at, and waits out an absent NAS. */
export async function takeStep(run: JobRun, step: Step): Promise<StepEnd> {
  if (step.stage === 'unsent' && isCalledOff(run, step)) return endWith(step, NOT_STARTED)
  try {
    switch (step.kind) {
      case 'rename':
        return { results: await renameAll(run, step) }
      case 'putBack':
        return await turnInto(run, (client) => planPutBack(run, client, step))
      case 'removeIfEmpty':
        return await turnInto(run, (client) => planRemoveIfEmpty(client, step))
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
    return endWith(step, recordError(run, error))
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

async function planPutBack(
  { deps, jobs, id }: JobRun,
  client: NasClient,
  { purpose }: Step,
): Promise<Step[]> {
  const waysBack = unfinishedMovesOf(jobs.get(id)).map(reversed)
  if (waysBack.length === 0) return []
  const { clock, createId } = deps.services
  const pacer = createPacer(clock, deps.lifecycle.signal)
  const { steps } = await planRelocation({ client, createId, pacer }, waysBack)
  return steps.map((step) => ({ ...step, purpose }))
}

async function runBatch(run: JobRun, batch: Batch): Promise<StepEnd> {
  const mustAsk = batch.needsPassword && batch.stage === 'unsent'
  if (mustAsk && !(await run.passwords?.ask(batch.paths[0])))
    return endWith(batch, PASSWORD_MISSING)

  const results =
    batch.stage === 'unsent' ? await sendInTurn(run, batch) : await followBatch(run, batch)
  const again = (changes: Partial<Batch>): StepEnd => ({
    results: [],
    next: [{ ...batch, stage: 'unsent', nasJobId: null, ...changes }],
  })

  // The failed try left empty files in the temporary folder, which the next would skip.
  if (results.some(lacksPassword)) return again({ overwrite: true, needsPassword: true })
  const hadNoEffect = results.every(({ error }) => error === 'notFinished')
  if (hadNoEffect && batch.repeatsLeft) return again({ repeatsLeft: batch.repeatsLeft - 1 })
  return { results }
}

function lacksPassword({ error }: ItemsResult): boolean {
  return error === 'archiveLocked' || error === `file:${WRONG_ARCHIVE_PASSWORD}`
}

async function sendInTurn(run: JobRun, batch: Batch): Promise<ItemsResult[]> {
  const { deps, jobs, id, serverId } = run
  const canGoOn = !isIndependent(batch) && batch.paths.length > 0
  if (!canGoOn) return [resultFor(batch, INTERRUPTED)]

  const unsent = await readWithRetry(deps, serverId, async (client) => {
    try {
      await prepareBatch(client, batch)
      if (isCalledOff(run, batch)) return NOT_STARTED
      await sendBatch(run, client, batch, 0)
      return null
    } catch (error) {
      if (isTransient(error)) throw error
      return recordError(run, error)
    }
  })
  if (unsent) return [resultFor(batch, unsent)]
  const [{ stage, nasJobId }] = jobs.get(id).steps
  return followBatch(run, { ...batch, stage, nasJobId })
}
