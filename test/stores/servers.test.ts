import { accessTo } from '../support/connect'
import { eventually } from '../support/eventually'
import { startCore } from '../support/startCore'
import { createTestPhone } from '../support/testPhone'

const HOME = { ...accessTo('https://nas.example.org', 'owner'), name: 'Home' }

let phone, servers
beforeEach(async () => {
  phone = createTestPhone()
  servers = (await startCore(phone)).servers
  await servers.save('home', HOME)
})

const storedText = () => [...phone.storage.items.values()].join()

test('opening a server does not count as an edit', async () => {
  const { updatedAt } = servers.find('home')

  await servers.markUsed('home')

  expect(servers.find('home')).toMatchObject({ updatedAt, lastUsedAt: expect.any(Number) })
})

test('a deleted server leaves a tombstone', async () => {
  await servers.remove('home')

  expect(servers.store.getState()).toMatchObject({
    servers: [],
    records: [{ id: 'home', deleted: true }],
  })
})

test('nothing of a deleted server stays in storage', async () => {
  await servers.remove('home')

  expect(storedText()).not.toMatch(/Home|nas\.example|owner/)
})

test('a tombstone of version 1 loses its name, address and username', async () => {
  const list = phone.storage.items.get('servers')
  phone.storage.items.set('servers', list.replace('"deleted":false', '"deleted":true'))

  await startCore(phone)

  await eventually(() => expect(storedText()).not.toMatch(/Home|nas\.example|owner/))
})

test('an edit does not revive a deleted server', async () => {
  await servers.remove('home')

  await expect(servers.save('home', HOME)).rejects.toThrow('has been deleted')
})

test('a server that could not be stored is not shown as saved', async () => {
  phone.storage.failsToWrite = true

  await expect(servers.save('other', HOME)).rejects.toThrow('could not be saved')

  expect(servers.find('other')).toBeUndefined()
})

test('the 50th server is the last', async () => {
  for (let count = 2; count <= 50; count += 1) await servers.save(`server-${count}`, HOME)

  await expect(servers.save('server-51', HOME)).rejects.toThrow('up to 50 servers')
})
