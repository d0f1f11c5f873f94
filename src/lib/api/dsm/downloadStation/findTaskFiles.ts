import { countBy, memoize } from 'es-toolkit'
import pLimit from 'p-limit'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { readDetails } from '@/lib/api/dsm/fileStation/details'
import { listFolder } from '@/lib/api/dsm/fileStation/listing'
import { hasKind } from '@/lib/api/nasError'
import {
  namesBeforeNumbering,
  namesOneEntry,
  outputPathOf,
  wasMadeDuring,
} from '@/lib/downloadStation/taskOutput'
import { hasAllData } from '@/lib/downloadStation/taskRules'
import { comparablePath, ROOT } from '@/lib/files/paths'
import type { DownloadTask, FileDoubt, TaskFiles } from '@/types/downloadStation'
import type { FileEntry } from '@/types/files'

import type { TaskLister } from './listTasks'
import { listTorrentFiles } from './torrentFiles'

const TYPES_WITH_FOLDERS = ['bt', 'nzb']
const TASKS_AT_ONCE = 4

interface Destination {
  entries: Map<string, FileEntry>
  namesWithNumberedCopy: Set<string>
}

/**
 * DSM does not say what a task left on disk, and a name clash or a later move can put something
 * else under its title. Name and size are therefore no proof.
 */
export async function findTaskFiles(
  dsm: Dsm,
  lister: TaskLister,
  ids: string[],
  signal?: AbortSignal,
): Promise<TaskFiles[]> {
  const { tasks, unreadableCount } = await lister.read({ afresh: true, signal })
  const claimOf = (task: DownloadTask) => comparablePath(outputPathOf(task))
  const claims = countBy(tasks, claimOf)
  const destinationAt = memoize((folder: string) => readDestination(dsm, folder, signal))

  function doubtFromList(task: DownloadTask): FileDoubt | null {
    if (task.status === 'finishing') return 'stillFinishing'
    if (task.status === 'error') return 'failed'
    if (!namesOneEntry(task)) return 'missing'
    return claims[claimOf(task)] > 1 || unreadableCount > 0 ? 'otherTask' : null
  }

  async function doubtFromEntry(task: DownloadTask, entry: FileEntry): Promise<FileDoubt | null> {
    const { createdAt } = await readDetails(dsm, entry.path)
    if (!wasMadeDuring(task, createdAt)) return 'otherTime'
    if (!entry.isDir) return task.size > 0 && entry.size === task.size ? null : 'otherContent'
    return doubtFromFolder(dsm, task, entry.path, signal)
  }

  async function check(task: DownloadTask): Promise<TaskFiles> {
    const listed = {
      id: task.id,
      path: outputPathOf(task),
      isFolder: false,
      doubt: doubtFromList(task),
    }
    if (listed.doubt) return listed

    const { entries, namesWithNumberedCopy } = await destinationAt(task.destination)
    const entry = entries.get(task.title)
    if (!entry) return { ...listed, doubt: 'missing' }
    if (namesWithNumberedCopy.has(comparableName(task.title)))
      return { ...listed, doubt: 'namesake' }
    return { ...listed, isFolder: entry.isDir, doubt: await doubtFromEntry(task, entry) }
  }

  const askedIds = new Set(ids)
  const asked = tasks.filter((task) => askedIds.has(task.id) && hasAllData(task))
  return pLimit(TASKS_AT_ONCE).map(asked, check)
}

async function readDestination(
  dsm: Dsm,
  folder: string,
  signal?: AbortSignal,
): Promise<Destination> {
  const entries = await listFolder(dsm, folder, { signal }).catch((error: unknown) => {
    if (hasKind(error, 'notFound')) return []
    throw error
  })
  return {
    entries: new Map(entries.map((entry) => [entry.name, entry])),
    namesWithNumberedCopy: new Set(
      entries.flatMap(({ name }) => namesBeforeNumbering(name).map(comparableName)),
    ),
  }
}

/** Every file in the folder has to be one of the torrent's, by name and size. */
async function doubtFromFolder(
  dsm: Dsm,
  task: DownloadTask,
  top: string,
  signal?: AbortSignal,
): Promise<FileDoubt | null> {
  if (!TYPES_WITH_FOLDERS.includes(task.type)) return 'otherContent'
  const { files, unreadableCount } = await listTorrentFiles(dsm, task.id, signal)
  if (unreadableCount > 0) return 'filesUnreadable'
  if (files.length === 0) return 'filesUnknown'

  const wanted = files.filter(({ priority }) => priority !== 'skip')
  const sizes = new Map(wanted.map(({ name, size }) => [name.normalize(), size]))
  function isTheTorrents({ path, size }: FileEntry): boolean {
    const name = path.slice(top.length + 1)
    // It is not known whether every release puts the torrent's own folder before each name.
    return [name, `${task.title}/${name}`].some(
      (spelling) => sizes.get(spelling.normalize()) === size,
    )
  }

  const folders = [top]
  for (const folder of folders) {
    for (const entry of await listFolder(dsm, folder, { signal })) {
      if (entry.isDir) folders.push(entry.path)
      else if (!isTheTorrents(entry)) return 'otherContent'
    }
  }
  return null
}

function comparableName(name: string): string {
  return comparablePath(ROOT + name)
}
