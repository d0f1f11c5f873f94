import { range } from 'es-toolkit'

import { answering, startTransfers } from './startTransfers'
import { eventually } from '../../support/eventually'
import { startNas } from '../../support/nas'
import { saveServer } from '../../support/saveServer'
import { createTestPhone } from '../../support/testPhone'
import { UPLOAD } from '../../support/transferFaults'

const COUNT = 20
const FILES = Object.fromEntries(range(COUNT).map((index) => [`${index}.txt`, 'text']))

async function uploadRefusedWith(code: number) {
  const app = await startTransfers()
  const { release } = app.nas.inject(UPLOAD, { kind: 'error', code }, Infinity)
  const ids = await app.upload(FILES)
  const sentCount = () => app.nas.callsTo('FileStation.Upload').length
  await eventually(() => expect(app.states()).toEqual(Array(COUNT).fill('queued')))
  return { ...app, ids, release, sentCount }
}

describe('a full NAS', () => {
  test('is sent no more than the files that were under way', async () => {
    const app = await uploadRefusedWith(416)
    await app.phone.services.clock.wait(10_000, app.core.lifecycle.signal)
    expect(app.sentCount()).toBe(4)
  })

  test('gives one message', async () => {
    expect((await uploadRefusedWith(416)).failureToasts()).toEqual([
      "Uploads to Home are waiting. The server's disk is full. Free some space first.",
    ])
  })

  test('gets all the files after Retry', async () => {
    const app = await uploadRefusedWith(415)
    app.release()
    app.core.connections.retry(app.serverId)
    expect(await app.settled()).toEqual(Array(COUNT).fill('done'))
  })

  test('is tried again when more files are picked', async () => {
    const app = await uploadRefusedWith(416)
    app.release()
    await app.upload({ more: '' })
    expect(await app.settled()).toEqual(Array(COUNT + 1).fill('done'))
  })

  test('still gives downloads', async () => {
    const app = await uploadRefusedWith(416)
    app.nas.files.write('/docs/a.txt', 'text')
    await app.download('/docs/a.txt')
    await eventually(() => expect(app.phone.files.downloadedNames()).toEqual(['a.txt']))
  })

  test('is no longer waited for once its uploads are cancelled', async () => {
    const app = await uploadRefusedWith(416)
    await app.transfers.cancel(app.ids)
    expect(app.transfers.noRoomReasons.getState()).toEqual({})
  })
})

describe('a busy NAS', () => {
  test('is then sent one file at a time', async () => {
    const app = await uploadRefusedWith(402)
    const runningCounts = new Set()
    app.transfers.store.subscribe(({ counts }) => runningCounts.add(counts.running))
    const sentBefore = app.sentCount()
    await eventually(() => expect(app.sentCount()).toBeGreaterThan(sentBefore + 1))
    expect(runningCounts).toEqual(new Set([0, 1]))
  })

  test('gets all the files once it has time', async () => {
    const app = await uploadRefusedWith(117)
    app.release()
    expect(await app.settled()).toEqual(Array(COUNT).fill('done'))
  })
})

test('four stalled Replaces do not keep another server waiting', async () => {
  const phone = createTestPhone()
  const office = await startNas()
  const officeDocs = {
    serverId: await saveServer(phone, office, { name: 'Office' }),
    path: '/docs',
  }
  const app = await startTransfers(phone)
  const files = { a: 'new', b: 'new', c: 'new', d: 'new' }
  Object.keys(files).forEach((name) => app.nas.files.write(`/docs/${name}`, 'old'))
  app.nas.jobs.isPaused = true
  await app.upload(files, 'replace')
  await eventually(() => expect(app.nas.jobs.byId.size).toBe(4))

  await app.transfers.upload(officeDocs, [phone.files.picked('e')], answering())

  await eventually(() => expect(office.files.names('/docs')).toEqual(['e']))
})
