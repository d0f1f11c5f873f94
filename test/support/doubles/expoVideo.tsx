import { useState } from 'react'
import { View } from 'react-native'

export function useVideoPlayer(source) {
  const [player] = useState({ source, play: jest.fn(), pause: jest.fn() })
  return player
}

export function VideoView({ player, ...props }) {
  return <View testID="video" {...props} />
}
