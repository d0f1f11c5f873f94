import type { StoreApi } from 'zustand/vanilla'

import { createEmitter, type Emitter } from '@/lib/emitter'
import { isRunning, type JobContext, problemsOf } from '@/lib/files/jobs/batches'
import { extractArchive } from '@/lib/files/jobs/extractArchive'
import { planCompress, planDelete, type PlanDraft, planRestore } from '@/lib/files/jobs/plans'
import { parentOf } from '@/lib/files/paths'
import { createFolderAsTyped, pathAfterRename, renameUnlessTaken } from '@/lib/files/typedNames'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Transfers } from '@/stores/transfers/createTransfers'
import type { AskAboutClash } from '@/types/clashes'
import type { ServerPath } from '@/types/files'
import type { ExtractQuestions, FinishedJob } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import { createClipboard, type FileClipboard, paste } from './clipboardStore'
import { createJobRunner } from './jobRunner'
import { createJobs, type JobsState } from './jobsStore'

/**
 * Resolves when the job has ended, or to null if there was nothing to do or the user backed out.
 * It rejects if the job could not begin, and as `cancelled` if the app stops following it.
 */
type JobCompletion = Promise<FinishedJob | null>

export interface Files {
  clipboard: FileClipboard
  jobs: StoreApi<JobsState>
  /** Also tells of jobs that began before the app last closed. */
  onJobFinished: Emitter<FinishedJob>['subscribe']
  cancelJob: (id: string) => Promise<void>
  dismissJob: (id: string) => void
  /** Resolves to the new path. */
  rename: (item: ServerPath, typedName: string) => Promise<string>
  createFolder: (parent: ServerPath, typedName: string) => Promise<string>
  paste: (folder: ServerPath, ask: AskAboutClash) => JobCompletion
  delete: (serverId: string, paths: string[]) => JobCompletion
  compress: (serverId: string, paths: string[]) => JobCompletion
  extract: (archive: ServerPath, folder: string, questions: ExtractQuestions) => JobCompletion
  restore: (serverId: string, paths: string[], ask: AskAboutClash) => JobCompletion
}

export function createFiles(deps: CoreDeps, transfers: Transfers): Files {
  const { lifecycle, toasts, connections, folderChanges } = deps
  const clipboard = createClipboard()
  const jobs = createJobs(deps)
  const runner = createJobRunner(deps, jobs, transfers)
  const finishedJobs = createEmitter<FinishedJob>()

  async function perform(
    serverId: string,
    operation: (context: JobContext) => JobCompletion,
  ): JobCompletion {
    const finishedJob = await operation({
      client: connections.clientFor(serverId),
      run: (plan, password) => runner.run({ ...plan, serverId }, password),
      dismiss: jobs.remove,
    })
    if (finishedJob) finishedJobs.emit(finishedJob)
    return finishedJob
  }

  function planAndRun(
    serverId: string,
    makePlan: (client: NasClient) => Promise<PlanDraft>,
  ): JobCompletion {
    return perform(serverId, async ({ client, run }) => {
      const plan = await makePlan(client)
      return plan && run(plan)
    })
  }

  /** The folder is read again after a failure too, since that may mean that its rows are stale. */
  async function changeFolder(
    folder: ServerPath,
    change: (client: NasClient) => Promise<string>,
  ): Promise<string> {
    return change(connections.clientFor(folder.serverId)).finally(() => folderChanges.emit(folder))
  }

  lifecycle.whenReady(() => {
    const unreported = jobs.store
      .getState()
      .jobs.filter((job) => isRunning(job) || problemsOf(job).length === 0)
    unreported.forEach((job) => runner.follow(job).then(finishedJobs.emit, toasts.showError))
  })

  return {
    clipboard,
    jobs: jobs.store,
    onJobFinished: finishedJobs.subscribe,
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
      perform(folder.serverId, (context) => paste(context, clipboard, folder, ask)),
    extract: ({ serverId, path }, folder, questions) =>
      perform(serverId, (context) => extractArchive(context, path, folder, questions)),
    delete: (serverId, paths) => planAndRun(serverId, (client) => planDelete(client, paths)),
    compress: (serverId, paths) => planAndRun(serverId, (client) => planCompress(client, paths)),
    restore: (serverId, paths, ask) =>
      planAndRun(serverId, (client) => planRestore(client, paths, ask)),
  }
}
