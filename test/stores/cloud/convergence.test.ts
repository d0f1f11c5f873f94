import { omit, sortBy } from 'es-toolkit'
import fc from 'fast-check'

import { systemClock } from '@/lib/clock'

import { type CloudDevice, startDevice, syncAll } from '../../support/cloudDevice'
import { createMemoryCloud } from '../../support/memoryCloud'
import { idOf, SETTINGS } from '../../support/serverRecords'

const RUNS = { seed: 7, numRuns: 60 }
const START_MS = Date.UTC(2026, 0, 1)
const YEAR_MS = 365 * 24 * 3_600_000

// The clocks stand still and often agree, so that many edits share a stamp.
const skews = fc.array(fc.constantFrom(0, 1, -600_000, YEAR_MS, -YEAR_MS), {
  minLength: 3,
  maxLength: 3,
})
const steps = fc.array(
  fc.record({
    deviceIndex: fc.nat(2),
    action: fc.constantFrom('add', 'edit', 'edit', 'delete', 'open', 'share', 'outage', 'restart'),
    pick: fc.nat(),
  }),
  { minLength: 10, maxLength: 40, size: 'max' },
)

/** Plays a history, ends every outage, and tells which servers should be left. */
async function play(skewsMs: number[], history) {
  const cloud = createMemoryCloud()
  const devices = await Promise.all(
    skewsMs.map((skewMs) =>
      startDevice(cloud, { clock: { ...systemClock, now: () => START_MS + skewMs } }),
    ),
  )
  const expectedIds = new Set<string>()

  for (const [number, { deviceIndex, action, pick }] of history.entries()) {
    const device = devices[deviceIndex]
    const { servers } = device.core
    const live = servers.store.getState().servers
    const id = live[pick % live.length]?.id
    const settings = { ...SETTINGS, name: `Step ${number}` }

    if (action === 'outage') device.link.isReachable = !device.link.isReachable
    else if (action === 'restart') await device.restart()
    else if (action === 'add' || !id) {
      expectedIds.add(idOf(number))
      await servers.save(idOf(number), settings)
    } else if (action === 'delete') {
      expectedIds.delete(id)
      await servers.remove(id)
    } else if (action === 'edit') await servers.save(id, settings)
    else if (action === 'open') await servers.markUsed(id)
    else await servers.setQuickShare({ defaultServerId: id, defaultFolder: `/docs/${number}` })
  }

  for (const device of devices) device.link.isReachable = true
  await syncAll(...devices)
  for (const device of devices) device.core.lifecycle.stop()
  return { lists: devices.map(sharedState), expectedIds: [...expectedIds].sort() }
}

function sharedState({ core }: CloudDevice) {
  const { servers, quickShare } = core.servers.store.getState()
  return {
    servers: sortBy(servers, ['id']).map((server) => omit(server, ['lastUsedAt'])),
    quickShare,
  }
}

test('three devices with wrong clocks and outages always end with the same list', () =>
  fc.assert(
    fc.asyncProperty(skews, steps, async (skewsMs, history) => {
      const { lists } = await play(skewsMs, history)

      expect(lists).toEqual([lists[0], lists[0], lists[0]])
    }),
    RUNS,
  ))

test('no history on three devices loses a server or revives a deleted one', () =>
  fc.assert(
    fc.asyncProperty(skews, steps, async (skewsMs, history) => {
      const { lists, expectedIds } = await play(skewsMs, history)

      const idsOnEach = lists.map(({ servers }) => servers.map(({ id }) => id))
      expect(idsOnEach).toEqual([expectedIds, expectedIds, expectedIds])
    }),
    RUNS,
  ))
