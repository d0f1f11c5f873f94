import { createStore, type StoreApi } from 'zustand/vanilla'

import { NasError } from '@/lib/api/nasError'
import { isRunning, resultFor, UNCONFIRMED } from '@/lib/files/jobs/batches'
import { unfinishedMovesOf } from '@/lib/files/jobs/moves'
import {
  applyChange,
  changeAtEnd,
  onlyReadsItsPaths,
  pathUseOf,
  pendingItemsOf,
} from '@/lib/files/jobs/steps'
import type { CoreDeps } from '@/stores/coreDeps'
import { saveWhenThereIsRoom } from '@/stores/saveWhenThereIsRoom'
import type { Job, JobChange, Step, StepEnd } from '@/types/jobs'

import { createJobStorage } from './jobStorage'

/** The running jobs, and those that ended badly until the user dismisses them. Oldest first. */
export type JobsState = { jobs: Job[] }

/**
 * Each change resolves once it is stored. `begin` and `markSent` reject if they could not be, so
 * that the NAS is sent nothing of which a later launch would not know.
 */
export interface Jobs {
  store: StoreApi<JobsState>
  /** Throws once the app has stopped or the job's server is deleted, which ends all work on it. */
  get: (id: string) => Job
  /** Lists a job that is still being planned. It holds its items already, or throws. */
  show: (job: Job) => void
  /** Puts the planned job in its place. It holds its paths from now until it ends. */
  begin: (job: Job) => Promise<void>
  /** Brings a job of an earlier launch to where it had got. */
  replayChanges: (id: string) => Promise<void>
  setProgress: (id: string, stepProgress: number) => void
  markCancelled: (id: string) => Promise<void>
  markSent: (id: string, index: number) => Promise<void>
  markAnswered: (id: string, index: number, nasJobId: string) => Promise<void>
  endStep: (id: string, index: number, end: StepEnd) => Promise<void>
  /** Holds the paths of steps that are about to be added. Throws if other work has them. */
  claimPaths: (id: string, steps: Step[]) => void
  end: (id: string) => Promise<Job>
  remove: (id: string) => Promise<void>
}

export function createJobs(deps: CoreDeps): Jobs {
  const { lifecycle, servers, toasts, pathGuard } = deps
  const store = createStore<JobsState>()(() => ({ jobs: [] }))
  const storage = createJobStorage(deps, (jobs) =>
    store.setState({ jobs: jobs.map((job) => ({ ...job, isResumed: true })) }),
  )

  function report(error: unknown): void {
    if (!lifecycle.signal.aborted) toasts.showError(error)
  }

  function get(id: string): Job {
    const job = store.getState().jobs.find((candidate) => candidate.id === id)
    if (job && !lifecycle.signal.aborted) return job
    throw new NasError('cancelled', 'This job is no longer being followed.')
  }

  function put(job: Job): void {
    store.setState(({ jobs }) => ({ jobs: jobs.map((old) => (old.id === job.id ? job : old)) }))
  }

  function record(id: string, change: JobChange): Promise<void> {
    put(applyChange(get(id), change))
    return storage.addChange(id, change)
  }

  function remove(id: string): Promise<void> {
    pathGuard.release(id)
    store.setState(({ jobs }) => ({ jobs: jobs.filter((job) => job.id !== id) }))
    return storage.remove(id).catch(report)
  }

  servers.onDiscardWork(async (serverId) => {
    const gone = store.getState().jobs.filter((job) => job.serverId === serverId)
    await Promise.all(gone.map(({ id }) => remove(id)))
  })

  return {
    store,
    get,
    remove,

    show(job) {
      const { id, serverId, action, steps } = job
      const items = steps.flatMap(({ paths }) => paths)
      const [reads, changes] = onlyReadsItsPaths(action) ? [items, []] : [[], items]
      pathGuard.claim(id, { serverId, kind: 'job', reads, changes })
      store.setState(({ jobs }) => ({ jobs: [...jobs, job] }))
    },

    async begin(job) {
      pathGuard.claim(job.id, pathUseOf(job.serverId, job.steps))
      put(job)
      await storage.begin(job)
    },

    async replayChanges(id) {
      pathGuard.claimUnchecked(id, pathUseOf(get(id).serverId, get(id).steps))
      const changes = await storage.readChanges(id).catch(() => null)
      const job = get(id)
      if (isRunning(job)) put(changes ? changes.reduce(applyChange, job) : asUnconfirmed(job))
    },

    async markCancelled(id) {
      await record(id, { kind: 'cancelled' }).catch((error) => {
        report(error)
        void saveWhenThereIsRoom(deps, () => storage.flush(id))
      })
    },

    setProgress: (id, stepProgress) => put({ ...get(id), stepProgress }),
    markSent: (id, index) => record(id, { kind: 'sent', index, nasJobId: null }),
    markAnswered: (id, index, nasJobId) =>
      record(id, { kind: 'sent', index, nasJobId }).catch(report),
    endStep: (id, index, end) => record(id, changeAtEnd(get(id), index, end)).catch(report),

    claimPaths(id, added) {
      const { serverId, steps } = get(id)
      pathGuard.claim(id, pathUseOf(serverId, [...steps, ...added]))
    },

    async end(id) {
      const job = withNoteOnUnfinished(get(id))
      put(job)
      pathGuard.release(id)
      await storage.end(job).catch(report)
      return job
    },
  }
}

function withNoteOnUnfinished(job: Job): Job {
  const path = unfinishedMovesOf(job).at(0)?.target
  return path ? { ...job, notes: [...(job.notes ?? []), { kind: 'leftHalfWay', path }] } : job
}

/** Without its changes, nothing tells which of a job's steps were sent. So none is sent. */
function asUnconfirmed(job: Job): Job {
  const unconfirmed = pendingItemsOf(job).map((items) => resultFor(items, UNCONFIRMED))
  return { ...job, steps: [], results: [...job.results, ...unconfirmed] }
}
