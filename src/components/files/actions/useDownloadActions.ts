import type { Action } from '@/components/common/ActionSheet'
import { useFileDownloads } from '@/components/transfers/useFileDownloads'
import type { FileEntry } from '@/types/files'

type ActionsFor = (
  entries: FileEntry[],
  onBegin?: () => void,
) => Record<'download' | 'openIn', Action>

export function useDownloadActions(serverId: string): ActionsFor {
  const { download, openIn } = useFileDownloads(serverId)
  return (entries, onBegin) => ({
    download: {
      glyph: 'download',
      label: 'Download',
      onPress() {
        onBegin?.()
        download(entries)
      },
    },
    openIn: {
      glyph: 'openIn',
      label: 'Open in…',
      onPress() {
        onBegin?.()
        openIn(entries[0])
      },
    },
  })
}
