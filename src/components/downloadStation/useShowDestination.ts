import { useCore } from '@/context/useCore'
import { useShowFolder } from '@/context/useShowFolder'
import type { ServerTask } from '@/types/downloadStation'

export function useShowDestination(): (task: ServerTask) => void {
  const { folderChanges } = useCore()
  const showFolder = useShowFolder()

  return ({ serverId, destination }) => {
    const folder = { serverId, path: destination }
    // The download may have arrived since the folder was last listed.
    folderChanges.emit(folder)
    showFolder(folder)
  }
}
