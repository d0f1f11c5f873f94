import { type SyntheticEvent, useEffect, useImperativeHandle, useRef } from 'react'

import type { VlcViewProps } from '@/types/player'

const ONE_TRACK = [
  { id: -1, name: 'Disable' },
  { id: 1, name: 'Track 1' },
]

/** A video element behind the props of VLC's view. Chromium plays many MKV and WebM files. */
export default function BrowserVlcView({ ref, source, time = 0, rate = 1, ...on }: VlcViewProps) {
  const video = useRef<HTMLVideoElement>(null)

  useImperativeHandle(
    ref,
    () => ({
      play: async () => video.current?.play(),
      pause: async () => video.current?.pause(),
      async seek(timeMs) {
        if (video.current) video.current.currentTime = timeMs / 1000
      },
      async dismiss() {},
    }),
    [],
  )

  useEffect(() => {
    if (video.current) video.current.playbackRate = rate
  }, [rate])

  function begin({ currentTarget: element }: SyntheticEvent<HTMLVideoElement>): void {
    element.currentTime = time / 1000
    on.onFirstPlay?.({
      width: element.videoWidth,
      height: element.videoHeight,
      length: element.duration * 1000,
      seekable: true,
      tracks: { video: ONE_TRACK, audio: ONE_TRACK, subtitle: [] },
    })
  }

  return (
    <video
      ref={video}
      src={source}
      onLoadedMetadata={begin}
      onPlaying={on.onPlaying}
      onPause={on.onPaused}
      onTimeUpdate={(event) => on.onTimeChanged?.({ time: event.currentTarget.currentTime * 1000 })}
      onEnded={on.onEndReached}
      onError={() => on.onEncounteredError?.({ error: 'The browser cannot play this file' })}
      style={{ width: '100%', height: '100%' }}
    />
  )
}
