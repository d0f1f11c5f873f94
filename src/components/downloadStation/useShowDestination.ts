import { useShowInFolder } from '@/components/files/useShowInFolder'
import { useCore } from '@/context/useCore'
import { useShowFolder } from '@/context/useShowFolder'
import { namesOneEntry, outputPathOf } from '@/lib/downloadStation/taskOutput'
import type { ServerTask } from '@/types/downloadStation'

/** Opens a task's folder, with its file or folder marked if the title names one. */
export function useShowDestination(): (task: ServerTask) => void {
  const { folderChanges } = useCore()
  const showFolder = useShowFolder()
  const showInFolder = useShowInFolder()

  return (task) => {
    const { serverId, destination } = task
    if (namesOneEntry(task)) return showInFolder({ serverId, path: outputPathOf(task) })

    const folder = { serverId, path: destination }
    // The download may have arrived since the folder was last listed.
    folderChanges.emit(folder)
    showFolder(folder)
  }
}
