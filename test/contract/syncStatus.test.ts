import { ACCOUNTS } from '../../dev/fakeNas'
import { connect } from '../support/connect'
import { eventually } from '../support/eventually'
import { PROFILES, startNas } from '../support/nas'

const PACKAGE_LIST = { api: 'Core.Package' }
const DRIVE_STATUS = { api: 'SYNO.SynologyDrive' }

let nas, client

async function signIn(profile, role) {
  nas = await startNas({ profile })
  client = await connect(nas.url, ACCOUNTS[role].username, ACCOUNTS[role].password)
}

const readDrive = () => client.serviceStatus('drive')

describe.each(PROFILES)('DSM %s', (profile) => {
  describe.each(['owner', 'family'])('for the %s account', (role) => {
    beforeEach(() => signIn(profile, role))

    test('with neither package, both services are not installed', async () => {
      const missing = { installed: false, running: false, state: 'notInstalled' }

      expect(await client.syncStatus()).toMatchObject([
        { service: 'drive', ...missing },
        { service: 'cloudStation', ...missing },
      ])
    })

    test.each([
      ['running', true],
      ['stopped', false],
    ])('Drive that was installed after the login and is %s reads so', async (state, running) => {
      nas.packages.SynologyDrive = state

      expect(await readDrive()).toMatchObject({ installed: true, running, state })
    })

    test('a look at everything causes no further login', async () => {
      Object.assign(nas.packages, { SynologyDrive: 'running', CloudSync: 'running' })

      await Promise.all([client.statusSummary(), client.systemLoad(), client.systemInfo()])

      expect(nas.callsTo('API.Auth', 'login')).toHaveLength(1)
    })

    test('an ended session costs one new login', async () => {
      nas.packages.SynologyDrive = 'running'
      nas.expireSessions()

      await Promise.all([client.syncStatus(), client.systemLoad(), client.storageHealth()])

      expect(nas.callsTo('API.Auth', 'login')).toHaveLength(2)
    })

    test('a package list that gets no answer is an error', async () => {
      nas.inject(PACKAGE_LIST, { kind: 'dropBefore' }, Infinity)

      await expect(client.syncStatus()).rejects.toMatchObject({ kind: 'unreachable' })
    })

    test('a package list that fails leaves the state unknown', async () => {
      nas.inject(PACKAGE_LIST, { kind: 'error', code: 117 })

      expect(await readDrive()).toMatchObject({ state: 'unknown' })
    })
  })

  describe('for an administrator', () => {
    beforeEach(async () => {
      await signIn(profile, 'owner')
      nas.packages.SynologyDrive = 'running'
    })

    test.each([
      ['3 connections', {}, false],
      ['0 connections', { connections: 0 }, false],
      ['Syncing is suspended · 3 connections', { isFrozen: true }, true],
      ['No folder is enabled for syncing · 3 connections', { hasNoFolder: true }, true],
    ])('the detail can be "%s"', async (detail, figures, needsAttention) => {
      Object.assign(nas.system.drive, figures)

      expect(await readDrive()).toMatchObject({ running: true, detail, needsAttention })
    })

    test('a count that cannot be read is left out', async () => {
      nas.inject({ api: 'SynologyDrive.Connection' }, { kind: 'error', code: 100 })

      expect(await readDrive()).toMatchObject({ running: true, detail: null })
    })

    test('a status call that gets no answer leaves the listed state as it is', async () => {
      nas.inject(DRIVE_STATUS, { kind: 'dropBefore' }, Infinity)

      expect(await readDrive()).toMatchObject({
        state: 'running',
        detail: expect.stringContaining('could not be read'),
      })
    })

    test('a starting package, which has no APIs yet, reads as starting', async () => {
      nas.packages.SynologyDrive = 'starting'

      expect(await readDrive()).toMatchObject({ installed: true, state: 'starting' })
    })

    test('a stopped package whose APIs are gone reads as stopped', async () => {
      nas.packages.SynologyDrive = 'stopped'
      nas.switches.hidesStoppedApis = true

      expect(await readDrive()).toMatchObject({ state: 'stopped' })
    })

    test('an unknown status word is shown as it is', async () => {
      nas.system.packageStatusWord = 'broken'

      expect(await readDrive()).toMatchObject({
        state: 'unknown',
        detail: 'Installed. DSM reports “broken”.',
      })
    })

    test('a refused package list makes no service read as not installed', async () => {
      nas.inject(PACKAGE_LIST, { kind: 'error', code: 105 })

      expect(await client.syncStatus()).toMatchObject([{ state: 'running' }, { state: 'unknown' }])
    })

    test('every request goes out before any is answered', async () => {
      await client.syncStatus()
      nas.requests.length = 0
      const held = nas.inject({}, { kind: 'holdReply' }, Infinity)

      const reading = client.syncStatus()

      await eventually(() =>
        expect(nas.requests.map(({ api }) => api).sort()).toEqual([
          'SYNO.API.Info',
          'SYNO.Core.Package',
          'SYNO.FileStation.Info',
          'SYNO.SynologyDrive',
          'SYNO.SynologyDrive.Connection',
        ]),
      )
      held.release()
      await reading
    })
  })

  describe('for an ordinary account, from which the package list hides a running Drive', () => {
    beforeEach(async () => {
      await signIn(profile, 'family')
      nas.packages.SynologyDrive = 'running'
    })

    test('without the right to use Drive, it is installed and its state unknown', async () => {
      nas.system.usersMayUseDrive = false

      expect(await readDrive()).toMatchObject({
        installed: true,
        state: 'unknown',
        detail: 'Installed. Sign in as an administrator to see its state.',
      })
    })

    test('a probe that gets no answer leaves it installed and its state unknown', async () => {
      nas.inject(DRIVE_STATUS, { kind: 'dropBefore' }, Infinity)

      expect(await readDrive()).toMatchObject({ installed: true, state: 'unknown' })
    })
  })

  describe('Cloud Sync', () => {
    beforeEach(async () => {
      await signIn(profile, 'owner')
      nas.packages.CloudSync = 'running'
    })

    test.each([
      [{ status: 'uptodate' }, 'Up to date', false],
      [{ status: 'syncing', unfinishedFiles: 2 }, 'Syncing · 2 files left', false],
      [{ status: 'uptodate', error: { code: -36, description: 'Quota' } }, 'Error: Quota', true],
      [{ status: 'uptodate', error: { code: -36, description: '' } }, 'Error -36', true],
      [{ status: 'uptodate', error: { code: 0, description: '' } }, 'Up to date', false],
      [{ status: 'unlinked' }, 'unlinked', true],
    ])('a connection with %j reads "%s"', async (link, condition, needsAttention) => {
      nas.system.cloudLinks = [{ name: 'Dropbox', ...link }]

      expect(await client.serviceStatus('cloudSync')).toMatchObject({
        needsAttention,
        links: [{ name: 'Dropbox', condition }],
      })
    })

    test('an error that is only in the log is not shown', async () => {
      const loggedErrors = [{ time: 100, fileName: 'old.txt' }]
      nas.system.cloudLinks = [{ name: 'Dropbox', status: 'uptodate', loggedErrors }]

      expect(await client.serviceStatus('cloudSync')).toMatchObject({ detail: '1 connection' })
    })
  })
})

test('an ordinary account that DSM 7 shows Drive to reads its state from the list', async () => {
  await signIn('7.2', 'family')
  nas.packages.SynologyDrive = 'running'
  Object.assign(nas.system, { packagesShownToUsers: ['SynologyDrive'], usersMayUseDrive: false })

  expect(await readDrive()).toMatchObject({ state: 'running' })
})

test('Cloud Station on DSM 6 is read although Drive fails', async () => {
  await signIn('6.2', 'owner')
  Object.assign(nas.packages, { SynologyDrive: 'running', CloudStation: 'running' })
  nas.inject(DRIVE_STATUS, { kind: 'html', status: 502 }, Infinity)

  const [, cloudStation] = await client.syncStatus()

  expect(cloudStation).toMatchObject({ running: true, detail: '2 connections' })
})
