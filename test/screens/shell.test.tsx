import { screen } from '@testing-library/react-native'

import { afterTest } from '../support/cleanup'
import { tap } from '../support/gestures'
import { startNas } from '../support/nas'
import { openFolder, renderApp } from '../support/renderApp'
import { saveServer } from '../support/saveServer'
import { createTestPhone } from '../support/testPhone'

describe('a launch with a damaged server list', () => {
  beforeEach(async () => {
    const phone = createTestPhone()
    await saveServer(phone, await startNas())
    phone.storage.items.set('servers', '{"version":1,"da')
    renderApp(phone)
  })

  test('tells the user', async () => {
    expect(await screen.findByText('Could not read the saved server list')).toBeOnTheScreen()
  })

  test('goes on from the last good copy', async () => {
    await tap('Continue')

    expect(await screen.findByText('Home')).toBeOnTheScreen()
  })
})

test('a screen that crashes offers a way back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation()
  afterTest(() => consoleError.mockRestore())
  const nas = await startNas()
  nas.files.write('/photo/bay.jpg', '')
  const phone = createTestPhone()
  phone.thumbnailFolder.find = () => {
    throw new Error('A native call failed during a render')
  }
  await openFolder(nas, '/photo', { phone })

  await tap('Back to servers')

  expect(await screen.findByRole('heading', { name: 'Servers' })).toBeOnTheScreen()
})
