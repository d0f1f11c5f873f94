import { screen, waitFor } from '@testing-library/react-native'

import { ACCOUNTS } from '../../../dev/fakeNas'
import { tap, type } from '../../support/gestures'
import { startNas } from '../../support/nas'
import { openDownloads } from '../../support/openDownloads'

async function openSpeedSheet(statuses = [], account) {
  const nas = await startNas()
  statuses.forEach((status) => nas.downloadStation.add({ status }))
  await openDownloads(nas, account)
  await tap(/^In total/)
  return { nas, statuses: () => nas.downloadStation.tasks().map(({ status }) => status) }
}

test('Pause all pauses what is running', async () => {
  const { statuses } = await openSpeedSheet(['downloading', 'seeding', 'finished'])

  await tap(/^Pause all/)

  await waitFor(() => expect(statuses()).toEqual(['paused', 'paused', 'finished']))
})

test('Resume all leaves failed tasks alone', async () => {
  const { statuses } = await openSpeedSheet(['paused', 'error'])

  await tap(/^Resume all/)

  await waitFor(() => expect(statuses()).toEqual(['waiting', 'error']))
})

async function saveLimit(text) {
  const { nas } = await openSpeedSheet()
  await tap(/^Speed limit/)
  await type('Torrent download, KiB/s', text)
  await tap('Save')
  return nas
}

test('a manager sets a speed limit', async () => {
  const nas = await saveLimit(' 500 ')

  await screen.findByText('Speed limit saved')
  expect(nas.downloadStation.speedLimits.bt_max_download).toBe(500)
})

test('a limit that could be read in two ways is refused beside its field', async () => {
  await saveLimit('1,500')

  expect(await screen.findByText(/^Enter a whole number/)).toBeOnTheScreen()
})

test('an ordinary account is told who can set a limit', async () => {
  await openSpeedSheet([], ACCOUNTS.family)

  await screen.findByText('Only an administrator can set a speed limit on Home.')
  expect(screen.queryByRole('button', { name: /^Speed limit/ })).not.toBeOnTheScreen()
})
