import { noop, shuffle, uniqBy } from 'es-toolkit'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { describeError } from '@/lib/errors'
import { followEntry, type PathChange } from '@/lib/files/pathChanges'
import { parentOf } from '@/lib/files/paths'
import { coverIn, describeTrack, trackBeside, tracksIn } from '@/lib/music/album'
import { SCRATCH_FOLDER } from '@/lib/transfers/localPaths'
import type { CoreDeps } from '@/stores/coreDeps'
import type { FileEntry } from '@/types/files'
import type { FileSource } from '@/types/fileSource'
import type { HttpTarget } from '@/types/http'
import type { MusicQueue, TrackState } from '@/types/music'

import { createTrackPlayback, type TrackPlayback } from './trackPlayback'

const COVER_FOLDER = `${SCRATCH_FOLDER}/cover`
const RESTART_AFTER_SECONDS = 3
const PREPARE_WITHIN_SECONDS = 15

// Any later, and music would start in the pocket of someone who has long stopped listening.
const RESUME_WITHIN_MS = 2 * 60_000

export interface Music {
  /** Null while nothing is queued. */
  queue: StoreApi<MusicQueue | null>
  track: StoreApi<TrackState>
  /** Plays the file at once, and queues the rest of its folder. */
  playFolder: (source: FileSource, entry: FileEntry) => void
  playTrack: (entry: FileEntry) => void
  play: () => void
  pause: () => void
  seek: (position: number) => void
  next: () => void
  /** Goes to the start of the track, or from there to the track before. */
  previous: () => void
  toggleShuffle: () => void
  stop: () => void
}

