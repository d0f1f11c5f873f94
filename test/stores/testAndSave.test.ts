import { createTestAndSave, type TestAndSave } from '@/stores/servers/testAndSave'

import { ACCOUNTS } from '../../dev/fakeNas'
import { createCertificate } from '../../dev/tls/certificates'
import { accessAt, HOME_ADDRESS, PUBLIC_ADDRESS } from '../support/access'
import { createPhoneOn, placeStranger, startInternet } from '../support/internet'
import { startNas } from '../support/nas'
import { startCore } from '../support/startCore'

type Change = Partial<Parameters<TestAndSave>[0]>

const ID = 'home'
const SETTINGS = { ...accessAt(HOME_ADDRESS, { allowSelfSigned: true }), name: 'Home' }
const ROAMING = { ...SETTINGS, furtherAddresses: [PUBLIC_ADDRESS] }

/** A self-signed NAS, and a user who types the right password and trusts what is shown. */
async function start() {
  const nas = await startNas()
  const internet = await startInternet()
  const certificate = await createCertificate(['synology'])
  await internet.serve(HOME_ADDRESS, nas.listener, certificate)
  const phone = createPhoneOn(internet)
  const core = await startCore(phone)

  const shown: string[] = []
  const testAndSave = createTestAndSave(core, ID)
  /** Resolves to the outcome, or to the code or kind of the error. */
  const submit = (change: Change = {}) =>
    testAndSave({
      settings: SETTINGS,
      password: ACCOUNTS.owner.password,
      saveAnyway: false,
      signal: new AbortController().signal,
      async askToTrust({ sha256 }) {
        shown.push(sha256)
        return true
      },
      askAboutDuplicate: async () => undefined,
      ...change,
    }).then(
      ({ failure }) => (failure ? 'savedAnyway' : 'signedIn'),
      (error) => error.errorCode ?? error.kind,
    )
  const browse = () => core.connections.clientFor(ID).list('/docs')
  return { nas, internet, certificate, phone, core, shown, submit, browse }
}

describe('a failed test', () => {
  test('of an edit leaves the old login working', async () => {
    const { nas, submit, browse } = await start()
    await submit()
    await submit({ password: 'wrong' })
    nas.expireSessions()
    await expect(browse()).resolves.toEqual([])
  })

  test('of a new server leaves nothing in the keychain', async () => {
    const { phone, submit } = await start()
    await submit({ password: 'wrong' })
    expect([...phone.keychain.items]).toEqual([])
  })

  test('of the stored password stops the app from sending it again', async () => {
    const { nas, submit, browse } = await start()
    await submit()
    nas.setPassword('owner', 'changed')
    nas.expireSessions()
    await submit({ password: '' })
    await Promise.allSettled([browse()])
    expect(nas.logins.failedAt).toHaveLength(1)
  })
})

describe('a passed test', () => {
  test('saves no server when the keychain fails', async () => {
    const { phone, core, submit } = await start()
    phone.keychain.failsToWrite = true
    await submit()
    expect(core.servers.find(ID)).toBeUndefined()
  })

  test('leaves the old login working when the edit cannot be stored', async () => {
    const { phone, submit } = await start()
    await submit()
    phone.storage.failsToWrite = true
    await submit({ settings: ROAMING })
    const { credentials } = await startCore(phone)
    expect(await credentials.read({ ...SETTINGS, id: ID })).not.toBeNull()
  })

  test('does not undo an edit that another device made meanwhile', async () => {
    const { nas, core, submit } = await start()
    await submit()
    const login = nas.inject({ method: 'login' }, { kind: 'holdReply' })
    const submitting = submit()
    await login.reached
    await core.servers.save(ID, { ...SETTINGS, name: 'Attic' })
    login.release()
    expect([await submitting, core.servers.find(ID)?.name]).toEqual(['editedElsewhere', 'Attic'])
  })
})

test('wrong passwords that are typed one after another stop short of Auto Block', async () => {
  const { nas, submit } = await start()
  for (let tries = 1; tries <= 10; tries += 1) await submit({ password: `wrong ${tries}` })
  expect(nas.logins.failedAt).toHaveLength(6)
})

