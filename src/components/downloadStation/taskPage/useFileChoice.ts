import pLimit from 'p-limit'
import { useMemo, useState } from 'react'

import { useCore } from '@/context/useCore'
import { useTorrentFiles } from '@/queries/useTaskDetails'
import type { ServerTask } from '@/types/downloadStation'
import type { FilePriority, TorrentFile } from '@/types/taskDetails'

type Change = { index: number; priority: FilePriority }

interface FileChoice {
  /** As they will be once the NAS has made the changes under way. Undefined until they are read. */
  files?: TorrentFile[]
  unreadableCount: number
  error: unknown
  setPriority: (file: TorrentFile, priority: FilePriority) => Promise<void>
}

export function useFileChoice(task: ServerTask, isVisible: boolean): FileChoice {
  const { connections, toasts } = useCore()
  const { data, error, refetch } = useTorrentFiles(task, isVisible)
  const [changes, setChanges] = useState<Change[]>([])
  const [oneAtATime] = useState(() => pLimit(1))

  const files = useMemo(
    () =>
      data?.files.map((file) => ({
        ...file,
        ...changes.findLast(({ index }) => index === file.index),
      })),
    [data, changes],
  )

  async function setPriority({ index }: TorrentFile, priority: FilePriority): Promise<void> {
    if (index === null) return
    const isOtherWanted = files?.some((file) => file.index !== index && file.priority !== 'skip')
    if (priority === 'skip' && !isOtherWanted)
      return toasts.show('A task needs one file. Delete the task instead.')

    const change = { index, priority }
    setChanges((earlier) => [...earlier, change])
    await oneAtATime(() =>
      connections.clientFor(task.serverId).setFilePriority(task.id, [index], priority),
    ).catch(toasts.showError)
    await refetch()
    setChanges((all) => all.filter((other) => other !== change))
  }

  return { files, unreadableCount: data?.unreadableCount ?? 0, error, setPriority }
}
