import { screen } from '@testing-library/react-native'

import { chooseFromMenu, openFiles } from '../../support/fileGestures'
import { tap, type } from '../../support/gestures'
import { textsIn } from '../../support/nasFiles'

const FILES = { '/video/a.de.srt': 'subtitles', '/video/a.mkv': 'video', '/video/Seen/z.txt': '' }

async function renameVideo(name: string) {
  const { nas } = await openFiles({ ...FILES, '/video/taken.mkv': '' }, '/video')
  await chooseFromMenu('a.mkv', 'Rename')
  await type('Name', name)
  await tap('Rename')
  return nas
}

test.each([
  ['Take them along', 'b.de.srt'],
  ['Leave them', 'a.de.srt'],
])('after renaming a video and "%s", its subtitles are %s', async (answer, name) => {
  const nas = await renameVideo('b.mkv')

  await tap(answer)
  await screen.findByText(/^Renamed/)

  expect(textsIn(nas, '/video')).toMatchObject({ 'b.mkv': 'video', [name]: 'subtitles' })
})

test('a taken name is refused before the subtitles are renamed', async () => {
  await renameVideo('taken.mkv')

  await tap('Take them along')

  expect(
    await screen.findByRole('alert', { name: '“taken.mkv” already exists.' }),
  ).toBeOnTheScreen()
})

test('pasting a cut video offers to move its subtitles', async () => {
  const { nas } = await openFiles(FILES, '/video')
  await chooseFromMenu('a.mkv', 'Cut')
  await tap('Seen')
  await screen.findByText('z.txt')

  await tap('Paste')
  await tap('Take them along')
  await screen.findByText(/^Moved/)

  expect(textsIn(nas, '/video/Seen')).toMatchObject({ 'a.mkv': 'video', 'a.de.srt': 'subtitles' })
})
