import { partition } from 'es-toolkit'

import { NasError } from '@/lib/api/nasError'
import type { DownloadTask, TaskAnswer } from '@/types/downloadStation'

const READINGS = 4
const TRIES = 2

interface Steps {
  pause: (ids: string[]) => Promise<TaskAnswer[]>
  /** Waits a second and lists the tasks. Null if they could not be listed. */
  listLater: () => Promise<DownloadTask[] | null>
}

/**
 * Download Station can agree to a pause and undo it a second later, mostly while tasks are
 * starting. So a pause is watched, and sent once more if it was undone.
 */
export async function confirmPause(
  steps: Steps,
  ids: string[],
  triesLeft = TRIES,
): Promise<TaskAnswer[]> {
  if (ids.length === 0) return []
  if (triesLeft === 0) {
    return answerAll(ids, new NasError('refused', 'Download Station did not keep the task paused.'))
  }

  const [refused, accepted] = partition(await steps.pause(ids), ({ error }) => !!error)
  const acceptedIds = accepted.map(({ id }) => id)
  const pausedIds = await watch(steps, acceptedIds)
  if (!pausedIds) {
    const message = 'The server stopped answering before the pause was confirmed.'
    return [...refused, ...answerAll(acceptedIds, new NasError('answerLost', message))]
  }

  const [stillPaused, undone] = partition(acceptedIds, (id) => pausedIds.has(id))
  return [
    ...refused,
    ...answerAll(stillPaused, null),
    ...(await confirmPause(steps, undone, triesLeft - 1)),
  ]
}

/** The ids that the last reading showed as paused, or null if that reading failed. */
async function watch({ listLater }: Steps, ids: string[]): Promise<Set<string> | null> {
  let pausedIds: Set<string> | null = new Set(ids)
  const mayStillBeUndone = () => ids.some((id) => pausedIds?.has(id) ?? true)

  for (let reading = 0; reading < READINGS && mayStillBeUndone(); reading += 1) {
    const paused = (await listLater())?.filter(({ status }) => status === 'paused')
    pausedIds = paused ? new Set(paused.map(({ id }) => id)) : null
  }
  return pausedIds
}

function answerAll(ids: string[], error: NasError | null): TaskAnswer[] {
  return ids.map((id) => ({ id, error }))
}
