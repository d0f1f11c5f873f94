import { screen, waitFor } from '@testing-library/react-native'

import { chooseFromMenu, openFiles, select } from '../support/fileGestures'
import { shownNames, tap, type } from '../support/gestures'
import { textsIn } from '../support/nasFiles'

async function rename(name, newName) {
  await select(name)
  await tap('Rename')
  await type('Name', newName)
  await tap('Rename')
}

async function cutFromXAndPasteInY() {
  await openFiles({ '/docs/X/a.txt': 'A', '/docs/X/b.txt': 'B', '/docs/Y/c.txt': 'C' }, '/docs/X')
  await select('a.txt', 'b.txt')
  await tap('Cut')
  await tap('Back')
  await tap('Y')
  await screen.findByText('c.txt')
  await tap('Paste')
  await screen.findByText('Moved 2 items to “Y”')
}

async function compressTrip() {
  const { nas } = await openFiles({ '/docs/Trip/a.txt': 'A', '/docs/Trip/Day 1/b.txt': 'B' })
  await select('Trip')
  await tap('More')
  await tap('Compress')
  return nas
}

test('check 5: a renamed file shows its new name', async () => {
  await openFiles({ '/docs/a.txt': 'A' })

  await rename('a.txt', 'b.txt')

  await waitFor(() => expect(shownNames()).toEqual(['b.txt']))
})

test('check 5: renaming to a name in use shows "Already exists"', async () => {
  await openFiles({ '/docs/b.txt': 'B', '/docs/c.txt': 'C' })

  await rename('c.txt', 'b.txt')

  expect(await screen.findByRole('alert', { name: 'Already exists' })).toBeOnTheScreen()
})

test('check 6: cut files appear where they are pasted', async () => {
  await cutFromXAndPasteInY()

  await waitFor(() => expect(shownNames().sort()).toEqual(['a.txt', 'b.txt', 'c.txt']))
})

test('check 6: cut files no longer appear where they were', async () => {
  await cutFromXAndPasteInY()

  await tap('Back')
  await tap('X')

  expect(await screen.findByText('This folder is empty')).toBeOnTheScreen()
})

test('check 7: the zip of a compressed folder appears', async () => {
  await compressTrip()

  await waitFor(() => expect(shownNames()).toEqual(['Trip', 'Trip.zip']))
})

test("check 7: extracting that zip into another folder recreates the folder's contents", async () => {
  const nas = await compressTrip()

  await chooseFromMenu('Trip.zip', 'Extract')
  await tap('To folder…')
  await screen.findByRole('heading', { name: 'Extract to' })
  await tap('Shared folders', 'link')
  await tap('video')
  await tap('Extract here')
  await screen.findByText('Extracted “Trip.zip” to “video”')

  expect(textsIn(nas, '/video')).toEqual({ 'Trip/a.txt': 'A', 'Trip/Day 1/b.txt': 'B' })
})
