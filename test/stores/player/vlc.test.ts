import { videoFile } from '../../support/doubles/videoPlayer'
import { startCoreWithFilm } from '../../support/player'
import { openFilmInVlc } from '../../support/vlcPlayer'

async function playInVlc() {
  const content = videoFile({ audio: ['English', 'French'], subtitles: ['German'] })
  const app = await startCoreWithFilm(content)
  const film = openFilmInVlc(app)
  await film.playsAt(0)
  return { ...app, film }
}

describe('a video in VLC', () => {
  test('seeks by time', async () => {
    const { film } = await playInVlc()

    film.seekTo(240)

    await film.playsAt(240)
  })

  test('does not jump back when VLC still reports the time before a seek', async () => {
    const { film } = await playInVlc()
    film.view.watchUntil(30)

    film.seekTo(240)
    film.view.watchUntil(30.2)

    expect(film.player.currentTime).toBe(240)
  })

  test('goes on from its place when an expired session ends it early', async () => {
    const { nas, film } = await playInVlc()
    nas.expireSessions()

    film.seekTo(240)

    await film.playsAt(240)
  })

  test('waits where it was left for an answer', async () => {
    const app = await playInVlc()
    app.film.view.watchUntil(90)
    app.film.close()

    const film = openFilmInVlc(app)
    await film.reaches({ phase: 'ready' })

    expect(film.view).toMatchObject({ playing: false, second: 90 })
  })

  test('shows as loading when its time stands still', async () => {
    const { film } = await playInVlc()

    film.view.watchUntil(30)

    await film.reaches({ phase: expect.stringMatching(/loading|slow/) })
  })

  test('counts as paused when the view pauses by itself while it waits', async () => {
    const { film } = await playInVlc()
    film.view.watchUntil(30)
    await film.reaches({ phase: expect.stringMatching(/loading|slow/) })

    await film.view.pause()

    await film.reaches({ phase: 'ready', isPaused: true })
  })

  test('ends at its true end', async () => {
    const { film } = await playInVlc()

    film.view.watchToEnd()

    await film.reaches({ hasEnded: true, failure: null })
  })

  test('starts over when it is played after its end', async () => {
    const { film } = await playInVlc()
    film.view.watchToEnd()

    film.play()

    await film.playsAt(0)
  })

  test('is blamed itself when it ends before it has begun', async () => {
    const film = openFilmInVlc(await startCoreWithFilm('not a video'))

    await film.reaches({ failure: { title: 'This device cannot play this video' } })
  })

  test('lists its tracks by language', async () => {
    const { film } = await playInVlc()

    expect(film.player.availableAudioTracks).toMatchObject([
      { label: 'English' },
      { label: 'French' },
    ])
  })

  test('keeps its picture and sound when subtitles are chosen', async () => {
    const { film } = await playInVlc()

    film.choose({ subtitleTrack: film.player.availableSubtitleTracks[0] })

    expect(film.props().tracks).toEqual({ video: 0, audio: 1, subtitle: 10 })
  })

  test('has any question about a certificate dismissed', async () => {
    const { film } = await playInVlc()

    film.view.fire('onDialogDisplay', { title: 'Insecure site' })

    expect(film.view.dismiss).toHaveBeenCalled()
  })

  test.each([
    ['play', true],
    ['pause', false],
  ])('after %s keeps the screen awake: %s', async (command, isAwake) => {
    const { film } = await playInVlc()

    film[command]()

    expect(film.props().keepsScreenAwake).toBe(isAwake)
  })
})
