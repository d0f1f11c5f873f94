import { createCore } from '@/stores/createCore'

import { accessTo } from '../support/connect'
import { saveServer } from '../support/saveServer'
import { startCore } from '../support/startCore'
import { createTestPhone } from '../support/testPhone'

const NAS = { url: 'https://nas.example.org' }
const OTHER = { ...accessTo('https://other.example.org', 'owner'), name: 'Other' }

const serverNames = (core) => core.servers.store.getState().servers.map((server) => server.name)

let phone
beforeEach(async () => {
  phone = createTestPhone()
  await saveServer(phone, NAS)
})

test('the servers are back after a restart', async () => {
  expect(serverNames(await startCore(phone))).toEqual(['Home'])
})

test('everything stored carries a format version', () => {
  const texts = [...phone.storage.items.values(), ...phone.keychain.items.values()]

  expect(new Set(texts.map((text) => typeof JSON.parse(text).version))).toEqual(new Set(['number']))
})

test('a change before loading has ended is refused', async () => {
  const core = createCore(phone.services)

  await expect(core.servers.save('other', OTHER)).rejects.toThrow('not being saved')
})

describe.each([
  ['cut short', (text) => text.slice(0, -20)],
  ['of a newer version', (text) => text.replace('"version":1', '"version":2')],
])('a server list that is %s', (_fault, spoil) => {
  let spoilt, core
  beforeEach(async () => {
    spoilt = spoil(phone.storage.items.get('servers'))
    phone.storage.items.set('servers', spoilt)
    core = await startCore(phone)
  })

  test('is reported', () => {
    expect(core.lifecycle.store.getState()).toEqual({
      phase: 'unreadable',
      unreadable: ['server list'],
    })
  })

  test('is not overwritten by a change', async () => {
    await expect(core.servers.save('other', OTHER)).rejects.toThrow()

    expect(phone.storage.items.get('servers')).toBe(spoilt)
  })

  test('gives way to the last good copy if the user continues', async () => {
    await core.lifecycle.continueWithout()

    expect(serverNames(core)).toEqual(['Home'])
  })

  test('is still kept after the user has continued and made a change', async () => {
    await core.lifecycle.continueWithout()
    await core.servers.save('other', OTHER)

    expect([...phone.storage.items.values()]).toContain(spoilt)
  })
})

describe('storage that fails to read', () => {
  beforeEach(() => {
    phone.storage.failsToRead = true
  })

  test('is never written to, even if the user continues', async () => {
    const before = new Map(phone.storage.items)
    const core = await startCore(phone)

    await core.lifecycle.continueWithout()
    await expect(core.servers.save('other', OTHER)).rejects.toThrow()

    expect(phone.storage.items).toEqual(before)
  })

  test('is not taken for a fresh install', async () => {
    const before = new Map(phone.keychain.items)
    const core = await startCore(phone)

    await core.lifecycle.continueWithout()

    expect(phone.keychain.items).toEqual(before)
  })

  test('loads on another try once it works again', async () => {
    const core = await startCore(phone)
    phone.storage.failsToRead = false

    await core.lifecycle.start()

    expect(serverNames(core)).toEqual(['Home'])
  })
})

describe('a callback for when the app is ready', () => {
  test('is not called before stored data has been read', () => {
    const callback = jest.fn()

    createCore(phone.services).lifecycle.whenReady(callback)

    expect(callback).not.toHaveBeenCalled()
  })

  test('is called at once when it is added late', async () => {
    const { lifecycle } = await startCore(phone)
    const callback = jest.fn()

    lifecycle.whenReady(callback)

    expect(callback).toHaveBeenCalledTimes(1)
  })

  test('is not called after the app has stopped', async () => {
    const { lifecycle } = await startCore(phone)
    const callback = jest.fn()
    lifecycle.stop()

    lifecycle.whenReady(callback)

    expect(callback).not.toHaveBeenCalled()
  })
})
