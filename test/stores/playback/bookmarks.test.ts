import { range } from 'es-toolkit'

import { createBase } from '@/stores/createBase'
import { createBookmarks } from '@/stores/playback/bookmarks'

import { afterTest } from '../../support/cleanup'
import { VIDEO_SECONDS } from '../../support/doubles/videoPlayer'
import { eventually } from '../../support/eventually'
import { startNas } from '../../support/nas'
import { saveServer } from '../../support/saveServer'
import { startCore } from '../../support/startCore'
import { createTestPhone } from '../../support/testPhone'
import { filmEntry, openFilm, playFilm, startCoreWithFilm } from '../../support/videos'

const storedPositions = (phone) => phone.storage.items.get('videoPositions')

async function leaveFilmAt(position: number) {
  const app = await startCoreWithFilm()
  const film = await playFilm(app)
  film.player.watchUntil(VIDEO_SECONDS / 2)
  film.player.watchUntil(position)
  film.close()
  return app
}

describe('a video that was left', () => {
  it.each([
    [4, null],
    [5, 5],
    [VIDEO_SECONDS * 0.95 - 1, VIDEO_SECONDS * 0.95 - 1],
    [VIDEO_SECONDS * 0.95, null],
  ])('at second %d offers to go on from %s', async (position, offeredPosition) => {
    await openFilm(await leaveFilmAt(position)).reaches({ offeredPosition })
  })

  it('waits at that place for an answer', async () => {
    const film = openFilm(await leaveFilmAt(90))

    await film.reaches({ phase: 'ready' })

    expect(film.player).toMatchObject({ playing: false, currentTime: 90 })
  })

  it('takes an answer that comes before it has loaded', async () => {
    const film = openFilm(await leaveFilmAt(90))

    film.playFrom(0)

    await film.playsAt(0)
  })

  it('keeps its place when it is closed without an answer', async () => {
    const app = await leaveFilmAt(90)

    openFilm(app).close()

    await openFilm(app).reaches({ offeredPosition: 90 })
  })

  it('passes no place on to another file of the same name', async () => {
    const film = openFilm(await leaveFilmAt(90), filmEntry({ size: 2 }))

    await film.reaches({ offeredPosition: null })
  })

  it('is forgotten with its server', async () => {
    const { phone, core, serverId } = await leaveFilmAt(90)
    await eventually(() => expect(storedPositions(phone)).toContain(serverId))

    await core.servers.remove(serverId)

    await eventually(() => expect(storedPositions(phone)).not.toContain(serverId))
  })
})

test('the place in a video survives the app being killed', async () => {
  const app = await startCoreWithFilm()
  const film = await playFilm(app)
  film.player.watchUntil(90)
  await eventually(() => expect(storedPositions(app.phone)).toContain(app.serverId))
  app.core.launch.stop()

  const core = await startCore(app.phone)

  await openFilm({ ...app, core }).reaches({ offeredPosition: 90 })
})

test.each([
  [200, 90],
  [201, null],
])('after %d videos on a server, the place in the first is %s', async (count, expected) => {
  const phone = createTestPhone()
  const serverId = await saveServer(phone, await startNas())
  const base = createBase(phone.services)
  const bookmarkOf = createBookmarks(base)
  afterTest(base.launch.stop)
  await base.launch.start()
  const bookmarks = range(count).map((size) => bookmarkOf(serverId, filmEntry({ size })))

  bookmarks.forEach((bookmark) => bookmark.write(90, VIDEO_SECONDS))

  expect(bookmarks[0].read()).toBe(expected)
})
