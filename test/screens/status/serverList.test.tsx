import { screen } from '@testing-library/react-native'

import { switchServer, tap } from '../../support/gestures'
import { createPhoneOn, startInternet } from '../../support/internet'
import { startNas } from '../../support/nas'
import { fakePollTimers } from '../../support/pollTimers'
import { renderApp } from '../../support/renderApp'
import { saveServer } from '../../support/saveServer'
import { expectCard, openSync, saveHttpsServer } from '../../support/statusScreen'

const passPollInterval = fakePollTimers()

let internet, phone, office
beforeEach(async () => {
  internet = await startInternet()
  phone = createPhoneOn(internet)
  office = await startNas({ packages: { SynologyDrive: 'running' } })
  office.system.disks[2].status = 'warning'
  await saveHttpsServer(phone, internet, office, 'Office')
})

test('a card shows its server’s worst news and its space, though another server hangs', async () => {
  const attic = await startNas()
  attic.setReachability('hanging')
  await saveHttpsServer(phone, internet, attic, 'Attic')

  renderApp(phone)

  await screen.findByText('Drive 3: warning')
  expect(screen.getByText('2.8 TiB free · Checked just now')).toBeOnTheScreen()
})

test('a tap on the line opens that server’s Sync tab', async () => {
  renderApp(phone)

  await tap('Drive 3: warning')

  await expectCard('drive', /Running/)
})

test('the line is refreshed after five minutes', async () => {
  renderApp(phone)
  await screen.findByText('Drive 3: warning')
  office.system.disks[2].status = 'normal'

  jest.spyOn(phone.services.clock, 'now').mockReturnValue(Date.now() + 5 * 60_000)
  await passPollInterval(15_000)

  expect(await screen.findByText('No problems found')).toBeOnTheScreen()
})

test('a plain-HTTP server is not asked', async () => {
  const home = await startNas()
  await saveServer(phone, home)

  renderApp(phone)
  await screen.findByText('Drive 3: warning')

  expect(home.requests).toEqual([])
})

test('a plain-HTTP server shows what its own page last saw', async () => {
  await openSync(await startNas({ packages: { SynologyDrive: 'stopped' } }), { phone })
  await screen.findByText('Synology Drive is stopped')

  await switchServer('Manage servers')

  expect(await screen.findByRole('button', { name: 'Synology Drive is stopped' })).toBeOnTheScreen()
})

test('the Sync tab carries a dot while another server is in trouble', async () => {
  await saveServer(phone, await startNas())
  renderApp(phone)
  await screen.findByText('Drive 3: warning')

  await tap('Home')

  expect(await screen.findByHintText('A server needs attention')).toHaveTextContent('Sync')
})
