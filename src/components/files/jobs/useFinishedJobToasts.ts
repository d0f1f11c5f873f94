import { isEqual } from 'es-toolkit'
import { useEffect, useEffectEvent, useRef } from 'react'

import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { useShowFolder } from '@/context/useShowFolder'
import { problemsOf, resultsWith } from '@/lib/files/jobs/batches'
import { describeFinishedJob } from '@/lib/files/jobs/describeJob'
import { parentOf } from '@/lib/files/paths'
import type { ToastAction } from '@/stores/toastStore'
import type { FinishedJob } from '@/types/jobs'

/** Tells how each job ended, wherever the user is by then, and offers to undo it or to go to the result. */
export function useFinishedJobToasts(): void {
  const { files, history, prefs, servers, toasts } = useCore()
  const navigation = useRootNavigation()
  const showFolder = useShowFolder()
  const lastResumedMessage = useRef<string>(undefined)

  function showResultAction(job: FinishedJob): ToastAction | undefined {
    const { serverId, action, destination } = job
    if (!destination || resultsWith(job, 'done', 'partial', 'unknown').length === 0)
      return undefined

    const folder = { serverId, path: action === 'compress' ? parentOf(destination) : destination }
    const route = navigation.getCurrentRoute()
    const isThere = route?.name === 'Folder' && isEqual(route.params, folder)
    return isThere ? undefined : { label: 'Show', onPress: () => showFolder(folder) }
  }

  function actionFor(job: FinishedJob): ToastAction | undefined {
    const entry = history.store.getState().entries.find(({ id }) => id === job.id)
    if (entry?.undo !== 'possible') return showResultAction(job)
    return { label: 'Undo', onPress: () => files.undo(job.id).catch(toasts.showError) }
  }

  const showToast = useEffectEvent((job: FinishedJob) => {
    const isElsewhere = job.serverId !== prefs.store.getState().activeServerId
    const server = isElsewhere ? servers.find(job.serverId) : undefined
    const message = `${server ? `${server.name}: ` : ''}${describeFinishedJob(job)}`
    if (problemsOf(job).length > 0) return toasts.showFailure(message, actionFor(job))

    // Jobs that ended while the app was closed report together, and one would replace the other.
    const shown = toasts.store.getState().current?.message
    const joinsShown = job.isResumed && !!shown && shown === lastResumedMessage.current
    const text = joinsShown ? `${shown}\n${message}` : message
    if (job.isResumed) lastResumedMessage.current = text
    toasts.show(text, joinsShown ? undefined : actionFor(job))
  })

  useEffect(() => files.onJobFinished((job) => showToast(job)), [files])
}
