import { isEqual } from 'es-toolkit'
import { useEffect, useEffectEvent } from 'react'

import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { useShowFolder } from '@/context/useShowFolder'
import { describeOutcome } from '@/lib/files/jobs/describeJob'
import { resultsWith } from '@/lib/files/jobs/work'
import { parentOf } from '@/lib/files/paths'
import type { ToastAction } from '@/stores/toastStore'
import type { Outcome } from '@/types/operations'

/** Tells how each job ended, wherever the user is by then, and offers to go to the result. */
export function useOutcomeToasts(): void {
  const { files, prefs, servers, toasts } = useCore()
  const navigation = useRootNavigation()
  const showFolder = useShowFolder()

  function wayTo(outcome: Outcome): ToastAction | undefined {
    const { serverId, action, destination } = outcome
    if (!destination || resultsWith(outcome, 'done', 'unknown').length === 0) return undefined

    const folder = { serverId, path: action === 'compress' ? parentOf(destination) : destination }
    const route = navigation.getCurrentRoute()
    const isThere = route?.name === 'Folder' && isEqual(route.params, folder)
    return isThere ? undefined : { label: 'Show', onPress: () => showFolder(folder) }
  }

  const tell = useEffectEvent((outcome: Outcome) => {
    const isElsewhere = outcome.serverId !== prefs.store.getState().activeServerId
    const server = isElsewhere ? servers.find(outcome.serverId) : undefined
    const message = describeOutcome(outcome)
    toasts.show(server ? `${server.name}: ${message}` : message, wayTo(outcome))
  })

  useEffect(() => files.onOutcome((outcome) => tell(outcome)), [files])
}
