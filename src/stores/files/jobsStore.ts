import { createStore, type StoreApi } from 'zustand/vanilla'

import { NasError } from '@/lib/api/nasError'
import { storedJobsSchema, toStoredJobs } from '@/lib/files/jobs/storedJobs'
import { jobsFromVersion1 } from '@/lib/storage/migrations'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Batch, ItemsResult, Job } from '@/types/jobs'

/** The running jobs, and those that ended badly until the user dismisses them. Oldest first. */
export type JobsState = { jobs: Job[] }

/** Each change resolves once it is stored. */
export interface Jobs {
  store: StoreApi<JobsState>
  /** Throws once the app has stopped or the job's server is deleted, which ends all work on it. */
  get: (id: string) => Job
  add: (job: Job) => void
  setProgress: (id: string, batchProgress: number) => void
  markCancelled: (id: string) => Promise<void>
  changeBatch: (id: string, batch: Batch, changes: Partial<Batch>) => Promise<Batch>
  endBatch: (id: string, batch: Batch, results: ItemsResult[]) => Promise<void>
  remove: (id: string) => Promise<void>
}

export function createJobs({ storageRegistry, lifecycle, servers, toasts }: CoreDeps): Jobs {
  const store = createStore<JobsState>()(() => ({ jobs: [] }))
  const stored = storageRegistry.register({
    key: 'jobs',
    label: 'list of running jobs',
    version: 2,
    migrations: { 1: jobsFromVersion1 },
    schema: storedJobsSchema,
    onLoad: (jobs) => store.setState({ jobs }),
  })

  async function save(): Promise<void> {
    if (lifecycle.signal.aborted) return
    await stored.save(toStoredJobs(store.getState().jobs)).catch(toasts.showError)
  }

  function get(id: string): Job {
    const job = store.getState().jobs.find((candidate) => candidate.id === id)
    if (job && !lifecycle.signal.aborted) return job
    throw new NasError('cancelled', 'This job is no longer being followed.')
  }

  function change(id: string, changes: Partial<Job>): void {
    store.setState(({ jobs }) => ({
      jobs: jobs.map((job) => (job.id === id ? { ...job, ...changes } : job)),
    }))
  }

  function removeWhere(isGone: (job: Job) => boolean): Promise<void> {
    store.setState(({ jobs }) => ({ jobs: jobs.filter((job) => !isGone(job)) }))
    return save()
  }

  servers.onRemoved((serverId) => removeWhere((job) => job.serverId === serverId))

  return {
    store,
    get,
    add: (job) => store.setState(({ jobs }) => ({ jobs: [...jobs, job] })),
    setProgress: (id, batchProgress) => change(id, { batchProgress }),
    remove: (id) => removeWhere((job) => job.id === id),

    markCancelled(id) {
      change(id, { isCancelled: true })
      return save()
    },

    async changeBatch(id, batch, changes) {
      const changed = { ...batch, ...changes }
      change(id, { batches: get(id).batches.map((other) => (other === batch ? changed : other)) })
      await save()
      return changed
    },

    endBatch(id, batch, results) {
      const job = get(id)
      const batches = job.batches.filter((other) => other !== batch)
      change(id, { batches, results: [...job.results, ...results], batchProgress: 0 })
      return save()
    },
  }
}
