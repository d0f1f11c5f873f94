import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'

import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import type { FileEntry } from '@/types/files'
import type { FileSource } from '@/types/fileSource'

/** Outside the tabs, as in Search, there is no mini player, so the full one opens. */
export function usePlayMusic(source: FileSource): (entry: FileEntry) => void {
  const { music } = useCore()
  const navigation = useRootNavigation()
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined
  return (entry) => {
    music.playFolder(source, entry)
    if (!isInTab) navigation.navigate('Music')
  }
}
