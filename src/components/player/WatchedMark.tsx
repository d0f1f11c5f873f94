import { useMemo, useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Glyph from '@/components/common/Glyph'
import ProgressTrack from '@/components/common/ProgressTrack'
import { useCore } from '@/context/useCore'
import type { FileEntry } from '@/types/files'

interface Props {
  serverId: string
  video: FileEntry
}

/** Shows in a folder how far a video has been watched. */
export default function WatchedMark({ serverId, video }: Props) {
  const { player } = useCore()
  const saved = useMemo(() => player.savedPositionOf(serverId, video), [player, serverId, video])
  const fraction = useSyncExternalStore(saved.onChange, saved.readFraction)
  if (fraction === null) return null
  if (fraction < 1) {
    return (
      <View style={styles.progress}>
        <ProgressTrack label={`${Math.round(fraction * 100)}% watched`} fraction={fraction} />
      </View>
    )
  }
  return (
    <View style={styles.watched}>
      <Glyph name="done" size={14} tone="ok" />
      <AppText variant="badge" tone="ok">
        Watched
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { maxWidth: 160, marginTop: 3 },
  watched: { flexDirection: 'row', alignItems: 'center', gap: 4 },
})
