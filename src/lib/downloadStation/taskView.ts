import { mapValues } from 'es-toolkit'

import { normalizeForSearch } from '@/lib/typedText'
import type { DownloadTask, PendingActions, ServerTask } from '@/types/downloadStation'

import { isActive, isComplete, keyOf } from './taskRules'

export const TASK_FILTERS = ['All', 'Active', 'Paused', 'Finished', 'Error'] as const

export type TaskFilter = (typeof TASK_FILTERS)[number]

export type TaskOrder = 'newest' | 'oldest' | 'name' | 'size' | 'speed'

export interface TaskView {
  spansServers: boolean
  filter: TaskFilter
  /** Null while the search field is closed. */
  search: string | null
  order: TaskOrder
}

type SortKey = number | string

// A torrent that is paused at 100% is under both Paused and Finished.
const FILTERS: Record<TaskFilter, (task: DownloadTask) => boolean> = {
  All: () => true,
  Active: isActive,
  Paused: ({ status }) => status === 'paused',
  Finished: isComplete,
  Error: ({ status }) => status === 'error',
}

// A list is sorted at every poll, and a phone's collator is too slow for that.
const SORT_KEYS: Record<TaskOrder, (task: DownloadTask) => SortKey> = {
  newest: (task) => -task.createdAt,
  oldest: (task) => task.createdAt,
  name: nameKeyOf,
  size: (task) => -task.size,
  speed: (task) => -task.speed,
}

// A poll keeps the objects of unchanged tasks, so only the few that moved need a new key.
const nameKeys = new WeakMap<DownloadTask, string>()

/** The tasks as they will be once the NAS has done what the user asked. */
export function withPendingActions<Task extends ServerTask>(
  tasks: Task[],
  pendingActions: PendingActions,
): Task[] {
  if (pendingActions.size === 0) return tasks
  return tasks.flatMap((task): Task[] => {
    const action = pendingActions.get(keyOf(task))?.action
    if (action === undefined) return [task]
    if (action === 'delete') return []
    const status = action === 'pause' ? 'paused' : 'waiting'
    return [{ ...task, status, statusNote: null, speed: 0, uploadSpeed: 0 }]
  })
}

/** Keeps the tasks whose titles hold every word. */
export function searchTasks(tasks: ServerTask[], search: string | null): ServerTask[] {
  if (!search) return tasks
  const words = normalizeForSearch(search).split(/\s+/)
  return tasks.filter(({ title }) =>
    words.every((word) => normalizeForSearch(title).includes(word)),
  )
}

export function countByFilter(tasks: ServerTask[]): Record<TaskFilter, number> {
  return mapValues(FILTERS, (passes) => tasks.filter(passes).length)
}

export function arrangeTasks(
  tasks: ServerTask[],
  filter: TaskFilter,
  order: TaskOrder,
): ServerTask[] {
  return tasks
    .filter(FILTERS[filter])
    .map((task) => ({ task, key: SORT_KEYS[order](task) }))
    .sort((one, next) => compareKeys(one.key, next.key))
    .map(({ task }) => task)
}

function compareKeys(one: SortKey, next: SortKey): number {
  if (one === next) return 0
  return one < next ? -1 : 1
}

/** Numbers are padded, so that 9 sorts before 10. */
function nameKeyOf(task: DownloadTask): string {
  const known = nameKeys.get(task)
  if (known) return known
  const key = task.title.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(12, '0'))
  nameKeys.set(task, key)
  return key
}

/** A task that has not changed keeps its object, wherever it has moved in the list. */
export function mergeTasks(
  serverId: string,
  fresh: DownloadTask[],
  known: ServerTask[] = [],
): ServerTask[] {
  const knownById = new Map(known.map((task) => [task.id, task]))
  return fresh.map((task) => {
    const before = knownById.get(task.id)
    return before && isUnchanged(task, before) ? before : { ...task, serverId }
  })
}

function isUnchanged(task: DownloadTask, before: DownloadTask): boolean {
  let field: keyof DownloadTask
  for (field in task) {
    if (task[field] !== before[field]) return false
  }
  return true
}
