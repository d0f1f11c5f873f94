import { useStore } from 'zustand'

import { isRunning, problemsOf } from '@/lib/files/jobs/batches'
import type { Job } from '@/types/jobs'

import { useCore } from './useCore'

/** The jobs of all servers that are running or that ended badly, oldest first. */
export function useJobs(): Job[] {
  const jobs = useStore(useCore().files.jobs, (state) => state.jobs)
  return jobs.filter((job) => isRunning(job) || hasFailed(job))
}

export function useRunningJobCount(): number {
  return useStore(useCore().files.jobs, ({ jobs }) => jobs.filter(isRunning).length)
}

export function useFailedJobCount(): number {
  return useStore(useCore().files.jobs, ({ jobs }) => jobs.filter(hasFailed).length)
}

function hasFailed(job: Job): boolean {
  return !isRunning(job) && problemsOf(job).length > 0
}
