import { omit, pickBy } from 'es-toolkit'

import { toSeconds } from '../clock'
import { fileStationApi } from '../endpoints'
import { pageOf } from '../files/listing'
import { isFinished, type Job } from '../jobs'
import type { Call } from '../types'

const LISTED_APIS = ['CopyMove', 'Delete', 'Compress', 'Extract'].map(
  (name) => `SYNO.FileStation.${name}`,
)

/** Whether a job failed or skipped anything shows only in its own status. */
const LISTED_FIELDS = ['path', 'processed_num', 'processed_size', 'progress', 'total']

export const backgroundTaskApi = fileStationApi('BackgroundTask', 3, {
  list,
  clear_finished: clearFinished,
})

function list(call: Call): object {
  const apis = call.params.list('api_filter', LISTED_APIS)
  const jobs = ownJobs(call).filter((job) => apis.includes(job.call.request.api))
  const { offset, total, page } = pageOf(jobs, call.params)
  return { offset, tasks: page.map(describeJob), total }
}

function clearFinished(call: Call): void {
  const finishedIds = ownJobs(call)
    .filter(isFinished)
    .map((job) => job.id)
  for (const id of call.params.list('taskid', finishedIds)) {
    if (finishedIds.includes(id)) call.nas.jobs.byId.delete(id)
  }
}

function ownJobs({ nas, account }: Call): Job[] {
  return [...nas.jobs.byId.values()].filter((job) => job.call.account === account)
}

function describeJob(job: Job): object {
  const { api, method, version, params } = job.call.request
  const status: Record<string, unknown> = { ...job.describe(job) }
  return {
    api,
    // On DSM this field is not the job's start time, despite its name.
    crtime: toSeconds(job.call.nas.clock.now()),
    finished: isFinished(job),
    method,
    // As on DSM, these parameters include an archive's password.
    params: omit(params, ['api', 'method', 'version', '_sid', 'SynoToken']),
    path: '',
    processing_path: '',
    progress: -1,
    taskid: job.id,
    total: 0,
    version,
    ...pickBy(status, (_, field) => LISTED_FIELDS.includes(field)),
  }
}
