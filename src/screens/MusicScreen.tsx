import { useEffect, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import AppText from '@/components/common/AppText'
import GlyphButton from '@/components/common/GlyphButton'
import Screen from '@/components/common/Screen'
import MusicControls from '@/components/music/MusicControls'
import NowPlaying from '@/components/music/NowPlaying'
import QueueList from '@/components/music/QueueList'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { TOUCH_TARGET } from '@/theme/metrics'
import { useIsLandscape } from '@/theme/useWindowClass'

export default function MusicScreen() {
  const navigation = useRootNavigation()
  const queue = useStore(useCore().music.queue)
  const [isQueueShown, setQueueShown] = useState(false)
  const isLandscape = useIsLandscape()

  useEffect(() => {
    if (!queue) navigation.goBack()
  }, [queue, navigation])

  return (
    <Screen>
      <View style={styles.bar}>
        <GlyphButton glyph="chevronDown" label="Close" tone="ink" onPress={navigation.goBack} />
        <AppText role="heading" variant="label" tone="inkSoft" style={styles.heading}>
          {isQueueShown ? 'Queue' : 'Now playing'}
        </AppText>
      </View>
      {queue && (
        <View style={[styles.fill, isLandscape && styles.row]}>
          <View style={styles.fill}>
            {isQueueShown ? <QueueList queue={queue} /> : <NowPlaying queue={queue} />}
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            style={isLandscape ? styles.fill : styles.below}
            contentContainerStyle={styles.controls}
          >
            <MusicControls
              queue={queue}
              isQueueShown={isQueueShown}
              onToggleQueue={() => setQueueShown(!isQueueShown)}
            />
          </ScrollView>
        </View>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  below: { flexGrow: 0 },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 4 },
  heading: { flex: 1, marginRight: TOUCH_TARGET, textAlign: 'center' },
  controls: { flexGrow: 1, justifyContent: 'center' },
})
