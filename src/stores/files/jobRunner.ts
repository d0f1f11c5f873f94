import { appError } from '@/lib/errorCodes'
import type { ArchivePasswords } from '@/lib/files/jobs/archivePasswords'
import { batchOf, isIndependent, isRunning, problemsOf } from '@/lib/files/jobs/batches'
import { foldersTouchedBy, isCleanup, newPathsAfter } from '@/lib/files/jobs/steps'
import { outermost, ROOT } from '@/lib/files/paths'
import { createPacer, type Pacer } from '@/lib/inSteps'
import type { CoreDeps } from '@/stores/coreDeps'
import { createServerBackoff } from '@/stores/servers/serverBackoff'
import type { FinishedJob, Job, Plan, Step, StepEnd } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import type { Jobs } from './jobsStore'
import { type JobRun, sendIndependentBatches } from './nasBatches'
import { recordJob } from './recordJob'
import { takeStep } from './takeStep'

export interface JobRequest extends Pick<Job, 'serverId' | 'action' | 'undoes'> {
  paths: string[]
  destination?: string
  passwords?: ArchivePasswords
  /** Resolves to null if there is nothing to do. The signal aborts when the job is cancelled. */
  plan: (client: NasClient, signal: AbortSignal) => Promise<Plan | null>
  /** Runs once the job is stored and holds its paths. If it resolves to false, nothing is sent. */
  beforeSending?: () => Promise<boolean>
}

export interface JobRunner {
  /** The job is listed at once. Resolves to null if it came to nothing before anything was sent. */
  run: (request: JobRequest) => Promise<FinishedJob | null>
  /** Takes up a job that began before the app last closed. */
  resume: (job: Job) => Promise<FinishedJob>
  cancel: (id: string) => Promise<void>
}

export function createJobRunner(deps: CoreDeps, jobs: Jobs): JobRunner {
  const { services, connections, folderChanges, pathChanges } = deps
  const beingPlanned = new Map<string, AbortController>()

  async function run(request: JobRequest): Promise<FinishedJob | null> {
    const { serverId, passwords } = request
    const id = services.createId()
    const pacer = createPacer(services.clock, deps.lifecycle.signal)
    jobs.show(unplannedJob(id, request))
    let hasBegun = false
    try {
      const plan = await makePlan(id, request, pacer)
      if (!plan) return null
      await jobs.begin({ ...jobs.get(id), ...plan })
      hasBegun = (await request.beforeSending?.()) ?? true
      if (!hasBegun) return null
    } finally {
      if (!hasBegun) void jobs.remove(id)
    }

    const jobRun = { deps, jobs, id, serverId, passwords }
    await sendIndependentBatches(jobRun)
    return takeSteps(jobRun)
  }

  async function makePlan(
    id: string,
    { serverId, plan }: JobRequest,
    { pause }: Pacer,
  ): Promise<Plan | null> {
    const planning = new AbortController()
    beingPlanned.set(id, planning)
    const cancelled = new Promise<null>((resolve) =>
      planning.signal.addEventListener('abort', () => resolve(null)),
    )
    try {
      // Paths are claimed just before and just after, each time in one go.
      await pause()
      const planned = await Promise.race([
        cancelled,
        plan(connections.clientFor(serverId), planning.signal),
      ])
      await pause()
      return planning.signal.aborted ? null : planned
    } finally {
      beingPlanned.delete(id)
    }
  }

  async function takeSteps(jobRun: JobRun, { wasRecorded = false } = {}): Promise<FinishedJob> {
    const { id, serverId } = jobRun
    const touched = new Set<string>()
    while (isRunning(jobs.get(id))) {
      const [step] = jobs.get(id).steps
      const end = await takeOnceStored(jobRun, step)
      await jobs.endStep(id, 0, end)
      const newPaths = newPathsAfter(step, end.results)
      if (newPaths.size > 0) pathChanges.emit({ serverId, newPaths })
      foldersTouchedBy(step).forEach((folder) => touched.add(folder))
      if (step.kind === 'removeFolder') announceChanges(serverId, touched)
    }
    announceChanges(serverId, touched)
    // History comes first, since the job's end takes its moves out of storage.
    if (!wasRecorded) await recordJob(deps, jobs.get(id))
    const finishedJob = await jobs.end(id)
    if (problemsOf(finishedJob).length === 0) void jobs.remove(id)
    return finishedJob
  }

  /**
   * A step that cannot be stored is not sent. If its item takes several steps, it waits for room,
   * since failing would leave the item half done.
   */
  async function takeOnceStored(jobRun: JobRun, step: Step): Promise<StepEnd> {
    const backoff = createServerBackoff(deps, jobRun.serverId)
    while (true) {
      const end = await takeStep(jobRun, step)
      const isUnstored = end.results.some(({ error }) => error === 'storageFailed')
      if (!isUnstored || isIndependent(step)) return end
      const error = appError('storageFailed')
      deps.toasts.showError(error)
      await backoff.wait(error)
    }
  }

  function announceChanges(serverId: string, folders: Set<string>): void {
    const widest = folders.has(ROOT) ? [ROOT] : outermost([...folders])
    widest.forEach((path) => folderChanges.emit({ serverId, path }))
    folders.clear()
  }

  async function resume(job: Job): Promise<FinishedJob> {
    const { id, serverId } = job
    await jobs.replayChanges(id)
    return takeSteps({ deps, jobs, id, serverId }, { wasRecorded: !isRunning(job) })
  }

  async function cancel(id: string): Promise<void> {
    const planning = beingPlanned.get(id)
    if (planning) {
      planning.abort()
      return jobs.remove(id)
    }
    const { serverId, steps } = jobs.get(id)
    const client = connections.clientFor(serverId)
    const nasJobIds = steps.flatMap((step) => (isCleanup(step) ? [] : (step.nasJobId ?? [])))
    await jobs.markCancelled(id)
    // Where a stop does not get through, the next poll finds the job running and stops it.
    await Promise.allSettled(nasJobIds.map(client.stopJob))
  }

  return { run, resume, cancel }
}

/** The job as it is listed while it is being planned. Its step names the items, and is never sent. */
function unplannedJob(
  id: string,
  { serverId, action, undoes, paths, destination }: JobRequest,
): Job {
  return {
    id,
    serverId,
    action,
    undoes,
    destination: destination ?? null,
    steps: [batchOf('move', paths)],
    results: [],
    stepProgress: 0,
    isCancelled: false,
  }
}
