import { screen, waitFor } from '@testing-library/react-native'

import { chooseFromMenu, openFiles } from '../../support/fileGestures'
import { shownNames, tap } from '../../support/gestures'
import { startNas } from '../../support/nas'
import { openFolder } from '../../support/renderApp'

const FILES = {
  '/home/Films/a.mkv': 'A',
  '/home/Films/b.mkv': 'BBB',
  '/home/#recycle/Taxes/c.txt': 'CC',
}

test('a shared folder shows the free space of its volume', async () => {
  const nas = await startNas()
  nas.space.freeBytes = 3 * 1024 ** 3

  await openFolder(nas)

  expect(await screen.findByRole('button', { name: 'docs' })).toHaveTextContent(/3 GiB free/)
})

test('a volume drills down to its largest file', async () => {
  await openFiles(FILES, '/')
  await tap('Sync', 'tab')

  for (const name of ['What takes the space?', 'home', 'Films']) await tap(name)

  await waitFor(() => expect(shownNames()).toEqual(['b.mkv', 'a.mkv']))
})

test("the question before emptying gives the bin's size", async () => {
  await openFiles(FILES, '/home')

  await chooseFromMenu('Recycle bin', 'Empty')

  expect(await screen.findByText('2 B in 1 file')).toBeOnTheScreen()
})

test('a bin is emptied from inside, once that is confirmed', async () => {
  await openFiles(FILES, '/home/#recycle')

  await tap('Empty')
  await tap('Empty recycle bin')

  expect(await screen.findByText('The recycle bin is empty')).toBeOnTheScreen()
})
