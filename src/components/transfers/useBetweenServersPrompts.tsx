import { useSheets } from '@/context/useSheets'
import type { BetweenServersPrompts, FolderSizes } from '@/types/trees'

import BetweenServersSheet from './BetweenServersSheet'
import { useQueuedToast } from './useQueuedToast'

export function useBetweenServersPrompts(): BetweenServersPrompts {
  const sheets = useSheets()
  const showQueued = useQueuedToast()
  return {
    confirm: (question) =>
      sheets.open<FolderSizes>((close) => (
        <BetweenServersSheet question={question} onClose={close} />
      )),
    onQueued: (rows) => showQueued(rows[0].tree?.target?.isMove ? 'Moving' : 'Copying', rows),
  }
}
