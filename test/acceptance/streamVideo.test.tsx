import { screen } from '@testing-library/react-native'

import { startNasWithFilm } from '../support/player'
import { findPlayingVideo, tapVideo } from '../support/playerScreen'

test('check 8: a tapped mp4 plays full screen', async () => {
  await tapVideo(await startNasWithFilm())

  await findPlayingVideo()

  expect(screen.queryByRole('tab', { name: 'Files' })).not.toBeOnTheScreen()
})

test('check 8: playing makes no local file', async () => {
  const { localFiles } = (await tapVideo(await startNasWithFilm())).services

  const player = await findPlayingVideo()

  expect([...localFiles.namesIn('cache'), ...localFiles.namesIn('documents')]).toEqual([])
  expect(player.sources).toMatchObject([{ useCaching: false }])
})
