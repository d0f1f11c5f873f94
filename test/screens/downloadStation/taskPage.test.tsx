import { screen, waitFor } from '@testing-library/react-native'

import { ACCOUNTS } from '../../../dev/fakeNas'
import { STALLED_TORRENT } from '../../../dev/nas/downloadStation/sampleSwarms'
import { tap } from '../../support/gestures'
import { startNas } from '../../support/nas'
import { chooseFolder, openDownloads } from '../../support/openDownloads'

const TORRENT = { title: 'Sintel', type: 'bt', downloaded: 512, ...STALLED_TORRENT }

async function openTask(details, account) {
  const nas = await startNas()
  const task = nas.downloadStation.add(details)
  await openDownloads(nas, account)
  await tap(new RegExp(`^${task.title}`))
  await screen.findByRole('button', { name: 'Delete task' })
  return { nas, task }
}

test('a stalled torrent leads with why', async () => {
  await openTask(TORRENT)

  expect(screen.getByText('Stalled: no seeders connected')).toBeOnTheScreen()
})

test("a tracker's key is hidden", async () => {
  await openTask(TORRENT)

  await tap('Trackers 3', 'tab')

  expect(await screen.findByText('https://members.example/•••')).toBeOnTheScreen()
})

test('a file that cannot be read is counted', async () => {
  await openTask({ ...TORRENT, files: [{ name: 'Sintel.mp4', size: 5000 }, { size: 40 }] })

  expect(await screen.findByText('1 file could not be read')).toBeOnTheScreen()
})

test('unticking a file skips it on the NAS', async () => {
  const { task } = await openTask(TORRENT)

  await tap(/^Sintel.2010/, 'checkbox')

  await waitFor(() => expect(task.files[0].isSkipped).toBe(true))
})

test('a tick that the NAS did not keep goes back, with a word', async () => {
  const { nas } = await openTask(TORRENT)
  nas.inject({ api: 'Task.BT.File', method: 'set' }, { kind: 'data', data: {} })

  await tap(/^Sintel.2010/, 'checkbox')

  await screen.findByText(/did not keep that choice/)
  await waitFor(() => expect(screen.getByRole('checkbox', { name: /^Sintel.2010/ })).toBeChecked())
})

test('a full disk offers another destination, which the page then shows', async () => {
  await openTask({ status: 'error', errorDetail: 'disk_full' })

  await tap('Change destination')
  await chooseFolder('video')

  expect(await screen.findByText('/video')).toBeOnTheScreen()
})

test("an ordinary account's waiting task offers to set the missing default folder", async () => {
  const { nas } = await openTask({ status: 'waiting', username: 'family' }, ACCOUNTS.family)
  await screen.findByText('Waiting: no default folder')

  await tap('Make it the default')

  await waitFor(() => expect(nas.downloadStation.defaultFolders.get('family')).toBe('downloads'))
})

test("Open shows a finished task's file", async () => {
  const { nas } = await openTask({ title: 'notes.txt', status: 'finished' })
  nas.files.write('/downloads/notes.txt', 'Buy milk')

  await tap('Open')

  expect(await screen.findByText('Open in…')).toBeOnTheScreen()
})

test('Open says so when the file has moved', async () => {
  await openTask({ status: 'finished' })

  await tap('Open')

  expect(await screen.findByText('The file has moved')).toBeOnTheScreen()
})

test('deleting the task returns to the list', async () => {
  await openTask(TORRENT)

  await tap('Delete task')
  await tap('Delete')

  expect(await screen.findByText('No downloads yet')).toBeOnTheScreen()
})
