import { screen, waitFor } from '@testing-library/react-native'

import { startTransfers } from '../../stores/transfers/startTransfers'
import { chooseFromMenu, openFiles } from '../../support/fileGestures'
import { tap } from '../../support/gestures'
import { renderApp } from '../../support/renderApp'
import { DOWNLOAD } from '../../support/transferFaults'

test('with Wi-Fi only, a download on mobile data waits for Transfer anyway', async () => {
  const { phone } = await openFiles({ '/docs/a.txt': 'text' })
  phone.setNetworkKind('mobile')
  await tap('Settings', 'tab')
  await tap('Wi-Fi only', 'switch')
  await tap('Files', 'tab')
  await chooseFromMenu('a.txt', 'Download')
  await screen.findByText('Queued “a.txt”. Waiting for Wi-Fi.')
  await tap('View')
  await tap('Transfer anyway')

  expect(await screen.findByText('Downloaded · 4 B')).toBeOnTheScreen()
})

test('Pause all shows a banner whose button resumes', async () => {
  const { nas } = await openFiles({ '/docs/a.txt': 'text' })
  nas.inject(DOWNLOAD, { kind: 'holdReply', afterBytes: 1 })
  await chooseFromMenu('a.txt', 'Download')
  await tap('View')
  await screen.findByRole('progressbar', { value: { now: 25 } })
  await tap('More for all transfers')
  await tap('Pause all')
  await tap('Resume all')

  expect(await screen.findByText('Downloaded · 4 B')).toBeOnTheScreen()
})

test('a large transfer on mobile data asks first, with its size', async () => {
  const { core, nas, phone, serverId, transfers } = await startTransfers()
  nas.files.write('/docs/a.iso', 'text')
  phone.setNetworkKind('mobile')
  await transfers.download(serverId, [
    { path: '/docs/a.iso', size: 2 * 1024 ** 3, isDir: false, mtime: 0 },
  ])
  core.lifecycle.stop()
  renderApp(phone)
  await screen.findByText('Transfer 2 GiB over mobile data?')
  await tap('Use mobile data')

  await waitFor(() => expect(phone.files.downloadedNames()).toEqual(['a.iso']))
})
