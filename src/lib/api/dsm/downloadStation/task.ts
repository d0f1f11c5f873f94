import * as v from 'valibot'

import type { DownloadTask } from '@/types/downloads'

import { toFolder } from './destination'
import { readStatus } from './taskStatus'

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

export const taskListSchema = v.pipe(
  v.union([v.object({ tasks: v.array(taskSchema) }), v.object({ task: v.array(taskSchema) })]),
  v.transform((data) => ('tasks' in data ? data.tasks : data.task).map(toDownloadTask)),
)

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
