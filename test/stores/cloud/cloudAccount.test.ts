import { startDevice } from '../../support/cloudDevice'
import { eventually } from '../../support/eventually'
import { createMemoryCloud } from '../../support/memoryCloud'
import { idOf, SETTINGS } from '../../support/serverRecords'
import { startCore } from '../../support/startCore'
import { createTestPhone } from '../../support/testPhone'

const QUICK_SHARE = { defaultServerId: idOf(1), defaultFolder: '/video' }

let cloud, device
beforeEach(async () => {
  cloud = createMemoryCloud()
  device = await startDevice(cloud)
  await device.core.servers.save(idOf(1), SETTINGS)
  await device.core.servers.setQuickShare(QUICK_SHARE)
  await device.sync()
})

describe('a cloud that first answers a new device as empty', () => {
  let link, core, itemsBefore
  beforeEach(async () => {
    itemsBefore = new Map(cloud.items)
    link = cloud.connect()
    link.answersEmpty = true
    core = await startCore(createTestPhone({ syncStore: link }))
    await core.cloudSync.syncNow()
    link.answersEmpty = false
  })

  test('gives its records on a later read', async () => {
    await eventually(() =>
      expect(core.servers.store.getState()).toMatchObject({
        servers: [SETTINGS],
        quickShare: QUICK_SHARE,
      }),
    )
  })

  test("loses nothing to that device's defaults", async () => {
    await core.cloudSync.syncNow()

    expect(cloud.items).toEqual(itemsBefore)
  })
})

test('a known cloud that answers as empty for a while needs no answer from the user', async () => {
  device.link.answersEmpty = true
  await device.restart()
  await device.sync()

  device.link.answersEmpty = false

  await eventually(() => expect(device.status().phase).toBe('checked'))
})

describe("iCloud's first download, which replaces what the device had written", () => {
  async function download() {
    cloud.items.clear()
    device.link.announce('firstSync')
    await device.sync()
  }

  test('is not taken for another account, and the records are written again', async () => {
    await download()

    expect(cloud.items.has(`srv.${idOf(1)}`)).toBe(true)
  })

  test('pauses sync on a device that synced in an earlier run', async () => {
    await device.restart()

    await download()

    expect(device.status().phase).toBe('paused')
  })

  test('does not end the pause for an announced change of account', async () => {
    device.link.announce('accountChanged')

    await download()

    expect(device.status().phase).toBe('paused')
  })
})

describe.each([
  ['that the system announces', () => device.link.announce('accountChanged')],
  ['that shows only in the missing records', () => cloud.items.clear()],
])('a change of account %s', (_how, changeAccount) => {
  const newKey = `srv.${idOf(2)}`

  beforeEach(async () => {
    changeAccount()
    await device.core.servers.save(idOf(2), { ...SETTINGS, name: 'Office' })
    await device.sync()
  })

  test('pauses sync', () => {
    expect(device.status().phase).toBe('paused')
  })

  test('deletes nothing on the device', () => {
    expect(device.names()).toEqual(['Home', 'Office'])
  })

  test('keeps the list from the new account, also after a restart', async () => {
    await device.restart()
    await device.sync()

    expect(cloud.items.has(newKey)).toBe(false)
  })

  test('lets sync go on once the user agrees', async () => {
    device.core.cloudSync.turnOn()
    await device.sync()

    expect(cloud.items.has(newKey)).toBe(true)
  })
})

describe('while the server list is unreadable', () => {
  beforeEach(async () => {
    device.link.isReachable = false
    await device.core.servers.save(idOf(2), SETTINGS)
    await device.sync()
    device.phone.storage.items.set('servers', '{"version":1,"da')
    cloud.writes.length = 0
    device.link.isReachable = true
    await device.restart()
    device.link.announce('itemsChanged')
    await device.sync()
  })

  test('nothing is pushed to the cloud', () => {
    expect(cloud.writes).toEqual([])
  })

  test('nothing from the cloud is stored over it', () => {
    expect(device.phone.storage.items.get('servers')).toBe('{"version":1,"da')
  })
})
