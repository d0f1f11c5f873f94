import { VIDEO_SECONDS } from '../../support/doubles/videoPlayer'
import { playFilm, startCoreWithFilm } from '../../support/player'

const play = async () => playFilm(await startCoreWithFilm())

test.each([
  [4, -10, 0],
  [VIDEO_SECONDS - 4, 10, VIDEO_SECONDS],
])('from second %d, a skip of %d stops at %d', async (from, seconds, expected) => {
  const film = await play()
  film.player.watchUntil(from)

  film.skip(seconds)

  expect(film.player.currentTime).toBe(expected)
})

test('quick skips add up before the player has reported its time', async () => {
  const film = await play()

  film.skip(10)
  film.skip(10)

  expect(film.player.currentTime).toBe(20)
})

test('a new speed leaves a paused video paused', async () => {
  const film = await play()
  film.pause()

  film.choose({ speed: 1.5 })

  expect(film.player.playing).toBe(false)
})

test('a speed that was chosen in a pause holds when the video goes on', async () => {
  const film = await play()
  film.pause()
  film.choose({ speed: 1.5 })

  film.play()

  expect(film.player.playbackRate).toBe(1.5)
})

test('Play starts a video that has ended over again', async () => {
  const film = await play()
  film.player.watchToEnd()

  film.play()

  await film.playsAt(0)
})

test('a choice from a menu that has outlived its video is ignored', async () => {
  const film = await play()
  film.close()

  film.choose({ speed: 2 })

  expect(film.player.playbackRate).toBe(1)
})
