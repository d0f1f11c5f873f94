import { screen } from '@testing-library/react-native'

import { chooseFromMenu, confirmDelete } from '../../support/fileGestures'
import { switchServer, tap } from '../../support/gestures'
import { startNas } from '../../support/nas'
import { openFolder } from '../../support/renderApp'
import { saveServer } from '../../support/saveServer'
import { createTestPhone } from '../../support/testPhone'

/** Both servers hold /docs/a.txt, and the app shows Home's. */
async function openHomeBesideOffice() {
  const [home, office] = [await startNas(), await startNas()]
  home.files.write('/docs/a.txt', 'home')
  office.files.write('/docs/a.txt', 'office')
  const phone = createTestPhone()
  await saveServer(phone, office, { name: 'Office' })
  await openFolder(home, '/docs', { phone })
  await screen.findByText('a.txt')
  return { home, office, phone }
}

async function openOfficeDocs() {
  await switchServer('Office')
  await tap('docs')
  await screen.findByText('a.txt')
}

async function cutAndPasteOnOffice() {
  await chooseFromMenu('a.txt', 'Cut')
  await openOfficeDocs()
  await tap('Paste')
}

test('Paste on another server first gives the size, and says that it passes through the phone', async () => {
  await openHomeBesideOffice()

  await cutAndPasteOnOffice()

  expect(await screen.findByText('4 B in 1 file')).toBeOnTheScreen()
  expect(screen.getByText(/pass through this phone/)).toBeOnTheScreen()
})

test('a file that is moved from another server appears in the open folder', async () => {
  await openHomeBesideOffice()
  await cutAndPasteOnOffice()

  await tap('Move')
  await tap('Keep both')

  expect(await screen.findByText('a (2).txt')).toBeOnTheScreen()
})

test('a delete that failed offline runs on neither server once the network is back', async () => {
  const { home, office, phone } = await openHomeBesideOffice()
  phone.setOnline(false)
  await chooseFromMenu('a.txt', 'Delete')
  await confirmDelete()
  await screen.findByRole('status')

  await switchServer('Office')
  phone.setOnline(true)
  await screen.findByText('video')

  expect([...home.callsTo('Delete'), ...office.callsTo('Delete')]).toEqual([])
})

test('a job that ends after a switch of server names its own server', async () => {
  const { home } = await openHomeBesideOffice()
  home.jobs.isPaused = true
  await chooseFromMenu('a.txt', 'Delete')
  await confirmDelete()
  await openOfficeDocs()

  home.jobs.isPaused = false

  expect(await screen.findByText('Home: Deleted “a.txt”')).toBeOnTheScreen()
})

test('a job that fails on another server sets the badge', async () => {
  const { home } = await openHomeBesideOffice()
  home.jobs.isPaused = true
  home.files.setAccess('/docs/a.txt', 'read')
  await chooseFromMenu('a.txt', 'Delete')
  await confirmDelete()
  await openOfficeDocs()

  home.jobs.isPaused = false

  expect(await screen.findByRole('button', { name: 'Transfers, 1 failed' })).toBeOnTheScreen()
})
