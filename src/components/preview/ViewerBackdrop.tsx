import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { DARK, type Palette } from '@/theme/palettes'
import { PaletteContext } from '@/theme/usePalette'

const BLACK: Palette = { ...DARK, page: '#000000', bar: 'rgba(0, 0, 0, 0.8)' }

interface Props {
  hidesStatusBar?: boolean
  children: ReactNode
}

/** Videos and photos are shown on black, whatever the app's appearance. */
export default function ViewerBackdrop({ hidesStatusBar, children }: Props) {
  const isFocused = useIsFocused()
  return (
    <PaletteContext value={BLACK}>
      {isFocused && <StatusBar style="light" hidden={hidesStatusBar} />}
      <View style={[styles.container, { backgroundColor: BLACK.page }]}>{children}</View>
    </PaletteContext>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
})
