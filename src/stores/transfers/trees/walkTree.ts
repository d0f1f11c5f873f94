import { partition } from 'es-toolkit'

import { createEmitter } from '@/lib/emitter'
import { appError } from '@/lib/errorCodes'
import { isWithin, nameOf, parentOf, pathWithAncestors, ROOT } from '@/lib/files/paths'
import { workingFolderOf } from '@/lib/transfers/localPaths'
import type { RetryBudget } from '@/lib/transfers/scheduling'
import { readFolder } from '@/lib/transfers/trees/readFolder'
import { failureCountOf } from '@/lib/transfers/trees/tree'
import { waitForAny } from '@/lib/waiting'
import type { FileEntry } from '@/types/files'

import { idOfTreeFile } from './fetchTreeFile'
import type { Receiver, TreeAttempt } from './treeAttempt'
import { createTreeFailures } from './treeFailures'
import { startTreeProgress } from './treeProgress'

type Work = (onProgress: (bytes: number) => void) => Promise<void>

const PAGE_SIZE = 500

// DSM's own folders: thumbnails, which it makes again, the recycle bin and the snapshots.
const SYSTEM_FOLDERS = ['@eaDir', '#recycle', '#snapshot']

/**
 * Hands a file, or all that is in a folder, to the receiver, from the tree's cursor on. It holds
 * one page for each level of folders and a few files, however many there are.
 */
export async function walkTree(
  attempt: TreeAttempt,
  root: FileEntry,
  receiver: Receiver,
  retryBudget: RetryBudget,
): Promise<void> {
  const { deps, nas, signal, tree } = attempt
  const wayToCursor = pathWithAncestors(tree().cursor?.path ?? root.path)
  const failures = createTreeFailures(attempt, retryBudget)
  const progress = startTreeProgress(attempt)
  /** The path of each item under way, by the promise of its end, which never rejects. */
  const underWay = new Map<Promise<void>, string>()
  const ends = createEmitter<void>()

  async function untilEndedIn(folder: string): Promise<void> {
    await Promise.all([...underWay].flatMap(([end, path]) => (isWithin(path, folder) ? end : [])))
  }

  /** A file keeps its working folder only if the walk has stopped, for the next try. */
  async function runItem(entry: FileEntry, work: Work): Promise<void> {
    const item = progress.begin(entry.path, entry.size)
    const isSettled = await work(item.report).then(
      () => true,
      (error) => failures.add(entry.path, error, item.bytesDone()),
    )
    if (!isSettled) return
    item.settle()
    deps.services.localFiles.remove(workingFolderOf(idOfTreeFile(attempt, entry)))
  }

  /** Resolves once the work has begun. */
  async function start(entry: FileEntry, work: Work): Promise<void> {
    while (underWay.size >= receiver.filesAtOnce && !signal.aborted)
      await waitForAny([ends.subscribe], signal)
    failures.throwIfStopped()
    const end: Promise<void> = runItem(entry, work)
      .catch(deps.toasts.showError)
      .then(() => {
        underWay.delete(end)
        ends.emit()
      })
    underWay.set(end, entry.path)
  }

  async function startFiles(files: FileEntry[], isWhole: boolean): Promise<void> {
    if (files.length === 0) return
    const deliver = await receiver.prepare(files, isWhole)
    for (const file of files) {
      failures.forget(file.path)
      await start(file, (onProgress) => deliver(file, onProgress))
    }
  }

  async function visit(page: FileEntry[], isWhole: boolean): Promise<void> {
    const [folders, files] = partition(deps.hiddenFolders.leaveOut(page), ({ isDir }) => isDir)
    for (const folder of folders) {
      if (SYSTEM_FOLDERS.includes(folder.name)) continue
      await walkFolder(folder)
      failures.throwIfStopped()
    }
    await startFiles(files, isWhole)
  }

  async function walkFolder(folder: FileEntry): Promise<void> {
    try {
      await readAndFinish(folder)
    } catch (error) {
      failures.add(folder.path, error)
    }
  }

  async function readAndFinish(entry: FileEntry): Promise<void> {
    const folder = entry.path
    const first = wayToCursor.find((path) => parentOf(path) === folder)
    if (!first) failures.forget(folder)
    await receiver.makeFolder(folder)
    const isWhole = await readFolder({
      readPage: (cursor) => nas().listPage(folder, { cursor, size: PAGE_SIZE, signal }),
      firstName: first ? nameOf(first) : null,
      visit,
      beforeFreshStart: () => untilEndedIn(folder),
    })
    if (!isWhole) throw appError('itemsUnreadable')

    const { finishFolder } = receiver
    if (!finishFolder) return
    await start(entry, async () => {
      await untilEndedIn(folder)
      failures.throwIfStopped()
      await finishFolder(folder)
    })
  }

  let isComplete = false
  try {
    await (root.isDir ? walkFolder(root) : startFiles([root], true))
    await untilEndedIn(ROOT)
    failures.throwIfStopped()
    isComplete = true
  } finally {
    await progress.end(isComplete)
  }
  if (failureCountOf(tree()) > 0) throw appError('someItemsFailed')
}
