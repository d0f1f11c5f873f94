import { act, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo, Platform } from 'react-native'

import { createPhoneWithLock, MINUTE_MS } from '../../support/appLock'
import { audioFile } from '../../support/doubles/audioPlayer'
import { tap, type } from '../../support/gestures'
import { startNasWithFilm } from '../../support/player'
import { findPlayingVideo } from '../../support/playerScreen'
import { openFolder, renderApp } from '../../support/renderApp'
import { DOWNLOAD } from '../../support/transferFaults'

async function openVideos() {
  const nas = await startNasWithFilm()
  nas.files.write('/video/Song.mp3', audioFile('song'))
  nas.files.write('/video/Notes.pdf', 'pages')
  const phone = createPhoneWithLock()
  await openFolder(nas, '/video', { phone })
  return { nas, phone }
}

async function lock(phone) {
  phone.lock.answer = 'cancelled'
  act(() => phone.leaveFor(MINUTE_MS))
  await screen.findByText('Farbay is locked')
}

async function unlock(phone) {
  phone.lock.answer = 'confirmed'
  await tap('Unlock')
}

test('the switch in Settings covers the app whenever it is left', async () => {
  const phone = renderApp()
  await tap('Open Settings')
  await tap('App lock', 'switch')
  await screen.findByRole('switch', { name: 'App lock', checked: true })

  act(() => phone.setActive(false))

  expect(screen.getByTestId('switcher-cover')).toBeOnTheScreen()
})

test('Unlock is the only control, even with a sheet open', async () => {
  const { phone } = await openVideos()
  await tap('Add')

  await lock(phone)

  expect(screen.getAllByRole('button')).toHaveLength(1)
})

test('typed text is still there after unlocking', async () => {
  const { phone } = await openVideos()
  await tap('Add')
  await tap(/^New folder/)
  await type('Name', 'Holiday')

  await lock(phone)
  await unlock(phone)

  expect(await screen.findByDisplayValue('Holiday')).toBeOnTheScreen()
})

test('a toast is neither drawn nor spoken until the app is unlocked', async () => {
  const phone = createPhoneWithLock()
  phone.lock.answer = 'cancelled'
  phone.services.lock.hideInSwitcher = () => Promise.reject(new Error('No window'))
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear()
  renderApp(phone)
  await screen.findByText('Farbay is locked')
  expect(screen.queryByRole('status', { includeHiddenElements: true })).not.toBeOnTheScreen()
  expect(announce).not.toHaveBeenCalled()

  await unlock(phone)

  expect(await screen.findByRole('status')).toBeOnTheScreen()
})

test('a video pauses', async () => {
  const { phone } = await openVideos()
  await tap('Film.mp4')
  const player = await findPlayingVideo()

  await lock(phone)

  await waitFor(() => expect(player.playing).toBe(false))
})

test('music goes on', async () => {
  const { phone } = await openVideos()
  await tap('Song.mp3')
  await waitFor(() => expect(phone.audio.heard()).toBe('song'))

  await lock(phone)

  expect(phone.audio.heard()).toBe('song')
})

test('a video that floats is brought back on iOS, which alone can do that', async () => {
  const { phone } = await openVideos()
  await tap('Film.mp4')
  await tap('Picture in picture')

  await lock(phone)

  const floating = screen.queryAllByText(/in picture in picture/, { includeHiddenElements: true })
  expect(floating).toHaveLength(Platform.OS === 'ios' ? 0 : 1)
})

test('a document that arrives behind the lock opens only after it', async () => {
  const { nas, phone } = await openVideos()
  const download = nas.inject(DOWNLOAD, { kind: 'holdReply' })
  await tap('Notes.pdf')
  await lock(phone)
  download.release()
  await screen.findByText('View', { includeHiddenElements: true })
  expect(phone.files.viewed).toEqual([])

  await unlock(phone)

  await waitFor(() => expect(phone.files.viewed).toHaveLength(1))
})
