import { range } from 'es-toolkit'

import { MAX_CACHED_FILES } from '@/stores/preview/fileCache'

import { ALBUM, startMusic } from './startMusic'
import { audioFile } from '../../support/doubles/audioPlayer'
import { eventually } from '../../support/eventually'

test("the queue is the folder's music, in natural order", async () => {
  const { nas, play, queued } = await startMusic()
  nas.files.write(`${ALBUM}/notes.txt`, 'text')
  await play('2.mp3')
  expect(queued()).toEqual(['1.mp3', '2.mp3', '10.mp3'])
})

test('the lock screen shows the track, the folder and its cover', async () => {
  const { nas, play, audio } = await startMusic()
  nas.files.write(`${ALBUM}/Cover.JPG`, 'picture')
  await play('2.mp3')
  const coverUri = expect.stringContaining('Cover.JPG')
  await eventually(() =>
    expect(audio.lockScreen()).toEqual({ title: '2', album: 'Album', coverUri }),
  )
})

test('the cover outlasts a cache that fills with other files', async () => {
  const { nas, phone, core, serverId, play, audio } = await startMusic()
  nas.files.write(`${ALBUM}/cover.jpg`, 'picture')
  range(MAX_CACHED_FILES).forEach((number) => nas.files.write(`/docs/Trip/${number}.jpg`, 'photo'))
  await play('2.mp3')
  await eventually(() => expect(audio.lockScreen().coverUri).not.toBeNull())

  const source = core.previews.sourceFor(serverId)
  for (const photo of await source.list('/docs/Trip')) await source.fetch(photo)

  expect(phone.services.localFiles.exists(audio.lockScreen().coverUri)).toBe(true)
})

test('the next track follows while the phone is locked', async () => {
  const { phone, play, audio, hears } = await startMusic()
  await play('2.mp3')
  phone.setActive(false)
  audio.finishTrack()
  await hears('ten')
})

test('after the last track, the queue waits at its first', async () => {
  const { music, play, audio } = await startMusic()
  await play('10.mp3')
  audio.finishTrack()
  expect([music.queue.getState().current.name, music.track.getState().phase]).toEqual([
    '1.mp3',
    'paused',
  ])
})

test.each([
  ['at the start of a track goes to the one before', 1, 'one'],
  ['later on starts the track again', 60, 'two'],
])('Previous %s', async (_case, second, sound) => {
  const { music, play, audio, hears } = await startMusic()
  await play('2.mp3')
  audio.listenUntil(second)
  music.previous()
  await hears(sound)
  expect(audio.position()).toBe(0)
})

describe('shuffle', () => {
  const IN_ORDER = range(1, 31).map((number) => `${number}.mp3`)

  async function startShuffled() {
    const app = await startMusic()
    IN_ORDER.forEach((name) => app.nas.files.write(`${ALBUM}/${name}`, audioFile(name)))
    await app.play('1.mp3')
    app.music.toggleShuffle()
    return app
  }

  test('plays every track once, in another order', async () => {
    const { queued } = await startShuffled()
    expect(queued()).not.toEqual(IN_ORDER)
    expect(queued().sort()).toEqual([...IN_ORDER].sort())
  })

  test('can be turned off again', async () => {
    const { music, queued } = await startShuffled()
    music.toggleShuffle()
    expect(queued()).toEqual(IN_ORDER)
  })
})

test('a pause from the lock screen shows in the app', async () => {
  const { music, play, audio } = await startMusic()
  await play('1.mp3')
  audio.service.pause()
  expect(music.track.getState().phase).toBe('paused')
})

test('deleting the server stops its music', async () => {
  const { core, serverId, play, hears } = await startMusic()
  await play('1.mp3')
  await core.servers.remove(serverId)
  await hears(null)
})
