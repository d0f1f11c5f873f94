import { useKeepAwake } from 'expo-keep-awake'
import { LibVlcPlayerView } from 'expo-libvlc-player'

import type { VlcViewProps } from '@/types/player'

/** Importing this file throws in a build without the library's native module. */
export default function PhoneVlcView({ keepsScreenAwake, ...props }: VlcViewProps) {
  return (
    <>
      <LibVlcPlayerView {...props} />
      {keepsScreenAwake && <ScreenKeptAwake />}
    </>
  )
}

function ScreenKeptAwake() {
  useKeepAwake()
  return null
}
