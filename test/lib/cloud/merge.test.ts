import { mergeLists } from '@/lib/cloud/merge'
import { toSyncedRecord } from '@/lib/cloud/syncedRecords'

import { idOf, manyRecords, serverList, serverRecord } from '../../support/serverRecords'

function merge(local, incoming) {
  return mergeLists(serverList(local), { records: incoming.map(toSyncedRecord), quickShare: null })
}

test.each([
  ['a newer edit wins', { name: 'Here' }, { name: 'There', updatedAt: 1001 }, { name: 'There' }],
  ['an older edit loses', { name: 'Here' }, { name: 'There', updatedAt: 999 }, { name: 'Here' }],
  ['an older tombstone wins', {}, { deleted: true, updatedAt: 1 }, { deleted: true }],
  ['a newer edit revives nothing', { deleted: true }, { updatedAt: 9999 }, { deleted: true }],
  ['the last use stays as it is here', { lastUsedAt: 5 }, { updatedAt: 1001 }, { lastUsedAt: 5 }],
])('%s', (_rule, own, theirs, expected) => {
  const { list } = merge([serverRecord(1, own)], [serverRecord(1, theirs)])

  expect(list.records).toMatchObject([expected])
})

test('two edits with one stamp end the same on both devices', () => {
  const first = [serverRecord(1, { name: 'First' })]
  const second = [serverRecord(1, { name: 'Second' })]

  expect(merge(first, second).list).toEqual(merge(second, first).list)
})

test('a merge with nothing new returns the list itself', () => {
  const local = serverList([serverRecord(1), serverRecord(2)])

  const { list } = mergeLists(local, { ...local, records: [toSyncedRecord(serverRecord(1))] })

  expect(list).toBe(local)
})

test('a tombstone that arrives before its server keeps that server out', () => {
  const { list } = merge([], [serverRecord(1, { deleted: true })])

  expect(merge(list.records, [serverRecord(1)]).list.records).toMatchObject([{ deleted: true }])
})

test.each([
  ['newer', 6, '/there'],
  ['older', 4, '/here'],
])('of two quick-share settings the newer wins, when theirs is %s', (_age, updatedAt, folder) => {
  const local = serverList([], { defaultFolder: '/here', updatedAt: 5 })
  const quickShare = { defaultServerId: idOf(1), defaultFolder: '/there', updatedAt }

  expect(mergeLists(local, { records: [], quickShare }).list.quickShare.defaultFolder).toBe(folder)
})

test.each([
  [49, 'added'],
  [50, 'noRoom'],
])('beside %i servers, the outcome for a new one is %s', (count, outcome) => {
  const { report } = merge(manyRecords(count), [serverRecord(1)])

  expect(report.servers).toEqual([{ name: 'Home', outcome }])
})

test('a deletion makes room for a server that arrives with it', () => {
  const incoming = [serverRecord(1), serverRecord(1000, { deleted: true })]

  expect(merge(manyRecords(50), incoming).report.servers).toMatchObject([{ outcome: 'added' }])
})

test.each([500, 501])('of %i unknown tombstones, 500 are kept', (count) => {
  expect(merge([], manyRecords(count, { deleted: true })).list.records).toHaveLength(500)
})
