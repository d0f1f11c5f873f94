import { screen, waitFor } from '@testing-library/react-native'

import { chooseFromMenu, openFiles } from '../support/fileGestures'
import { shownNames, tap } from '../support/gestures'
import { startNas } from '../support/nas'
import { writeArchive } from '../support/nasFiles'
import { openFolder, renderApp } from '../support/renderApp'

const LIST = { api: 'FileStation.Favorite', method: 'list' }

async function startNasWithFavourite() {
  const nas = await startNas()
  nas.files.write('/home/Taxes/Return.pdf', 'A')
  nas.finding.favourites.namesByPath.set('/home/Taxes', 'My taxes')
  return nas
}

test('a favourite opens its folder', async () => {
  await openFolder(await startNasWithFavourite())

  await tap('My taxes')

  await waitFor(() => expect(shownNames()).toEqual(['Return.pdf']))
})

test('an added favourite shows above the shared folders', async () => {
  await openFiles({ '/docs/Trips/a.txt': 'A' })

  await chooseFromMenu('Trips', 'Add to favourites')
  await screen.findByText('“Trips” added to favourites')
  await tap('Back')

  expect(await screen.findByText('/docs/Trips')).toBeOnTheScreen()
})

test('a favourite marked "Missing" can be removed', async () => {
  const nas = await startNasWithFavourite()
  nas.files.remove('/home/Taxes')
  await openFolder(nas)

  await tap('Missing')
  await tap('Remove from favourites')

  await waitFor(() => expect(screen.queryByText('Favourites')).not.toBeOnTheScreen())
})

test('the shared folders do not wait for the favourites', async () => {
  const nas = await startNasWithFavourite()
  nas.inject(LIST, { kind: 'holdReply' })

  await openFolder(nas)

  await waitFor(() => expect(shownNames()).toContain('docs'))
})

test('after a restart the favourites show before the NAS has listed them', async () => {
  const nas = await startNasWithFavourite()
  const { phone } = await openFolder(nas)
  await screen.findByText('My taxes')
  screen.unmount()
  nas.inject(LIST, { kind: 'holdReply' })

  renderApp(phone)
  await tap('Home')

  expect(await screen.findByText('My taxes')).toBeOnTheScreen()
})

test('a refusal to list the favourites is explained', async () => {
  const nas = await startNas()
  nas.inject(LIST, { kind: 'error', code: 407 })

  await openFolder(nas)

  expect(await screen.findByText(/Could not read the favourites.*permission/)).toBeOnTheScreen()
})

test('the folder picker offers the favourites', async () => {
  const nas = await startNasWithFavourite()
  await writeArchive(nas, '/docs/box.zip', { 'a.txt': 'A' })
  await openFolder(nas, '/docs')
  await chooseFromMenu('box.zip', 'Extract')
  await tap('To folder…')

  await tap('Shared folders', 'link')
  await tap('My taxes')
  await tap('Extract here')

  await waitFor(() => expect(nas.files.exists('/home/Taxes/a.txt')).toBe(true))
})