describe('saving anyway', () => {
  test('keeps a password that could not be tried, for when the NAS is back', async () => {
    const { nas, submit, browse } = await start()
    nas.setReachability('dropping')
    await submit({ saveAnyway: true })
    nas.setReachability('up')
    await expect(browse()).resolves.toEqual([])
  })

  test('never leads to a second login with a refused password', async () => {
    const { nas, submit, browse } = await start()
    await submit({ password: 'wrong' })
    await submit({ password: 'wrong', saveAnyway: true })
    await Promise.allSettled([browse()])
    expect(nas.logins.failedAt).toHaveLength(1)
  })

  test('leaves a server whose password was refused as "Sign in failed"', async () => {
    const { submit, browse } = await start()
    await submit({ password: 'wrong', saveAnyway: true })
    await expect(browse()).rejects.toThrow('Sign in failed')
  })

  test('keeps a working password in place of one that was just refused', async () => {
    const { nas, submit, browse } = await start()
    await submit()
    await submit({ password: 'wrong', saveAnyway: true })
    nas.expireSessions()
    await expect(browse()).resolves.toEqual([])
  })

  test('saves nothing when the test is cancelled', async () => {
    const { nas, core, submit } = await start()
    const controller = new AbortController()
    const login = nas.inject({ method: 'login' }, { kind: 'holdRequest' })
    void login.reached.then(() => controller.abort())
    await submit({ saveAnyway: true, signal: controller.signal })
    expect(core.servers.find(ID)).toBeUndefined()
  })
})

describe('the stored password', () => {
  test('is enough for a new name', async () => {
    const { submit } = await start()
    await submit()
    expect(await submit({ settings: { ...SETTINGS, name: 'Attic' }, password: '' })).toBe(
      'signedIn',
    )
  })

  test.each([
    ['host', PUBLIC_ADDRESS],
    ['port', { port: 5000 }],
    ['scheme', { https: false }],
    ['username', { username: 'family' }],
    ['further address', ROAMING],
  ])('is not used with another %s, even to save anyway', async (_, edit) => {
    const { submit } = await start()
    await submit()
    const settings = { ...SETTINGS, ...edit }
    expect(await submit({ settings, password: '', saveAnyway: true })).toBe('passwordNeeded')
  })

  test('does not go to a new certificate', async () => {
    const { internet, submit } = await start()
    await submit()
    const asked = await placeStranger(internet, HOME_ADDRESS, await createCertificate(['synology']))
    await submit({ password: '' })
    expect([...asked]).toEqual([])
  })

  test('can be replaced without that counting as an edit of the server', async () => {
    const { nas, core, submit } = await start()
    await submit()
    const before = core.servers.find(ID)
    nas.setPassword('owner', 'changed')
    await submit({ password: 'changed' })
    expect(core.servers.find(ID)).toEqual(before)
  })
})

describe('a certificate', () => {
  test('gets no request when the user turns it down', async () => {
    const { nas, submit } = await start()
    await submit({ askToTrust: async () => false })
    expect(nas.requests).toEqual([])
  })

  test('is shown once, however many addresses and tries there are', async () => {
    const { nas, internet, certificate, shown, submit } = await start()
    await internet.serve(PUBLIC_ADDRESS, nas.listener, certificate)
    await submit({ settings: ROAMING, password: 'wrong' })
    await submit({ settings: ROAMING })
    expect(shown).toEqual([certificate.sha256])
  })

  test('stays pinned through an edit that is made away from its address', async () => {
    const { nas, internet, certificate, core, submit } = await start()
    await submit()
    await internet.remove(HOME_ADDRESS)
    await internet.serve(PUBLIC_ADDRESS, nas.listener)
    await submit({ settings: ROAMING })
    const credential = await core.credentials.read({ ...ROAMING, id: ID })
    expect(credential?.pins).toEqual({ '192.168.0.5:5001': certificate.sha256 })
  })

  test('loses its pin once a valid one has taken its place', async () => {
    const { nas, internet, core, submit } = await start()
    await submit()
    await internet.serve(HOME_ADDRESS, nas.listener)
    await submit()
    const credential = await core.credentials.read({ ...SETTINGS, id: ID })
    expect(credential?.pins).toEqual({})
  })

  test('is pinned in the keychain alone', async () => {
    const { phone, certificate, submit, browse } = await start()
    await submit({ settings: ROAMING })
    await browse()
    expect(JSON.stringify([...phone.storage.items])).not.toContain(certificate.sha256)
  })
})
