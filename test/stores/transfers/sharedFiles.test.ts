import { SHARED_FILES_FOLDER } from '@/lib/transfers/localPaths'

import { answering, restart, startTransfers } from './startTransfers'
import { createPhoneWithLock } from '../../support/appLock'
import { eventually } from '../../support/eventually'

/** Shares documents that another app lends, as on Android. One with no content cannot be read. */
async function share(contents: Record<string, string | null>, phone?) {
  const app = await startTransfers(phone)
  const { localFiles } = app.phone.files.services
  const files = Object.entries(contents).map(([name, content]) => {
    if (content !== null) app.phone.files.write(`other-app/${name}`, content)
    return { uri: localFiles.realPath(`other-app/${name}`), name, size: 0, mtime: 0 }
  })
  app.phone.share({ files, lostCount: 0 })
  return { ...(await untilArrived(app)), localFiles }
}

async function untilArrived(app: Awaited<ReturnType<typeof startTransfers>>) {
  const waiting = () => app.core.sharedFiles.store.getState().waiting
  await eventually(() => expect(waiting()[0].kind).not.toBe('arriving'))
  const upload = () =>
    app.core.sharedFiles.handOver(waiting()[0].id, (files) =>
      app.transfers.upload(app.docs, files, answering()),
    )
  return { ...app, waiting, upload }
}

test('a file whose size the other app does not know gets that of its copy', async () => {
  const { waiting } = await share({ 'a.txt': 'text' })
  expect(waiting()).toMatchObject([{ kind: 'upload', files: [{ name: 'a.txt', size: 4 }] }])
})

test('a file that cannot be read is counted, and the others stay', async () => {
  const { waiting } = await share({ 'a.txt': null, 'b.txt': 'text' })
  expect(waiting()).toMatchObject([{ lostCount: 1, files: [{ name: 'b.txt' }] }])
})

test('each torrent becomes a share of its own', async () => {
  const { waiting } = await share({ 'a.torrent': 'd1:', 'b.txt': 'text', 'c.TORRENT': 'd1:' })
  expect(waiting().map(({ kind }) => kind)).toEqual(['upload', 'torrent', 'torrent'])
})

test('a share that is dismissed leaves no copy behind', async () => {
  const { core, localFiles, waiting } = await share({ 'a.txt': 'text' })
  core.sharedFiles.dismiss(waiting()[0].id)
  expect(localFiles.namesIn(SHARED_FILES_FOLDER)).toEqual([])
})

test('a file for a server that is away arrives after a restart, though the loan has ended', async () => {
  const app = await share({ 'a.txt': 'text' })
  app.phone.setOnline(false)
  await app.upload()
  app.localFiles.remove('other-app')

  const restarted = await restart(app)
  restarted.phone.setOnline(true)
  await restarted.settled()

  expect(restarted.onNas()).toEqual({ 'a.txt': 'text' })
})

test('a file shared while the app is locked can still be uploaded after a restart', async () => {
  const phone = createPhoneWithLock()
  phone.lock.answer = 'cancelled'
  const app = await share({ 'a.txt': 'text' }, phone)
  app.localFiles.remove('other-app')

  const restarted = await untilArrived(await restart(app))
  await restarted.upload()
  await restarted.settled()

  expect(restarted.onNas()).toEqual({ 'a.txt': 'text' })
})

test('a copy that the system has cleared away is counted as lost after a restart', async () => {
  const app = await share({ 'a.txt': 'text' })
  app.localFiles.remove(SHARED_FILES_FOLDER)

  const { waiting } = await untilArrived(await restart(app))

  expect(waiting()).toMatchObject([{ files: [], lostCount: 1 }])
})

test('a share comes back if other work needs the chosen folder', async () => {
  const { core, serverId, upload, waiting } = await share({ 'a.txt': 'text' })
  core.pathGuard.claim('other work', { serverId, kind: 'transfer', reads: [], changes: ['/docs'] })

  await expect(upload()).rejects.toThrow('A transfer still needs')

  expect(waiting()).toMatchObject([{ kind: 'upload', files: [{ name: 'a.txt' }] }])
})
