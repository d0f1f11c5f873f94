import { attemptAsync, chunk } from 'es-toolkit'
import pLimit from 'p-limit'
import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { dsmError } from '@/lib/api/dsm/core/dsmError'
import { hasCode, hasKind } from '@/lib/api/nasError'
import type { TaskAction, TaskAnswer, TaskStatus } from '@/types/downloadStation'

import type { TaskLister } from './listTasks'
import { TASK_API } from './taskRow'

const IDS_PER_REQUEST = 500
const NOTHING_TO_PAUSE = 101
const NO_SUCH_TASK = 404
const WRONG_STATE = 405

// The call succeeds as a whole, and gives each task a code of its own.
const codesSchema = v.array(v.object({ id: v.string(), error: v.number() }))

/** A task that is not listed has no status. */
const IS_ACHIEVED: Record<TaskAction, (status?: TaskStatus) => boolean> = {
  pause: (status) => status === 'paused',
  resume: (status) => status !== undefined && status !== 'paused' && status !== 'error',
  delete: (status) => status === undefined,
}

export async function changeTask(
  dsm: Dsm,
  lister: TaskLister,
  action: TaskAction,
  id: string,
): Promise<void> {
  const [{ error }] = await changeTasks(dsm, lister, action, [id])
  if (error) throw error
}

export async function changeTasks(
  dsm: Dsm,
  lister: TaskLister,
  action: TaskAction,
  ids: string[],
): Promise<TaskAnswer[]> {
  const batches = chunk(ids, IDS_PER_REQUEST)
  const answers = await pLimit(1).map(batches, (batch) => sendBatch(dsm, action, batch))
  return checkAgainstList(lister, action, answers.flat())
}

/** A refusal or a lost answer is no error if the task is as it was meant to become. */
async function checkAgainstList(
  lister: TaskLister,
  action: TaskAction,
  answers: TaskAnswer[],
): Promise<TaskAnswer[]> {
  const needsCheck = ({ error }: TaskAnswer) =>
    hasCode(error, WRONG_STATE) || hasKind(error, 'answerLost', 'notFound')
  if (!answers.some(needsCheck)) return answers

  const [, list] = await attemptAsync(() => lister.read())
  if (!list) return answers
  const statuses = new Map(list.tasks.map(({ id, status }) => [id, status]))
  return answers.map(({ id, error }) => {
    const isKnown = statuses.has(id) || list.unreadableCount === 0
    return { id, error: isKnown && IS_ACHIEVED[action](statuses.get(id)) ? null : error }
  })
}

async function sendBatch(dsm: Dsm, action: TaskAction, ids: string[]): Promise<TaskAnswer[]> {
  // With force_complete, DSM would move an unfinished task's pieces into the destination.
  const params = { id: ids, force_complete: action === 'delete' ? false : undefined }
  try {
    const reply = await dsm.write({ ...TASK_API, method: action, params, schema: codesSchema })
    const codes = new Map(reply.map(({ id, error }) => [id, error]))
    return ids.map((id) => toAnswer(id, codes.get(id) ?? NO_SUCH_TASK))
  } catch (error) {
    const isWrongState = action === 'pause' && hasCode(error, NOTHING_TO_PAUSE)
    return ids.map((id) => (isWrongState ? toAnswer(id, WRONG_STATE) : { id, error }))
  }
}

function toAnswer(id: string, code: number): TaskAnswer {
  return { id, error: code === 0 ? null : dsmError(TASK_API.api, code) }
}
