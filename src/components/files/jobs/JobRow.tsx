import { isRunning } from '@/lib/files/jobs/work'
import type { Job } from '@/types/jobs'

import FailedJobRow from './FailedJobRow'
import RunningJobRow from './RunningJobRow'

interface Props {
  job: Job
}

export default function JobRow({ job }: Props) {
  return isRunning(job) ? <RunningJobRow job={job} /> : <FailedJobRow finishedJob={job} />
}
