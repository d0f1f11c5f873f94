import { screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

import { confirmDelete, openFiles, select } from '../../support/fileGestures'
import { pullToRefresh, tap } from '../../support/gestures'
import { startNas } from '../../support/nas'
import { openFolder } from '../../support/renderApp'

async function selectAllOf(count) {
  const nas = await startNas()
  nas.files.fill('/docs', count)
  await openFolder(nas, '/docs')
  await select('file-000000.txt')
  await tap('Select all')
  return nas
}

test('a long press selects with a haptic tick', async () => {
  const { phone } = await openFiles({ '/docs/a.txt': 'A' })

  await select('a.txt')

  expect(phone.state.hapticTicks).toBe(1)
})

test('a selection stays on its file when a refresh shifts the rows', async () => {
  const { nas } = await openFiles({ '/docs/b.txt': 'B' })
  await select('b.txt')

  nas.files.write('/docs/a.txt', 'A')
  pullToRefresh()
  await screen.findByText('a.txt')

  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/^b\.txt/)
})

test('Select all takes exactly what the whole folder held at the time', async () => {
  const nas = await selectAllOf(1050)
  await screen.findByText('1,050 selected')
  nas.files.write('/docs/late.txt', 'late')

  await tap('Delete')
  await confirmDelete()
  await screen.findByText('Deleted 1,050 items')

  expect(nas.files.names('/docs')).toEqual(['late.txt'])
})

test.each([
  [50_000, '50,000 selected'],
  [50_001, 'This folder holds more than the limit of 50,000 items.'],
])('Select all in a folder of %i says "%s"', async (count, words) => {
  await selectAllOf(count)

  expect(await screen.findByText(words)).toBeOnTheScreen()
})

test('a shared folder is offered no Cut, Rename or Delete', async () => {
  await openFiles({}, '/')

  await select('docs')

  expect(screen.queryAllByRole('button', { name: /^(Cut|Rename|Delete)$/ })).toEqual([])
})

test('every action for an archive is within reach on a phone that is 360 wide', async () => {
  const actions = /^(Cut|Copy|Rename|Delete|Download|Compress|Extract)$/
  Dimensions.set({ window: { width: 360, height: 640, scale: 3, fontScale: 1 } })
  await openFiles({ '/docs/a.zip': 'A' })
  await select('a.zip')
  const inBar = screen.getAllByRole('button', { name: actions })

  await tap('More')
  await screen.findByText('Details')

  expect([...inBar, ...screen.getAllByRole('button', { name: actions })]).toHaveLength(7)
})
