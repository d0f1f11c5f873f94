import { act, screen, waitFor } from '@testing-library/react-native'
import { noop } from 'es-toolkit'

import * as wording from '@/lib/transfers/describeTransfer'
import type { DownloadRequest } from '@/types/localFiles'

import { ACCOUNTS } from '../../../dev/fakeNas'
import { startTransfers } from '../../stores/transfers/startTransfers'
import { fileEntries } from '../../support/fileEntries'
import { tap, type } from '../../support/gestures'
import { renderApp } from '../../support/renderApp'
import { DOWNLOAD, UPLOAD } from '../../support/transferFaults'

type App = Awaited<ReturnType<typeof startTransfers>>

/** Opens the screen in a new launch, on what an earlier one has left. */
async function openTransfersAfter({ core, phone }: App) {
  core.lifecycle.stop()
  renderApp(phone)
  await tap(/^Home/)
  await tap(/^Transfers/)
}

async function startWithFile() {
  const app = await startTransfers()
  app.nas.files.write('/docs/a.txt', 'text')
  return app
}

async function openWithDownloadedFile({ hasFilesApp = false } = {}) {
  const app = await startWithFile()
  if (hasFilesApp) app.phone.services.fileDialogs.saveToFolder = null
  await app.download('/docs/a.txt')
  await app.settled()
  await openTransfersAfter(app)
  return app
}

async function openWithRunningDownload() {
  const app = await startWithFile()
  app.nas.inject(DOWNLOAD, { kind: 'holdReply', afterBytes: 1 })
  await app.download('/docs/a.txt')
  await openTransfersAfter(app)
}

test('a running transfer shows its progress', async () => {
  await openWithRunningDownload()

  expect(
    await screen.findByRole('progressbar', { name: 'a.txt', value: { now: 25 } }),
  ).toBeVisible()
})

test('a running transfer can be cancelled', async () => {
  await openWithRunningDownload()
  await screen.findByRole('progressbar', { name: 'a.txt' })

  await tap('Cancel a.txt')

  expect(await screen.findByRole('heading', { name: 'Cancelled' })).toBeVisible()
})

async function openWithFailedUpload() {
  const app = await startTransfers()
  app.nas.inject(UPLOAD, { kind: 'error', code: 415 })
  await app.upload({ 'a.txt': 'text' })
  await app.settled()
  await openTransfersAfter(app)
}

test('a failed transfer shows its cause', async () => {
  await openWithFailedUpload()

  expect(await screen.findByText(/quota is used up/)).toBeVisible()
})

test('a failed transfer can be retried', async () => {
  await openWithFailedUpload()

  await tap('Retry a.txt')

  expect(await screen.findByText('Uploaded · 4 B')).toBeVisible()
})

test('Retry asks what to do about a name that was taken meanwhile', async () => {
  const app = await startWithFile()
  app.phone.setOnline(false)
  await app.upload({ 'a.txt': 'new' })
  app.phone.setOnline(true)
  await openTransfersAfter(app)
  await tap('Retry a.txt')
  await tap(/^Replace/)

  await waitFor(() => expect(app.onNas()).toEqual({ 'a.txt': 'new' }))
})

test('uploads that wait for room go on after Retry', async () => {
  const app = await startTransfers()
  const full = app.nas.inject(UPLOAD, { kind: 'error', code: 416 }, Infinity)
  await app.upload({ a: '', b: '', c: '', d: '', e: '', f: '' })
  await openTransfersAfter(app)
  await screen.findByText(/^Waiting for Home. The server's disk is full/)
  await waitFor(() => expect(screen.getAllByText('Waiting · 0 B')).toHaveLength(6))
  full.release()

  await tap('Retry')

  await waitFor(() => expect(app.nas.files.names('/docs')).toHaveLength(6))
})

test('transfers that wait for a password go on once it is entered', async () => {
  const app = await startTransfers()
  app.nas.setPassword(ACCOUNTS.owner.username, 'changed')
  await app.upload({ 'a.txt': 'text' })
  app.core.lifecycle.stop()
  renderApp(app.phone)
  await tap(/^Home/)
  await type('Password', 'changed')
  await tap('Sign in')

  await waitFor(() => expect(app.onNas()).toEqual({ 'a.txt': 'text' }))
})

test('offline, the screen says what the queue is waiting for', async () => {
  const app = await startTransfers()
  app.phone.setOnline(false)
  await app.upload({ 'a.txt': 'text' })
  await openTransfersAfter(app)

  expect(await screen.findByText(/^Waiting for Home. Its transfers go on/)).toBeVisible()
})

test("the server's own jobs show too", async () => {
  const app = await startWithFile()
  app.nas.jobs.isPaused = true
  app.core.files.delete(app.serverId, ['/docs/a.txt']).catch(noop)
  await waitFor(() => expect(app.nas.callsTo('FileStation.Delete', 'status')).not.toEqual([]))
  await openTransfersAfter(app)

  expect(await screen.findByRole('heading', { name: 'Jobs on Home' })).toBeVisible()
})

test('a finished download can be saved to a folder', async () => {
  const { phone } = await openWithDownloadedFile()
  await tap('More for a.txt')
  await tap('Save to folder…')

  await waitFor(() =>
    expect(phone.files.savedToFolder).toEqual([{ name: 'a.txt', content: 'text' }]),
  )
})

test('Clear finished keeps the downloaded files', async () => {
  const { phone } = await openWithDownloadedFile()
  await tap('More for all transfers')
  await tap('Clear finished')
  await screen.findByText('No transfers')

  expect(phone.files.downloadedNames()).toEqual(['a.txt'])
})

describe('with 1,000 transfers queued, a progress event', () => {
  async function openLongQueue() {
    const app = await startTransfers()
    const entries = fileEntries(1000)
    entries.forEach(({ path }) => app.nas.files.write(path, 'text'))
    const requests: DownloadRequest[] = []
    app.phone.services.fileTransport.download = (fileRequest) =>
      new Promise(() => requests.push(fileRequest))
    await app.transfers.download(app.serverId, entries)
    await openTransfersAfter(app)
    await screen.findByRole('heading', { name: 'In progress' })
    await waitFor(() => expect(requests).toHaveLength(5))
    return { phone: app.phone, reportProgress: () => act(async () => requests[0].onProgress?.(2)) }
  }

  test('draws one row again', async () => {
    const { reportProgress } = await openLongQueue()
    // A row calls this once per render, so its calls count the renders.
    const rowRenders = jest.spyOn(wording, 'describeStatus')
    await reportProgress()

    expect(rowRenders).toHaveBeenCalledTimes(1)
  })

  test('writes nothing to storage', async () => {
    const { phone, reportProgress } = await openLongQueue()
    phone.storage.writes.length = 0
    await reportProgress()

    expect(phone.storage.writes).toEqual([])
  })
})
