import { isProtected } from '@/lib/files/guards'
import { childPath, isWithin } from '@/lib/files/paths'
import type { DownloadTask } from '@/types/downloadStation'
import type { FileEntry } from '@/types/files'
import type { NasClient } from '@/types/nasClient'

// DSM notes the end of a task, and then moves its data to the destination.
const MOVE_BEGINS_WITHIN_MS = 60_000
const COPY_NUMBER = /(?:[._]\d{1,3}| ?\(\d{1,3}\))(?=\.|$)/g

/** Where a task leaves its file or folder, unless that name is taken. DSM does not promise it. */
export function outputPathOf({ destination, title }: DownloadTask): string {
  return childPath(destination, title)
}

/** A title is whatever the link said, and can be empty or lead out of the destination. */
export function namesOneEntry(task: DownloadTask): boolean {
  const isPlainName = !['', '.', '..'].includes(task.title) && !/[/\0]/.test(task.title)
  return isPlainName && !isProtected(outputPathOf(task))
}

/** Finds a finished task's file or folder, or the named file in that folder, to be opened. */
export async function locateOutput(
  client: NasClient,
  task: DownloadTask,
  fileName?: string,
): Promise<FileEntry | 'missing' | 'older'> {
  const [output] = namesOneEntry(task) ? await client.lookUp([outputPathOf(task)]) : []
  if (!output) return 'missing'
  if (output.isDir) {
    if (!fileName) return output
    // The name may already start with the torrent's own folder.
    const paths = [childPath(output.path, fileName), childPath(task.destination, fileName)]
    const found = await client.lookUp(paths.filter((path) => isWithin(path, output.path)))
    return found.find(Boolean) ?? 'missing'
  }
  const { createdAt } = await client.readDetails(output.path)
  return createdAt !== null && createdAt < task.createdAt ? 'older' : output
}

/** All three times are the NAS's. A torrent that seeds is still using its files, so it needs no end. */
export function wasMadeDuring(task: DownloadTask, madeAt: number | null): boolean {
  if (madeAt === null || task.createdAt === 0 || madeAt < task.createdAt) return false
  if (task.completedAt === 0) return task.status === 'seeding'
  return madeAt <= task.completedAt + MOVE_BEGINS_WITHIN_MS
}

/** `a.iso.1`, `a (1).iso` and `a_1.iso` could each be what became of a second `a.iso`. */
export function namesBeforeNumbering(name: string): string[] {
  return [...name.matchAll(COPY_NUMBER)].map(
    (number) => name.slice(0, number.index) + name.slice(number.index + number[0].length),
  )
}
