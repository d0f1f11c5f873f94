import type { ApiName } from '@/lib/api/dsm/core/apis'
import { throwInvalidInput } from '@/lib/api/nasError'
import type { JobKind } from '@/types/nasJobs'

export const JOB_APIS: Record<JobKind, ApiName> = {
  copy: 'SYNO.FileStation.CopyMove',
  move: 'SYNO.FileStation.CopyMove',
  delete: 'SYNO.FileStation.Delete',
  compress: 'SYNO.FileStation.Compress',
  extract: 'SYNO.FileStation.Extract',
}

/** DSM's task id does not tell which API to ask about it, so a job's id carries its kind too. */
export function toJobId(kind: JobKind, taskId: string): string {
  return `${kind}:${taskId}`
}

export function parseJobId(id: string): { kind: JobKind; taskId: string } {
  const [kind] = id.split(':')
  if (!Object.hasOwn(JOB_APIS, kind)) throwInvalidInput('That is not the id of a job.')
  return { kind: kind as JobKind, taskId: id.slice(kind.length + 1) }
}
