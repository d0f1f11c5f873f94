import { acceptChange } from '@/stores/servers/acceptChange'
import { createTestAndSave } from '@/stores/servers/testAndSave'

import { ACCOUNTS } from '../../../dev/fakeNas'
import { accessAt, HOME_ADDRESS, PUBLIC_ADDRESS } from '../../support/access'
import { LINK, linksOn } from '../../support/downloadStation'
import { eventually } from '../../support/eventually'
import { createPhoneOn, startInternet } from '../../support/internet'
import { startNas } from '../../support/nas'
import { saveServer } from '../../support/saveServer'
import { startCore } from '../../support/startCore'

const HOME = { ...accessAt(HOME_ADDRESS), name: 'Home' }
const MOVED = { ...HOME, ...PUBLIC_ADDRESS }

let nas, internet, phone, core, serverId
beforeEach(async () => {
  nas = await startNas()
  internet = await startInternet()
  await internet.serve(HOME_ADDRESS, nas.listener)
  phone = createPhoneOn(internet)
  serverId = await saveServer(phone, nas, HOME)
  core = await startCore(phone)
})

const listDocs = () => core.connections.clientFor(serverId).list('/docs')
const favourites = () => core.favourites.store.getState()[serverId]

async function useHome() {
  await core.favourites.add({ serverId, path: '/docs' })
  await eventually(() => expect(core.identities.nasIdOf(serverId)).not.toBeNull())
}

function submit(id, settings, changes = {}) {
  return createTestAndSave(
    core,
    id,
  )({
    settings,
    password: ACCOUNTS.owner.password,
    saveAnyway: false,
    askToTrust: async () => false,
    askAboutDuplicate: async () => 'separate',
    signal: core.lifecycle.signal,
    ...changes,
  })
}

test('the first rows do not wait for the NAS to say which it is', async () => {
  nas.inject({ api: 'DSM.Info' }, { kind: 'holdRequest' })

  expect(await listDocs()).toEqual([])
})

test('the serial number itself is not stored', async () => {
  await useHome()

  expect([...phone.storage.items.values()].join()).not.toContain(nas.serial)
})

test('two accounts on one NAS are known to be the same NAS', async () => {
  await useHome()

  await submit('family', { ...HOME, username: 'family' }, { password: ACCOUNTS.family.password })

  expect(core.identities.compareNas(serverId, 'family')).toBe('same')
})

test('another username hides the caches of the earlier account', async () => {
  await useHome()

  await submit(serverId, { ...HOME, username: 'family' }, { password: ACCOUNTS.family.password })

  expect(favourites()).toBeUndefined()
})

test('another username opens at the shared folders', async () => {
  await useHome()
  core.places.rememberFolder({ serverId, path: '/docs' })

  await submit(serverId, { ...HOME, username: 'family' }, { password: ACCOUNTS.family.password })

  expect(core.places.lastFolderOn(serverId).path).toBe('/')
})

describe('another NAS that takes over the address', () => {
  beforeEach(async () => {
    await useHome()
    nas.expireSessions()
    nas.decideFaultsWith(({ api }) =>
      api === 'SYNO.DSM.Info' ? { kind: 'oddField', field: 'serial', value: 'ANOTHER' } : undefined,
    )
  })

  const makeFolder = () => core.connections.clientFor(serverId).ensureFolder('/docs/new')

  test('is noticed after the sign-in', async () => {
    await listDocs()

    await eventually(() => expect(core.identities.changeOf(serverId)).toBe('different'))
  })

  test('is not changed by a write that comes first', async () => {
    await expect(makeFolder()).rejects.toMatchObject({ errorCode: 'serverChanged' })

    expect(nas.files.names('/docs')).toEqual([])
  })

  test('gets no write while it is too busy to say which it is', async () => {
    nas.inject({ api: 'DSM.Info' }, { kind: 'error', code: 109 }, Infinity)
    await listDocs()

    await expect(makeFolder()).rejects.toThrow(/busy/)
  })

  test('gets no write if the app ended before it could be checked', async () => {
    const check = nas.inject({ api: 'DSM.Info' }, { kind: 'holdRequest' })
    await listDocs()
    await check.reached
    core.lifecycle.stop()
    core = await startCore(phone)

    await expect(makeFolder()).rejects.toMatchObject({ errorCode: 'serverChanged' })
  })
})

