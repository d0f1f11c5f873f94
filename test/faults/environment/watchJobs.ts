import { isRunning } from '@/lib/files/jobs/batches'
import { pendingItemsOf } from '@/lib/files/jobs/steps'
import type { Files } from '@/stores/files/createFiles'
import type { FinishedJob, Items } from '@/types/jobs'

import type { RunLog } from './runLog'

/** Records the items of each job that reaches a server, and those that get a result. */
export function watchJobs({ jobs, onJobFinished }: Files, { jobItems }: RunLog): (() => void)[] {
  function addTo(set: Set<string>, { action }: FinishedJob, items: Items[]): void {
    items.flatMap(({ paths }) => paths).forEach((path) => set.add(`${action} ${path}`))
  }

  return [
    onJobFinished((job) => addTo(jobItems.reported, job, job.results)),
    jobs.subscribe((state) => {
      for (const job of state.jobs) {
        if (!isRunning(job)) addTo(jobItems.reported, job, job.results)
        if (job.steps.some(({ nasJobId }) => nasJobId))
          addTo(jobItems.sent, job, pendingItemsOf(job))
      }
    }),
  ]
}
