import { memoize, partition } from 'es-toolkit'
import pLimit from 'p-limit'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { cancelledError, hasKind } from '@/lib/api/nasError'
import { keyOf } from '@/lib/downloads/taskRules'
import { describeError } from '@/lib/errors'
import { parentOf } from '@/lib/files/paths'
import type { Base } from '@/stores/createBase'
import type { FilesFate, TaskAction, TaskAnswer, TaskResult, Wishes } from '@/types/downloads'

import { holdPause } from './holdPause'
import type { TaskLists } from './taskLists'

const WATCH_INTERVAL_MS = 1000

/** Each action resolves, once the NAS has confirmed or refused it, to one result for each task. */
export interface TaskActions {
  /** The actions that are under way, which the screen shows as if they were done. */
  store: StoreApi<{ wishes: Wishes }>
  pause: (serverId: string, ids: string[]) => Promise<TaskResult[]>
  resume: (serverId: string, ids: string[]) => Promise<TaskResult[]>
  /** `paths` are those from the client's `findTaskFiles` that the user agreed to remove. */
  remove: (serverId: string, ids: string[], paths?: string[]) => Promise<TaskResult[]>
}

type Answer = TaskAnswer & { files?: FilesFate }

/** Sends the action for those tasks that the user has asked nothing else of since. */
type Send = (ids: string[]) => Promise<TaskAnswer[]>

export function createTaskActions(base: Base, lists: TaskLists): TaskActions {
  const { services, launch, connections, folderChanges } = base
  const store = createStore<{ wishes: Wishes }>()(() => ({ wishes: new Map() }))
  // A resume must not overtake the pause before it.
  const inTurnOn = memoize((_serverId: string) => pLimit(1))

  async function carryOut(
    serverId: string,
    ids: string[],
    action: TaskAction,
    work: (send: Send) => Promise<Answer[]>,
  ): Promise<TaskResult[]> {
    const wish = { action }
    const isWanted = (id: string) =>
      !launch.signal.aborted && store.getState().wishes.get(keyOf({ serverId, id })) === wish

    async function sendWanted(askedIds: string[]): Promise<TaskAnswer[]> {
      const [wanted, overtaken] = partition(askedIds, isWanted)
      const answers = await connections.clientFor(serverId).changeTasks(action, wanted)
      return [...answers, ...overtaken.map((id) => ({ id, error: cancelledError() }))]
    }

    const added = ids.map((id) => [keyOf({ serverId, id }), wish] as const)
    store.setState(({ wishes }) => ({ wishes: new Map([...wishes, ...added]) }))
    const answers = await work((askedIds) => inTurnOn(serverId)(sendWanted, askedIds)).catch(
      (error: unknown) => ids.map((id) => ({ id, error })),
    )
    await lists.tryRead(serverId)
    store.setState(({ wishes }) => ({
      wishes: new Map([...wishes].filter(([, other]) => other !== wish)),
    }))
    return answers.map(toResult)
  }

  return {
    store,

    pause(serverId, ids) {
      const listLater = async () => {
        await services.clock.wait(WATCH_INTERVAL_MS, launch.signal)
        return lists.tryRead(serverId)
      }
      return carryOut(serverId, ids, 'pause', (pause) => holdPause({ pause, listLater }, ids))
    },

    resume: (serverId, ids) => carryOut(serverId, ids, 'resume', (send) => send(ids)),

    remove: (serverId, ids, paths = []) =>
      carryOut(serverId, ids, 'delete', async () => {
        const answers = await connections.clientFor(serverId).deleteTasks(ids, paths, launch.signal)
        new Set(paths.map(parentOf)).forEach((path) => folderChanges.emit({ serverId, path }))
        return answers
      }),
  }
}

function toResult({ id, error, files = 'kept' }: Answer): TaskResult {
  return { id, outcome: outcomeOf(error), reason: error ? describeError(error) : null, files }
}

function outcomeOf(error: unknown): TaskResult['outcome'] {
  if (!error) return 'done'
  if (hasKind(error, 'cancelled')) return 'cancelled'
  return hasKind(error, 'answerLost') ? 'unknown' : 'failed'
}
