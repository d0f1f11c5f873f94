import type { DownloadTask, ServerTask } from '@/types/downloads'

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
