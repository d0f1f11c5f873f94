import { partition } from 'es-toolkit'

import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import type { FileEntry } from '@/types/files'
import type { Transfer } from '@/types/transfers'

import DownloadFolderSheet, { type FolderDownloadChoice } from './DownloadFolderSheet'
import { useQueuedToast } from './useQueuedToast'

interface FileDownloads {
  download: (entries: FileEntry[]) => void
}

export function useFileDownloads(serverId: string): FileDownloads {
  const { services, transfers, toasts } = useCore()
  const sheets = useSheets()
  const showQueued = useQueuedToast()

  /** Resolves to no rows if the user cancels. */
  async function queue(entries: FileEntry[]): Promise<Transfer[]> {
    const [folders, files] = partition(entries, ({ isDir }) => isDir)
    if (folders.length === 0) return transfers.download(serverId, files)

    const freeBytes = await services.localFiles.freeBytes()
    const choice = await sheets.open<FolderDownloadChoice>((close) => (
      <DownloadFolderSheet
        serverId={serverId}
        entries={entries}
        freeBytes={freeBytes}
        onClose={close}
      />
    ))
    if (!choice) return []
    if (choice.form === 'zip') {
      const sizeOf = ({ path, size }: FileEntry) => choice.sizes[path]?.bytes ?? size
      const counted = entries.map((entry) => ({ ...entry, size: sizeOf(entry) }))
      return transfers.download(serverId, counted)
    }
    const trees = await transfers.downloadFolders(serverId, folders, choice.sizes)
    return [...trees, ...(await transfers.download(serverId, files))]
  }

  async function download(entries: FileEntry[]): Promise<void> {
    const rows = await queue(entries)
    if (rows.length > 0) showQueued('Downloading', rows)
  }

  return { download: (entries) => download(entries).catch(toasts.showError) }
}
