import { useClashPrompt } from '@/components/files/clash/useClashPrompt'
import { useCore } from '@/context/useCore'
import { describeCount } from '@/lib/format'
import type { ServerPath } from '@/types/files'
import type { PickedFile } from '@/types/localFiles'

import { useQueuedToast } from './useQueuedToast'

/** Queues files for a folder, asks about their clashes, and says what was queued. */
export function useUpload(folder: ServerPath): (files: PickedFile[]) => Promise<void> {
  const { transfers, toasts } = useCore()
  const askAboutClash = useClashPrompt()
  const showQueued = useQueuedToast()

  return async (files) => {
    if (files.length === 0) return
    toasts.show(`Preparing ${describeCount(files.length, 'item')}`)
    const queued = await transfers.upload(folder, files, askAboutClash)
    if (queued.length > 0) showQueued('Uploading', queued)
  }
}
