import { range } from 'es-toolkit'

import { createCoreDeps } from '@/stores/coreDeps'
import { createSavedPositions } from '@/stores/player/savedPositions'

import { afterTest } from '../../support/cleanup'
import { VIDEO_SECONDS } from '../../support/doubles/videoPlayer'
import { eventually } from '../../support/eventually'
import { startNas } from '../../support/nas'
import { filmEntry, openFilm, playFilm, startCoreWithFilm } from '../../support/player'
import { saveServer } from '../../support/saveServer'
import { startCore } from '../../support/startCore'
import { createTestPhone } from '../../support/testPhone'

const storedPositions = (phone) => phone.storage.items.get('videoPositions')
const watchedFraction = ({ core, serverId }) =>
  core.player.savedPositionOf(serverId, filmEntry()).readFraction()

async function leaveFilmAt(position: number) {
  const app = await startCoreWithFilm()
  const film = await playFilm(app)
  film.player.watchUntil(VIDEO_SECONDS / 2)
  film.player.watchUntil(position)
  film.close()
  return app
}

describe('a video that was left', () => {
  test.each([
    [4, null],
    [5, 5],
    [VIDEO_SECONDS * 0.95 - 1, VIDEO_SECONDS * 0.95 - 1],
    [VIDEO_SECONDS * 0.95, null],
  ])('at second %d offers to go on from %s', async (position, offeredPosition) => {
    await openFilm(await leaveFilmAt(position)).reaches({ offeredPosition })
  })

  test.each([
    [4, null],
    [VIDEO_SECONDS / 4, 0.25],
    [VIDEO_SECONDS * 0.95, 1],
  ])('at second %d counts as watched by %s', async (position, fraction) => {
    expect(watchedFraction(await leaveFilmAt(position))).toBe(fraction)
  })

  test('at its end stays watched when it is opened for a moment', async () => {
    const app = await leaveFilmAt(VIDEO_SECONDS)
    const film = await playFilm(app)

    film.player.watchUntil(2)
    film.close()

    expect(watchedFraction(app)).toBe(1)
  })

  test('waits at that place for an answer', async () => {
    const film = openFilm(await leaveFilmAt(90))

    await film.reaches({ phase: 'ready' })

    expect(film.player).toMatchObject({ playing: false, currentTime: 90 })
  })

  test('takes an answer that comes before it has loaded', async () => {
    const film = openFilm(await leaveFilmAt(90))

    film.playFrom(0)

    await film.playsAt(0)
  })

  test('keeps its place when it is closed without an answer', async () => {
    const app = await leaveFilmAt(90)

    openFilm(app).close()

    await openFilm(app).reaches({ offeredPosition: 90 })
  })

  test('passes no place on to another file of the same name', async () => {
    const film = openFilm(await leaveFilmAt(90), filmEntry({ size: 2 }))

    await film.reaches({ offeredPosition: null })
  })

  test.each([
    ['it is renamed', '/video/Film.mp4', '/video/Lake.mp4', '/video/Lake.mp4'],
    ['its folder moves', '/video', '/archive/video', '/archive/video/Film.mp4'],
  ])('keeps its place when %s', async (_case, from, to, path) => {
    const { core, serverId } = await leaveFilmAt(90)

    core.pathChanges.emit({ serverId, newPaths: new Map([[from, to]]) })

    expect(core.player.savedPositionOf(serverId, filmEntry({ path })).read()).toBe(90)
  })

  test('is forgotten with its server', async () => {
    const { phone, core, serverId } = await leaveFilmAt(90)
    await eventually(() => expect(storedPositions(phone)).toContain(serverId))

    await core.servers.remove(serverId)

    await eventually(() => expect(storedPositions(phone)).not.toContain(serverId))
  })
})

test('a place that was stored without a fraction, as by version 1, is offered', async () => {
  const { phone, core, serverId } = await startCoreWithFilm()
  core.lifecycle.stop()
  const data = { [serverId]: [{ video: 'f5691f6af6773b11393119d6ac455bae', position: 90 }] }
  phone.storage.items.set('videoPositions', JSON.stringify({ version: 1, data }))

  const film = openFilm({ core: await startCore(phone), serverId })

  await film.reaches({ offeredPosition: 90 })
})

test('the place in a video survives the app being killed', async () => {
  const app = await startCoreWithFilm()
  const film = await playFilm(app)
  film.player.watchUntil(90)
  await eventually(() => expect(storedPositions(app.phone)).toContain(app.serverId))
  app.core.lifecycle.stop()

  const core = await startCore(app.phone)

  await openFilm({ ...app, core }).reaches({ offeredPosition: 90 })
})

test.each([
  [1000, 90],
  [1001, null],
])('after %d videos on a server, the place in the first is %s', async (count, expected) => {
  const phone = createTestPhone()
  const serverId = await saveServer(phone, await startNas())
  const deps = createCoreDeps(phone.services)
  const savedPositionOf = createSavedPositions(deps)
  afterTest(deps.lifecycle.stop)
  await deps.lifecycle.start()
  const bookmarks = range(count).map((size) => savedPositionOf(serverId, filmEntry({ size })))

  bookmarks.forEach((bookmark) => bookmark.write(90, VIDEO_SECONDS))

  expect(bookmarks[0].read()).toBe(expected)
})
