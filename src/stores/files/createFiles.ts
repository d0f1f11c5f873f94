import type { StoreApi } from 'zustand/vanilla'

import { throwInvalidInput } from '@/lib/api/nasError'
import { createEmitter, type Emitter } from '@/lib/emitter'
import { createArchivePasswords } from '@/lib/files/jobs/archivePasswords'
import { isRunning, problemsOf } from '@/lib/files/jobs/batches'
import { planExtract } from '@/lib/files/jobs/planExtract'
import type { PlanContext } from '@/lib/files/jobs/planPlacements'
import { planRelocation, withPutBack } from '@/lib/files/jobs/planRelocation'
import { planCompress, planDelete, planPaste, planRestore } from '@/lib/files/jobs/plans'
import { planUndo } from '@/lib/files/jobs/planUndo'
import { temporaryFolderNamesOf } from '@/lib/files/jobs/steps'
import { createPacer } from '@/lib/inSteps'
import type { CoreDeps } from '@/stores/coreDeps'
import { isOneAccount } from '@/stores/servers/learnNasId'
import type { Transfers } from '@/stores/transfers/createTransfers'
import type { AskAboutClash } from '@/types/clashes'
import type { ServerPath } from '@/types/files'
import type { Clipboard, ExtractQuestions, FinishedJob, Placement } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'
import type { BetweenServersPrompts } from '@/types/trees'

import { createClipboard, type FileClipboard, type OnPlanned, paste } from './clipboardStore'
import { createJobRunner, type JobRequest } from './jobRunner'
import { createJobs, type JobsState } from './jobsStore'
import { createNaming, type Naming } from './naming'

/**
 * Resolves when the job has ended, or to null if there was nothing to do or the user backed out.
 * It rejects if the job could not begin, and as `cancelled` if the app stops following it.
 */
type JobCompletion = Promise<FinishedJob | null>

export interface RelocationRequest {
  action: 'rename' | 'tidy' | 'move'
  placements: Placement[]
  /** The folder that the job's description names. */
  destination?: string
}

export interface Files extends Naming {
  clipboard: FileClipboard
  jobs: StoreApi<JobsState>
  /** Also tells of jobs that began before the app last closed. */
  onJobFinished: Emitter<FinishedJob>['subscribe']
  cancelJob: (id: string) => Promise<void>
  dismissJob: (id: string) => void
  /**
   * Copies or moves items into a folder on any server. Between two servers that is done by
   * transfers instead of a job, and it resolves to null once they are queued.
   */
  copyOrMove: (
    items: Clipboard,
    folder: ServerPath,
    ask: AskAboutClash,
    prompts?: BetweenServersPrompts,
  ) => JobCompletion
  /** The same for what is on the clipboard. */
  paste: (folder: ServerPath, ask: AskAboutClash, prompts?: BetweenServersPrompts) => JobCompletion
  delete: (
    serverId: string,
    paths: string[],
    beforeSending?: JobRequest['beforeSending'],
  ) => JobCompletion
  compress: (serverId: string, paths: string[]) => JobCompletion
  /** Without a folder, each archive goes into the one where it lies. */
  extract: (
    serverId: string,
    archives: string[],
    questions: ExtractQuestions,
    folder?: string,
  ) => JobCompletion
  restore: (serverId: string, paths: string[], ask: AskAboutClash) => JobCompletion
  /**
   * Gives each item its new path and asks nothing. An item whose place is taken fails. `onBegin`
   * runs once the job is stored and holds its paths.
   */
  relocate: (serverId: string, request: RelocationRequest, onBegin?: () => void) => JobCompletion
  /** Takes back an operation of History. A job's operation has the job's id. */
  undo: (id: string) => JobCompletion
}

