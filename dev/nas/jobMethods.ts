import { DsmError } from './http/replies'
import { isFinished, type Job } from './jobs'
import type { Call } from './types'

/** A bare id and another account's job both look like no job at all. */
function findJob({ nas, params, request, account }: Call): Job | undefined {
  const isQuoted = request.raw.taskid?.startsWith('"')
  const job = nas.jobs.byId.get(params.text('taskid'))
  return isQuoted && job?.call.account === account ? job : undefined
}

/** The final status can be read once. A failure arrives inside it, as a success. */
export function status(call: Call): object {
  const { jobs, switches } = call.nas
  const job = findJob(call)
  if (!job) throw new DsmError(599)

  jobs.poll(job)
  if (!isFinished(job)) return { ...job.describe(job), finished: false }

  jobs.byId.delete(job.id)
  if (switches.losesFinalStatus) throw new DsmError(599)
  const errors = job.errors.length > 0 ? job.errors : undefined
  return { ...job.describe(job), errors, finished: true }
}

/** Nothing is rolled back. */
export function stop(call: Call): void {
  const job = findJob(call)
  const isRunning = job !== undefined && !isFinished(job)
  if (!isRunning && call.request.api === 'SYNO.FileStation.Delete') throw new DsmError(401)
  if (job) call.nas.jobs.byId.delete(job.id)
}

/** How much of a total is done, and the total as DSM reports it: -1 until it has been counted. */
export function countOf({ progress }: Job, total: number): { processed: number; total: number } {
  return progress < 0
    ? { processed: 0, total: -1 }
    : { processed: Math.floor(total * progress), total }
}
