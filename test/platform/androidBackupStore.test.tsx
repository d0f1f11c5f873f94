import { androidBackupStore } from '@/platform/androidBackupStore'
import { needsPassword } from '@/stores/servers/credentialsStore'

import { afterTest } from '../support/cleanup'
import {
  placeFile,
  readFile,
  resetFileSystem,
} from '../support/doubles/fileSystem/nativeFileSystem'
import { eventually } from '../support/eventually'
import { saveServer } from '../support/saveServer'
import { startCore } from '../support/startCore'
import { createTestPhone } from '../support/testPhone'

jest.mock('expo-file-system', () => {
  const { nativeFileSystem } = jest.requireActual('../support/doubles/fileSystem/nativeFileSystem')
  const modules = jest.requireMock('expo-modules-core')
  jest.spyOn(modules, 'requireNativeModule').mockReturnValueOnce(nativeFileSystem)
  return jest.requireActual('expo-file-system')
})

// The one file that the backup rules name.
const SNAPSHOT = 'file:///app/documents/cloud-backup.json'
const PASSWORD = 'marker-password'

let core, serverId

beforeEach(async () => {
  afterTest(resetFileSystem)
  placeFile('file:///app/documents/other.txt', '')
  const phone = createTestPhone({ syncStore: androidBackupStore })
  serverId = await saveServer(phone, { url: 'https://nas.example' }, { password: PASSWORD })
  core = await startCore(phone)
  await core.cloudSync.syncNow()
})

/** Android puts the backed-up file in place before the app's first launch, and nothing else. */
async function installFresh(backup: string | Buffer) {
  core.lifecycle.stop()
  resetFileSystem()
  placeFile(SNAPSHOT, backup)
  const fresh = await startCore(createTestPhone({ syncStore: androidBackupStore }))
  await fresh.cloudSync.syncNow()
  return fresh
}

test('a backup restored into a fresh install brings back the servers and quick share', async () => {
  const quickShare = { defaultServerId: serverId, defaultFolder: '/video' }
  await core.servers.setQuickShare(quickShare)
  await core.cloudSync.syncNow()

  const { servers } = await installFresh(readFile(SNAPSHOT))

  expect(servers.store.getState()).toMatchObject({ servers: [{ host: 'nas.example' }], quickShare })
})

test('a restored server needs its password', async () => {
  const { servers, credentials } = await installFresh(readFile(SNAPSHOT))

  await eventually(() =>
    expect(needsPassword(credentials.store.getState(), servers.find(serverId))).toBe(true),
  )
})

test('the snapshot contains no password', () => {
  expect(String(readFile(SNAPSHOT))).not.toContain(PASSWORD)
})

test('a damaged snapshot is written afresh', async () => {
  const intact = readFile(SNAPSHOT)
  placeFile(SNAPSHOT, intact.subarray(0, 20))

  await core.cloudSync.syncNow()

  expect(readFile(SNAPSHOT)).toEqual(intact)
})

test('turning the backup off removes the snapshot', async () => {
  core.cloudSync.turnOff()
  await core.cloudSync.syncNow()

  expect(() => readFile(SNAPSHOT)).toThrow('ENOENT')
})
