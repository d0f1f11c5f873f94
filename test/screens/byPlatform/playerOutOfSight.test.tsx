import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { startNasWithFilm } from '../../support/player'
import { findPlayingVideo, tapVideo } from '../../support/playerScreen'

// The iOS player pauses by itself, so the app leaves it alone there.
const IS_LEFT_PLAYING = Platform.OS === 'ios'

async function leaveAppWhilePlaying() {
  const phone = await tapVideo(await startNasWithFilm())
  const player = await findPlayingVideo()
  jest.spyOn(phone.services.clock, 'now').mockReturnValue(Date.now())
  act(() => phone.setActive(false))
  return player
}

test('a video is paused on Android when the phone is locked', async () => {
  const player = await leaveAppWhilePlaying()

  expect(player.playing).toBe(IS_LEFT_PLAYING)
})

test('a video plays on in the floating window', async () => {
  const player = await leaveAppWhilePlaying()

  fireEvent(screen.getByTestId('video'), 'pictureInPictureStart')

  expect(player.playing).toBe(true)
})

test('a video is paused on Android when its floating window is closed', async () => {
  const player = await leaveAppWhilePlaying()
  fireEvent(screen.getByTestId('video'), 'pictureInPictureStart')

  fireEvent(screen.getByTestId('video'), 'pictureInPictureStop')

  expect(player.playing).toBe(IS_LEFT_PLAYING)
})
