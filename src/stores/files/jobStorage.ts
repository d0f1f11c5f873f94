import { cancelledError, throwInvalidInput } from '@/lib/api/nasError'
import {
  MAX_STORED_BYTES,
  storedChangeSchema,
  storedJobsSchema,
  toStoredChange,
  toStoredJobs,
} from '@/lib/files/jobs/storedJobs'
import { byteLength } from '@/lib/files/paths'
import { jobsFromVersion1 } from '@/lib/storage/migrations'
import { createStoredLog, type StoredLog } from '@/lib/storage/storedLog'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Job, JobChange } from '@/types/jobs'

/** A job is stored whole when it begins and when it ends. In between, only its changes are. */
export interface JobStorage {
  begin: (job: Job) => Promise<void>
  addChange: (id: string, change: JobChange) => Promise<void>
  /** Stores the changes that could not be stored when they were added. */
  flush: (id: string) => Promise<void>
  readChanges: (id: string) => Promise<JobChange[]>
  end: (job: Job) => Promise<void>
  remove: (id: string) => Promise<void>
}

export function createJobStorage(
  { services, storageRegistry, lifecycle }: CoreDeps,
  onLoad: (jobs: Job[]) => void,
): JobStorage {
  const saved = new Map<string, Job>()
  const logs = new Map<string, StoredLog<JobChange>>()
  const document = storageRegistry.register<Job[]>({
    key: 'jobs',
    label: 'list of running jobs',
    version: 2,
    migrations: { 1: jobsFromVersion1 },
    schema: storedJobsSchema,
    onLoad(jobs) {
      jobs.forEach((job) => saved.set(job.id, job))
      onLoad(jobs)
    },
  })

  function logOf(id: string): StoredLog<JobChange> {
    const format = { version: 1, schema: storedChangeSchema }
    const log = logs.get(id) ?? createStoredLog<JobChange>(services.storage, `jobs.${id}`, format)
    logs.set(id, log)
    return log
  }

  async function save(): Promise<void> {
    if (lifecycle.signal.aborted) throw cancelledError()
    const jobs = toStoredJobs([...saved.values()])
    if (byteLength(JSON.stringify(jobs)) > MAX_STORED_BYTES) {
      throwInvalidInput('That is more than Farbay can keep track of at once. Select fewer items.')
    }
    await document.save(jobs)
  }

  return {
    async begin(job) {
      try {
        // A large job is stored without its paths, and these steps could not go on without theirs.
        for (const [index, step] of job.steps.entries()) {
          if (step.items) await logOf(job.id).add({ kind: 'planned', index, step })
        }
        saved.set(job.id, job)
        await save()
      } catch (error) {
        saved.delete(job.id)
        await Promise.allSettled([logOf(job.id).clear()])
        throw error
      }
    },

    addChange: (id, change) => logOf(id).add(toStoredChange(change)),
    flush: async (id) => logs.get(id)?.flush(),
    readChanges: (id) => logOf(id).read(),

    // The changes go last. Without them, the job as it began would look as if nothing was sent.
    async end(job) {
      saved.set(job.id, job)
      await save()
      await logOf(job.id).clear()
    },
    async remove(id) {
      if (!saved.delete(id)) return
      await save()
      await logOf(id).clear()
      logs.delete(id)
    },
  }
}
