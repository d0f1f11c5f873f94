import { screen } from '@testing-library/react-native'

import { shownNames, switchServer } from '../support/gestures'
import { startNas } from '../support/nas'
import { renderApp } from '../support/renderApp'
import { addServer } from '../support/serverForm'

const WRONG_PASSWORD = { username: 'owner', password: 'not the password' }

test('check 1: a fresh install shows "No servers yet" and an Add button', async () => {
  renderApp()

  expect(await screen.findByText('No servers yet')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Add server' })).toBeOnTheScreen()
})

test('check 2: Test & Save opens Files on the shared folders', async () => {
  const nas = await startNas()
  renderApp()

  await addServer(nas.url)

  await screen.findByText('docs')
  expect(shownNames()).toEqual(expect.arrayContaining(['docs', 'photo', 'video']))
})

test('check 2: the added server is listed as active', async () => {
  const nas = await startNas()
  renderApp()

  await addServer(nas.url)
  await switchServer('Manage servers')

  await screen.findByRole('heading', { name: 'Servers' })
  expect(screen.getByRole('button', { name: 'Home' })).toHaveTextContent(/Active/)
})

test('check 3: a wrong password shows an error in the form', async () => {
  const nas = await startNas()
  renderApp()

  await addServer(nas.url, WRONG_PASSWORD)

  expect(await screen.findByRole('alert', { name: /Wrong username or password/ })).toBeOnTheScreen()
})

test('check 3: a wrong password saves no record', async () => {
  const nas = await startNas()
  const phone = renderApp()
  await addServer(nas.url, WRONG_PASSWORD)
  await screen.findByText(/Wrong username or password/)

  screen.unmount()
  renderApp(phone)

  expect(await screen.findByText('No servers yet')).toBeOnTheScreen()
})
