import { useCore } from '@/context/useCore'
import type { FileEntry } from '@/types/files'

import { useQueuedToast } from './useQueuedToast'

interface FileDownloads {
  download: (entries: FileEntry[]) => void
}

export function useFileDownloads(serverId: string): FileDownloads {
  const { transfers, toasts } = useCore()
  const showQueued = useQueuedToast()

  async function download(entries: FileEntry[]): Promise<void> {
    showQueued('Downloading', await transfers.download(serverId, entries))
  }

  return { download: (entries) => download(entries).catch(toasts.showError) }
}
