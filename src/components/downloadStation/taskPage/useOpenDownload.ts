import { useDialogs } from '@/components/common/useDialogs'
import { useShowDestination } from '@/components/downloadStation/useShowDestination'
import { useOpenFile } from '@/components/files/actions/useOpenFile'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { locateOutput } from '@/lib/downloadStation/taskOutput'
import type { ServerTask } from '@/types/downloadStation'

/** Opens what a finished task downloaded, or one named file of a torrent. */
export function useOpenDownload(task: ServerTask): (fileName?: string) => Promise<void> {
  const { connections, folderChanges } = useCore()
  const navigation = useRootNavigation()
  const { confirm } = useDialogs()
  const openFile = useOpenFile(task.serverId)
  const showDestination = useShowDestination()

  const notices = {
    missing: {
      title: 'The file has moved',
      message: `It is not under its name in ${task.destination}. It may have been moved, renamed, extracted or deleted.`,
    },
    older: {
      title: 'An older file has this name',
      message: `The download is probably beside it in ${task.destination}, with a number in its name.`,
    },
  }

  return async (fileName) => {
    const found = await locateOutput(connections.clientFor(task.serverId), task, fileName)
    if (typeof found === 'string') {
      if (await confirm({ ...notices[found], confirmLabel: 'Show in Files' })) showDestination(task)
    } else if (found.isDir) {
      const folder = { serverId: task.serverId, path: found.path }
      folderChanges.emit(folder)
      navigation.navigate('ShownFolder', folder)
    } else {
      openFile(found)
    }
  }
}
