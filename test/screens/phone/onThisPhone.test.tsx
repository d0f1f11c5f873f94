import { act, screen, waitFor } from '@testing-library/react-native'

import { DOWNLOADS_FOLDER } from '@/lib/transfers/localPaths'

import { writeSubtitles } from '../../../dev/demo/writeSubtitles'
import { videoFile } from '../../support/doubles/videoPlayer'
import { tap } from '../../support/gestures'
import { startNas } from '../../support/nas'
import { UNHURRIED } from '../../support/player'
import { findPlayingVideo } from '../../support/playerScreen'
import { openFolder, renderApp } from '../../support/renderApp'
import { saveServer } from '../../support/saveServer'
import { createTestPhone } from '../../support/testPhone'

async function openFilesOffline(downloads: object) {
  const phone = createTestPhone(UNHURRIED)
  await saveServer(phone, await startNas())
  const { realPath } = phone.files.services.localFiles
  phone.services.playerSupport = { ...phone.services.playerSupport, localUri: realPath }
  for (const [name, content] of Object.entries(downloads)) {
    phone.files.write(`${DOWNLOADS_FOLDER}/${name}`, content)
  }
  phone.files.state.freeBytes = 1024 ** 3
  phone.setOnline(false)
  renderApp(phone)
  await tap(/^Home/)
  return phone
}

async function openDownloads(downloads: object) {
  const phone = await openFilesOffline(downloads)
  await tap('On this phone')
  return phone
}

test('a folder that cannot be opened offline leads to the downloads', async () => {
  const nas = await startNas()
  const { phone } = await openFolder(nas)
  await screen.findByText('docs')
  phone.setOnline(false)

  await tap('docs')
  await tap('See what is on this phone')

  expect(await screen.findByText('Nothing downloaded yet')).toBeOnTheScreen()
})

test('it shows the space that the downloads use', async () => {
  await openDownloads({ 'a.txt': '12', 'trip/b.txt': '345' })

  expect(await screen.findByText('2 files · 5 B used · 1 GiB free')).toBeOnTheScreen()
})

test('it opens while the server needs a password', async () => {
  const phone = createTestPhone()
  await saveServer(phone, await startNas(), { password: 'an old one' })
  renderApp(phone)
  await tap(/^Home/)
  await screen.findByText('Enter password')
  await tap('On this phone')

  expect(await screen.findByText('Nothing downloaded yet')).toBeOnTheScreen()
})

test('a text file in a downloaded folder opens in the viewer', async () => {
  await openDownloads({ 'trip/plan.txt': 'Take the early ferry' })
  await tap(/^trip/)
  await tap(/^plan.txt/)

  expect(await screen.findByText('Take the early ferry')).toBeOnTheScreen()
})

test('a video plays with the subtitles that lie beside it', async () => {
  await openDownloads({
    'Film.mp4': videoFile(),
    'Film.en.srt': writeSubtitles([{ start: 10, end: 12, text: 'Good day' }], 'srt'),
  })
  await tap(/^Film.mp4/)
  const player = await findPlayingVideo()
  act(() => player.watchUntil(10))

  expect(await screen.findByText('Good day')).toBeOnTheScreen()
})

test('a photo is shared from its viewer', async () => {
  const phone = await openDownloads({ 'lake.jpg': 'pixels' })
  await tap(/^lake.jpg/)
  await tap('Share')

  expect(phone.files.shared).toEqual([{ name: 'lake.jpg', content: 'pixels' }])
})

test.each([
  ['Cancel', ['a.txt']],
  ['Delete from phone', []],
])('Delete asks first, and "%s" leaves %j', async (answer, names) => {
  const phone = await openDownloads({ 'a.txt': 'text' })
  await tap('More for a.txt')
  await tap('Delete')
  await tap(answer)

  await waitFor(() => expect(phone.files.downloadedNames()).toEqual(names))
})
