import { countBy } from 'es-toolkit'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { measureFolder } from '@/lib/api/dsm/fileStation/details'
import { lookUp } from '@/lib/api/dsm/fileStation/lookUp'
import { isComplete } from '@/lib/downloadStation/taskRules'
import { isProtected, withLowerCaseShare } from '@/lib/files/guards'
import { childPath } from '@/lib/files/paths'
import type { DownloadTask, TaskFiles } from '@/types/downloadStation'
import type { FileEntry } from '@/types/files'

import { listTasks } from './listTasks'

const TYPES_WITH_FOLDERS = ['bt', 'nzb']

/**
 * DSM does not say what a task left on disk, and a name clash or a later move can put something
 * else under its title. So a path counts as a task's only if its size matches to the byte.
 */
export async function findTaskFiles(
  dsm: Dsm,
  ids: string[],
  betweenPolls: () => Promise<void>,
): Promise<TaskFiles[]> {
  const candidates = candidatesAmong(await listTasks(dsm), new Set(ids))
  const entries = await lookUp(dsm, candidates.map(pathOf))

  async function matches(task: DownloadTask, entry: FileEntry): Promise<boolean> {
    if (!entry.isDir) return entry.size === task.size
    if (!TYPES_WITH_FOLDERS.includes(task.type)) return false
    const { bytes } = await measureFolder(dsm, entry.path, betweenPolls)
    return bytes === task.size
  }

  const proved: TaskFiles[] = []
  for (const [index, task] of candidates.entries()) {
    const entry = entries[index]
    if (entry && (await matches(task, entry))) {
      proved.push({ id: task.id, path: pathOf(task), isFolder: entry.isDir })
    }
  }
  return proved
}

function candidatesAmong(tasks: DownloadTask[], ids: Set<string>): DownloadTask[] {
  const claimOf = (task: DownloadTask) => withLowerCaseShare(pathOf(task))
  const claims = countBy(tasks, claimOf)
  return tasks
    .filter((task) => ids.has(task.id) && isComplete(task) && task.size > 0)
    .filter((task) => namesOneEntry(task) && claims[claimOf(task)] === 1)
}

function namesOneEntry(task: DownloadTask): boolean {
  const isPlainName = !['', '.', '..'].includes(task.title) && !/[/\0]/.test(task.title)
  return isPlainName && !isProtected(pathOf(task))
}

function pathOf(task: DownloadTask): string {
  return childPath(task.destination, task.title)
}
