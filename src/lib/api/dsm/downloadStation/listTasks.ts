import { chunk, delay } from 'es-toolkit'
import pLimit from 'p-limit'
import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { formPost } from '@/lib/api/dsm/core/encode'
import { readReply } from '@/lib/api/dsm/core/reply'
import { rowsOf } from '@/lib/api/dsm/core/rows'
import { sendRequest } from '@/lib/api/sendRequest'
import type { DownloadTask, TaskList, TaskListOptions } from '@/types/downloadStation'

import { withAvailabilityErrors } from './availability'
import { TASK_API, taskSchema, toDownloadTask } from './taskRow'

// At 8 KiB a link, a page stays far below the limit for one reply.
const PAGE_SIZE = 500
const PAGES_AT_ONCE = 4
// Reading this many tasks again costs less than another request.
const LONGEST_GAP = 20
const ROWS_PER_SLICE = 1500

/** A task's details are its link, folder and times. A magnet link is most of a task's bytes. */
export interface TaskLister {
  /** Asks for every task's progress, and for the details only of new ones and those that changed. */
  read: (options?: TaskListOptions) => Promise<TaskList>
  /** Takes details that were read elsewhere. */
  remember: (task: DownloadTask) => void
}

type Page = { offset: number; limit: number }

const taskRows = rowsOf(taskSchema)
const pageSchema = listOf(taskRows)

/** The rows are not checked here, because `readTasks` checks them in slices. */
export const taskListSchema = listOf(v.array(v.unknown()))

export function createTaskLister(dsm: Dsm): TaskLister {
  const remembered = new Map<string, DownloadTask>()
  const remember = (task: DownloadTask) => void remembered.set(task.id, task)

  /** One request for all, since paging a list that changes could miss a task. */
  function readProgress(signal?: AbortSignal): Promise<TaskList> {
    const params = { limit: -1, additional: ['transfer'] }
    // The rows are checked as part of the request, so that the diagnostics learn of an odd one.
    return dsm.invoke('read', { ...TASK_API, method: 'list', params }, async (invocation) => {
      const response = await sendRequest(dsm.http, { ...formPost(invocation), signal })
      return readTasks(readReply(TASK_API.api, response, taskListSchema).tasks)
    })
  }

  async function readDetails(page: Page, signal?: AbortSignal): Promise<TaskList> {
    const params = { ...page, additional: ['detail', 'transfer'] }
    const call = { ...TASK_API, method: 'list', params, schema: pageSchema, signal }
    const { rows, unreadableCount } = (await dsm.read(call)).tasks
    const tasks = rows.map(toDownloadTask)
    tasks.forEach(remember)
    return { tasks, unreadableCount }
  }

  function lacksDetails({ id, title, status }: DownloadTask): boolean {
    const known = remembered.get(id)
    return known?.title !== title || known.status !== status
  }

  function withDetails(task: DownloadTask): DownloadTask | [] {
    const known = remembered.get(task.id)
    if (!known) return []
    const { uri, destination, createdAt, completedAt } = known
    return Object.assign(task, { uri, destination, createdAt, completedAt })
  }

  function forgetAllBut(tasks: DownloadTask[]): void {
    const ids = new Set(tasks.map(({ id }) => id))
    remembered.forEach((_, id) => ids.has(id) || remembered.delete(id))
  }

  async function poll(signal?: AbortSignal, mayRepeat = true): Promise<TaskList> {
    const progress = await readProgress(signal)
    const pages = pagesCovering(progress, lacksDetails)
    await pLimit(PAGES_AT_ONCE).map(pages, (page) => readDetails(page, signal))

    const tasks = progress.tasks.flatMap(withDetails)
    // A task that was deleted between the two reads moves others off their page.
    const missedCount = progress.tasks.length - tasks.length
    if (missedCount > 0 && mayRepeat) return poll(signal, false)
    if (remembered.size > tasks.length) forgetAllBut(tasks)
    return { tasks, unreadableCount: progress.unreadableCount + missedCount }
  }

  async function read(signal?: AbortSignal): Promise<TaskList> {
    if (remembered.size > 0) return poll(signal)
    // Most lists fit on one page, and then show after one request.
    const first = await readDetails({ offset: 0, limit: PAGE_SIZE }, signal)
    return first.tasks.length + first.unreadableCount < PAGE_SIZE ? first : poll(signal)
  }

  return {
    remember,
    async read({ afresh, signal } = {}) {
      if (!afresh) return withAvailabilityErrors(dsm, read(signal))
      const list = await createTaskLister(dsm).read({ signal })
      list.tasks.forEach(remember)
      return list
    },
  }
}

/** A long list is read in slices, so that the screen keeps answering during each poll. */
export async function readTasks(rows: unknown[]): Promise<TaskList & { oddField: string | null }> {
  const tasks: DownloadTask[] = []
  let oddField: string | null = null
  for (const slice of chunk(rows, ROWS_PER_SLICE)) {
    if (tasks.length > 0) await delay(1)
    const checked = v.parse(taskRows, slice)
    tasks.push(...checked.rows.map(toDownloadTask))
    oddField ??= checked.oddField
  }
  return { tasks, unreadableCount: rows.length - tasks.length, oddField }
}

function pagesCovering(
  { tasks, unreadableCount }: TaskList,
  isWanted: (task: DownloadTask) => boolean,
): Page[] {
  const runs: { first: number; last: number }[] = []
  tasks.forEach((task, index) => {
    if (!isWanted(task)) return
    const run = runs.at(-1)
    if (run && index - run.last <= LONGEST_GAP && index - run.first < PAGE_SIZE) run.last = index
    else runs.push({ first: index, last: index })
  })
  // DSM's offsets count the unreadable rows too, so a task can lie that much further on.
  return runs.map(({ first, last }) => ({
    offset: first,
    limit: last - first + 1 + unreadableCount,
  }))
}

function listOf<Rows>(
  rows: v.GenericSchema<unknown, Rows>,
): v.GenericSchema<unknown, { tasks: Rows }> {
  return v.pipe(
    v.looseObject({}),
    v.transform(({ tasks, task }) => ({ tasks: tasks ?? task })),
    v.object({ tasks: rows }),
  )
}
