import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import Screen from '@/components/common/Screen'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import ViewerBar from '@/components/preview/ViewerBar'
import { useDownloadedFiles } from '@/components/transfers/useDownloadedFiles'
import { useFileDownloads } from '@/components/transfers/useFileDownloads'
import type { GlyphName } from '@/icons/glyphs'
import type { FileEntry } from '@/types/files'
import type { FileSource } from '@/types/fileSource'
import type { PlaybackFailure } from '@/types/player'

import DownloadOffer from './DownloadOffer'

const GLYPHS: Record<PlaybackFailure['cause'], GlyphName> = {
  network: 'offline',
  certificate: 'warning',
  format: 'video',
  empty: 'file',
  noPermission: 'lock',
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
  useAnnouncement(`${title}. ${hint}`)
  return (
    <Screen>
      <ViewerBar entry={entry} />
      <EmptyState glyph={GLYPHS[cause]} title={title} hint={hint}>
        {cause === 'format' && serverId !== null && (
          <DownloadOffer serverId={serverId} entry={entry} />
        )}
        {cause === 'format' && serverId === null && (
          <Button glyph="openIn" label="Open in…" onPress={() => openIn(entry.path)} />
        )}
        {cause === 'format' && onTryOtherPlayer && (
          <Button look="plain" label="Try the other player" onPress={onTryOtherPlayer} />
        )}
        {isWorthRetrying && <Button label="Try again" onPress={source.retry} />}
        {cause === 'network' && serverId !== null && (
          <DownloadButton serverId={serverId} entry={entry} />
        )}
      </EmptyState>
    </Screen>
  )
}

interface DownloadButtonProps {
  serverId: string
  entry: FileEntry
}

function DownloadButton({ serverId, entry }: DownloadButtonProps) {
  const { download } = useFileDownloads(serverId)
  return <Button look="plain" label="Download" onPress={() => download([entry])} />
}
