import { act, fireEvent, screen } from '@testing-library/react-native'

import { ACCOUNTS, ONE_TIME_CODES } from '../../../dev/fakeNas'
import { tap, type } from '../../support/gestures'
import { denyingLocalNetwork } from '../../support/internet'
import { startNas } from '../../support/nas'
import { renderApp } from '../../support/renderApp'
import { saveServer } from '../../support/saveServer'
import { addServer, editServer, fillServerForm } from '../../support/serverForm'
import { createTestPhone } from '../../support/testPhone'

async function pasteHost(text: string) {
  renderApp()
  await tap('Add server')
  await type('Host', text)
}

test('an empty form names what is missing', async () => {
  await pasteHost('')

  await tap('Test & Save')

  expect(await screen.findAllByRole('alert', { name: /^Enter / })).toHaveLength(4)
})

test('the form shows the address that it will use', async () => {
  await pasteHost(' FD00::5 ')

  expect(await screen.findByText('Connects to https://[fd00::5]:5001')).toBeOnTheScreen()
})

test('the name follows the address', async () => {
  await pasteHost('https://attic.example.org')

  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('attic')
})

test('a typed name stays when the address changes', async () => {
  await pasteHost('attic.example.org')
  await type('Display name', 'Home')

  await type('Host', 'cellar.example.org')

  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Home')
})

test('going back stops a slow test, so that it cannot save what is then discarded', async () => {
  const nas = await startNas()
  const login = nas.inject({ method: 'login' }, { kind: 'holdRequest' })
  renderApp()
  await addServer(nas.url)
  await login.reached

  await tap('Back')
  await screen.findByText('Discard what you typed?')
  await tap('Cancel')

  expect(await screen.findByRole('button', { name: 'Test & Save', busy: false })).toBeOnTheScreen()
})

test('a pasted URL sets the port', async () => {
  await pasteHost('https://nas.example.org/')

  fireEvent(screen.getByLabelText('Host'), 'blur')

  expect(screen.getByLabelText('Port')).toHaveDisplayValue('443')
})

test('a relay link in the host field switches the form to Relay ID', async () => {
  await pasteHost('https://quickconnect.to/My-NAS')

  fireEvent(screen.getByLabelText('Host'), 'blur')

  expect(await screen.findByLabelText('QuickConnect ID')).toHaveDisplayValue('my-nas')
})

test('a pasted http:// address brings the warning about HTTPS', async () => {
  await pasteHost('http://nas.local:5000')

  expect(await screen.findByRole('alert', { name: /^Without HTTPS/ })).toBeOnTheScreen()
})

test('switching HTTPS on overrules a pasted http:// address', async () => {
  await pasteHost('http://nas.local:5000')

  await tap('HTTPS', 'switch')

  expect(await screen.findByText('Connects to https://nas.local:5001')).toBeOnTheScreen()
})

test('going back from typed text asks first', async () => {
  await pasteHost('nas.local')

  await tap('Back')
  await tap('Discard')

  expect(await screen.findByText('No servers yet')).toBeOnTheScreen()
})

test('Cancel ends a test that gets no answer', async () => {
  const nas = await startNas()
  const login = nas.inject({ method: 'login' }, { kind: 'holdRequest' })
  renderApp()
  await addServer(nas.url)
  await login.reached

  await tap('Cancel')

  await screen.findByRole('button', { name: 'Test & Save', busy: false })
  expect(screen.queryByText(/did not answer/)).not.toBeOnTheScreen()
})

test('Test & Save asks for a one-time code when DSM wants one', async () => {
  const nas = await startNas()
  renderApp()
  await addServer(nas.url, ACCOUNTS.twoFactor)

  await type('6-digit code', ONE_TIME_CODES[0])
  await tap('Verify')

  expect(await screen.findByText('docs')).toBeOnTheScreen()
})

test('"Save anyway" lists a server that failed its test', async () => {
  const nas = await startNas()
  nas.setReachability('dropping')
  renderApp()
  await fillServerForm(nas.url)

  await tap('Save anyway', 'switch')
  await tap('Test & Save')

  expect(await screen.findByRole('button', { name: 'More for Home' })).toBeOnTheScreen()
})

test('an edited address asks for the password again', async () => {
  const phone = createTestPhone()
  await saveServer(phone, await startNas())
  const otherNas = await startNas()
  renderApp(phone)
  await editServer()

  await type('Host', otherNas.url)
  await tap('Test & Save')

  expect(await screen.findByRole('alert', { name: /^Type the password again/ })).toBeOnTheScreen()
})

test('the test runs again once the user has allowed the local network', async () => {
  const nas = await startNas()
  const phone = renderApp(createTestPhone({ tunnel: denyingLocalNetwork() }))
  phone.setOnline(false)
  await addServer(nas.url)
  await screen.findByRole('alert', { name: /local network/ })

  phone.setOnline(true)
  act(() => phone.setActive(true))

  expect(await screen.findByText('docs')).toBeOnTheScreen()
})
