import { memoize, partition } from 'es-toolkit'
import pLimit from 'p-limit'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { cancelledError, hasKind } from '@/lib/api/nasError'
import { keyOf } from '@/lib/downloadStation/taskRules'
import { describeError } from '@/lib/errors'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Files } from '@/stores/files/createFiles'
import type { PendingActions, TaskAction, TaskAnswer, TaskResult } from '@/types/downloadStation'

import { confirmPause } from './confirmPause'
import { type FilesResult, removeWithFiles } from './removeWithFiles'
import type { TaskLists } from './taskLists'

const WATCH_INTERVAL_MS = 1000

/** Each action resolves, once the NAS has confirmed or refused it, to one result for each task. */
export interface TaskActions {
  /** The actions that are under way, which the screen shows as if they were done. */
  store: StoreApi<{ pendingActions: PendingActions }>
  pause: (serverId: string, ids: string[]) => Promise<TaskResult[]>
  resume: (serverId: string, ids: string[]) => Promise<TaskResult[]>
  /** With `paths`, files go too: those from the client's `findTaskFiles` that the user agreed to. */
  remove: (serverId: string, ids: string[], paths?: string[]) => Promise<TaskResult[]>
}

type Answer = TaskAnswer & Partial<FilesResult>

/** Sends the action for those tasks that the user has asked nothing else of since. */
type Send = (ids: string[]) => Promise<TaskAnswer[]>

export function createTaskActions(deps: CoreDeps, lists: TaskLists, files: Files): TaskActions {
  const { services, lifecycle, connections } = deps
  const store = createStore<{ pendingActions: PendingActions }>()(() => ({
    pendingActions: new Map(),
  }))
  // A resume must not overtake the pause before it.
  const queueFor = memoize((_serverId: string) => pLimit(1))

  async function runAction(
    serverId: string,
    ids: string[],
    action: TaskAction,
    work: (send: Send) => Promise<Answer[]>,
  ): Promise<TaskResult[]> {
    const pendingAction = { action }
    const isWanted = (id: string) =>
      !lifecycle.signal.aborted &&
      store.getState().pendingActions.get(keyOf({ serverId, id })) === pendingAction

    async function sendWanted(askedIds: string[]): Promise<TaskAnswer[]> {
      const [wanted, overtaken] = partition(askedIds, isWanted)
      const answers = await connections.clientFor(serverId).changeTasks(action, wanted)
      return [...answers, ...overtaken.map((id) => ({ id, error: cancelledError() }))]
    }

    const added = ids.map((id) => [keyOf({ serverId, id }), pendingAction] as const)
    store.setState(({ pendingActions }) => ({
      pendingActions: new Map([...pendingActions, ...added]),
    }))
    const answers = await work((askedIds) => queueFor(serverId)(sendWanted, askedIds)).catch(
      (error: unknown) => ids.map((id) => ({ id, error })),
    )
    await lists.tryRead(serverId)
    store.setState(({ pendingActions }) => ({
      pendingActions: new Map([...pendingActions].filter(([, other]) => other !== pendingAction)),
    }))
    return answers.map(toResult)
  }

  return {
    store,

    pause(serverId, ids) {
      const listLater = async () => {
        await services.clock.wait(WATCH_INTERVAL_MS, lifecycle.signal)
        return (await lists.tryRead(serverId))?.tasks ?? null
      }
      return runAction(serverId, ids, 'pause', (pause) => confirmPause({ pause, listLater }, ids))
    },

    resume: (serverId, ids) => runAction(serverId, ids, 'resume', (send) => send(ids)),

    remove: (serverId, ids, agreedPaths) =>
      runAction(serverId, ids, 'delete', (send) =>
        agreedPaths ? removeWithFiles(deps, files, { serverId, ids, agreedPaths }) : send(ids),
      ),
  }
}

function toResult({ id, error, files = 'kept', whyKept }: Answer): TaskResult {
  return {
    id,
    outcome: taskOutcomeAfter(error),
    reason: error ? describeError(error) : null,
    files,
    whyKept,
  }
}

function taskOutcomeAfter(error: unknown): TaskResult['outcome'] {
  if (!error) return 'done'
  if (hasKind(error, 'cancelled')) return 'cancelled'
  return hasKind(error, 'answerLost') ? 'unknown' : 'failed'
}
