import stored from './storedByVersion1.json'
import { startCore } from '../support/startCore'
import { createTestPhone } from '../support/testPhone'

// The JSON file is what users have on their phones. A new format takes a migration, not an edit.
let core
beforeEach(async () => {
  const phone = createTestPhone()
  phone.setOnline(false)
  for (const [place, items] of Object.entries(stored)) {
    for (const [key, value] of Object.entries(items))
      phone[place].items.set(key, JSON.stringify(value))
  }
  core = await startCore(phone)
})

test('a server keeps its password', async () => {
  const [server] = core.servers.store.getState().servers

  expect(await core.credentials.read(server)).toMatchObject({ account: { password: 'password' } })
})

test('the settings are kept', () => {
  expect(core.prefs.store.getState().viewMode).toBe('grid')
})

test('a running job is kept', () => {
  expect(core.files.jobs.getState().jobs).toMatchObject([{ batches: [{ paths: ['/docs/b.txt'] }] }])
})

test('a queued transfer is kept', async () => {
  await core.transfers.restored

  expect(core.transfers.all()).toMatchObject([{ remotePath: '/docs/a.txt', state: 'queued' }])
})

test('a queued link is kept', () => {
  const { entries } = core.downloadStation.outbox.store.getState()

  expect(entries).toMatchObject([{ link: 'https://mirror.example/a.iso', state: 'queued' }])
})
