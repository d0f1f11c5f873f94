import { readListFile, writeListFile } from '@/lib/cloud/listFile'
import { toSyncedRecord } from '@/lib/cloud/syncedRecords'

import { manyRecords, serverList, serverRecord } from '../../support/serverRecords'

const RELAY = { name: '事務所', connType: 'relay', relayId: 'office', host: null } as const
const LIST = serverList([serverRecord(1), serverRecord(2, RELAY)], { updatedAt: 5 })
const FILE = writeListFile(LIST)

test('an exported list reads back whole', () => {
  expect(readListFile(FILE)).toEqual({
    records: LIST.records.map(toSyncedRecord),
    quickShare: LIST.quickShare,
    problems: [],
  })
})

test('an export leaves deleted servers out', () => {
  const file = writeListFile(serverList([serverRecord(1, { deleted: true })]))

  expect(JSON.parse(file).servers).toEqual([])
})

test.each([
  ['a byte order mark', `\ufeff${FILE}`],
  ['Windows line ends', FILE.replaceAll('\n', '\r\n')],
  ['blank lines around it', `\n\n${FILE}\n\n`],
  ['a host retyped in capitals', FILE.replace('nas.example', ' NAS.Example ')],
])('a file with %s reads the same', (_change, text) => {
  expect(readListFile(text)).toEqual(readListFile(FILE))
})

test.each([
  ['is empty', '', 'not a server list'],
  ['is cut short', FILE.slice(0, -40), 'damaged'],
  ['is other JSON', '{"version":1,"servers":[]}', 'not a server list'],
  ['has no list of servers', '{"format":"farbay-servers","version":1}', 'damaged'],
  ['has a newer format', FILE.replace('"version": 1', '"version": 2'), 'newer version'],
])('a file that %s is refused', (_fault, text, message) => {
  expect(() => readListFile(text)).toThrow(message)
})

describe.each([
  ['"port": 5001', '"port": 0', 'Server 1: A port is a number from 1 to 65535'],
  ['"https": true', '"https": "yes"', 'Server 1: “https” is missing or not valid'],
  ['"deleted": false', '"deleted": true', 'Server 1: “deleted” is missing or not valid'],
])('an entry with %s changed to %s', (good, bad, problem) => {
  test('is left out', () => {
    expect(readListFile(FILE.replace(good, bad)).records).toMatchObject([RELAY])
  })

  test('is named among the problems', () => {
    expect(readListFile(FILE.replace(good, bad)).problems).toEqual([problem])
  })
})

test('a file of 500 records is read', () => {
  expect(readListFile(writeListFile(serverList(manyRecords(500)))).records).toHaveLength(500)
})

test('a file of 501 records is refused', () => {
  expect(() => readListFile(writeListFile(serverList(manyRecords(501))))).toThrow('500 records')
})
