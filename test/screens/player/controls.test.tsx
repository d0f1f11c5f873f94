import { act, fireEvent, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { tap } from '../../support/gestures'
import { startNasWithFilm } from '../../support/player'
import { findPlayingVideo, tapVideo } from '../../support/playerScreen'

async function watchOneMinute() {
  await tapVideo(await startNasWithFilm())
  const player = await findPlayingVideo()
  act(() => player.watchUntil(60))
  return player
}

test.each([
  ['Pause', { playing: false }],
  ['Back 10 seconds', { currentTime: 50 }],
  ['Ahead 10 seconds', { currentTime: 70 }],
])('the player obeys "%s"', async (button, expected) => {
  const player = await watchOneMinute()

  await tap(button)

  expect(player).toMatchObject(expected)
})

test.each([
  ['left', 40, 50],
  ['right', 350, 70],
])('a double tap on the %s skips ten seconds', async (_side, x, position) => {
  const player = await watchOneMinute()

  act(() =>
    fireGestureHandler(getByGestureTestId('video-double-tap'), [{ state: State.ACTIVE, x }]),
  )

  expect(player.currentTime).toBe(position)
})

test('the slider seeks when it is let go', async () => {
  const player = await watchOneMinute()

  fireEvent(screen.getByLabelText('Position'), 'slidingComplete', 300)

  expect(player.currentTime).toBe(300)
})

test('the slider does not seek during a drag', async () => {
  const player = await watchOneMinute()

  fireEvent(screen.getByLabelText('Position'), 'slidingStart', 60)
  fireEvent(screen.getByLabelText('Position'), 'valueChange', 300)

  expect(player.currentTime).toBe(60)
})

test('the slider seeks when a screen reader moves it', async () => {
  const player = await watchOneMinute()

  fireEvent(screen.getByLabelText('Position'), 'valueChange', 300)

  expect(player.currentTime).toBe(300)
})

test('the speed can be changed', async () => {
  const player = await watchOneMinute()

  await tap('Speed, 1×')
  await tap('1.5×')

  expect(player.playbackRate).toBe(1.5)
})

test('the audio track is ticked before any has been chosen', async () => {
  const player = await watchOneMinute()
  player.audioTrack = null

  await tap('Audio and subtitles')

  expect(await screen.findByRole('button', { name: 'English audio' })).toBeSelected()
})

test('the folder shows how far a video was watched', async () => {
  await watchOneMinute()

  await tap('Close')

  expect(await screen.findByLabelText('10% watched')).toBeOnTheScreen()
})

test('the folder marks a video that was watched to its end', async () => {
  const player = await watchOneMinute()
  act(() => player.watchToEnd())

  await tap('Close')

  expect(await screen.findByText('Watched')).toBeOnTheScreen()
})
