import { isEqual } from 'es-toolkit'
import { useEffect, useEffectEvent } from 'react'

import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { useShowFolder } from '@/context/useShowFolder'
import { describeFinishedJob } from '@/lib/files/jobs/describeJob'
import { resultsWith } from '@/lib/files/jobs/work'
import { parentOf } from '@/lib/files/paths'
import type { ToastAction } from '@/stores/toastStore'
import type { FinishedJob } from '@/types/jobs'

/** Tells how each job ended, wherever the user is by then, and offers to go to the result. */
export function useFinishedJobToasts(): void {
  const { files, prefs, servers, toasts } = useCore()
  const navigation = useRootNavigation()
  const showFolder = useShowFolder()

  function wayTo(finishedJob: FinishedJob): ToastAction | undefined {
    const { serverId, action, destination } = finishedJob
    if (!destination || resultsWith(finishedJob, 'done', 'unknown').length === 0) return undefined

    const folder = { serverId, path: action === 'compress' ? parentOf(destination) : destination }
    const route = navigation.getCurrentRoute()
    const isThere = route?.name === 'Folder' && isEqual(route.params, folder)
    return isThere ? undefined : { label: 'Show', onPress: () => showFolder(folder) }
  }

  const tell = useEffectEvent((finishedJob: FinishedJob) => {
    const isElsewhere = finishedJob.serverId !== prefs.store.getState().activeServerId
    const server = isElsewhere ? servers.find(finishedJob.serverId) : undefined
    const message = describeFinishedJob(finishedJob)
    toasts.show(server ? `${server.name}: ${message}` : message, wayTo(finishedJob))
  })

  useEffect(() => files.onJobFinished((finishedJob) => tell(finishedJob)), [files])
}
