import type { StoreApi } from 'zustand/vanilla'

import { createEmitter, type Emitter } from '@/lib/emitter'
import { extractArchive } from '@/lib/files/jobs/extractArchive'
import { type Draft, planCompress, planDelete, planRestore } from '@/lib/files/jobs/plans'
import { isRunning, problemsOf, type Workplace } from '@/lib/files/jobs/work'
import { parentOf } from '@/lib/files/paths'
import { createFolderAsTyped, pathAfterRename, renameUnlessTaken } from '@/lib/files/typedNames'
import type { Base } from '@/stores/createBase'
import type { Transfers } from '@/stores/transfers/createTransfers'
import type { AskAboutClash } from '@/types/clashes'
import type { Place } from '@/types/files'
import type { NasClient } from '@/types/nasClient'
import type { ExtractQuestions, Outcome } from '@/types/operations'

import { createClipboard, type FileClipboard } from './clipboardStore'
import { createJobRunner } from './jobRunner'
import { createJobs, type JobsState } from './jobsStore'
import { paste } from './paste'

/**
 * Resolves when the job has ended, or to null if there was nothing to do or the user backed out.
 * It rejects if the job could not begin, and as `cancelled` if the app stops following it.
 */
type Ended = Promise<Outcome | null>

export interface Files {
  clipboard: FileClipboard
  jobs: StoreApi<JobsState>
  /** Also tells of jobs that began before the app last closed. */
  onOutcome: Emitter<Outcome>['subscribe']
  cancelJob: (id: string) => Promise<void>
  dismissJob: (id: string) => void
  /** Resolves to the new path. */
  rename: (item: Place, typedName: string) => Promise<string>
  createFolder: (parent: Place, typedName: string) => Promise<string>
  paste: (folder: Place, ask: AskAboutClash) => Ended
  delete: (serverId: string, paths: string[]) => Ended
  compress: (serverId: string, paths: string[]) => Ended
  extract: (archive: Place, folder: string, questions: ExtractQuestions) => Ended
  restore: (serverId: string, paths: string[], ask: AskAboutClash) => Ended
}

export function createFiles(base: Base, transfers: Transfers): Files {
  const { launch, toasts, connections, folderChanges } = base
  const clipboard = createClipboard()
  const jobs = createJobs(base)
  const runner = createJobRunner(base, jobs, transfers)
  const outcomes = createEmitter<Outcome>()

  async function perform(serverId: string, operation: (workplace: Workplace) => Ended): Ended {
    const outcome = await operation({
      client: connections.clientFor(serverId),
      run: (plan, password) => runner.run({ ...plan, serverId }, password),
      dismiss: jobs.remove,
    })
    if (outcome) outcomes.emit(outcome)
    return outcome
  }

  function planAndRun(serverId: string, makePlan: (client: NasClient) => Promise<Draft>): Ended {
    return perform(serverId, async ({ client, run }) => {
      const plan = await makePlan(client)
      return plan && run(plan)
    })
  }

  /** The folder is read again after a failure too, since that may mean that its rows are stale. */
  async function changeFolder(
    folder: Place,
    change: (client: NasClient) => Promise<string>,
  ): Promise<string> {
    return change(connections.clientFor(folder.serverId)).finally(() => folderChanges.emit(folder))
  }

  launch.whenReady(() => {
    const untold = jobs.store
      .getState()
      .jobs.filter((job) => isRunning(job) || problemsOf(job).length === 0)
    untold.forEach((job) => runner.follow(job).then(outcomes.emit, toasts.showError))
  })

  return {
    clipboard,
    jobs: jobs.store,
    onOutcome: outcomes.subscribe,
    cancelJob: runner.cancel,
    dismissJob: jobs.remove,

    async rename({ serverId, path }, typedName) {
      const newPath = pathAfterRename(path, typedName)
      runner.assertFree(serverId, { reads: [], changes: [path, newPath] })
      const folder = { serverId, path: parentOf(path) }
      return changeFolder(folder, (client) => renameUnlessTaken(client, path, newPath))
    },
    createFolder: (parent, typedName) =>
      changeFolder(parent, (client) => createFolderAsTyped(client, parent.path, typedName)),

    paste: (folder, ask) =>
      perform(folder.serverId, (workplace) => paste(workplace, clipboard, folder, ask)),
    extract: ({ serverId, path }, folder, questions) =>
      perform(serverId, (workplace) => extractArchive(workplace, path, folder, questions)),
    delete: (serverId, paths) => planAndRun(serverId, (client) => planDelete(client, paths)),
    compress: (serverId, paths) => planAndRun(serverId, (client) => planCompress(client, paths)),
    restore: (serverId, paths, ask) =>
      planAndRun(serverId, (client) => planRestore(client, paths, ask)),
  }
}
