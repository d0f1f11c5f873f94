import { screen } from '@testing-library/react-native'

import { openFiles, select } from '../support/fileGestures'
import { pressAndroidBack, shownNames, tap } from '../support/gestures'

const FILES = { '/docs/a.txt': 'A', '/docs/Taxes/2025.pdf': 'B' }

test('Back goes up one folder', async () => {
  await openFiles(FILES, '/docs/Taxes')

  pressAndroidBack()

  expect(shownNames()).toContain('a.txt')
})

test('Back closes only the topmost of sheet, selection and folder', async () => {
  await openFiles(FILES)
  await select('a.txt')
  await tap('Delete')
  await screen.findByRole('heading', { name: /^Delete/ })

  pressAndroidBack()
  await screen.findByText('1 selected')
  pressAndroidBack()
  await screen.findByRole('button', { name: 'Add' })
  pressAndroidBack()

  expect(await screen.findByText('video')).toBeOnTheScreen()
})
