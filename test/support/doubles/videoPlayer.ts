import { EventEmitter } from 'node:events'
import { readFileSync } from 'node:fs'

import { createNodeHttp } from '../../../dev/node/nodeHttp'

export const VIDEO_SECONDS = 600

const track = (label: string) => ({ label, language: label.slice(0, 2).toLowerCase() })

/** The content of a file that the player below can play. */
export function videoFile({ audio = ['English'], subtitles = [], isSupported = true } = {}) {
  return `video:${JSON.stringify({ audio, subtitles, isSupported })}`
}

/** Resolves to what `videoFile` wrote, or to undefined if anything else comes. */
export async function requestVideo(http, { uri, headers = {} }, signal: AbortSignal) {
  const request = { method: 'GET', url: uri, headers: { ...headers, Range: 'bytes=0-' }, signal }
  const isOnDisk = uri.startsWith('/')
  const response = isOnDisk
    ? { body: readFileSync(uri, 'utf8') }
    : await http(request).catch(() => null)
  const [, description] = /^video:(.*)/.exec(response?.body ?? '') ?? []
  return description && JSON.parse(description)
}

/**
 * Stands in for expo-video's player. It really requests its source, when it loads and when the user
 * seeks, and any failure is an error with no cause. A new source forgets the position and tracks.
 */
export function createVideoPlayer(http = createNodeHttp()) {
  const events = new EventEmitter()
  const lifetime = new AbortController()
  let wantsToPlay = false
  let rate = 1

  function setStatus(status: string) {
    if (lifetime.signal.aborted) return
    const hasChanged = status !== player.status
    const wasPlaying = player.playing
    player.status = status
    player.playing = wantsToPlay && status === 'readyToPlay'
    if (hasChanged) events.emit('statusChange', { status })
    if (player.playing !== wasPlaying) events.emit('playingChange', { isPlaying: player.playing })
  }

  function setWantsToPlay(wants: boolean) {
    if (lifetime.signal.aborted) throw new Error('The player has been released')
    wantsToPlay = wants
    setStatus(player.status)
  }

  function request() {
    setStatus('loading')
    return requestVideo(http, player.sources.at(-1), lifetime.signal)
  }

  async function load() {
    const video = await request()
    if (!video) return setStatus('error')
    const tracks = {
      availableVideoTracks: [{ isSupported: video.isSupported }],
      availableAudioTracks: video.audio.map(track),
      availableSubtitleTracks: video.subtitles.map(track),
    }
    Object.assign(player, tracks, { duration: VIDEO_SECONDS, audioTrack: track(video.audio[0]) })
    events.emit('sourceLoad', tracks)
    setStatus('readyToPlay')
  }

  const player = {
    status: 'idle',
    playing: false,
    currentTime: 0,
    duration: 0,
    audioTrack: null,
    subtitleTrack: null,
    availableAudioTracks: [],
    availableSubtitleTracks: [],
    allowsExternalPlayback: true,
    timeUpdateEventInterval: 0,
    get playbackRate() {
      return rate
    },
    /** As on iOS, where this also starts a paused video. */
    set playbackRate(next: number) {
      rate = next
      setWantsToPlay(true)
    },
    play: () => setWantsToPlay(true),
    pause: () => setWantsToPlay(false),
    release: () => lifetime.abort(),
    addListener(name, listener) {
      events.on(name, listener)
      return { remove: () => events.off(name, listener) }
    },
    async replaceAsync(source) {
      player.sources.push(source)
      Object.assign(player, { currentTime: 0, audioTrack: null, subtitleTrack: null })
      void load()
    },

    // The rest is for tests.
    sources: [],
    watchUntil(position: number) {
      player.currentTime = position
      if (player.timeUpdateEventInterval > 0) events.emit('timeUpdate', { currentTime: position })
    },
    watchToEnd() {
      player.watchUntil(VIDEO_SECONDS)
      events.emit('playToEnd')
    },
    /** As on Android, where the player is never ready in between. */
    seekToEnd() {
      setStatus('loading')
      events.emit('playToEnd')
      setStatus('idle')
    },
    async seekTo(position: number) {
      player.currentTime = position
      setStatus((await request()) ? 'readyToPlay' : 'error')
    },
  }
  return player
}
