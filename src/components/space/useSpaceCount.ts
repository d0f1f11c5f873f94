import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import { useCore } from '@/context/useCore'
import { createSpaceCount, type SpaceCount } from '@/stores/space/spaceCount'
import type { SpacePlace } from '@/types/space'

/** A screen's count, which pauses while the screen is covered and ends when it is left. */
export function useSpaceCount(place: SpacePlace): SpaceCount {
  const core = useCore()
  const [count] = useState(() => createSpaceCount(core, place))
  const isFocused = useIsFocused()

  useEffect(() => count.open(), [count])
  useEffect(() => count.setVisible(isFocused), [count, isFocused])

  return count
}
