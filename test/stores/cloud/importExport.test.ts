import { writeListFile } from '@/lib/cloud/listFile'
import { exportServerList } from '@/stores/cloud/exportList'
import { importServerList } from '@/stores/cloud/importList'
import { needsPassword } from '@/stores/servers/credentialsStore'

import { afterTest } from '../../support/cleanup'
import { saveServer } from '../../support/saveServer'
import { idOf, serverList, serverRecord } from '../../support/serverRecords'
import { startCore } from '../../support/startCore'
import { createTestPhone } from '../../support/testPhone'

const PASSWORD = 'marker-password'

let phone, core, home
beforeEach(async () => {
  phone = createTestPhone()
  afterTest(phone.files.dispose)
  const serverId = await saveServer(phone, { url: 'https://nas.example' }, { password: PASSWORD })
  core = await startCore(phone)
  home = core.servers.find(serverId)
})

const fileOf = (...records) => writeListFile(serverList(records))
const edited = (changes) => ({ ...home, updatedAt: home.updatedAt + 1, ...changes })

const DECLINING = { askToRestore: async () => false, askAboutDuplicate: async () => undefined }
const RESTORING = { askToRestore: async () => true }
const savedNames = () => core.servers.store.getState().servers.map(({ name }) => name)

function importFile(content, answers = {}) {
  phone.files.pickNext({ name: 'farbay-servers.json', content })
  return importServerList(core, { ...DECLINING, ...answers })
}

test('an export hands the list to the share sheet as a named file', async () => {
  await exportServerList(core)

  const [{ name, content }] = phone.files.shared
  expect([name, String(content)]).toEqual(['farbay-servers.json', fileOf(home)])
})

test('an export contains no password', async () => {
  await exportServerList(core)

  expect(String(phone.files.shared[0].content)).not.toContain(PASSWORD)
})

test('an import is merged with the servers already saved', async () => {
  await importFile(fileOf(serverRecord(1, { name: 'Office' })))

  expect(core.servers.store.getState().servers).toMatchObject([
    { name: 'Home' },
    { name: 'Office' },
  ])
})

test.each([
  ['added', () => serverRecord(1)],
  ['updated', () => edited({ port: 8443 })],
  ['upToDate', () => home],
])('an import reports a server as %s', async (outcome, makeRecord) => {
  const report = await importFile(fileOf(makeRecord()))

  expect(report.servers).toEqual([{ name: 'Home', outcome }])
})

test('an import names a server that was deleted here earlier', async () => {
  await core.servers.remove(home.id)

  const report = await importFile(fileOf(home))

  expect(report.servers).toEqual([{ name: 'Home', outcome: 'deletedHere' }])
})

test('an import brings back a deleted server if the user agrees', async () => {
  await core.servers.remove(home.id)

  await importFile(fileOf(home), RESTORING)

  expect(savedNames()).toEqual(['Home'])
})

test('a second import of the file does not bring it back twice', async () => {
  await core.servers.remove(home.id)
  await importFile(fileOf(home), RESTORING)

  await importFile(fileOf(home), RESTORING)

  expect(savedNames()).toEqual(['Home'])
})

test('a NAS and account that are saved under another id are left out', async () => {
  const report = await importFile(fileOf({ ...home, id: idOf(1), name: 'NAS' }))

  expect(report.servers).toEqual([{ name: 'NAS', outcome: 'alreadySaved' }])
})

test('their further address can be added to the saved server', async () => {
  const furtherAddresses = [{ host: 'nas.local', port: 5001 }]

  await importFile(fileOf({ ...home, id: idOf(1), furtherAddresses }), {
    askAboutDuplicate: async () => 'join',
  })

  expect(core.servers.store.getState().servers).toMatchObject([{ id: home.id, furtherAddresses }])
})

describe('a file that an editor saved', () => {
  const text = fileOf(serverRecord(1, { name: 'Büro' }))

  test('as UTF-16 is read', async () => {
    await importFile(Buffer.from(`\ufeff${text}`, 'utf16le'))

    expect(savedNames()).toEqual(['Home', 'Büro'])
  })

  test.each([
    ['Windows-1252', Buffer.from(text, 'latin1')],
    ['UTF-16 with no byte order mark', Buffer.from(text, 'utf16le')],
  ])('as %s is refused for its encoding', async (_, bytes) => {
    await expect(importFile(bytes)).rejects.toThrow('Save it as UTF-8')
  })
})

test('an address that arrives in a file does not get the stored password', async () => {
  await importFile(fileOf(edited({ host: 'other.example' })))

  expect(needsPassword(core.credentials.store.getState(), core.servers.find(home.id))).toBe(true)
})

test('a bad file changes nothing', async () => {
  const before = core.servers.store.getState()

  await Promise.allSettled([importFile(fileOf(serverRecord(1)).slice(0, -30))])

  expect(core.servers.store.getState()).toBe(before)
})

test('a file that is not text gets a clear error', async () => {
  await expect(importFile(Buffer.from([0xff, 0xd8, 0xff, 0]))).rejects.toThrow('not a server list')
})

test('an import that cannot be stored is not reported as done', async () => {
  phone.storage.failsToWrite = true

  await expect(importFile(fileOf(serverRecord(1)))).rejects.toThrow('could not be saved')
})

test('a file of 1 MiB is read', async () => {
  await expect(importFile(fileOf(home).padEnd(2 ** 20))).resolves.toMatchObject({ problems: [] })
})

test('a file one byte over 1 MiB is refused', async () => {
  await expect(importFile(fileOf(home).padEnd(2 ** 20 + 1))).rejects.toThrow('over 1 MiB')
})

test('closing the picker imports nothing', async () => {
  expect(await importServerList(core, DECLINING)).toBeNull()
})
