import { act, screen, waitFor } from '@testing-library/react-native'

import { startTransfers } from '../../stores/transfers/startTransfers'
import { SINTEL_TORRENT } from '../../support/downloadStation'
import { tap } from '../../support/gestures'
import { renderApp } from '../../support/renderApp'

/** The folder that was used last is /video, and the one before it /docs. */
async function share(contents: object, lostCount = 0) {
  const { core, nas, phone, serverId } = await startTransfers()
  core.recentFolders.add('files', { serverId, path: '/docs' })
  core.recentFolders.add('files', { serverId, path: '/video' })
  await waitFor(async () =>
    expect(await phone.storage.getItem('recentFolders')).toContain('/video'),
  )
  core.lifecycle.stop()
  renderApp(phone)
  await screen.findByText('Home')
  const files = Object.entries(contents).map(([name, content]) => phone.files.picked(name, content))
  await act(async () => phone.share({ files, lostCount }))
  return nas
}

test('a shared file is uploaded to the recent folder that the user taps', async () => {
  const nas = await share({ 'ticket.pdf': 'seat 12' })
  await tap('docs', 'radio')
  await tap('Upload')
  await screen.findByText('Uploaded “ticket.pdf”')

  expect(nas.files.readText('/docs/ticket.pdf')).toBe('seat 12')
})

test('a shared .torrent file becomes a task', async () => {
  const nas = await share({ 'Sintel.torrent': SINTEL_TORRENT })
  await tap('Send')
  await tap('Start download')
  await screen.findByText('Added')

  expect(nas.downloadStation.tasks()).toMatchObject([{ title: 'Sintel' }])
})

test('the sheet says how many files could not be read', async () => {
  await share({ 'a.jpg': 'photo' }, 2)

  expect(await screen.findByText(/^2 other files could not be read/)).toBeOnTheScreen()
})

test('a share from which nothing arrived says so', async () => {
  await share({}, 1)

  expect(await screen.findByText('No file arrived')).toBeOnTheScreen()
})
