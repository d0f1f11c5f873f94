import { screen, waitFor } from '@testing-library/react-native'

import { audioFile } from '../support/doubles/audioPlayer'
import { videoFile } from '../support/doubles/videoPlayer'
import { tap } from '../support/gestures'
import { startNas } from '../support/nas'
import { openFolder } from '../support/renderApp'

async function playFirstTrack() {
  const nas = await startNas()
  nas.files.write('/docs/Dawn.mp3', audioFile('dawn'))
  nas.files.write('/docs/Dusk.mp3', audioFile('dusk'))
  nas.files.write('/docs/Film.mp4', videoFile())
  const { phone } = await openFolder(nas, '/docs')
  const hears = (sound) => waitFor(() => expect(phone.audio.heard()).toBe(sound))
  await tap(/^Dawn\.mp3/)
  await hears('dawn')
  return { phone, hears }
}

test('the mini player is on every tab, and stops the music', async () => {
  const { hears } = await playFirstTrack()
  await tap('Settings', 'tab')
  await tap('Stop music')

  await hears(null)
  expect(screen.queryByRole('button', { name: /^Now playing/ })).not.toBeOnTheScreen()
})

test("the full player's queue plays the track that is tapped", async () => {
  const { hears } = await playFirstTrack()
  await tap('Now playing: Dawn')
  await tap('Queue', 'switch')
  await tap('Dusk')

  await hears('dusk')
})

test('the full player downloads its track', async () => {
  const { phone } = await playFirstTrack()
  await tap('Now playing: Dawn')
  await tap('Download')

  await waitFor(() => expect(phone.files.downloadedNames()).toEqual(['Dawn.mp3']))
})

test('music stops when a video opens', async () => {
  const { hears } = await playFirstTrack()
  await tap(/^Film\.mp4/)

  await hears(null)
})
