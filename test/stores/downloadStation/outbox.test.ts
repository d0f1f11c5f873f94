import { newAccount } from '@/lib/servers/account'

import { entriesOf, queueInAirplaneMode, restart, untilEmpty } from './outboxSteps'
import {
  CREATE,
  LINK,
  linksOn,
  LIST,
  numberedLinks,
  startDownloads,
} from '../../support/downloadStation'
import { eventually } from '../../support/eventually'
import { startNas } from '../../support/nas'
import { saveServer } from '../../support/saveServer'
import { startCore } from '../../support/startCore'

test('a link that is sent in airplane mode is queued', async () => {
  const { outcome } = await queueInAirplaneMode()

  expect(outcome.results).toMatchObject([{ outcome: 'queued' }])
})

test('a queued link becomes exactly one task after a restart and a reconnect', async () => {
  const { nas, phone, core, serverId } = await queueInAirplaneMode()
  const outbox = await restart({ core, phone })

  phone.setOnline(true)
  phone.setOnline(true)
  await untilEmpty(outbox)
  await outbox.flush(serverId)

  expect(linksOn(nas)).toEqual([LINK])
})

test('a queued link goes to its own server, whichever is active by then', async () => {
  const { nas, phone, core } = await queueInAirplaneMode()
  core.lifecycle.stop()
  const office = await startNas()
  const officeId = await saveServer(phone, office, { name: 'Office' })
  const restarted = await startCore(phone)
  restarted.activateServer(officeId)

  phone.setOnline(true)
  await untilEmpty(restarted.downloadStation.outbox)

  expect({ home: linksOn(nas), office: linksOn(office) }).toEqual({ home: [LINK], office: [] })
})

test('a queued link goes out when the NAS comes back by itself', async () => {
  const { nas, outbox, place } = await startDownloads()
  nas.setReachability('dropping')
  await outbox.send(place, [LINK])

  nas.setReachability('up')

  await eventually(() => expect(linksOn(nas)).toEqual([LINK]))
})

test('a link that still cannot go at launch goes when the NAS comes back', async () => {
  const started = await startDownloads()
  const { nas, serverId } = started
  nas.setReachability('dropping')
  await started.outbox.send(started.place, [LINK])
  await (await restart(started)).flush(serverId)

  nas.setReachability('up')

  await eventually(() => expect(linksOn(nas)).toEqual([LINK]))
})

test('the user is told when a queued link has been added', async () => {
  const { phone, core, outbox, serverId } = await queueInAirplaneMode()

  phone.setOnline(true)
  await outbox.flush(serverId)

  expect(core.toasts.store.getState().current.message).toBe('Added 1 queued link to Home')
})

test('a link that is queued twice waits once', async () => {
  const { outbox, place } = await queueInAirplaneMode()

  await outbox.send(place, [LINK])

  expect(entriesOf(outbox)).toHaveLength(1)
})

test('a link that the user removes is never sent', async () => {
  const { nas, phone, outbox, serverId } = await queueInAirplaneMode()
  const held = nas.inject(LIST, { kind: 'holdReply' })
  phone.setOnline(true)
  await held.reached

  const removal = await outbox.remove(entriesOf(outbox)[0].id)
  held.release()
  await outbox.flush(serverId)

  expect({ removal, links: linksOn(nas) }).toEqual({ removal: 'withdrawn', links: [] })
})

test('a queued link waits for a Download Station that is still starting', async () => {
  const { nas, phone, outbox, serverId } = await queueInAirplaneMode()
  nas.downloadStation.switches.isDaemonDown = true

  phone.setOnline(true)
  await outbox.flush(serverId)

  expect(entriesOf(outbox)).toMatchObject([{ state: 'queued' }])
})

test('a queued link outlives a failed try at sending it elsewhere', async () => {
  const { outbox } = await queueInAirplaneMode()
  const [entry] = entriesOf(outbox)

  await outbox.resend(entry.id, { serverId: 'deleted', path: '/video' })

  expect(entriesOf(outbox)).toEqual([entry])
})

test('a queued link that the NAS refuses stays, with the reason', async () => {
  const { phone, outbox, serverId } = await queueInAirplaneMode('/video/missing')

  phone.setOnline(true)
  await outbox.flush(serverId)

  expect(entriesOf(outbox)).toMatchObject([{ state: 'failed', error: 'task:403' }])
})

