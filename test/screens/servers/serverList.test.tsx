import { fireEvent, screen } from '@testing-library/react-native'

import { ACCOUNTS } from '../../../dev/fakeNas'
import { switchServer, tap, type } from '../../support/gestures'
import { startNas } from '../../support/nas'
import { openFolder, renderApp } from '../../support/renderApp'
import { saveServer } from '../../support/saveServer'
import { createTestPhone } from '../../support/testPhone'

async function launchWithServer() {
  const nas = await startNas()
  const phone = createTestPhone()
  await saveServer(phone, nas)
  renderApp(phone)
  return nas
}

async function tapBehindCard(label: string) {
  fireEvent.press(await screen.findByText(label, { includeHiddenElements: true }))
}

test('a card shows the connection type, the address and the last use', async () => {
  const nas = await launchWithServer()

  expect(await screen.findByRole('button', { name: 'Home' })).toHaveTextContent(
    `HomeActiveAddress · ${nas.url}owner · Not used yet`,
  )
})

test('the Edit behind a card opens the form on that server', async () => {
  await launchWithServer()

  await tapBehindCard('Edit')

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Home')
})

test('the Delete behind a card asks first', async () => {
  await launchWithServer()

  await tapBehindCard('Delete')

  expect(await screen.findByRole('heading', { name: 'Delete Home?' })).toBeOnTheScreen()
})

test('a server can be deleted without swiping', async () => {
  await launchWithServer()

  await tap('More for Home')
  await tap('Delete')
  await tap('Delete server')

  expect(await screen.findByText('No servers yet')).toBeOnTheScreen()
})

test('Settings opens without any server', async () => {
  renderApp()

  await tap('Open Settings')

  expect(await screen.findByRole('tab', { name: 'Settings', selected: true })).toBeOnTheScreen()
})

test('a server marked "Sign in failed" opens once the password is typed', async () => {
  await openFolder(await startNas(), '/', { password: 'an old password' })
  await screen.findByText('Sign in failed')
  await switchServer('Manage servers')

  await tap('Sign in failed')
  await type('Password', ACCOUNTS.owner.password)
  await tap('Sign in')

  expect(await screen.findByText('docs')).toBeOnTheScreen()
})

test('the password sheet shows a refusal beside its field', async () => {
  await openFolder(await startNas(), '/', { password: 'an old password' })

  await tap('Enter password')
  await type('Password', 'another wrong one')
  await tap('Sign in')

  expect(await screen.findByRole('alert', { name: /Wrong username/ })).toBeOnTheScreen()
})
