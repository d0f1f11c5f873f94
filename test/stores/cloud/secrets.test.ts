import { needsPassword } from '@/stores/servers/credentialsStore'

import { startDevice, syncAll } from '../../support/cloudDevice'
import { eventually } from '../../support/eventually'
import { createMemoryCloud } from '../../support/memoryCloud'
import { saveServer } from '../../support/saveServer'

const PASSWORD = 'marker-password'

// Nothing is really sent: the phone's transport only notes each request.
let http, device, other, serverId

beforeEach(async () => {
  const cloud = createMemoryCloud()
  http = jest.fn().mockRejectedValue(new Error('No network'))
  device = await startDevice(cloud, { http })
  serverId = await saveServer(device.phone, { url: 'https://nas.example' }, { password: PASSWORD })
  await device.restart()
  other = await startDevice(cloud)
  await syncAll(device, other)
})

async function editElsewhere(changes) {
  await other.core.servers.save(serverId, { ...other.core.servers.find(serverId), ...changes })
  await syncAll(other, device)
}

const isPasswordNeeded = ({ core }) =>
  needsPassword(core.credentials.store.getState(), core.servers.find(serverId))

describe.each([
  ['host', { host: 'other.example' }],
  ['port', { port: 8443 }],
  ['HTTPS switch', { https: false }],
  ['self-signed switch', { allowSelfSigned: true }],
  ['username', { username: 'family' }],
  ['further addresses', { furtherAddresses: [{ host: 'other.example', port: 5001 }] }],
  ['connection type', { connType: 'relay', relayId: 'other', host: null, port: 5001 }],
])('after another device changes the %s', (_field, changes) => {
  beforeEach(() => editElsewhere(changes))

  test('the server needs its password', () => {
    expect(isPasswordNeeded(device)).toBe(true)
  })

  test('a call sends nothing', async () => {
    await Promise.allSettled([device.core.connections.clientFor(serverId).list('/')])

    expect(http).not.toHaveBeenCalled()
  })
})

test('a new name from another device leaves the password in use', async () => {
  await editElsewhere({ name: 'Attic' })

  expect(isPasswordNeeded(device)).toBe(false)
})

test("a deletion on another device removes the password from this one's keychain", async () => {
  await other.core.servers.remove(serverId)

  await eventually(() =>
    expect([...device.phone.keychain.items.values()].join()).not.toContain(PASSWORD),
  )
})