test('a queued link stays, and waits no longer, when its server is deleted', async () => {
  const { phone, core, outbox, serverId } = await queueInAirplaneMode()

  await core.servers.remove(serverId)
  phone.setOnline(true)
  await outbox.flush(serverId)

  expect(entriesOf(outbox)).toMatchObject([{ link: LINK, state: 'failed' }])
})

describe('a kill while the create is under way', () => {
  async function killDuring(fault) {
    const started = await startDownloads()
    const held = started.nas.inject(CREATE, fault)
    void Promise.allSettled([started.outbox.send(started.place, [LINK])])
    await held.reached
    const outbox = await restart(started)
    await outbox.flush(started.serverId)
    return { nas: started.nas, outbox }
  }

  test('is settled from the list if the NAS had acted', async () => {
    const { nas, outbox } = await killDuring({ kind: 'holdReply' })

    expect({ links: linksOn(nas), entries: entriesOf(outbox) }).toEqual({
      links: [LINK],
      entries: [],
    })
  })

  test('sends the link again if no task shows', async () => {
    const { nas, outbox } = await killDuring({ kind: 'holdRequest' })

    await untilEmpty(outbox)

    expect(linksOn(nas)).toEqual([LINK])
  })
})

describe('after a password change', () => {
  async function startRefused() {
    const started = await startDownloads()
    started.nas.setPassword('owner', 'new password')
    return started
  }

  test('five minutes of polls, a restart and a share cost one failed login', async () => {
    const started = await startRefused()
    for (let poll = 0; poll < 100; poll += 1) await started.lists.tryRead(started.serverId)
    const outbox = await restart(started)

    await outbox.send(started.place, [LINK])
    await outbox.flush(started.serverId)

    expect(started.nas.logins.failedAt).toHaveLength(1)
  })

  test('a link is sent once the new password is saved', async () => {
    const { nas, core, outbox, place, serverId } = await startRefused()
    await outbox.send(place, [LINK])

    const credential = { account: newAccount('owner', 'new password'), pins: {} }
    await core.credentials.write(core.servers.find(serverId), credential)
    core.connections.retry(serverId)

    await eventually(() => expect(linksOn(nas)).toEqual([LINK]))
  })
})

describe('the limit of 100 links', () => {
  test('can be reached', async () => {
    const { outbox, place } = await queueInAirplaneMode()

    await outbox.send(place, numberedLinks(99))

    expect(entriesOf(outbox)).toHaveLength(100)
  })

  test('cannot be passed', async () => {
    const { outbox, place } = await queueInAirplaneMode()

    await expect(outbox.send(place, numberedLinks(100))).rejects.toThrow(/holds up to 100 links/)
  })
})

describe.each([
  ['reading the tasks', LIST],
  ['creating the task', CREATE],
])('while the outbox is %s', (_, request) => {
  async function during(action) {
    const started = await queueInAirplaneMode()
    const held = started.nas.inject(request, { kind: 'holdRequest' })
    started.phone.setOnline(true)
    await held.reached
    const acting = Promise.allSettled([action(started, entriesOf(started.outbox)[0].id)])
    held.release()
    const [{ value }] = await acting
    await untilEmpty(started.outbox)
    return { links: linksOn(started.nas), results: value?.results }
  }

  const ONE_TASK = { links: [LINK], results: [{ outcome: 'added' }] }

  test('"Send now" makes no second task', async () => {
    expect(await during(({ outbox, place }, id) => outbox.resend(id, place))).toMatchObject(
      ONE_TASK,
    )
  })

  test('sharing the link again makes no second task', async () => {
    expect(await during(({ outbox, place }) => outbox.send(place, [LINK]))).toMatchObject(ONE_TASK)
  })

  test('"Send now" to another folder makes no second task', async () => {
    const { links } = await during(({ outbox, serverId }, id) =>
      outbox.resend(id, { serverId, path: '/video' }),
    )

    expect(links).toEqual([LINK])
  })
})

describe('storage', () => {
  const outboxWrites = ({ storage }) => storage.writes.filter(({ key }) => key === 'outbox').length

  test('a retry that changes nothing writes nothing', async () => {
    const { phone, outbox, place, serverId } = await queueInAirplaneMode()
    await outbox.send(place, numberedLinks(50))
    const before = outboxWrites(phone)

    await outbox.flush(serverId)

    expect(outboxWrites(phone)).toBe(before)
  })

  test('sending 100 links takes three writes', async () => {
    const { phone, outbox, place } = await startDownloads()

    await outbox.send(place, numberedLinks(100))

    expect(outboxWrites(phone)).toBe(3)
  })
})
