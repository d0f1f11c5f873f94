import { useQueries } from '@tanstack/react-query'

import { useCore } from '@/context/useCore'
import { idsByServer } from '@/lib/downloadStation/taskRules'
import type { ServerTask, TaskFiles } from '@/types/downloadStation'

export type ServerTaskFiles = TaskFiles & { serverId: string }

interface RemovableFiles {
  files: ServerTaskFiles[]
  isChecking: boolean
  error: Error | undefined
}

/** Asks the servers which of these tasks' files can be removed safely. */
export function useTaskFiles(tasks: ServerTask[]): RemovableFiles {
  const { connections } = useCore()
  return useQueries({
    queries: idsByServer(tasks).map(([serverId, ids]) => ({
      queryKey: [serverId, 'taskFiles', ids],
      async queryFn({ signal }: { signal: AbortSignal }) {
        const found = await connections.clientFor(serverId).findTaskFiles(ids, signal)
        return found.map((files) => ({ ...files, serverId }))
      },
      gcTime: 0,
    })),
    combine: (results) => ({
      files: results.flatMap(({ data }) => data ?? []),
      isChecking: results.some(({ isFetching }) => isFetching),
      error: results.find(({ error }) => error)?.error ?? undefined,
    }),
  })
}
