import { omit } from 'es-toolkit'

import { planUpload, readCloud } from '@/lib/cloud/cloudItems'

import { idOf, manyRecords, serverList, serverRecord } from '../../support/serverRecords'

const KEY = `srv.${idOf(1)}`

const upload = (list, items = {}) => planUpload(list, readCloud(items))
const itemsOf = (records) => upload(serverList(records)).items
const textOf = (data, version = 1) => JSON.stringify({ version, data })

describe('what is sent', () => {
  test('a server goes under its own key, without its last use or any unlisted field', () => {
    const record = { ...serverRecord(1, { lastUsedAt: 5 }), password: 'secret' }

    expect(JSON.parse(itemsOf([record])[KEY])).toEqual({
      version: 1,
      data: omit(serverRecord(1), ['lastUsedAt']),
    })
  })

  test('a tombstone contains no name, address or username', () => {
    const items = itemsOf([serverRecord(1, { deleted: true })])

    expect(JSON.parse(items[KEY]).data).toEqual({ id: idOf(1), updatedAt: 1000, deleted: true })
  })

  test('quick-share settings that were never changed are not sent', () => {
    expect(upload(serverList([])).items).toEqual({})
  })

  test('what the cloud already has is not sent again', () => {
    const list = serverList([serverRecord(1), serverRecord(2, { deleted: true })], { updatedAt: 5 })

    expect(upload(list, upload(list).items).items).toEqual({})
  })
})

describe.each([
  ['is cut short', textOf(serverRecord(1)).slice(0, -9)],
  ['has a newer format', textOf(serverRecord(1), 2)],
  ["lies under another record's key", textOf(serverRecord(2))],
  ['hides a second host', textOf(serverRecord(1, { host: 'nas.example@other.example' }))],
  ['has no host', textOf(serverRecord(1, { host: null }))],
  ['has the port 65536', textOf(serverRecord(1, { port: 65_536 }))],
  ['has a name of 41 characters', textOf(serverRecord(1, { name: 'n'.repeat(41) }))],
  ['has a bad relay ID', textOf(serverRecord(1, { connType: 'relay', relayId: '../x' }))],
  [
    'has a bad further address',
    textOf(serverRecord(1, { furtherAddresses: [{ host: 'a b', port: 1 }] })),
  ],
  ['has a stamp past any date', textOf(serverRecord(1, { updatedAt: 1e300 }))],
])('a cloud record that %s', (_fault, text) => {
  test('is not taken in', () => {
    expect(readCloud({ [KEY]: text })).toMatchObject({ records: [], unreadableKeys: [KEY] })
  })

  test('is not written over', () => {
    expect(upload(serverList([serverRecord(1)]), { [KEY]: text }).items).toEqual({})
  })
})

test('an id that is no UUID is not taken in', () => {
  const items = { 'srv.../x': textOf(serverRecord(1, { id: '../x' })) }

  expect(readCloud(items).records).toEqual([])
})

test('a quick-share folder that climbs out of its share is not taken in', () => {
  const settings = { defaultServerId: null, defaultFolder: '/docs/../home', updatedAt: 5 }

  expect(readCloud({ quickShare: textOf(settings) }).quickShare).toBeNull()
})

describe('limits', () => {
  test.each([
    [499, 0],
    [500, 1],
  ])('a cloud with %i records holds back %i of one more', (count, heldBack) => {
    const items = itemsOf(manyRecords(count, { deleted: true }))

    expect(upload(serverList([serverRecord(1)]), items).heldBack).toBe(heldBack)
  })

  test('a full cloud still takes a deletion', () => {
    const items = itemsOf([serverRecord(1), ...manyRecords(499, { deleted: true })])

    const sent = upload(serverList([serverRecord(1, { deleted: true })]), items).items

    expect(Object.keys(sent)).toEqual([KEY])
  })

  test('a server gets the last free key before a tombstone does', () => {
    const items = itemsOf([...manyRecords(500, { deleted: true }), serverRecord(1)])

    expect(Object.keys(items)).toContain(KEY)
  })

  test.each([
    [1536, 0],
    [1537, 1],
  ])('of one record of %i bytes, %i is held back', (bytes, heldBack) => {
    expect(upload(serverList([recordOfSize(bytes)])).heldBack).toBe(heldBack)
  })
})

/** Long addresses bring it near the size, and the username makes up the rest. */
function recordOfSize(bytes: number) {
  const host = Array(4).fill('h'.repeat(60)).join('.')
  const furtherAddresses = [1, 2, 3, 4].map((port) => ({ host, port }))
  const record = serverRecord(1, { furtherAddresses, username: 'u' })
  return { ...record, username: 'u'.repeat(1 + bytes - itemsOf([record])[KEY].length) }
}