export function createFiles(deps: CoreDeps, transfers: Pick<Transfers, 'sendToServer'>): Files {
  const { services, lifecycle, toasts, servers, history, hiddenFolders } = deps
  const { createId } = services
  const clipboard = createClipboard(deps)
  const jobs = createJobs(deps)
  const runner = createJobRunner(deps, jobs)
  const finishedJobs = createEmitter<FinishedJob>()

  function contextFor(
    serverId: string,
    client: NasClient,
    signal: AbortSignal,
  ): Omit<PlanContext, 'ask'> {
    const username = servers.find(serverId)?.username
    return { client, username, createId, pacer: createPacer(services.clock, signal) }
  }

  async function run(request: JobRequest): JobCompletion {
    const finishedJob = await runner.run(request)
    if (finishedJob) finishedJobs.emit(finishedJob)
    return finishedJob
  }

  async function copyOrMove(
    items: Clipboard,
    folder: ServerPath,
    ask: AskAboutClash,
    prompts?: BetweenServersPrompts,
    onPlanned?: OnPlanned,
  ): JobCompletion {
    const { serverId, path: destination } = folder
    const isOtherServer = items.serverId !== serverId
    if (isOtherServer && !(await isOneAccount(deps, items.serverId, serverId))) {
      const rows = await transfers.sendToServer(items, folder, ask, prompts?.confirm)
      if (rows.length === 0) return null
      onPlanned?.(rows.map(({ remotePath }) => remotePath))
      prompts?.onQueued(rows)
      return null
    }
    return run({
      serverId,
      action: items.mode === 'cut' ? 'move' : 'copy',
      paths: items.paths,
      destination,
      async plan(client, signal) {
        const context = {
          ...contextFor(serverId, client, signal),
          ask: unlessCancelled(signal, ask),
        }
        const plan = await planPaste(context, items, destination)
        if (plan && !signal.aborted) onPlanned?.()
        return plan
      },
    })
  }

  async function undo(id: string): JobCompletion {
    const { entry, record } = (await history.readUndo(id)) ?? {}
    if (!entry?.from || !record) throwInvalidInput('That can no longer be undone.')
    const isUnderWay = jobs.store.getState().jobs.some((job) => job.undoes === id && isRunning(job))
    if (isUnderWay) return null
    const { serverId } = entry.from
    return run({
      serverId,
      action: 'undo',
      undoes: id,
      paths: record.moves.map(({ target }) => target),
      plan: (client, signal) => planUndo(contextFor(serverId, client, signal), record),
    })
  }

  hiddenFolders.addSource(() => jobs.store.getState().jobs.flatMap(temporaryFolderNamesOf))

  lifecycle.whenReady(() => {
    for (const job of jobs.store.getState().jobs) {
      const isUnreported = isRunning(job) || problemsOf(job).length === 0
      runner.resume(job).then((ended) => isUnreported && finishedJobs.emit(ended), toasts.showError)
    }
  })

  return {
    clipboard,
    jobs: jobs.store,
    onJobFinished: finishedJobs.subscribe,
    cancelJob: runner.cancel,
    dismissJob: jobs.remove,
    ...createNaming(deps, undo),
    undo,
    copyOrMove,
    paste: (folder, ask, prompts) =>
      paste(clipboard, (items, onPlanned) => copyOrMove(items, folder, ask, prompts, onPlanned)),

    extract(serverId, paths, { askAboutClash, askForPassword }, folder) {
      const passwords = createArchivePasswords(askForPassword)
      const plan: JobRequest['plan'] = (client, signal) =>
        planExtract(client, paths, {
          folder,
          passwords,
          createId,
          askAboutClash: unlessCancelled(signal, askAboutClash),
        })
      return run({ serverId, action: 'extract', paths, destination: folder, passwords, plan })
    },

    restore(serverId, paths, ask) {
      const plan: JobRequest['plan'] = (client, signal) =>
        planRestore(
          { ...contextFor(serverId, client, signal), ask: unlessCancelled(signal, ask) },
          paths,
        )
      return run({ serverId, action: 'restore', paths, plan })
    },

    async relocate(serverId, { action, placements, destination }, onBegin) {
      const changing = placements.filter(({ source, target }) => source !== target)
      if (changing.length === 0) return null
      const plan: JobRequest['plan'] = async (client, signal) => {
        const work = await planRelocation(contextFor(serverId, client, signal), changing)
        return { ...work, steps: withPutBack(work.steps), destination: destination ?? null }
      }
      return run({
        serverId,
        action,
        paths: changing.map(({ source }) => source),
        destination,
        plan,
        async beforeSending() {
          onBegin?.()
          return true
        },
      })
    },

    delete: (serverId, paths, beforeSending) =>
      run({
        serverId,
        action: 'delete',
        paths,
        beforeSending,
        plan: (client) => planDelete(client, paths),
      }),
    compress: (serverId, paths) =>
      run({ serverId, action: 'compress', paths, plan: (client) => planCompress(client, paths) }),
  }
}

/** A job that was cancelled asks nothing more. */
function unlessCancelled(signal: AbortSignal, ask: AskAboutClash): AskAboutClash {
  return async (question) => (signal.aborted ? undefined : ask(question))
}
