import { ALBUM, startMusic } from './startMusic'
import { TRACK_SECONDS } from '../../support/doubles/audioPlayer'
import { eventually } from '../../support/eventually'

test('a track goes on from its place after the session has expired', async () => {
  const { nas, music, play, audio, hears } = await startMusic()
  await play('1.mp3')
  nas.expireSessions()
  music.seek(90)
  await hears('one')
  expect(audio.position()).toBe(90)
})

test('a track that stalls without an error is loaded again', async () => {
  const { play, audio, hears } = await startMusic()
  await play('1.mp3')
  audio.listenUntil(40)
  audio.stall()
  await hears('one')
  expect(audio.position()).toBe(40)
})

test('the next stream is opened before the track ends, so that there is no silence', async () => {
  const { core, serverId, play, audio } = await startMusic()
  await play('1.mp3')
  const openStream = jest.spyOn(core.previews.sourceFor(serverId), 'openStream')
  const load = jest.spyOn(audio.service, 'load')
  audio.listenUntil(TRACK_SECONDS - 5)
  await openStream.mock.results[0].value

  audio.finishTrack()

  await eventually(() => expect(load).toHaveBeenCalled())
  expect(openStream).toHaveBeenCalledTimes(1)
})

test.each([
  ['is damaged', (files) => files.write(`${ALBUM}/2.mp3`, 'noise')],
  ['has gone', (files) => files.remove(`${ALBUM}/2.mp3`)],
])('a track that %s is named and skipped', async (_case, spoil) => {
  const { nas, core, play, audio, hears } = await startMusic()
  await play('1.mp3')
  spoil(nas.files)
  audio.finishTrack()
  await hears('ten')
  expect(core.toasts.store.getState().current.message).toBe(
    'Skipped “2.mp3”, which cannot be played',
  )
})

test('a last track that cannot play stays in the player, with the reason', async () => {
  const { nas, music, play, audio } = await startMusic()
  nas.files.write(`${ALBUM}/10.mp3`, 'noise')
  await play('2.mp3')
  audio.finishTrack()
  await eventually(() => expect(music.track.getState().failure).toMatch('file is damaged'))
})

test('an empty track is skipped even if the folder has not been listed yet', async () => {
  const { nas, play, audio } = await startMusic()
  nas.files.write(`${ALBUM}/1.mp3`, '')
  await play('1.mp3')
  expect(audio.heard()).toBe('two')
})

describe('without a network', () => {
  async function loseNetwork() {
    const app = await startMusic()
    await app.play('1.mp3')
    app.phone.setOnline(false)
    app.audio.finishTrack()
    await eventually(() => expect(app.music.track.getState().failure).not.toBeNull())
    return app
  }

  test('no track is skipped', async () => {
    const { music } = await loseNetwork()
    expect(music.queue.getState().current.name).toBe('2.mp3')
  })

  test('the music goes on when the network returns', async () => {
    const { phone, hears } = await loseNetwork()
    phone.setOnline(true)
    await hears('two')
  })

  test('the music stays off if that takes minutes', async () => {
    const { core, phone, serverId, music } = await loseNetwork()
    const now = jest.spyOn(phone.services.clock, 'now').mockReturnValue(Date.now() + 10 * 60_000)
    core.connections.retry(serverId)
    now.mockRestore()
    expect(music.track.getState().phase).toBe('paused')
  })
})
