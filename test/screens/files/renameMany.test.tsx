import { screen } from '@testing-library/react-native'

import { openFiles, select } from '../../support/fileGestures'
import { tap, type } from '../../support/gestures'
import { textsIn } from '../../support/nasFiles'

async function openRenameMany() {
  const { nas } = await openFiles({
    '/docs/a 01.txt': 'one',
    '/docs/a 02.txt': 'two',
    '/docs/b 01.txt': 'other',
  })
  await select('a 02.txt', 'a 01.txt')
  await tap('More')
  await tap('Rename many…')
  return nas
}

test('numbering follows the order of selecting, so it can swap two names', async () => {
  const nas = await openRenameMany()

  await tap('Number', 'radio')
  await type('New name (optional)', 'a')
  await tap('Apply')
  await screen.findByText('Renamed 2 items')

  expect(textsIn(nas, '/docs')).toEqual({
    'a 01.txt': 'two',
    'a 02.txt': 'one',
    'b 01.txt': 'other',
  })
})

test('a clash shows while typing, and keeps the plan from being applied', async () => {
  await openRenameMany()

  await type('Find', 'a')
  await type('Replace with', 'b')
  await screen.findByText('This name is already taken.')

  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled()
})

test('Back asks before typed text is lost', async () => {
  await openRenameMany()
  await type('Find', 'a')

  await tap('Back')

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen()
})

test('what was typed stays if the job cannot begin', async () => {
  const nas = await openRenameMany()
  await type('Find', 'a')
  await screen.findByText('2 names will change')
  nas.inject({ api: 'List', method: 'getinfo' }, { kind: 'error', code: 407 })

  await tap('Apply')
  await screen.findByText(/permission/)

  expect(screen.getByLabelText('Find')).toHaveDisplayValue('a')
})

test('Back after Apply offers no Discard, since the job goes on', async () => {
  const nas = await openRenameMany()
  await type('Find', 'a')
  await screen.findByText('2 names will change')
  const check = nas.inject({ api: 'List', method: 'getinfo' }, { kind: 'holdRequest' })
  await tap('Apply')
  await screen.findByRole('button', { name: 'Apply', busy: true })

  await tap('Back')
  check.release()
  await screen.findByText('Renamed 2 items')

  expect(screen.queryByText('Discard what you typed?')).not.toBeOnTheScreen()
})
