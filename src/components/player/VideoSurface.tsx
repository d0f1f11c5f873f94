import { type VideoPlayer, VideoView } from 'expo-video'
import { memo, type Ref } from 'react'
import { StyleSheet } from 'react-native'

interface Props {
  ref: Ref<VideoView>
  player: VideoPlayer
  /** Leaving the app then puts the video into picture in picture. */
  floatsOnLeaving: boolean
  onFloatingChange: (isFloating: boolean) => void
}

/** The phone's own video view, which keeps the screen awake. */
function VideoSurface({ ref, player, floatsOnLeaving, onFloatingChange }: Props) {
  return (
    <VideoView
      ref={ref}
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      contentFit="contain"
      // On Android the library's own full screen pauses JavaScript, which has to renew the session.
      fullscreenOptions={{ enable: false }}
      allowsPictureInPicture
      startsPictureInPictureAutomatically={floatsOnLeaving}
      onPictureInPictureStart={() => onFloatingChange(true)}
      onPictureInPictureStop={() => onFloatingChange(false)}
      style={styles.video}
    />
  )
}

// What is drawn around the video changes at every pause, and must leave the view undisturbed.
export default memo(VideoSurface)

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
})
