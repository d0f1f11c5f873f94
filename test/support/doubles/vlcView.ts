import { requestVideo, VIDEO_SECONDS } from './videoPlayer'
import { createNodeHttp } from '../../../dev/node/nodeHttp'

function listTracks(languages: string[], firstId: number) {
  const tracks = languages.map((language, index) => ({
    id: firstId + index,
    name: `Track ${index + 1} - [${language}]`,
  }))
  return tracks.length > 0 ? [{ id: -1, name: 'Disable' }, ...tracks] : []
}

/**
 * Stands in for one native view of expo-libvlc-player. It really requests its source, with no
 * headers, always starts by playing, and reports any failure as the end of the file.
 */
export function createVlcView(readProps, http = createNodeHttp()) {
  const lifetime = new AbortController()
  const request = () => requestVideo(http, { uri: readProps().source }, lifetime.signal)

  function fire(event: string, payload?: object) {
    if (!lifetime.signal.aborted) readProps()[event](payload)
  }

  async function setPlaying(playing: boolean) {
    if (view.playing === playing) return
    view.playing = playing
    fire(playing ? 'onPlaying' : 'onPaused')
  }

  function end() {
    view.playing = false
    fire('onEndReached')
  }

  async function load() {
    const video = await request()
    if (!video) return end()
    view.second = (readProps().time ?? 0) / 1000
    void setPlaying(true)
    const tracks = {
      video: listTracks(['English'], 0),
      audio: listTracks(video.audio, 1),
      subtitle: listTracks(video.subtitles, 10),
    }
    fire('onFirstPlay', { length: VIDEO_SECONDS * 1000, tracks })
  }

  const view = {
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    dismiss: jest.fn(async () => {}),
    async seek(value: number, unit = 'position') {
      if (!(await request())) return end()
      view.watchUntil(unit === 'time' ? value / 1000 : value * VIDEO_SECONDS)
    },

    // The rest is for tests.
    playing: false,
    second: 0,
    fire,
    unmount: () => lifetime.abort(),
    watchUntil(second: number) {
      view.second = second
      fire('onTimeChanged', { time: second * 1000 })
    },
    watchToEnd() {
      view.watchUntil(VIDEO_SECONDS - 1)
      end()
    },
  }
  void load()
  return view
}
