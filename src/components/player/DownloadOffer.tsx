import Button from '@/components/common/Button'
import { useOtherApps } from '@/components/preview/useOtherApps'
import { useFileDownloads } from '@/components/transfers/useFileDownloads'
import type { FileEntry } from '@/types/files'

interface Props {
  serverId: string
  entry: FileEntry
  look?: 'filled' | 'tinted'
}

/** Download and Open in, for a file that the app cannot show by itself. */
export default function DownloadOffer({ serverId, entry, look }: Props) {
  const { download } = useFileDownloads(serverId)
  const { openIn } = useOtherApps(serverId)
  return (
    <>
      <Button glyph="download" label="Download" look={look} onPress={() => download([entry])} />
      <Button look="plain" label="Open in…" onPress={() => openIn(entry)} />
    </>
  )
}
