import { createStore, type StoreApi } from 'zustand/vanilla'

import {
  CANNOT_DECODE,
  createReloadBudget,
  failureOf,
  KEEPS_BREAKING,
  NEEDS_COOKIE,
  TOO_SLOW,
} from '@/lib/player/failures'
import { createTimer } from '@/lib/timer'
import type { CoreDeps } from '@/stores/coreDeps'
import type { FileEntry } from '@/types/files'
import type { FileSource } from '@/types/fileSource'
import type { PlaybackFailure, PlaybackState, Player, Stream, VideoChoices } from '@/types/player'

import { createPlayerSession, type PlayerControls } from './playerSession'
import type { SavedPosition } from './savedPositions'

const SLOW_AFTER_MS = 2000
const STALLED_AFTER_MS = 20_000

/** One video on the screen. It keeps the player fed through new sessions and new routes. */
export interface Playback extends PlayerControls {
  close: () => void
}

export interface PlaybackOptions {
  source: FileSource
  entry: FileEntry
  player: Player
  store: StoreApi<PlaybackState>
}

export const DEFAULT_CHOICES: VideoChoices = {
  speed: 1,
  audioTrack: null,
  subtitleTrack: null,
  prefersVlc: false,
}

export function createPlaybackStore(
  choices: VideoChoices = DEFAULT_CHOICES,
): StoreApi<PlaybackState> {
  return createStore<PlaybackState>()(() => ({
    phase: 'loading',
    isPlaying: false,
    isPaused: false,
    hasEnded: false,
    position: 0,
    duration: 0,
    choices,
    subtitleDelay: 0,
    offeredPosition: null,
    failure: null,
  }))
}

export function startPlayback(
  deps: CoreDeps,
  savedPosition: SavedPosition,
  options: PlaybackOptions,
): Playback {
  const { connections } = deps
  const { foreground, clock, playerSupport } = deps.services
  const { source, entry, player, store } = options
  const lifetime = new AbortController()
  const { signal } = lifetime
  const session = createPlayerSession({ player, playerSupport, savedPosition, store, signal })
  const slow = createTimer(clock, SLOW_AFTER_MS, () => void checkSlowStream())
  const stalled = createTimer(clock, STALLED_AFTER_MS, () => void connect(TOO_SLOW))
  let mayReload = createReloadBudget()
  let loaded: Stream | null = null
  let isConnecting = false

  const openStream = () => source.openStream(entry.path, signal)

  /**
   * Asking for the stream renews the session, finds the route, or fails with the true reason.
   * `likelyFailure` is shown only if the NAS serves the file and reloading has not helped.
   */
  async function connect(likelyFailure?: PlaybackFailure): Promise<void> {
    if (isConnecting) return
    isConnecting = true
    beginWaiting()
    const isObsolete = () =>
      signal.aborted || (!!likelyFailure && store.getState().phase === 'ready')
    try {
      const stream = await openStream().finally(() => (isConnecting = false))
      if (isObsolete()) return
      const position = session.capturePosition()
      const isNewAddress = stream.url !== loaded?.url
      if (likelyFailure && !mayReload(position, isNewAddress)) {
        return giveUp(isNewAddress ? KEEPS_BREAKING : likelyFailure)
      }

      loaded = stream
      stalled.set()
      await session.load(stream)
    } catch (error) {
      if (!isObsolete()) endWaiting({ failure: failureOf(error) })
    }
  }

  /** A player can retry a dead address for half a minute before it reports an error. */
  async function checkSlowStream(): Promise<void> {
    store.setState({ phase: 'slow' })
    if (isConnecting) return
    // A NAS that does not answer may yet come back. If it does not, the stall will say why.
    const stream = await openStream().catch(() => null)
    if (stream && stream.url !== loaded?.url && !signal.aborted) await connect(TOO_SLOW)
  }

  function beginWaiting(): void {
    store.setState({ phase: 'loading', failure: null })
    slow.set()
  }

  function endWaiting(outcome: Partial<PlaybackState> = {}): void {
    slow.clear()
    stalled.clear()
    store.setState(outcome)
  }

  function giveUp(failure: PlaybackFailure): void {
    endWaiting({ failure })
    // The player may be able to play a video's sound and not its picture.
    if (failure.cause === 'format') session.controls.pause()
  }

  function followStatus(status: Player['status']): void {
    const { failure } = store.getState()
    if (failure?.cause === 'format') return
    // A failed check is ignored if the player has recovered by itself in the meantime.
    if (status === 'readyToPlay') return endWaiting({ phase: 'ready', failure: null })
    if (failure) return
    if (status === 'error') {
      const lacksCookie = player.sendsNoCookies && loaded?.headers.Cookie
      void connect(lacksCookie ? NEEDS_COOKIE : CANNOT_DECODE)
    }
    if (status === 'loading') {
      beginWaiting()
      stalled.set()
    }
  }

  function retry(retriedServerId: string): void {
    const { failure } = store.getState()
    if (retriedServerId !== source.id || !failure || failure.cause === 'format') return
    // A network that returns must not start a video in somebody's pocket.
    if (!foreground.isActive()) session.controls.pause()
    mayReload = createReloadBudget()
    void connect()
  }

  const stopRetrying = connections.onRetry(retry)
  const subscriptions = [
    player.addListener('statusChange', ({ status }) => followStatus(status)),
    // After a seek to the very end, Android goes from loading to this without ever being ready.
    player.addListener('playToEnd', () => loaded && followStatus('readyToPlay')),
    player.addListener('playingChange', ({ isPlaying }) => store.setState({ isPlaying })),
    player.addListener('sourceLoad', ({ availableVideoTracks: tracks }) => {
      if (tracks.length > 0 && !tracks.some((track) => track.isSupported)) giveUp(CANNOT_DECODE)
    }),
  ]
  void connect()

  return {
    ...session.controls,
    close() {
      lifetime.abort()
      endWaiting()
      stopRetrying()
      subscriptions.forEach((subscription) => subscription.remove())
    },
  }
}
