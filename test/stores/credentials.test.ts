import { needsPassword } from '@/stores/servers/credentialsStore'

import { ACCOUNTS } from '../../dev/fakeNas'
import { eventually } from '../support/eventually'
import { startNas } from '../support/nas'
import { saveServer } from '../support/saveServer'
import { startCore, startCoreWith } from '../support/startCore'

let nas, phone, core, serverId, client
beforeEach(async () => {
  nas = await startNas()
  ;({ phone, core, serverId, client } = await startCoreWith(nas))
})

async function restart() {
  core.lifecycle.stop()
  core = await startCore(phone)
}

const listDocs = (id = serverId) => core.connections.clientFor(id).list('/docs')
const keychainText = () => [...phone.keychain.items.values()].join()

test('after a restart the first rows take one request', async () => {
  await listDocs()
  await eventually(() => expect(core.identities.nasIdOf(serverId)).not.toBeNull())
  await restart()
  const requestsSoFar = nas.requests.length

  await listDocs()

  expect(nas.requests).toHaveLength(requestsSoFar + 1)
})

test('a refused password stays refused after a restart', async () => {
  nas.setPassword(ACCOUNTS.owner.username, 'changed')
  await expect(listDocs()).rejects.toThrow()
  await restart()

  await expect(listDocs()).rejects.toThrow('Sign in failed. Wrong username or password.')

  expect(nas.logins.failedAt).toHaveLength(1)
})

test('a slow refusal of the old password does not mark a new one as refused', async () => {
  const server = core.servers.find(serverId)
  const { account } = await core.credentials.read(server)
  nas.setPassword(account.username, 'changed')
  const login = nas.inject({ api: 'API.Auth' }, { kind: 'holdReply' })
  const listing = client.list('/docs')
  await login.reached

  await core.credentials.write(server, { account: { ...account, password: 'changed' }, pins: {} })
  login.release()
  await expect(listing).rejects.toThrow()

  expect(await listDocs()).toEqual([])
})

test('two accounts on one host keep their own sessions', async () => {
  const familyId = await saveServer(phone, nas, ACCOUNTS.family)
  await restart()

  await listDocs()
  await listDocs(familyId)

  const [first, second] = nas.callsTo('FileStation.List', 'list')
  expect(first.headers.cookie).not.toBe(second.headers.cookie)
})

describe('a locked keychain', () => {
  beforeEach(async () => {
    phone.keychain.failsToRead = true
    await restart()
    await expect(listDocs()).rejects.toThrow('Unlock the device')
  })

  test('does not read as a missing password', () => {
    expect(needsPassword(core.credentials.store.getState(), core.servers.find(serverId))).toBe(
      false,
    )
  })

  test('gives the password once it is unlocked', async () => {
    phone.keychain.failsToRead = false

    expect(await listDocs()).toEqual([])
  })
})

test('deleting a server removes its secrets', async () => {
  await core.servers.remove(serverId)

  await eventually(() => expect(keychainText()).not.toContain(ACCOUNTS.owner.password))
})

test('deleting a server ends its session', async () => {
  await listDocs()

  await core.servers.remove(serverId)

  await eventually(() => expect(nas.sessions.size).toBe(0))
})

test.each([
  [false, false],
  [true, true],
])('version 1 with refused: %s gives needsPassword: %s', async (refused, expected) => {
  const key = `credential.${serverId}`
  const { data } = JSON.parse(phone.keychain.items.get(key))
  const account = { ...data.account, refusal: undefined, refused }
  phone.keychain.items.set(key, JSON.stringify({ version: 1, data: { ...data, account } }))
  await restart()

  const server = core.servers.find(serverId)
  await core.credentials.read(server)

  expect(needsPassword(core.credentials.store.getState(), server)).toBe(expected)
})

test('a fresh install removes the secrets that an earlier one left', async () => {
  phone.storage.items.clear()

  await restart()

  expect(keychainText()).not.toContain(ACCOUNTS.owner.password)
})
