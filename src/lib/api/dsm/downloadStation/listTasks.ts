import type { Dsm } from '@/lib/api/dsm/core/dsm'
import type { DownloadTask } from '@/types/downloads'

import { fromStation } from './availability'
import { taskListSchema } from './task'

/** The older family's first version is the one that every release answers alike. */
export const TASK_API = { api: 'SYNO.DownloadStation.Task', version: 1 } as const

export function listTasks(dsm: Dsm, signal?: AbortSignal): Promise<DownloadTask[]> {
  const params = { limit: -1, additional: ['detail', 'transfer'] }
  return fromStation(
    dsm,
    dsm.read({ ...TASK_API, method: 'list', params, schema: taskListSchema, signal }),
  )
}
