import { attemptAsync } from 'es-toolkit'

import { systemClock } from '@/lib/clock'

import { ACCOUNTS, ONE_TIME_CODES } from '../../../dev/fakeNas'
import { eventually } from '../../support/eventually'
import { startNas } from '../../support/nas'
import { saveServer } from '../../support/saveServer'
import { startCore } from '../../support/startCore'
import { createTestPhone } from '../../support/testPhone'

const POLL_MS = 10_000
const FIVE_MINUTES_MS = 5 * 60_000

let nas, phone, core, serverId, now
beforeEach(async () => {
  now = Date.now()
  nas = await startNas()
  phone = createTestPhone({ clock: { ...systemClock, now: () => now } })
  serverId = await saveServer(phone, nas)
})

const listDocs = (id = serverId) => core.connections.clientFor(id).list('/docs')

describe('with a changed password and login answers that get lost', () => {
  let lostAnswers
  beforeEach(async () => {
    nas.setPassword('owner', 'changed')
    lostAnswers = nas.inject({ method: 'login' }, { kind: 'dropAfter' }, Infinity)
    core = await startCore(phone)
  })

  async function pollForFiveMinutes(beforeEachPoll: () => unknown = () => undefined) {
    for (const end = now + FIVE_MINUTES_MS; now < end; now += POLL_MS) {
      await beforeEachPoll()
      await attemptAsync(listDocs)
    }
  }

  async function restart() {
    core.lifecycle.stop()
    core = await startCore(phone)
  }

  test.each([
    ['polls', 3, undefined],
    ['restarts', 3, restart],
    ['changes of network', 3, () => phone.setOnline(true)],
    ['taps on Retry', 6, () => core.connections.retry(serverId)],
  ])('five minutes of %s send %i logins', async (_, logins, event) => {
    await pollForFiveMinutes(event)

    expect(nas.logins.failedAt).toHaveLength(logins)
  })

  test('the app signs in by itself once the trouble has passed', async () => {
    await pollForFiveMinutes()
    lostAnswers.release()
    nas.setPassword('owner', ACCOUNTS.owner.password)

    expect(await listDocs()).toEqual([])
  })
})

test('Retry does not send a wrong password again', async () => {
  nas.setPassword('owner', 'changed')
  core = await startCore(phone)
  await attemptAsync(listDocs)

  core.connections.retry(serverId)
  await attemptAsync(listDocs)

  expect(nas.logins.failedAt).toHaveLength(1)
})

test('a new network does not repeat a login that Auto Block refused', async () => {
  nas.logins.isBlocked = true
  core = await startCore(phone)
  await attemptAsync(listDocs)

  phone.setOnline(true)
  await attemptAsync(listDocs)

  expect(nas.callsTo('API.Auth', 'login')).toHaveLength(1)
})

test('a server no longer counts as unreachable once the network is back', async () => {
  core = await startCore(phone)
  phone.setOnline(false)
  await attemptAsync(listDocs)

  phone.setOnline(true)

  expect(core.connections.problems.getState()[serverId]).toBeNull()
})

describe('a two-factor server that is not the active one', () => {
  let otherId
  beforeEach(async () => {
    otherId = await saveServer(phone, nas, { ...ACCOUNTS.twoFactor, name: 'Office' })
    core = await startCore(phone)
  })

  async function nextPrompt() {
    await eventually(() => expect(core.codePrompts.store.getState().waiting).toHaveLength(1))
    return core.codePrompts.store.getState().waiting[0]
  }

  test('is checked without a prompt', async () => {
    await expect(listDocs(otherId)).rejects.toMatchObject({ kind: 'codeNeeded' })
  })

  test('is still checked without one once it is active', async () => {
    core.activateServer(otherId)

    const checking = core.connections.withoutPrompts(otherId, () => listDocs(otherId))

    await expect(checking).rejects.toMatchObject({ kind: 'codeNeeded' })
  })

  test('asks for its code after Retry, under its current name', async () => {
    await attemptAsync(() => listDocs(otherId))
    await core.servers.save(otherId, { ...core.servers.find(otherId), name: 'Studio' })

    core.connections.retry(otherId)
    const listing = listDocs(otherId)
    const { serverName, answer } = await nextPrompt()
    answer(ONE_TIME_CODES[0])

    expect([serverName, await listing]).toEqual(['Studio', []])
  })
})
