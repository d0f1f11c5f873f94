import { Platform } from 'react-native'

import { createPhoneAudio } from '@/platform/phoneAudio'

const STREAM = { url: 'https://nas.example/1.mp3', headers: { Cookie: 'type=tunnel' } }
const TRACK = { title: 'One', album: 'Album', coverUri: null }
const LOADED = { isLoaded: true, isBuffering: false, playing: false, currentTime: 0, duration: 180 }

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: async () => {} }))

function start() {
  const player = {
    currentStatus: LOADED,
    addListener: jest.fn(),
    replace: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
  }
  jest.requireMock('expo-audio').createAudioPlayer.mockReturnValueOnce(player)
  const audio = createPhoneAudio()
  const events = []
  audio.onEvent((event) => events.push(event))
  const report = (status = {}) => player.addListener.mock.lastCall[1]({ ...LOADED, ...status })
  return { audio, player, events, report }
}

test("a track is requested with the route's headers", () => {
  const { audio, player } = start()
  audio.load(STREAM, 0)
  expect(player.replace).toHaveBeenCalledWith({ uri: STREAM.url, headers: STREAM.headers })
})

test('a reloaded track is sought once it has loaded, and never reports its start', () => {
  const { audio, player, events, report } = start()
  audio.load(STREAM, 90)
  report({ isLoaded: false })
  expect(player.seekTo).not.toHaveBeenCalled()
  report()
  expect([player.seekTo.mock.lastCall[0], events]).toEqual([90, []])
})

test('a track that is paused while it reloads stays paused', () => {
  const { audio, player, report } = start()
  audio.load(STREAM, 90)
  audio.pause()
  report()
  expect(player.play).not.toHaveBeenCalled()
})

test.each([
  [{ error: 'Source error' }, 'failed'],
  [{ didJustFinish: true }, 'ended'],
  [{ playing: true, isBuffering: true }, expect.objectContaining({ phase: 'loading' })],
  [
    { playing: true, currentTime: 7 },
    { phase: 'playing', position: 7, duration: 180 },
  ],
])('the status %j is passed on', (status, event) => {
  const { audio, events, report } = start()
  audio.load(STREAM, 0)
  report(status)
  expect(events).toEqual([event])
})

test('Play during a phone call leaves the track paused', () => {
  const { audio, player, events } = start()
  player.play.mockImplementation(() => {
    throw new Error('Session activation failed')
  })
  audio.load(STREAM, 0)
  expect(events).toMatchObject([{ phase: 'paused' }])
})

test('the lock screen is activated once on iOS, and for each queue on Android', () => {
  const { audio, player } = start()
  audio.showOnLockScreen(TRACK)
  audio.showOnLockScreen(TRACK)
  audio.stop()
  audio.showOnLockScreen(TRACK)
  expect(player.setActiveForLockScreen.mock.calls.map(([isActive]) => isActive)).toEqual(
    Platform.select({ ios: [true], android: [true, false, true] }),
  )
})
