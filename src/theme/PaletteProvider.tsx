import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect } from 'react'
import { useColorScheme } from 'react-native'

import { useCore } from '@/context/useCore'
import { usePrefs } from '@/context/usePrefs'

import { DARK, LIGHT } from './palettes'
import { PaletteContext } from './usePalette'

interface Props {
  children: ReactNode
}

export default function PaletteProvider({ children }: Props) {
  const { services } = useCore()
  const appearance = usePrefs((prefs) => prefs.appearance)
  const systemScheme = useColorScheme()
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark'
  useEffect(() => services.setAppearance(appearance), [services, appearance])

  return (
    <PaletteContext value={isDark ? DARK : LIGHT}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  )
}