describe('a new address of the same NAS', () => {
  beforeEach(async () => {
    await internet.serve(PUBLIC_ADDRESS, nas.listener)
    await useHome()
  })

  test('needs no answer from the user', async () => {
    await submit(serverId, MOVED)

    expect(await listDocs()).toEqual([])
  })

  test('that arrives from elsewhere hides the caches', async () => {
    await core.servers.save(serverId, MOVED)

    expect(favourites()).toBeUndefined()
  })

  test('gets them back at the sign-in', async () => {
    await core.servers.save(serverId, MOVED)

    await submit(serverId, MOVED)

    expect(favourites()).toHaveLength(1)
  })

  test('that is typed as a new server can join the saved one', async () => {
    await submit('new', MOVED, { askAboutDuplicate: async () => 'join' })
    await internet.remove(HOME_ADDRESS)

    expect([core.servers.find('new'), await listDocs()]).toEqual([undefined, []])
  })
})

describe('an address of another NAS', () => {
  let otherNas
  beforeEach(async () => {
    otherNas = await startNas()
    await internet.serve(PUBLIC_ADDRESS, otherNas.listener)
    await useHome()
  })

  test('gets no call until the user has answered, also after a restart', async () => {
    await submit(serverId, MOVED)
    core.lifecycle.stop()
    core = await startCore(phone)

    await expect(listDocs()).rejects.toMatchObject({ errorCode: 'serverChanged' })
  })

  test('that was saved without a test is checked before its first call', async () => {
    otherNas.setReachability('dropping')
    await submit(serverId, MOVED, { saveAnyway: true })
    otherNas.setReachability('up')

    await expect(listDocs()).rejects.toMatchObject({ errorCode: 'serverChanged' })
  })

  test('that does not tell its serial number is not taken for the same', async () => {
    otherNas.inject({ api: 'DSM.Info' }, { kind: 'error', code: 105 }, Infinity)

    await submit(serverId, MOVED)

    expect(core.identities.changeOf(serverId)).toBe('unknown')
  })

  test('starts without caches once the user has answered', async () => {
    await submit(serverId, MOVED)

    await acceptChange(core, serverId, 'continue')

    expect(favourites()).toBeUndefined()
  })

  describe('with an upload that was waiting', () => {
    beforeEach(async () => {
      nas.inject({ api: 'FileStation.Upload' }, { kind: 'dropBefore' }, Infinity)
      const files = [phone.files.picked('a.txt')]
      await core.transfers.upload({ serverId, path: '/docs' }, files, async () => undefined)
      await submit(serverId, MOVED)
      await eventually(() =>
        expect(core.transfers.waitReasons.getState()[serverId]?.errorCode).toBe('serverChanged'),
      )
    })

    test('gets it if the user says so', async () => {
      await acceptChange(core, serverId, 'continue')

      await eventually(() => expect(otherNas.files.names('/docs')).toEqual(['a.txt']))
    })

    test('does not get it if the user discards it', async () => {
      await acceptChange(core, serverId, 'discard')

      expect([core.transfers.all(), await listDocs()]).toEqual([[], []])
    })
  })

  test('does not get a waiting link that is discarded just as it is tried', async () => {
    const { outbox } = core.downloadStation
    nas.inject({ api: 'DownloadStation.Task' }, { kind: 'dropBefore' }, Infinity)
    await outbox.send({ serverId, path: '/downloads' }, [LINK])
    await submit(serverId, MOVED)
    await outbox.flush(serverId)

    await Promise.all([acceptChange(core, serverId, 'discard'), outbox.flush(serverId)])
    await outbox.flush(serverId)

    expect(linksOn(otherNas)).toEqual([])
  })

  test('loses nothing if the edit is taken back', async () => {
    await submit(serverId, MOVED)

    await submit(serverId, HOME)

    expect(favourites()).toHaveLength(1)
  })
})
