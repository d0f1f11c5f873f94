import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import type { FileEntry } from '@/types/files'
import type { LocalPath } from '@/types/localFiles'

import OpeningSheet from './OpeningSheet'
import { useDownloadedFiles } from './useDownloadedFiles'
import { useQueuedToast } from './useQueuedToast'

interface FileDownloads {
  download: (entries: FileEntry[]) => void
  /** Downloads the file first: another app only ever gets a local file, never an address. */
  openIn: (entry: FileEntry) => void
}

export function useFileDownloads(serverId: string): FileDownloads {
  const { transfers, toasts } = useCore()
  const sheets = useSheets()
  const showQueued = useQueuedToast()
  const downloadedFiles = useDownloadedFiles()

  async function download(entries: FileEntry[]): Promise<void> {
    showQueued('Downloading', await transfers.download(serverId, entries))
  }

  async function openIn(entry: FileEntry): Promise<void> {
    const [{ id }] = await transfers.download(serverId, [entry])
    const file = await sheets.open<LocalPath>((close) => (
      <OpeningSheet title={entry.name} transferId={id} onClose={close} />
    ))
    if (file) downloadedFiles.openIn(file)
  }

  return {
    download: (entries) => download(entries).catch(toasts.showError),
    openIn: (entry) => openIn(entry).catch(toasts.showError),
  }
}
