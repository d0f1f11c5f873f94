import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { useColorScheme } from 'react-native'

import { usePrefs } from '@/context/usePrefs'

import { DARK, LIGHT } from './palettes'
import { PaletteContext } from './usePalette'

interface Props {
  children: ReactNode
}

export default function PaletteProvider({ children }: Props) {
  const appearance = usePrefs((prefs) => prefs.appearance)
  const systemScheme = useColorScheme()
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark'
  return (
    <PaletteContext value={isDark ? DARK : LIGHT}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  )
}
