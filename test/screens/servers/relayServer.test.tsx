import { screen } from '@testing-library/react-native'

import type { Services } from '@/types/services'

import { RELAY_ID } from '../../../dev/quickConnect/addresses'
import { startFakeQuickConnect, type Whereabouts } from '../../../dev/quickConnect/fakeQuickConnect'
import { switchServer, tap, type } from '../../support/gestures'
import { createPhoneOn, placeStranger, startInternet } from '../../support/internet'
import { startNas } from '../../support/nas'
import { renderApp } from '../../support/renderApp'
import { fillServerForm } from '../../support/serverForm'

async function addRelayServer(whereabouts: Whereabouts, services?: Partial<Services>) {
  const nas = await startNas()
  nas.files.write('/docs/notes.txt', 'Notes')
  const internet = await startInternet()
  const quickConnect = await startFakeQuickConnect(internet, nas, { whereabouts })
  const phone = renderApp(createPhoneOn(internet, services))

  await fillServerForm('')
  await tap('Relay ID', 'radio')
  await type('QuickConnect ID', RELAY_ID)
  await tap('Test & Save')
  await screen.findByText('docs')
  return { ...quickConnect, internet, phone }
}

describe.each([
  ['at home', 'home', 'Via the home network'],
  ['away', 'away', 'Via the internet'],
  ['with only the relay', 'relayOnly', 'Via the relay'],
] as const)('a relay server that is added %s', (_, whereabouts, route) => {
  test('can be browsed', async () => {
    await addRelayServer(whereabouts)

    await tap('docs')

    expect(await screen.findByText('notes.txt')).toBeOnTheScreen()
  })

  test('shows its route on its card', async () => {
    await addRelayServer(whereabouts)

    await switchServer('Manage servers')

    expect(await screen.findByText(route)).toBeOnTheScreen()
  })
})

test('another device on the cached LAN address gets nothing but the identity check', async () => {
  const { internet, addresses, phone } = await addRelayServer('home')
  await switchServer('Manage servers')
  await screen.findByText('Via the home network')

  phone.setOnline(false)
  const asked = await placeStranger(internet, addresses.lanName)
  phone.setOnline(true)
  await tap('Home')
  await tap('docs')

  await screen.findByText('notes.txt')
  expect([...asked]).toEqual(['/webman/pingpong.cgi'])
})

test('a relay server works without the native module', async () => {
  await addRelayServer('relayOnly', { tunnel: null })

  await tap('docs')

  expect(await screen.findByText('notes.txt')).toBeOnTheScreen()
})
