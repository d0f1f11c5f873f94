import { screen } from '@testing-library/react-native'

import { pullToRefresh, switchServer } from '../support/gestures'
import { startNas } from '../support/nas'
import { openFolder } from '../support/renderApp'

async function refreshInAirplaneMode() {
  const { phone } = await openFolder(await startNas())
  await screen.findByText('docs')
  phone.setOnline(false)
  pullToRefresh()
}

test('check 11: a refresh in airplane mode shows the offline banner', async () => {
  await refreshInAirplaneMode()

  expect(await screen.findByRole('alert', { name: /^Offline/ })).toBeOnTheScreen()
})

test('check 11: the server list still opens in airplane mode', async () => {
  await refreshInAirplaneMode()
  await screen.findByRole('alert', { name: /^Offline/ })

  await switchServer('Manage servers')

  expect(await screen.findByRole('heading', { name: 'Servers' })).toBeOnTheScreen()
})
