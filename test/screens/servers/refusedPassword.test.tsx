import { screen } from '@testing-library/react-native'

import { ACCOUNTS } from '../../../dev/fakeNas'
import { LINK } from '../../support/downloadStation'
import { chooseFromMenu, openFiles } from '../../support/fileGestures'
import { tap } from '../../support/gestures'
import { share } from '../../support/openDownloads'

let phone
beforeEach(async () => {
  const app = await openFiles({ '/docs/a.txt': 'A' })
  phone = app.phone
  await screen.findByText('a.txt')
  app.nas.setPassword(ACCOUNTS.owner.username, 'changed')
  app.nas.expireSessions()
  await chooseFromMenu('a.txt', 'Download')
  await screen.findByText('Sign in failed')
})

test('waiting transfers say that the password was refused', async () => {
  await tap(/^Transfers/)

  expect(
    await screen.findByText('Waiting for Home. Sign in failed. Wrong username or password.'),
  ).toBeOnTheScreen()
})

test('the share sheet says that the password was refused', async () => {
  share(phone, LINK)

  expect(
    await screen.findByText(/^Sign in failed. Wrong username or password. Links wait/),
  ).toBeOnTheScreen()
})

test('the password sheet says why it asks', async () => {
  await tap('Enter password')

  expect(
    await screen.findByText(/^Sign in failed. Wrong username or password. Enter the password/),
  ).toBeOnTheScreen()
})
