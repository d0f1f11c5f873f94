import { screen, waitFor } from '@testing-library/react-native'

import * as taskRow from '@/lib/api/dsm/downloadStation/taskRow'

import { LINK } from '../support/downloadStation'
import { switchServer, tap } from '../support/gestures'
import { startNas } from '../support/nas'
import { openDownloads } from '../support/openDownloads'
import { openFolder } from '../support/renderApp'
import { startCoreWith } from '../support/startCore'

let nas
beforeEach(async () => {
  nas = await startNas()
  nas.files.write('/docs/a.txt', 'A')
  nas.files.write('/docs/b.txt', 'B')
})

const leaveOut = (api, field) =>
  nas.inject({ api, method: 'list' }, { kind: 'oddField', field }, Infinity)

test('a folder shows its other rows, and says how many could not be read', async () => {
  leaveOut('FileStation.List', 'files.0.isdir')

  await openFolder(nas, '/docs')

  expect(await screen.findByText(/^1 item could not be read/)).toBeOnTheScreen()
  expect(screen.getByText('b.txt')).toBeOnTheScreen()
})

test('Downloads says how many tasks could not be read', async () => {
  const { client } = await startCoreWith(nas)
  await client.addTask(LINK, '/downloads')
  leaveOut('DownloadStation.Task', 'tasks.0.id')

  await openDownloads(nas)

  expect(await screen.findByText('Home: 1 task could not be read')).toBeOnTheScreen()
  expect(screen.queryByText('No downloads yet')).not.toBeOnTheScreen()
})

test('Shared links says how many could not be read', async () => {
  nas.finding.sharing.add({ path: '/docs/a.txt' })
  leaveOut('FileStation.Sharing', 'links.0.id')
  await openFolder(nas)

  await tap('Shared links')

  expect(await screen.findByText(/^1 link could not be read/)).toBeOnTheScreen()
})

async function copyDiagnostics() {
  await switchServer('Manage servers')
  await tap('Open Settings')
  await tap('About')
  await tap('Copy diagnostics')
}

test('Copy diagnostics copies an unexpected error of the task poll', async () => {
  const { client } = await startCoreWith(nas)
  await client.addTask(LINK, '/downloads')
  const reading = jest.spyOn(taskRow, 'toDownloadTask').mockImplementation(() => {
    throw new RangeError()
  })
  const { phone } = await openDownloads(nas)
  await waitFor(() => expect(reading).toHaveBeenCalled())
  reading.mockRestore()

  await copyDiagnostics()

  await waitFor(() => expect(phone.state.pasteboard).toContain('Unexpected error · RangeError'))
})

test('Copy diagnostics copies the field that a reply lacked', async () => {
  leaveOut('FileStation.List', 'files.0.isdir')
  const { phone } = await openFolder(nas, '/docs')
  await screen.findByText('b.txt')

  await copyDiagnostics()

  await waitFor(() => expect(phone.state.pasteboard).toContain('1 unreadable, field isdir'))
})
