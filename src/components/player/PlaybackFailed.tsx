import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import Screen from '@/components/common/Screen'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { useOtherApps } from '@/components/preview/useOtherApps'
import ViewerBar from '@/components/preview/ViewerBar'
import { useDownloadedFiles } from '@/components/transfers/useDownloadedFiles'
import { useFileDownloads } from '@/components/transfers/useFileDownloads'
import type { GlyphName } from '@/icons/glyphs'
import type { FileEntry } from '@/types/files'
import type { FileSource } from '@/types/fileSource'
import type { PlaybackFailure } from '@/types/player'

const GLYPHS: Record<PlaybackFailure['cause'], GlyphName> = {
  network: 'offline',
  certificate: 'warning',
  format: 'video',
  empty: 'file',
  noPermission: 'lock',
  missing: 'alert',
  other: 'alert',
}

interface Props {
  source: FileSource
  entry: FileEntry
  failure: PlaybackFailure
  onTryOtherPlayer?: () => void
}

export default function PlaybackFailed({ source, entry, failure, onTryOtherPlayer }: Props) {
  const { serverId } = source
  const { openIn } = useDownloadedFiles()
  const { cause, title, hint } = failure
  const isWorthRetrying = cause !== 'format' && cause !== 'empty'
  const mayBeReadable = cause === 'format' || cause === 'network' || cause === 'other'
  const look = isWorthRetrying ? 'tinted' : 'filled'
  useAnnouncement(`${title}. ${hint}`)
  return (
    <Screen>
      <ViewerBar entry={entry} />
      <EmptyState glyph={GLYPHS[cause]} title={title} hint={hint}>
        {isWorthRetrying && <Button label="Try again" onPress={source.retry} />}
        {mayBeReadable && serverId !== null && (
          <DownloadOffer serverId={serverId} entry={entry} look={look} />
        )}
        {mayBeReadable && serverId === null && (
          <Button glyph="openIn" label="Open in…" look={look} onPress={() => openIn(entry.path)} />
        )}
        {cause === 'format' && onTryOtherPlayer && (
          <Button look="plain" label="Try the other player" onPress={onTryOtherPlayer} />
        )}
      </EmptyState>
    </Screen>
  )
}

interface DownloadOfferProps {
  serverId: string
  entry: FileEntry
  look?: 'filled' | 'tinted'
}

/** Download and Open in, for a file that the app cannot show by itself. */
function DownloadOffer({ serverId, entry, look }: DownloadOfferProps) {
  const { download } = useFileDownloads(serverId)
  const { openIn } = useOtherApps(serverId)
  return (
    <>
      <Button glyph="download" label="Download" look={look} onPress={() => download([entry])} />
      <Button look="plain" label="Open in…" onPress={() => openIn(entry)} />
    </>
  )
}
