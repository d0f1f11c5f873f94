import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import Screen from '@/components/common/Screen'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import ViewerBar from '@/components/preview/ViewerBar'
import { useFileDownloads } from '@/components/transfers/useFileDownloads'
import { useCore } from '@/context/useCore'
import type { GlyphName } from '@/icons/glyphs'
import type { FileEntry } from '@/types/files'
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
  serverId: string
  entry: FileEntry
  failure: PlaybackFailure
  onTryOtherPlayer?: () => void
}

export default function PlaybackFailed({ serverId, entry, failure, onTryOtherPlayer }: Props) {
  const { connections } = useCore()
  const { download } = useFileDownloads(serverId)
  const { cause, title, hint } = failure
  const isWorthRetrying = cause !== 'format' && cause !== 'empty'
  useAnnouncement(`${title}. ${hint}`)
  return (
    <Screen>
      <ViewerBar entry={entry} />
      <EmptyState glyph={GLYPHS[cause]} title={title} hint={hint}>
        {cause === 'format' && <DownloadOffer serverId={serverId} entry={entry} />}
        {cause === 'format' && onTryOtherPlayer && (
          <Button look="plain" label="Try the other player" onPress={onTryOtherPlayer} />
        )}
        {isWorthRetrying && (
          <Button label="Try again" onPress={() => connections.retry(serverId)} />
        )}
        {cause === 'network' && (
          <Button look="plain" label="Download" onPress={() => download([entry])} />
        )}
      </EmptyState>
    </Screen>
  )
}
