import { screen } from '@testing-library/react-native'

import { tap } from '../../support/gestures'
import { startNas } from '../../support/nas'
import { fakePollTimers } from '../../support/pollTimers'
import { expectCard, openSync } from '../../support/statusScreen'
import { createTestPhone } from '../../support/testPhone'

const passPollInterval = fakePollTimers()

let nas, phone, http
const countPolls = () =>
  http.mock.calls.filter(([{ body }]) => body?.includes('Utilization')).length

beforeEach(async () => {
  phone = createTestPhone()
  http = jest.spyOn(phone.services, 'http')
  nas = await startNas({ packages: { SynologyDrive: 'running' } })
  await openSync(nas, { phone })
  await expectCard('drive', /Running/)
  await screen.findByText('Healthy')
  await screen.findByLabelText('CPU: 12%')
  http.mockClear()
})

test('the load is read again after five seconds', async () => {
  await passPollInterval(5000)

  expect(countPolls()).toBe(1)
})

test('a hidden tab polls nothing', async () => {
  await tap('Settings', 'tab')

  await passPollInterval(5000)

  expect(countPolls()).toBe(0)
})

test('an app in the background polls nothing', async () => {
  phone.setActive(false)

  await passPollInterval(5000)

  const pollsInBackground = countPolls()
  phone.setActive(true)
  expect(pollsInBackground).toBe(0)
})

test('an open tab notices a drive that fails', async () => {
  nas.system.disks[1].status = 'crashed'

  await passPollInterval(30_000)

  expect(await screen.findByText('Drive 2: crashed')).toBeOnTheScreen()
})

test('"Running" and "Healthy" go as soon as the server stops answering', async () => {
  nas.setReachability('dropping')

  await passPollInterval(5000)

  await expectCard('drive', /Unknown$/)
  expect(screen.queryByText('Healthy')).not.toBeOnTheScreen()
})
