import { systemClock } from '@/lib/clock'
import type { Core } from '@/stores/createCore'
import { createPlaybackStore } from '@/stores/player/playback'

import { afterTest } from './cleanup'
import { createVideoPlayer, videoFile } from './doubles/videoPlayer'
import { eventually } from './eventually'
import { startNas } from './nas'
import { saveServer } from './saveServer'
import { startCore } from './startCore'
import { createTestPhone } from './testPhone'

export const FILM = '/video/Film.mp4'

const LONG_WAIT_MS = 10_000
const HOUR_MS = 3_600_000

/** On its clock a long wait never ends, so that a busy computer cannot pass for a stalled stream. */
export const UNHURRIED = {
  clock: {
    now: systemClock.now,
    wait: (durationMs, signal) =>
      systemClock.wait(durationMs > LONG_WAIT_MS ? HOUR_MS : durationMs, signal),
  },
}

export async function startNasWithFilm(content = videoFile()) {
  const nas = await startNas()
  nas.files.write(FILM, content)
  return nas
}

export async function startCoreWithFilm(content?: string, phone = createTestPhone(UNHURRIED)) {
  const nas = await startNasWithFilm(content)
  const serverId = await saveServer(phone, nas)
  return { nas, phone, serverId, core: await startCore(phone) }
}

/** Does what opening the Player screen does. */
export function openFilm(
  { core, serverId }: { core: Core; serverId: string },
  entry = filmEntry(),
  player = createVideoPlayer(core.services.http),
) {
  const store = createPlaybackStore()
  const playback = core.player.play({
    source: core.previews.sourceFor(serverId),
    entry,
    player,
    store,
  })
  function close() {
    player.release?.()
    playback.close()
  }
  afterTest(close)

  return {
    ...playback,
    player,
    close,
    reaches: (state) => eventually(() => expect(store.getState()).toMatchObject(state)),
    playsAt: (currentTime: number) =>
      eventually(() => expect(player).toMatchObject({ playing: true, currentTime })),
  }
}

export async function playFilm(app: Parameters<typeof openFilm>[0]) {
  const film = openFilm(app)
  await film.playsAt(0)
  return film
}

export function filmEntry(change = {}) {
  return { path: FILM, name: 'Film.mp4', ext: 'mp4', isDir: false, size: 1, mtime: 0, ...change }
}
