import * as v from 'valibot'

import type { DownloadTask } from '@/types/downloadStation'

import { toFolder } from './destination'
import { readStatus } from './taskStatus'

/** Version 1 of the older DownloadStation API is the one that every DSM release answers alike. */
export const TASK_API = { api: 'SYNO.DownloadStation.Task', version: 1 } as const

/** Releases differ in whether sizes and statuses are numbers or text. */
export const numberOrText = v.custom<number | string>(
  (value) => typeof value === 'number' || typeof value === 'string',
)

export const detailSchema = v.object({
  uri: v.nullish(v.string()),
  destination: v.nullish(v.string()),
  create_time: v.nullish(numberOrText),
  completed_time: v.nullish(numberOrText),
})

export const transferSchema = v.object({
  size_downloaded: numberOrText,
  speed_download: numberOrText,
  speed_upload: v.nullish(numberOrText),
})

export const taskSchema = v.object({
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

export function toDownloadTask(task: v.InferOutput<typeof taskSchema>): DownloadTask {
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
    completedAt: toNumber(detail?.completed_time) * 1000,
  }
}

/** DSM gives -1 for a count that it does not know. */
export function toNumber(value: number | string | null | undefined): number {
  return Math.max(Number(value) || 0, 0)
}
