import { sumBy } from 'es-toolkit'

import { restart, startTransfers } from './startTransfers'
import { eventually } from '../../support/eventually'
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

  test('take less than 3 MB', async () => {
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

  test('takes a transfer though old changes cannot be removed', async () => {
    const app = await queueOffline(1)
    await app.transfers.cancel(app.ids)
    app.phone.storage.removeItem = () => Promise.reject(new Error('The store is not available'))
    expect(await app.upload({ 'a.txt': '' })).toHaveLength(1)
  })

  test('holds an upload back while its start cannot be stored', async () => {
    const app = await startTransfers()
    app.phone.setOnline(false)
    await app.upload({ 'a.txt': 'text' })
    app.phone.storage.failsToWrite = true
    app.phone.setOnline(true)
    const reason = () => app.transfers.waitReasons.getState()[app.serverId]
    await eventually(() => expect(reason()?.errorCode).toBe('storageFailed'))

    app.phone.storage.failsToWrite = false

    expect(await app.settled()).toEqual(['done'])
  })

  test('keeps a Cancel made while storage was full, once there is room', async () => {
    const before = await queueOffline(1)
    const { storage } = before.phone
    storage.failsToWrite = true
    await expect(before.transfers.cancel(before.ids)).rejects.toThrow('free space')
    const pageBefore = storage.items.get('transfers.0')

    storage.failsToWrite = false
    await eventually(() => expect(storage.items.get('transfers.0')).not.toBe(pageBefore))

    expect((await restart(before)).states()).toEqual(['cancelled'])
  })

  test('loses only the page that is damaged', async () => {
    const before = await queueOffline(150)
    before.phone.storage.items.set('transfers.0', '{"version":1,"da')
    const after = await restart(before)
    expect(after.transfers.all().map(({ id }) => id)).toEqual(before.ids.slice(100))
  })

  test('keeps changes that no page holds yet', async () => {
    const before = await queueOffline(150)
    for (const id of before.ids.slice(0, 130)) await before.transfers.cancel([id])
    expect((await restart(before)).states()).toEqual(before.states())
  })

  test('keeps no path of a row that was cleared', async () => {
    const { transfers, ids, phone } = await queueOffline(1)
    await transfers.cancel(ids)
    await transfers.remove(ids)
    expect([...phone.storage.items.values()].join()).not.toContain(USUAL_FOLDER)
  })

  test('does not bring back rows that were cleared', async () => {
    const before = await queueOffline(150)
    await before.transfers.cancel(before.ids)
    await before.transfers.remove(before.ids)
    expect((await restart(before)).transfers.all()).toEqual([])
  })
})

describe('a queued upload whose page cannot be read at launch', () => {
  async function launchWithReadErrors(count: number) {
    const before = await startTransfers()
    before.phone.setOnline(false)
    await before.upload({ 'a.txt': 'text' })

    const { storage } = before.phone
    const { getItem } = storage
    const errors = { left: count }
    storage.getItem = async (key) => {
      if (key !== 'transfers.0' || errors.left === 0) return getItem(key)
      errors.left -= 1
      throw new Error('The store is not available')
    }
    return { ...(await restart(before)), errors }
  }

  test.each([1, 2])('arrives after %i passing errors', async (count) => {
    const app = await launchWithReadErrors(count)
    app.phone.setOnline(true)
    await app.settled()
    expect(app.onNas()).toEqual({ 'a.txt': 'text' })
  })

  test('arrives after the next launch, with what was queued meanwhile', async () => {
    const unread = await launchWithReadErrors(Infinity)
    await unread.upload({ 'b.txt': 'other' })
    unread.errors.left = 0

    const app = await restart(unread)
    app.phone.setOnline(true)
    await app.settled()
    expect(app.onNas()).toEqual({ 'a.txt': 'text', 'b.txt': 'other' })
  })
})
