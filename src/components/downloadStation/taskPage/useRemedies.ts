import { useState } from 'react'

import { useTaskCommands } from '@/components/downloadStation/useTaskCommands'
import { useDestinationPicker } from '@/components/files/picker/useDestinationPicker'
import { useCore } from '@/context/useCore'
import type { Remedy } from '@/lib/downloadStation/diagnosis'
import type { ServerTask } from '@/types/downloadStation'

import { useOpenDownload } from './useOpenDownload'

export interface Remedies {
  /** A failure is shown in a toast. */
  apply: (remedy: Remedy) => Promise<void>
  isBusy: boolean
}

export function useRemedies(task: ServerTask): Remedies {
  const { connections, downloadStation, toasts } = useCore()
  const { change } = useTaskCommands()
  const pickFolder = useDestinationPicker()
  const open = useOpenDownload(task)
  const [isBusy, setBusy] = useState(false)
  const { serverId, id, destination } = task

  const resume = () => change('resume', [task])

  const remedies: Record<Remedy, () => Promise<void>> = {
    open,
    resume,
    retry: resume,
    reconnect: () => change('pause', [task]).then(resume),

    async changeDestination() {
      const folder = await pickFolder({ serverId, title: 'Download to which folder?' })
      if (!folder || folder === destination) return
      await connections.clientFor(serverId).setTaskFolder(id, folder)
      await downloadStation.lists.tryRead(serverId)
      toasts.show(`The task now downloads to ${folder}`)
    },

    async setDefaultFolder() {
      await connections.clientFor(serverId).setDefaultTaskFolder(destination)
      toasts.show(`${destination} is now the default folder`)
    },
  }

  async function apply(remedy: Remedy): Promise<void> {
    setBusy(true)
    await remedies[remedy]().catch(toasts.showError)
    setBusy(false)
  }

  return { apply, isBusy }
}
