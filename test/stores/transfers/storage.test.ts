import { sumBy } from 'es-toolkit'

import { restart, startTransfers } from './startTransfers'
import { fileEntries } from '../../support/fileEntries'

const USUAL_FOLDER = '/photo/Holidays/2024/Two weeks in the mountains/Second camera'

async function queueOffline(count: number, folder = USUAL_FOLDER) {
  const app = await startTransfers()
  app.phone.setOnline(false)
  const rows = await app.transfers.download(app.serverId, fileEntries(count, folder))
  return { ...app, ids: rows.map(({ id }) => id) }
}

describe('10,000 queued transfers', () => {
  test('come back in order after a restart', async () => {
    const before = await queueOffline(10_000)
    const after = await restart(before)
    expect(after.transfers.all().map(({ id }) => id)).toEqual(before.ids)
  })

  test('take less than half of the room that Android gives', async () => {
    const { phone } = await queueOffline(10_000)
    expect(sumBy([...phone.storage.items.values()], (text) => text.length)).toBeLessThan(3_000_000)
  })

  test('have only the row written that changes', async () => {
    const { phone, transfers, ids } = await queueOffline(10_000)
    phone.storage.writes.length = 0
    await transfers.cancel([ids[5000]])
    expect(sumBy(phone.storage.writes, ({ value }) => value.length)).toBeLessThan(400)
  })

  test('leave no room for another download', async () => {
    const { transfers, serverId } = await queueOffline(10_000)
    await expect(transfers.download(serverId, fileEntries(1))).rejects.toThrow('up to 10,000')
  })

  test('leave no room for an upload', async () => {
    const app = await queueOffline(10_000)
    await expect(app.upload({ 'a.txt': '' })).rejects.toThrow('up to 10,000')
  })
})

describe('the stored list', () => {
  test('refuses paths that would not fit in storage', async () => {
    await expect(queueOffline(1100, `/docs${'/folder'.repeat(570)}`)).rejects.toThrow('4 MiB')
  })

  test('takes no transfer that could not be stored', async () => {
    const app = await startTransfers()
    app.phone.storage.failsToWrite = true
    await Promise.allSettled([app.upload({ 'a.txt': '' })])
    expect(app.transfers.all()).toEqual([])
  })

  test('loses only the page that is damaged', async () => {
    const before = await queueOffline(150)
    before.phone.storage.items.set('transfers.0', '{"version":1,"da')
    const after = await restart(before)
    expect(after.transfers.all().map(({ id }) => id)).toEqual(before.ids.slice(100))
  })

  test('does not bring back rows that were cleared', async () => {
    const before = await queueOffline(150)
    await before.transfers.cancel(before.ids)
    await before.transfers.remove(before.ids)
    expect((await restart(before)).transfers.all()).toEqual([])
  })
})
