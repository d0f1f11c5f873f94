import { chunk } from 'es-toolkit'

import { isTransient } from '@/lib/api/nasError'
import { alreadyExistsError, notFoundError } from '@/lib/files/fileErrors'
import { DONE, type ItemOutcome, outcomeFromError, toResults } from '@/lib/files/jobs/batches'
import { nameOf } from '@/lib/files/paths'
import { readWithRetry } from '@/stores/servers/serverBackoff'
import type { ItemsResult, Placement, RenameStep } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import { type JobRun, recordError } from './nasBatches'

const REFUSALS_IN_A_ROW_TO_GIVE_UP = 5

/**
 * Sends a step's renames in one request, which DSM may carry out in part. A rename never replaces
 * anything, so those that the files show were not made are sent again.
 */
export async function renameAll(run: JobRun, step: RenameStep): Promise<ItemsResult[]> {
  const { deps, jobs, id, serverId } = run
  const renames = step.paths.map((source, index) => ({ source, target: step.targets[index] }))
  const outcomes = new Map<string, ItemOutcome>()
  const waiting = () => renames.filter(({ source }) => !outcomes.has(source))
  const settle = (some: Placement[], outcome: ItemOutcome) =>
    some.forEach(({ source }) => outcomes.set(source, outcome))
  let wasSent = step.stage !== 'unsent'
  let refusal: ItemOutcome | null = null
  let refusalsInARow = 0

  async function look(client: NasClient): Promise<void> {
    const sent = waiting()
    const seen = await observe(client, sent)
    seen.forEach((outcome, index) => outcome && settle([sent[index]], outcome))
    const isExplained = seen.some((outcome) => outcome?.status === 'failed')
    if (!refusal || isExplained) return
    // DSM goes through the names in order, so the refusal was for the first that is left.
    refusalsInARow = seen.includes(DONE) ? 1 : refusalsInARow + 1
    settle(
      refusalsInARow < REFUSALS_IN_A_ROW_TO_GIVE_UP ? waiting().slice(0, 1) : waiting(),
      refusal,
    )
  }

  async function send(client: NasClient): Promise<void> {
    const rest = waiting()
    refusal = null
    wasSent = true
    try {
      await client.renameMany(
        rest.map(({ source, target }) => ({ path: source, newName: nameOf(target) })),
      )
      settle(rest, DONE)
    } catch (error) {
      if (isTransient(error)) throw error
      refusal = recordError(run, error)
    }
  }

  if (!wasSent) await jobs.markSent(id, 0)
  try {
    while (waiting().length > 0) {
      await readWithRetry(deps, serverId, async (client) => {
        if (wasSent) await look(client)
        // This throws if the job was discarded during the look.
        jobs.get(id)
        if (waiting().length > 0) await send(client)
      })
    }
  } catch (error) {
    settle(waiting(), recordError(run, error, 'unknown'))
  }
  return toResults([...outcomes])
}

/** For each rename, what the files show of it, or null if it can still be made. */
async function observe(client: NasClient, renames: Placement[]): Promise<(ItemOutcome | null)[]> {
  const found = await client.lookUp(renames.flatMap(({ source, target }) => [source, target]))
  return chunk(found, 2).map(([source, target]) => {
    if (source) return target ? outcomeFromError(alreadyExistsError()) : null
    return target ? DONE : outcomeFromError(notFoundError())
  })
}
