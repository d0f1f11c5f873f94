import { NO_SUCH_PATH } from '@/lib/files/fileErrors'
import { planPaste } from '@/lib/files/jobs/plans'
import type { Workplace } from '@/lib/files/jobs/work'
import type { AskAboutClash } from '@/types/clashes'
import type { Place } from '@/types/files'
import type { Outcome } from '@/types/operations'

import type { FileClipboard } from './clipboardStore'

/** A copy stays on the clipboard. A cut leaves it, and what was not moved comes back. */
export async function paste(
  { client, run }: Workplace,
  { store, hold, release }: FileClipboard,
  folder: Place,
  ask: AskAboutClash,
): Promise<Outcome | null> {
  const { held, isPasting } = store.getState()
  if (held?.serverId !== folder.serverId || isPasting) return null

  store.setState({ isPasting: true })
  const plan = await planPaste(client, held, folder.path, ask).finally(() =>
    store.setState({ isPasting: false }),
  )
  if (!plan) return null
  if (held.mode === 'copy') return run(plan)

  if (store.getState().held === held) release()
  let unmoved = held.paths
  try {
    const outcome = await run(plan)
    unmoved = outcome.results
      .filter(({ verdict, code }) => verdict !== 'done' && code !== NO_SUCH_PATH)
      .flatMap(({ paths }) => paths)
    return outcome
  } finally {
    const holdsSomethingNewer = store.getState().held !== null
    if (unmoved.length > 0 && !holdsSomethingNewer) hold({ ...held, paths: unmoved })
  }
}
