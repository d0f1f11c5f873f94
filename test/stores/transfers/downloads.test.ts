import { WORKING_FOLDERS } from '@/lib/transfers/localPaths'

import { restart, startTransfers } from './startTransfers'
import { eventually } from '../../support/eventually'
import { DOWNLOAD } from '../../support/transferFaults'

const CONTENT = '0123456789'.repeat(100)

async function startWithFile() {
  const app = await startTransfers()
  app.nas.files.write('/docs/a.txt', CONTENT, { modifiedMs: Date.UTC(2020, 0, 1) })
  return app
}

async function downloadHalf() {
  const app = await startWithFile()
  app.nas.inject(DOWNLOAD, { kind: 'holdReply', afterBytes: 505 })
  const ids = await app.download('/docs/a.txt')
  await eventually(() => expect(app.transfers.all()).toMatchObject([{ bytesDone: 505 }]))
  return { ...app, ids }
}

function downloaded({ phone }: Awaited<ReturnType<typeof startTransfers>>) {
  const { downloadedNames, readDownloaded } = phone.files
  return Object.fromEntries(downloadedNames().map((name) => [name, String(readDownloaded(name))]))
}

describe('downloads', () => {
  test('of the same name are all kept', async () => {
    const app = await startWithFile()
    app.nas.files.write('/photo/a.txt', CONTENT)
    await app.download('/docs/a.txt', '/photo/a.txt')
    await app.settled()
    expect(downloaded(app)).toEqual({ 'a.txt': CONTENT, 'a (2).txt': CONTENT })
  })

  test('that have finished stay in the list when their server is deleted', async () => {
    const app = await startWithFile()
    await app.download('/docs/a.txt')
    await app.settled()
    await app.core.servers.remove(app.serverId)
    expect(app.transfers.all()).toMatchObject([{ state: 'done' }])
  })

  test('that advance each time survive more than five broken connections', async () => {
    const app = await startTransfers()
    const content = CONTENT.repeat(2)
    app.nas.files.write('/docs/a.txt', content)
    app.nas.inject(DOWNLOAD, { kind: 'holdReply', afterBytes: 300 }, 6)
    await app.download('/docs/a.txt')
    for (const bytesDone of [300, 600, 900, 1200, 1500, 1800]) {
      await eventually(() => expect(app.transfers.all()).toMatchObject([{ bytesDone }]))
      app.nas.setReachability('dropping')
      app.nas.setReachability('up')
    }
    await app.settled()
    expect(downloaded(app)).toEqual({ 'a.txt': content })
  })

  test('of a folder are named as zips', async () => {
    const app = await startTransfers()
    app.nas.files.write('/docs/box/a.txt', 'text')
    await app.download('/docs/box')
    await app.settled()
    expect(app.phone.files.downloadedNames()).toEqual(['box.zip'])
  })

  test('go on after one that does not fit on the phone', async () => {
    const app = await startWithFile()
    app.nas.files.write('/docs/big', Buffer.alloc(2_000_000))
    app.phone.files.state.freeBytes = 9_000_000
    await app.download('/docs/big', '/docs/a.txt')
    await app.settled()
    expect(app.transfers.all()).toMatchObject([{ error: 'phoneFull' }, { state: 'done' }])
  })

  test.each([
    [false, ['a.txt']],
    [true, []],
  ])('are taken off the list (with their files: %s)', async (withFiles, namesLeft) => {
    const app = await startWithFile()
    const ids = await app.download('/docs/a.txt')
    await app.settled()
    await app.transfers.remove(ids, { withFiles })
    expect(app.phone.files.downloadedNames()).toEqual(namesLeft)
  })

  test('are not repeated when the app is killed just as one gets its name', async () => {
    const killed = await startWithFile()
    const { localFiles } = killed.phone.services
    const { move } = localFiles
    localFiles.move = (from, to) => {
      if (to.startsWith('documents/')) killed.core.lifecycle.stop()
      return move(from, to)
    }
    await killed.download('/docs/a.txt')
    await eventually(() => expect(killed.core.lifecycle.signal.aborted).toBe(true))

    const app = await restart(killed)
    expect([await app.settled(), downloaded(app)]).toEqual([['done'], { 'a.txt': CONTENT }])
  })
})

describe('a download that is half done', () => {
  test('does not show among the downloaded files', async () => {
    expect(downloaded(await downloadHalf())).toEqual({})
  })

  test('goes on from its last byte after a restart', async () => {
    const app = await restart(await downloadHalf())
    await app.settled()
    const lastRange = app.nas.callsTo(DOWNLOAD.api).at(-1)?.headers.range
    expect([lastRange, downloaded(app)]).toEqual(['bytes=505-', { 'a.txt': CONTENT }])
  })

  test('starts again if its source changed while the phone was offline', async () => {
    const app = await downloadHalf()
    app.phone.setOnline(false)
    await app.waitsForServer()
    app.nas.files.write('/docs/a.txt', 'n'.repeat(CONTENT.length))
    app.phone.setOnline(true)
    await app.settled()
    expect(downloaded(app)).toEqual({ 'a.txt': 'n'.repeat(CONTENT.length) })
  })

  test('fails with the cause when the phone fills up', async () => {
    const app = await downloadHalf()
    app.phone.files.state.freeBytes = 0
    app.nas.setReachability('dropping')
    await app.settled()
    expect(app.transfers.all()[0].error).toBe('phoneFull')
  })

  test('leaves nothing on the phone when it is cancelled', async () => {
    const app = await downloadHalf()
    await app.transfers.cancel(app.ids)
    await eventually(() =>
      expect(app.phone.services.localFiles.namesIn(WORKING_FOLDERS)).toEqual([]),
    )
  })

  test('can be cancelled and retried at once', async () => {
    const app = await downloadHalf()
    await Promise.all([app.transfers.cancel(app.ids), app.retry(app.ids)])
    await app.settled()
    expect(downloaded(app)).toEqual({ 'a.txt': CONTENT })
  })

  test('has put its session id nowhere in plain storage or in its row', async () => {
    const app = await downloadHalf()
    app.phone.setOnline(false)
    await app.waitsForServer()
    const [sessionId] = app.nas.sessions.keys()
    expect(JSON.stringify([app.phone.storage.writes, app.transfers.all()])).not.toContain(sessionId)
  })
})
