import { createStore, type StoreApi } from 'zustand/vanilla'

import { NO_SUCH_PATH } from '@/lib/files/fileErrors'
import type { JobContext } from '@/lib/files/jobs/batches'
import { planPaste } from '@/lib/files/jobs/plans'
import type { AskAboutClash } from '@/types/clashes'
import type { ServerPath } from '@/types/files'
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

export function createClipboard(): FileClipboard {
  const store = createStore<ClipboardState>()(() => ({ content: null, isPasting: false }))
  return {
    store,
    put: (content) => store.setState({ content }),
    clear: () => store.setState({ content: null }),
  }
}

/** A copy stays on the clipboard. A cut leaves it, and what was not moved comes back. */
export async function paste(
  { client, run }: JobContext,
  { store, put, clear }: FileClipboard,
  folder: ServerPath,
  ask: AskAboutClash,
): Promise<FinishedJob | null> {
  const { content, isPasting } = store.getState()
  if (content?.serverId !== folder.serverId || isPasting) return null

  store.setState({ isPasting: true })
  const plan = await planPaste(client, content, folder.path, ask).finally(() =>
    store.setState({ isPasting: false }),
  )
  if (!plan) return null
  if (content.mode === 'copy') return run(plan)

  if (store.getState().content === content) clear()
  let unmoved = content.paths
  try {
    const finishedJob = await run(plan)
    unmoved = finishedJob.results
      .filter(({ status, error }) => status !== 'done' && error !== `file:${NO_SUCH_PATH}`)
      .flatMap(({ paths }) => paths)
    return finishedJob
  } finally {
    const holdsSomethingNewer = store.getState().content !== null
    if (unmoved.length > 0 && !holdsSomethingNewer) put({ ...content, paths: unmoved })
  }
}
