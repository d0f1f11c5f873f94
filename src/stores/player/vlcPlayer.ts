import { noop } from 'es-toolkit'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { createPlayerEvents } from '@/lib/player/playerEvents'
import { readVlcTracks, toVlcSelection } from '@/lib/player/vlcTracks'
import { createTimer } from '@/lib/timer'
import type { Clock } from '@/types/device'
import type { Player, Track, VlcCommands, VlcMedia, VlcTracks, VlcViewProps } from '@/types/player'

// With an empty list of options, the view may never create its player.
const OPTIONS = ['--network-caching=1500']
const NO_TRACKS: VlcTracks = { video: [], audio: [], subtitle: [] }
// VLC reports buffering even while it plays. Only time that stands still shows that it is waiting.
const WAITING_AFTER_MS = 2500
const NEAR_THE_END_SECONDS = 5
const SAME_TIME_SECONDS = 1

export interface VlcPlayer extends Player {
  /** What to render. Each stream gets a view of its own, so `key` changes. It is 0 before the first. */
  view: StoreApi<VlcViewProps & { key: number }>
}

/** VLC is only a view, with props and events. This gives it the shape of the system's player. */
export function createVlcPlayer(clock: Clock): VlcPlayer {
  const events = createPlayerEvents()
  const standstill = createTimer(clock, WAITING_AFTER_MS, () => isPlaying && setStatus('loading'))
  let commands: VlcCommands | null = null
  let stream: 'opening' | 'open' | 'ended' | 'broken' = 'opening'
  let status: Player['status'] = 'idle'
  let isPlaying = false
  let shouldPlay = false
  let position = 0
  let duration = 0
  // For a moment after a seek, VLC still reports the time that it is leaving.
  let leftPosition: number | null = null
  let listed = NO_TRACKS
  let chosenAudio: Track | null = null
  let chosenSubtitles: Track | null = null

  const view: VlcPlayer['view'] = createStore<VlcViewProps & { key: number }>()(() => ({
    key: 0,
    source: '',
    keepsScreenAwake: false,
    ref: (mounted) => void (commands = mounted),
    onFirstPlay: begin,
    onESAdded: selectTracks,
    onTimeChanged: ({ time }) => followTime(time / 1000),
    onPlaying: () => setPlaying(true),
    onPaused: followPause,
    onEndReached: end,
    onEncounteredError: fail,
    // Accepting a question could trust a certificate that the user has never seen.
    onDialogDisplay: () => commands?.dismiss().catch(noop),
  }))

  function setStatus(next: Player['status']): void {
    if (next === status) return
    status = next
    events.emit('statusChange', { status })
  }

  function setPlaying(next: boolean): void {
    isPlaying = next
    view.setState({ keepsScreenAwake: isPlaying })
    events.emit('playingChange', { isPlaying })
  }

  function open(props: Partial<VlcViewProps> = {}): void {
    stream = 'opening'
    standstill.clear()
    view.setState(({ key }) => ({ ...props, key: key + 1 }))
    setStatus('loading')
  }

  /** The view says this a second time if it did not know the length at first. */
  function begin({ length, tracks }: VlcMedia): void {
    stream = 'open'
    duration = length / 1000
    selectTracks(tracks)
    const { availableAudioTracks, availableSubtitleTracks } = player
    events.emit('sourceLoad', {
      availableVideoTracks: [],
      availableAudioTracks,
      availableSubtitleTracks,
    })
    setStatus('readyToPlay')
    // The view always starts by playing.
    if (!shouldPlay) player.pause()
  }

  /** The view does not say which tracks VLC has picked, so the app always picks. */
  function selectTracks(tracks: VlcTracks): void {
    listed = tracks
    view.setState({ tracks: toVlcSelection(listed, player.audioTrack, chosenSubtitles) })
  }

  function followTime(currentTime: number): void {
    if (stream !== 'open') return
    if (leftPosition !== null && Math.abs(currentTime - leftPosition) < SAME_TIME_SECONDS) return
    leftPosition = null
    position = currentTime
    standstill.set()
    setStatus('readyToPlay')
    events.emit('timeUpdate', { currentTime })
  }

  /** Time is now meant to stand still. The view also pauses by itself when the app is left. */
  function followPause(): void {
    if (stream === 'open') setStatus('readyToPlay')
    setPlaying(false)
  }

  function seek(target: number): void {
    if (stream === 'ended') open()
    const from = stream === 'open' ? position : 0
    leftPosition = target === from ? null : from
    position = target
    const time = Math.round(target * 1000)
    if (stream === 'open') commands?.seek(time, 'time').catch(noop)
    else view.setState({ time })
  }

  /** VLC takes a refused session or a dropped connection for the end of the file. */
  function end(): void {
    if (duration === 0 || position < duration - NEAR_THE_END_SECONDS) return fail()
    stream = 'ended'
    events.emit('playToEnd')
    setPlaying(false)
  }

  function fail(): void {
    stream = 'broken'
    setStatus('error')
    setPlaying(false)
  }

  // A command is refused only when its view has just gone, and then there is nothing left to do.
  const player: VlcPlayer = {
    view,
    sendsNoCookies: true,
    addListener: events.addListener,

    async replaceAsync({ uri = '', headers }) {
      const referrer = headers?.Referer ? [`--http-referrer=${headers.Referer}`] : []
      open({ source: uri, options: [...OPTIONS, ...referrer] })
    },
    play() {
      shouldPlay = true
      if (stream === 'open') commands?.play().catch(noop)
    },
    pause() {
      shouldPlay = false
      if (stream === 'open') commands?.pause().catch(noop)
    },

    get status() {
      return status
    },
    get playing() {
      return isPlaying
    },
    get duration() {
      return duration
    },
    get currentTime() {
      return position
    },
    set currentTime(target) {
      seek(target)
    },
    get playbackRate() {
      return view.getState().rate ?? 1
    },
    set playbackRate(rate) {
      view.setState({ rate })
    },
    get availableAudioTracks() {
      return readVlcTracks(listed.audio)
    },
    get availableSubtitleTracks() {
      return readVlcTracks(listed.subtitle)
    },
    get audioTrack() {
      return chosenAudio ?? readVlcTracks(listed.audio).at(0) ?? null
    },
    set audioTrack(track) {
      chosenAudio = track
      selectTracks(listed)
    },
    get subtitleTrack() {
      return chosenSubtitles
    },
    set subtitleTrack(track) {
      chosenSubtitles = track
      selectTracks(listed)
    },
  }
  return player
}
