import { createStore, type StoreApi } from 'zustand/vanilla'

import { createAlarm } from '@/lib/playback/alarm'
import { CANNOT_DECODE, failureOf, KEEPS_BREAKING, TOO_SLOW } from '@/lib/playback/failures'
import { createReloadAllowance } from '@/lib/playback/reloads'
import type { Base } from '@/stores/createBase'
import type { FileEntry } from '@/types/files'
import type { PlaybackFailure, PlaybackStanding, Player } from '@/types/media'

import type { Bookmark } from './bookmarks'
import { createViewing } from './viewing'

const SLOW_AFTER_MS = 2000
const STALLED_AFTER_MS = 20_000

/** One video on the screen. It keeps the player fed through new sessions and new routes. */
export interface Playback {
  /** Answers the offer to go on from where the video was left. */
  playFrom: (position: number) => void
  pause: () => void
  close: () => void
}

export interface PlaybackOptions {
  serverId: string
  entry: FileEntry
  player: Player
  store: StoreApi<PlaybackStanding>
}

export function createPlaybackStore(): StoreApi<PlaybackStanding> {
  return createStore<PlaybackStanding>()(() => ({
    phase: 'loading',
    isPlaying: false,
    offeredPosition: null,
    failure: null,
  }))
}

export function startPlayback(base: Base, bookmark: Bookmark, options: PlaybackOptions): Playback {
  const { connections } = base
  const { activity, clock, media } = base.services
  const { serverId, entry, player, store } = options
  const lifetime = new AbortController()
  const { signal } = lifetime
  const viewing = createViewing({ player, media, bookmark, signal })
  const slow = createAlarm(clock, SLOW_AFTER_MS, () => void lookIntoDelay())
  const stalled = createAlarm(clock, STALLED_AFTER_MS, () => void connect(TOO_SLOW))
  let mayReload = createReloadAllowance()
  let loadedUrl: string | null = null
  let isConnecting = false

  const openStream = async () => connections.clientFor(serverId).openStream(entry.path, signal)

  /**
   * Asking for the stream renews the session, finds the route, or fails with the true reason. The
   * suspicion is shown only if the NAS serves the file and reloading has not helped.
   */
  async function connect(suspicion?: PlaybackFailure): Promise<void> {
    if (isConnecting) return
    isConnecting = true
    beginWaiting()
    const isMoot = () => signal.aborted || (!!suspicion && store.getState().phase === 'ready')
    try {
      const stream = await openStream().finally(() => (isConnecting = false))
      if (isMoot()) return
      const position = viewing.markPlace()
      const isNewAddress = stream.url !== loadedUrl
      if (suspicion && !mayReload(position, isNewAddress)) {
        return giveUp(isNewAddress ? KEEPS_BREAKING : suspicion)
      }

      loadedUrl = stream.url
      stalled.set()
      await viewing.load(stream)
    } catch (error) {
      if (!isMoot()) endWaiting({ failure: failureOf(error) })
    }
  }

  /** A player can retry a dead address for half a minute before it reports an error. */
  async function lookIntoDelay(): Promise<void> {
    store.setState({ phase: 'slow' })
    if (isConnecting) return
    // A NAS that does not answer may yet come back. If it does not, the stall will say why.
    const stream = await openStream().catch(() => null)
    if (stream && stream.url !== loadedUrl && !signal.aborted) await connect(TOO_SLOW)
  }

  function beginWaiting(): void {
    store.setState({ phase: 'loading', failure: null })
    slow.set()
  }

  function endWaiting(outcome: Partial<PlaybackStanding> = {}): void {
    slow.clear()
    stalled.clear()
    store.setState(outcome)
  }

  function giveUp(failure: PlaybackFailure): void {
    endWaiting({ failure })
    // Its sound alone may be playable.
    if (failure.cause === 'format') viewing.stayPaused()
  }

  function followStatus(status: Player['status']): void {
    const { failure } = store.getState()
    if (failure?.cause === 'format') return
    // A player that has got through by itself outranks a failed check.
    if (status === 'readyToPlay') return endWaiting({ phase: 'ready', failure: null })
    if (failure) return
    if (status === 'error') void connect(CANNOT_DECODE)
    if (status === 'loading') {
      beginWaiting()
      stalled.set()
    }
  }

  function retry(retriedServerId: string): void {
    const { failure } = store.getState()
    if (retriedServerId !== serverId || !failure || failure.cause === 'format') return
    // A network that returns must not start a video in somebody's pocket.
    if (!activity.isActive()) viewing.stayPaused()
    mayReload = createReloadAllowance()
    void connect()
  }

  const stopRetrying = connections.onRetry(retry)
  const subscriptions = [
    player.addListener('statusChange', ({ status }) => followStatus(status)),
    // After a seek to the very end, Android goes from loading to this without ever being ready.
    player.addListener('playToEnd', () => loadedUrl && followStatus('readyToPlay')),
    player.addListener('playingChange', ({ isPlaying }) => store.setState({ isPlaying })),
    player.addListener('sourceLoad', ({ availableVideoTracks: tracks }) => {
      if (tracks.length > 0 && !tracks.some((track) => track.isSupported)) giveUp(CANNOT_DECODE)
    }),
  ]
  store.setState({ offeredPosition: bookmark.read() })
  void connect()

  return {
    pause: viewing.stayPaused,
    playFrom(position) {
      store.setState({ offeredPosition: null })
      viewing.playFrom(position)
    },
    close() {
      lifetime.abort()
      endWaiting()
      stopRetrying()
      subscriptions.forEach((subscription) => subscription.remove())
    },
  }
}
