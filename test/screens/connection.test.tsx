import { act, screen } from '@testing-library/react-native'

import { ACCOUNTS } from '../../dev/fakeNas'
import { tap, type } from '../support/gestures'
import { startNas } from '../support/nas'
import { openFolder } from '../support/renderApp'
import { createTestPhone } from '../support/testPhone'

const OFFLINE = { name: /^Offline/ }

describe('a server that cannot be reached', () => {
  let nas, phone
  beforeEach(async () => {
    nas = await startNas()
    phone = createTestPhone()
    phone.setOnline(false)
    await openFolder(nas, '/', { phone })
    await screen.findByRole('alert', OFFLINE)
  })

  test('lists its folders on Retry, though the phone still calls itself offline', async () => {
    phone.state.isOnline = true

    await tap('Retry')

    expect(await screen.findByText('docs')).toBeOnTheScreen()
  })

  test('loses its banner by itself when the network returns', async () => {
    act(() => phone.setOnline(true))
    await screen.findByText('docs')

    expect(screen.queryByRole('alert', OFFLINE)).not.toBeOnTheScreen()
  })
})

test('a refused password shows "Sign in failed" with the reason', async () => {
  await openFolder(await startNas(), '/', { password: 'out of date' })

  await screen.findByText('Sign in failed')
  expect(screen.getByText('Wrong username or password.')).toBeOnTheScreen()
})

test('once Auto Block is lifted, Retry signs in with no typing', async () => {
  const nas = await startNas()
  nas.logins.isBlocked = true
  await openFolder(nas)
  await screen.findByText(/^Auto Block/)

  nas.logins.isBlocked = false
  await tap('Retry')

  expect(await screen.findByText('docs')).toBeOnTheScreen()
})

test('a session that is refused twice shows "Sign in failed"', async () => {
  const nas = await startNas()
  nas.inject({ api: 'FileStation.List' }, { kind: 'error', code: 106 }, Infinity)

  await openFolder(nas)

  expect(await screen.findByText('Sign in failed')).toBeOnTheScreen()
})

describe('a two-factor account', () => {
  beforeEach(async () => openFolder(await startNas(), '/', ACCOUNTS.twoFactor))

  test('gets its folders once the code is typed', async () => {
    await type('6-digit code', '012 345')
    await tap('Verify')

    expect(await screen.findByText('docs')).toBeOnTheScreen()
  })

  test('is asked only for the code after the sheet was closed', async () => {
    await screen.findByText(/Secure SignIn is not supported/)
    await tap('Close')

    await tap('Enter code')
    await type('6-digit code', '012345')
    await tap('Verify')

    expect(await screen.findByText('docs')).toBeOnTheScreen()
  })

  test('is told when the code is too short', async () => {
    await type('6-digit code', '12345')
    await tap('Verify')

    expect(await screen.findByText('Enter the 6 digits of the code.')).toBeOnTheScreen()
  })
})
