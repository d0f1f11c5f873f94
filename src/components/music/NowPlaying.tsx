import { useState } from 'react'
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import { describeNumber } from '@/lib/format'
import { describeTrack } from '@/lib/music/album'
import type { MusicQueue } from '@/types/music'

import Cover from './Cover'

const MAX_COVER_SIZE = 420

interface Props {
  queue: MusicQueue
}

/** The cover takes whatever room the title leaves. */
export default function NowPlaying({ queue: { current, tracks, coverUri } }: Props) {
  const [coverSize, setCoverSize] = useState(0)
  const { title, album } = describeTrack(current)
  const place = `${describeNumber(tracks.indexOf(current) + 1)} of ${describeNumber(tracks.length)}`
  const fitCover = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setCoverSize(Math.min(layout.width, layout.height, MAX_COVER_SIZE))

  return (
    <View style={styles.panel}>
      <View onLayout={fitCover} style={styles.coverRoom}>
        <Cover uri={coverUri} size={coverSize} />
      </View>
      <AppText variant="header" numberOfLines={2} style={styles.text}>
        {title}
      </AppText>
      <AppText tone="inkSoft" numberOfLines={2} style={styles.text}>
        {`${album} · ${place}`}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: 4, paddingHorizontal: 24, paddingBottom: 16 },
  coverRoom: { flex: 1, alignItems: 'center', justifyContent: 'center', marginBottom: 12 },
  text: { textAlign: 'center' },
})
