import { systemClock } from '@/lib/clock'

import { type CloudDevice, startDevice, syncAll } from '../../support/cloudDevice'
import { eventually } from '../../support/eventually'
import { createMemoryCloud } from '../../support/memoryCloud'
import { idOf, SETTINGS } from '../../support/serverRecords'

const YEAR_MS = 365 * 24 * 3_600_000
const HOME = idOf(1)

const saveAs = (device: CloudDevice, name: string, id = HOME) =>
  device.core.servers.save(id, { ...SETTINGS, name })

let cloud: ReturnType<typeof createMemoryCloud>
let phone: CloudDevice
let tablet: CloudDevice

beforeEach(async () => {
  cloud = createMemoryCloud()
  phone = await startDevice(cloud)
  tablet = await startDevice(cloud)
  await saveAs(phone, 'Home')
  await syncAll(phone, tablet)
})

test('an edit reaches the other device by itself', async () => {
  await saveAs(phone, 'Attic')

  await eventually(() => expect(tablet.names()).toEqual(['Attic']))
})

test('the quick-share settings reach the other device', async () => {
  const choice = { defaultServerId: HOME, defaultFolder: '/video' }
  await phone.core.servers.setQuickShare(choice)

  await syncAll(phone, tablet)

  expect(tablet.core.servers.store.getState().quickShare).toMatchObject(choice)
})

test('opening a server writes nothing to the cloud', async () => {
  await phone.core.servers.markUsed(HOME)

  await syncAll(phone, tablet)

  expect(cloud.writes).toHaveLength(1)
})

test('a deleted server stays gone, though an offline device opened and edited it later', async () => {
  tablet.link.isReachable = false
  await phone.core.servers.remove(HOME)
  await tablet.core.servers.markUsed(HOME)
  await saveAs(tablet, 'Attic')

  tablet.link.isReachable = true
  await syncAll(tablet, phone)

  expect([phone.names(), tablet.names()]).toEqual([[], []])
})

test('a clock that is a year ahead cannot undo a later edit', async () => {
  const ahead = await startDevice(cloud, {
    clock: { ...systemClock, now: () => Date.now() + YEAR_MS },
  })
  await saveAs(ahead, 'Earlier')
  await syncAll(ahead, tablet)

  await saveAs(tablet, 'Later')
  await syncAll(ahead, tablet)

  expect([ahead.names(), tablet.names()]).toEqual([['Later'], ['Later']])
})

test('two offline devices that each add a server end with both', async () => {
  phone.link.isReachable = false
  tablet.link.isReachable = false
  await saveAs(phone, 'Attic', idOf(2))
  await saveAs(tablet, 'Office', idOf(3))

  phone.link.isReachable = true
  tablet.link.isReachable = true
  await syncAll(phone, tablet)

  const all = ['Attic', 'Home', 'Office']
  expect([phone.names(), tablet.names()]).toEqual([all, all])
})

describe('a cloud that is out of reach', () => {
  beforeEach(async () => {
    phone.link.isReachable = false
    await saveAs(phone, 'Attic')
    await phone.sync()
  })

  test('changes nothing on the device', () => {
    expect(phone.names()).toEqual(['Attic'])
  })

  test('is reported', () => {
    expect(phone.status().phase).toBe('failed')
  })

  test('is tried again later', async () => {
    phone.link.isReachable = true

    await eventually(() => expect(tablet.names()).toEqual(['Attic']))
  })
})

describe('with cloud sync off', () => {
  beforeEach(async () => {
    phone.core.cloudSync.turnOff()
    await saveAs(phone, 'Attic', idOf(2))
    await saveAs(tablet, 'Office', idOf(3))
    await syncAll(phone, tablet)
  })

  test('nothing leaves the device', () => {
    expect(tablet.names()).toEqual(['Home', 'Office'])
  })

  test('nothing arrives', () => {
    expect(phone.names()).toEqual(['Attic', 'Home'])
  })

  test('turning it on catches up', async () => {
    phone.core.cloudSync.turnOn()

    await eventually(() => expect(tablet.names()).toEqual(['Attic', 'Home', 'Office']))
  })
})