export function createMusic(deps: CoreDeps): Music {
  const { services, toasts } = deps
  const { audio, clock, createId, localFiles, playerSupport } = services
  const queue = createStore<MusicQueue | null>()(() => null)
  const track = createStore<TrackState>()(() => ({
    phase: 'paused',
    position: 0,
    duration: 0,
    failure: null,
  }))
  let playback: TrackPlayback | null = null
  let folderRead = new AbortController()
  let folderQueued = Promise.resolve()
  let upcoming: { entry: FileEntry; stream?: HttpTarget } | null = null
  let failedAt = 0

  function change(changes: Partial<MusicQueue>): void {
    queue.setState((state) => state && { ...state, ...changes })
    showOnLockScreen()
  }

  function showOnLockScreen(): void {
    const state = queue.getState()
    if (state) audio.showOnLockScreen({ ...describeTrack(state.current), coverUri: state.coverUri })
  }

  function beside(step: 1 | -1): FileEntry | undefined {
    const state = queue.getState()
    return state ? trackBeside(state, step) : undefined
  }

  function select(entry: FileEntry): void {
    const source = queue.getState()?.source
    if (!source) return
    playback?.close()
    change({ current: entry })
    playback = createTrackPlayback(services, {
      source,
      entry,
      store: track,
      preparedStream: upcoming?.entry === entry ? upcoming.stream : undefined,
      onEnded: () => (beside(1) ? next() : rewind()),
      onUnplayable: () => void skip(entry),
    })
    upcoming = null
  }

  function playTrack(entry: FileEntry): void {
    select(entry)
    playback?.play()
  }

  function next(): void {
    const entry = beside(1)
    if (entry) playTrack(entry)
  }

  async function skip(entry: FileEntry): Promise<void> {
    await folderQueued
    // The last track stays in the player, which shows why it cannot play.
    if (queue.getState()?.current !== entry || !beside(1)) return
    toasts.showFailure(`Skipped “${entry.name}”, which cannot be played`)
    next()
  }

  function rewind(): void {
    const first = queue.getState()?.tracks[0]
    if (first) select(first)
    audio.stop()
  }

  function arrange(entries: FileEntry[], isShuffled: boolean): void {
    const current = queue.getState()?.current
    if (!current) return
    const tracks = uniqBy([current, ...shuffle(entries)], ({ path }) => path)
    change({ tracks: isShuffled ? tracks : tracksIn(tracks), isShuffled })
  }

  /** iOS may suspend a locked app during a silence, so the next track must start without one. */
  function prepareNext({ phase, position, duration }: TrackState): void {
    const isEnding =
      phase === 'playing' && duration > 0 && duration - position < PREPARE_WITHIN_SECONDS
    const entry = isEnding && beside(1)
    if (!entry || upcoming?.entry === entry) return
    const prepared: typeof upcoming = { entry }
    upcoming = prepared
    // If this fails, the track opens its own stream when its turn comes, and reports the reason.
    queue
      .getState()
      ?.source.openStream(entry.path)
      .then((stream) => (prepared.stream = stream), noop)
  }

  function stop(): void {
    if (!queue.getState()) return
    folderRead.abort()
    playback?.close()
    playback = null
    audio.stop()
    queue.setState(null)
    localFiles.remove(COVER_FOLDER)
  }

  async function queueFolder(
    source: FileSource,
    folder: string,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      const entries = await source.list(folder, signal)
      if (signal.aborted) return
      arrange(tracksIn(entries), !!queue.getState()?.isShuffled)
      const cover = coverIn(entries)
      // The players show an icon where there is no cover.
      if (cover) showCover(source, cover, signal).catch(noop)
    } catch (error) {
      if (signal.aborted) return
      toasts.showFailure(`Could not queue the rest of the folder. ${describeError(error)}`)
    }
  }

  async function showCover(
    source: FileSource,
    cover: FileEntry,
    signal: AbortSignal,
  ): Promise<void> {
    const { path } = await source.fetch(cover, signal)
    if (signal.aborted) return
    // The viewers' cache may drop the file while the album is still playing.
    const copy = `${COVER_FOLDER}/${createId()}/${cover.name}`
    localFiles.remove(COVER_FOLDER)
    await localFiles.copy(path, copy)
    if (!signal.aborted) change({ coverUri: playerSupport.localUri(copy) })
  }

  /** A deleted track leaves the queue, unless it is the one that plays. */
  function followPaths(pathChange: PathChange): void {
    const state = queue.getState()
    if (state?.source.id !== pathChange.serverId) return
    const current = followEntry(pathChange, state.current) ?? state.current
    const tracks = state.tracks.flatMap((entry) =>
      entry === state.current ? current : (followEntry(pathChange, entry) ?? []),
    )
    playback?.followTo(current.path)
    queue.setState({ ...state, current, tracks })
  }

  const isFrom = (serverId: string) => queue.getState()?.source.id === serverId

  function stopIfFrom(serverId: string): void {
    if (isFrom(serverId)) stop()
  }

  track.subscribe(prepareNext)
  track.subscribe(({ failure }) => {
    if (failure) failedAt = clock.now()
  })
  deps.connections.onRetry((serverId) => {
    const hasJustFailed = track.getState().failure && clock.now() - failedAt < RESUME_WITHIN_MS
    if (hasJustFailed && isFrom(serverId)) playback?.play()
  })
  deps.pathChanges.subscribe(followPaths)
  deps.servers.onDiscardWork(stopIfFrom)
  deps.identities.onChanged(stopIfFrom)
  deps.lifecycle.whenStopped(stop)

  return {
    queue,
    track,
    playTrack,
    next,
    stop,
    pause: () => playback?.pause(),
    seek: (position) => playback?.seek(position),

    playFolder(source, entry) {
      folderRead.abort()
      folderRead = new AbortController()
      queue.setState({ source, tracks: [entry], current: entry, isShuffled: false, coverUri: null })
      folderQueued = queueFolder(source, parentOf(entry.path), folderRead.signal)
      playTrack(entry)
    },

    play() {
      showOnLockScreen()
      playback?.play()
    },

    previous() {
      const entry = beside(-1)
      if (entry && track.getState().position < RESTART_AFTER_SECONDS) playTrack(entry)
      else playback?.seek(0)
    },

    toggleShuffle() {
      const state = queue.getState()
      if (state) arrange(state.tracks, !state.isShuffled)
    },
  }
}
