import type { Action } from '@/components/common/ActionSheet'
import { useOtherApps } from '@/components/preview/useOtherApps'
import { useFileDownloads } from '@/components/transfers/useFileDownloads'
import { useCore } from '@/context/useCore'
import type { FileEntry } from '@/types/files'

type ActionsFor = (
  entries: FileEntry[],
  onBegin?: () => void,
) => Record<'download' | 'openIn' | 'share', Action>

export function useDownloadActions(serverId: string): ActionsFor {
  const { places } = useCore()
  const { download } = useFileDownloads(serverId)
  const { openIn, share } = useOtherApps(serverId)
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
        places.rememberFile(serverId, entries[0])
        openIn(entries[0])
      },
    },
    share: {
      glyph: 'share',
      label: 'Share',
      onPress() {
        onBegin?.()
        share(entries[0])
      },
    },
  })
}
