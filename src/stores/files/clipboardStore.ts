import { difference, isEqual } from 'es-toolkit'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { NO_SUCH_PATH } from '@/lib/files/fileErrors'
import { followPath } from '@/lib/files/pathChanges'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Clipboard, FinishedJob } from '@/types/jobs'

interface ClipboardState {
  content: Clipboard | null
  /** A paste is being checked or asked about. */
  isPasting: boolean
}

export interface FileClipboard {
  store: StoreApi<ClipboardState>
  put: (content: Clipboard) => void
  clear: () => void
}

export type OnPlanned = (queuedPaths?: string[]) => void

export function createClipboard({ servers, identities, pathChanges }: CoreDeps): FileClipboard {
  const store = createStore<ClipboardState>()(() => ({ content: null, isPasting: false }))

  function clearIfFrom(serverId: string): void {
    if (store.getState().content?.serverId === serverId) store.setState({ content: null })
  }

  servers.onDiscardWork(clearIfFrom)
  identities.onChanged(clearIfFrom)
  pathChanges.subscribe((change) => {
    const { content } = store.getState()
    if (content?.serverId !== change.serverId) return
    const paths = content.paths.flatMap((path) => followPath(change, path) ?? [])
    if (isEqual(paths, content.paths)) return
    store.setState({ content: paths.length > 0 ? { ...content, paths } : null })
  })

  return {
    store,
    put: (content) => store.setState({ content }),
    clear: () => store.setState({ content: null }),
  }
}

/**
 * A copy stays on the clipboard. A cut leaves it, and what was not moved comes back. `runJob` calls
 * `onPlanned` once every question is answered and there is something to do. If transfers do the
 * work instead of a job, it passes the paths that they have taken on.
 */
export async function paste(
  { store, put, clear }: FileClipboard,
  runJob: (content: Clipboard, onPlanned: OnPlanned) => Promise<FinishedJob | null>,
): Promise<FinishedJob | null> {
  const { content, isPasting } = store.getState()
  if (!content || isPasting) return null

  let isPlanned = false
  let unmoved = content.paths
  store.setState({ isPasting: true })
  try {
    const finishedJob = await runJob(content, (queuedPaths = []) => {
      unmoved = difference(content.paths, queuedPaths)
      isPlanned = true
      store.setState({ isPasting: false })
      if (content.mode === 'cut' && store.getState().content === content) clear()
    })
    if (finishedJob) unmoved = unmovedBy(finishedJob)
    return finishedJob
  } finally {
    const comesBack = content.mode === 'cut' && unmoved.length > 0 && !store.getState().content
    if (!isPlanned) store.setState({ isPasting: false })
    else if (comesBack) put({ ...content, paths: unmoved })
  }
}

function unmovedBy({ results }: FinishedJob): string[] {
  return results
    .filter(({ status, error }) => status !== 'done' && error !== `file:${NO_SUCH_PATH}`)
    .flatMap(({ paths }) => paths)
}
