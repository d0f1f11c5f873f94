import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useCore } from '@/context/useCore'

import MiniPlayer from './MiniPlayer'

interface Props {
  children: ReactNode
}

/** Shortens a tab to make room for the mini player, which therefore covers no control. */
export default function MiniPlayerLayout({ children }: Props) {
  const queue = useStore(useCore().music.queue)
  return (
    <View style={styles.fill}>
      <View style={styles.fill}>{children}</View>
      {queue && <MiniPlayer queue={queue} />}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
