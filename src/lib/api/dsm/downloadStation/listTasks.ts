import type { Dsm } from '@/lib/api/dsm/core/dsm'
import type { DownloadTask } from '@/types/downloads'

import { fromStation } from './availability'
import { readTasks, taskListSchema } from './task'

/** The older family's first version is the one that every release answers alike. */
export const TASK_API = { api: 'SYNO.DownloadStation.Task', version: 1 } as const

export async function listTasks(dsm: Dsm, signal?: AbortSignal): Promise<DownloadTask[]> {
  const params = { limit: -1, additional: ['detail', 'transfer'] }
  const call = { ...TASK_API, method: 'list', params, schema: taskListSchema, signal }
  return readTasks(await fromStation(dsm, dsm.read(call)))
}
