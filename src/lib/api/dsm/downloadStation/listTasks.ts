import { chunk, delay } from 'es-toolkit'
import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { NasError } from '@/lib/api/nasError'
import type { DownloadTask } from '@/types/downloadStation'

import { withAvailabilityErrors } from './availability'
import { toFolder } from './destination'
import { readStatus } from './taskStatus'

/** Version 1 of the older DownloadStation API is the one that every DSM release answers alike. */
export const TASK_API = { api: 'SYNO.DownloadStation.Task', version: 1 } as const

const ROWS_PER_SLICE = 1500

// Releases differ in whether sizes and statuses are numbers or text.
const numberOrText = v.custom<number | string>(
  (value) => typeof value === 'number' || typeof value === 'string',
)

const detailSchema = v.object({
  uri: v.nullish(v.string()),
  destination: v.nullish(v.string()),
  create_time: v.nullish(numberOrText),
})

const transferSchema = v.object({
  size_downloaded: numberOrText,
  speed_download: numberOrText,
  speed_upload: v.nullish(numberOrText),
})

const taskSchema = v.object({
  id: v.string(),
  title: v.string(),
  type: v.string(),
  size: numberOrText,
  status: numberOrText,
  status_extra: v.nullish(v.object({ error_detail: v.nullish(numberOrText) })),
  additional: v.nullish(
    v.object({ detail: v.nullish(detailSchema), transfer: v.nullish(transferSchema) }),
  ),
})

const rowsSchema = v.array(v.unknown())

/** The rows are not checked here, because `readTasks` checks them in slices. */
export const taskListSchema = v.pipe(
  v.union([v.object({ tasks: rowsSchema }), v.object({ task: rowsSchema })]),
  v.transform((data) => ('tasks' in data ? data.tasks : data.task)),
)

export async function listTasks(dsm: Dsm, signal?: AbortSignal): Promise<DownloadTask[]> {
  const params = { limit: -1, additional: ['detail', 'transfer'] }
  const call = { ...TASK_API, method: 'list', params, schema: taskListSchema, signal }
  return readTasks(await withAvailabilityErrors(dsm, dsm.read(call)))
}

/** A long list is read in slices, so that the screen keeps answering during each poll. */
export async function readTasks(rows: unknown[]): Promise<DownloadTask[]> {
  const tasks: DownloadTask[] = []
  for (const slice of chunk(rows, ROWS_PER_SLICE)) {
    if (tasks.length > 0) await delay(1)
    const checked = v.safeParse(v.array(taskSchema), slice)
    if (!checked.success) throw new NasError('refused', 'Farbay cannot read this list of tasks.')
    tasks.push(...checked.output.map(toDownloadTask))
  }
  return tasks
}

function toDownloadTask(task: v.InferOutput<typeof taskSchema>): DownloadTask {
  const { detail, transfer } = task.additional ?? {}
  const { status, statusNote } = readStatus(task.status, task.status_extra?.error_detail)
  return {
    id: task.id,
    title: task.title,
    uri: detail?.uri ?? '',
    type: task.type.toLowerCase(),
    status,
    statusNote,
    size: toNumber(task.size),
    downloaded: toNumber(transfer?.size_downloaded),
    speed: toNumber(transfer?.speed_download),
    uploadSpeed: toNumber(transfer?.speed_upload),
    destination: toFolder(detail?.destination ?? ''),
    createdAt: toNumber(detail?.create_time) * 1000,
  }
}

function toNumber(value: number | string | null | undefined): number {
  return Number(value) || 0
}
