import { clamp } from 'es-toolkit'
import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { dsmError } from '@/lib/api/dsm/core/dsmError'
import { hasCode, hasKind } from '@/lib/api/nasError'
import { NO_SUCH_JOB, NO_SUCH_PATH } from '@/lib/files/fileErrors'
import type { BackgroundJob } from '@/types/nasJobs'

import { JOB_APIS, parseJobId } from './jobId'

const UNKNOWN_FAILURE = 401

const causeSchema = v.object({ code: v.number(), path: v.nullish(v.string(), '') })
const statusSchema = v.object({
  finished: v.boolean(),
  progress: v.fallback(v.number(), 0),
  status: v.nullish(v.string()),
  errors: v.nullish(v.array(causeSchema), []),
  error: v.optional(v.unknown()),
  skipstatus: v.nullish(v.object({ status: v.nullish(v.string()) })),
  total: v.nullish(v.number()),
  processed_num: v.nullish(v.number()),
})

type Status = v.InferOutput<typeof statusSchema>

export async function jobStatus(dsm: Dsm, id: string): Promise<BackgroundJob> {
  const { kind, taskId } = parseJobId(id)
  const api = JOB_APIS[kind]
  const job = { id, kind, progress: 0, failures: [], skippedSome: false }

  let status: Status
  try {
    const params = { taskid: taskId }
    status = await dsm.read({ api, method: 'status', params, schema: statusSchema })
  } catch (error) {
    const isUnknown = hasCode(error, NO_SUCH_JOB) || hasKind(error, 'unreadableReply')
    if (isUnknown) return { ...job, state: 'unknown' }
    throw error
  }
  if (!status.finished) return { ...job, state: 'running', progress: clamp(status.progress, 0, 1) }

  const failures = causesIn(status).map((cause) => ({
    ...cause,
    reason: dsmError(api, cause.code).message,
  }))
  const state = failures.length > 0 ? 'failed' : 'done'
  return { ...job, state, progress: 1, failures, skippedSome: status.skipstatus?.status === 'all' }
}

export async function stopJob(dsm: Dsm, id: string): Promise<void> {
  const { kind, taskId } = parseJobId(id)
  const params = { taskid: taskId }
  try {
    await dsm.write({ api: JOB_APIS[kind], method: 'stop', params, schema: v.unknown() })
  } catch (error) {
    const hadEnded = hasCode(error, UNKNOWN_FAILURE, NO_SUCH_JOB)
    if (!hadEnded) throw error
  }
}

/** A failed job also arrives as a success that is finished, even with a progress of 1. */
function causesIn(status: Status): v.InferOutput<typeof causeSchema>[] {
  if (status.errors.length > 0) return status.errors
  if (status.error || status.status === 'FAIL') {
    return [v.parse(v.fallback(causeSchema, { code: UNKNOWN_FAILURE, path: '' }), status.error)]
  }
  // A total that was never counted is the only sign that Delete found nothing to delete.
  const foundNothing = status.total === -1 && status.processed_num === 0
  return foundNothing ? [{ code: NO_SUCH_PATH, path: '' }] : []
}
