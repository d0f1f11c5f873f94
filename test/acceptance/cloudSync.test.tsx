import { screen, waitFor } from '@testing-library/react-native'

import { ACCOUNTS } from '../../dev/fakeNas'
import { tap, type } from '../support/gestures'
import { createMemoryCloud } from '../support/memoryCloud'
import { startNas } from '../support/nas'
import { openFolder, renderApp } from '../support/renderApp'
import { createTestPhone } from '../support/testPhone'

/** Signs in to a server on one phone, then opens the app on another with the same cloud account. */
async function openSecondDevice() {
  const cloud = createMemoryCloud()
  await openFolder(await startNas(), '/', {
    phone: createTestPhone({ syncStore: cloud.connect() }),
  })
  await screen.findByText('docs')
  await waitFor(() => expect(cloud.items.size).toBe(1))
  screen.unmount()

  const phone = renderApp(createTestPhone({ syncStore: cloud.connect() }))
  await screen.findByText('Password needed')
  return { cloud, phone }
}

test('check 4: on a second device the server appears marked "Password needed"', async () => {
  await openSecondDevice()

  expect(screen.getByRole('button', { name: 'Home' })).toHaveTextContent(/Password needed/)
})

test('check 4: the password is neither in the cloud nor on the second device', async () => {
  const { cloud, phone } = await openSecondDevice()

  const everWritten = JSON.stringify([cloud.writes, phone.storage.writes, phone.keychain.writes])
  expect(everWritten).not.toContain(ACCOUNTS.owner.password)
})

test('check 4: the first tap there asks for the password, which opens the files', async () => {
  await openSecondDevice()

  await tap('Home')
  await type('Password', ACCOUNTS.owner.password)
  await tap('Sign in')

  expect(await screen.findByText('docs')).toBeOnTheScreen()
})
