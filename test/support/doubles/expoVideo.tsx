import { useEffect, useImperativeHandle, useState } from 'react'
import { Text, View } from 'react-native'

import { createVideoPlayer } from './videoPlayer'

export function useVideoPlayer() {
  const [player] = useState(() => createVideoPlayer())
  useEffect(() => player.release, [player])
  return player
}

/** A test finds the player among its props. */
export function VideoView({ ref, ...props }) {
  const [isFloating, setIsFloating] = useState(false)
  useImperativeHandle(ref, () => ({
    async startPictureInPicture() {
      setIsFloating(true)
      props.onPictureInPictureStart()
    },
    async stopPictureInPicture() {
      setIsFloating(false)
      props.onPictureInPictureStop()
    },
  }))
  return (
    <View testID="video" {...props}>
      {isFloating && <Text>Playing in picture in picture</Text>}
    </View>
  )
}
