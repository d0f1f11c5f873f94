import { videoFile } from '../../support/doubles/videoPlayer'
import { eventually } from '../../support/eventually'
import { FILM, openFilm, playFilm, startCoreWithFilm } from '../../support/player'
import { createTestPhone } from '../../support/testPhone'

const FROM_THE_PLAYER = { when: (request) => request.headers.range === 'bytes=0-' }

describe('a video whose session expires', () => {
  async function expireWhilePlaying(content?: string) {
    const app = await startCoreWithFilm(content)
    const film = await playFilm(app)
    film.player.watchUntil(30)
    app.nas.expireSessions()
    return { ...app, film }
  }

  test('goes on from where the user was seeking to', async () => {
    const { film } = await expireWhilePlaying()

    await film.player.seekTo(240)

    await film.playsAt(240)
  })

  test('is renewed while the player still waits without an error', async () => {
    const { nas, film } = await expireWhilePlaying()
    nas.inject(FROM_THE_PLAYER, { kind: 'holdRequest' })

    void film.player.seekTo(240)

    await film.playsAt(240)
  })

  test('costs one more login', async () => {
    const { nas, film } = await expireWhilePlaying()

    await film.player.seekTo(240)
    await film.playsAt(240)

    expect(nas.callsTo('API.Auth', 'login')).toHaveLength(2)
  })

  test('survives that again and again', async () => {
    const { nas, film } = await expireWhilePlaying()

    for (const position of [100, 200, 300, 400]) {
      await film.player.seekTo(position)
      await film.playsAt(position)
      nas.expireSessions()
    }

    expect(film.player.sources).toHaveLength(5)
  })

  test('stays paused if the user had paused it', async () => {
    const { film } = await expireWhilePlaying()
    film.player.pause()

    await film.player.seekTo(240)

    await film.reaches({ phase: 'ready', isPlaying: false })
  })

  test('keeps the chosen audio and subtitles', async () => {
    const content = videoFile({ audio: ['English', 'French'], subtitles: ['German'] })
    const { player, playsAt } = (await expireWhilePlaying(content)).film
    player.audioTrack = player.availableAudioTracks[1]
    player.subtitleTrack = player.availableSubtitleTracks[0]

    await player.seekTo(240)
    await playsAt(240)

    expect([player.audioTrack.label, player.subtitleTrack.label]).toEqual(['French', 'German'])
  })

  test.each([
    ['puts the new session id in the keychain', 'keychain', true],
    ['keeps the new session id out of plain storage', 'storage', false],
  ])('%s', async (_title, store, isStored) => {
    const { nas, phone, film } = await expireWhilePlaying()
    await film.player.seekTo(240)
    await film.playsAt(240)

    film.close()
    const textOf = ({ items }) => [...items.values()].join()
    await eventually(() => expect(textOf(phone.storage)).toContain('"position":240'))

    const [sessionId] = nas.sessions.keys()
    expect(textOf(phone[store]).includes(sessionId)).toBe(isStored)
  })

  test('tries a password that has been changed only once', async () => {
    const { nas, core, serverId, film } = await expireWhilePlaying()
    nas.setPassword('owner', 'another password')
    await film.player.seekTo(240)
    await film.reaches({ failure: { cause: 'other' } })

    core.connections.retry(serverId)
    await film.reaches({ failure: { cause: 'other' } })

    expect(nas.logins.failedAt).toHaveLength(1)
  })
})

describe('a video that loses the network', () => {
  async function goOfflineWhilePlaying() {
    const app = await startCoreWithFilm()
    const film = await playFilm(app)
    app.phone.setOnline(false)
    await film.player.seekTo(240)
    await film.reaches({ failure: expect.anything() })
    return { ...app, film }
  }

  test('blames the network', async () => {
    const { film } = await goOfflineWhilePlaying()

    await film.reaches({ failure: { title: 'The server cannot be reached' } })
  })

  test('goes on by itself when the network returns', async () => {
    const { phone, film } = await goOfflineWhilePlaying()

    phone.setOnline(true)

    await film.playsAt(240)
  })

  test('stays silent when the network returns with the app in the background', async () => {
    const { phone, film } = await goOfflineWhilePlaying()
    phone.setActive(false)

    phone.setOnline(true)

    await film.reaches({ phase: 'ready', failure: null, isPlaying: false })
  })
})

describe('a video', () => {
  test('is loaded again after one dropped connection', async () => {
    const app = await startCoreWithFilm()
    const film = await playFilm(app)
    app.nas.inject(FROM_THE_PLAYER, { kind: 'dropBefore' })

    await film.player.seekTo(240)

    await film.playsAt(240)
  })

  test('is blamed itself when the NAS serves it and a reload does not help', async () => {
    const film = openFilm(await startCoreWithFilm('not a video'))

    await film.reaches({ failure: { cause: 'format' } })

    expect(film.player.sources).toHaveLength(2)
  })

  test('does not play as sound alone when its picture cannot be decoded', async () => {
    const film = openFilm(await startCoreWithFilm(videoFile({ isSupported: false })))

    await film.reaches({ failure: { cause: 'format' }, isPlaying: false })
  })

  test('is not blamed when it has been deleted', async () => {
    const app = await startCoreWithFilm()
    const film = await playFilm(app)
    app.nas.files.remove(FILM)

    await film.player.seekTo(240)

    await film.reaches({ failure: { cause: 'missing' } })
  })

  test('blames the connection when it never loads', async () => {
    const app = await startCoreWithFilm(videoFile(), createTestPhone())
    app.nas.inject(FROM_THE_PLAYER, { kind: 'holdReply' }, Infinity)

    await openFilm(app).reaches({ failure: { title: 'The connection is too slow for this video' } })
  })

  test('stops signing in when each new session ends before the player has used it', async () => {
    const app = await startCoreWithFilm()
    app.nas.decideFaultsWith((request) => {
      if (FROM_THE_PLAYER.when(request)) app.nas.expireSessions()
      return undefined
    })

    await openFilm(app).reaches({ failure: { title: 'The connection keeps breaking' } })

    expect(app.nas.callsTo('API.Auth', 'login')).toHaveLength(4)
  })

  test('is not left loading after a seek to its very end', async () => {
    const film = await playFilm(await startCoreWithFilm())

    film.player.seekToEnd()

    await film.reaches({ phase: 'ready' })
  })

  test('may go to a television on a direct route', async () => {
    const film = await playFilm(await startCoreWithFilm())

    expect(film.player.allowsExternalPlayback).toBe(true)
  })
})
