import { format } from 'date-fns/format'

import { headlineOf } from '@/lib/status/judgeServer'

import { ACCOUNTS } from '../../dev/fakeNas'
import { eventually } from '../support/eventually'
import { startNas } from '../support/nas'
import { startCore, startCoreWith } from '../support/startCore'

const MINUTE_MS = 60_000
const STORAGE = { api: 'CGI.Storage' }

let nas
beforeEach(async () => (nas = await startNas()))

async function startAndCheck(account?) {
  const started = await startCoreWith(nas, account)
  await started.core.statuses.check(started.serverId)
  return started
}

const headlineIn = (core, serverId, now = Date.now()) =>
  headlineOf(core.statuses.lastKnown.getState()[serverId], now, core.services.locale())

async function readHeadline(account?) {
  const { core, serverId } = await startAndCheck(account)
  return headlineIn(core, serverId)
}

describe('a server’s line', () => {
  test.each([
    [{ volumeStatus: 'has_acceptable_disk' }, 'ok', 'No problems found'],
    [{ volumeStatus: 'background' }, 'ok', 'No problems found'],
    [{ poolStatus: 'background_scrubbing' }, 'ok', 'No problems found'],
    [{ volumeStatus: 'attention' }, 'caution', 'Volume 1: attention'],
    [{ volumeStatus: 'has_unverified_disk' }, 'caution', 'Volume 1: has unverified disk'],
    [{ volumeStatus: 'brand_new' }, 'caution', 'Volume 1: brand new'],
    [{ poolStatus: 'degrade' }, 'error', 'Storage pool 1: degraded'],
    [{ cacheStatus: 'crashed' }, 'error', 'SSD cache 1: crashed'],
    [{ disks: [{ name: 'Drive 3', status: 'warning' }] }, 'caution', 'Drive 3: warning'],
    [{ isTooHot: true, volumeStatus: 'attention' }, 'error', 'The NAS is too hot · 1 more'],
  ])('for %j ranks as %s', async (facts, severity, text) => {
    Object.assign(nas.system, facts)

    expect(await readHeadline()).toEqual({ severity, text })
  })

  test('names a volume that is nearly full', async () => {
    Object.assign(nas.space, { totalBytes: 100, freeBytes: 5 })

    expect(await readHeadline()).toEqual({ severity: 'error', text: 'Volume 1 is 95% full' })
  })

  test('gives the last backup and the downloads when all is well', async () => {
    const lastRunAt = Date.now()
    nas.packages.HyperBackup = 'running'
    nas.system.backups = [{ name: 'Photos', result: 'done', lastRunAt }]
    const tasks = [{ status: 'downloading' }, { status: 2 }, { status: 'paused' }]
    nas.inject({ api: 'DownloadStation.Task' }, { kind: 'data', data: { tasks } })

    const { core, serverId } = await startAndCheck()

    const text = `Backed up ${format(lastRunAt, 'HH:mm')} · 2 downloading`
    expect(headlineIn(core, serverId, lastRunAt)).toEqual({ severity: 'ok', text })
  })

  test('is not green for an account that cannot see a crashed drive', async () => {
    nas.system.disks[0].status = 'crashed'

    expect((await readHeadline(ACCOUNTS.family)).severity).toBe('unknown')
  })

  test.each([
    ['storage is refused', { kind: 'error', code: 117 }],
    ['a drive is unreadable', { kind: 'oddField', field: 'disks.0.status' }],
  ])('is not green when %s', async (_case, fault) => {
    nas.inject(STORAGE, fault)

    expect((await readHeadline()).severity).toBe('unknown')
  })

  test('is no longer green once it is old', async () => {
    const { core, serverId } = await startAndCheck()

    expect(headlineIn(core, serverId, Date.now() + 60 * MINUTE_MS).severity).toBe('unknown')
  })
})

describe('the last known status', () => {
  beforeEach(() => (nas.system.disks[2].status = 'warning'))

  test('is there at the next launch', async () => {
    const { phone, core, serverId } = await startAndCheck()
    core.lifecycle.stop()

    expect(headlineIn(await startCore(phone), serverId).text).toBe('Drive 3: warning')
  })

  test('outlasts a check that is cut off', async () => {
    const { core, serverId } = await startAndCheck()
    nas.inject(STORAGE, { kind: 'dropBefore' }, Infinity)

    await core.statuses.check(serverId)

    expect(headlineIn(core, serverId).text).toBe('Drive 3: warning')
  })

  test('goes with its server', async () => {
    const { core, serverId } = await startAndCheck()

    await core.servers.remove(serverId)

    await eventually(() => expect(core.statuses.lastKnown.getState()).toEqual({}))
  })
})

describe('a check', () => {
  test('is not repeated within the given time, even after a restart', async () => {
    const { phone, core, serverId } = await startAndCheck()
    core.lifecycle.stop()

    await (await startCore(phone)).statuses.check(serverId, 5 * MINUTE_MS)

    expect(nas.callsTo(STORAGE.api)).toHaveLength(1)
  })

  test('never asks for a one-time code, even on the active server', async () => {
    const { core } = await startAndCheck(ACCOUNTS.twoFactor)

    expect(core.codePrompts.store.getState().waiting).toEqual([])
  })

  test('never repeats a refused login', async () => {
    nas.setPassword('owner', 'changed')
    const { core, serverId } = await startAndCheck()

    await core.statuses.check(serverId)

    expect(nas.logins.failedAt).toHaveLength(1)
  })

  test('leaves a stopped Download Station alone', async () => {
    nas.packages.DownloadStation = 'stopped'

    await startAndCheck()

    expect(nas.callsTo('DownloadStation.Task')).toEqual([])
  })
})
