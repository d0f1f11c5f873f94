import type { StoreApi } from 'zustand/vanilla'

import { hasKind } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { createReloadBudget } from '@/lib/player/failures'
import { createTimer } from '@/lib/timer'
import type { FileEntry } from '@/types/files'
import type { FileSource } from '@/types/fileSource'
import type { HttpTarget } from '@/types/http'
import type { AudioEvent, AudioStatus, TrackState } from '@/types/music'
import type { Services } from '@/types/services'

const STALLED_AFTER_MS = 15_000

const CANNOT_DECODE = 'Its format is not supported on this device, or the file is damaged.'
const TOO_SLOW = 'The connection is too slow for this track.'

/** One track in the player. It keeps the player fed through new sessions and new routes. */
export interface TrackPlayback {
  play: () => void
  pause: () => void
  seek: (position: number) => void
  /** The next stream is opened at this path. */
  followTo: (path: string) => void
  close: () => void
}

interface Options {
  source: FileSource
  entry: FileEntry
  store: StoreApi<TrackState>
  /** An address that was opened while the track before was ending. */
  preparedStream?: HttpTarget
  onEnded: () => void
  /** The file itself is at fault, so the next one may well play. */
  onUnplayable: () => void
}

export function createTrackPlayback(
  { audio, clock }: Pick<Services, 'audio' | 'clock'>,
  { source, entry, store, preparedStream, onEnded, onUnplayable }: Options,
): TrackPlayback {
  // On a dead session iOS can wait for ever, and report no error.
  const stalled = createTimer(clock, STALLED_AFTER_MS, () => void connect(() => fail(TOO_SLOW)))
  let opening = new AbortController()
  let mayReload = createReloadBudget()
  let path = entry.path
  let lastUrl: string | null = null
  let isInPlayer = false

  function unload(): void {
    opening.abort()
    stalled.clear()
    if (isInPlayer) audio.pause()
    isInPlayer = false
  }

  /**
   * Opening the stream renews the session, or fails with the true reason. `giveUp` is called if the
   * NAS serves the file and loading it again has not helped.
   */
  async function connect(giveUp?: () => void): Promise<void> {
    unload()
    opening = new AbortController()
    const { signal } = opening
    store.setState({ phase: 'loading', failure: null })
    try {
      const stream = await (preparedStream && !lastUrl
        ? preparedStream
        : source.openStream(path, signal))
      if (signal.aborted) return
      const { position } = store.getState()
      if (giveUp && !mayReload(position, stream.url !== lastUrl)) return giveUp()

      lastUrl = stream.url
      isInPlayer = true
      stalled.set()
      audio.load(stream, position)
    } catch (error) {
      if (signal.aborted) return
      if (hasKind(error, 'notFound', 'noPermission')) skip(describeError(error))
      else fail(describeError(error))
    }
  }

  function fail(failure: string): void {
    unload()
    store.setState({ phase: 'paused', failure })
  }

  function skip(failure: string): void {
    fail(failure)
    onUnplayable()
  }

  function followStatus(status: AudioStatus): void {
    const { phase } = store.getState()
    if (status.phase !== 'loading') {
      stalled.clear()
      store.setState(status)
    } else if (phase === 'playing') {
      stalled.set()
      store.setState({ phase: 'loading' })
    }
  }

  const stopListening = audio.onEvent((event: AudioEvent) => {
    if (!isInPlayer) return
    if (event === 'ended') onEnded()
    else if (event === 'failed') void connect(() => skip(CANNOT_DECODE))
    else followStatus(event)
  })
  store.setState(store.getInitialState())

  return {
    play() {
      if (entry.size === 0) return skip('The file is empty.')
      mayReload = createReloadBudget()
      if (!isInPlayer) return void connect()
      store.setState({ phase: 'playing' })
      stalled.set()
      audio.play()
    },

    pause() {
      store.setState({ phase: 'paused' })
      opening.abort()
      stalled.clear()
      if (isInPlayer) audio.pause()
    },

    seek(position) {
      store.setState({ position })
      if (isInPlayer) audio.seek(position)
    },

    followTo(newPath) {
      path = newPath
    },

    close() {
      stopListening()
      unload()
    },
  }
}
